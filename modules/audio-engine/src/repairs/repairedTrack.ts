import { remixed } from './channels';
import { declipped } from './clipping';
import { removeHum } from './hum/removeHum';
import { levelled } from './levelling';
import { reduceNoise } from './noise/reduceNoise';
import { easePassages } from './passages';
import { depopped } from './pops';
import type { Repair } from './repair';
import type { Track } from '../formats/track';
import type { MasterRequest } from '../model/render';
import { repairsFor, type RepairId } from '../model/repairs';

const STAGES: Record<RepairId, Repair> = {
  clipping: declipped,
  channels: remixed,
  hum: removeHum,
  pops: depopped,
  noise: reduceNoise,
  levelling: levelled,
  passages: easePassages,
};

/** The source through each repair that is switched on and has something to treat, in signal order. */
export function repairedTrack(source: Track, request: MasterRequest): Track {
  return repairsFor(request.profile)
    .filter((id) => request.repairs.includes(id))
    .reduce((track, id) => STAGES[id](track, request), source);
}
