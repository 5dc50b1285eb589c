import { BandSpectrum, hopFrames, type FrameListener } from '../../dsp/spectrum';
import { sumOver, TONE_GRID } from '../bandGrid';
import { ContentLog } from '../contentLog';
import { FrameSample } from '../frameSample';

const FRAME_MS = 48;
export const CELL_MS = 500;
const SAMPLED_FRAMES = 2048;
const BANDS = TONE_GRID.count;

export const PROGRAMME_BANDS = TONE_GRID.within([88, 16000]);
export const VOICE_BANDS = TONE_GRID.within([100, 4000]);
export const ESS_BANDS = TONE_GRID.within([5000, 9000]);

/** Half a second of the spectrum. */
export interface Cell {
  frames: number;
  /** Each band's mean amplitude. */
  amplitudes: Float32Array;
  /** The frames' powers added up, in each band of THIRDS_GRID. */
  energies: Float32Array;
  /** The highest power at 5 to 9 kHz that held for three frames, as an S does and a closed hi-hat does not. */
  heldEss: number;
}

/** Gives the frames that a ToneLog takes. */
export function toneSpectrum(sampleRate: number, channels: number, onFrame: FrameListener): BandSpectrum {
  return new BandSpectrum(
    { sampleRate, channels, frameMs: FRAME_MS, edgesHz: TONE_GRID.edgesHz, beside: 'flatness' },
    onFrame,
  );
}

/** The spectrum from 44 Hz up, about 45 times a second. Everything is summed over the channels' powers. */
export class ToneLog {
  readonly hopMs: number;
  readonly powerSums = new Float64Array(BANDS);
  readonly amplitudeSums = new Float64Array(BANDS);
  readonly sample = new FrameSample(BANDS, SAMPLED_FRAMES);
  readonly cells: Cell[] = [];
  /** Per frame: the power at 100 Hz to 4 kHz, and at 5 to 9 kHz. */
  readonly voicePowers: number[] = [];
  readonly essPowers: number[] = [];
  readonly content: ContentLog;

  constructor(readonly sampleRate: number) {
    this.hopMs = (1000 * hopFrames(sampleRate, FRAME_MS)) / sampleRate;
    this.content = new ContentLog(this.hopMs);
  }

  add(powers: Float32Array): void {
    const frame = this.voicePowers.length;
    // By the clock, so that a result at another rate has the same cells.
    const cell = (this.cells[Math.floor(((frame + 1) * this.hopMs) / CELL_MS)] ??= {
      frames: 0,
      amplitudes: new Float32Array(BANDS),
      energies: new Float32Array(BANDS / 2),
      heldEss: 0,
    });
    const share = 1 / ++cell.frames;
    const { powerSums, amplitudeSums } = this;
    const { amplitudes, energies } = cell;
    for (let band = 0; band < BANDS; band++) {
      const power = Math.max(0, powers[band]);
      const amplitude = Math.sqrt(power);
      powerSums[band] += power;
      amplitudeSums[band] += amplitude;
      amplitudes[band] += share * (amplitude - amplitudes[band]);
      energies[band >> 1] += power;
    }
    this.sample.add(powers);
    this.voicePowers.push(sumOver(powers, VOICE_BANDS));
    this.essPowers.push(sumOver(powers, ESS_BANDS));
    this.content.add(powers, this.voicePowers[frame]);
    cell.heldEss = Math.max(cell.heldEss, heldPower(this.essPowers, frame));
  }
}

/** The power that held over the three frames up to `frame`. */
export function heldPower(powers: readonly number[], frame: number): number {
  return frame < 2 ? 0 : Math.min(powers[frame], powers[frame - 1], powers[frame - 2]);
}
