// The body of a FLAC frame. Each channel is a predictor, and what it got wrong in a Rice code. A sample can take
// 33 bits, and a prediction more, so both are 64-bit integers.
const MOST_FRAMES = 65536;
const MOST_ORDER = 32;
const CONSTANT = 0;
const VERBATIM = 1;
const FIRST_FIXED = 8;
const MOST_FIXED_ORDER = 4;
const FIRST_LINEAR = 32;
const LEFT_SIDE = 8;
const SIDE_RIGHT = 9;
const MID_SIDE = 10;

/** The largest frame: 65,536 stereo samples of 33 bits, stored plainly. */
export const INPUT_BYTES = 544 * 1024;
export const input = memory.data(INPUT_BYTES + 8, 16);
export const left = memory.data(4 * MOST_FRAMES, 16);
export const right = memory.data(4 * MOST_FRAMES, 16);
const first = memory.data(8 * MOST_FRAMES, 16);
const second = memory.data(8 * MOST_FRAMES, 16);
/** Newest sample first. */
const weights = memory.data(8 * MOST_ORDER, 16);
const FIXED_WEIGHTS = memory.data<i8>([0, 0, 0, 0, 1, 0, 0, 0, 2, -1, 0, 0, 3, -3, 1, 0, 4, -6, 4, -1]);
/** What a byte adds to the checksum, then what it adds with another byte after it. */
const crcTable = memory.data(2 * 512, 16);

/** In bits. After a frame that is not whole, it is where reading stopped. */
export let position: u32 = 0;
let inputBytes: u32 = 0;

for (let entry = 0; entry < 512; entry++) {
  let crc = (entry & 0xff) << 8;
  for (let bit = entry < 256 ? 8 : 16; bit > 0; bit--) crc = (crc << 1) ^ (crc & 0x8000 ? 0x8005 : 0);
  store<u16>(crcTable + 2 * entry, crc);
}

/** Zero over a whole frame, which ends in its own checksum. */
function crc16(from: usize, to: usize): u32 {
  let crc: u32 = 0;
  if ((to - from) & 1) crc = load<u16>(crcTable + 2 * (load<u8>(from++) as u32));
  for (; from < to; from += 2) {
    const high = (crc >> 8) ^ (load<u8>(from) as u32);
    const low = (crc & 0xff) ^ (load<u8>(from, 1) as u32);
    crc = (load<u16>(crcTable + 2 * high, 512) as u32) ^ (load<u16>(crcTable + 2 * low) as u32);
  }
  return crc;
}

/** At least 57 bits from `at`, at the top of the word. Past the end it reads zeros. */
function peek(at: u32): u64 {
  return bswap<u64>(load<u64>(input + min(at >> 3, inputBytes))) << (at & 7);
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

function readRice(shift: u32, from: usize, to: usize): void {
  let at = position;
  for (; from < to; from += 8) {
    const word = inline.always(peek(at));
    const zeros = clz(word) as u32;
    let value: u32;
    if (zeros + shift < 57) {
      value = (zeros << shift) | ((((word << (zeros + 1)) >> 1) >> (63 - shift)) as u32);
      at += zeros + 1 + shift;
    } else {
      position = at;
      value = readUnary() << shift;
      value |= read(shift);
      at = position;
    }
    store<i64>(from, ((value >> 1) ^ -(value & 1)) as i32);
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

function readPredicted(type: i32, bits: i32, samples: usize, frames: i32): bool {
  const isFixed = type < FIRST_LINEAR;
  const order = isFixed ? type - FIRST_FIXED : type - FIRST_LINEAR + 1;
  if (order < 0 || (isFixed && order > MOST_FIXED_ORDER)) return false;
  readPlain(bits, samples, samples + 8 * order);
  let shift = 0;
  if (isFixed) {
    for (let tap = 0; tap < order; tap++) store<i64>(weights + 8 * tap, load<i8>(FIXED_WEIGHTS + 4 * order + tap));
  } else {
    const weightBits = read(4) + 1;
    shift = read(5);
    readPlain(weightBits, weights, weights + 8 * order);
  }
  if (!readResiduals(samples, frames, order)) return false;
  if (order > 0) addPrediction(samples + 8 * order, samples + 8 * frames, order, shift);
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

function writeFloats(layout: i32, frames: i32, scale: f32): void {
  for (let at: usize = 0; at < ((4 * frames) as usize); at += 4) {
    let a = load<i64>(first + 2 * at);
    let b = load<i64>(second + 2 * at);
    if (layout === MID_SIDE) a += (b + 1) >> 1;
    if (layout === SIDE_RIGHT) a += b;
    else if (layout >= LEFT_SIDE) b = a - b;
    store<f32>(left + at, (a as f32) * scale);
    store<f32>(right + at, (b as f32) * scale);
  }
}

export function setInput(bytes: u32): void {
  inputBytes = bytes;
  store<u64>(input + bytes, 0);
}

/** Decodes the frame that starts at bit `start`, and whose header ends at bit `body`. False if it is not whole. */
export function decodeFrame(start: u32, body: u32, frames: i32, layout: i32, bits: i32): bool {
  position = body;
  if (!readSubframe(bits + ((layout === SIDE_RIGHT) as i32), first, frames)) return false;
  const isSecondSide = layout >= LEFT_SIDE && layout !== SIDE_RIGHT;
  if (layout > 0 && !readSubframe(bits + (isSecondSide as i32), second, frames)) return false;
  position = ((position + 7) & ~7) + 16;
  if (position > 8 * inputBytes || crc16(input + (start >> 3), input + (position >> 3)) !== 0) return false;
  writeFloats(layout, frames, 2 / (((1 as u64) << bits) as f32));
  return true;
}
