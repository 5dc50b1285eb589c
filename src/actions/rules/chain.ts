import type { ChainSettings, ProjectView } from '@/src/storage/records';
import { planAutoWash, PRESETS, sameControls, snapControl } from 'audio-engine';
import type { ControlId, PresetId, TrackProfile } from 'audio-engine';

/** A preset's controls. Auto's are tuned to the track once that has been analyzed. */
export function presetChain(presetId: PresetId, profile: TrackProfile | null): ChainSettings {
  if (presetId !== 'auto') return { source: 'preset', controls: PRESETS[presetId].base };
  return { source: 'auto', controls: profile ? planAutoWash(profile).controls : PRESETS.auto.base };
}

/** Controls that match the preset again count as the preset's. */
export function chainWith({ project, report, chain }: ProjectView, control: ControlId, value: number): ChainSettings {
  const controls = { ...chain.controls, [control]: snapControl(control, value) };
  const resting = presetChain(project.presetId, report);
  return sameControls(controls, resting.controls) ? resting : { source: 'manual', controls };
}
