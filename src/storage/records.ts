// The stored data model. A field that ends in "Uri" holds an app path (see files/appFiles.ts), never an absolute one.
import type {
  ChainControls,
  ChannelCount,
  ExportFormat,
  ExportMetadata,
  PresetId,
  RenderResult,
  SourceFormat,
  TrackReport,
  TuningStep,
  Verification,
} from 'audio-engine';

export const MAX_NAME_LENGTH = 80;

export type ProjectStatus = 'analyzing' | 'ready' | 'processing' | 'processed' | 'exported' | 'error';

export interface Project {
  id: string;
  name: string;
  sourceUri: string;
  sourceFormat: SourceFormat;
  durationMs: number;
  sampleRate: number;
  channels: ChannelCount;
  status: ProjectStatus;
  presetId: PresetId;
  createdAt: string;
  updatedAt: string;
  errorMessage: string | null;
}

export interface ChainSettings {
  source: 'auto' | 'preset' | 'manual';
  controls: ChainControls;
}

export interface Render extends RenderResult {
  fileUri: string;
  /** What it was rendered with, which lags the project's controls while a newer render runs. */
  controls: ChainControls;
  /** Auto Wash's reasons; `null` where a preset or a slider made this render. */
  tuning: TuningStep[] | null;
  createdAt: string;
}

export interface ExportRecord {
  id: string;
  projectId: string;
  format: ExportFormat;
  sampleRate: number;
  channels: ChannelCount;
  fileUri: string;
  /** With its extension. */
  fileName: string;
  sizeBytes: number;
  metadata: ExportMetadata;
  controls: ChainControls;
  /** The chain could not reach its loudness target without crushing the sound. */
  stoppedShort: boolean;
  verification: Verification;
  createdAt: string;
}

export const RELEASE_KEYS = [
  'clipping',
  'stereo',
  'silence',
  'metadata',
  'artwork',
  'credits',
  'rights',
  'explicit',
  'aiDisclosure',
] as const;
export type ReleaseKey = (typeof RELEASE_KEYS)[number];
export type ReleaseState = 'todo' | 'ok' | 'warn' | 'dismissed';

export interface ReleaseItem {
  key: ReleaseKey;
  auto: boolean;
  state: ReleaseState;
}

export interface Settings {
  defaultPresetId: PresetId;
  defaultFormat: ExportFormat;
  includeAudioInSupport: boolean;
  crashReports: boolean;
}

/** The file that plays as Before: the source itself, or a copy that carries `gainDb`. */
export interface BeforeFile {
  fileUri: string;
  gainDb: number;
}

/** All that a project's screens show. */
export interface ProjectView {
  project: Project;
  /** `null` until analysis has finished. */
  report: TrackReport | null;
  chain: ChainSettings;
  /** `null` until it can be played. */
  before: BeforeFile | null;
  render: Render | null;
  /** Newest first. */
  exports: ExportRecord[];
  /** All nine, in the order of RELEASE_KEYS. */
  releaseItems: ReleaseItem[];
}
