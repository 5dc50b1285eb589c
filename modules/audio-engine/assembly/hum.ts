// Plays one cycle of hum, again and again, out of a stretch of audio.
import { BUFFER_BYTES, configureFft, fft, HALF } from './shared/fft';

export const CYCLE = 8192;
const CYCLE_BITS = 13;
/** A second at the highest sample rate. */
const CHANNEL_BYTES = 4 * 385_000;

export const left: usize = memory.data(2 * CHANNEL_BYTES, 16);
export const right: usize = left + CHANNEL_BYTES;
/** The spectrum of a cycle that has left as its real part, and right as its imaginary part. */
export const real: usize = memory.data(BUFFER_BYTES, 16);
export const imaginary: usize = real + HALF;
const scratch: usize = memory.data(BUFFER_BYTES, 16);
let cycles = real;

configureFft(CYCLE);

export function drawCycle(): void {
  cycles = fft(real, scratch);
  store<f32>(cycles + 4 * CYCLE, load<f32>(cycles));
  store<f32>(cycles + 4 * CYCLE, load<f32>(cycles, HALF), HALF);
}

/** The samples of a cycle on both sides of two phases. A whole cycle is the range of a u32. */
function pairsAt(cycle: usize, first: u32, second: u32): v128 {
  const pair = v128.load64_zero(cycle + 4 * (first >> (32 - CYCLE_BITS)));
  return v128.load64_lane(cycle + 4 * (second >> (32 - CYCLE_BITS)), pair, 1);
}

function phaseOf(cycleCount: f64): u32 {
  return ((cycleCount - floor(cycleCount)) * 4_294_967_296) as i64 as u32;
}

/** Over `frames` from `start` on, the phase in cycles and the gain each run straight from one value to the other. */
export function subtract(
  channel: i32,
  start: i32,
  frames: i32,
  fromPhase: f64,
  toPhase: f64,
  fromGain: f32,
  toGain: f32,
): void {
  const cycle = cycles + channel * HALF;
  const samples = left + channel * CHANNEL_BYTES + 4 * start;
  const step = phaseOf((toPhase - fromPhase) / frames);
  const slope = f32x4.splat((toGain - fromGain) / (frames as f32));
  let phase = phaseOf(fromPhase);
  let phases = i32x4(phase, phase + step, phase + 2 * step, phase + 3 * step);
  let places = f32x4(0, 1, 2, 3);
  for (let at = samples, end = samples + 4 * frames; at < end; at += 16, phase += 4 * step) {
    const early = inline.always(pairsAt(cycle, phase, phase + step));
    const late = inline.always(pairsAt(cycle, phase + 2 * step, phase + 3 * step));
    const before = v128.shuffle<f32>(early, late, 0, 2, 4, 6);
    const rise = f32x4.sub(v128.shuffle<f32>(early, late, 1, 3, 5, 7), before);
    const past = f32x4.convert_i32x4_s(v128.and(phases, i32x4.splat((1 << (32 - CYCLE_BITS)) - 1)));
    const share = f32x4.mul(past, f32x4.splat(1 / ((1 << (32 - CYCLE_BITS)) as f32)));
    const gain = f32x4.add(f32x4.splat(fromGain), f32x4.mul(slope, places));
    const hum = f32x4.mul(gain, f32x4.add(before, f32x4.mul(share, rise)));
    v128.store(at, f32x4.sub(v128.load(at), v128.and(hum, f32x4.lt(places, f32x4.splat(frames as f32)))));
    phases = i32x4.add(phases, i32x4.splat(4 * step));
    places = f32x4.add(places, f32x4.splat(4));
  }
}
