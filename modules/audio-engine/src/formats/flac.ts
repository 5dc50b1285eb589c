import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { FLAC } from 'mediabunny';

import type { Block } from '../ports';
import type { AudioStream, Span } from './audioStream';
import type { ByteReader } from './byteReader';
import { BitReader, viewOf } from './bytes';
import { LibraryInput } from './libraryInput';
import { cutBeforeAudio } from './refusals';
import { readLibraryTags } from './tags/libraryTags';
import type { RawTag } from './tags/sourceTags';

const MOST_METADATA_BLOCKS = 1000;
/** A file with no stated length is taken to be this share of its PCM size, which errs on the short side. */
const TYPICAL_RATIO = 0.7;

async function findAudioStart(reader: ByteReader, { start, end }: Span): Promise<number> {
  for (let at = start + 4, count = 0; at + 4 <= end && count < MOST_METADATA_BLOCKS; count++) {
    const header = viewOf(await reader.read(at, 4)).getInt32(0);
    at += 4 + (header & 0xffffff);
    if (header < 0 && at <= end) return at;
  }
  throw cutBeforeAudio();
}

export async function openFlac(reader: ByteReader, body: Span, outerTags: RawTag[]): Promise<AudioStream> {
  const audioBytes = body.end - (await findAudioStart(reader, body));
  const streamInfo = new BitReader(await reader.read(body.start + 18, 8));
  const sampleRate = streamInfo.read(20);
  const channels = streamInfo.read(3) + 1;
  const bits = streamInfo.read(5) + 1;
  const statedFrames = streamInfo.read(18) * 2 ** 18 + streamInfo.read(18);
  const library = new LibraryInput(reader, body, FLAC);
  const [track] = await library.input.getAudioTracks();

  async function* decode(): AsyncIterable<Block> {
    const decoder = new FLACDecoder();
    await decoder.ready;
    let unreadBytes = audioBytes;
    let frames = 0;
    try {
      for await (const { data } of library.packets(track)) {
        const { channelData, samplesDecoded, errors } = await decoder.decodeFrames([data]);
        unreadBytes -= data.length;
        if (errors.length > 0 || samplesDecoded === 0 || channelData.length !== channels) {
          stream.cutShort = true;
          break;
        }
        frames += samplesDecoded;
        yield channelData;
      }
    } finally {
      decoder.free();
    }
    // A bad last frame is where the file was cut. One with more audio behind it is damage.
    if (unreadBytes > 0 && frames !== statedFrames) throw new Error('A FLAC frame did not decode.');
  }

  const stream: AudioStream = {
    format: 'flac',
    codec: 'flac',
    sampleRate,
    channels,
    frames: statedFrames || Math.ceil((8 * audioBytes) / (TYPICAL_RATIO * bits * channels)),
    isEstimate: statedFrames === 0,
    audioBytes,
    cutShort: false,
    playsAsIs: false,
    tags: [...(await readLibraryTags(library.input)), ...outerTags],
    decode,
  };
  return stream;
}
