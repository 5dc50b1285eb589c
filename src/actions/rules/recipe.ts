// From what the user has chosen to the recipe that a render or an export is made by.
import type { ChainSettings, ProjectView, Setup } from '@/src/storage/records';
import { PRESETS, profileOf, recipeFor, repairsFor, sameControls, sameRecipe, snapControl } from 'audio-engine';
import type { ControlId, MasterRequest, PresetId, Recipe, TrackProfile } from 'audio-engine';

/** A preset's controls, which suit the track once that has been analyzed. */
export function presetChain(presetId: PresetId, profile: TrackProfile | null): ChainSettings {
  const controls = profile ? recipeFor(profile, presetId).controls : PRESETS[presetId].base;
  return { source: presetId === 'auto' ? 'auto' : 'preset', controls };
}

/** Controls that match the preset again count as the preset's. */
export function chainWith({ project, report, chain }: ProjectView, control: ControlId, value: number): ChainSettings {
  const controls = { ...chain.controls, [control]: snapControl(control, value) };
  const resting = presetChain(project.presetId, report);
  return sameControls(controls, resting.controls) ? resting : { source: 'manual', controls };
}

export function setupOf({ project, chain, correction, repairSwitches, handSet }: ProjectView): Setup {
  return { presetId: project.presetId, chain, correction, repairSwitches, handSet };
}

/** Gives the very object that the project has, where nothing in it has changed. */
export function recipeOf({ project, report, chain, repairSwitches, recipe }: ProjectView): Recipe | null {
  if (!report) return null;
  const repairs = repairsFor(report).filter((id) => repairSwitches.switched[id] ?? repairSwitches.byDefault);
  const wanted = { presetId: project.presetId, controls: chain.controls, content: report.content, repairs };
  return recipe && sameRecipe(recipe, wanted) ? recipe : wanted;
}

/** Whether a render or an export was made by all that the project asks for now. */
export function isCurrent({ recipe }: Pick<ProjectView, 'recipe'>, result: { recipe: Recipe | null }): boolean {
  return recipe !== null && result.recipe !== null && sameRecipe(recipe, result.recipe);
}

export function masterRequest(report: TrackProfile, { presetId, controls, repairs }: Recipe): MasterRequest {
  return { profile: profileOf(report), presetId, controls, repairs };
}
