// The stored data model. A field that ends in "Uri" holds an app path (see files/appFiles.ts), never an absolute one.
import type {
  AnalyzeRequest,
  ChainControls,
  ChannelCount,
  ExportChoices,
  ExportFormat,
  ExportMetadata,
  Issue,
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
  /** What the render with the same controls was found to have; `null` where there was no such render. */
  masterIssues: Issue[] | null;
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

export const DEFAULT_SETTINGS: Settings = {
  defaultPresetId: 'auto',
  defaultFormat: 'wav24',
  includeAudioInSupport: false,
  crashReports: true,
};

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

/** What the export form asks for. */
export interface ExportOrder {
  choices: ExportChoices;
  /** As typed; it is made safe when the file is written. */
  fileName: string;
  metadata: ExportMetadata;
}

/** The preset and controls that a project stands on. */
export interface Setup {
  presetId: PresetId;
  chain: ChainSettings;
}

export interface RenderOrder {
  /** Auto Wash asked for it, not a preset or a slider. */
  isWash: boolean;
  /** What cancelling goes back to. */
  previous: Setup;
}

/** Steps asked for and not finished. They are stored first, so Retry knows them after a failure or a kill. */
export interface Pending {
  analyze: AnalyzeRequest | null;
  render: RenderOrder | null;
  export: ExportOrder | null;
}

/** A project's own row. */
export interface ProjectHead {
  project: Project;
  pending: Pending;
  /** The current sound has been exported, and the export did not fail verification. */
  isExported: boolean;
}

/** A project as the actions see it. */
export interface ProjectState extends ProjectView, ProjectHead {
  /** Stands in for `render` from when the system purges its file until that is made again. */
  purgedRender: Render | null;
}

export interface QueuedReport {
  id: string;
  kind: 'support' | 'crash';
  createdAt: string;
  /** JSON text. */
  body: string;
  /** A project's source, which may have been deleted since. */
  audioUri: string | null;
  failure: 'unreachable' | 'refused' | null;
}
