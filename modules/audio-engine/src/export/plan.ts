import { formatRate } from './formatRate';
import { resampledLength } from '../dsp/resampledLength';
import { AAC_BIT_RATE, MAX_WAV_BYTES, type ExportChoices, type ExportFormat, type ExportPlan } from '../model/export';
import type { SourceInfo } from '../model/source';
import { formatBytes } from '../model/wording';

const HEADER_AND_TAG_BYTES = 2048;
/** An M4A's index, and the encoder's habit of running a little over its rate. */
const AAC_OVERHEAD = 1.03;

/** AAC cannot spend 256 kbps on a lower rate, and many players stop at 48 kHz. */
function aacRate(sampleRate: number): number {
  return sampleRate <= 44_100 ? 44_100 : 48_000;
}

function estimateBytes(format: ExportFormat, frames: number, sampleRate: number, channels: number): number {
  const frameBytes =
    format === 'm4a' ? (AAC_OVERHEAD * AAC_BIT_RATE) / 8 / sampleRate : channels * (format === 'wav16' ? 2 : 3);
  return Math.ceil(frames * frameBytes) + HEADER_AND_TAG_BYTES;
}

export function planExport(source: SourceInfo, { format, rate, stereo }: ExportChoices): ExportPlan {
  const chosenRate = rate === 'keep' ? source.sampleRate : rate;
  const sampleRate = format === 'm4a' ? aacRate(chosenRate) : chosenRate;
  const channels = stereo ? 2 : source.channels;
  const frames = resampledLength(source.frames, source.sampleRate, sampleRate);
  const estimatedBytes = estimateBytes(format, frames, sampleRate, channels);
  const rateNotice =
    `M4A at 256 kbps works at 44.1 or 48 kHz, so this ${formatRate(chosenRate)} track will be ` +
    `${sampleRate > chosenRate ? 'raised' : 'lowered'} to ${formatRate(sampleRate)}. Choose WAV to keep its rate.`;
  const refusal =
    `This WAV would be ${formatBytes(estimatedBytes)}, and a WAV file holds at most ${formatBytes(MAX_WAV_BYTES)}. ` +
    'Choose 48 kHz, or M4A.';
  return {
    format,
    sampleRate,
    channels,
    frames,
    estimatedBytes,
    rateNotice: sampleRate === chosenRate ? null : rateNotice,
    refusal: estimatedBytes > MAX_WAV_BYTES ? refusal : null,
  };
}
