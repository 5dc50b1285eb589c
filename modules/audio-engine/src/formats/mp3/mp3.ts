import type { AudioStream } from '../audioStream';
import { decodeRange } from '../packets';
import { framesOf, keepRanges, rangesAfter } from '../pieces';
import type { SyncedFrames } from '../syncedFrames';
import { MP3_FRAMING, type Mp3Header } from './frameHeader';
import { parseInfoFrame } from './infoFrame';
import { mp3Codec } from './mp3Codec';

/** Every Layer III decoder runs this many samples late. */
const DECODER_DELAY = 529;

export async function openMp3(found: SyncedFrames<Mp3Header>): Promise<AudioStream> {
  const { first, range } = found;
  const [firstFrame] = await found.sample(range.start, first.bytes);
  const stated = parseInfoFrame(firstFrame, first);
  const synced = stated ? found.withoutFirst() : found;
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
  const mayBeJoined = isEstimate || audioBytes > statedBytes + first.bytes;
  const sampled = mayBeJoined ? await synced.spreadSample() : [];
  const frames = isEstimate ? synced.estimateCount(sampled) * first.frames : end - start;
  const channels = sampled.some((frame) => MP3_FRAMING(frame, 0)?.channels === 2) ? 2 : first.channels;
  const codec = mp3Codec({ ...first, channels }, frames);

  return {
    format: 'mp3',
    codec: 'mp3',
    sampleRate: first.sampleRate,
    channels,
    frames,
    isEstimate,
    audioBytes,
    losses: { unreadBytes: stated ? 0 : await found.unreadLeadingBytes() },
    playsAsIs: false,
    tags: [],
    async *decode(from, losses) {
      const left = rangesAfter(ranges, from);
      const runsFrom = synced.runs(first.frames, losses);
      let reached = from;
      for await (const piece of keepRanges(
        decodeRange(codec, runsFrom, { start: left[0].start, end: Infinity }),
        left,
        left[0].start,
      )) {
        reached += framesOf(piece);
        yield piece;
      }
      // Encoders disagree on whether the count takes in the info frame, and a damaged stretch's length is a guess.
      const slack = synced.framesEnd - range.start < statedBytes ? 0 : first.frames;
      losses.isCutShort ||= losses.damage.length === 0 && reached < end - start - slack;
    },
  };
}
