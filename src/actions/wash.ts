// Each resolves when the project has finished rendering, has failed, or has been cancelled.
import type { ProjectState, ProjectView } from '@/src/storage/records';
import {
  sameControls,
  type ChainControls,
  type Content,
  type ControlId,
  type PresetId,
  type RepairId,
} from 'audio-engine';

import { askProject } from './jobs/runJobs';
import { chainWith, presetChain } from './rules/recipe';
import { askForChain, askForContent, askForPreset, askForRepair } from './rules/requests';

/** What a control's reset goes back to. */
export function restingControls({ project, report }: ProjectView): ChainControls {
  return presetChain(project.presetId, report).controls;
}

export function choosePreset(id: string, presetId: PresetId): Promise<void> {
  return askProject(id, (state) => askForPreset(state, presetId));
}

/** Brings back the hand-set sliders that a preset or Re-tune replaced. */
export function undoPreset(id: string): Promise<void> {
  return askProject(id, (state) => {
    const { handSet } = state;
    return handSet ? askForChain(state, { source: 'manual', controls: handSet.controls }, handSet.presetId) : state;
  });
}

export function autoWash(id: string): Promise<void> {
  return choosePreset(id, 'auto');
}

function withControl(state: ProjectState, control: ControlId, value: number): ProjectState {
  if (!Number.isFinite(value)) return state;
  const chain = chainWith(state, control, value);
  if (sameControls(chain.controls, state.chain.controls)) return state;
  return askForChain(state, chain);
}

export function changeControl(id: string, control: ControlId, value: number): Promise<void> {
  return askProject(id, (state) => withControl(state, control, value));
}

export function resetControl(id: string, control: ControlId): Promise<void> {
  return askProject(id, (state) => withControl(state, control, restingControls(state)[control]));
}

/** Analyzes the track again as music or speech, and then renders it again if it had been rendered. */
export function correctContent(id: string, content: Content): Promise<void> {
  return askProject(id, (state) => askForContent(state, content));
}

/** The switch belongs to the project, so it holds under every preset. */
export function setRepair(id: string, repair: RepairId, isOn: boolean): Promise<void> {
  return askProject(id, (state) => askForRepair(state, repair, isOn));
}
