// K-weights two channels side by side and sums their energy. Doubles, because the 38 Hz pole sits so near 1.
const CAPACITY = 8192;

export const left: usize = memory.data(CAPACITY * 4, 16);
export const right: usize = memory.data(CAPACITY * 4, 16);
/** The shelf's b0, b1, b2, a1 and a2, then the high-pass's a1 and a2. Its numerator is 1, -2, 1. */
export const coefficients: usize = memory.data(7 * 8, 16);
/** The last two inputs, shelf outputs and high-pass outputs. */
const state: usize = memory.data(6 * 16, 16);

/** Denormal numbers, which a filter decays to in silence, are many times slower. */
function flushed(value: v128): v128 {
  return v128.and(value, f64x2.gt(f64x2.abs(value), f64x2.splat(1e-30)));
}

export function weightedEnergy(frames: i32): f64 {
  const b0 = v128.load64_splat(coefficients, 0);
  const b1 = v128.load64_splat(coefficients, 8);
  const b2 = v128.load64_splat(coefficients, 16);
  const a1 = v128.load64_splat(coefficients, 24);
  const a2 = v128.load64_splat(coefficients, 32);
  const c1 = v128.load64_splat(coefficients, 40);
  const c2 = v128.load64_splat(coefficients, 48);
  let x1 = v128.load(state, 0);
  let x2 = v128.load(state, 16);
  let y1 = v128.load(state, 32);
  let y2 = v128.load(state, 48);
  let z1 = v128.load(state, 64);
  let z2 = v128.load(state, 80);
  let energy = f64x2.splat(0);
  for (let at: usize = 0, end: usize = frames * 4; at < end; at += 4) {
    const x = f64x2.promote_low_f32x4(v128.load32_lane(right + at, v128.load32_zero(left + at), 1));
    // The newest output enters last, which keeps the chain from one sample to the next short.
    const fed = f64x2.add(f64x2.add(f64x2.mul(b0, x), f64x2.mul(b1, x1)), f64x2.mul(b2, x2));
    const y = f64x2.sub(f64x2.sub(fed, f64x2.mul(a2, y2)), f64x2.mul(a1, y1));
    const curve = f64x2.sub(f64x2.sub(y, y1), f64x2.sub(y1, y2));
    const z = f64x2.sub(f64x2.sub(curve, f64x2.mul(c2, z2)), f64x2.mul(c1, z1));
    energy = f64x2.add(energy, f64x2.mul(z, z));
    x2 = x1;
    x1 = x;
    y2 = y1;
    y1 = y;
    z2 = z1;
    z1 = z;
  }
  v128.store(state, x1, 0);
  v128.store(state, x2, 16);
  v128.store(state, flushed(y1), 32);
  v128.store(state, flushed(y2), 48);
  v128.store(state, flushed(z1), 64);
  v128.store(state, flushed(z2), 80);
  return f64x2.extract_lane(energy, 0) + f64x2.extract_lane(energy, 1);
}
