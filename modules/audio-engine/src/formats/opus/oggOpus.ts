import { OGG } from 'mediabunny';

import { sum } from '../../dsp/statistics';
import type { AudioStream, IndexRange, Losses } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, joinBytes } from '../bytes';
import { libraryInput } from '../libraryInput';
import { unreadBytesIn } from '../notices';
import { decodeRange, LEAST_PAUSE_SECONDS, SeekPoints, type PacketRun } from '../packets';
import { cutBeforeAudio } from '../refusals';
import { LARGEST_PAGE_BYTES, pagesIn, type OggPage } from './oggPages';
import { opusCodec } from './opusCodec';
import { readLibraryTags } from '../tags/libraryTags';

interface Opening {
  head: OggPage;
  /** The last page of the tags, or of what could be read of them. */
  lastHeader: OggPage;
  firstSound: OggPage;
  otherTracks: number;
}

async function readOpening(reader: ByteReader, body: IndexRange): Promise<Opening> {
  let headers: Pick<Opening, 'head' | 'lastHeader'> | undefined;
  let otherTracks = 0;
  for await (const page of pagesIn(reader, body)) {
    headers ??= { head: page, lastHeader: page };
    if (headers.head.start !== body.start) throw new RangeError('The first Ogg page is damaged.');
    if (page.serial !== headers.head.serial)
      otherTracks += Number(/^(OpusHead|\x01vorbis)/.test(codeAt(page.parts[0], 0, 8)));
    else if (page.granule > 0) return { ...headers, firstSound: page, otherTracks };
    else if (page.granule === 0) headers.lastHeader = page;
  }
  throw cutBeforeAudio();
}

/** Reads Opus in Ogg (RFC 7845), as messengers save voice notes. */
export async function openOggOpus(reader: ByteReader, body: IndexRange): Promise<AudioStream> {
  const { head, lastHeader, firstSound, otherTracks } = await readOpening(reader, body);
  const codec = opusCodec(head.parts[0]);
  const { sampleRate, channels, delayFrames = 0 } = codec;
  // A capture of a live stream starts with its clock already running.
  const startsWhole = firstSound.sequence === lastHeader.sequence + 1;
  const firstFrames = sum(firstSound.parts.slice(0, -1).map(codec.framesIn));
  const clockStart = startsWhole ? Math.max(0, firstSound.granule - firstFrames) : 0;
  const points = new SeekPoints({ position: 0, offset: lastHeader.end, sequence: lastHeader.sequence });

  async function* runsFrom(frame: number, losses: Losses): AsyncIterable<PacketRun> {
    let { position, offset, sequence } = points.atOrBefore(frame);
    let carried: Uint8Array = new Uint8Array();
    let hasLostPages = false;
    for await (const page of pagesIn(reader, { start: offset, end: body.end })) {
      if (page.serial !== head.serial) continue;
      if (page.sequence <= sequence) break;
      hasLostPages ||= page.sequence > sequence + 1;
      const packets = page.parts.with(0, page.isContinued ? joinBytes([carried, page.parts[0]]) : page.parts[0]);
      [carried] = packets.splice(-1);
      ({ end: offset, sequence } = page);
      const whole = packets.slice(Number(hasLostPages && page.isContinued)).filter(codec.framesIn);
      if (packets.length > 0) {
        const frames = sum(whole.map(codec.framesIn));
        const missing = page.granule - clockStart - position - frames;
        if (missing > (hasLostPages ? 0 : LEAST_PAUSE_SECONDS * sampleRate)) {
          yield { position, frames: missing, isDamage: hasLostPages };
          position += missing;
        }
        // The last page's clock stops where the recording does.
        yield { position, frames: frames + (page.isLast ? Math.min(0, missing) : 0), packets: whole };
        position += frames;
        hasLostPages = false;
      }
      if (page.isLast) {
        losses.unreadBytes += await unreadBytesIn(reader, { start: offset, end: body.end });
        return;
      }
      if (carried.length === 0) points.add({ position, offset, sequence });
    }
    // Many recorders never mark a last page, so only the start of another one shows a cut.
    if (body.end - offset > LARGEST_PAGE_BYTES) losses.unreadBytes += body.end - offset;
    else losses.isCutShort ||= offset < body.end;
  }

  let last = firstSound;
  const tail = { start: Math.max(firstSound.end, body.end - 2 * LARGEST_PAGE_BYTES), end: body.end };
  for await (const page of pagesIn(reader, tail))
    if (page.serial === head.serial && page.granule > last.granule) last = page;
  return {
    format: 'opus',
    codec: 'opus',
    sampleRate,
    channels,
    frames: last.granule - clockStart - delayFrames,
    isEstimate: true,
    audioBytes: body.end - lastHeader.end,
    losses: { unreadTracks: otherTracks },
    playsAsIs: false,
    tags: await readLibraryTags(libraryInput(reader, body, OGG)),
    decode: (from, losses) =>
      decodeRange(codec, (frame) => runsFrom(frame, losses), { start: delayFrames + from, end: Infinity }),
  };
}
