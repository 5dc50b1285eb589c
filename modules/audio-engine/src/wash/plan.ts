// Auto Wash's first half: each control from its own metric, with the reason in plain words.
import { hasOffset, STANDARD_LUFS } from './findings';
import { speechCompression } from './speechCompression';
import { clamp } from '../dsp/level';
import type { Tuning } from '../faults/rule';
import { nothingToClean, treatmentOf } from '../faults/table';
import { tonalTuning } from '../faults/tonal';
import type { Content, TrackProfile } from '../model/analysis';
import { CONTROL_IDS, snapControl, type ControlId } from '../model/controls';
import { presetControls, PRESETS, type PresetId } from '../model/presets';
import type { Recipe } from '../model/recipe';
import type { WashPlan } from '../model/render';
import { REPAIRS, repairsFor } from '../model/repairs';
import { formatLevel } from '../model/wording';

/** What a control should do, or why it stays where the Auto preset has it. */
type Decision = Tuning | { leave: string };

/** Rumble lies under these, so a higher cut would only thin the sound. */
const LOW_CUT_HZ: Record<Content, [number, number]> = { music: [25, 60], speech: [50, 90] };
const DENSE_PEAK_TO_LOUDNESS_DB = 11;
const HOT_LUFS = -9;

/** Where no card asks anything of the control. */
const UNASKED: Record<ControlId, (profile: TrackProfile) => Decision> = {
  lowCutHz: (profile) => {
    const { rumbleDb, lowestContentHz } = profile.detail.traits;
    if (rumbleDb === null) {
      return {
        leave: hasOffset(profile) ? 'No rumble; only a constant offset (DC) was removed' : 'No rumble to remove',
      };
    }
    const wanted = profile.content === 'speech' ? 'voice' : 'music';
    return {
      wanted: clamp(0.85 * lowestContentHz, ...LOW_CUT_HZ[profile.content]),
      because: (hz) => `Cut below ${hz} Hz: there was rumble under the ${wanted}`,
    };
  },

  mudCutDb: (profile) => tonalTuning('mudCutDb', profile) ?? { leave: 'The low mids are already clear' },
  harshCutDb: (profile) => tonalTuning('harshCutDb', profile) ?? { leave: 'Nothing piercing or brittle in the highs' },
  deEssDb: (profile) => tonalTuning('deEssDb', profile) ?? { leave: 'No sharp S or T sounds' },

  compAmount: (profile) => {
    if (profile.content === 'music')
      return { leave: 'The loud and quiet parts belong to the music, so they were kept' };
    const isLevelled = repairsFor(profile).includes('levelling');
    return (
      speechCompression(profile, isLevelled) ?? {
        leave: isLevelled ? 'Each voice is even in itself' : 'The voice is already even',
      }
    );
  },

  stereoWidth: ({ source }) => ({
    leave: source.channels === 1 ? 'A mono track has no width to set' : 'The width needs no change',
  }),

  monoBassHz: ({ source }) => ({
    leave: source.channels === 1 ? 'The bass of a mono track is already centred' : 'The bass needs no centring',
  }),

  targetLufs: ({ content, analysis: { integratedLufs } }) => ({
    wanted: STANDARD_LUFS[content],
    because: (lufs) =>
      `Aimed at the usual loudness for ${content}, ${formatLevel(lufs, 'LUFS', 0)}: ` +
      `the track was at ${formatLevel(integratedLufs, 'LUFS')}`,
  }),

  ceilingDbtp: ({ analysis: { integratedLufs, truePeakDbtp } }) => {
    const lufs = integratedLufs ?? -Infinity;
    if (lufs <= HOT_LUFS || (truePeakDbtp ?? 0) - lufs >= DENSE_PEAK_TO_LOUDNESS_DB) {
      return { leave: 'Peaks stay at the usual safe limit, which leaves room for streaming encoders' };
    }
    return {
      wanted: -2,
      because: (db) =>
        `Held peaks under ${formatLevel(db, 'dBTP', 0)}: encoders overshoot on a master this dense and hot`,
    };
  },
};

/** The card that asks most of a control sets it. */
function decide(control: ControlId, profile: TrackProfile): Decision {
  if (nothingToClean(profile)) return { leave: 'There is nothing to master, so there is nothing to set' };
  const issues = profile.issues.filter((issue) => issue.control === control);
  const reach = ({ wanted }: Tuning): number => Math.abs(wanted - PRESETS.auto.base[control]);
  const asked = issues.flatMap((issue) => {
    const treatment = treatmentOf(issue);
    return treatment && 'tune' in treatment ? treatment.tune(issue, profile) : [];
  });
  if (asked.length > 0) return asked.sort((a, b) => reach(b) - reach(a))[0];
  const decision = UNASKED[control](profile);
  const repair = issues.find((issue) => issue.repair)?.repair;
  return repair && 'leave' in decision
    ? { leave: `Left to ${REPAIRS[repair].label}, which acts only where it is needed` }
    : decision;
}

/** Starts from the Auto preset and sets each of the nine controls in turn. */
export function planAutoWash(profile: TrackProfile): WashPlan {
  const controls = { ...PRESETS.auto.base };
  const steps = CONTROL_IDS.map((control) => {
    const decision = decide(control, profile);
    if ('leave' in decision) return { control, value: controls[control], changed: false, reason: decision.leave };
    const value = snapControl(control, decision.wanted);
    controls[control] = value;
    return { control, value, changed: true, reason: decision.because(value) };
  });
  return { controls, steps };
}

/** What a preset makes of a track, with every repair that analysis calls for. */
export function recipeFor(profile: TrackProfile, presetId: PresetId = 'auto'): Recipe {
  const controls = presetId === 'auto' ? planAutoWash(profile).controls : presetControls(presetId, profile.content);
  return { presetId, controls, content: profile.content, repairs: repairsFor(profile) };
}
