import { MP4, QTFF } from 'mediabunny';

import { sum } from '../../dsp/statistics';
import { EngineError, isRefusal } from '../../model/errors';
import type { AacDecoding } from '../aac/aacDecoding';
import type { AudioStream, IndexRange } from '../audioStream';
import type { ByteReader } from '../byteReader';
import { codeAt, viewOf } from '../bytes';
import { libraryInput } from '../libraryInput';
import { mixOf, type MixedPart } from '../mix';
import { noAudioTrack } from '../refusals';
import { boxAt, boxesIn, readLayout } from './boxes';
import { openSoundTrack } from './soundTrack';
import { readPacketIndex } from './timeline';
import { readLibraryTags } from '../tags/libraryTags';

/** Writers leave a little slack between packets. More than this is audio that the index never got. */
const MOST_UNINDEXED = { share: 0.02, bytes: 4096 };

interface Candidate {
  isEnabled: boolean;
  /** Tracks that share a group other than 0 are versions of one another, of which one plays. */
  group: number;
  /** `null` where the track cannot be read, for the reason in `failure`. */
  sound: MixedPart | null;
  failure?: unknown;
}

function readTrackHeader(trak: Uint8Array): Pick<Candidate, 'isEnabled' | 'group'> {
  const tkhd = viewOf(boxAt(trak, 'tkhd'));
  const groupAt = tkhd.getUint8(0) === 1 ? 46 : 34;
  return { isEnabled: (tkhd.getUint8(3) & 1) === 1, group: tkhd.getUint16(groupAt) };
}

function areVersions(a: Candidate, b: Candidate): boolean {
  return a === b || (a.group !== 0 && a.group === b.group);
}

/** Each enabled track, or the first readable version of it. Where that leaves none, the first readable track. */
function tracksToPlay(candidates: Candidate[]): Candidate[] {
  const readable = candidates
    .filter(({ sound }) => sound)
    .toSorted((a, b) => Number(b.isEnabled) - Number(a.isEnabled));
  const enabled = candidates.filter(({ isEnabled }) => isEnabled);
  const played = new Set(enabled.flatMap((track) => readable.find((other) => areVersions(track, other)) ?? []));
  return played.size > 0 ? [...played] : readable.slice(0, 1);
}

/** Reads the sound of an MP4, M4A or QuickTime file. */
export async function openMp4(reader: ByteReader, body: IndexRange, aac: AacDecoding): Promise<AudioStream> {
  const { moov, mediaBytes, unreadBytes, endsEarly, hasUuid } = await readLayout(reader, body);
  const isQuickTime = codeAt(await reader.read(body.start + 8, 4), 0) === 'qt  ';
  let isStreaming = false;
  const input = libraryInput(reader, body, isQuickTime ? QTFF : MP4, () => isStreaming);
  const tracks = await input.getAudioTracks();
  const tags = await readLibraryTags(input);
  if (hasUuid) tags.push(['uuid', null]);
  const gaplessTag = String(tags.find(([name]) => name === 'iTunSMPB')?.[1]);
  const movie = { moov, isFragmented: boxAt(moov, 'mvex').length > 0, gaplessTag };

  const traks = boxesIn(moov, 'trak');
  const candidates: Candidate[] = [];
  for (const trak of traks.filter((box) => codeAt(boxAt(box, 'mdia/hdlr'), 8) === 'soun')) {
    const header = readTrackHeader(trak);
    try {
      const track = tracks.at(candidates.length);
      candidates.push({ ...header, sound: track ? await openSoundTrack(movie, trak, track, aac) : null });
    } catch (failure) {
      if (failure instanceof EngineError && !isRefusal(failure)) throw failure;
      candidates.push({ ...header, sound: null, failure });
    }
  }
  const played = tracksToPlay(candidates);
  if (played.length === 0) throw candidates[0]?.failure ?? noAudioTrack();
  const sound = mixOf(played.flatMap((track) => track.sound ?? []));

  // A phone saves spatial audio as another version of its stereo track, so nothing is lost with that.
  const isLost = (track: Candidate): boolean =>
    track.sound ? !played.includes(track) : !played.some((other) => areVersions(track, other));
  // Only in a plain file of compressed sound do the index's sizes add up to the media.
  const isAllIndexed = !movie.isFragmented && candidates.length === traks.length && !sound.codec.startsWith('pcm');
  const unindexed = isAllIndexed ? mediaBytes - sum(traks.map((trak) => readPacketIndex(trak).bytes)) : 0;
  const isIndexStale = unindexed > MOST_UNINDEXED.share * mediaBytes + MOST_UNINDEXED.bytes;
  return {
    ...sound,
    format: 'm4a',
    audioBytes: movie.isFragmented ? mediaBytes : sound.audioBytes,
    losses: {
      isCutShort: Boolean(sound.losses.isCutShort) || (movie.isFragmented && endsEarly),
      // Where the media's size is stale, the index reaches past it.
      unreadBytes: Math.max(0, unreadBytes + (isIndexStale || unindexed < 0 ? unindexed : 0)),
      unreadTracks: candidates.filter(isLost).length,
    },
    playsAsIs: false,
    tags,
    decode(from, losses) {
      isStreaming = true;
      return sound.decode(from, losses);
    },
  };
}
