// The entry of a meter thread, which scripts/build-engine-page.ts bundles.
import type { MeterPair } from './meter';
import { ANALYSIS_METERS } from '../analysis/analysisMeters';
import { partOf } from '../formats/pieces';
import { MAX_BLOCK_FRAMES } from '../ports';
import type { ThreadPort } from '../thread';
import { SIGNAL_METERS } from '../verify/signalMeters';
import { ENVELOPE_METERS } from '../wash/loudness/envelopeMeters';

const PAIRS = { analysis: ANALYSIS_METERS, signal: SIGNAL_METERS, envelope: ENVELOPE_METERS };
export type Pairs = typeof PAIRS;

/** A stretch of one track, which goes through both threads in turn. Its samples are lent, and come back. */
export interface Batch {
  run: number;
  samples: Float32Array<ArrayBuffer>[];
  frames: number;
  /** What the first thread adds: its meter's readings, end to end. */
  readings?: { count: number; values: Float32Array };
  start?: { pair: keyof Pairs; setup: unknown };
  end?: 'finished' | 'abandoned';
  /** After the last batch, what the meter that it has just left has found. */
  result?: unknown;
}

/** A first meter reduces its audio, so a batch gives far fewer than this. */
const MOST_VALUES = 2 ** 16;

declare const port: ThreadPort<Batch, Batch>;

type AnyPair = MeterPair<unknown, unknown, unknown>;
type Meter = ReturnType<AnyPair['second']>;

const meters = new Map<number, Meter>();
const emitted = { count: 0, length: 0, values: new Float32Array(MOST_VALUES) };

function emit(reading: Float32Array): void {
  emitted.values.set(reading, emitted.length);
  emitted.length += reading.length;
  emitted.count++;
}

function meterFor({ run, start, readings }: Batch): Meter {
  if (start) {
    const pair: AnyPair = PAIRS[start.pair];
    meters.set(run, readings ? pair.second(start.setup) : pair.first(start.setup, emit));
  }
  return meters.get(run)!;
}

function feed(meter: Meter, { samples, frames, readings, end, result }: Batch): unknown {
  if (readings) {
    const { values, count } = readings;
    for (let at = 0; at < values.length;) meter.take?.(values.subarray(at, (at += values.length / count)));
  }
  for (let at = 0; at < frames; at += MAX_BLOCK_FRAMES) {
    meter.push(partOf(samples, at, Math.min(frames, at + MAX_BLOCK_FRAMES)));
  }
  return end === 'finished' ? meter.finish(result) : undefined;
}

port.onmessage = ({ data: batch }) => {
  emitted.count = emitted.length = 0;
  const result = feed(meterFor(batch), batch);
  if (batch.end) meters.delete(batch.run);
  // Moved, since an hour's envelope would cost 25 MB to copy.
  const arrays = Object.values(result ?? {}).filter(
    (value): value is Float32Array<ArrayBuffer> => value instanceof Float32Array,
  );
  port.postMessage(
    { ...batch, readings: { count: emitted.count, values: emitted.values.slice(0, emitted.length) }, result },
    [...batch.samples, ...arrays].map(({ buffer }) => buffer),
  );
};
