import type { Step } from './levelLog';
import { dbToGain } from '../../dsp/level';
import type { Analysis } from '../../model/analysis';
import { grouped, spanOf, timed, type Span } from '../../model/span';
import { formatChange, formatLevel } from '../../model/wording';
import { formatLength, severityOf, type Finding } from '../issues/finding';
import { HEADROOM_LIMIT_DB, LOUDNESS_RANGE_LUFS, PEAK_LIMIT_DBTP, SILENCE_DBFS, SILENCE_LIMIT_MS } from '../limits';

const PLACE_GAP_MS = 1000;

export interface LevelFacts {
  analysis: Analysis;
  steps: readonly Step[];
  stepMs: number;
  durationMs: number;
  noiseFloorDbfs: number | null;
}

/** From the first step that passes `test` to the last, with words for how often it happens between. */
function extentOf(
  { steps, stepMs, durationMs }: LevelFacts,
  test: (step: Step) => boolean,
): { span: Span; often: string } {
  const hits = timed(steps, stepMs, test);
  const places = grouped(hits, PLACE_GAP_MS).length;
  // A true peak that rings out after the last sample belongs to no step.
  const span = places > 0 ? spanOf(hits) : { startMs: Math.max(0, durationMs - stepMs), endMs: durationMs };
  return { span, often: places > 1 ? ` in ${places} places` : '' };
}

function peakFinding(facts: LevelFacts): Finding | null {
  const { truePeakDbtp } = facts.analysis;
  if (truePeakDbtp === null || truePeakDbtp <= PEAK_LIMIT_DBTP) return null;
  const excess = truePeakDbtp - PEAK_LIMIT_DBTP;
  const { span, often } = extentOf(facts, (step) => step.passesPeakLimit);
  return {
    type: 'peaks',
    kind: 'true-peak',
    severity: severityOf(truePeakDbtp, 0, 2),
    span,
    title: 'Peaks too high',
    note: 'The loudest instants can crackle on some players, and after a streaming service converts the file.',
    evidence: `Peaks pass ${formatLevel(PEAK_LIMIT_DBTP, 'dBTP', 0)}${often}; the highest is ${formatChange(truePeakDbtp, 'dBTP')}.`,
    fix: 'Peak ceiling holds them down. Auto Wash and every preset do that.',
    control: 'ceilingDbtp',
    excess,
  };
}

function headroomFinding(facts: LevelFacts): Finding | null {
  const { headroomDb } = facts.analysis;
  if (headroomDb === null || headroomDb >= HEADROOM_LIMIT_DB) return null;
  const { span, often } = extentOf(facts, (step) => step.peak > dbToGain(-HEADROOM_LIMIT_DB));
  const shownDb = Number(headroomDb.toFixed(1));
  const room = shownDb === 0 ? 'at' : `${formatLevel(Math.abs(shownDb), 'dB')} ${shownDb > 0 ? 'under' : 'over'}`;
  return {
    type: 'headroom',
    kind: 'sample-peak',
    severity: severityOf(-headroomDb, 1, 6),
    span,
    title: shownDb > 0 ? 'Little headroom' : 'No headroom',
    note: 'Nothing is heard from this alone, but any boost in an editor or a player would push the track into distortion.',
    evidence: `Less than ${HEADROOM_LIMIT_DB} dB is left${often}; the highest sample is ${room} full scale.`,
    fix: 'Peak ceiling makes room. Auto Wash and every preset do that.',
    control: 'ceilingDbtp',
    excess: HEADROOM_LIMIT_DB - headroomDb,
  };
}

/** Noise that lies closer than this under the sound is heard once the track is at a usual level. */
const HEARD_NOISE_DB = 40;

function loudnessFinding({ analysis: { integratedLufs }, noiseFloorDbfs }: LevelFacts): Finding | null {
  const { min, max } = LOUDNESS_RANGE_LUFS;
  if (integratedLufs === null || (integratedLufs >= min && integratedLufs <= max)) return null;
  const usual = `the usual range is ${formatLevel(min, '', 0)} to ${formatLevel(max, 'LUFS', 0)}`;
  const common = {
    type: 'loudness',
    control: 'targetLufs',
    evidence: `It measures ${formatLevel(integratedLufs, 'LUFS')}; ${usual}.`,
  } as const;
  if (integratedLufs > max) {
    return {
      ...common,
      kind: 'loud',
      severity: severityOf(integratedLufs - max, 1, 3),
      title: 'Very loud',
      note: 'It is tiring to listen to, and streaming services will turn it down anyway.',
      fix: 'Loudness turns it down, and Auto Wash sets that for you. Punch that was squeezed out does not come back.',
      excess: integratedLufs - max,
    };
  }
  const isNoisy = noiseFloorDbfs !== null && integratedLufs - noiseFloorDbfs < HEARD_NOISE_DB;
  const noise = isNoisy ? ' Its background noise will come up with it; processing here cannot remove that.' : '';
  return {
    ...common,
    kind: 'quiet',
    severity: severityOf(min - integratedLufs, 2, 10),
    title: 'Too quiet',
    note: 'Listeners will have to turn it up, and whatever plays next will be too loud.',
    fix: `Loudness brings it up, and Auto Wash sets that for you.${noise}`,
    excess: min - integratedLufs,
  };
}

function silenceFindings({
  analysis: { silenceLeadMs, silenceTailMs, integratedLufs },
  durationMs,
}: LevelFacts): Finding[] {
  const common = { type: 'silence', control: null } as const;
  const under = `under ${formatLevel(SILENCE_DBFS, 'dBFS', 0)}`;
  if (integratedLufs === null || silenceLeadMs >= durationMs) {
    const note = 'Nothing can be heard in this file.';
    const fix = 'Check that this is the right file, and that the microphone or the export was not muted.';
    const evidence =
      silenceLeadMs >= durationMs ? `All of it is ${under}.` : 'It is too faint or too short to have a loudness.';
    return [{ ...common, kind: 'silent', severity: 'high', title: 'No sound', note, evidence, fix, excess: 0 }];
  }
  const ends = [
    {
      kind: 'lead',
      ms: silenceLeadMs,
      startMs: 0,
      title: 'Silent start',
      note: 'Listeners wait for the sound, and may think that it is not playing.',
    },
    {
      kind: 'tail',
      ms: silenceTailMs,
      startMs: durationMs - silenceTailMs,
      title: 'Silent ending',
      note: 'There is dead air before whatever plays next.',
    },
  ];
  return ends
    .filter(({ ms }) => ms > SILENCE_LIMIT_MS)
    .map(({ ms, startMs, ...words }) => ({
      ...common,
      ...words,
      severity: severityOf(ms, 5000, 20_000),
      span: { startMs, endMs: startMs + ms },
      evidence: `${formatLength(ms)} stays ${under}.`,
      fix: 'Trim it in an editor. This app keeps the length of a track exactly as it is.',
      excess: (ms - SILENCE_LIMIT_MS) / 1000,
    }));
}

export function levelFindings(facts: LevelFacts): Finding[] {
  const findings = [peakFinding(facts), headroomFinding(facts), loudnessFinding(facts), ...silenceFindings(facts)];
  return findings.filter((finding) => finding !== null);
}
