import type { Block } from '../../ports';
import { joinBytes } from '../bytes';
import type { AacConfig } from './aacConfig';
import type { PageDecoding } from './aacDecoding';
import { adtsHeader } from './adts';

/** Runs start short, for a short read after a seek, and double up to about 12 s of audio, or 4 MB decoded. */
const RUN_PACKETS = { first: 64, most: 512 };
/** Each run starts with the end of the one before, which settles the overlap and repeats HE-AAC's headers. */
const LEAD_IN_PACKETS = 32;
/** The most that a system decoder drops from the start of a file as encoder delay. */
const MOST_DROPPED_PACKETS = 3;

/** The fewest packets that the system has dropped from a file of this stream. */
const usuallyDropped = new WeakMap<AacConfig, number>();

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

/** Decodes bounded runs of packets as small files, for systems without WebCodecs. */
export async function* pageAac(
  decodeOnPage: PageDecoding,
  config: AacConfig,
  batches: AsyncIterable<Uint8Array[]>,
): AsyncIterable<Block> {
  async function decodeFile(packets: Uint8Array[]): Promise<Float32Array[]> {
    const adts = joinBytes(packets.flatMap((packet) => [adtsHeader(config, packet.length), packet]));
    const channels = await decodeOnPage(adts, config.sampleRate);
    const missing = packets.length - channels[0].length / config.packetFrames;
    const usual = usuallyDropped.get(config) ?? MOST_DROPPED_PACKETS;
    // A system may pass over a bad packet, or stop at it, without a word.
    if (missing < 0 || missing >= usual + 1) throw new Error('AAC packets were lost.');
    usuallyDropped.set(config, Math.min(usual, missing));
    return channels;
  }

  async function decodeRun(leadIn: Uint8Array[], run: Uint8Array[]): Promise<Block> {
    const channels = await decodeFile([...leadIn, ...run]);
    // Counted back from the end, the run lines up whatever was dropped from the start.
    const frames = run.length * config.packetFrames;
    return channels.map((decoded) => {
      if (decoded.length >= frames) return decoded.subarray(decoded.length - frames);
      const padded = new Float32Array(frames);
      padded.set(decoded, frames - decoded.length);
      return padded;
    });
  }

  // Damage among these shows again in the first run.
  if (!usuallyDropped.has(config) && config.firstPackets.length > 0)
    await decodeFile(config.firstPackets).catch(() => {});

  // The page decodes one run while the caller works on the one before.
  let leadIn: Uint8Array[] = [];
  let previous: Promise<Block> | undefined;
  for await (const run of runsOf(batches)) {
    const next = decodeRun(leadIn, run);
    next.catch(() => {}); // Thrown where it is awaited, unless the caller has stopped by then.
    leadIn = run.slice(-LEAD_IN_PACKETS);
    if (previous) yield await previous;
    previous = next;
  }
  if (previous) yield await previous;
}
