import type { DecimatedChannel, ChannelPair } from './decimated';
import { clamp, powerToDb } from '../dsp/level';
import { sum } from '../dsp/statistics';
import { highestOf, type Span } from '../model/span';

// A bin has dropped out where the file is under -60 dBFS, the source at the file's gain is over -55 dBFS, and they
// are 35 dB apart. No control takes that much away, but a repair can, from a pause.
const SILENT_POWER = 10 ** -6;
const AUDIBLE_POWER = 10 ** -5.5;
const DROP = 10 ** -3.5;
/** Widening can cancel a side that is 14 dB weaker than the other, so only one within 10 dB has to be there. */
const WEAK_SIDE = 0.1;
/** A DC offset looks like a click where the source starts and ends, and the chain rightly removes it. */
const EDGE_MS = 25;
/** A sound no longer than this, with silence in the file on both sides, was a click. */
const CLICK_BINS = 2;
/** A level is the background's if, elsewhere too, this share of the bins at that level is turned down this far. */
const BACKGROUND = { share: 0.03, leastBins: 10, loweredDb: 15 };
/** Levels are counted in classes of 3 dB, from -180 dBFS. */
const CLASS_DB = 3;
const CLASSES = 64;

interface DroppedBin {
  index: number;
  sourcePower: number;
}

/** The decimator's filter rings on after a sound stops, so the lower one is right. */
function powerAt({ binPowers, fullPowers }: DecimatedChannel, bin: number): number {
  return Math.min(binPowers[bin], fullPowers[bin]);
}

function classOf(power: number): number {
  return clamp(Math.floor((powerToDb(power) + 180) / CLASS_DB), 0, CLASSES - 1);
}

/** Finds stretches that are silent in a file and not in its source. */
export class DropoutFinder {
  /** Over the bins in which the file has sound. Their ratio is the file's gain, which is known only at the end. */
  private fileEnergy = 0;
  private sourceEnergy = 0;
  private soundingBins = 0;
  /** For each class of the source's level, the bins in each class of the file's. */
  private readonly levels = Array.from({ length: CLASSES }, () => new Uint32Array(CLASSES));
  /** For windows with a silent bin: the gain above which each bin would be a dropout, or NaN where it has sound. */
  private readonly suspects: { firstBin: number; limits: Float32Array; sourcePowers: Float32Array }[] = [];
  private bins = 0;

  constructor(private readonly binMs: number) {}

  push(pairs: ChannelPair[]): void {
    const limits = new Float32Array(pairs[0].file.binPowers.length).fill(NaN);
    const sourcePowers = new Float32Array(limits.length);
    for (let bin = 0; bin < limits.length; bin++) {
      sourcePowers[bin] = Math.max(powerAt(pairs[0].source, bin), powerAt(pairs[pairs.length - 1].source, bin));
      let filePower = 0;
      for (const { file, source } of pairs) {
        const found = powerAt(file, bin);
        const original = powerAt(source, bin);
        filePower = Math.max(filePower, found);
        if (found >= SILENT_POWER) {
          this.fileEnergy += found;
          this.sourceEnergy += original;
          this.soundingBins++;
        } else if (original >= WEAK_SIDE * sourcePowers[bin]) {
          limits[bin] = Math.min(limits[bin] || Infinity, Math.max(AUDIBLE_POWER, found / DROP) / original);
        }
      }
      this.levels[classOf(sourcePowers[bin])][classOf(filePower)]++;
    }
    if (!limits.every(Number.isNaN)) this.suspects.push({ firstBin: this.bins, limits, sourcePowers });
    this.bins += limits.length;
  }

  finish(): Span[] {
    const { binMs } = this;
    const gain = this.sourceEnergy > 0 ? this.fileEnergy / this.sourceEnergy : 1;
    const dropouts: Span[] = [];
    for (const { bins, isAmidSilence } of this.drops(gain)) {
      if ((isAmidSilence && bins.length <= CLICK_BINS) || this.isBackground(bins, gain)) continue;
      dropouts.push({ startMs: bins[0].index * binMs, endMs: (bins[0].index + bins.length) * binMs });
    }
    return dropouts.filter(({ startMs, endMs }) => endMs > EDGE_MS && startMs < this.bins * binMs - EDGE_MS);
  }

  /** Each row of bins that has dropped out at this gain. */
  private *drops(gain: number): Generator<{ bins: DroppedBin[]; isAmidSilence: boolean }> {
    const bins: DroppedBin[] = [];
    let followsSilence = false;
    let lastSilent = NaN;
    for (const { firstBin, limits, sourcePowers } of this.suspects) {
      for (const [bin, limit] of limits.entries()) {
        if (Number.isNaN(limit)) continue;
        const isNext = firstBin + bin === lastSilent + 1;
        lastSilent = firstBin + bin;
        if (bins.length > 0 && !(isNext && gain > limit)) {
          yield { bins: bins.splice(0), isAmidSilence: followsSilence && isNext };
        }
        if (bins.length === 0) followsSilence = isNext;
        if (gain > limit) bins.push({ index: lastSilent, sourcePower: sourcePowers[bin] });
      }
    }
    if (bins.length > 0) yield { bins, isAmidSilence: false };
  }

  /** Whether all that is gone from these bins is noise or hum, which was taken out of other pauses too. */
  private isBackground(bins: DroppedBin[], gain: number): boolean {
    const loudest = classOf(highestOf(bins, ({ sourcePower }) => sourcePower));
    if (loudest >= classOf(this.sourceEnergy / Math.max(1, this.soundingBins))) return false;
    // The class below counts too, since a pause's loudest moment may be the only one in its own.
    const counts = this.levels.slice(Math.max(0, loudest - 1), loudest + 1);
    const own = bins.filter(({ sourcePower }) => classOf(sourcePower) >= loudest - 1).length;
    const loweredClass = Math.max(0, loudest + Math.round((powerToDb(gain) - BACKGROUND.loweredDb) / CLASS_DB));
    const lowered = sum(counts.map((row) => sum(row.subarray(0, loweredClass)))) - own;
    return lowered >= Math.max(BACKGROUND.leastBins, BACKGROUND.share * (sum(counts.map(sum)) - own));
  }
}
