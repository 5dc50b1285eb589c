// Noise is what every pause has in common. The tail of a word, or music under a voice, differs from one to the next.
import type { Lull } from './lullLog';
import { dbToPower, powerToDb } from '../../dsp/level';
import { gatedLufs } from '../../dsp/loudnessScale';
import { mean, median, percentile } from '../../dsp/statistics';
import { grouped, lengthOf, spanOf, timed, type Span } from '../../model/span';
import { meanPowers, TONE_GRID } from '../bandGrid';

/** Any speaker draws breath within this time. */
const SECTION_MS = 10_000;
/** With fewer lulls than this, only one may be a real pause. */
const FEW_LULLS = 6;
const ALIKE = dbToPower(5);
/** Wide enough for a steady reading, and narrow enough to tell one note from the next. */
const PITCH_BANDS = TONE_GRID.within([390, 3200]);
/** Up to the second, as in a café, pauses are noise only if most of the track's are. Those over music can be by chance. */
const ROUGHNESS_DB = { steady: 2.9, busy: 3.4 };
/** Three pauses this near in level are a machine, even where a word's tail shows between the lines of its buzz. */
const SAME_LEVEL = dbToPower(0.6);
/** Where nothing stands this far over the lulls, they are the sound itself, as a held chord is. */
const VOICE_OVER = dbToPower(8);
/** With a voice in this share of its seconds, a section is someone talking, and not a rustle. */
const TALKING_SHARE = 0.7;
/** One speaker's sections lie within this of the whole. */
const USUAL_SWING_LU = 3;
const COVER = { over: dbToPower(8), leastMs: 5000, mostSwing: dbToPower(16) };
const ONLY_NOISE = { roughnessDb: 2.3, usualSwingDb: 5, bumpDb: 9, bumps: 3, mostSwingDb: 18, bands: 9, spreadDb: 25 };
export const NO_POWER = 1e-20;

/** How jagged a spectrum is against another, or by itself: each band's distance from the mean of its two neighbours. */
function roughnessDb({ powers }: Lull, other?: Lull): number {
  const level = (band: number): number =>
    powerToDb((powers[band] + NO_POWER) / ((other?.powers[band] ?? 1) + NO_POWER));
  return mean(PITCH_BANDS.map((band) => Math.abs(level(band) - (level(band - 1) + level(band + 1)) / 2)));
}

/** About ten seconds of a track. */
export interface Section {
  index: number;
  /** The mean band powers of its pauses. */
  powers: Float32Array;
  roughnessDb: number;
  /** Its pauses are alike. */
  isNoise: boolean;
  mayBeNoise: boolean;
  hasVoice: boolean;
  /** The track's loudness, or that of a much quieter speaker here. Levelling raises such a voice with its noise. */
  voiceLufs: number;
}

/** What a pass has gathered of a track's levels. */
export interface Levels {
  lulls: Lull[];
  stepPowers: number[];
  lufs: number;
}

/** The quietest lull and those near its level, rising. One alone under three alike is an edit, or the recorder starting. */
function pausesAmong(lulls: Lull[]): Lull[] {
  const rising = [...lulls].sort((a, b) => a.heard - b.heard);
  const [lowest, next] = [0, 1].map((at) => rising.slice(at).filter(({ heard }) => heard <= ALIKE * rising[at].heard));
  return lowest.length === 1 && next.length >= 3 ? next : lowest;
}

function sectionOf({ lulls, stepPowers, lufs }: Levels, index: number): Section {
  const pauses = pausesAmong(lulls);
  const [first] = pauses;
  const isBrief = lulls.length < FEW_LULLS;
  const enough = isBrief ? 1 : 2;
  const spoken = lulls.filter(({ heard, loudest }) => heard >= first.heard && loudest > VOICE_OVER * first.heard);
  const changesDb = pauses.slice(1, 4).map((pause, at) => roughnessDb(pause, pauses[at]));
  const roughness = pauses.length > 1 ? mean(changesDb) : Math.SQRT2 * roughnessDb(first);
  const isMachine = pauses.length > 2 && pauses[2].heard < SAME_LEVEL * first.heard;
  const speakerLufs = spoken.length > TALKING_SHARE * lulls.length ? gatedLufs(stepPowers) : null;
  return {
    index,
    powers: meanPowers(pauses),
    roughnessDb: roughness,
    isNoise: isMachine || (roughness <= ROUGHNESS_DB.steady && pauses.length >= enough),
    mayBeNoise: isMachine || (roughness <= ROUGHNESS_DB.busy && pauses.length >= enough),
    hasVoice: spoken.length >= enough,
    voiceLufs: Math.min(lufs, (speakerLufs ?? lufs) + USUAL_SWING_LU),
  };
}

