// What analysis reports and the app stores. The worker imports only its types, which keeps zod out of that bundle.
import { z } from 'zod';

import { CONTENTS, ISSUE_TYPES, SEVERITIES } from './categories';
import { CONTROL_IDS } from './controls';
import { REPAIR_IDS } from './repairs';
import { bandSchema, seriesSchema, spanSchema, spectrumSchema } from './shapes';
import { sourceInfoSchema } from './sourceInfo';
import type { Waveform } from './waveform';
import { clippingKinds, clippingTraits } from '../analysis/clipping/schema';
import { levelKinds } from '../analysis/level/schema';
import { noiseKinds, noiseTraits } from '../analysis/noise/schema';
import { stereoKinds, stereoTraits } from '../analysis/stereo/schema';
import { toneKinds, toneTraits } from '../analysis/tone/schema';
import { voiceKinds, voiceTraits } from '../analysis/voice/schema';

const kindSchema = z.enum([
  ...clippingKinds.options,
  ...levelKinds.options,
  ...noiseKinds.options,
  ...stereoKinds.options,
  ...toneKinds.options,
  ...voiceKinds.options,
]);
export type FaultKind = z.infer<typeof kindSchema>;

export const issueSchema = z.object({
  type: z.enum(ISSUE_TYPES),
  /** Its row in the table of faults. */
  kind: kindSchema,
  severity: z.enum(SEVERITIES),
  ...spanSchema.shape,
  /** A trait of the whole track, not of one passage. */
  wholeTrack: z.boolean(),
  /** A few words: "Muddy low mids". */
  title: z.string(),
  /** What the listener would hear. */
  note: z.string(),
  /** What was measured. */
  evidence: z.string(),
  /** What to do about it, before there is a result. */
  fix: z.string(),
  /** The control that acts on it. */
  control: z.enum(CONTROL_IDS).nullable(),
  /** The repair that treats it. */
  repair: z.enum(REPAIR_IDS).nullable(),
  band: bandSchema.nullable(),
  /** How far past normal it is, in dB where that applies; compares only within one kind. */
  excess: z.number(),
  /** Whatever its detector needs of the source to measure it again on a result. */
  baseline: z.array(z.number()),
});
export type Issue = z.infer<typeof issueSchema>;

/** `null` where there is nothing to measure, as in digital silence. */
const reading = z.number().nullable();

export const analysisSchema = z.object({
  integratedLufs: reading,
  truePeakDbtp: reading,
  samplePeakDbfs: reading,
  headroomDb: reading,
  crestDb: reading,
  /** 1 for mono. */
  correlation: reading,
  /** Calibrated by content: 0.25 is the top of normal, and each further 0.025 calls for 1 dB of cut. */
  lowMidEnergyRatio: z.number(),
  /** 0 is within normal; 1 calls for the whole range of its control. */
  harshnessIndex: z.number(),
  /** 0 is within normal; 1 calls for the whole range of its control. */
  sibilanceIndex: z.number(),
  clippedSamples: z.number(),
  silenceLeadMs: z.number(),
  silenceTailMs: z.number(),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** What Auto Wash tunes from, and where the chain and the repairs aim. */
const traitsSchema = z.object({
  ...clippingTraits.shape,
  ...noiseTraits.shape,
  ...stereoTraits.shape,
  ...toneTraits.shape,
  ...voiceTraits.shape,
});
export type Traits = z.infer<typeof traitsSchema>;

const detailSchema = z.object({
  loudnessRangeLu: reading,
  /** Short-term (3 s) loudness, in LUFS. */
  shortTermLufs: seriesSchema,
  /** Ungated loudness of back-to-back windows, in LUFS, from which any passage's loudness follows. */
  passageLufs: seriesSchema,
  spectrum: spectrumSchema,
  /** `null` where the track has no pause to measure it in. */
  noiseFloorDbfs: reading,
  /** The larger channel's mean, as a fraction of full scale. */
  dcOffset: z.number(),
  traits: traitsSchema,
});
export type Detail = z.infer<typeof detailSchema>;

/** All that the chain needs to know about a track. */
const profileSchema = z.object({
  source: sourceInfoSchema,
  content: z.enum(CONTENTS),
  analysis: analysisSchema,
  detail: detailSchema,
  /** Worst first. */
  issues: z.array(issueSchema),
});
export type TrackProfile = z.infer<typeof profileSchema>;

const waveformSchema = z.object({
  peak: z.number(),
  bucketMs: z.number(),
  levels: z.array(z.string()).min(1),
}) satisfies z.ZodType<Waveform>;

/** The result of one analysis pass. Plain JSON, since it crosses the phone bridge and is stored. */
export const trackReportSchema = profileSchema.extend({
  /** The ANALYSIS_VERSION that made it. */
  version: z.number(),
  /** What rests on too little audio to be stated as fact. */
  guesses: z.array(z.enum(['content', 'loudness'])),
  /** In a result: how far past normal each issue of its source still is, by `issueKey`. */
  remeasured: z.record(z.string(), z.number()),
  waveform: waveformSchema,
});
export type TrackReport = z.infer<typeof trackReportSchema>;
