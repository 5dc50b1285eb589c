// One AAC decoder is slower than all the rest of an analysis, so a track is cut into runs that are decoded side by side.
import type { AacConfig } from './aacConfig';
import { InFlight } from '../../inFlight';
import type { Block } from '../../ports';

/** Decodes packets with a fresh decoder, which may drop sound from their start. */
export type RunDecoder = (packets: Uint8Array[]) => Promise<Block>;

/** Runs start short, for a short read after a seek, and double up to about 12 s of audio, or 4 MB decoded. */
const RUN_PACKETS = { first: 64, most: 512 };
/** Each run starts with the end of the one before, which settles the overlap and repeats HE-AAC's headers. */
const LEAD_IN_PACKETS = 32;
const MOST_AHEAD = 3;
/** The most that a system decoder drops from the start of a run as encoder delay. */
const MOST_DROPPED_PACKETS = 3;

/** A system may pass over a bad packet, or stop at it, without a word. This rejects a run that lost more than is usual. */
export async function countingPackets(decode: RunDecoder, config: AacConfig): Promise<RunDecoder> {
  let fewestDropped = MOST_DROPPED_PACKETS;
  let earlier: Promise<unknown> = Promise.resolve();
  const counting: RunDecoder = (packets) => {
    const decoding = decode(packets);
    // Runs are judged in their order, whichever is decoded first.
    const counted = Promise.allSettled([decoding, earlier]).then(async () => {
      const block = await decoding;
      const missing = packets.length - block[0].length / config.packetFrames;
      if (missing < 0 || missing >= fewestDropped + 1) throw new Error('AAC packets were lost.');
      fewestDropped = Math.min(fewestDropped, missing);
      return block;
    });
    return (earlier = counted);
  };
  // Damage among these shows again in the first run.
  if (config.firstPackets.length > 0) await counting(config.firstPackets).catch(() => {});
  return counting;
}

async function* runsOf(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Uint8Array[]> {
  let run: Uint8Array[] = [];
  let size = RUN_PACKETS.first;
  for await (const batch of batches) {
    run.push(...batch);
    if (run.length < size) continue;
    yield run;
    run = [];
    size = Math.min(2 * size, RUN_PACKETS.most);
  }
  if (run.length > 0) yield run;
}

/** Counted back from the end, a run lines up whatever was dropped from its start. */
function lastFrames(decoded: Float32Array, frames: number): Float32Array {
  if (decoded.length >= frames) return decoded.subarray(decoded.length - frames);
  const padded = new Float32Array(frames);
  padded.set(decoded, frames - decoded.length);
  return padded;
}

export async function* decodeInRuns(
  decode: RunDecoder,
  { packetFrames }: AacConfig,
  batches: AsyncIterable<Uint8Array[]>,
): AsyncIterable<Block> {
  const running = new InFlight<Block>();
  let leadIn: Uint8Array[] = [];
  let given = 0;
  for await (const run of runsOf(batches)) {
    const next = decode([...leadIn, ...run]).then((block) =>
      block.map((all) => lastFrames(all, run.length * packetFrames)),
    );
    running.add(next);
    leadIn = run.slice(-LEAD_IN_PACKETS);
    // A short read must not wait for runs that it will not use.
    if (running.count > Math.min(MOST_AHEAD, 1 + given)) {
      given++;
      yield await running.next();
    }
  }
  yield* running.allBut(0);
}