/** They follow from the length alone, so a result has the same sections as its source. */
export function sectionsOf({ lulls, stepPowers, lufs }: Levels, durationMs: number): Section[] {
  const count = Math.min(lulls.length, Math.max(1, Math.round(durationMs / SECTION_MS)));
  const part = <Item>(items: Item[], at: number): Item[] =>
    items.slice(Math.round((at * items.length) / count), Math.round(((at + 1) * items.length) / count));
  const sections = Array.from({ length: count }, (_, at) =>
    sectionOf({ lulls: part(lulls, at), stepPowers: part(stepPowers, at), lufs }, at),
  );
  const isBusy = 2 * sections.filter(({ mayBeNoise }) => mayBeNoise).length > count;
  return isBusy ? sections.map((section) => ({ ...section, isNoise: section.mayBeNoise })) : sections;
}

/**
 * The sections of noise, worst first, down to half of the track. So the middle one stands for its worst quarter.
 * There are none where less than that quarter holds noise.
 */
export function worseHalf(sections: Section[], badness: (section: Section) => number): Section[] {
  const quarter = Math.floor(sections.filter(({ hasVoice }) => hasVoice).length / 4);
  const ranked = sections
    .filter(({ isNoise, hasVoice }) => isNoise && hasVoice)
    .map((section) => ({ section, rank: badness(section) }))
    .sort((a, b) => b.rank - a.rank);
  return ranked.length > quarter ? ranked.slice(0, 2 * quarter + 1).map(({ section }) => section) : [];
}

/** Speech keeps falling back to the noise, or at least far under its own peaks. Music and applause do neither. */
export function coveredSpans(lulls: Lull[], stretchMs: number, noiseHeard: number): Span[] {
  return grouped(
    timed(lulls, stretchMs, ({ heard }) => heard > COVER.over * noiseHeard),
    stretchMs / 2,
  )
    .filter((run) => median(run.map(({ item }) => item.loudest / item.heard)) < COVER.mostSwing)
    .map(spanOf)
    .filter((span) => lengthOf(span) >= COVER.leastMs);
}

/** Whether the whole track is as its pauses are, but for a bump or two, and they are broad noise rather than a tone. */
export function isOnlyNoise(lulls: Lull[], sections: () => Section[]): boolean {
  if (lulls.length < 2) return false;
  const floor = median(lulls.map(({ heard }) => heard));
  const swingsDb = lulls.map(({ loudest }) => powerToDb(loudest / floor));
  const isSteady =
    median(swingsDb) < ONLY_NOISE.usualSwingDb &&
    Math.max(...swingsDb) < ONLY_NOISE.mostSwingDb &&
    swingsDb.filter((db) => db > ONLY_NOISE.bumpDb).length <= Math.min(ONLY_NOISE.bumps, lulls.length / 8);
  if (!isSteady) return false;
  const isBroad = ({ powers }: Lull): boolean => {
    const least = Math.max(...powers.subarray(PITCH_BANDS[0])) / dbToPower(ONLY_NOISE.spreadDb);
    const filled = PITCH_BANDS.filter((band) => powers[band] > Math.max(least, floor / 1000));
    return filled.length >= ONLY_NOISE.bands;
  };
  return (
    2 * lulls.filter((lull) => isBroad(lull) && roughnessDb(lull) < ONLY_NOISE.roughnessDb).length > lulls.length &&
    // Much of a dense song is as smooth as noise, but not all of it.
    percentile(
      sections().map((section) => section.roughnessDb),
      0.9,
    ) < ONLY_NOISE.roughnessDb
  );
}
