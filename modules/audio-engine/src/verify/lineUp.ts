import { mean, sum } from '../dsp/statistics';
import type { Stretch } from '../model/export';
import { BIN_SAMPLES, type ChannelOutline, type OutlinePair } from './outline';
import { extendStretches, overlaps } from './stretches';

/** The chain's filters turn a tone's phase, which looks like a shift of up to this much. */
const SLACK_MS = 2;
const SEARCH_MS = 200;
/** Correlations. Mastered audio stays over ALIKE, and unrelated audio falls under it. */
const ALIKE = 0.5;
const CERTAIN = 0.9;
/** How much better another lag must fit. A steady tone or a loop fits at many, and then has no shift. */
const SHIFT_MARGIN = 0.2;
const SEARCHED_WINDOWS = 4;
/** A window tells nothing when the file is under -50 dBFS, or the outline is 35 dB under the full range. */
const TELLING_POWER = 10 ** -5;
const TELLING_SHARE = 10 ** -3.5;

interface Window {
  pairs: OutlinePair[];
  /** What a perfect match would sum to. */
  scale: number;
}

function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let at = Math.min(a.length, b.length) - 1; at >= 0; at--) total += a[at] * b[at];
  return total;
}

/** From 0 to 1, with the file taken to be `lag` samples late. Polarity does not count. */
function correlation({ pairs, scale }: Window, lag: number): number {
  const products = pairs.map(({ file, source }) =>
    Math.abs(dot(file.samples.subarray(Math.max(0, lag)), source.samples.subarray(Math.max(0, -lag)))),
  );
  return scale > 0 ? sum(products) / scale : 0;
}

function holdsEnough({ binPowers, fullPowers }: ChannelOutline): boolean {
  return sum(binPowers) >= TELLING_SHARE * sum(fullPowers);
}

/** 0, then outwards in both directions. */
function lagsWithin(reach: number): number[] {
  return Array.from({ length: 2 * reach + 1 }, (_, at) => (at % 2 === 0 ? at / 2 : -(at + 1) / 2));
}

/** Tells, window by window, whether a file's waveform is its source's, and how far it has moved if not. */
export class LineUp {
  private readonly nearLags: number[];
  private readonly differences: Stretch[] = [];
  private alikeMs = 0;
  private windowMs = 0;
  /** The windows that fit worst show a shift best. */
  private worst: (Window & { fit: number })[] = [];

  constructor(private readonly sampleMs: number) {
    this.nearLags = lagsWithin(Math.ceil(SLACK_MS / sampleMs));
  }

  push(pairs: OutlinePair[], { startMs, endMs }: Stretch): void {
    this.windowMs = Math.max(this.windowMs, endMs - startMs);
    const isTelling = pairs.some(
      ({ file, source }) => mean(file.binPowers) > TELLING_POWER && holdsEnough(file) && holdsEnough(source),
    );
    if (!isTelling) return;
    const energy = (side: keyof OutlinePair): number => sum(pairs.map((pair) => sum(pair[side].binPowers)));
    const window = { pairs, scale: BIN_SAMPLES * Math.sqrt(energy('file') * energy('source')) };
    let fit = 0;
    for (const lag of this.nearLags) {
      fit = Math.max(fit, correlation(window, lag));
      if (fit > CERTAIN) break;
    }
    if (fit >= ALIKE) this.alikeMs += endMs - startMs;
    else extendStretches(this.differences, startMs, endMs);
    this.worst = [...this.worst, { ...window, fit }].sort((a, b) => a.fit - b.fit).slice(0, SEARCHED_WINDOWS);
  }

  finish(dropouts: Stretch[]): { shiftMs: number; differences: Stretch[] } {
    const lengthOf = ({ startMs, endMs }: Stretch): number => endMs - startMs;
    const isMostlyAlike = this.alikeMs >= sum(this.differences.map(lengthOf));
    const differences = this.differences.filter((stretch) => {
      const windows = Math.ceil((lengthOf(stretch) - 1) / this.windowMs);
      // The windows at a dropout's two edges fit badly for that reason alone.
      if (dropouts.some((dropout) => overlaps(dropout, stretch))) return windows > 2;
      // One window can hold nothing but the faint lead-in that AAC gives a sudden sound.
      return windows > 1 || !isMostlyAlike;
    });
    return { shiftMs: this.findShiftMs(), differences };
  }

  private findShiftMs(): number {
    let best = { lag: 0, fit: Math.max(ALIKE, mean(this.worst.map(({ fit }) => fit)) + SHIFT_MARGIN) };
    if (best.fit >= 1) return 0;
    for (const lag of lagsWithin(Math.ceil(SEARCH_MS / this.sampleMs)).slice(this.nearLags.length)) {
      const fit = mean(this.worst.map((window) => correlation(window, lag)));
      if (fit > best.fit) best = { lag, fit };
    }
    return Math.round(best.lag * this.sampleMs);
  }
}
