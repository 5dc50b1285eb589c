import { EngineError } from '../model/errors';
import { MAX_SOURCE_BYTES, MAX_SOURCE_MS, type SourceInfo } from '../model/source';
import { formatTime } from '../model/wording';
import { MAX_BLOCK_FRAMES, type Block } from '../ports';
import type { AacDecoding } from './aac/aacDecoding';
import type { AudioStream } from './audioStream';
import type { ByteReader } from './byteReader';
import { cutShortNotice } from './notices';
import { openStream } from './openStream';
import * as refuse from './refusals';
import { toSourceTags } from './tags/sourceTags';
import type { Track } from './track';

const LOWEST_RATE = 8000;
const HIGHEST_RATE = 384_000;
/** An hour-long recording stays importable once an encoder has padded it. */
const LONGEST_MS = MAX_SOURCE_MS + 999;
/** A guessed length refuses a file only when it is far over; otherwise decoding decides. */
const ESTIMATE_MARGIN = 1.25;

/** Opens a file by its bytes, and holds it to the app's limits. Whatever goes wrong is an EngineError. */
export async function openTrack(reader: ByteReader, aac: AacDecoding): Promise<Track> {
  if (reader.size === 0) throw refuse.emptyFile();
  if (reader.size > MAX_SOURCE_BYTES) throw refuse.tooLarge(reader.size);
  const stream = await openStream(reader, aac).catch((error: unknown) => {
    throw error instanceof EngineError ? error : refuse.damaged('its headers cannot be read', error);
  });
  const info = checkedInfo(stream, reader.size);
  return { info, blocks: () => checkedBlocks(stream, info) };
}

function toMs(frames: number, sampleRate: number): number {
  return Math.round((1000 * frames) / sampleRate);
}

function checkedInfo(stream: AudioStream, sizeBytes: number): SourceInfo {
  const { decode, isEstimate, channels, tags, cutShort, ...facts } = stream;
  const { sampleRate, frames } = facts;
  if (channels > 2) throw refuse.tooManyChannels(channels);
  if (channels !== 1 && channels !== 2) throw refuse.damaged('its header gives no channels');
  if (!(sampleRate >= LOWEST_RATE && sampleRate <= HIGHEST_RATE)) {
    throw refuse.unsupportedRate(sampleRate, LOWEST_RATE, HIGHEST_RATE);
  }
  if (!(frames > 0)) throw cutShort ? refuse.cutBeforeAudio() : refuse.noAudio();
  const durationMs = toMs(frames, sampleRate);
  if (durationMs > LONGEST_MS * (isEstimate ? ESTIMATE_MARGIN : 1))
    throw refuse.tooLong(isEstimate ? null : durationMs);
  return {
    ...facts,
    channels,
    durationMs,
    sizeBytes,
    notices: cutShort ? [cutShortNotice(durationMs)] : [],
    tags: toSourceTags(tags),
  };
}

async function* checkedBlocks(stream: AudioStream, info: SourceInfo): AsyncIterable<Block> {
  const { sampleRate } = info;
  let frames = 0;
  try {
    for await (const block of stream.decode()) {
      const { length } = block[0];
      frames += length;
      if (toMs(frames, sampleRate) > LONGEST_MS) throw refuse.tooLong(null);
      for (let at = 0; at < length; at += MAX_BLOCK_FRAMES) {
        yield block.map((samples) => samples.subarray(at, at + MAX_BLOCK_FRAMES));
      }
    }
  } catch (error) {
    if (error instanceof EngineError) throw error;
    throw refuse.damaged(`its audio cannot be decoded from about ${formatTime(toMs(frames, sampleRate))}`, error);
  }
  if (frames === 0)
    throw stream.cutShort ? refuse.cutBeforeAudio() : refuse.damaged('none of its audio can be decoded');
  const cutShort = stream.cutShort || (!stream.isEstimate && frames < stream.frames);
  info.frames = frames;
  info.durationMs = toMs(frames, sampleRate);
  info.notices = cutShort ? [cutShortNotice(info.durationMs)] : [];
}
