import type { AudioStream } from '../audioStream';
import { keepRanges } from '../keepRanges';
import { unsupported } from '../refusals';
import type { SyncedFrames } from '../syncedFrames';
import type { RawTag } from '../tags/sourceTags';
import { LONG_MS } from '../track';
import { decodeInTurn, decodeSideBySide } from './decodeFrames';
import type { Mp3Header } from './frameHeader';
import { parseInfoFrame } from './infoFrame';

/** Every Layer III decoder runs this many samples late. */
const DECODER_DELAY = 529;
/** About 90 seconds. A shorter track would gain little more than it costs to start the threads. */
const FEWEST_THREADED_FRAMES = 4_000_000;

export async function openMp3(synced: SyncedFrames<Mp3Header>, tags: RawTag[]): Promise<AudioStream> {
  const { first, range } = synced;
  if (first.layer === 2) throw unsupported('an MP2 (MPEG Layer II) file');
  const [firstFrame] = await synced.sample(range.start, first.bytes);
  const stated = parseInfoFrame(firstFrame, first);
  const audioBytes = range.end - range.start;

  const statedFrames = (stated?.count ?? 0) * first.frames;
  const start = stated?.gapless ? stated.gapless.delay + DECODER_DELAY : 0;
  const end = Math.max(start, statedFrames - Math.max(0, (stated?.gapless?.padding ?? 0) - DECODER_DELAY));
  // Files that were joined end to end keep the first one's header, so audio past its count is kept too.
  const ranges = [
    { start, end },
    { start: Math.max(end, statedFrames), end: Infinity },
  ];
  const statedBytes = stated?.bytes || audioBytes;
  const isEstimate = statedFrames === 0 || Math.abs(audioBytes - statedBytes) > 0.05 * statedBytes + first.bytes;

  const knownFrames = isEstimate ? (await synced.estimateCount()) * first.frames : end - start;
  const isThreaded = knownFrames >= FEWEST_THREADED_FRAMES && (1000 * knownFrames) / first.sampleRate <= LONG_MS;

  const stream: AudioStream = {
    format: 'mp3',
    codec: 'mp3',
    sampleRate: first.sampleRate,
    channels: first.channels,
    frames: knownFrames,
    isEstimate,
    audioBytes,
    cutShort: isEstimate && audioBytes < statedBytes,
    playsAsIs: false,
    tags,
    async *decode() {
      const runsOf = (count: number): AsyncIterable<Uint8Array[]> =>
        synced.batches(range.start + (stated ? first.bytes : 0), count);
      const blocks = (isThreaded ? decodeSideBySide : decodeInTurn)(runsOf, first);
      let frames = 0;
      for await (const block of keepRanges(blocks, ranges)) {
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
