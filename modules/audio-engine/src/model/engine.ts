import type { Content, TrackReport } from './analysis';
import type { EncodeRequest, EncodeResult, Measurement, MeasureOptions } from './export';
import type {
  Excerpt,
  ExcerptRequest,
  PlayableCopy,
  PlayableCopyRequest,
  RenderRequest,
  RenderResult,
  Round,
} from './render';
import type { SourceInfo } from './source';

export type JobStage = 'analyzing' | 'tuning' | 'rendering' | 'encoding' | 'verifying' | 'copying';

export interface JobProgress {
  stage: JobStage;
  /** Of this stage, 0 to 1. */
  fraction: number;
  /** The loudness solve's finished rounds so far. */
  rounds?: Round[];
}

export interface JobOptions {
  /** Aborting rejects the call with a `cancelled` EngineError, and leaves no file. */
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

export interface AnalyzeRequest {
  /** The user's correction; detected where absent. */
  content?: Content;
  /** Auto Wash is likely to follow, so the engine may start on it. */
  expectsWash?: boolean;
}

export interface MeasureRequest extends MeasureOptions {
  /** The file that this one should line up with. */
  against?: string;
}

/**
 * Files are named by paths that the host resolves. A path's content never changes, and an output appears
 * whole or not at all. Requests and results are plain JSON. Calls reject with an EngineError.
 */
export interface AudioEngine {
  /** Reads headers only, so that a refusal is quick. */
  probe(file: string, request: Record<string, never>, options?: JobOptions): Promise<SourceInfo>;
  analyze(file: string, request: AnalyzeRequest, options?: JobOptions): Promise<TrackReport>;
  /** Writes the After that the player uses. */
  render(file: string, request: RenderRequest, options?: JobOptions): Promise<RenderResult>;
  /** Writes a few seconds for the player, as soon for a long track as for a short one. Other jobs wait for it. */
  renderExcerpt(file: string, request: ExcerptRequest, options?: JobOptions): Promise<Excerpt>;
  /** Writes the Before that the player uses, for a source that does not play as it is. */
  copyPlayable(file: string, request: PlayableCopyRequest, options?: JobOptions): Promise<PlayableCopy>;
  /** Masters from the source at the output's rate, and writes the export. */
  encode(file: string, request: EncodeRequest, options?: JobOptions): Promise<EncodeResult>;
  /** Reads the bytes on disk, never a cached copy. */
  measure(file: string, request: MeasureRequest, options?: JobOptions): Promise<Measurement>;
  /** Holds every job at its next block until it is called with false. */
  setPaused(paused: boolean): void;
}

export type EngineCall = Exclude<keyof AudioEngine, 'setPaused'>;
