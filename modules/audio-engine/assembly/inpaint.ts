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
/** Dropping more than the shrinkage asks for reaches the same estimate in a third fewer rounds. */
const OVERSHOOT: f32 = 1.3;

/** A first guess on the way in, and the estimate on the way out. */
export const samples: usize = memory.data(2 * CHANNEL_BYTES, 16);
/** A sample that is known has both bounds at its value. */
export const lowest: usize = memory.data(2 * CHANNEL_BYTES, 16);
export const highest: usize = memory.data(2 * CHANNEL_BYTES, 16);

// These hold mid and side, in which a channel that is whole helps to rebuild the other.
/** The estimate, pushed on in the direction in which it last moved. */
const ahead: usize = memory.data(2 * CHANNEL_BYTES, 16);
const powers: usize = memory.data(2 * CHANNEL_BYTES, 16);
// A round sweeps through the window once, so these hold only two hops for each channel, and stay in the cache.
const SLOT_BYTES = 4 * MAX_HOP + 320;
const dropped: usize = memory.data(4 * SLOT_BYTES, 16);
const reals: usize = memory.data(4 * SLOT_BYTES, 16);
const imaginaries: usize = memory.data(4 * SLOT_BYTES, 16);

/** For each hop, whether any of its samples is unknown. */
const unknown: usize = memory.data(MAX_HOPS);
let hopBytes: usize = 0;

/** `hop` is a power of two from 64 to MAX_HOP. A frame is two hops long. */
export function configure(hop: i32): void {
  configureFrames(hop);
  hopBytes = 4 * hop;
}

function slotOf(channel: i32, hop: i32): usize {
  return SLOT_BYTES * (2 * channel + (hop & 1));
}

function placeOf(channel: i32, hop: i32): usize {
  return hopBytes * hop + channel * CHANNEL_BYTES;
}

function transform(channel: i32, frame: i32): void {
  const slot = slotOf(channel, frame);
  const place = placeOf(channel, frame);
  const bins = transformFrame(ahead + place);
  for (let at: usize = 0, bytes = hopBytes; at < bytes; at += 16) {
    const re = v128.load(bins + at);
    const im = v128.load(bins + at, HALF);
    v128.store(slot + at, re, reals);
    v128.store(slot + at, im, imaginaries);
    v128.store(place + at, f32x4.add(f32x4.mul(re, re), f32x4.mul(im, im)), powers);
  }
}

/** Adds to `dropped` what an empirical Wiener gain takes from a frame, judged with the frames before and after it. */
function shrink(channel: i32, frame: i32, lastFrame: i32, threshold: f32): void {
  const slot = slotOf(channel, frame);
  const own = placeOf(channel, frame);
  const before = placeOf(channel, max(0, frame - 1));
  const after = placeOf(channel, min(lastFrame, frame + 1));
  const limit = f32x4.splat(3 * threshold * threshold);
  const scaled = f32x4.mul(limit, f32x4.splat((4 * OVERSHOOT) / (hopBytes as f32)));
  for (let at: usize = 0, bytes = hopBytes; at < bytes; at += 16) {
    const beside = f32x4.add(v128.load(before + at, powers), v128.load(after + at, powers));
    const share = f32x4.div(scaled, f32x4.pmax(limit, f32x4.add(beside, v128.load(own + at, powers))));
    v128.store(swappedBins + at, f32x4.mul(share, v128.load(slot + at, imaginaries)));
    v128.store(swappedBins + at, f32x4.mul(share, v128.load(slot + at, reals)), HALF);
  }
  addFrame(dropped + slot, dropped + slotOf(channel, frame + 1));
}

/** Stores `wanted`, held within the bounds, as the estimate, and gives it with momentum. */
function settle(at: usize, wanted: v128): v128 {
  const next = f32x4.pmin(v128.load(highest + at), f32x4.pmax(v128.load(lowest + at), wanted));
  const moved = f32x4.sub(next, v128.load(samples + at));
  v128.store(samples + at, next);
  return f32x4.add(next, f32x4.mul(moved, f32x4.splat(MOMENTUM)));
}

function storeMidAndSide(at: usize, left: v128, right: v128): void {
  v128.store(ahead + at, f32x4.mul(f32x4.add(left, right), f32x4.splat(0.5)));
  v128.store(ahead + at, f32x4.mul(f32x4.sub(left, right), f32x4.splat(0.5)), CHANNEL_BYTES);
}

function project(hop: i32, channels: i32): void {
  const start = placeOf(0, hop);
  for (let at = start, slot = slotOf(0, hop), end = start + hopBytes; at < end; at += 16, slot += 16) {
    const mid = f32x4.sub(v128.load(at, ahead), v128.load(slot, dropped));
    if (channels === 1) v128.store(at, inline.always(settle(at, mid)), ahead);
    else {
      const other = at + CHANNEL_BYTES;
      const side = f32x4.sub(v128.load(other, ahead), v128.load(slot + 2 * SLOT_BYTES, dropped));
      inline.always(storeMidAndSide(at, settle(at, f32x4.add(mid, side)), settle(other, f32x4.sub(mid, side))));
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

  const lastFrame = hops - 2;
  const sineToBin = (hopBytes as f64) / (2 * Math.PI);
  for (let round = 0; round < rounds; round++) {
    const threshold = (sineToBin * first * Math.pow(last / first, (round as f64) / (rounds - 1))) as f32;
    // A frame that is whole never changes, so its neighbours need its powers only once.
    const reach = round === 0 ? 1 : 0;
    for (let channel = 0; channel < channels; channel++) memory.fill(dropped + slotOf(channel, 0), 0, hopBytes);
    for (let hop = -1; hop < hops; hop++) {
      const next = hop + 1;
      const isNeeded = next <= lastFrame && isAnyUnknown(max(0, next - reach), min(lastFrame, next + reach) + 1);
      const isOpen = hop >= 0 && hop <= lastFrame && isAnyUnknown(hop, next);
      for (let channel = 0; channel < channels; channel++) {
        if (isNeeded) transform(channel, next);
        if (isOpen) shrink(channel, hop, lastFrame, threshold);
      }
      if (hop >= 0 && load<bool>(unknown + hop)) project(hop, channels);
    }
  }
}
