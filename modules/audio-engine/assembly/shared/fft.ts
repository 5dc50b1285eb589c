// A complex FFT in single precision. A buffer holds the real parts, and HALF bytes later the imaginary parts.

export const MAX_SIZE = 8192;
/** The padding keeps a buffer's two halves out of each other's cache sets. */
export const HALF: usize = MAX_SIZE * 4 + 1088;
export const BUFFER_BYTES = (HALF as i32) * 2;

const turns: usize = memory.data(BUFFER_BYTES, 16);
const laneTurns: usize = memory.data(BUFFER_BYTES, 16);
let bytes: usize = 0;

function storeTurn(at: usize, turn: f64): void {
  store<f32>(at, Math.cos(2 * Math.PI * turn) as f32);
  store<f32>(at, -Math.sin(2 * Math.PI * turn) as f32, HALF);
}

/** `size` is a power of two from 64 to MAX_SIZE. */
export function configureFft(size: i32): void {
  bytes = size * 4;
  for (let at = 0; at < (3 * size) / 16; at++) storeTurn(turns + at * 4, (at as f64) / (size / 4));
  for (let bin = 0; bin < size / 4; bin++) {
    const group = laneTurns + 64 * (bin >> 2) + 4 * (bin & 3);
    for (let lane = 1; lane < 4; lane++) storeTurn(group + 16 * lane, ((bin * lane) as f64) / size);
  }
}

function turnedRe(re: v128, im: v128, cos: v128, sin: v128): v128 {
  return f32x4.sub(f32x4.mul(re, cos), f32x4.mul(im, sin));
}

function turnedIm(re: v128, im: v128, cos: v128, sin: v128): v128 {
  return f32x4.add(f32x4.mul(re, sin), f32x4.mul(im, cos));
}

function storeTurned(at: usize, re: v128, im: v128, cos: v128, sin: v128): void {
  v128.store(at, turnedRe(re, im, cos, sin));
  v128.store(at, turnedIm(re, im, cos, sin), HALF);
}

/** One Stockham radix-4 pass over whole vectors: each lane is a transform of every fourth sample. */
function radix4Pass(from: usize, to: usize, stride: usize): void {
  const quarter = bytes >> 2;
  for (let group: usize = 0; group < quarter; group += stride) {
    const turn = group >> 2;
    const cos1 = v128.load32_splat(turns + turn);
    const sin1 = v128.load32_splat(turns + turn, HALF);
    const cos2 = v128.load32_splat(turns + 2 * turn);
    const sin2 = v128.load32_splat(turns + 2 * turn, HALF);
    const cos3 = v128.load32_splat(turns + 3 * turn);
    const sin3 = v128.load32_splat(turns + 3 * turn, HALF);
    let out = to + 4 * group;
    for (let a = from + group, end = a + stride; a < end; a += 16, out += 16) {
      const b = a + quarter;
      const c = b + quarter;
      const d = c + quarter;
      const evenRe = f32x4.add(v128.load(a), v128.load(c));
      const evenGapRe = f32x4.sub(v128.load(a), v128.load(c));
      const evenIm = f32x4.add(v128.load(a, HALF), v128.load(c, HALF));
      const evenGapIm = f32x4.sub(v128.load(a, HALF), v128.load(c, HALF));
      const oddRe = f32x4.add(v128.load(b), v128.load(d));
      const oddGapRe = f32x4.sub(v128.load(b), v128.load(d));
      const oddIm = f32x4.add(v128.load(b, HALF), v128.load(d, HALF));
      const oddGapIm = f32x4.sub(v128.load(b, HALF), v128.load(d, HALF));
      v128.store(out, f32x4.add(evenRe, oddRe));
      v128.store(out, f32x4.add(evenIm, oddIm), HALF);
      inline.always(storeTurned(out + 2 * stride, f32x4.sub(evenRe, oddRe), f32x4.sub(evenIm, oddIm), cos2, sin2));
      inline.always(
        storeTurned(out + stride, f32x4.add(evenGapRe, oddGapIm), f32x4.sub(evenGapIm, oddGapRe), cos1, sin1),
      );
      inline.always(
        storeTurned(out + 3 * stride, f32x4.sub(evenGapRe, oddGapIm), f32x4.add(evenGapIm, oddGapRe), cos3, sin3),
      );
    }
  }
}

/** The last pass where the size is an odd power of two. It needs no turns. */
function radix2Pass(buffer: usize): void {
  const half = bytes >> 1;
  for (let at = buffer, end = buffer + half; at < end; at += 16) {
    const first = v128.load(at);
    const second = v128.load(at + half);
    v128.store(at, f32x4.add(first, second));
    v128.store(at + half, f32x4.sub(first, second));
  }
}

