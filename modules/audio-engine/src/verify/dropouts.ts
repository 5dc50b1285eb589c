import type { DecimatedChannel, ChannelPair } from './decimated';
import { extendStretches } from '../model/stretches';
import type { Span } from '../model/span';

// A bin has dropped out where the file is under -60 dBFS, the source at the file's gain is over -55 dBFS, and they
// are 35 dB apart. No setting of the chain takes that much away.
const SILENT_POWER = 10 ** -6;
const AUDIBLE_POWER = 10 ** -5.5;
const DROP = 10 ** -3.5;
/** Widening can cancel a side that is 14 dB weaker than the other, so only one within 10 dB has to be there. */
const WEAK_SIDE = 0.1;
/** A DC offset looks like a click where the source starts and ends, and the chain rightly removes it. */
const EDGE_MS = 25;

/** The decimator's filter rings on after a sound stops, and the full range counts DC, so the lower one is right. */
function powerAt({ binPowers, fullPowers }: DecimatedChannel, bin: number): number {
  return Math.min(binPowers[bin], fullPowers[bin]);
}

/** Finds stretches that are silent in a file and not in its source. */
export class DropoutFinder {
  /** Over the bins in which the file has sound. Their ratio is the file's gain, which is known only at the end. */
  private fileEnergy = 0;
  private sourceEnergy = 0;
  /** For windows with a silent bin: in each bin, the gain above which it would be a dropout. */
  private readonly suspects: { startMs: number; gains: Float32Array }[] = [];

  constructor(private readonly binMs: number) {}

  push(pairs: ChannelPair[], startMs: number): void {
    const gains = new Float32Array(pairs[0].file.binPowers.length).fill(Infinity);
    pairs.forEach(({ file, source }, channel) => {
      const otherSide = pairs[pairs.length - 1 - channel].source;
      for (let bin = 0; bin < gains.length; bin++) {
        const found = powerAt(file, bin);
        const original = powerAt(source, bin);
        if (found >= SILENT_POWER) {
          this.fileEnergy += found;
          this.sourceEnergy += original;
        } else if (original >= WEAK_SIDE * powerAt(otherSide, bin)) {
          gains[bin] = Math.min(gains[bin], Math.max(AUDIBLE_POWER, found / DROP) / original);
        }
      }
    });
    if (gains.some(Number.isFinite)) this.suspects.push({ startMs, gains });
  }

  finish(lengthMs: number): Span[] {
    const gain = this.sourceEnergy > 0 ? this.fileEnergy / this.sourceEnergy : 1;
    const dropouts: Span[] = [];
    for (const { startMs, gains } of this.suspects) {
      gains.forEach((limit, bin) => {
        if (gain > limit) extendStretches(dropouts, startMs + bin * this.binMs, startMs + (bin + 1) * this.binMs);
      });
    }
    return dropouts.filter(({ startMs, endMs }) => endMs > EDGE_MS && startMs < lengthMs - EDGE_MS);
  }
}
