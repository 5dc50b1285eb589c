// What is stored about an export. The worker imports only types from here, so zod stays out of its bundle.
import { z } from 'zod';

import { EXPORT_FORMAT_IDS, RATE_CHOICES } from './exportFormats';
import { issueSchema } from './report';
import { artworkSchema, channelCountSchema } from './sourceInfo';

export const exportMetadataSchema = z.object({
  title: z.string(),
  artist: z.string(),
  explicit: z.boolean(),
  aiNote: z.string(),
});
export type ExportMetadata = z.infer<typeof exportMetadataSchema>;

export const exportChoicesSchema = z.object({
  format: z.enum(EXPORT_FORMAT_IDS),
  rate: z.literal(RATE_CHOICES),
  /** Makes a mono source stereo. */
  stereo: z.boolean(),
});
export type ExportChoices = z.infer<typeof exportChoicesSchema>;

const verdictSchema = z.enum(['pass', 'warn', 'fail']);
export type Verdict = z.infer<typeof verdictSchema>;

const checkSchema = z.object({
  id: z.enum([
    'source',
    'duration',
    'truePeak',
    'clipping',
    'content',
    'loudness',
    'format',
    'sampleRate',
    'channels',
    'metadata',
  ]),
  label: z.string(),
  verdict: verdictSchema,
  measured: z.string(),
  expected: z.string(),
  meaning: z.string(),
  /** `null` on a pass. */
  fix: z.string().nullable(),
});
export type VerificationCheck = z.infer<typeof checkSchema>;
export type CheckId = VerificationCheck['id'];

/** What the detectors of analysis find in the exported file itself. */
const exportedSoundSchema = z.object({
  channels: channelCountSchema,
  correlation: z.number().nullable(),
  silenceLeadMs: z.number(),
  silenceTailMs: z.number(),
  /** Only those of clipping, stereo and silence, worst first. */
  issues: z.array(issueSchema),
});
export type ExportedSound = z.infer<typeof exportedSoundSchema>;

export const verificationSchema = z.object({
  durationMatch: z.boolean(),
  durationDeltaMs: z.number(),
  truePeakDbtp: z.number().nullable(),
  clippedSamples: z.number(),
  formatOk: z.boolean(),
  sampleRateOk: z.boolean(),
  channelsOk: z.boolean(),
  metadataPresent: z.boolean(),
  overall: verdictSchema,
  /** The verdict in one sentence. */
  summary: z.string(),
  integratedLufs: z.number().nullable(),
  bitRateKbps: z.number().nullable(),
  checks: z.array(checkSchema),
  /** What the source carried and the export does not, such as "album". */
  leftOut: z.array(z.string()),
  /** Every tag as it read back. This and `sound` are `null` where the file was unreadable, or they were not stored. */
  tags: exportMetadataSchema.extend({ artwork: artworkSchema.nullable() }).nullable(),
  sound: exportedSoundSchema.nullable(),
});
export type Verification = z.infer<typeof verificationSchema>;