/** A transform of four points, which are stored a quarter of the buffer apart. */
function storeButterfly(
  out: usize,
  quarter: usize,
  aRe: v128,
  aIm: v128,
  bRe: v128,
  bIm: v128,
  cRe: v128,
  cIm: v128,
  dRe: v128,
  dIm: v128,
): void {
  v128.store(out, f32x4.add(f32x4.add(aRe, cRe), f32x4.add(bRe, dRe)));
  v128.store(out + 2 * quarter, f32x4.sub(f32x4.add(aRe, cRe), f32x4.add(bRe, dRe)));
  v128.store(out, f32x4.add(f32x4.add(aIm, cIm), f32x4.add(bIm, dIm)), HALF);
  v128.store(out + 2 * quarter, f32x4.sub(f32x4.add(aIm, cIm), f32x4.add(bIm, dIm)), HALF);
  v128.store(out + quarter, f32x4.add(f32x4.sub(aRe, cRe), f32x4.sub(bIm, dIm)));
  v128.store(out + 3 * quarter, f32x4.sub(f32x4.sub(aRe, cRe), f32x4.sub(bIm, dIm)));
  v128.store(out + quarter, f32x4.sub(f32x4.sub(aIm, cIm), f32x4.sub(bRe, dRe)), HALF);
  v128.store(out + 3 * quarter, f32x4.add(f32x4.sub(aIm, cIm), f32x4.sub(bRe, dRe)), HALF);
}

/** The last pass where the size is an even power of two. It needs no turns either. */
function lastRadix4Pass(buffer: usize): void {
  const quarter = bytes >> 2;
  for (let a = buffer, end = buffer + quarter; a < end; a += 16) {
    const b = a + quarter;
    const c = b + quarter;
    const d = c + quarter;
    inline.always(
      storeButterfly(
        a,
        quarter,
        v128.load(a),
        v128.load(a, HALF),
        v128.load(b),
        v128.load(b, HALF),
        v128.load(c),
        v128.load(c, HALF),
        v128.load(d),
        v128.load(d, HALF),
      ),
    );
  }
}

/** Lanes 0 and 1 of the two vectors at `at`, interleaved. */
function lowLanes(at: usize): v128 {
  return v128.shuffle<f32>(v128.load(at), v128.load(at, 16), 0, 4, 1, 5);
}

function highLanes(at: usize): v128 {
  return v128.shuffle<f32>(v128.load(at), v128.load(at, 16), 2, 6, 3, 7);
}

/** Joins the lanes' four transforms into one, in natural order. */
function joinLanes(from: usize, to: usize): void {
  const quarter = bytes >> 2;
  for (let at = from, turn = laneTurns, out = to, end = to + quarter; out < end; at += 64, turn += 64, out += 16) {
    const aRe = v128.shuffle<f64>(lowLanes(at), lowLanes(at + 32), 0, 2);
    const bRe = v128.shuffle<f64>(lowLanes(at), lowLanes(at + 32), 1, 3);
    const cRe = v128.shuffle<f64>(highLanes(at), highLanes(at + 32), 0, 2);
    const dRe = v128.shuffle<f64>(highLanes(at), highLanes(at + 32), 1, 3);
    const im = at + HALF;
    const aIm = v128.shuffle<f64>(lowLanes(im), lowLanes(im + 32), 0, 2);
    const bIm = v128.shuffle<f64>(lowLanes(im), lowLanes(im + 32), 1, 3);
    const cIm = v128.shuffle<f64>(highLanes(im), highLanes(im + 32), 0, 2);
    const dIm = v128.shuffle<f64>(highLanes(im), highLanes(im + 32), 1, 3);
    inline.always(
      storeButterfly(
        out,
        quarter,
        aRe,
        aIm,
        turnedRe(bRe, bIm, v128.load(turn, 16), v128.load(turn + 16, HALF)),
        turnedIm(bRe, bIm, v128.load(turn, 16), v128.load(turn + 16, HALF)),
        turnedRe(cRe, cIm, v128.load(turn, 32), v128.load(turn + 32, HALF)),
        turnedIm(cRe, cIm, v128.load(turn, 32), v128.load(turn + 32, HALF)),
        turnedRe(dRe, dIm, v128.load(turn, 48), v128.load(turn + 48, HALF)),
        turnedIm(dRe, dIm, v128.load(turn, 48), v128.load(turn + 48, HALF)),
      ),
    );
  }
}

/**
 * The unscaled transform of `input`, in natural order. Both buffers are overwritten, and the one that holds the
 * result is given back. For the inverse, swap the real and imaginary parts before and after, and divide by the size.
 */
export function fft(input: usize, scratch: usize): usize {
  let from = input;
  let to = scratch;
  let stride: usize = 16;
  for (; stride * 4 < bytes; stride *= 4) {
    radix4Pass(from, to, stride);
    to = from;
    from = input + scratch - to;
  }
  if (stride * 4 === bytes) lastRadix4Pass(from);
  else {
    radix2Pass(from);
    radix2Pass(from + HALF);
  }
  joinLanes(from, to);
  return to;
}
