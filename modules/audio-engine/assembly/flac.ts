// The body of a FLAC frame. Each channel is a predictor, and what it got wrong in a Rice code. A sample can take
// 33 bits, and a prediction more, so both are 64-bit integers.
const MOST_FRAMES = 65536;
const MOST_ORDER = 32;
const NARROW_ORDER = 12;
const CONSTANT = 0;
const VERBATIM = 1;
const FIRST_FIXED = 8;
const MOST_FIXED_ORDER = 4;
const FIRST_LINEAR = 32;
const LEFT_SIDE = 8;
const SIDE_RIGHT = 9;
const MID_SIDE = 10;

const INPUT_BYTES = 544 * 1024;
export const input = memory.data(INPUT_BYTES + 32, 16);
/** The input back to front, ending here, so that a plain load gives its bits in order. */
const mirrorEnd = memory.data(INPUT_BYTES + 32, 16) + INPUT_BYTES + 32;
export const left = memory.data(4 * MOST_FRAMES, 16);
export const right = memory.data(4 * MOST_FRAMES, 16);
const first = memory.data(8 * MOST_FRAMES, 16);
const second = memory.data(8 * MOST_FRAMES, 16);
/** Newest sample first. */
const weights = memory.data(8 * MOST_ORDER, 16);
const FIXED_WEIGHTS = memory.data<i8>([0, 0, 0, 0, 1, 0, 0, 0, 2, -1, 0, 0, 3, -3, 1, 0, 4, -6, 4, -1]);
/** What a byte adds to the checksum, with 0 to 7 more bytes after it. */
const crcTable = memory.data(2 * 8 * 256, 16);

/** In bits. After a frame that is not whole, it is where reading stopped. */
export let position: u32 = 0;
let inputBytes: u32 = 0;

for (let entry = 0; entry < 8 * 256; entry++) {
  let crc = (entry & 0xff) << 8;
  for (let bit = 8 + 8 * (entry >> 8); bit > 0; bit--) crc = (crc << 1) ^ (crc & 0x8000 ? 0x8005 : 0);
  store<u16>(crcTable + 2 * entry, crc);
}

function crcOf(byte: u32, bytesAfter: u32): u32 {
  return load<u16>(crcTable + 512 * bytesAfter + 2 * byte);
}

/** Zero over a whole frame, which ends in its own checksum. */
function crc16(from: usize, to: usize): u32 {
  let crc: u32 = 0;
  for (; from + 8 <= to; from += 8) {
    const middle = crcOf(load<u8>(from, 2), 5) ^ crcOf(load<u8>(from, 3), 4) ^ crcOf(load<u8>(from, 4), 3);
    const last = crcOf(load<u8>(from, 5), 2) ^ crcOf(load<u8>(from, 6), 1) ^ crcOf(load<u8>(from, 7), 0);
    crc = middle ^ last ^ crcOf((crc >> 8) ^ load<u8>(from), 7) ^ crcOf((crc & 0xff) ^ load<u8>(from, 1), 6);
  }
  for (; from < to; from++) crc = ((crc & 0xff) << 8) ^ crcOf((crc >> 8) ^ load<u8>(from), 0);
  return crc;
}

/** At least 57 bits from `at`, at the top of the word. Past the end it reads zeros. */
function peek(at: u32): u64 {
  return load<u64>(mirrorEnd - 8 - min(at >> 3, inputBytes)) << (at & 7);
}

function read(count: i32): i32 {
  const value = (peek(position) >> 1) >> (63 - count);
  position += count;
  return value as i32;
}

function readPlain(bits: i32, from: usize, to: usize): void {
  for (; from < to; from += 8, position += bits)
    store<i64>(from, bits > 0 ? (peek(position) as i64) >> (64 - bits) : 0);
}

/** Counts zeros up to the next one, or to the end. */
function readUnary(): u32 {
  const start = position;
  while (peek(position) === 0 && position < 8 * inputBytes) position += 56;
  position += (clz(peek(position)) as u32) + 1;
  return position - start - 1;
}

function storeSigned(at: usize, folded: u32): void {
  store<i64>(at, ((folded >> 1) ^ -(folded & 1)) as i32);
}

