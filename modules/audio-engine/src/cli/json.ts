import type { Outcome } from './jobs';
import type { WashOptions } from './options';
import type { TrackReport } from '../model/analysis';

function analyzed({ source, content, analysis, issues }: TrackReport): object {
  const { format, durationMs, frames, sampleRate, channels } = source;
  return { source: { format, durationMs, frames, sampleRate, channels }, content, analysis, issues };
}

function chainSource({ preset, overrides }: WashOptions): 'auto' | 'preset' | 'manual' {
  if (Object.keys(overrides).length > 0) return 'manual';
  return preset === 'auto' ? 'auto' : 'preset';
}

/** The one object that --json prints. Outside tools read it, so its field names stay as they are. */
export function toJson({ report, washed, verification, timingsMs }: Outcome, options: WashOptions): string {
  const beforeLufs = report?.analysis.integratedLufs ?? null;
  // Measured on the written file, where the solve only forecasts them.
  const { integratedLufs: lufs = null, truePeakDbtp } = verification ?? {};
  const matchGainDb = beforeLufs === null || lufs === null ? 0 : beforeLufs - lufs;
  return JSON.stringify({
    ...(report && analyzed(report)),
    ...(washed && {
      chain: { source: chainSource(options), ...washed.controls },
      render: { lufs, truePeakDbtp, matchGainDb, iterations: washed.encoded.iterations },
    }),
    verification,
    timingsMs,
  });
}
