// Noise is what every pause has in common. The tail of a word, or music under a voice, differs from one to the next.
import type { Lull } from './lullLog';
import { dbToPower, powerToDb } from '../../dsp/level';
import { mean, median } from '../../dsp/statistics';
import { grouped, lengthOf, spanOf, timed, type Span } from '../../model/span';
import { TONE_GRID } from '../bandGrid';

/** Any speaker draws breath within this time. */
const SECTION_MS = 10_000;
/** With fewer lulls than this, only one may be a real pause. */
const FEW_LULLS = 6;
const ALIKE = dbToPower(3);
/** Wide enough for a steady reading, and narrow enough to tell one note from the next. */
const PITCH_BANDS = TONE_GRID.within([390, 3200]);
const NOISE_ROUGHNESS_DB = 2.9;
/** Where nothing stands this far over the lulls, they are the sound itself, as a held chord is. */
const VOICE_OVER = dbToPower(8);
const COVER = { over: dbToPower(8), leastMs: 5000, mostSwing: dbToPower(16) };
const ONLY_NOISE = { roughnessDb: 2.3, usualSwingDb: 5, bumpDb: 9, bumps: 3, mostSwingDb: 18, bands: 9, spreadDb: 25 };
export const NO_POWER = 1e-20;

/** How jagged a spectrum is against another, or by itself: each band's distance from the mean of its two neighbours. */
function roughnessDb({ powers }: Lull, other?: Lull): number {
  const level = (band: number): number =>
    powerToDb((powers[band] + NO_POWER) / ((other?.powers[band] ?? 1) + NO_POWER));
  return mean(PITCH_BANDS.map((band) => Math.abs(level(band) - (level(band - 1) + level(band + 1)) / 2)));
}

/** The pauses of about ten seconds. */
export interface Section {
  pauses: Lull[];
  heard: number;
  roughnessDb: number;
  hasVoice: boolean;
}

const noisiestFirst = (a: Section, b: Section): number => b.heard - a.heard;

function sectionOf(lulls: Lull[]): Section {
  const [first, second, third] = [...lulls].sort((a, b) => a.heard - b.heard);
  const isBrief = lulls.length < FEW_LULLS;
  // The very quietest may be an edit, or the silence before the recorder started.
  const { heard } = isBrief ? first : second;
  const pauses = lulls.filter((lull) => lull.heard >= heard / ALIKE && lull.heard <= heard * ALIKE);
  return {
    pauses,
    heard: mean(pauses.map((pause) => pause.heard)),
    hasVoice: lulls.some(({ loudest }) => loudest > VOICE_OVER * heard),
    roughnessDb: isBrief
      ? Math.SQRT2 * roughnessDb(first)
      : mean([roughnessDb(first, second), roughnessDb(second, third), roughnessDb(first, third)]),
  };
}

/** They follow from the length alone, so a result has the same sections as its source. */
export function sectionsOf(lulls: Lull[], durationMs: number): Section[] {
  const count = Math.min(lulls.length, Math.max(1, Math.round(durationMs / SECTION_MS)));
  const edge = (at: number): number => Math.round((at * lulls.length) / count);
  return Array.from({ length: count }, (_, at) => sectionOf(lulls.slice(edge(at), edge(at + 1))));
}

/** The places of the noisier half of the sections with a voice in them; none where under a quarter hold noise. */
export function noisiestAmong(sections: Section[]): number[] {
  const spoken = sections.map((section, at) => ({ ...section, at })).filter(({ hasVoice }) => hasVoice);
  const noisy = spoken.filter(({ roughnessDb }) => roughnessDb <= NOISE_ROUGHNESS_DB).sort(noisiestFirst);
  const quarter = Math.floor(spoken.length / 4);
  return noisy.length > quarter ? noisy.slice(0, 2 * quarter + 1).map(({ at }) => at) : [];
}

/** The band powers of the noise in the middle one of the sections at `places`. */
export function noisePowers(sections: Section[], places: readonly number[]): Float32Array | null {
  const chosen = sections.filter((_, at) => places.includes(at)).sort(noisiestFirst);
  if (chosen.length === 0) return null;
  const { pauses } = chosen[chosen.length >> 1];
  return Float32Array.from(TONE_GRID.centresHz, (_, band) => mean(pauses.map(({ powers }) => powers[band])));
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
export function isOnlyNoise(lulls: Lull[], sections: Section[]): boolean {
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
    median(sections.map((section) => section.roughnessDb)) < ONLY_NOISE.roughnessDb
  );
}
