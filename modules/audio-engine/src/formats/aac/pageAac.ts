import type { Block } from '../../ports';
import { joinBytes } from '../bytes';
import type { AacConfig } from './aacConfig';
import type { PageDecoding } from './aacDecoding';
import { adtsHeader } from './adts';

/** About 12 s of audio, or 4 MB decoded. */
const RUN_PACKETS = 512;
/** Each run starts with the end of the one before, which settles the overlap and repeats HE-AAC's headers. */
const LEAD_IN_PACKETS = 32;
/** The most that a system decoder drops from the start of a file as encoder delay. */
const MOST_DROPPED_PACKETS = 3;

async function* runsOf(batches: AsyncIterable<Uint8Array[]>): AsyncIterable<Uint8Array[]> {
  let run: Uint8Array[] = [];
  for await (const batch of batches) {
    run.push(...batch);
    if (run.length < RUN_PACKETS) continue;
    yield run;
    run = [];
  }
  if (run.length > 0) yield run;
}

/** Decodes bounded runs of packets as small files, for systems without WebCodecs. */
export async function* pageAac(
  decodeOnPage: PageDecoding,
  config: AacConfig,
  batches: AsyncIterable<Uint8Array[]>,
): AsyncIterable<Block> {
  async function decodeRun(leadIn: Uint8Array[], run: Uint8Array[]): Promise<Block> {
    const packets = [...leadIn, ...run];
    const adts = joinBytes(packets.flatMap((packet) => [adtsHeader(config, packet.length), packet]));
    const channels = await decodeOnPage(adts, config.sampleRate);
    const missing = packets.length * config.packetFrames - channels[0].length;
    if (missing < 0 || missing > MOST_DROPPED_PACKETS * config.packetFrames) throw new Error('AAC packets were lost.');
    // Counted back from the end, the run lines up whatever was dropped from the start.
    const frames = run.length * config.packetFrames;
    return channels.map((decoded) => {
      if (decoded.length >= frames) return decoded.subarray(decoded.length - frames);
      const padded = new Float32Array(frames);
      padded.set(decoded, frames - decoded.length);
      return padded;
    });
  }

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
