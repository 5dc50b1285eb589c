// The one table of fault kinds. Cards, the verdict, Auto Wash, outcomes and Release Prep all read it.
import { CLIPPING_FAULTS } from './clipping';
import { LEVEL_FAULTS } from './level';
import { NOISE_FAULTS } from './noise';
import type { Facts, FaultRule, FaultRules, Treatment } from './rule';
import { STEREO_FAULTS } from './stereo';
import { TONAL_FAULTS } from './tonal';
import { VOICE_FAULTS } from './voice';
import { ISSUE_TYPES, SEVERITIES, type Content, type FaultKind, type Issue, type IssueType } from '../model/analysis';

export const FAULTS = {
  ...CLIPPING_FAULTS,
  ...LEVEL_FAULTS,
  ...NOISE_FAULTS,
  ...STEREO_FAULTS,
  ...TONAL_FAULTS,
  ...VOICE_FAULTS,
} satisfies FaultRules<FaultKind>;

/** One fault as its detector reports it, with the facts that its row asks for. */
export type Detection = { [Kind in FaultKind]: { kind: Kind } & Facts & FactsOf<Kind> }[FaultKind];
type FactsOf<Kind extends FaultKind> = (typeof FAULTS)[Kind] extends {
  words(facts: infer Known, content: Content): unknown;
}
  ? Known
  : never;

/** What is heard as damage comes before what only needs a level change. */
const URGENCY: IssueType[] = ['clipping', 'stereo', 'noise', ...ISSUE_TYPES];

export function ruleOf({ kind }: Pick<Issue, 'kind'>): FaultRule {
  return FAULTS[kind];
}

export function treatmentOf(issue: Pick<Issue, 'kind' | 'wholeTrack'>): Treatment | null {
  const { treatment, passageTreatment = treatment } = ruleOf(issue);
  return issue.wholeTrack ? treatment : passageTreatment;
}

/** Why a file has nothing to master; `null` where it has. */
export function nothingToClean({ issues }: { issues: readonly Issue[] }): string | null {
  return issues.map((issue) => ruleOf(issue).nothingToClean).find(Boolean) ?? null;
}

export function worstFirst(a: Issue, b: Issue): number {
  return (
    SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
    URGENCY.indexOf(a.type) - URGENCY.indexOf(b.type) ||
    Number(b.wholeTrack) - Number(a.wholeTrack) ||
    Number(a.kind > b.kind) - Number(a.kind < b.kind) ||
    b.excess - a.excess
  );
}

function issueFrom(detection: Detection, content: Content, durationMs: number): Issue | null {
  const { kind, span, band = null, excess, baseline = [] } = detection;
  const rule = ruleOf(detection);
  const severity = rule.severity(detection);
  if (!severity) return null;
  const treatment = treatmentOf({ kind, wholeTrack: !span });
  return {
    type: rule.type,
    kind,
    severity,
    startMs: Math.min(Math.floor(span?.startMs ?? 0), Math.max(0, durationMs - 1)),
    endMs: Math.min(Math.ceil(span?.endMs ?? durationMs), durationMs),
    wholeTrack: !span,
    ...rule.words(detection, content),
    control: treatment?.control ?? null,
    repair: treatment && 'repair' in treatment ? treatment.repair : null,
    band,
    excess,
    baseline,
  };
}

/** The detections that are past their thresholds, as issues with whole milliseconds inside the track, worst first. */
export function issuesFrom(detections: readonly Detection[], content: Content, durationMs: number): Issue[] {
  const issues = detections.flatMap((detection) => issueFrom(detection, content, durationMs) ?? []).sort(worstFirst);
  const emptiness = issues.find((issue) => ruleOf(issue).nothingToClean);
  return emptiness ? [emptiness] : issues;
}
