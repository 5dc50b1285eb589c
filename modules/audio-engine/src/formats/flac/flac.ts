import { FLAC } from 'mediabunny';

import { clamp } from '../../dsp/level';
import type { AudioStream, IndexRange, Losses, Piece } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { BitReader, viewOf } from '../bytes';
import { libraryInput } from '../libraryInput';
import { unreadBytesIn } from '../notices';
import { SeekPoints } from '../packets';
import { framesOf, keepRanges } from '../pieces';
import { cutBeforeAudio } from '../refusals';
import type { FlacFormat } from './frameDecoder';
import { framesIn } from './frames';
import { readLibraryTags } from '../tags/libraryTags';
import type { RawTag } from '../tags/sourceTags';

const MOST_METADATA_BLOCKS = 1000;
/** The kinds of metadata block that mediabunny passes over. */
const NOTED_BLOCKS: Record<number, string> = { 2: 'APPLICATION', 5: 'CUE' };
/** A file with no stated length is taken to be this share of its PCM size, which errs on the short side. */
const TYPICAL_RATIO = 0.7;
/** A seek decodes its way through this much, which costs about as much as one more look into the file. */
const NEAR_BYTES = 128 * 1024;

interface SeekPoint {
  position: number;
  offset: number;
  /** What to add to a frame's own number to get its position. */
  shift: number;
}

async function readMetadata(
  reader: ByteReader,
  { start, end }: IndexRange,
): Promise<{ audioStart: number; noted: RawTag[] }> {
  const noted: RawTag[] = [];
  for (let at = start + 4, count = 0; at + 4 <= end && count < MOST_METADATA_BLOCKS; count++) {
    const header = viewOf(await reader.read(at, 4)).getInt32(0);
    const name = NOTED_BLOCKS[(header >> 24) & 0x7f];
    if (name) noted.push([name, null]);
    at += 4 + (header & 0xffffff);
    if (header < 0 && at <= end) return { audioStart: at, noted };
  }
  throw cutBeforeAudio();
}

function parseStreamInfo(bytes: Uint8Array): FlacFormat & { statedFrames: number } {
  const [least, most] = [0, 2].map((at) => viewOf(bytes).getUint16(at));
  const bits = new BitReader(bytes, 80);
  return {
    blockFrames: least === most ? most : 0,
    sampleRate: bits.read(20),
    channels: bits.read(3) + 1,
    sampleBits: bits.read(5) + 1,
    statedFrames: bits.read(18) * 2 ** 18 + bits.read(18),
  };
}

export async function openFlac(reader: ByteReader, body: IndexRange): Promise<AudioStream> {
  const { audioStart, noted } = await readMetadata(reader, body);
  const { statedFrames, ...format } = parseStreamInfo(await reader.read(body.start + 8, 18));
  const { sampleRate, channels, sampleBits } = format;
  const audioBytes = body.end - audioStart;
  const frames = statedFrames || Math.ceil((8 * audioBytes) / (TYPICAL_RATIO * sampleBits * channels));
  const points = new SeekPoints<SeekPoint>({ position: 0, offset: audioStart, shift: 0 });

  /** Each frame states its place, so the one wanted is found by interpolating between two that lie either side. */
  async function seek(frame: number): Promise<SeekPoint> {
    let low = points.atOrBefore(frame);
    let high = points.after(frame) ?? { position: Math.max(frames, frame + 1), offset: body.end };
    while (high.offset - low.offset > NEAR_BYTES) {
      const bytes = high.offset - low.offset;
      const ahead = (bytes * (frame - low.position)) / (high.position - low.position);
      if (ahead <= NEAR_BYTES) break;
      const guess = low.offset + Math.floor(clamp(ahead - NEAR_BYTES / 2, 0, 0.95 * bytes));
      // The first frame gives the shift.
      const start = low.offset === audioStart ? audioStart : guess;
      const { value: found } = await framesIn(reader, format, { start, end: high.offset }).next();
      const shift = found?.start === audioStart ? -found.number : low.shift;
      const position = found ? found.number + shift + found.frames : high.position;
      // The numbers start again where files were joined.
      if (position <= low.position) break;
      if (found && position <= frame) points.add((low = { position, offset: found.end, shift }));
      else high = { position, offset: start };
    }
    return low;
  }

  async function* piecesFrom(point: SeekPoint, losses: Losses): AsyncIterable<Piece> {
    let { position, offset, shift } = point;
    for await (const { start, end, number, block } of framesIn(reader, format, { start: offset, end: body.end })) {
      const missing = number + shift - position;
      // Numbers that jump with no bytes lost are those of a file that was cut out of another, or joined to one.
      if (missing < 0 || start === offset) shift -= missing;
      else if (missing > 0) yield { frames: missing, isDamage: true };
      yield block;
      position = number + shift + framesOf(block);
      points.add({ position, offset: (offset = end), shift });
    }
    if (statedFrames === 0) losses.isCutShort ||= offset < body.end;
    else if (position < statedFrames) losses.isCutShort = true;
    else losses.unreadBytes += await unreadBytesIn(reader, { start: offset, end: body.end });
  }

  return {
    format: 'flac',
    codec: 'flac',
    sampleRate,
    channels,
    frames,
    isEstimate: statedFrames === 0,
    audioBytes,
    losses: {},
    playsAsIs: false,
    tags: [...(await readLibraryTags(libraryInput(reader, body, FLAC))), ...noted],
    async *decode(from, losses) {
      const point = await seek(from);
      yield* keepRanges(piecesFrom(point, losses), [{ start: from, end: Infinity }], point.position);
    },
  };
}
