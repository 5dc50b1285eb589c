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