/** A code is some zeros, a one, and `shift` low bits. Two mostly fit in one look at the input. */
function readRice(shift: u32, from: usize, to: usize): void {
  let at = position;
  while (from < to) {
    const word = inline.always(peek(at));
    const zeros = clz(word) as u32;
    const length = zeros + 1 + shift;
    const rest = word << length;
    const nextZeros = clz(rest) as u32;
    const nextLength = nextZeros + 1 + shift;
    if (length + nextLength <= 57 && from + 8 < to) {
      // The one is read with the low bits, and taken off again with the zeros.
      inline.always(storeSigned(from, ((zeros - 1) << shift) + ((word >> (64 - length)) as u32)));
      inline.always(storeSigned(from + 8, ((nextZeros - 1) << shift) + ((rest >> (64 - nextLength)) as u32)));
      at += length + nextLength;
      from += 16;
    } else {
      position = at;
      storeSigned(from, (readUnary() << shift) | read(shift));
      at = position;
      from += 8;
    }
  }
  position = at;
}

function readResiduals(samples: usize, frames: i32, order: i32): bool {
  const shiftBits = 4 + read(2);
  const halvings = read(4);
  const partition = frames >> halvings;
  if (shiftBits > 5 || partition << halvings !== frames || partition < order) return false;
  for (let from = order, to = partition; to <= frames; from = to, to += partition) {
    const shift = read(shiftBits);
    if (shift < (1 << shiftBits) - 1) readRice(shift, samples + 8 * from, samples + 8 * to);
    else readPlain(read(5), samples + 8 * from, samples + 8 * to);
  }
  return true;
}

/** Two samples at a time, which share all their older terms' loads and wait for each other only once. */
function addPrediction(from: usize, to: usize, order: i32, shift: i32): void {
  const newestWeight = load<i64>(weights);
  for (let at = from; at < to; at += 16) {
    let sum: i64 = 0;
    let nextSum: i64 = 0;
    let sample = load<i64>(at - 8 * order);
    for (let tap: usize = 8 * (order - 1); tap > 0; tap -= 8) {
      const weight = load<i64>(weights + tap);
      sum += weight * sample;
      sample = load<i64>(at - tap);
      nextSum += weight * sample;
    }
    const value = load<i64>(at) + ((sum + newestWeight * sample) >> shift);
    store<i64>(at, value);
    if (at + 8 < to) store<i64>(at, load<i64>(at, 8) + ((nextSum + newestWeight * value) >> shift), 8);
  }
}

function fourWeights(tap: usize): v128 {
  return v128.shuffle<i32>(v128.load(weights + 8 * tap), v128.load(weights + 8 * tap, 16), 0, 2, 4, 6);
}

/**
 * The same for the usual 16-bit frame. Each sample adds its share to the sums of the twelve that follow. Those may
 * wrap round in 32 bits on the way, since a finished one, with its residual, is the sample and fits.
 */
function addNarrowPrediction(from: usize, to: usize, order: i32, shift: i32): void {
  const nearWeights = fourWeights(0);
  const middleWeights = fourWeights(4);
  const farWeights = fourWeights(8);
  const zeros = i32x4.splat(0);
  let near = zeros;
  let middle = zeros;
  let far = zeros;
  for (let at = from - 8 * order; at < to; at += 8) {
    let sample = v128.load32_splat(at);
    if (at >= from) {
      sample = i32x4.shr_s(i32x4.add(i32x4.shl(sample, shift), v128.shuffle<i32>(near, near, 0, 0, 0, 0)), shift);
      store<i64>(at, i32x4.extract_lane(sample, 0));
    }
    near = i32x4.add(v128.shuffle<i32>(near, middle, 1, 2, 3, 4), i32x4.mul(nearWeights, sample));
    middle = i32x4.add(v128.shuffle<i32>(middle, far, 1, 2, 3, 4), i32x4.mul(middleWeights, sample));
    far = i32x4.add(v128.shuffle<i32>(far, zeros, 1, 2, 3, 4), i32x4.mul(farWeights, sample));
  }
}

