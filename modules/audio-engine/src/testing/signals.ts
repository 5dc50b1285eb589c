// Test signals. Levels are peak dBFS, and every channel is a whole Float32Array.
import { dbToGain } from '../dsp/level';
import { seededRandom } from '../dsp/random';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';

export interface Tone {
  hz: number;
  db: number;
  seconds: number;
  sampleRate: number;
  phaseDegrees?: number;
}

export function sine({ hz, db, seconds, sampleRate, phaseDegrees = 0 }: Tone): Float32Array {
  const amplitude = dbToGain(db);
  const phase = (phaseDegrees * Math.PI) / 180;
  return new Float32Array(Math.round(seconds * sampleRate)).map(
    (_, at) => amplitude * Math.sin((2 * Math.PI * hz * at) / sampleRate + phase),
  );
}

export function whiteNoise(frames: number, db: number, seed: number): Float32Array {
  const random = seededRandom(seed);
  const amplitude = dbToGain(db);
  return new Float32Array(frames).map(() => amplitude * (2 * random() - 1));
}

export function concat(parts: readonly Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((frames, part) => frames + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** The sum of signals, as long as the first. */
export function mix(first: Float32Array, ...others: Float32Array[]): Float32Array {
  return first.map((sample, at) => others.reduce((sum, other) => sum + (other[at] ?? 0), sample));
}

/** Cuts whole channels into blocks, cycling through `sizes`. */
export function* blocksOf(channels: Block, sizes: readonly number[] = [MAX_BLOCK_FRAMES]): Generator<Block> {
  for (let at = 0, turn = 0; at < channels[0].length; turn++) {
    const end = at + sizes[turn % sizes.length];
    yield channels.map((channel) => channel.subarray(at, end));
    at = end;
  }
}
