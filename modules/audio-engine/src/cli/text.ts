// The command's output for a person.
import type { Outcome, Washed } from './jobs';
import type { WashOptions } from './options';
import { formatRate } from '../export/formatRate';
import type { TrackReport } from '../model/analysis';
import { CONTROL_IDS, CONTROLS, formatControl } from '../model/controls';
import type { Verification } from '../model/export';
import { PRESETS } from '../model/presets';
import { formatLevel, formatTime } from '../model/wording';

/** Indented rows, with each column as wide as its longest cell. */
function table(rows: string[][]): string[] {
  const widthOf = (column: number): number => Math.max(...rows.map((row) => row[column].length));
  return rows.map((row) => `  ${row.map((cell, column) => cell.padEnd(widthOf(column))).join('  ')}`.trimEnd());
}

function describeSource({ source, content, analysis }: TrackReport): string[] {
  const channels = source.channels === 1 ? 'mono' : 'stereo';
  const kind = [source.format.toUpperCase(), formatTime(source.durationMs), formatRate(source.sampleRate), channels];
  return [
    `Source: ${kind.join(', ')}, ${content}`,
    ...source.notices.map(({ message }) => `  ${message}`),
    ...table([
      ['Loudness', formatLevel(analysis.integratedLufs, 'LUFS')],
      ['True peak', formatLevel(analysis.truePeakDbtp, 'dBTP')],
      ['Crest', formatLevel(analysis.crestDb, 'dB')],
      ['Correlation', formatLevel(analysis.correlation, '', 2)],
    ]),
  ];
}

function describeIssues({ issues }: TrackReport): string[] {
  const rows = issues.map(({ severity, wholeTrack, startMs, endMs, title, evidence }) => [
    severity,
    wholeTrack ? 'whole track' : `${formatTime(startMs)}–${formatTime(endMs)}`,
    `${title}. ${evidence}`,
  ]);
  return [`Issues: ${issues.length || 'none'}`, ...table(rows)];
}

function describeChain({ controls, steps }: Washed, { preset }: WashOptions): string[] {
  const reasons = new Map(steps.map(({ control, reason }) => [control, reason]));
  const rows = CONTROL_IDS.map((id) => [CONTROLS[id].label, formatControl(id, controls[id]), reasons.get(id) ?? '']);
  return [`Chain: ${PRESETS[preset].name}`, ...table(rows)];
}

function describeVerification({ overall, summary, checks, leftOut }: Verification): string[] {
  const rows = table(checks.map(({ verdict, label, measured, expected }) => [verdict, label, measured, expected]));
  return [
    `Verification: ${overall}. ${summary}`,
    ...checks.flatMap(({ meaning, fix }, at) => (fix ? [rows[at], `        ${meaning} ${fix}`] : [rows[at]])),
    ...(leftOut.length > 0 ? [`  Not carried over from the source: ${leftOut.join(', ')}`] : []),
  ];
}

function describeOutput({ encoded: { plan } }: Washed, { out }: WashOptions): string[] {
  const notices = plan.rateNotice ? [plan.rateNotice] : [];
  return [...notices, out ? `Wrote ${out}` : 'No file was kept. Name one with --out.'];
}

export function toText({ report, washed, verification }: Outcome, options: WashOptions): string {
  const sections = [
    report && describeSource(report),
    report && describeIssues(report),
    washed && describeChain(washed, options),
    verification && describeVerification(verification),
    washed && describeOutput(washed, options),
  ];
  return sections.flatMap((lines) => (lines ? [lines.join('\n')] : [])).join('\n\n');
}
