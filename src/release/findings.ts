import type { ExportRecord, ProjectView, ReleaseKey, ReleaseState } from '@/src/storage/records';
import { releaseFinding, type ExportReadings, type SoundCheck, type TrackReport } from 'audio-engine';

/** What the app measured for an automatic item. */
export interface ReleaseFinding {
  state: ReleaseState;
  evidence: string;
}

export type Measured = Pick<ProjectView, 'report' | 'exports'>;

type Rule = (report: TrackReport, latest: ExportRecord | undefined) => ReleaseFinding;

/** `null` where the file's sound was not measured, and the recording has to answer for it. */
function readingsOf({ verification: { sound, truePeakDbtp }, recipe }: ExportRecord): ExportReadings | null {
  if (!sound) return null;
  const { issues, channels, ...readings } = sound;
  return { issues, channels, analysis: { ...readings, truePeakDbtp }, repairs: recipe?.repairs ?? [] };
}

const soundRule =
  (check: SoundCheck): Rule =>
  (report, latest) =>
    releaseFinding(check, report, latest ? readingsOf(latest) : null);

const clipping: Rule = (report, latest) => {
  const failed = latest?.verification.checks.find(
    ({ id, verdict }) => (id === 'clipping' || id === 'truePeak') && verdict === 'fail',
  );
  if (!failed) return soundRule('clipping')(report, latest);
  return { state: 'warn', evidence: `The last export failed a check. ${failed.label}: ${failed.measured}.` };
};

const metadata: Rule = (_report, latest) => {
  if (!latest)
    return { state: 'todo', evidence: 'Nothing is exported yet. The tags are read back from the exported file.' };
  if (!latest.verification.metadataPresent)
    return { state: 'warn', evidence: 'The last export has no title, or its tags did not read back.' };
  const { title, artist } = latest.verification.tags ?? latest.metadata;
  const by = artist ? ` by ${artist}` : ', with no artist';
  return { state: 'ok', evidence: `The last export reads back as “${title}”${by}.` };
};

const RULES: Partial<Record<ReleaseKey, Rule>> = {
  clipping,
  stereo: soundRule('stereo'),
  silence: soundRule('silence'),
  metadata,
};

export function isAutomatic(key: ReleaseKey): boolean {
  return key in RULES;
}

/** `null` for an item that only the user can judge. */
export function findingFor(key: ReleaseKey, { report, exports }: Measured): ReleaseFinding | null {
  const rule = RULES[key];
  if (!rule) return null;
  return report ? rule(report, exports[0]) : { state: 'todo', evidence: 'The recording is not analyzed yet.' };
}

/** What the source's own tags have to say on an item that the user ticks. */
export function reminderFor(key: ReleaseKey, { report, exports: [latest] }: Measured): string | null {
  const note = report?.source.tags.generatorNote;
  if (key !== 'aiDisclosure' || !note) return null;
  const dropped = latest && !latest.metadata.aiNote ? ' The last export has no AI-use note.' : '';
  return `The imported file’s tags say that a generator made it: “${note}”.${dropped}`;
}
