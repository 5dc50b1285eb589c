import type { ChannelPair, DecimatedChannel } from './decimated';
import { clamp, powerToDb } from '../dsp/level';
import { percentile, sum } from '../dsp/statistics';
import type { Span } from '../model/span';

// A bin has dropped out where the file is under -60 dBFS, the source at the file's gain is over -55 dBFS, and they
// are 35 dB apart. No control takes that much away. Noise reduction can, so after it they must be 50 dB apart.
const SILENT_POWER = 10 ** -6;
const AUDIBLE_POWER = 10 ** -5.5;
const DROP = { plain: 10 ** -3.5, cleaned: 10 ** -5 };
/** Widening can cancel a side that is 14 dB weaker than the other, so only one within 10 dB has to be there. */
const WEAK_SIDE = 0.1;
/** A DC offset looks like a click where the source starts and ends, and the chain rightly removes it. */
const EDGE_MS = 25;
/** A sound no longer than this, with silence in the file on both sides, was a click. */
const CLICK_BINS = 2;
/** A level is the background's if, elsewhere too, this share of the bins at that level is turned down this far. */
const BACKGROUND = { share: 0.03, leastBins: 10, loweredDb: 15 };
/** The rest of a pause may be clicks. */
const STEADY_SHARE = 0.95;
/** Levels are counted in classes of 3 dB, from -180 dBFS. */
const CLASS_DB = 3;
const CLASSES = 64;

/** A row of bins that has dropped out. */
interface Drop {
  firstBin: number;
  sourcePowers: number[];
  /** The least share of the source's power that is left in any of them. */
  depth: number;
  isAmidSilence: boolean;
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
  /** The windows that have a silent bin. A bin with sound has a file power of NaN. */
  private readonly suspects: { firstBin: number; filePowers: Float32Array; sourcePowers: Float32Array }[] = [];
  private bins = 0;

  constructor(private readonly binMs: number) {}

  push(pairs: ChannelPair[]): void {
    const filePowers = new Float32Array(pairs[0].file.binPowers.length).fill(NaN);
    const sourcePowers = new Float32Array(filePowers.length);
    for (let bin = 0; bin < filePowers.length; bin++) {
      const sourcePower = Math.max(powerAt(pairs[0].source, bin), powerAt(pairs[pairs.length - 1].source, bin));
      let filePower = 0;
      for (const { file, source } of pairs) {
        const found = powerAt(file, bin);
        const original = powerAt(source, bin);
        filePower = Math.max(filePower, found);
        if (found >= SILENT_POWER) {
          this.fileEnergy += found;
          this.sourceEnergy += original;
          this.soundingBins++;
        } else if (original >= Math.max(WEAK_SIDE * sourcePower, sourcePowers[bin])) {
          filePowers[bin] = found;
          sourcePowers[bin] = original;
        }
      }
      this.levels[classOf(sourcePower)][classOf(filePower)]++;
    }
    if (!filePowers.every(Number.isNaN)) this.suspects.push({ firstBin: this.bins, filePowers, sourcePowers });
    this.bins += filePowers.length;
  }

  finish(): Span[] {
    const { binMs } = this;
    const gain = this.sourceEnergy > 0 ? this.fileEnergy / this.sourceEnergy : 1;
    return this.drops(gain)
      .filter((drop) => !this.isRepair(drop, gain))
      .map(({ firstBin, sourcePowers }) => ({
        startMs: firstBin * binMs,
        endMs: (firstBin + sourcePowers.length) * binMs,
      }))
      .filter(({ startMs, endMs }) => endMs > EDGE_MS && startMs < this.bins * binMs - EDGE_MS);
  }

  private drops(gain: number): Drop[] {
    const drops: Drop[] = [];
    let open: Drop | null = null;
    let lastSilent = NaN;
    let followsSilence = false;
    for (const { firstBin, filePowers, sourcePowers } of this.suspects) {
      for (const [bin, found] of filePowers.entries()) {
        if (Number.isNaN(found)) continue;
        const isNext = firstBin + bin === lastSilent + 1;
        lastSilent = firstBin + bin;
        const expected = gain * sourcePowers[bin];
        const isDropped = expected > AUDIBLE_POWER && found < DROP.plain * expected;
        if (open && !(isNext && isDropped)) {
          open.isAmidSilence = followsSilence && isNext;
          open = null;
        }
        if (!isDropped) continue;
        if (!open) {
          followsSilence = isNext;
          open = { firstBin: lastSilent, sourcePowers: [], depth: 1, isAmidSilence: false };
          drops.push(open);
        }
        open.sourcePowers.push(sourcePowers[bin]);
        open.depth = Math.min(open.depth, found / expected);
      }
    }
    return drops;
  }

  /** Whether all that is gone is a click, or noise or hum that was taken out of other pauses too. */
  private isRepair({ sourcePowers, depth, isAmidSilence }: Drop, gain: number): boolean {
    if (isAmidSilence && sourcePowers.length <= CLICK_BINS) return true;
    const own = sourcePowers.map(classOf);
    const top = Math.ceil(percentile(own, STEADY_SHARE));
    if (top >= classOf(this.sourceEnergy / Math.max(1, this.soundingBins))) return false;
    if (depth < DROP.cleaned) return this.isLowered(top, own, gain);
    return this.levels.some((_, level) => level <= top && this.isLowered(level, own, gain));
  }

  /** The class below counts too, since a pause's loudest moment may be the only one in its own. */
  private isLowered(level: number, own: number[], gain: number): boolean {
    const counts = this.levels.slice(Math.max(0, level - 1), level + 1);
    const ownBins = own.filter((each) => each === level || each === level - 1).length;
    const loweredClass = Math.max(0, level + Math.round((powerToDb(gain) - BACKGROUND.loweredDb) / CLASS_DB));
    const lowered = sum(counts.map((row) => sum(row.subarray(0, loweredClass)))) - ownBins;
    return lowered >= Math.max(BACKGROUND.leastBins, BACKGROUND.share * (sum(counts.map(sum)) - ownBins));
  }
}
