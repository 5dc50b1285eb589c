import type { SourceInfo } from '../model/source';
import type { Block, FilePorts } from '../ports';
import type { AacDecoding } from './aac/aacDecoding';
import { ByteReader, PageCache } from './byteReader';
import { DecodedAudio } from './decodedAudio';
import { openTrack } from './openTrack';
import { LONG_MS, type Track } from './track';

/** Six minutes of decoded stereo, or twelve of a 16-bit WAV, at 44.1 kHz. */
const BUDGET_BYTES = 128 * 2 ** 20;
const LONG_BUDGET_BYTES = 32 * 2 ** 20;

/** What is kept of one file between calls. */
interface Kept {
  path: string;
  pages: PageCache;
  /** Exact, from a full run. */
  info?: SourceInfo;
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
    return this.useFresh(path, async (track) => track.info);
  }

  /** The track is good until `work` settles. */
  use<T>(path: string, work: (track: Track) => Promise<T>): Promise<T> {
    if (this.kept?.path !== path) {
      this.kept?.pages.setKeepsAll(false);
      this.kept = { path, pages: new PageCache() };
    }
    const { kept } = this;
    return this.withReader(path, kept.pages, async (reader) => {
      const { info, audio } = kept;
      if (info && audio) return work({ info: { ...info }, blocks: () => audio.blocks() });
      const track = await openTrack(reader, this.aac);
      Object.assign(track.info, info);
      return work({ info: track.info, blocks: () => kept.audio?.blocks() ?? this.keepWhileReading(track, kept) });
    });
  }

  /** Always reads the bytes on disk. It keeps nothing and evicts nothing. */
  useFresh<T>(path: string, work: (track: Track) => Promise<T>): Promise<T> {
    return this.withReader(path, new PageCache(), async (reader) => work(await openTrack(reader, this.aac)));
  }

  private async withReader<T>(path: string, pages: PageCache, work: (reader: ByteReader) => Promise<T>): Promise<T> {
    const reader = new ByteReader(await this.files.open(path), pages);
    try {
      return await work(reader);
    } finally {
      await reader.close();
    }
  }

  private async *keepWhileReading(track: Track, kept: Kept): AsyncIterable<Block> {
    const { codec, frames, channels, durationMs, sizeBytes } = track.info;
    const budget = durationMs > LONG_MS ? LONG_BUDGET_BYTES : BUDGET_BYTES;
    // PCM unpacks about as fast as it copies, and is smaller packed.
    const keepsAudio = !codec.startsWith('pcm') && frames * channels * Float32Array.BYTES_PER_ELEMENT <= budget;
    kept.pages.setKeepsAll(this.kept === kept && !keepsAudio && sizeBytes <= budget);

    const isRecorder = keepsAudio && !kept.isRecording;
    let audio = isRecorder ? new DecodedAudio() : undefined;
    kept.isRecording ||= isRecorder;
    try {
      for await (const block of track.blocks()) {
        if (this.kept !== kept || (audio && audio.bytes > budget)) audio = undefined;
        audio?.append(block);
        yield block;
      }
      kept.info = { ...track.info };
      kept.audio ??= audio;
    } finally {
      if (isRecorder) kept.isRecording = false;
    }
  }
}
