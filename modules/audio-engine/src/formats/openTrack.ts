import { sum } from '../dsp/statistics';
import { EngineError } from '../model/errors';
import { MAX_SOURCE_MS, type SourceInfo } from '../model/source';
import { lengthOf } from '../model/span';
import { formatTime } from '../model/wording';
import type { Block } from '../ports';
import type { AacDecoding } from './aac/aacDecoding';
import type { AudioStream } from './audioStream';
import type { ByteReader } from './byteReader';
import { lossesFrom, noticesOf } from './notices';
import { openStream } from './openStream';
import { blocksOf } from './pieces';
import * as refuse from './refusals';
import { coverIn, toSourceTags } from './tags/sourceTags';
import type { Track } from './track';

const LOWEST_RATE = 8000;
const HIGHEST_RATE = 384_000;
/** An hour-long recording stays importable once an encoder has padded it. */
const LONGEST_MS = MAX_SOURCE_MS + 999;
/** A guessed length refuses a file only when it is far over; otherwise decoding decides. */
const ESTIMATE_MARGIN = 1.25;
/** Headers may be out by a packet. */
const MISCOUNTED_FRAMES = 1152;
/** With more of its length damaged than this, too little is left of a file to be worth working on. */
const MOST_DAMAGED_SHARE = 0.75;

/** Opens a file by its bytes, and holds it to the app's limits. Whatever goes wrong is an EngineError. */
export async function openTrack(key: string, reader: ByteReader, aac: AacDecoding, mostBytes: number): Promise<Track> {
  if (reader.size === 0) throw refuse.emptyFile();
  if (reader.size > mostBytes) throw refuse.tooLarge(reader.size);
  const stream = await openStream(reader, aac).catch((error: unknown) => {
    throw error instanceof EngineError ? error : refuse.damaged('its headers cannot be read', error);
  });
  const info = checkedInfo(stream, reader.size);
  const cover = coverIn(stream.tags);
  // The stream outlives this call, and its tags may hold large pictures.
  stream.tags.length = 0;
  return { key, info, cover, blocks: (fromFrame = 0) => checkedBlocks(stream, info, fromFrame) };
}

function toMs(frames: number, sampleRate: number): number {
  return Math.round((1000 * frames) / sampleRate);
}

function checkedInfo(stream: AudioStream, sizeBytes: number): SourceInfo {
  const { format, codec, sampleRate, channels, frames, audioBytes, playsAsIs, isEstimate, losses } = stream;
  if (channels > 2) throw refuse.tooManyChannels(channels);
  if (channels !== 1 && channels !== 2) throw refuse.damaged('its header gives no channels');
  if (!(sampleRate >= LOWEST_RATE && sampleRate <= HIGHEST_RATE)) {
    throw refuse.unsupportedRate(sampleRate, LOWEST_RATE, HIGHEST_RATE);
  }
  if (!(frames > 0)) throw losses.isCutShort ? refuse.cutBeforeAudio() : refuse.noAudio();
  const durationMs = toMs(frames, sampleRate);
  if (durationMs > LONGEST_MS * (isEstimate ? ESTIMATE_MARGIN : 1))
    throw refuse.tooLong(isEstimate ? null : durationMs);
  const notices = noticesOf(lossesFrom(losses), durationMs);
  const tags = toSourceTags(stream.tags);
  return { format, codec, sampleRate, channels, frames, durationMs, sizeBytes, audioBytes, notices, playsAsIs, tags };
}

async function* checkedBlocks(stream: AudioStream, info: SourceInfo, fromFrame: number): AsyncIterable<Block> {
  const { sampleRate } = info;
  const losses = lossesFrom(stream.losses);
  let frames = fromFrame;
  try {
    for await (const block of blocksOf(stream, fromFrame, losses)) {
      frames += block[0].length;
      if (toMs(frames, sampleRate) > LONGEST_MS) throw refuse.tooLong(null);
      yield block;
    }
  } catch (error) {
    if (error instanceof EngineError) throw error;
    throw refuse.damaged(`its audio cannot be decoded from about ${formatTime(toMs(frames, sampleRate))}`, error);
  }
  if (fromFrame > 0) return;
  if (frames === 0 && losses.isCutShort) throw refuse.cutBeforeAudio();
  if (sum(losses.damage.map(lengthOf)) >= (MOST_DAMAGED_SHARE * 1000 * frames) / sampleRate) {
    throw refuse.damaged('little or none of its audio can be decoded');
  }
  const durationMs = toMs(frames, sampleRate);
  const isShort = !stream.isEstimate && stream.frames - frames > MISCOUNTED_FRAMES;
  losses.isCutShort ||= isShort && losses.damage.length === 0;
  Object.assign(info, { frames, durationMs, notices: noticesOf(losses, durationMs) });
}
