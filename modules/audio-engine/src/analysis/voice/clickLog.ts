// A click is a peak that is over within a millisecond, and far above the sound before and after it.
import { gainToDb } from '../../dsp/level';
import { percentile } from '../../dsp/statistics';
import { HEARD_CLICK_DB } from '../../faults/voice';
import type { Content } from '../../model/analysis';
import type { Span } from '../../model/span';
import type { Slicer } from '../slicer';

/** A click may spill into the slices beside its own. Those up to this far away are the sound around it. */
const REACH = 4;
const LONGEST_MS = 1;
/** How far a click must stand over which share of the track's slices. In music a lower one may be an instrument. */
const OVER_TRACK: Record<Content, { rank: number; times: number }> = {
  speech: { rank: 0.995, times: 1 },
  music: { rank: 1, times: 1.5 },
};
/** More of them in music are a rhythm. */
const MOST_PER_MINUTE: Record<Content, number> = { speech: 120, music: 10 };

/** The peak of every slice, and where it is a click's. */
export class ClickLog {
  private readonly sliceMs: number;
  private readonly longestFrames: number;
  private readonly peaks: number[] = [];
  /** The slices whose energy would fill no more than a click's length at their peak. */
  private readonly spikes: number[] = [];

  constructor(sampleRate: number, sliceFrames: number) {
    this.sliceMs = (1000 * sliceFrames) / sampleRate;
    this.longestFrames = (LONGEST_MS * sampleRate) / 1000;
  }

  add(slice: Slicer): void {
    const { peaks } = this;
    const { peak } = slice;
    const isSudden = peaks.length < 2 || peak > 2 * peaks[peaks.length - 2];
    if (isSudden && Math.max(slice.energy(0), slice.energy(1)) < this.longestFrames * peak * peak)
      this.spikes.push(peaks.length);
    peaks.push(peak);
  }

  /** How far the peak in a click's span stands over the sound around it. */
  riseDb({ startMs, endMs }: Span): number {
    const slice = Math.floor((startMs + endMs) / 2 / this.sliceMs);
    return gainToDb(this.highest(slice - 1, slice + 1) / this.around(slice));
  }

  clicks(content: Content): Span[] {
    const { peaks, sliceMs } = this;
    const clickAt = (slice: number): Span => ({
      startMs: (slice - 1) * sliceMs,
      endMs: (slice + 2) * sliceMs,
    });
    const isTop = (slice: number): boolean =>
      peaks[slice] > (peaks[slice - 1] ?? 0) && peaks[slice] >= (peaks[slice + 1] ?? 0);
    const sharp = this.spikes.filter((slice) => isTop(slice) && this.riseDb(clickAt(slice)) > HEARD_CLICK_DB);
    if (sharp.length === 0) return [];
    const rest = Float32Array.from(peaks);
    for (const slice of sharp) rest.fill(0, Math.max(0, slice - 1), slice + 2);
    const least = OVER_TRACK[content].times * percentile(rest, OVER_TRACK[content].rank);
    const stray = sharp.filter((slice) => peaks[slice] > least);
    const minutes = Math.max(0.3, (peaks.length * sliceMs) / 60_000);
    return least > 0 && stray.length <= MOST_PER_MINUTE[content] * minutes ? stray.map(clickAt) : [];
  }

  /** Never quite 0, so that ratios stay finite. */
  private highest(first: number, last: number): number {
    const { peaks } = this;
    let highest = 1e-5;
    for (let at = Math.max(0, first); at <= last && at < peaks.length; at++) highest = Math.max(highest, peaks[at]);
    return highest;
  }

  private around(slice: number): number {
    return Math.max(this.highest(slice - REACH, slice - 2), this.highest(slice + 2, slice + REACH));
  }
}
