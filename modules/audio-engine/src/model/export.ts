import type { MasterFigures, MasterRequest } from './render';
import type { ChannelCount, SourceInfo } from './source';
import type { Span } from './span';

export const EXPORT_FORMAT_IDS = ['wav16', 'wav24', 'm4a'] as const;
export type ExportFormat = (typeof EXPORT_FORMAT_IDS)[number];

export const AAC_BIT_RATE = 256_000;
/** An M4A's index, and the encoder's habit of running a little over its rate. */
const AAC_OVERHEAD = 1.03;

/** All that differs between export formats. */
export interface ExportFormatSpec {
  label: string;
  /** Also the container, as the import reader names it. */
  extension: 'wav' | 'm4a';
  mimeType: string;
  /** As the import reader names it. */
  codec: string;
  /** Of a PCM sample; `null` for a lossy codec, which moves peaks and loudness. */
  sampleBytes: 2 | 3 | null;
  /** The rate that it is written at when this one is chosen. */
  rateFor(chosenRate: number): number;
  /** An estimate that errs on the high side. */
  frameBytes(sampleRate: number, channels: number): number;
}

function wavOf(sampleBytes: 2 | 3): ExportFormatSpec {
  return {
    label: `WAV ${8 * sampleBytes}-bit`,
    extension: 'wav',
    mimeType: 'audio/wav',
    codec: `pcm-s${8 * sampleBytes}`,
    sampleBytes,
    rateFor: (chosenRate) => chosenRate,
    frameBytes: (_sampleRate, channels) => channels * sampleBytes,
  };
}

export const EXPORT_FORMATS: Record<ExportFormat, ExportFormatSpec> = {
  wav16: wavOf(2),
  wav24: wavOf(3),
  m4a: {
    label: 'M4A AAC 256 kbps',
    extension: 'm4a',
    mimeType: 'audio/mp4',
    codec: 'aac',
    sampleBytes: null,
    // AAC cannot spend 256 kbps on a lower rate, and many players stop at 48 kHz.
    rateFor: (chosenRate) => (chosenRate <= 44_100 ? 44_100 : 48_000),
    frameBytes: (sampleRate) => (AAC_OVERHEAD * AAC_BIT_RATE) / 8 / sampleRate,
  },
};

/** A WAV's sizes are 32-bit. This leaves room for its header and tags. */
export const MAX_WAV_BYTES = 2 ** 32 - 2 ** 20;

export const RATE_CHOICES = ['keep', 44100, 48000] as const;
export type RateChoice = (typeof RATE_CHOICES)[number];

export interface ExportMetadata {
  title: string;
  artist: string;
  explicit: boolean;
  aiNote: string;
}

export interface ExportChoices {
  format: ExportFormat;
  rate: RateChoice;
  /** Makes a mono source stereo. */
  stereo: boolean;
}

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
}

export interface EncodeResult extends MasterFigures {
  plan: ExportPlan;
  /** More than 1 where AAC overshot the ceiling and the file was encoded again. */
  encodes: number;
}

/** What a file measures when it is reopened through the import decoder. */
export interface Measurement {
  source: SourceInfo;
  integratedLufs: number | null;
  truePeakDbtp: number | null;
  clippedSamples: number;
  /** Present when the file was measured against its source. */
  match: SourceMatch | null;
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

export type Verdict = 'pass' | 'warn' | 'fail';

export type CheckId =
  'duration' | 'truePeak' | 'clipping' | 'format' | 'sampleRate' | 'channels' | 'content' | 'loudness' | 'metadata';

export interface VerificationCheck {
  id: CheckId;
  label: string;
  verdict: Verdict;
  measured: string;
  expected: string;
  meaning: string;
  /** `null` on a pass. */
  fix: string | null;
}

export interface Verification {
  durationMatch: boolean;
  durationDeltaMs: number;
  truePeakDbtp: number | null;
  clippedSamples: number;
  formatOk: boolean;
  sampleRateOk: boolean;
  channelsOk: boolean;
  metadataPresent: boolean;
  overall: Verdict;
  /** The verdict in one sentence. */
  summary: string;
  integratedLufs: number | null;
  bitRateKbps: number | null;
  checks: VerificationCheck[];
  /** What the source carried and the export does not, such as "artwork". */
  leftOut: string[];
}

/** What an export is held to. */
export interface VerifyRequest {
  sourceFile: string;
  source: SourceInfo;
  plan: ExportPlan;
  ceilingDbtp: number;
  /** `null` where no target is known; loudness is then shown and not judged. */
  targetLufs: number | null;
  /** `null` where the intended tags are not known; any title then counts. */
  metadata: ExportMetadata | null;
}
