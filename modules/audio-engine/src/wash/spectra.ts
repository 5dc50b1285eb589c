import { BandGrid } from '../analysis/bandGrid';
import { CHUNK_FRAMES, type Lane } from '../dsp/rack';
import { BandSpectrum } from '../dsp/spectrum';

/** Thirds of an octave centred on 50 Hz to 12.7 kHz. */
export const SPECTRA_GRID = new BandGrid(3, -13.5, 25);

/** About as long as one dip of the limiter. */
const FRAME_MS = 23;
/** Half a minute at 48 kHz, which bounds both the time and the memory. */
const MAX_CHUNKS = 176;
/** Steps of this size spread evenly, and fall in with no tempo. */
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

export interface Moment {
  startFrame: number;
  frames: number;
  /** One for each band of SPECTRA_GRID. */
  powers: Float32Array;
}

/** Short spectra from all over a track: from every chunk of a short one, and from a sample of a long one. */
export class Spectra {
  readonly moments: Moment[] = [];
  private readonly spectrum: BandSpectrum;
  private readonly share: number;
  private chunk = 0;
  private nextStart = 0;
  /** A frame that starts earlier would span a gap. */
  private unbrokenFrom = 0;

  constructor(sampleRate: number, channels: number, trackFrames: number) {
    const setup = { sampleRate, channels, frameMs: FRAME_MS, edgesHz: SPECTRA_GRID.edgesHz };
    this.spectrum = new BandSpectrum(setup, (powers) => this.keep(powers));
    this.share = (MAX_CHUNKS * CHUNK_FRAMES) / trackFrames;
  }

  push(lanes: readonly Lane[]): void {
    if ((this.chunk++ * GOLDEN_STEP) % 1 < this.share) {
      this.spectrum.push([...lanes]);
    } else {
      this.nextStart += CHUNK_FRAMES;
      this.unbrokenFrom = this.chunk * CHUNK_FRAMES;
    }
  }

  private keep(powers: Float32Array): void {
    const { hopFrames } = this.spectrum;
    if (this.nextStart >= this.unbrokenFrom) {
      this.moments.push({ startFrame: this.nextStart, frames: 2 * hopFrames, powers: powers.slice() });
    }
    this.nextStart += hopFrames;
  }
}
