import { formatRate } from './formatRate';
import { resampledLength } from '../dsp/resampledLength';
import { EXPORT_FORMATS, MAX_WAV_BYTES, type ExportChoices, type ExportPlan } from '../model/export';
import type { SourceInfo } from '../model/source';
import { formatBytes } from '../model/wording';

const HEADER_AND_TAG_BYTES = 2048;

export function planExport(source: SourceInfo, { format, rate, stereo }: ExportChoices): ExportPlan {
  const chosenRate = rate === 'keep' ? source.sampleRate : rate;
  const { rateFor, frameBytes } = EXPORT_FORMATS[format];
  const sampleRate = rateFor(chosenRate);
  const channels = stereo ? 2 : source.channels;
  const frames = resampledLength(source.frames, source.sampleRate, sampleRate);
  const estimatedBytes =
    Math.ceil(frames * frameBytes(sampleRate, channels)) + HEADER_AND_TAG_BYTES + (source.tags.artwork?.sizeBytes ?? 0);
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
