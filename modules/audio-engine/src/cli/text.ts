// The command's output for a person.
import type { Outcome, Washed } from './jobs';
import type { WashOptions } from './options';
import { formatRate } from '../export/formatRate';
import { diagnosisOf, type MasteredResult } from '../faults/diagnosis';
import type { TrackReport } from '../model/analysis';
import { CONTROL_IDS, CONTROLS, formatControl } from '../model/controls';
import type { Verification } from '../model/export';
import { PRESETS } from '../model/presets';
import { formatLevel, formatTime } from '../model/wording';
import { describeRepairs } from '../wash/summary';

/** Indented rows, with each column as wide as its longest cell. */
function table(rows: string[][]): string[] {
  const widthOf = (column: number): number => Math.max(...rows.map((row) => row[column].length));
  return rows.map((row) => `  ${row.map((cell, column) => cell.padEnd(widthOf(column))).join('  ')}`.trimEnd());
}

function describeSource({ source, content, analysis, guesses }: TrackReport): string[] {
  const doubt = (reading: (typeof guesses)[number]): string => (guesses.includes(reading) ? ' (a guess)' : '');
  const channels = source.channels === 1 ? 'mono' : 'stereo';
  const kind = [source.format.toUpperCase(), formatTime(source.durationMs), formatRate(source.sampleRate), channels];
  return [
    `Source: ${kind.join(', ')}, ${content}${doubt('content')}`,
    ...source.notices.map(({ message }) => `  ${message}`),
    ...table([
      ['Loudness', formatLevel(analysis.integratedLufs, 'LUFS') + doubt('loudness')],
      ['True peak', formatLevel(analysis.truePeakDbtp, 'dBTP')],
      ['Crest', formatLevel(analysis.crestDb, 'dB')],
      ['Correlation', formatLevel(analysis.correlation, '', 2)],
    ]),
  ];
}

function describeIssues(report: TrackReport): string[] {
  const { issues } = report;
  const rows = issues.map(({ severity, wholeTrack, startMs, endMs, title, evidence }) => [
    severity,
    wholeTrack ? 'whole track' : `${formatTime(startMs)}–${formatTime(endMs)}`,
    `${title}. ${evidence}`,
  ]);
  return [`Issues: ${issues.length || 'none'}. ${diagnosisOf(report, null).verdict}`, ...table(rows)];
}

function describeChain({ recipe: { controls }, steps }: Washed, { preset }: WashOptions): string[] {
  const reasons = new Map(steps.map(({ control, reason }) => [control, reason]));
  const rows = CONTROL_IDS.map((id) => [CONTROLS[id].label, formatControl(id, controls[id]), reasons.get(id) ?? '']);
  return [`Chain: ${PRESETS[preset].name}`, ...table(rows)];
}

function describeResult(report: TrackReport, result: MasteredResult): string[] {
  const { verdict, cards } = diagnosisOf(report, result);
  const rows = cards.map(({ issue, outcome, before, after, advice }) => [
    outcome ?? 'new',
    issue.title,
    [before, after].filter(Boolean).join(' → '),
    advice ?? '',
  ]);
  const repairs = describeRepairs(report, result).map(({ label, text }) => [label, text]);
  return [`Result: ${verdict}`, ...table(rows), ...table(repairs)];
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
    report && washed?.result && describeResult(report, washed.result),
    verification && describeVerification(verification),
    washed && describeOutput(washed, options),
  ];
  return sections.flatMap((lines) => (lines ? [lines.join('\n')] : [])).join('\n\n');
}
