import { FLAC } from 'mediabunny';

import type { Block } from '../../ports';
import type { AudioStream, IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { BitReader, viewOf } from '../bytes';
import { LibraryInput } from '../libraryInput';
import { cutBeforeAudio } from '../refusals';
import { FlacFrameDecoder } from './frameDecoder';
import { readLibraryTags } from '../tags/libraryTags';
import type { RawTag } from '../tags/sourceTags';

const MOST_METADATA_BLOCKS = 1000;
/** A file with no stated length is taken to be this share of its PCM size, which errs on the short side. */
const TYPICAL_RATIO = 0.7;
/** 65,536 stereo frames of 33 bits, stored plainly. */
const LARGEST_FRAME_BYTES = 544 * 1024;

async function findAudioStart(reader: ByteReader, { start, end }: IndexRange): Promise<number> {
  for (let at = start + 4, count = 0; at + 4 <= end && count < MOST_METADATA_BLOCKS; count++) {
    const header = viewOf(await reader.read(at, 4)).getInt32(0);
    at += 4 + (header & 0xffffff);
    if (header < 0 && at <= end) return at;
  }
  throw cutBeforeAudio();
}

export async function openFlac(reader: ByteReader, body: IndexRange, outerTags: RawTag[]): Promise<AudioStream> {
  const audioStart = await findAudioStart(reader, body);
  const audioBytes = body.end - audioStart;
  const streamInfo = new BitReader(await reader.read(body.start + 18, 8));
  const sampleRate = streamInfo.read(20);
  const channels = streamInfo.read(3) + 1;
  const sampleBits = streamInfo.read(5) + 1;
  const statedFrames = streamInfo.read(18) * 2 ** 18 + streamInfo.read(18);

  async function* decode(): AsyncIterable<Block> {
    const decoder = new FlacFrameDecoder(channels, sampleBits);
    let frames = 0;
    for (let offset = audioStart; offset < body.end;) {
      const bits = decoder.start((await reader.stream(offset, decoder.input.subarray(0, body.end - offset))).length);
      const reserve = offset + bits.bytes.length < body.end ? 8 * LARGEST_FRAME_BYTES : 0;
      while (bits.remaining > reserve) {
        let block: Block;
        try {
          block = decoder.decode(bits);
        } catch (error) {
          const isPastTheAudio = statedFrames > 0 && frames >= statedFrames;
          // A frame that runs off the end is where the file was cut. Any other bad one is damage.
          if (!isPastTheAudio && bits.remaining > 0) throw error;
          stream.cutShort = !isPastTheAudio;
          return;
        }
        frames += block[0].length;
        yield block;
      }
      offset += bits.position / 8;
    }
  }

  const stream: AudioStream = {
    format: 'flac',
    codec: 'flac',
    sampleRate,
    channels,
    frames: statedFrames || Math.ceil((8 * audioBytes) / (TYPICAL_RATIO * sampleBits * channels)),
    isEstimate: statedFrames === 0,
    audioBytes,
    cutShort: false,
    playsAsIs: false,
    tags: [...(await readLibraryTags(new LibraryInput(reader, body, FLAC).input)), ...outerTags],
    decode,
  };
  return stream;
}
