import { BIN_SAMPLES, type DecimatedChannel, type ChannelPair } from './decimated';
import { isInPhase } from './phaseMatch';
import { clamp } from '../dsp/level';
import { dot, mean, sum } from '../dsp/statistics';
import { lengthOf, overlaps, type Span } from '../model/span';
import { extendStretches } from '../model/stretches';

/** The chain's filters turn a tone's phase, which looks like a shift of up to this much. */
const SLACK_MS = 2;
const SEARCH_MS = 100;
/** Mastered audio stays over this correlation with its source, and unrelated audio falls under it. */
const ALIKE = 0.5;
/** The least and the most by which a shift has to fit better than every other lag. */
const SHIFT_MARGIN = { least: 0.02, most: 0.2 };
/** Left and right are the same sound from this correlation on. */
const CENTRED = 0.95;
const SEARCHED_WINDOWS = 3;
/** A window tells nothing when the file is under -50 dBFS, or the decimated signal is 35 dB under the full range. */
const TELLING_POWER = 10 ** -5;
const TELLING_SHARE = 10 ** -3.5;

interface Window {
  pairs: ChannelPair[];
  fileEnergy: number;
  sourceEnergy: number;
}

/** The part of a signal that still overlaps the other once it is moved back by `lag`, and the part that does not. */
function split(samples: Float32Array, lag: number): [inside: Float32Array, outside: Float32Array] {
  return lag >= 0 ? [samples.subarray(lag), samples.subarray(0, lag)] : [samples, samples.subarray(lag)];
}

/** From 0 to 1, with the file taken to be `lag` samples late. Polarity does not count. */
function correlation({ pairs, fileEnergy, sourceEnergy }: Window, lag: number): number {
  let product = 0;
  let fileOutside = 0;
  let sourceOutside = 0;
  for (const pair of pairs) {
    const [file, fileEdge] = split(pair.file.samples, lag);
    const [source, sourceEdge] = split(pair.source.samples, -lag);
    product += Math.abs(dot(file, source));
    fileOutside += dot(fileEdge, fileEdge);
    sourceOutside += dot(sourceEdge, sourceEdge);
  }
  // An edge is excused only its share of the window. Else a lag that hides a reshaped attack would fit best.
  const share = Math.max(0.5, 1 - Math.abs(lag) / pairs[0].file.samples.length);
  const inside = (energy: number, outside: number): number => Math.max(energy - outside, share * energy);
  const perfect = Math.sqrt(inside(fileEnergy, fileOutside) * inside(sourceEnergy, sourceOutside));
  return perfect > 0 ? product / perfect : 0;
}

function holdsEnough({ binPowers, fullPowers }: DecimatedChannel): boolean {
  return sum(binPowers) >= TELLING_SHARE * sum(fullPowers);
}

function windowOf(pairs: ChannelPair[]): Window {
  const energy = (side: keyof ChannelPair): number => BIN_SAMPLES * sum(pairs.map((pair) => sum(pair[side].binPowers)));
  return { pairs, fileEnergy: energy('file'), sourceEnergy: energy('source') };
}

/** Where the file has the same sound on both sides, a channel repair may have taken it from either of the source's. */
function oneSidedWindows([left, right]: ChannelPair[]): Window[] {
  if (!right || correlation(windowOf([{ file: left.file, source: right.file }]), 0) < CENTRED) return [];
  return [windowOf([left]), windowOf([right])];
}

/** 0, then outwards in both directions. */
function lagsWithin(reach: number): number[] {
  return Array.from({ length: 2 * reach + 1 }, (_, at) => (at % 2 === 0 ? at / 2 : -(at + 1) / 2));
}

/** Tells, window by window, whether a file's waveform is its source's, and how far it has moved if not. */
export class Alignment {
  private readonly nearLags: number[];
  private readonly differences: Span[] = [];
  private alikeMs = 0;
  private windowMs = 0;
  /** The windows that fit worst show a shift best. */
  private worst: (Window & { fit: number })[] = [];

  constructor(private readonly sampleMs: number) {
    this.nearLags = lagsWithin(Math.ceil(SLACK_MS / sampleMs));
  }

  push(pairs: ChannelPair[], { startMs, endMs }: Span): void {
    this.windowMs = Math.max(this.windowMs, endMs - startMs);
    const isTelling = pairs.some(
      ({ file, source }) => mean(file.binPowers) > TELLING_POWER && holdsEnough(file) && holdsEnough(source),
    );
    if (!isTelling) return;
    const window = windowOf(pairs);
    const fit = correlation(window, 0);
    const isAlike = fit >= ALIKE || [window, ...oneSidedWindows(pairs)].some((way) => this.isAlike(way));
    if (isAlike) this.alikeMs += endMs - startMs;
    else extendStretches(this.differences, startMs, endMs);
    this.worst = [...this.worst, { ...window, fit }].sort((a, b) => a.fit - b.fit).slice(0, SEARCHED_WINDOWS);
  }

  finish(dropouts: Span[]): { shiftMs: number; differences: Span[] } {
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

  private isAlike(window: Window): boolean {
    return this.nearLags.some((lag) => correlation(window, lag) >= ALIKE) || window.pairs.every(isInPhase);
  }

  private findShiftMs(): number {
    const fitAt = (lag: number): number => mean(this.worst.map((window) => correlation(window, lag)));
    if (this.nearLags.some((lag) => fitAt(lag) > 1 - SHIFT_MARGIN.least)) return 0;
    const fits = lagsWithin(Math.ceil(SEARCH_MS / this.sampleMs)).map((lag) => ({ lag, fit: fitAt(lag) }));
    const best = fits.reduce((a, b) => (b.fit > a.fit ? b : a));
    // A steady tone or a loop fits at many lags, and then has no shift to find.
    const isNear = (lag: number): boolean => this.nearLags.includes(lag);
    const rival = Math.max(...fits.filter(({ lag }) => !isNear(lag - best.lag)).map(({ fit }) => fit));
    const isClear =
      best.fit > ALIKE && best.fit - rival > clamp((1 - rival) / 3, SHIFT_MARGIN.least, SHIFT_MARGIN.most);
    return isClear && !isNear(best.lag) ? Math.round(best.lag * this.sampleMs) : 0;
  }
}
