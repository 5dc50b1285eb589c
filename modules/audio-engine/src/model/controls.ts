import { formatLevel } from './wording';
import { clamp } from '../dsp/level';

export interface ControlSpec {
  label: string;
  /** What moving it does, for someone who has never mastered anything. */
  hint: string;
  unit: 'Hz' | 'dB' | 'LUFS' | 'dBTP' | '%';
  min: number;
  max: number;
  step: number;
}

/** The nine controls, in the order that Auto Wash tunes them. A `%` control is stored as a fraction. */
export const CONTROLS = {
  lowCutHz: { label: 'Low cut', hint: 'Removes rumble below this pitch', unit: 'Hz', min: 20, max: 150, step: 1 },
  mudCutDb: { label: 'Mud cut', hint: 'Clears thick, boxy low mids', unit: 'dB', min: 0, max: 8, step: 0.1 },
  harshCutDb: {
    label: 'Harshness cut',
    hint: 'Smooths piercing or brittle highs',
    unit: 'dB',
    min: 0,
    max: 8,
    step: 0.1,
  },
  deEssDb: { label: 'De-esser', hint: 'Tames sharp S and T sounds', unit: 'dB', min: 0, max: 10, step: 0.1 },
  compAmount: { label: 'Compression', hint: 'Evens out loud and quiet parts', unit: '%', min: 0, max: 1, step: 0.01 },
  stereoWidth: {
    label: 'Stereo width',
    hint: 'Narrows or widens the image',
    unit: '%',
    min: 0.5,
    max: 1.5,
    step: 0.01,
  },
  monoBassHz: { label: 'Mono bass', hint: 'Centres the bass below this pitch', unit: 'Hz', min: 0, max: 200, step: 1 },
  targetLufs: {
    label: 'Loudness',
    hint: 'How loud the finished track plays',
    unit: 'LUFS',
    min: -23,
    max: -9,
    step: 0.1,
  },
  ceilingDbtp: {
    label: 'Peak ceiling',
    hint: 'The highest that any peak may reach',
    unit: 'dBTP',
    min: -2,
    max: -0.1,
    step: 0.1,
  },
} as const satisfies Record<string, ControlSpec>;

export type ControlId = keyof typeof CONTROLS;
export type ChainControls = Record<ControlId, number>;

export const CONTROL_IDS = Object.keys(CONTROLS) as ControlId[];

export function isControlId(name: string): name is ControlId {
  return (CONTROL_IDS as string[]).includes(name);
}

/** The nearest value that the control can hold. */
export function snapControl(id: ControlId, value: number): number {
  const { min, max, step } = CONTROLS[id];
  return Number((Math.round(clamp(value, min, max) / step) * step).toFixed(2));
}

export function sameControls(a: ChainControls, b: ChainControls): boolean {
  return CONTROL_IDS.every((id) => a[id] === b[id]);
}

export function formatControl(id: ControlId, value: number): string {
  const { unit, step } = CONTROLS[id];
  return unit === '%' ? `${Math.round(value * 100)}%` : formatLevel(value, unit, step < 1 ? 1 : 0);
}
