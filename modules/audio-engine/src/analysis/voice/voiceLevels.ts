// How even speech is: from voice to voice, from phrase to phrase, and in its peaks.
import type { Phrase, VoiceTraits } from './schema';
import { SpeechLevels, type Stretch, type Turn } from './turns';
import { dbToPower, gainToDb, powerToDb } from '../../dsp/level';
import { gatedLufs, powerToLufs } from '../../dsp/loudnessScale';
import { percentile, sum } from '../../dsp/statistics';
import type { Detection } from '../../faults/table';
import { EVEN_VOICES_LU } from '../../faults/voice';
import type { Issue } from '../../model/analysis';
import { grouped, overlaps, spanOf, type Span } from '../../model/span';
import type { HeardWithNoise } from '../detector';
import { levelStepAt, mixedPowers } from '../stereo/channelMix';

/** One speaker's level wanders too. The nearer two levels lie, the longer each has to last. */
const SECOND_VOICE = [
  { lu: 4.4, steps: 60 },
  { lu: 7, steps: 40 },
  { lu: 13, steps: 20 },
];
/** Short turns add up once they are this share of the speech, as in a quick exchange. */
const EXCHANGE_SHARE = 0.2;
const MERGE_GAP_MS = 3000;
const MOST_PASSAGES = 16;
/** From -16 LUFS to -1 dBTP. */
const HEADROOM_DB = 15;
const PAUSE_RANK = 0.07;

type LevelTraits = Pick<VoiceTraits, 'phrases' | 'phraseSpreadLu' | 'limitingLu' | 'pauseLufs'>;

const stepsIn = ({ start, end }: Stretch): number => end - start;
const stepMsOf = ({ loudness, source }: HeardWithNoise): number => (1000 * loudness.stepFrames) / source.sampleRate;

/** `value` once for each step of each stretch. */
function byStep<Part extends Stretch>(parts: Part[], value: (part: Part, step: number) => number): number[] {
  return parts.flatMap((part) => Array.from({ length: stepsIn(part) }, (_, at) => value(part, part.start + at)));
}

/** The level that best divides a quiet voice from a loud one, by Otsu's method; `null` where the speech is even. */
function dividingLufs(turns: Turn[]): number | null {
  const total = sum(turns.map(stepsIn));
  const taken = (some: Turn[]): { steps: number; lufs: number; lasts: number } => {
    const steps = sum(some.map(stepsIn));
    const spoken = some.filter(({ isVoice }) => isVoice).map(stepsIn);
    const lufs = powerToDb(sum(some.map((turn) => stepsIn(turn) * dbToPower(turn.lufs))) / steps);
    return { steps, lufs, lasts: sum(spoken) >= EXCHANGE_SHARE * total ? sum(spoken) : Math.max(0, ...spoken) };
  };
  const splits = [...new Set(turns.map(({ lufs }) => Math.ceil(lufs)))].flatMap((divide) => {
    const [quiet, loud] = [true, false].map((isUnder) => taken(turns.filter(({ lufs }) => lufs <= divide === isUnder)));
    const gapLu = loud.lufs - quiet.lufs;
    const isTwo = SECOND_VOICE.some(({ lu, steps }) => gapLu >= lu && Math.min(quiet.lasts, loud.lasts) >= steps);
    return isTwo ? { divide, score: quiet.steps * loud.steps * gapLu ** 2 } : [];
  });
  return splits.sort((a, b) => b.score - a.score)[0]?.divide ?? null;
}

/** How far past normal the quiet voice within `span` lies under the loud one. `phrases` are the source's. */
function excessIn(span: Span, divide: number, phrases: Phrase[], powers: readonly number[], stepMs: number): number {
  const lufsOf = (some: Phrase[]): number =>
    gatedLufs(
      some.flatMap(({ startMs, endMs }) => powers.slice(Math.round(startMs / stepMs), Math.round(endMs / stepMs))),
    ) ?? 0;
  const loud = phrases.filter(({ voiceLufs }) => voiceLufs > divide);
  const quiet = phrases.filter((phrase) => phrase.voiceLufs <= divide && overlaps(phrase, span));
  return lufsOf(loud) - lufsOf(quiet) - EVEN_VOICES_LU;
}

