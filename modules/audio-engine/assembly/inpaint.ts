// Estimates lost samples from those around them, each within its own bounds, by social sparsity (Siedenburg, Kowalski
// and Dörfler 2014): each round drops what is weak in the short-time spectrum, under a threshold that keeps falling.
import { HALF } from './shared/fft';
import { addFrame, configureFrames, swappedBins, transformFrame } from './shared/realFrames';

export const CAPACITY = 65_536;
export const MAX_HOP = 4096;
export const MAX_HOPS = 32;
/** From the left channel of an array to the right. The padding keeps them out of each other's cache sets. */
export const CHANNEL_BYTES = 4 * CAPACITY + 320;
const MOMENTUM: f32 = 0.75;

/** A first guess on the way in, and the estimate on the way out. */
export const samples: usize = memory.data(2 * CHANNEL_BYTES, 16);
/** A sample that is known has both bounds at its value. */
export const lowest: usize = memory.data(2 * CHANNEL_BYTES, 16);
export const highest: usize = memory.data(2 * CHANNEL_BYTES, 16);

// These hold mid and side, in which a channel that is whole helps to rebuild the other.
/** The estimate, pushed on in the direction in which it last moved. */
const ahead: usize = memory.data(2 * CHANNEL_BYTES, 16);
const dropped: usize = memory.data(2 * CHANNEL_BYTES, 16);
const reals: usize = memory.data(2 * CHANNEL_BYTES, 16);
const imaginaries: usize = memory.data(2 * CHANNEL_BYTES, 16);
const powers: usize = memory.data(2 * CHANNEL_BYTES, 16);

/** For each hop, whether any of its samples is unknown. */
const unknown: usize = memory.data(MAX_HOPS);
let hopBytes: usize = 0;

/** `hop` is a power of two from 64 to MAX_HOP. A frame is two hops long. */
export function configure(hop: i32): void {
  configureFrames(hop);
  hopBytes = 4 * hop;
}

function transform(frame: usize): void {
  const bins = transformFrame(ahead + frame);
  for (let at: usize = 0; at < hopBytes; at += 16) {
    const re = v128.load(bins + at);
    const im = v128.load(bins + at, HALF);
    v128.store(reals + frame + at, re);
    v128.store(imaginaries + frame + at, im);
    v128.store(powers + frame + at, f32x4.add(f32x4.mul(re, re), f32x4.mul(im, im)));
  }
}

/** Adds to `dropped` what an empirical Wiener gain takes from a frame, judged with the frames before and after it. */
function shrink(frame: usize, before: usize, after: usize, threshold: f32): void {
  const limit = f32x4.splat(3 * threshold * threshold);
  const scaled = f32x4.mul(limit, f32x4.splat(4 / (hopBytes as f32)));
  for (let at: usize = 0; at < hopBytes; at += 16) {
    const beside = f32x4.add(v128.load(powers + before + at), v128.load(powers + after + at));
    const share = f32x4.div(scaled, f32x4.pmax(limit, f32x4.add(beside, v128.load(powers + frame + at))));
    v128.store(swappedBins + at, f32x4.mul(share, v128.load(imaginaries + frame + at)));
    v128.store(swappedBins + at, f32x4.mul(share, v128.load(reals + frame + at)), HALF);
  }
  addFrame(dropped + frame);
}

/** Stores `wanted`, held within the bounds, as the estimate, and gives it with momentum. */
function settle(at: usize, wanted: v128): v128 {
  const next = f32x4.pmin(v128.load(highest + at), f32x4.pmax(v128.load(lowest + at), wanted));
  const moved = f32x4.sub(next, v128.load(samples + at));
  v128.store(samples + at, next);
  return f32x4.add(next, f32x4.mul(moved, f32x4.splat(MOMENTUM)));
}

function takeShrunk(at: usize): v128 {
  const shrunk = f32x4.sub(v128.load(ahead + at), v128.load(dropped + at));
  v128.store(dropped + at, f32x4.splat(0));
  return shrunk;
}

function storeMidAndSide(at: usize, left: v128, right: v128): void {
  v128.store(ahead + at, f32x4.mul(f32x4.add(left, right), f32x4.splat(0.5)));
  v128.store(ahead + at, f32x4.mul(f32x4.sub(left, right), f32x4.splat(0.5)), CHANNEL_BYTES);
}

function project(hop: usize, channels: i32): void {
  for (let at = hop; at < hop + hopBytes; at += 16) {
    const mid = takeShrunk(at);
    if (channels === 1) v128.store(ahead + at, settle(at, mid));
    else {
      const side = takeShrunk(at + CHANNEL_BYTES);
      storeMidAndSide(at, settle(at, f32x4.add(mid, side)), settle(at + CHANNEL_BYTES, f32x4.sub(mid, side)));
    }
  }
}

function hasUnknown(hop: usize): bool {
  for (let at = hop; at < hop + hopBytes; at += 16) {
    if (v128.any_true(f32x4.ne(v128.load(lowest + at), v128.load(highest + at)))) return true;
  }
  return false;
}

function isAnyUnknown(firstHop: i32, lastHop: i32): bool {
  for (let hop = firstHop; hop <= lastHop; hop++) if (load<bool>(unknown + hop)) return true;
  return false;
}

/** The threshold falls from `first` to `last`, each the amplitude of a sine. Only frames with unknown samples cost. */
export function inpaint(channels: i32, hops: i32, rounds: i32, first: f64, last: f64): void {
  const bytes = hopBytes * hops;
  for (let hop = 0; hop < hops; hop++) {
    const at = hopBytes * hop;
    store<bool>(unknown + hop, hasUnknown(at) || (channels === 2 && hasUnknown(at + CHANNEL_BYTES)));
  }
  if (channels === 1) memory.copy(ahead, samples, bytes);
  else {
    for (let at: usize = 0; at < bytes; at += 16) {
      storeMidAndSide(at, v128.load(samples + at), v128.load(samples + at, CHANNEL_BYTES));
    }
  }
  for (let channel = 0; channel < channels; channel++) memory.fill(dropped + channel * CHANNEL_BYTES, 0, bytes);

  const lastFrame = hops - 2;
  const sineToBin = (hopBytes as f64) / (2 * Math.PI);
  for (let round = 0; round < rounds; round++) {
    const threshold = (sineToBin * first * Math.pow(last / first, (round as f64) / (rounds - 1))) as f32;
    // A frame that is whole never changes, so its neighbours need its powers only once.
    const reach = round === 0 ? 1 : 0;
    for (let channel = 0; channel < channels; channel++) {
      const start: usize = channel * CHANNEL_BYTES;
      for (let frame = 0; frame <= lastFrame; frame++) {
        if (isAnyUnknown(max(0, frame - reach), min(lastFrame, frame + reach) + 1)) transform(start + hopBytes * frame);
      }
      for (let frame = 0; frame <= lastFrame; frame++) {
        if (!isAnyUnknown(frame, frame + 1)) continue;
        const at = start + hopBytes * frame;
        shrink(at, frame > 0 ? at - hopBytes : at, frame < lastFrame ? at + hopBytes : at, threshold);
      }
    }
    for (let hop = 0; hop < hops; hop++) if (load<bool>(unknown + hop)) project(hopBytes * hop, channels);
  }
}
