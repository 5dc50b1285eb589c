// The stored data model. A field that ends in "Uri" holds an app path (see files/appFiles.ts), never an absolute one.
// What is stored as JSON has a schema, by which it is checked on reading.
import { z } from 'zod';

import {
  CONTENTS,
  CONTROL_IDS,
  exportChoicesSchema,
  exportMetadataSchema,
  PRESET_IDS,
  renderResultSchema,
  REPAIR_IDS,
  spanSchema,
  type ChannelCount,
  type ExportFormat,
  type ExportMetadata,
  type PresetId,
  type Recipe,
  type SourceFormat,
  type TrackReport,
  type TuningStep,
  type Verification,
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
  /** When it was last opened or edited, which decides whose previews go first. */
  usedAt: string;
  errorMessage: string | null;
  /** The error is that analysis refused the source, which no Retry can change. */
  isUnreadable: boolean;
}

const presetIdSchema = z.enum(PRESET_IDS);
export const controlsSchema = z.record(z.enum(CONTROL_IDS), z.number());

export const recipeSchema = z.object({
  presetId: presetIdSchema,
  controls: controlsSchema,
  content: z.enum(CONTENTS),
  repairs: z.array(z.enum(REPAIR_IDS)),
}) satisfies z.ZodType<Recipe>;

const chainSchema = z.object({ source: z.enum(['auto', 'preset', 'manual']), controls: controlsSchema });
export type ChainSettings = z.infer<typeof chainSchema>;

/** All that the user has chosen about a project's sound. With the analysis, it gives the recipe. */
export const setupSchema = z.object({
  presetId: presetIdSchema,
  chain: chainSchema,
  /** Music or speech, where the user has said which. */
  correction: z.enum(CONTENTS).nullable(),
  /** Whether each repair that analysis calls for is on. One that the user has not switched goes by `byDefault`. */
  repairSwitches: z.object({ byDefault: z.boolean(), switched: z.partialRecord(z.enum(REPAIR_IDS), z.boolean()) }),
  /** The sliders as the user had set them, while a preset or Re-tune stands in their place. */
  handSet: z.object({ presetId: presetIdSchema, controls: controlsSchema }).nullable(),
});
export type Setup = z.infer<typeof setupSchema>;

const tuningStepSchema = z.object({
  control: z.enum(CONTROL_IDS),
  value: z.number(),
  changed: z.boolean(),
  reason: z.string(),
}) satisfies z.ZodType<TuningStep>;

export const renderSchema = renderResultSchema.extend({
  /** After as a whole file; `null` while there is no room for it, or the system has purged it. */
  fileUri: z.string().nullable(),
  recipe: recipeSchema,
  /** What had set the recipe's controls. */
  source: chainSchema.shape.source,
  /** Auto Wash's reasons, where the controls are those that it sets for this track. */
  tuning: z.array(tuningStepSchema).nullable(),
  createdAt: z.string(),
});
export type Render = z.infer<typeof renderSchema>;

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
  /** `null` where the stored one is damaged. */
  recipe: Recipe | null;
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
export type ReleaseState = 'todo' | 'ok' | 'warn';

export interface ReleaseItem {
  key: ReleaseKey;
  auto: boolean;
  state: ReleaseState | 'dismissed';
  /** The tick or the finding, which a dismissal hides and does not change. */
  underlying: ReleaseState;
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
export const beforeFileSchema = z.object({ fileUri: z.string(), gainDb: z.number() });
export type BeforeFile = z.infer<typeof beforeFileSchema>;

/** How the user last compared Before and After. */
export const savedListeningSchema = z.object({
  mode: z.enum(['before', 'after', 'split']),
  /** Where Split changes over, from 0 to 1 of the track. */
  dividerShare: z.number().min(0).max(1),
  loop: spanSchema.nullable(),
  looping: z.boolean(),
});
export type SavedListening = z.infer<typeof savedListeningSchema>;
export const DEFAULT_LISTENING: SavedListening = { mode: 'after', dividerShare: 0.5, loop: null, looping: false };

/** What the export form asks for. */
const exportOrderSchema = z.object({
  choices: exportChoicesSchema,
  /** As typed; it is made safe when the file is written. */
  fileName: z.string(),
  metadata: exportMetadataSchema,
});
export type ExportOrder = z.infer<typeof exportOrderSchema>;

/** Steps asked for and not finished. They are stored first, so Retry knows them after a failure or a kill. */
export const pendingSchema = z.object({
  analyze: z.boolean(),
  /** `wash` where Auto Wash asked for it, and not a preset, a slider or a switch. */
  render: z.enum(['wash', 'render']).nullable(),
  export: exportOrderSchema.nullable(),
  /** What cancelling goes back to. */
  previous: setupSchema.nullable(),
});
export type Pending = z.infer<typeof pendingSchema>;
export const NOTHING_PENDING: Pending = { analyze: false, render: null, export: null, previous: null };

/** What the Library reads of a project. */
export interface ProjectHead {
  project: Project;
  pending: Pending;
}

/** All that a project's screens show. */
export interface ProjectView extends ProjectHead, Omit<Setup, 'presetId'> {
  /** `null` until analysis has finished, which an older or damaged project goes through again. */
  report: TrackReport | null;
  /** What the project asks for now; `null` while there is no report. Each result has the recipe that made it. */
  recipe: Recipe | null;
  /** `null` while Before has no whole file that plays. */
  before: BeforeFile | null;
  render: Render | null;
  listening: SavedListening;
  /** Newest first. */
  exports: ExportRecord[];
  /** All nine, in the order of RELEASE_KEYS. */
  releaseItems: ReleaseItem[];
}

/** A project as the actions see it. */
export interface ProjectState extends ProjectView {
  /** The report that is stored, and that Cancel goes back to. After a correction it lags until the render is done. */
  settledReport: TrackReport | null;
  /** It had a render, whose record is older or damaged and has not been asked for again. */
  isRenderLost: boolean;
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
