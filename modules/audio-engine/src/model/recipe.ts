import type { Content } from './categories';
import { sameControls, type ChainControls, type ControlId } from './controls';
import type { PresetId } from './presets';
import { REPAIR_IDS, type RepairId } from './repairs';

/** All that makes a render or an export from its source. */
export interface Recipe {
  presetId: PresetId;
  controls: ChainControls;
  content: Content;
  /** Those that are switched on. */
  repairs: RepairId[];
}

/** A part of the chain. */
export type StageId = ControlId | RepairId;

export function sameRecipe(a: Recipe, b: Recipe): boolean {
  return (
    a.presetId === b.presetId &&
    a.content === b.content &&
    sameControls(a.controls, b.controls) &&
    REPAIR_IDS.every((id) => a.repairs.includes(id) === b.repairs.includes(id))
  );
}
