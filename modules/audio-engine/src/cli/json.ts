import type { Outcome, Washed } from './jobs';
import type { WashOptions } from './options';
import { diagnosisOf } from '../faults/diagnosis';
import { createdIssues, judged, type MeasuredResult } from '../faults/outcomes';
import type { Issue, TrackReport } from '../model/analysis';
import { REPAIRS, repairsFor } from '../model/repairs';
import { describeRepairs } from '../wash/summary';

function shown({ baseline, ...issue }: Issue): object {
  return issue;
}

function withOutcome(issue: Issue, result: MeasuredResult | null): object {
  const { outcome = 'unchanged', after = null } = (result && judged(issue, result)) ?? {};
  return { ...shown(issue), outcome, excessAfter: after };
}

function analyzed(report: TrackReport, washed: Washed | undefined): object {
  const { source, content, guesses, analysis, issues } = report;
  const { format, durationMs, frames, sampleRate, channels, notices } = source;
  return {
    source: { format, durationMs, frames, sampleRate, channels, notices },
    content,
    guesses,
    analysis,
    verdict: diagnosisOf(report, null).verdict,
    issues: issues.map((issue) => (washed ? withOutcome(issue, washed.result) : shown(issue))),
  };
}

function chainSource({ preset, overrides }: WashOptions): 'auto' | 'preset' | 'manual' {
  if (Object.keys(overrides).length > 0) return 'manual';
  return preset === 'auto' ? 'auto' : 'preset';
}

/** Each that analysis calls for, switched on or not. */
function repairsOf(report: TrackReport, { recipe, result }: Washed): object[] {
  const done = result ? describeRepairs(report, result) : [];
  return repairsFor(report).map((name) => ({
    name,
    label: REPAIRS[name].label,
    on: recipe.repairs.includes(name),
    did: done.find(({ id }) => id === name)?.text ?? null,
  }));
}

/** The one object that --json prints. Outside tools read it, so its field names stay as they are. */
export function toJson({ report, washed, verification, timingsMs }: Outcome, options: WashOptions): string {
  const beforeLufs = report?.analysis.integratedLufs ?? null;
  // Measured on the written file, where the solve only predicts them.
  const { integratedLufs: lufs = null, truePeakDbtp } = verification ?? {};
  const matchGainDb = beforeLufs === null || lufs === null ? 0 : beforeLufs - lufs;
  return JSON.stringify({
    ...(report && analyzed(report, washed)),
    ...(report &&
      washed && {
        chain: { source: chainSource(options), ...washed.recipe.controls },
        repairs: repairsOf(report, washed),
        render: {
          lufs,
          truePeakDbtp,
          matchGainDb,
          iterations: washed.encoded.iterations,
          verdict: washed.result && diagnosisOf(report, washed.result).verdict,
          createdIssues: washed.result ? createdIssues(report, washed.result).map(shown) : [],
        },
      }),
    verification,
    timingsMs,
  });
}
