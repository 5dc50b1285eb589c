import type { Tuning } from '../faults/rule';
import { tonalTuning } from '../faults/tonal';
import type { TrackProfile } from '../model/analysis';
import { formatLevel } from '../model/wording';

/** Phrases up to this far apart are a speaker's own emphasis. A little Compression already rides them a long way. */
const PHRASES = { evenLu: 4.5, from: 0.11, perLu: 0.02 };
/** From the first, limiting brings audible noise nearer. From the second, it takes more than peaks. */
const LIMITING = { heardLu: 0.005, harmlessLu: 0.85, perLu: 0.9 };
/** It holds the pauses down, and leaves the voice as it is. */
const SLIGHT = 0.05;
const SILENT_PAUSE_LU = 45;
/** They take more from the voice than from its noise. */
const VOICE_CUTS = ['mudCutDb', 'harshCutDb'] as const;

/** How much Compression Auto Wash gives speech; `null` where it needs none. */
export function speechCompression(profile: TrackProfile, isLevelled: boolean): Tuning | null {
  const { analysis, detail, issues } = profile;
  const { phraseSpreadLu, limitingLu, pauseLufs } = detail.traits;
  const unevenLu = phraseSpreadLu - PHRASES.evenLu;
  const forPhrases = unevenLu > 0 ? PHRASES.from + PHRASES.perLu * unevenLu : 0;
  // Of two voices the limiter takes more from one, so there none of it is harmless.
  const forPeaks = LIMITING.perLu * (limitingLu - (isLevelled ? 0 : LIMITING.harmlessLu));
  if (Math.max(forPeaks, forPhrases) > SLIGHT) {
    const cause =
      forPeaks > forPhrases
        ? `its loudest words would have run into the limiter, at a cost of ${formatLevel(limitingLu, 'dB')}`
        : `loud and soft phrases were ${formatLevel(phraseSpreadLu, 'dB', 0)} apart`;
    return { wanted: Math.min(1, Math.max(forPeaks, forPhrases)), because: () => `Evened out the voice: ${cause}` };
  }
  const arePausesSilent =
    pauseLufs === null || (analysis.integratedLufs ?? 0) - pauseLufs > SILENT_PAUSE_LU + limitingLu;
  const isCut = VOICE_CUTS.some((cut) => tonalTuning(cut, profile) || issues.some(({ control }) => control === cut));
  if (arePausesSilent || (limitingLu < LIMITING.heardLu && !isCut)) return null;
  return {
    wanted: SLIGHT,
    because: () => 'Held the pauses down: the voice is even, but mastering it would have brought the room nearer',
  };
}