export function remeasureQuietVoice(issue: Issue, phrases: Phrase[], heard: HeardWithNoise): number {
  return excessIn(issue, issue.baseline[0], phrases, heard.loudness.stepPowers, stepMsOf(heard));
}

/** A step's sample peak once the channels are mended, when its power is `mixedPower`. */
function peakDbAt(step: number, mixedPower: number, heard: HeardWithNoise): number {
  const { peak, leftEnergy, rightEnergy } = heard.levels.steps[levelStepAt(step, heard)];
  if (heard.channelMixes.length === 0) return gainToDb(peak);
  const centred = (leftEnergy + rightEnergy) / (2 * Math.max(leftEnergy, rightEnergy));
  return gainToDb(peak) + powerToDb((centred * mixedPower) / heard.loudness.stepPowers[step] || 0);
}

function quietVoices(divide: number, phrases: Phrase[], powers: readonly number[], stepMs: number): Detection[] {
  const quiet = phrases.filter(({ voiceLufs }) => voiceLufs <= divide);
  return grouped(quiet, MERGE_GAP_MS, MOST_PASSAGES).map((group) => {
    const span = spanOf(group);
    return { kind: 'quiet-voice', span, baseline: [divide], excess: excessIn(span, divide, phrases, powers, stepMs) };
  });
}

/** `isVowelIn` says whether a span's power lies where that of vowels does. `pops` will be gone, and have no peaks. */
export function readVoiceLevels(
  heard: HeardWithNoise,
  trackLufs: number,
  isVowelIn: (span: Span) => boolean,
  pops: readonly Span[],
): LevelTraits & { detections: Detection[] } {
  const stepMs = stepMsOf(heard);
  const inMs = (start: number, end: number): Span => ({
    startMs: Math.round(start * stepMs),
    endMs: Math.round(end * stepMs),
  });
  const powers = mixedPowers(heard, heard.channelMixes);
  const turns = new SpeechLevels(powers, (step) => isVowelIn(inMs(step, step + 1))).turns(trackLufs);
  const divide = dividingLufs(turns);
  const isPop = new Uint8Array(powers.length);
  for (const { startMs, endMs } of pops) isPop.fill(1, startMs / stepMs, endMs / stepMs + 1);
  /** How far a turn will lie over the track's loudness. */
  const offsetLu = ({ lufs }: Turn): number => (divide === null ? lufs - trackLufs : 0);
  const energies = turns.map((turn) => {
    const gainDb = offsetLu(turn) - turn.lufs;
    const energyOf = (keptAt: (step: number) => number): number =>
      dbToPower(gainDb) * sum(byStep(turn.phrases, (_, step) => powers[step] * keptAt(step)));
    const roomAt = (step: number): number => HEADROOM_DB - gainDb - peakDbAt(step, powers[step], heard);
    return {
      whole: energyOf(() => 1),
      limited: energyOf((step) => (isPop[step] ? 1 : Math.min(1, dbToPower(roomAt(step))))),
    };
  });
  const limitingLuOf = (some: typeof energies): number =>
    powerToDb(sum(some.map(({ whole }) => whole)) / sum(some.map(({ limited }) => limited))) || 0;
  const limitingLu = limitingLuOf(energies);
  const phrases = turns.flatMap((turn, at) => {
    const voiceLimitingLu = Math.round(100 * (limitingLuOf([energies[at]]) - limitingLu)) / 100 || 0;
    return turn.phrases.map(({ start, end, lufs }) => ({
      ...inMs(start, end),
      lufs,
      voiceLufs: turn.lufs,
      voiceLimitingLu,
    }));
  });
  const phraseLevels = turns.flatMap((turn) => byStep(turn.phrases, ({ lufs }) => lufs - turn.lufs + offsetLu(turn)));
  return {
    phrases,
    phraseSpreadLu: percentile(phraseLevels, 0.9) - percentile(phraseLevels, 0.1),
    limitingLu,
    pauseLufs: powerToLufs(percentile(powers, PAUSE_RANK)),
    detections: divide === null ? [] : quietVoices(divide, phrases, powers, stepMs),
  };
}
