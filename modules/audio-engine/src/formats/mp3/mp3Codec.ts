// Decoding is the slowest step of a job on an MP3, so a song is cut into runs that are decoded side by side.
// A frame depends only on the few before it. Each run starts with those, and their samples are dropped.
import { MPEGDecoder, MPEGDecoderWebWorker } from 'mpg123-decoder';

import { EngineError } from '../../model/errors';
import type { Block } from '../../ports';
import type { Piece } from '../audioStream';
import { joinBytes } from '../bytes';
import type { PacketCodec } from '../packets';
import { partOf } from '../pieces';
import { unsupported } from '../refusals';
import { sideBySide } from '../sideBySide';
import { LONG_MS } from '../track';
import { withTimeout } from '../withTimeout';
import { MP3_FRAMING, type Mp3Header } from './frameHeader';

/** Fixed, not taken from the core count, so that every device gets the same samples. Each costs 25 MB. */
const DECODERS = { song: 3, long: 2 };
const RUN_FRAMES = 96;
/** The filter bank carries over less than two frames, even where a frame is a single granule. */
const SETTLING_FRAMES = 2;
/** How far back a frame's data can start, in the bodies of earlier frames. */
const RESERVOIR_BYTES = 511;
/** A frame's header, checksum and side information. */
const LARGEST_HEAD_BYTES = 38;
/** That reach in frames, at the lowest bit rates of MPEG-1 and of MPEG-2. */
const LEAD_IN_PACKETS: Record<number, number> = { 1152: 12, 576: 90 };
/** A run takes a few hundredths of a second. */
const TIMEOUT_SECONDS = 20;
/** About 90 seconds. A shorter track would gain little more than it costs to start the threads. */
const FEWEST_THREADED_FRAMES = 4_000_000;
/** About 15 seconds are decoded before any thread starts, since a read after a seek is mostly shorter. */
const UNTHREADED_FRAMES = 700_000;
const OPTIONS = { enableGapless: false };

/** The last of `frames` that a decoder needs in order to get the next one right. */
function leadInFrom(frames: Uint8Array[]): Uint8Array[] {
  let from = Math.max(0, frames.length - SETTLING_FRAMES);
  for (let bytes = 0; from > 0 && bytes < RESERVOIR_BYTES;)
    bytes += Math.max(1, frames[--from].length - LARGEST_HEAD_BYTES);
  return frames.slice(from);
}

class DecoderThread {
  /** The library's class extends Worker, which its types leave out. */
  private readonly worker = new MPEGDecoderWebWorker(OPTIONS) as MPEGDecoderWebWorker & Worker;
  private readonly ready = this.worker.ready;

  async decode(bytes: Uint8Array): Promise<Block> {
    const { channelData } = await withTimeout(
      this.ready.then(() => this.worker.decode(bytes)),
      TIMEOUT_SECONDS,
      () => new EngineError('read-failed', 'The MP3 decoder stopped. Try again.'),
    );
    return channelData;
  }

  close(): void {
    this.worker.terminate();
  }
}

/** The sound of `run`, from the end of what a decoder gave. It skips frames that it has nothing to go on for. */
function soundOf(run: Uint8Array[], [left, right]: Block, header: Mp3Header): Piece[] {
  const frames = run.length * header.frames;
  const isFolded = header.channels === 1 && run.some((frame) => MP3_FRAMING(frame, 0)?.channels === 2);
  const block = isFolded
    ? [left.map((sample, at) => (sample + right[at]) / 2)]
    : [left, right].slice(0, header.channels);
  const extra = left.length - frames;
  return extra < 0 ? [{ frames: -extra, isDamage: false }, block] : [partOf(block, extra)];
}

async function* decodeSideBySide(
  batches: AsyncIterator<Uint8Array[]>,
  leadIn: Uint8Array[],
  header: Mp3Header,
  lanes: number,
): AsyncIterable<Piece> {
  async function* runs(): AsyncIterable<Uint8Array[]> {
    const run: Uint8Array[] = [];
    for (let next; !(next = await batches.next()).done;) if (run.push(...next.value) >= RUN_FRAMES) yield run.splice(0);
    if (run.length > 0) yield run;
  }

  const threads = Array.from({ length: lanes }, () => new DecoderThread());
  // Each thread has its next run waiting.
  const decoded = sideBySide(runs(), 2 * lanes, async (run, lane) => {
    const frames = [...leadIn, ...run];
    leadIn = leadInFrom(frames);
    return soundOf(run, await threads[lane % lanes].decode(joinBytes(frames)), header);
  });
  try {
    for await (const pieces of decoded) yield* pieces;
  } finally {
    threads.forEach((thread) => thread.close());
  }
}

/** For a track of about `trackFrames`, in the channels that `header` gives. */
export function mp3Codec(header: Mp3Header, trackFrames: number): PacketCodec {
  if (header.layer === 2) throw unsupported('an MP2 (MPEG Layer II) file');
  const { sampleRate, channels, frames, kind } = header;

  async function* decode(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Piece> {
    const source = batches[Symbol.asyncIterator]();
    const decoder = new MPEGDecoder(OPTIONS);
    await decoder.ready;
    try {
      let leadIn: Uint8Array[] = [];
      for (let done = 0; done < UNTHREADED_FRAMES || trackFrames < FEWEST_THREADED_FRAMES;) {
        const { value: run, done: hasEnded } = await source.next();
        if (hasEnded) return;
        yield* soundOf(run, decoder.decode(joinBytes(run)).channelData, header);
        leadIn = leadInFrom([...leadIn, ...run]);
        done += run.length * frames;
      }
      yield* decodeSideBySide(
        source,
        leadIn,
        header,
        DECODERS[(1000 * trackFrames) / sampleRate > LONG_MS ? 'long' : 'song'],
      );
    } finally {
      decoder.free();
      await source.return?.();
    }
  }

  function framesIn(packet: Uint8Array): number {
    const own = MP3_FRAMING(packet, 0);
    return own?.kind === kind && own.bytes === packet.length ? frames : 0;
  }

  return { codec: 'mp3', sampleRate, channels, leadInFrames: LEAD_IN_PACKETS[frames] * frames, framesIn, decode };
}
