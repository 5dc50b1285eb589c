import { removeHum } from './hum/removeHum';
import { reduceNoise } from './noise/reduceNoise';
import { easePassages } from './passages';
import type { Repair } from './repair';
import type { Track } from '../formats/track';
import type { MasterRequest } from '../model/render';
import { repairsFor, type RepairId } from '../model/repairs';

const STAGES: Partial<Record<RepairId, Repair>> = { hum: removeHum, noise: reduceNoise, passages: easePassages };

/** The source through each repair that is switched on and has something to treat, in signal order. */
export function repairedTrack(source: Track, request: MasterRequest): Track {
  return repairsFor(request.profile)
    .filter((id) => request.repairs.includes(id))
    .reduce((track, id) => STAGES[id]?.(track, request) ?? track, source);
}
