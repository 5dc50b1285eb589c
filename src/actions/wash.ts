// Each resolves when the project has finished rendering, has failed, or has been cancelled.
import type { ProjectState, ProjectView } from '@/src/storage/records';
import { sameControls, type ChainControls, type Content, type ControlId, type PresetId } from 'audio-engine';

import { askProject } from './jobs/runJobs';
import { chainWith, presetChain } from './rules/chain';
import { askForContent, askForSetup } from './rules/requests';

/** What a control's reset goes back to. */
export function restingControls({ project, report }: ProjectView): ChainControls {
  return presetChain(project.presetId, report).controls;
}

export function choosePreset(id: string, presetId: PresetId): Promise<void> {
  return askProject(id, (state) =>
    askForSetup(state, { presetId, chain: presetChain(presetId, state.report) }, presetId === 'auto'),
  );
}

export function autoWash(id: string): Promise<void> {
  return choosePreset(id, 'auto');
}

function withControl(state: ProjectState, control: ControlId, value: number): ProjectState {
  if (!Number.isFinite(value)) return state;
  const chain = chainWith(state, control, value);
  if (sameControls(chain.controls, state.chain.controls)) return state;
  return askForSetup(state, { presetId: state.project.presetId, chain }, false);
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
