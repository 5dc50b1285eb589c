// The tables as the queries see them; migrations.ts creates them. A `rest` column holds a record's other fields as JSON.
import { customType, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import {
  CONTROL_IDS,
  exportMetadataSchema,
  type Analysis,
  type ChannelCount,
  type Content,
  type ControlId,
  type ExportFormat,
  type Issue,
  type PresetId,
  type SourceFormat,
  type Verdict,
} from 'audio-engine';

import {
  beforeFileSchema,
  controlsSchema,
  DEFAULT_LISTENING,
  NOTHING_PENDING,
  pendingSchema,
  recipeSchema,
  savedListeningSchema,
  setupSchema,
  type ChainSettings,
  type ProjectStatus,
  type QueuedReport,
  type ReleaseItem,
  type ReleaseKey,
  type ReleaseState,
} from './records';

function readJson<T>(stored: string, schema: z.ZodType<T>, ifDamaged: T): T {
  try {
    return schema.parse(JSON.parse(stored));
  } catch {
    return ifDamaged;
  }
}

/* eslint-disable @typescript-eslint/explicit-function-return-type -- a column's type is drizzle's to infer */
const word = <T extends string = string>() => text().$type<T>().notNull();
const whole = <T extends number = number>() => integer().$type<T>().notNull();
const decimal = () => real().notNull();
const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <T>(schema: z.ZodType<T>, ifDamaged: NoInfer<T>) =>
  customType<{ data: T; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (stored) => readJson(stored, schema, ifDamaged),
  })().notNull();
/** Checked together with its row's columns, by the schema of the whole record. */
const rest = () => json<object>(z.looseObject({}), {});
const controlColumns = () =>
  Object.fromEntries(CONTROL_IDS.map((id) => [id, decimal()])) as Record<ControlId, ReturnType<typeof decimal>>;
/* eslint-enable @typescript-eslint/explicit-function-return-type */

export const presets = sqliteTable('presets', {
  id: word<PresetId>(),
  name: word(),
  base: json(controlsSchema.nullable(), null),
  builtIn: flag(),
});

export const projects = sqliteTable('projects', {
  id: word(),
  name: word(),
  sourceUri: word(),
  sourceFormat: word<SourceFormat>(),
  durationMs: whole(),
  sampleRate: whole(),
  channels: whole<ChannelCount>(),
  status: word<ProjectStatus>(),
  presetId: word<PresetId>(),
  createdAt: word(),
  updatedAt: word(),
  usedAt: word(),
  errorMessage: text(),
  isUnreadable: flag(),
  pending: json(pendingSchema, NOTHING_PENDING),
  correction: text().$type<Content>(),
  repairSwitches: json(setupSchema.shape.repairSwitches, { byDefault: false, switched: {} }),
  handSet: json(setupSchema.shape.handSet, null),
  listening: json(savedListeningSchema, DEFAULT_LISTENING),
  beforeFile: json(beforeFileSchema.nullable(), null),
});

export const analyses = sqliteTable('analyses', {
  projectId: word(),
  integratedLufs: real(),
  truePeakDbtp: real(),
  samplePeakDbfs: real(),
  headroomDb: real(),
  crestDb: real(),
  correlation: real(),
  lowMidEnergyRatio: decimal(),
  harshnessIndex: decimal(),
  sibilanceIndex: decimal(),
  clippedSamples: whole(),
  silenceLeadMs: whole(),
  silenceTailMs: whole(),
  rest: rest(),
} satisfies Record<keyof Analysis | 'projectId' | 'rest', unknown>);

export const issues = sqliteTable('issues', {
  id: word(),
  projectId: word(),
  position: whole(),
  type: word<Issue['type']>(),
  severity: word<Issue['severity']>(),
  startMs: whole(),
  endMs: whole(),
  note: word(),
  rest: rest(),
});

export const chainSettings = sqliteTable('chainSettings', {
  projectId: word(),
  source: word<ChainSettings['source']>(),
  ...controlColumns(),
});

export const renders = sqliteTable('renders', {
  projectId: word(),
  fileUri: text(),
  lufs: real(),
  truePeakDbtp: real(),
  matchGainDb: decimal(),
  createdAt: word(),
  rest: rest(),
});

export const exportRecords = sqliteTable('exportRecords', {
  id: word(),
  projectId: word(),
  position: whole(),
  format: word<ExportFormat>(),
  sampleRate: whole(),
  channels: whole<ChannelCount>(),
  fileUri: word(),
  fileName: word(),
  sizeBytes: whole(),
  metadata: json(exportMetadataSchema, { title: '', artist: '', explicit: false, aiNote: '' }),
  recipe: json(recipeSchema.nullable(), null),
  createdAt: word(),
});

export const verifications = sqliteTable('verifications', {
  exportId: word(),
  durationMatch: flag(),
  durationDeltaMs: whole(),
  truePeakDbtp: real(),
  clippedSamples: whole(),
  formatOk: flag(),
  sampleRateOk: flag(),
  channelsOk: flag(),
  metadataPresent: flag(),
  overall: word<Verdict>(),
  summary: word(),
  integratedLufs: real(),
  bitRateKbps: real(),
  rest: rest(),
});

export const releaseItems = sqliteTable('releaseItems', {
  projectId: word(),
  key: word<ReleaseKey>(),
  auto: flag(),
  state: word<ReleaseItem['state']>(),
  underlying: word<ReleaseState>(),
});

export const settings = sqliteTable('settings', {
  id: whole<1>(),
  defaultPresetId: word<PresetId>(),
  defaultFormat: word<ExportFormat>(),
  includeAudioInSupport: flag(),
  crashReports: flag(),
});

export const reports = sqliteTable('reports', {
  id: word(),
  kind: word<QueuedReport['kind']>(),
  createdAt: word(),
  body: word(),
  audioUri: text(),
  failure: text().$type<QueuedReport['failure']>(),
});
