import { coveredSpans, isOnlyNoise, NO_POWER, noisePowers, noisiestAmong, sectionsOf } from './background';
import { findHum, humAt, spectraOf } from './hum';
import { LineLog } from './lineSpectrum';
import { heardPower, LullLog, STRETCH_FRAMES } from './lullLog';
import type { Hum, NoiseTraits } from './schema';
import { dbToPower, powerToDb } from '../../dsp/level';
import { sum } from '../../dsp/statistics';
import type { Detection } from '../../faults/table';
import { TONE_GRID } from '../bandGrid';
import type { Detector, Heard } from '../detector';
import { FAINT_NOISE_LUFS, HUM_UNDER_DB, NOISE_UNDER_DB } from '../limits';

/** In music, a steady low tone that is louder than this against the whole was put there. */
const DRONE_SHARE = dbToPower(-13);
/** How far a line spreads in the ToneLog's short frames. */
const SPREAD_HZ = 45;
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

export const noiseDetector: Detector<NoiseTraits, never, Heard> = ({ source: { channels }, slicer, before }) => {
  const lullLog = new LullLog();
  const sourceHum = before?.detail.traits.hum ?? null;
  // Mastering makes no hum.
  const lineLog = before && !sourceHum ? null : new LineLog(slicer.lowRate, channels);
  return {
    addFrame: (powers) => lullLog.add(powers),
    pushLows: (lows) => lineLog?.push(lows),
    finish: ({ source, content, integratedLufs, tone, total }) => {
      if (integratedLufs === null)
        return { traits: { background: null, hum: null }, readings: {}, detections: [], remeasure: () => null };
      const underDb = (power: number): number => Math.min(DEEPEST_DB, integratedLufs - powerToDb(power));

      const spectra = lineLog ? spectraOf(lineLog, content) : [];
      const found = spectra.map((spectrum) => findHum(spectrum, content));
      const part = Math.max(0, found.findIndex(Boolean));
      const series = found.at(part);
      const wholePower = (total.leftEnergy + total.rightEnergy) / total.frames;
      const hum = series && (content === 'speech' || humPower(series) < DRONE_SHARE * wholePower) ? series : null;

      const lulls = lullLog.finish();
      const sections = sectionsOf(lulls, source.durationMs);
      const noisiest = noisiestAmong(sections);
      const powers = content === 'speech' ? noisePowers(sections, noisiest) : null;
      const background = powers && {
        levelsDb: Array.from(powers, (power) => Math.round(10 * powerToDb(power + NO_POWER)) / 10),
        underDb: underDb(heardPower(withoutHum(powers, hum))),
        covered: coveredSpans(lulls, STRETCH_FRAMES * tone.hopMs, heardPower(powers)),
      };

      const detections: Detection[] = [];
      if (isOnlyNoise(lulls, sections)) {
        const kind = integratedLufs < FAINT_NOISE_LUFS ? 'only-noise' : 'steady-noise';
        detections.push({ kind, excess: 0, lufs: integratedLufs });
      } else {
        if (hum) detections.push({ kind: 'hum', excess: HUM_UNDER_DB - underDb(humPower(hum)), hum, baseline: [part] });
        if (background)
          detections.push({ kind: 'background', excess: NOISE_UNDER_DB - background.underDb, baseline: noisiest });
      }

      const [sourcePart = 0] = before?.issues.find(({ kind }) => kind === 'hum')?.baseline ?? [];
      const humLeft = sourceHum && humAt(spectra[sourcePart] ?? spectra[0], sourceHum.hz, sourceHum.lines);
      return {
        traits: { background, hum },
        readings: {},
        detections,
        remeasure: ({ kind, baseline }) => {
          if (kind === 'hum') return humLeft && HUM_UNDER_DB - underDb(humPower(humLeft));
          if (kind === 'only-noise' || kind === 'steady-noise') return 0;
          const left = kind === 'background' ? noisePowers(sections, baseline) : null;
          return left && NOISE_UNDER_DB - underDb(heardPower(withoutHum(left, humLeft)));
        },
      };
    },
  };
};
