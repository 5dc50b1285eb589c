import { coveredSpans, isOnlyNoise, NO_POWER, sectionsOf, worseHalf, type Section } from './background';
import { findHum, humAt, spectraOf } from './hum';
import { LineLog, type LineSpectrum } from './lineSpectrum';
import { heardPower, LullLog, STRETCH_FRAMES } from './lullLog';
import type { Hum, NoiseTraits } from './schema';
import { dbToPower, powerToDb } from '../../dsp/level';
import { median, sum } from '../../dsp/statistics';
import type { Detection } from '../../faults/table';
import { TONE_GRID } from '../bandGrid';
import type { Detector, Heard } from '../detector';
import { FAINT_NOISE_LUFS, HUM_UNDER_DB, NOISE_UNDER_DB } from '../limits';

/** In music, a steady low tone that is louder than this against the whole was put there. */
const DRONE_SHARE = dbToPower(-13);
/** How far a line spreads in the ToneLog's short frames. */
const SPREAD_HZ = 45;
/** Dense music can be as steady as noise for a few seconds. */
const STEADY_MS = 5000;
/** A greater distance says only that a pause is digital silence. */
const DEEPEST_DB = 90;

function humPower({ lines }: Hum): number {
  return sum(lines.map(({ levelDb }) => dbToPower(levelDb)));
}

/** Hum has a card and a repair of its own. */
function withoutHum(powers: Float32Array, hum: Hum | null): Float32Array {
  if (!hum) return powers;
  return powers.map((power, band) => {
    const [lowHz, highHz] = [TONE_GRID.edgesHz[band] - SPREAD_HZ, TONE_GRID.edgesHz[band + 1] + SPREAD_HZ];
    const lines = hum.lines.filter(({ harmonic }) => harmonic * hum.hz > lowHz && harmonic * hum.hz < highHz);
    return Math.max(0, power - humPower({ ...hum, lines }));
  });
}

function underDb(lufs: number, power: number): number {
  return Math.min(DEEPEST_DB, lufs - powerToDb(power));
}

function noiseUnderDb({ voiceLufs, powers }: Section, hum: Hum | null): number {
  return underDb(voiceLufs, heardPower(withoutHum(powers, hum)));
}

/** The hum of the whole track or else of a part, and which of the spectra that is. */
function humIn(spectra: LineSpectrum[], { content, total }: Heard): { hum: Hum | null; part: number } {
  const wholePower = (total.leftEnergy + total.rightEnergy) / total.frames;
  for (const [part, spectrum] of spectra.entries()) {
    const hum = findHum(spectrum, content);
    if (hum && (content === 'speech' || humPower(hum) < DRONE_SHARE * wholePower)) return { hum, part };
  }
  return { hum: null, part: 0 };
}

export const noiseDetector: Detector<NoiseTraits, never, Heard> = ({ source: { channels }, slicer, before }) => {
  const lullLog = new LullLog();
  const sourceHum = before?.detail.traits.hum ?? null;
  // Mastering makes no hum.
  const lineLog = before && !sourceHum ? null : new LineLog(slicer.lowRate, channels);
  return {
    addFrame: (powers) => lullLog.add(powers),
    pushLows: (lows) => lineLog?.push(lows),
    finish: (heard) => {
      const { source, content, integratedLufs: lufs, loudness, tone } = heard;
      if (lufs === null)
        return { traits: { background: null, hum: null }, readings: {}, detections: [], remeasure: () => null };

      const spectra = lineLog ? spectraOf(lineLog, content) : [];
      const { hum, part } = humIn(spectra, heard);
      const humExcess = (found: Hum): number => HUM_UNDER_DB - underDb(lufs, humPower(found));

      const lulls = lullLog.finish();
      let made: Section[] | undefined;
      const sections = (): Section[] =>
        (made ??= sectionsOf({ lulls, stepPowers: loudness.stepPowers, lufs }, source.durationMs));
      const spoken = content === 'speech' ? sections() : [];
      const nearest = worseHalf(spoken, (section) => -noiseUnderDb(section, hum));
      const loudest = worseHalf(spoken, ({ powers }) => heardPower(powers));
      const powers = loudest.at(loudest.length >> 1)?.powers ?? null;
      const background = powers && {
        levelsDb: Array.from(powers, (power) => Math.round(10 * powerToDb(power + NO_POWER)) / 10),
        underDb: median(nearest.map((section) => noiseUnderDb(section, hum))),
        covered: coveredSpans(lulls, STRETCH_FRAMES * tone.hopMs, heardPower(powers)),
      };

      const detections: Detection[] = [];
      const isFaint = lufs < FAINT_NOISE_LUFS;
      if ((isFaint || source.durationMs >= STEADY_MS) && isOnlyNoise(lulls, sections)) {
        detections.push({ kind: isFaint ? 'only-noise' : 'steady-noise', excess: 0, lufs });
      } else {
        if (hum) detections.push({ kind: 'hum', excess: humExcess(hum), hum, baseline: [part] });
        const baseline = nearest.map(({ index }) => index);
        if (background) detections.push({ kind: 'background', excess: NOISE_UNDER_DB - background.underDb, baseline });
      }

      const [sourcePart = 0] = before?.issues.find(({ kind }) => kind === 'hum')?.baseline ?? [];
      const humLeft = sourceHum && humAt(spectra[sourcePart] ?? spectra[0], sourceHum.hz, sourceHum.lines);
      return {
        traits: { background, hum },
        readings: {},
        detections,
        remeasure: ({ kind, baseline }) => {
          if (kind === 'hum') return humLeft && humExcess(humLeft);
          if (kind === 'only-noise' || kind === 'steady-noise') return 0;
          if (kind !== 'background') return null;
          const same = sections().filter(({ index }) => baseline.includes(index));
          return NOISE_UNDER_DB - median(same.map((section) => noiseUnderDb(section, humLeft)));
        },
      };
    },
  };
};
