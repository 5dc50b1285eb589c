import { EXPORT_AGAIN, type CheckResult } from './checkResult';
import {
  bitRateKbps,
  checkChannels,
  checkDuration,
  checkFormat,
  checkSampleRate,
  checkSource,
  durationDeltaMs,
} from './fileChecks';
import { checkClipping, checkContent, checkLoudness, checkTruePeak } from './signalChecks';
import { checkMetadata, leftOut, readBackTags } from './tagChecks';
import {
  EXPORT_FORMATS,
  type CheckId,
  type Measurement,
  type Verdict,
  type Verification,
  type VerifyRequest,
} from '../model/export';

/** In the order of the report. */
const CHECKS: Record<CheckId, { label: string; run: (file: Measurement, request: VerifyRequest) => CheckResult }> = {
  source: { label: 'Recording', run: checkSource },
  duration: { label: 'Duration', run: checkDuration },
  truePeak: { label: 'True peak', run: checkTruePeak },
  clipping: { label: 'Clipping', run: checkClipping },
  content: { label: 'Content', run: checkContent },
  loudness: { label: 'Loudness', run: checkLoudness },
  format: { label: 'Format', run: checkFormat },
  sampleRate: { label: 'Sample rate', run: checkSampleRate },
  channels: { label: 'Channels', run: checkChannels },
  metadata: { label: 'Metadata', run: checkMetadata },
};

const NAMED_PROBLEMS = 2;

function summarize(overall: Verdict, problems: string[]): string {
  if (overall === 'pass') return 'The file was read back and measured, and it passed every check.';
  const more = problems.length - NAMED_PROBLEMS;
  const rest =
    more > 0 ? [`${more} more ${more === 1 ? 'check' : 'checks'} ${overall === 'warn' ? 'warned' : 'failed'}`] : [];
  // A clause can hold commas and lists of its own.
  const reasons = [...problems.slice(0, NAMED_PROBLEMS), ...rest].join('; ');
  return overall === 'warn' ? `The file is intact, but ${reasons}.` : `Don’t share this file yet: ${reasons}.`;
}

/** Holds what a file measured to what was asked for. */
export function judge(measurement: Measurement, request: VerifyRequest): Verification {
  const results = (Object.keys(CHECKS) as CheckId[]).map((id) => ({
    id,
    label: CHECKS[id].label,
    ...CHECKS[id].run(measurement, request),
  }));
  const passes = (id: CheckId): boolean => results.some((check) => check.id === id && check.verdict === 'pass');
  const overall = (['fail', 'warn'] as const).find((bad) => results.some(({ verdict }) => verdict === bad)) ?? 'pass';
  const problems = results.flatMap(({ verdict, problem }) => (verdict === overall && problem ? [problem] : []));
  const { source: file, truePeakDbtp, clippedSamples, integratedLufs, sound } = measurement;
  return {
    durationMatch: passes('duration'),
    durationDeltaMs: durationDeltaMs(file, request.source),
    truePeakDbtp,
    clippedSamples,
    formatOk: passes('format'),
    sampleRateOk: passes('sampleRate'),
    channelsOk: passes('channels'),
    metadataPresent: passes('metadata'),
    overall,
    summary: summarize(overall, problems),
    integratedLufs,
    bitRateKbps: bitRateKbps(file),
    checks: results.map(({ problem, ...check }) => check),
    leftOut: leftOut(request.source.tags, file.tags),
    tags: readBackTags(file.tags),
    sound,
  };
}

/** The verdict on a file that the import decoder refuses, for the reason that it gave. */
export function judgeUnreadable(reason: string, { source, plan }: VerifyRequest): Verification {
  return {
    durationMatch: false,
    durationDeltaMs: -Math.round(source.durationMs),
    truePeakDbtp: null,
    clippedSamples: 0,
    formatOk: false,
    sampleRateOk: false,
    channelsOk: false,
    metadataPresent: false,
    overall: 'fail',
    summary: summarize('fail', [
      'it could not be read back, so it is damaged, cut short or not the right kind of file',
    ]),
    integratedLufs: null,
    bitRateKbps: null,
    checks: [
      {
        id: 'format',
        label: CHECKS.format.label,
        verdict: 'fail',
        measured: 'Unreadable',
        expected: EXPORT_FORMATS[plan.format].label,
        meaning: `${reason} Nothing else could be measured.`,
        fix: EXPORT_AGAIN,
      },
    ],
    leftOut: [],
    tags: null,
    sound: null,
  };
}
