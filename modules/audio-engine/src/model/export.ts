import type { Content, TrackProfile, TrackReport } from './analysis';
import type { ExportFormat } from './exportFormats';
import type { ExportChoices, ExportedSound, ExportMetadata } from './exportSchemas';
import type { MasterFigures, MasterRequest } from './render';
import type { ChannelCount, SourceInfo } from './source';
import type { Span } from './span';

export * from './exportFormats';
export type {
  ExportChoices,
  ExportedSound,
  ExportMetadata,
  Verdict,
  Verification,
  VerificationCheck,
  CheckId,
} from './exportSchemas';

/** What the choices come to for one source. */
export interface ExportPlan {
  format: ExportFormat;
  sampleRate: number;
  channels: ChannelCount;
  frames: number;
  estimatedBytes: number;
  /** Says why the rate is not the one chosen. */
  rateNotice: string | null;
  /** Says why this file cannot be written, and what to choose instead. */
  refusal: string | null;
}

export interface EncodeRequest extends MasterRequest, ExportChoices {
  metadata: ExportMetadata;
  output: string;
  /** How the file is going to be measured against its source. */
  measures?: MeasureOptions;
}

export interface EncodeResult extends MasterFigures {
  plan: ExportPlan;
  /** More than 1 where AAC overshot the ceiling and the file was encoded again. */
  encodes: number;
  /** What `measures` asks for, where the host could take it on the way and vouch for the bytes on disk. */
  measurement?: Measurement;
}

export interface MeasureOptions {
  /** What the file's source was treated as. */
  content?: Content;
  /** Asks for `after`: a whole analysis, in which this source's issues are measured again. It takes longer. */
  before?: TrackProfile;
}

/** What a file measures when it is reopened through the import decoder. */
export interface Measurement {
  source: SourceInfo;
  integratedLufs: number | null;
  truePeakDbtp: number | null;
  clippedSamples: number;
  sound: ExportedSound;
  /** Present when the file was measured against its source. */
  match: SourceMatch | null;
  after?: TrackReport;
}

export interface SourceMatch {
  /** The file carries the source's content, at the source's timing. */
  linesUp: boolean;
  /** How much later it runs than the source; 0 within 2 ms. */
  shiftMs: number;
  /** Where it has sound that is not the source's. */
  differences: Span[];
  /** Where it is silent and the source is not. */
  dropouts: Span[];
}

/** What an export is held to. */
export interface VerifyRequest extends MeasureOptions {
  sourceFile: string;
  source: SourceInfo;
  plan: ExportPlan;
  ceilingDbtp: number;
  /** `null` where no target is known; loudness is then shown and not judged. */
  targetLufs: number | null;
  /** The source has nothing to master, so it was left at its own level. */
  isLeftQuiet?: boolean;
  /** `null` where the intended tags are not known; any title then counts. */
  metadata: ExportMetadata | null;
}
