import { BASS_GRID } from './bandGrid';
import { FrameSample } from './frameSample';
import { BandSpectrum } from '../dsp/spectrum';

/** Long enough to tell 20 Hz from 25 Hz. */
const FRAME_MS = 340;
const SAMPLED_FRAMES = 1024;

/** The spectrum under 280 Hz, from the low-rate copy of the track. */
export class BassLog {
  readonly spectrum: BandSpectrum;
  readonly powerSums = new Float64Array(BASS_GRID.count);
  readonly crossSums = new Float64Array(BASS_GRID.count);
  readonly sample = new FrameSample(BASS_GRID.count, SAMPLED_FRAMES);
  frames = 0;

  constructor(sampleRate: number, channels: number) {
    const setup = {
      sampleRate,
      channels,
      frameMs: FRAME_MS,
      edgesHz: BASS_GRID.edgesHz,
      beside: 'crossPower',
    } as const;
    this.spectrum = new BandSpectrum(setup, (powers, crossPowers) => {
      for (let band = 0; band < BASS_GRID.count; band++) {
        this.powerSums[band] += Math.max(0, powers[band]);
        this.crossSums[band] += crossPowers[band];
      }
      this.sample.add(powers);
      this.frames++;
    });
  }
}
