// Counts what a file loses on the way in, and has every sentence that says so.
import type { IndexRange, Losses } from './audioStream';
import type { ByteReader } from './byteReader';
import type { SourceNotice } from '../model/source';
import { describeStretches, MAX_STRETCHES } from '../model/stretches';
import { formatBytes, formatTime } from '../model/wording';

/** Fewer stray bytes than this are a writer's slip, and too few to hold a moment of sound. */
const STRAY_BYTES = 256;
const PADDING_SAMPLES = 16;
const PADDING_SAMPLE_BYTES = 64 * 1024;

export function lossesFrom(known: Partial<Losses>): Losses {
  return { isCutShort: false, unreadBytes: 0, unreadTracks: 0, ...known, damage: [] };
}

/** The size of a part of the file that was not read, or 0 where it is only padding or a few stray bytes. */
export async function unreadBytesIn(reader: ByteReader, { start, end }: IndexRange): Promise<number> {
  const size = end - start;
  if (size < STRAY_BYTES) return 0;
  const step = Math.max(PADDING_SAMPLE_BYTES, Math.ceil(size / PADDING_SAMPLES));
  for (let at = start; at < end; at += step) {
    const bytes = await reader.read(at, Math.min(PADDING_SAMPLE_BYTES, end - at));
    if (bytes.some((byte) => byte !== bytes[0])) return size;
  }
  return 0;
}

export function cutShortNotice(durationMs: number): SourceNotice {
  const message = `This file is cut short, as by an unfinished download or copy. Only its first ${formatTime(durationMs)} could be read.`;
  return { kind: 'cut-short', message, places: [] };
}

export function noticesOf(
  { isCutShort, damage, unreadBytes, unreadTracks }: Losses,
  durationMs: number,
): SourceNotice[] {
  const notices = isCutShort ? [cutShortNotice(durationMs)] : [];
  if (damage.length > 0) {
    const message = `This file is damaged ${describeStretches(damage)}. Silence stands in for what could not be read.`;
    const places = damage
      .slice(0, MAX_STRETCHES)
      .map(({ startMs, endMs }) => ({ startMs: Math.floor(startMs), endMs: Math.ceil(endMs) }));
    notices.push({ kind: 'damaged', message, places });
  }
  if (unreadBytes > 0) {
    const message = `This file holds ${formatBytes(unreadBytes)} that could not be read as sound. If the recording should last longer than ${formatTime(durationMs)}, part of it is missing.`;
    notices.push({ kind: 'unread-data', message, places: [] });
  }
  if (unreadTracks > 0) {
    const tracks =
      unreadTracks === 1 ? 'another sound track, which is' : `${unreadTracks} more sound tracks, which are`;
    const message = `This file has ${tracks} switched off or cannot be read. That sound is left out.`;
    notices.push({ kind: 'unread-track', message, places: [] });
  }
  return notices;
}
