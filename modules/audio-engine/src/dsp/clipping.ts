import type { Block } from '../ports';
import { dbToGain } from './level';

/** Clipping is this many samples in a row, in one channel, at or above CLIP_LEVEL (-0.1 dBFS). */
export const CLIP_RUN = 3;
export const CLIP_LEVEL = Math.fround(dbToGain(-0.1));

export class ClippingMeter {
  /** Every sample of every run so far, over all channels. */
  clippedSamples = 0;
  /** For each channel, how many samples at its end are at the level. */
  private readonly openRuns: number[];

  constructor(channels: number) {
    this.openRuns = new Array<number>(channels).fill(0);
  }

  push(block: Block): void {
    block.forEach((samples, channel) => {
      let run = this.openRuns[channel];
      let clipped = 0;
      for (let at = 0; at < samples.length; at++) {
        // No run fits between two low samples that are CLIP_RUN apart.
        while (run === 0 && at + CLIP_RUN < samples.length && Math.abs(samples[at + CLIP_RUN - 1]) < CLIP_LEVEL) {
          at += CLIP_RUN;
        }
        run = Math.abs(samples[at]) >= CLIP_LEVEL ? run + 1 : 0;
        if (run >= CLIP_RUN) clipped += run === CLIP_RUN ? CLIP_RUN : 1;
      }
      this.openRuns[channel] = run;
      this.clippedSamples += clipped;
    });
  }
}
