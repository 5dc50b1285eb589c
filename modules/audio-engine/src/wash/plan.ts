// Auto Wash's first half: each control from its own metric, with the reason in plain words.
import { hasOffset, isBrittle, shelfHzFor, STANDARD_LUFS } from './findings';
import { clamp, dbToGain } from '../dsp/level';
import type { Content, TrackProfile } from '../model/analysis';
import { CONTROL_IDS, CONTROLS, formatControl, snapControl, type ControlId } from '../model/controls';
import { PRESETS } from '../model/presets';
import type { WashPlan } from '../model/render';
import { formatHz, formatLevel } from '../model/wording';

/** What a control should do, or why it stays where the Auto preset has it. */
type Decision = { wanted: number; because: (value: number) => string } | { leave: string };
type Rule = (profile: TrackProfile) => Decision;

/** A smaller cut cannot be heard, and leaving it out keeps a clean track untouched. */
const AUDIBLE_DB = 0.5;
/** Rumble lies under these, so a higher cut would only thin the sound. */
const LOW_CUT_HZ: Record<Content, [number, number]> = { music: [25, 60], speech: [50, 90] };
const EVEN_SPEECH_LU = 6.5;
const WIDEST_SIDE_DB = 0;
const NARROWED_SIDE_DB = -2;
/** Under this correlation the side is 6 dB over the middle: a channel is upside down, and narrowing would thin it. */
const INVERTED_CORRELATION = -0.6;
const DENSE_PEAK_TO_LOUDNESS_DB = 11;
const HOT_LUFS = -9;

const decibels = (value: number): string => formatLevel(value, 'dB');

function cut(wanted: number, because: (value: number) => string, leave: string): Decision {
  return wanted >= AUDIBLE_DB ? { wanted, because } : { leave };
}

const RULES: Record<ControlId, Rule> = {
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

  mudCutDb: ({ analysis, detail }) =>
    cut(
      (analysis.lowMidEnergyRatio - 0.25) * 40,
      (db) => `Cut ${decibels(db)} at ${formatHz(detail.traits.mud.centreHz)}: the low mids were thick`,
      'The low mids are already clear',
    ),

  harshCutDb: ({ analysis, detail: { traits } }) =>
    cut(
      analysis.harshnessIndex * CONTROLS.harshCutDb.max,
      (db) =>
        isBrittle(traits.harshness)
          ? `Cut up to ${decibels(db)} above ${formatHz(shelfHzFor(traits.harshness))}: the highs were brittle`
          : `Cut up to ${decibels(db)} at ${formatHz(traits.harshness.centreHz)}: the upper mids were piercing`,
      'Nothing piercing or brittle in the highs',
    ),

  deEssDb: ({ analysis, detail: { traits } }) =>
    cut(
      analysis.sibilanceIndex * 10,
      (db) => `Cut up to ${decibels(db)} at ${formatHz(traits.sibilance.centreHz)}: S and T sounds were sharp`,
      'No sharp S or T sounds',
    ),

  compAmount: ({ content, detail }) => {
    const spreadLu = detail.traits.levelSpreadLu;
    if (content === 'music') return { leave: 'The loud and quiet parts belong to the music, so they were kept' };
    if (spreadLu <= EVEN_SPEECH_LU) return { leave: 'The voice is already even' };
    return {
      wanted: Math.min(0.95, 0.3 + 0.26 * (spreadLu - EVEN_SPEECH_LU)),
      because: (amount) =>
        `Evened out by ${formatControl('compAmount', amount)}: ` +
        `loud and quiet parts were ${formatLevel(spreadLu, 'dB', 0)} apart`,
    };
  },

  stereoWidth: ({ analysis, detail, source }) => {
    if (source.channels === 1) return { leave: 'A mono track has no width to set' };
    if ((analysis.correlation ?? 1) < INVERTED_CORRELATION) {
      return { leave: 'One channel is upside down, which width cannot repair: flip it in your editor' };
    }
    const sideDb = detail.traits.sideToMidDb ?? -Infinity;
    if (sideDb <= WIDEST_SIDE_DB) return { leave: 'The width is fine as it is' };
    return {
      wanted: dbToGain(NARROWED_SIDE_DB - sideDb),
      because: (width) =>
        `Narrowed to ${formatControl('stereoWidth', width)}: so wide an image would thin out on one speaker`,
    };
  },

  monoBassHz: ({ detail, source }) => {
    const { bassOutOfPhaseHz } = detail.traits;
    if (source.channels === 1) return { leave: 'The bass of a mono track is already centred' };
    if (bassOutOfPhaseHz === 0) return { leave: 'The bass holds up on one speaker' };
    return {
      wanted: bassOutOfPhaseHz,
      because: (hz) => `Centred the bass below ${hz} Hz: it was out of phase, and would vanish on one speaker`,
    };
  },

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

const SILENT: Decision = { leave: 'The track is silent, so there is nothing to set' };

/** Starts from the Auto preset and sets each of the nine controls in turn. */
export function planAutoWash(profile: TrackProfile): WashPlan {
  const controls = { ...PRESETS.auto.base };
  const steps = CONTROL_IDS.map((control) => {
    const decision = profile.analysis.integratedLufs === null ? SILENT : RULES[control](profile);
    if ('leave' in decision) return { control, value: controls[control], changed: false, reason: decision.leave };
    const value = snapControl(control, decision.wanted);
    controls[control] = value;
    return { control, value, changed: true, reason: decision.because(value) };
  });
  return { controls, steps };
}
