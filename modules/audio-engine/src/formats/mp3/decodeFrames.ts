// Decoding is the slowest step of a job on an MP3, so a song is cut into runs that are decoded side by side.
// A frame depends only on the few before it. Each run starts with those, and their samples are dropped.
import { MPEGDecoder, MPEGDecoderWebWorker } from 'mpg123-decoder';

import { EngineError } from '../../model/errors';
import { MAX_BLOCK_FRAMES, type Block } from '../../ports';
import { joinBytes } from '../bytes';
import { sideBySide } from '../sideBySide';
import { withTimeout } from '../withTimeout';
import type { Mp3Header } from './frameHeader';

/** Fixed, not taken from the core count, so that every device gets the same samples. */
const DECODERS = 3;
const RUN_FRAMES = 96;
/** The filter bank carries over less than two frames, even where a frame is a single granule. */
const SETTLING_FRAMES = 2;
/** How far back a frame's data can start, in the bodies of earlier frames. */
const RESERVOIR_BYTES = 511;
const CHECKSUM_BYTES = 2;
/** A run takes a few hundredths of a second. */
const TIMEOUT_SECONDS = 20;
const OPTIONS = { enableGapless: false };

/** The file's MP3 frames, `count` at a time. */
type RunsOf = (count: number) => AsyncIterable<Uint8Array[]>;

export async function* decodeInTurn(runsOf: RunsOf, { channels, frames }: Mp3Header): AsyncIterable<Block> {
  const decoder = new MPEGDecoder(OPTIONS);
  await decoder.ready;
  try {
    for await (const run of runsOf(Math.floor(MAX_BLOCK_FRAMES / frames))) {
      yield decoder.decode(joinBytes(run)).channelData.slice(0, channels);
    }
  } finally {
    decoder.free();
  }
}

/** The last of `frames` that a decoder needs in order to get the next one right. */
function leadInFrom(frames: Uint8Array[], { bodyStart }: Mp3Header): Uint8Array[] {
  let from = Math.max(0, frames.length - SETTLING_FRAMES);
  for (let bytes = 0; from > 0 && bytes < RESERVOIR_BYTES;) bytes += frames[--from].length - bodyStart - CHECKSUM_BYTES;
  return frames.slice(from);
}

class DecoderThread {
  /** The library's class extends Worker, which its types leave out. */
  private readonly worker = new MPEGDecoderWebWorker(OPTIONS) as MPEGDecoderWebWorker & Worker;
  private readonly ready = this.worker.ready;

  /** Gives the last `frames` samples of each channel. */
  async decode(bytes: Uint8Array, frames: number): Promise<Float32Array[]> {
    const { channelData } = await withTimeout(
      this.ready.then(() => this.worker.decode(bytes)),
      TIMEOUT_SECONDS,
      () => new EngineError('read-failed', 'The MP3 decoder stopped. Try again.'),
    );
    return channelData.map((samples) => samples.subarray(-frames));
  }

  close(): void {
    this.worker.terminate();
  }
}

export async function* decodeSideBySide(runsOf: RunsOf, header: Mp3Header): AsyncIterable<Block> {
  const threads = Array.from({ length: DECODERS }, () => new DecoderThread());
  let leadIn: Uint8Array[] = [];
  try {
    yield* sideBySide(runsOf(RUN_FRAMES), DECODERS, async (run, lane) => {
      const frames = [...leadIn, ...run];
      leadIn = leadInFrom(frames, header);
      return (await threads[lane].decode(joinBytes(frames), run.length * header.frames)).slice(0, header.channels);
    });
  } finally {
    threads.forEach((thread) => thread.close());
  }
}
