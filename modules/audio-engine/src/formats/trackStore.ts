import { isCancellation } from '../model/errors';
import { MAX_SOURCE_BYTES, type SourceInfo } from '../model/source';
import type { Block, FilePorts } from '../ports';
import type { AacDecoding } from './aac/aacDecoding';
import { ByteReader } from './byteReader';
import { DecodedAudio } from './decodedAudio';
import { openTrack } from './openTrack';
import { LONG_MS, type Track } from './track';

/** Six minutes of decoded stereo, or twelve of a 16-bit WAV, at 44.1 kHz. */
const BUDGET_BYTES = 128 * 2 ** 20;
const LONG_BUDGET_BYTES = 32 * 2 ** 20;

const budgetFor = ({ durationMs }: SourceInfo): number => (durationMs > LONG_MS ? LONG_BUDGET_BYTES : BUDGET_BYTES);

export function fitsDecoded(source: SourceInfo): boolean {
  return source.frames * source.channels * Float32Array.BYTES_PER_ELEMENT <= budgetFor(source);
}

/** What is kept of one file between calls. */
interface Kept {
  path: string;
  reader: ByteReader;
  /** It holds the file's index, and the places to seek to that reading has found. */
  track?: Promise<Track>;
  audio?: DecodedAudio;
  isRecording?: boolean;
}

/**
 * Opens files as tracks, and keeps the latest in memory, since a job reads its source several times. It keeps the
 * decoded audio of a compressed file, or else the file's bytes. A file too large for either is read anew on each
 * run: keeping a part of it would cost the whole budget and save little.
 */
export class TrackStore {
  private kept: Kept | null = null;

  constructor(
    private readonly files: FilePorts,
    private readonly aac: AacDecoding,
  ) {}

  /** Reads headers only. */
  probe(path: string): Promise<SourceInfo> {
    return this.useFresh(path, async (track) => track.info, MAX_SOURCE_BYTES);
  }

  /** The track is good until `work` settles. */
  use<T>(path: string, work: (track: Track) => Promise<T>): Promise<T> {
    if (this.kept?.path !== path) {
      this.kept?.reader.setKeepsAll(false);
      this.kept = { path, reader: this.readerOf(path) };
    }
    const { kept } = this;
    return kept.reader.whileOpen(async () => {
      try {
        const track = await (kept.track ??= openTrack(path, kept.reader, this.aac, MAX_SOURCE_BYTES));
        const blocks = (from = 0): AsyncIterable<Block> =>
          kept.audio?.blocks(from) ?? this.keepWhileReading(track, kept, from);
        return await work({ ...track, blocks });
      } catch (error) {
        // A container's parser may remember a failed read.
        if (!isCancellation(error)) kept.track = kept.audio = undefined;
        throw error;
      }
    });
  }

  /** Always reads the bytes on disk. It keeps nothing and evicts nothing. An export may be larger than an import. */
  useFresh<T>(path: string, work: (track: Track) => Promise<T>, mostBytes = Infinity): Promise<T> {
    const reader = this.readerOf(path, true);
    return reader.whileOpen(async () => work(await openTrack(path, reader, this.aac, mostBytes)));
  }

  private readerOf(path: string, isAlone = false): ByteReader {
    return new ByteReader(() => this.files.open(path, isAlone));
  }

  private async *keepWhileReading(track: Track, kept: Kept, from: number): AsyncIterable<Block> {
    const { codec, channels, sizeBytes } = track.info;
    const budget = budgetFor(track.info);
    // PCM unpacks about as fast as it copies, and is smaller packed.
    const keepsAudio = !codec.startsWith('pcm') && fitsDecoded(track.info);
    kept.reader.setKeepsAll(this.kept === kept && !keepsAudio && sizeBytes <= budget);

    const isRecorder = keepsAudio && from === 0 && !kept.isRecording;
    let audio = isRecorder ? new DecodedAudio(channels) : undefined;
    kept.isRecording ||= isRecorder;
    try {
      for await (const block of track.blocks(from)) {
        if (this.kept !== kept || (audio && audio.bytes > budget)) audio = undefined;
        audio?.append(block);
        yield block;
      }
      if (audio) Object.assign(kept, { audio, track: Promise.resolve(track) });
    } finally {
      if (isRecorder) kept.isRecording = false;
    }
  }
}
