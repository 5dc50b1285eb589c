import { ISSUE_TYPES, SEVERITIES, type Issue, type IssueType, type Severity } from '../../model/analysis';
import type { Span } from '../../model/span';
import { formatTime } from '../../model/wording';

/** An issue before it is fitted to the track. One without a span is a trait of the whole track. */
export type Finding = Omit<Issue, keyof Span | 'wholeTrack' | 'band'> & { span?: Span; band?: Issue['band'] };

/** What is heard as damage comes before what only needs a level change. */
const URGENCY: IssueType[] = ['clipping', 'stereo', ...ISSUE_TYPES];

export function severityOf(value: number, mediumFrom: number, highFrom: number): Severity {
  if (value >= highFrom) return 'high';
  return value >= mediumFrom ? 'medium' : 'low';
}

/** "0.4 s", "12 s" or "2:05". */
export function formatLength(ms: number): string {
  if (ms >= 60_000) return formatTime(ms);
  return `${(ms / 1000).toFixed(ms < 10_000 ? 1 : 0)} s`;
}

/** The findings as issues with whole milliseconds inside the track, worst first. */
export function issuesFrom(findings: Finding[], durationMs: number): Issue[] {
  return findings
    .map(({ span, band = null, ...rest }) => ({
      ...rest,
      band,
      wholeTrack: !span,
      startMs: Math.min(Math.floor(span?.startMs ?? 0), Math.max(0, durationMs - 1)),
      endMs: Math.min(Math.ceil(span?.endMs ?? durationMs), durationMs),
    }))
    .sort(
      (a, b) =>
        SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) ||
        URGENCY.indexOf(a.type) - URGENCY.indexOf(b.type) ||
        Number(b.wholeTrack) - Number(a.wholeTrack) ||
        Number(a.kind > b.kind) - Number(a.kind < b.kind) ||
        b.excess - a.excess,
    );
}
