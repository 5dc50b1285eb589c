// Rebuilds the tops that a clipper cut off. No other sample changes.
import type { Repair } from './repair';
import { keptFindings } from './segments';
import { windowed, type Window } from './windowed';
import type { ClipLevel } from '../analysis/clipping/schema';
import { Inpainter, type Gap } from '../dsp/inpainter';
import { sum } from '../dsp/statistics';
import type { Content } from '../model/analysis';
import { highestOf } from '../model/span';
import type { Block } from '../ports';

const FRAME_MS: Record<Content, number> = { music: 90, speech: 45 };
/** A rippled top stays one top through a dip to this share of its level. */
const RIPPLE_DIP = 0.92;
/** A rebuilt sample is kept in 16 bits, as a multiple of its clip level, of which it can reach 16 times. */
const STEPS = 4096;
const MOST_RISE = 0xffff / STEPS;
/** Enough for an hour of stereo with 6% of its samples clipped. Past it, windows are rebuilt on every run. */
const KEPT_BYTES = 40 * 2 ** 20;

const keptTops = keptFindings<Uint16Array>();

const clipLevelOf = ({ lowest, highest }: Gap): number => (lowest > 0 ? lowest : highest);

function topsIn(samples: Float32Array, channel: number, { low, high, isRippled }: ClipLevel, from: number, to: number): Gap[] {
  const floor = isRippled ? RIPPLE_DIP * low : low;
  const tops: Gap[] = [];
  for (let at = from; at < to; at++) {
    if (Math.abs(samples[at]) < low) continue;
    const sign = Math.sign(samples[at]);
    const start = at;
    let [end, height] = [at, 0];
    for (; at < samples.length && sign * samples[at] >= floor; at++) {
      height = Math.max(height, sign * samples[at]);
      if (sign * samples[at] >= low) end = at + 1;
    }
    at--;
    const [lowest, highest] = sign > 0 ? [low, MOST_RISE * low] : [-MOST_RISE * low, -low];
    if (height <= high) tops.push({ channel, start, end, lowest, highest });
  }
  return tops;
}

function packed(rebuilt: Block, gaps: Gap[]): Uint16Array {
  const tops = new Uint16Array(sum(gaps.map(({ start, end }) => end - start)));
  let next = 0;
  for (const gap of gaps) {
    const scale = STEPS / clipLevelOf(gap);
    for (let at = gap.start; at < gap.end; at++) tops[next++] = Math.round(scale * rebuilt[gap.channel][at]);
  }
  return tops;
}

export const declipped: Repair = (input, { profile: { content, detail } }) => {
  const { sampleRate } = input.info;
  const { clipLevels } = detail.traits;
  const key = `clipping ${content} ${JSON.stringify(clipLevels)}`;
  const inpainter = new Inpainter(sampleRate, FRAME_MS[content]);
  const { windowFrames, marginFrames: margin } = inpainter;
  const frames = windowFrames - 2 * margin;
  const kept = keptTops(`${input.key} ${key}`);
  let keptBytes = kept.reduce((bytes, tops) => bytes + tops.byteLength, 0);

  function rebuiltTops({ around, start }: Window, gaps: Gap[]): Uint16Array {
    const level = highestOf(gaps, (gap) => Math.abs(clipLevelOf(gap)));
    const tops = packed(inpainter.fill(around, gaps, level), gaps);
    keptBytes += tops.byteLength;
    if (keptBytes <= KEPT_BYTES) kept[start / frames] = tops;
    return tops;
  }

  function mend(window: Window): void {
    const { around, body, start } = window;
    const placeOf = (ms: number): number => Math.round((ms * sampleRate) / 1000) - start + margin;
    const gaps = clipLevels.flatMap((level) => {
      const [from, to] = [Math.max(0, placeOf(level.startMs)), Math.min(windowFrames, placeOf(level.endMs))];
      return around.flatMap((samples, channel) => topsIn(samples, channel, level, from, to));
    });
    if (!gaps.some((gap) => gap.end > margin && gap.start < margin + frames)) return;
    const tops = kept[start / frames] ?? rebuiltTops(window, gaps);
    let next = 0;
    for (const gap of gaps) {
      const step = clipLevelOf(gap) / STEPS;
      for (let at = gap.start - margin; at < gap.end - margin; at++, next++) {
        if (at >= 0 && at < frames) body[gap.channel][at] = step * tops[next];
      }
    }
  }

  return windowed(input, { key, frames, margin, mend });
};
