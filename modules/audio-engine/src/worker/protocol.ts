// What the app and the engine's worker say to each other, on the phone and on the web.
import type { EngineCall, JobProgress } from '../model/engine';

/** File bytes in a call. They travel beside the JSON: raw in the worker, and as base64 on the app's side. */
export class Chunk<Body> {
  constructor(readonly body: Body) {}
}

/** Files as a host keeps them. A draft is a file that has no name yet. */
export interface ChunkStore<Body> {
  sizeOf(path: string): Promise<number>;
  /** The range is never empty, and lies inside the file. */
  read(path: string, offset: number, length: number): Promise<Chunk<Body>>;
  /** Starts a draft that will become `path`, and gives its id. */
  begin(path: string): Promise<string>;
  write(draft: string, offset: number, chunk: Chunk<Body>): Promise<void>;
  /** Refuses to replace an existing file. */
  commit(draft: string): Promise<void>;
  discard(draft: string): Promise<void>;
  remove(path: string): Promise<void>;
}

/** The files that the phone app serves to its page. */
export interface PhoneStore<Body> extends ChunkStore<Body> {
  /** Where the page may read the file itself. `null` on iOS, where WebKit reads no ranges of a `file:` URL. */
  urlOf(path: string): Promise<string | null>;
  /** Of the bytes on disk, in hex, as the system works it out. */
  md5Of(path: string): Promise<string | null>;
}

/** The stereo sine that "Check audio engine" reads back. As 24-bit WAV, the long one is too large to be cached. */
export const TEST_TONE = { hz: 1000, amplitude: 0.1, lufs: -20, clipMs: 1000, longMs: 8 * 60_000 };
export const TONE_CLIPS = { mp3: 'MP3', aac: 'AAC', opus: 'Opus', flac: 'FLAC', alac: 'Apple Lossless' };

export type ToneClip = keyof typeof TONE_CLIPS;
/** What scripts/make-check-clips.ts has encoded. */
export type Clip = ToneClip | 'voice';
export type TestSignal = Clip | 'song' | 'long-tone';

export type WorkerCall = EngineCall | 'synthesize' | 'rehearse';

export interface WorkerFunctions {
  run(job: number, call: WorkerCall, file: string, request: object): Promise<unknown>;
  cancel(job: number): void;
  setPaused(paused: boolean): void;
  ping(): void;
}

export interface AppFunctions {
  ready(): void;
  progress(job: number, progress: JobProgress): void;
}

/** One message. Its head is JSON. */
export interface Frame<Body> {
  head: string;
  body?: Body;
}

/** Why a worker is gone. After `stopped`, a new one may do better. */
export type WorkerFault = 'no-webassembly' | 'outdated' | 'stopped';
