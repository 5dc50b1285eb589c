import { STANDARD_LUFS } from './findings';
import { clamp } from '../dsp/level';
import type { Tuning } from '../faults/rule';
import type { TrackProfile } from '../model/analysis';
import { PRESETS } from '../model/presets';
import { formatLevel } from '../model/wording';

/** Phrases this far apart are a speaker's own emphasis. */
const EVEN_PHRASES_LU = 4.5;
/** The limiter takes this much from words unheard. Over audible noise, any limiting brings the noise nearer. */
const HARMLESS_LIMITING_DB = { silentPauses: 4, audiblePauses: 0 };
const SILENT_PAUSE_LU = 45;
const AMOUNT = { perDb: 0.14, least: 0.15, most: 0.9 };

/** How much Compression Auto Wash gives speech; `null` where it needs none. */
export function speechCompression({ analysis, detail }: TrackProfile): Tuning | null {
  const { phraseSpreadLu, wordPeakDb, pauseLufs } = detail.traits;
  const limitingDb = STANDARD_LUFS.speech + wordPeakDb - PRESETS.auto.base.ceilingDbtp;
  const arePausesSilent = pauseLufs === null || (analysis.integratedLufs ?? 0) - pauseLufs > SILENT_PAUSE_LU;
  const isPeaky = limitingDb > HARMLESS_LIMITING_DB[arePausesSilent ? 'silentPauses' : 'audiblePauses'];
  const unevenDb = phraseSpreadLu - EVEN_PHRASES_LU;
  if (!isPeaky && unevenDb <= 0) return null;
  const cause =
    isPeaky && limitingDb > unevenDb
      ? `the loudest words would have run ${formatLevel(Math.ceil(limitingDb), 'dB', 0)} into the limiter`
      : `loud and soft phrases were ${formatLevel(phraseSpreadLu, 'dB', 0)} apart`;
  return {
    wanted: clamp(AMOUNT.perDb * Math.max(limitingDb, 2 * unevenDb), AMOUNT.least, AMOUNT.most),
    because: () => `Evened out the voice: ${cause}`,
  };
}
