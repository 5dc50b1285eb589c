import type { Content } from './categories';
import type { ChainControls } from './controls';

export const PRESET_IDS = [
  'auto',
  'light-polish',
  'natural-master',
  'voice-clean',
  'social-preview',
  'deep-clean',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export interface Preset {
  name: string;
  purpose: string;
  base: ChainControls;
  forSpeech?: Partial<ChainControls>;
}

export const PRESETS: Record<PresetId, Preset> = {
  auto: {
    name: 'Auto',
    purpose: 'Measures this track and fixes only what needs it',
    base: {
      lowCutHz: 20,
      mudCutDb: 0,
      harshCutDb: 0,
      deEssDb: 0,
      compAmount: 0,
      stereoWidth: 1,
      monoBassHz: 0,
      targetLufs: -14,
      ceilingDbtp: -1,
    },
  },
  'light-polish': {
    name: 'Light Polish',
    purpose: 'A gentle finish for a mix that already sounds good',
    base: {
      lowCutHz: 25,
      mudCutDb: 1,
      harshCutDb: 1,
      deEssDb: 1,
      compAmount: 0.1,
      stereoWidth: 1,
      monoBassHz: 0,
      targetLufs: -16,
      ceilingDbtp: -1,
    },
  },
  'natural-master': {
    name: 'Natural Master',
    purpose: 'Streaming loudness that keeps the music breathing',
    base: {
      lowCutHz: 28,
      mudCutDb: 1.5,
      harshCutDb: 2,
      deEssDb: 2,
      compAmount: 0.35,
      stereoWidth: 1.05,
      monoBassHz: 100,
      targetLufs: -14,
      ceilingDbtp: -1,
    },
  },
  'voice-clean': {
    name: 'Voice Clean',
    purpose: 'Clear, even speech for podcasts and narration',
    base: {
      lowCutHz: 80,
      mudCutDb: 3,
      harshCutDb: 2,
      deEssDb: 5,
      compAmount: 0.55,
      stereoWidth: 0.8,
      monoBassHz: 150,
      targetLufs: -16,
      ceilingDbtp: -1.5,
    },
  },
  'social-preview': {
    name: 'Social Preview',
    purpose: 'As loud as released music, for clips on phone speakers',
    base: {
      lowCutHz: 45,
      mudCutDb: 2,
      harshCutDb: 2,
      deEssDb: 3,
      compAmount: 0.6,
      stereoWidth: 1,
      monoBassHz: 150,
      targetLufs: -11,
      ceilingDbtp: -1.5,
    },
    // A voice peaks far higher over its loudness than a mix does, so few reach -11 LUFS uncrushed.
    forSpeech: { targetLufs: -13, ceilingDbtp: -1 },
  },
  'deep-clean': {
    name: 'Deep Clean',
    purpose: 'Strong repair for rough or machine-generated songs',
    base: {
      lowCutHz: 40,
      mudCutDb: 4.5,
      harshCutDb: 6,
      deEssDb: 7,
      compAmount: 0.35,
      stereoWidth: 0.9,
      monoBassHz: 140,
      targetLufs: -14,
      ceilingDbtp: -1.5,
    },
  },
};

export function presetControls(id: PresetId, content: Content): ChainControls {
  return { ...PRESETS[id].base, ...(content === 'speech' && PRESETS[id].forSpeech) };
}
