import type { ExportRecord, ReleaseKey } from '@/src/storage/records';
import { formatLevel, type Issue, type IssueType, type TrackReport } from 'audio-engine';

/** What the app measured for an automatic item. */
export interface ReleaseFinding {
  state: 'todo' | 'ok' | 'warn';
  evidence: string;
}

type Rule = (report: TrackReport, latest: ExportRecord | null) => ReleaseFinding;

const ok = (evidence: string): ReleaseFinding => ({ state: 'ok', evidence });
const warn = (evidence: string): ReleaseFinding => ({ state: 'warn', evidence });
const seconds = (ms: number): string => formatLevel(ms / 1000, 's');

function audibleIssue(issues: readonly Issue[], type: IssueType): Issue | undefined {
  return issues.find((issue) => issue.type === type && issue.severity !== 'low');
}

const clipping: Rule = (report, latest) => {
  const verification = latest?.verification;
  const failed = verification?.checks.find(
    ({ id, verdict }) => (id === 'clipping' || id === 'truePeak') && verdict === 'fail',
  );
  if (failed) return warn(`The last export failed a check. ${failed.label}: ${failed.measured}.`);
  // Turning a clipped recording down passes verification, and still sounds clipped.
  const recorded = audibleIssue(report.issues, 'clipping');
  if (recorded) return warn(`The recording itself is clipped, which mastering cannot undo. ${recorded.evidence}`);
  if (!verification) return ok('No audible clipping in the recording.');
  return ok(
    `No clipped samples in the last export. Its highest peak is ${formatLevel(verification.truePeakDbtp, 'dBTP')}.`,
  );
};

const stereo: Rule = ({ source, analysis, issues }, latest) => {
  if (source.channels === 1) return ok('The recording is mono, so it sounds the same on one speaker or two.');
  const exported = latest?.masterIssues;
  const fault = audibleIssue(exported ?? issues, 'stereo');
  if (fault) return warn(`${fault.title} in the ${exported ? 'last export' : 'recording'}. ${fault.evidence}`);
  if (exported) return ok('Left and right hold together in mono in the last export.');
  return ok(`Left and right hold together in mono. Their correlation is ${formatLevel(analysis.correlation, '', 2)}.`);
};

const silence: Rule = ({ analysis, issues }) => {
  if (analysis.integratedLufs === null) return warn('The whole recording is silent.');
  const evidence = `Silence lasts ${seconds(analysis.silenceLeadMs)} at the start and ${seconds(analysis.silenceTailMs)} at the end.`;
  return issues.some((issue) => issue.type === 'silence') ? warn(evidence) : ok(evidence);
};

const metadata: Rule = (_report, latest) => {
  if (!latest)
    return { state: 'todo', evidence: 'Nothing is exported yet. The tags are read back from the exported file.' };
  if (!latest.verification.metadataPresent) return warn('The last export has no title, or its tags did not read back.');
  const { title, artist } = latest.metadata;
  return ok(`The last export reads back as “${title}”${artist ? ` by ${artist}` : ', with no artist'}.`);
};

const RULES: Partial<Record<ReleaseKey, Rule>> = { clipping, stereo, silence, metadata };

/** `null` for an item that only the user can judge. */
export function findingFor(
  key: ReleaseKey,
  report: TrackReport | null,
  latest: ExportRecord | null,
): ReleaseFinding | null {
  const rule = RULES[key];
  if (!rule) return null;
  return report ? rule(report, latest) : { state: 'todo', evidence: 'The recording is not analyzed yet.' };
}
