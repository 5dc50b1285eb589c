// Rebuilds the tops that a clipper cut off. No other sample changes.
import type { Repair } from './repair';
import { keptResults } from './segments';
import { windowed, type Window } from './windowed';
import type { ClipLevel } from '../analysis/clipping/schema';
import { Inpainter, type Gap } from '../dsp/inpainter';
import { clamp, dbToPower } from '../dsp/level';
import { dot, sum } from '../dsp/statistics';
import type { Content } from '../model/analysis';
import { highestOf } from '../model/span';
import type { Block } from '../ports';

const FRAME_MS: Record<Content, number> = { music: 90, speech: 45 };
/** More gain a solo instrument under 1 dB, and a mix nothing. Speech clips in fewer places, so it can afford them. */
const ROUNDS: Record<Content, number> = { music: 23, speech: 27 };
/** A rippled top stays one top through a dip to this share of its level. */
const RIPPLE_DIP = 0.92;
/** Where less than this share of a window's power was cut off, a curve over each top will do, and is nearly free. */
const SLIGHT_SHARE = dbToPower(-36);
/** A rebuilt sample is kept in 16 bits, as a multiple of what it was, of which it can reach 16 times. */
const STEPS = 4096;
const MOST_RISE = (RIPPLE_DIP * 0xffff) / STEPS;
/** Enough for an hour of stereo with 5% of its samples clipped. Past it, windows are rebuilt on every run. */
const KEPT_BYTES = 40 * 2 ** 20;

/** A window's rebuilt tops. For each: its channel, its start, its length, and then its samples. */
type Patch = Uint16Array;

const keptPatches = keptResults<Patch>();

function topsIn(
  samples: Float32Array,
  channel: number,
  { low, high, isRippled }: ClipLevel,
  from: number,
  to: number,
): Gap[] {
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

/** The cubic through the two samples on each side of a top. */
function curveOver(window: Block, { channel, start, end, lowest, highest }: Gap): Float32Array {
  const samples = window[channel];
  const top = samples.subarray(start, end);
  if (start < 2 || end + 2 > samples.length) return top;
  const width = top.length + 1;
  const slope = (samples[end] - samples[start - 1]) / width;
  const rise = (samples[start - 1] - samples[start - 2] - slope) / (width + 1);
  const fall = (samples[end] - samples[end + 1] + slope) / (width + 1);
  return top.map((_, index) => {
    const at = index + 1;
    const bend = rise + ((fall - rise) * (at + 1)) / (width + 2);
    return clamp(samples[start - 1] + slope * at + bend * at * (width - at), lowest, highest);
  });
}

function isSlight(window: Block, tops: Gap[]): boolean {
  let allowed = SLIGHT_SHARE * sum(window.map((samples) => dot(samples, samples)));
  return tops.every((top) => {
    curveOver(window, top).forEach((sample, at) => (allowed -= (sample - window[top.channel][top.start + at]) ** 2));
    return allowed > 0;
  });
}

function rebuilt(window: Block, tops: Gap[], inpainter: Inpainter): Float32Array[] {
  if (isSlight(window, tops)) return tops.map((top) => curveOver(window, top));
  const filled = inpainter.fill(
    window,
    tops,
    highestOf(tops, ({ lowest, highest }) => Math.max(lowest, -highest)),
  );
  return tops.map(({ channel, start, end }) => filled[channel].subarray(start, end));
}

/** Of the part of each top that lies between the window's margins. */
function patchOf(window: Block, tops: Gap[], inpainter: Inpainter): Patch {
  const margin = inpainter.marginFrames;
  const patch: number[] = [];
  const values = tops.length > 0 ? rebuilt(window, tops, inpainter) : [];
  tops.forEach(({ channel, start, end }, top) => {
    const samples = window[channel];
    const [from, to] = [Math.max(start, margin), Math.min(end, samples.length - margin)];
    if (from < to) patch.push(channel, from - margin, to - from);
    for (let at = from; at < to; at++) patch.push(Math.round((STEPS * values[top][at - start]) / samples[at]));
  });
  return new Uint16Array(patch);
}

function applyPatch(patch: Patch, { around, body }: Window, margin: number): void {
  for (let next = 0; next < patch.length;) {
    const channel = patch[next++];
    const start = patch[next++];
    const end = start + patch[next++];
    for (let at = start; at < end; at++) body[channel][at] = (around[channel][margin + at] * patch[next++]) / STEPS;
  }
}

export const declipped: Repair = (input, { profile: { content, detail } }) => {
  const { sampleRate } = input.info;
  const { clipLevels } = detail.traits;
  const key = `clipping ${content} ${JSON.stringify(clipLevels)}`;
  const inpainter = new Inpainter(sampleRate, FRAME_MS[content], ROUNDS[content]);
  const { windowFrames, marginFrames: margin } = inpainter;
  const frames = windowFrames - 2 * margin;
  const kept = keptPatches(`${input.key} ${key}`);
  let keptBytes = kept.reduce((bytes, patch) => bytes + patch.byteLength, 0);

  function newPatch({ around, start }: Window): Patch {
    const placeOf = (ms: number): number =>
      clamp(Math.round((ms * sampleRate) / 1000) - start + margin, 0, windowFrames);
    const tops = clipLevels.flatMap((level) =>
      around.flatMap((samples, channel) =>
        topsIn(samples, channel, level, placeOf(level.startMs), placeOf(level.endMs)),
      ),
    );
    const patch = patchOf(around, tops, inpainter);
    keptBytes += patch.byteLength;
    if (keptBytes <= KEPT_BYTES) kept[start / frames] = patch;
    return patch;
  }

  const mend = (window: Window): void => applyPatch(kept[window.start / frames] ?? newPatch(window), window, margin);
  return windowed(input, { key, frames, margin, mend });
};
