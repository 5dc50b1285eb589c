// The tables as the queries see them; migrations.ts creates them. A `rest` column holds a record's other fields as JSON.
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  CONTROL_IDS,
  type Analysis,
  type ChainControls,
  type ChannelCount,
  type ControlId,
  type ExportFormat,
  type ExportMetadata,
  type Issue,
  type PresetId,
  type SourceFormat,
  type TrackReport,
  type Verdict,
  type Verification,
} from 'audio-engine';

import type {
  BeforeFile,
  ChainSettings,
  Pending,
  ProjectStatus,
  QueuedReport,
  ReleaseKey,
  ReleaseState,
  Render,
} from './records';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- a column's type is drizzle's to infer */
const word = <T extends string = string>() => text().$type<T>().notNull();
const whole = <T extends number = number>() => integer().$type<T>().notNull();
const decimal = () => real().notNull();
const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <T>() => text({ mode: 'json' }).$type<T>().notNull();
const controlColumns = () =>
  Object.fromEntries(CONTROL_IDS.map((id) => [id, decimal()])) as Record<ControlId, ReturnType<typeof decimal>>;
/* eslint-enable @typescript-eslint/explicit-function-return-type */

export const presets = sqliteTable('presets', {
  id: word<PresetId>(),
  name: word(),
  base: json<ChainControls>(),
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
  errorMessage: text(),
  pending: json<Pending>(),
  isExported: flag(),
  beforeFile: text({ mode: 'json' }).$type<BeforeFile>(),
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
  rest: json<Omit<TrackReport, 'analysis' | 'issues'>>(),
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
  rest: json<Omit<Issue, 'type' | 'severity' | 'startMs' | 'endMs' | 'note'>>(),
});

export const chainSettings = sqliteTable('chainSettings', {
  projectId: word(),
  source: word<ChainSettings['source']>(),
  ...controlColumns(),
});

export const renders = sqliteTable('renders', {
  projectId: word(),
  fileUri: word(),
  lufs: real(),
  truePeakDbtp: real(),
  matchGainDb: decimal(),
  createdAt: word(),
  rest: json<Omit<Render, 'fileUri' | 'lufs' | 'truePeakDbtp' | 'matchGainDb' | 'createdAt'>>(),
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
  metadata: json<ExportMetadata>(),
  controls: json<ChainControls>(),
  stoppedShort: flag(),
  masterIssues: text({ mode: 'json' }).$type<Issue[]>(),
  createdAt: word(),
});

type VerificationColumn =
  | 'durationMatch'
  | 'durationDeltaMs'
  | 'truePeakDbtp'
  | 'clippedSamples'
  | 'formatOk'
  | 'sampleRateOk'
  | 'channelsOk'
  | 'metadataPresent'
  | 'overall';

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
  rest: json<Omit<Verification, VerificationColumn>>(),
});

export const releaseItems = sqliteTable('releaseItems', {
  projectId: word(),
  key: word<ReleaseKey>(),
  auto: flag(),
  state: word<ReleaseState>(),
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