function readPredicted(type: i32, bits: i32, samples: usize, frames: i32): bool {
  const isFixed = type < FIRST_LINEAR;
  const order = isFixed ? type - FIRST_FIXED : type - FIRST_LINEAR + 1;
  if (order < 0 || (isFixed && order > MOST_FIXED_ORDER)) return false;
  readPlain(bits, samples, samples + 8 * order);
  let shift = 0;
  memory.fill(weights, 0, 8 * MOST_ORDER);
  if (isFixed) {
    for (let tap = 0; tap < order; tap++) store<i64>(weights + 8 * tap, load<i8>(FIXED_WEIGHTS + 4 * order + tap));
  } else {
    const weightBits = read(4) + 1;
    shift = read(5);
    readPlain(weightBits, weights, weights + 8 * order);
  }
  if (!readResiduals(samples, frames, order)) return false;
  if (order <= NARROW_ORDER && bits + shift <= 32)
    addNarrowPrediction(samples + 8 * order, samples + 8 * frames, order, shift);
  else if (order > 0) addPrediction(samples + 8 * order, samples + 8 * frames, order, shift);
  return true;
}

function readSubframe(statedBits: i32, samples: usize, frames: i32): bool {
  const type = read(7) & 0x3f;
  const wastedBits = read(1) ? (readUnary() as i32) + 1 : 0;
  const bits = statedBits - wastedBits;
  const end = samples + 8 * frames;
  if (bits < 1) return false;
  if (type === CONSTANT) {
    readPlain(bits, samples, samples + 8);
    for (let at = samples + 8; at < end; at += 8) store<i64>(at, load<i64>(samples));
  } else if (type === VERBATIM) readPlain(bits, samples, end);
  else if (!readPredicted(type, bits, samples, frames)) return false;
  if (wastedBits > 0) for (let at = samples; at < end; at += 8) store<i64>(at, load<i64>(at) << wastedBits);
  return true;
}

/** Turns a mid or side channel back into left and right. */
function unmix(layout: i32, frames: i32): void {
  for (let at: usize = 0; at < ((8 * frames) as usize); at += 16) {
    let a = v128.load(first + at);
    const b = v128.load(second + at);
    if (layout === MID_SIDE) a = i64x2.add(a, i64x2.sub(b, i64x2.shr_u(b, 1)));
    v128.store(first + at, layout === SIDE_RIGHT ? i64x2.add(a, b) : a);
    if (layout !== SIDE_RIGHT) v128.store(second + at, i64x2.sub(a, b));
  }
}

/** Left and right fit in 32 bits, so only those are taken. */
function writeFloats(samples: usize, floats: usize, frames: i32, scale: f32): void {
  for (const end = floats + 4 * frames; floats < end; floats += 16, samples += 32) {
    const integers = v128.shuffle<i32>(v128.load(samples), v128.load(samples, 16), 0, 2, 4, 6);
    v128.store(floats, f32x4.mul(f32x4.convert_i32x4_s(integers), f32x4.splat(scale)));
  }
}

export function setInput(bytes: u32): void {
  inputBytes = bytes;
  store<u64>(input + bytes, 0);
  for (let at: usize = 0; at < bytes + 8; at += 16) {
    const part = v128.load(input + at);
    v128.store(mirrorEnd - 16 - at, i8x16.shuffle(part, part, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0));
  }
}

/** Decodes the frame that starts at bit `start`, and whose header ends at bit `body`. False if it is not whole. */
export function decodeFrame(start: u32, body: u32, frames: i32, layout: i32, bits: i32): bool {
  position = body;
  if (!readSubframe(bits + ((layout === SIDE_RIGHT) as i32), first, frames)) return false;
  const isSecondSide = layout >= LEFT_SIDE && layout !== SIDE_RIGHT;
  if (layout > 0 && !readSubframe(bits + (isSecondSide as i32), second, frames)) return false;
  position = ((position + 7) & ~7) + 16;
  if (position > 8 * inputBytes || crc16(input + (start >> 3), input + (position >> 3)) !== 0) return false;
  if (layout >= LEFT_SIDE) unmix(layout, frames);
  const scale: f32 = 2 / (((1 as u64) << bits) as f32);
  writeFloats(first, left, frames, scale);
  if (layout > 0) writeFloats(second, right, frames, scale);
  return true;
}
