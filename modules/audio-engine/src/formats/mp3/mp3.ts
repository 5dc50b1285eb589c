import { MPEGDecoder } from 'mpg123-decoder';

import { MAX_BLOCK_FRAMES, type Block } from '../../ports';
import type { AudioStream } from '../audioStream';
import { joinBytes } from '../bytes';
import { keepSpans } from '../keepSpans';
import { unsupported } from '../refusals';
import type { SyncedFrames } from '../syncedFrames';
import type { RawTag } from '../tags/sourceTags';
import type { Mp3Header } from './frameHeader';
import { parseInfoFrame } from './infoFrame';

/** Every Layer III decoder runs this many samples late. */
const DECODER_DELAY = 529;

async function* decodeBatches(batches: AsyncIterable<Uint8Array[]>, channels: number): AsyncIterable<Block> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  try {
    for await (const batch of batches) yield decoder.decode(joinBytes(batch)).channelData.slice(0, channels);
  } finally {
    decoder.free();
  }
}

export async function openMp3(synced: SyncedFrames<Mp3Header>, tags: RawTag[]): Promise<AudioStream> {
  const { first, span } = synced;
  if (first.layer === 2) throw unsupported('an MP2 (MPEG Layer II) file');
  const [firstFrame] = await synced.sample(span.start, first.bytes);
  const stated = parseInfoFrame(firstFrame, first);
  const audioBytes = span.end - span.start;

  const statedFrames = (stated?.count ?? 0) * first.frames;
  const start = stated?.gapless ? stated.gapless.delay + DECODER_DELAY : 0;
  const end = Math.max(start, statedFrames - Math.max(0, (stated?.gapless?.padding ?? 0) - DECODER_DELAY));
  // Files that were joined end to end keep the first one's header, so audio past its count is kept too.
  const spans = [
    { start, end },
    { start: Math.max(end, statedFrames), end: Infinity },
  ];
  const statedBytes = stated?.bytes || audioBytes;
  const isEstimate = statedFrames === 0 || Math.abs(audioBytes - statedBytes) > 0.05 * statedBytes + first.bytes;

  const stream: AudioStream = {
    format: 'mp3',
    codec: 'mp3',
    sampleRate: first.sampleRate,
    channels: first.channels,
    frames: isEstimate ? (await synced.estimateCount()) * first.frames : end - start,
    isEstimate,
    audioBytes,
    cutShort: isEstimate && audioBytes < statedBytes,
    playsAsIs: false,
    tags,
    async *decode() {
      const batches = synced.batches(
        span.start + (stated ? first.bytes : 0),
        Math.floor(MAX_BLOCK_FRAMES / first.frames),
      );
      let frames = 0;
      for await (const block of keepSpans(decodeBatches(batches, first.channels), spans)) {
        frames += block[0].length;
        yield block;
      }
      // Encoders disagree on whether the count takes in the info frame itself.
      stream.cutShort = synced.endsMidFrame || frames < end - start - first.frames;
      stream.frames = frames;
    },
  };
  return stream;
}
