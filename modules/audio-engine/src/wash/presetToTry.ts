import { recipeFor } from './plan';
import { isBare } from '../faults/diagnosis';
import { HEARD_DB } from '../faults/rule';
import { nothingToClean } from '../faults/table';
import type { TrackProfile } from '../model/analysis';
import { presetControls, PRESETS, type PresetId } from '../model/presets';
import { repairsFor } from '../model/repairs';
import { formatLevel } from '../model/wording';

export interface PresetToTry {
  presetId: PresetId;
  /** Says that Auto Wash found little to do, and what this preset would add to this track. */
  reason: string;
}

/** A song whose range is over the first gains from compression. Over the second, its range is the point of it. */
const RANGE_LU = { uneven: 7, dramatic: 12 };

/** Whether Auto Wash changes nothing that a listener would notice, beyond the level and a small passage or two. */
function findsLittle(profile: TrackProfile): boolean {
  const controls = { ...recipeFor(profile).controls };
  for (const id of ['mudCutDb', 'harshCutDb', 'deEssDb'] as const) if (controls[id] < HEARD_DB) controls[id] = 0;
  const issues = profile.issues.filter(({ wholeTrack, severity }) => wholeTrack || severity !== 'low');
  return isBare({ controls, repairs: repairsFor({ issues }) });
}

function choose({ content, detail }: TrackProfile): [PresetId, string] {
  if (content === 'speech') return ['voice-clean', 'brings a voice closer and keeps it steadier, as in a podcast'];
  const rangeLu = detail.loudnessRangeLu ?? 0;
  const range = `loud and quiet parts are ${formatLevel(rangeLu, 'dB', 0)} apart`;
  if (rangeLu > RANGE_LU.dramatic) return ['light-polish', `leaves more room for the peaks, since the ${range}`];
  if (rangeLu > RANGE_LU.uneven) return ['natural-master', `draws the song together, since its ${range}`];
  const loudness = formatLevel(presetControls('social-preview', content).targetLufs, 'LUFS', 0);
  return ['social-preview', `makes it denser and aims at ${loudness}, to hold up beside released music`];
}

/** The preset that has most to offer where Auto Wash finds little to do; otherwise `null`. */
export function presetToTry(profile: TrackProfile): PresetToTry | null {
  if (nothingToClean(profile) || !findsLittle(profile)) return null;
  const [presetId, use] = choose(profile);
  return { presetId, reason: `Auto Wash found little to fix. ${PRESETS[presetId].name} ${use}.` };
}
