// What lies at the bottom of the spectrum: where the wanted sound starts, rumble under it, and bass that cancels.
import { BASS_GRID, sumOver } from './bandGrid';
import type { BassLog } from './bassLog';
import { powerToDb } from '../dsp/level';
import { mean, percentile, sum } from '../dsp/statistics';
import type { Content, Traits } from '../model/analysis';
import type { Step } from './level/levelLog';

const { centresHz, edgesHz } = BASS_GRID;
/** No voice or instrument has its pitch under `never`. Up to `steady`, a sound that never rests is rumble too. */
const RUMBLE_TOP_HZ: Record<Content, { never: number; steady: number }> = {
  music: { never: 23, steady: 45 },
  speech: { never: 57, steady: 72 },
};
const AUDIBLE_RUMBLE_DB = -20;
/** Steady noise in a third of an octave has a lower quartile near 0.4 of its mean; notes and drums have far less. */
const STEADY_QUARTILE = 0.27;
/** From here up, a held bass note is as likely, so only something as even as a machine counts. */
const MACHINE = { fromHz: 36, quartile: 0.6 };
const LEAST_STEADY_FRAMES = 12;
/** Wanted content starts at the first band this near to the strongest one in the bass. */
const CONTENT_WITHIN_DB = 15;
const CANCELLING_CORRELATION = -0.3;
const CANCELLING_SHARE = 0.25;
const AUDIBLE_BASS_DB = -25;

export interface BassReading extends Pick<Traits, 'lowestContentHz' | 'rumbleDb' | 'bassOutOfPhaseHz'> {
  /** What the out-of-phase bass loses in mono. */
  monoLossDb: number;
}

/** How many bands, from the bottom, hold nothing that is wanted. */
function unwantedBands(log: BassLog, content: Content): number {
  const { never, steady } = RUMBLE_TOP_HZ[content];
  const frames = log.sample.frames();
  const isSteady = (band: number): boolean => {
    const powers = frames.map((frame) => frame[band]).filter((power) => power > 0);
    const quartile = content === 'music' && centresHz[band] > MACHINE.fromHz ? MACHINE.quartile : STEADY_QUARTILE;
    return powers.length >= LEAST_STEADY_FRAMES && percentile(powers, 0.25) > quartile * mean(powers);
  };
  // The skirt of a kick drum or a bass line can be steady too, but it keeps rising into the band above.
  const isApart = (band: number): boolean => log.powerSums[band] > log.powerSums[band + 1];
  const lastSteady = BASS_GRID.within([never, steady]).filter((band) => isSteady(band) && isApart(band));
  return Math.max(BASS_GRID.within([0, never]).length, ...lastSteady.map((band) => band + 1));
}

function cancellingBass(
  { powerSums, crossSums }: BassLog,
  from: number,
  total: number,
): Pick<BassReading, 'bassOutOfPhaseHz' | 'monoLossDb'> {
  const bass = BASS_GRID.within([centresHz[from], 224]);
  const bassPower = sumOver(powerSums, bass);
  const cancelling = bass.filter(
    (band) => crossSums[band] < CANCELLING_CORRELATION * powerSums[band] && powerSums[band] > bassPower / 100,
  );
  const power = sumOver(powerSums, cancelling);
  if (power <= CANCELLING_SHARE * bassPower || powerToDb(power / total) < AUDIBLE_BASS_DB)
    return { bassOutOfPhaseHz: 0, monoLossDb: 0 };
  // The band above may be only partly out of phase.
  let top = cancelling[cancelling.length - 1];
  while (top + 1 < BASS_GRID.count && crossSums[top + 1] < 0) top++;
  const kept = (1 + sumOver(crossSums, cancelling) / power) / 2;
  return { bassOutOfPhaseHz: Math.round(edgesHz[top + 1]), monoLossDb: -powerToDb(Math.max(kept, 1e-4)) };
}

/** The track's sums without the bands under `hz`, so that bass out of phase does not pass for a wide image. */
export function withoutBass(total: Step, { powerSums, crossSums, frames }: BassLog, hz: number): Step {
  const bands = BASS_GRID.within([0, hz]);
  const perChannel = (sums: Float64Array): number => (total.frames * sumOver(sums, bands)) / (2 * frames);
  return {
    ...total,
    leftEnergy: total.leftEnergy - perChannel(powerSums),
    rightEnergy: total.rightEnergy - perChannel(powerSums),
    product: total.product - perChannel(crossSums),
  };
}

/** `trackPower` is the whole signal's mean square, added over the channels. */
export function readBass(log: BassLog, trackPower: number, content: Content): BassReading {
  const { powerSums } = log;
  const total = Math.max(trackPower * log.frames, sum(powerSums));
  const unwanted = unwantedBands(log, content);
  const rumbleDb = powerToDb(sum(powerSums.subarray(0, unwanted)) / total);
  const hasRumble = rumbleDb > AUDIBLE_RUMBLE_DB;
  // Rumble has a skirt of its own, which falls until the wanted sound takes over.
  let first = unwanted;
  while (
    hasRumble &&
    centresHz[first] < 1.5 * RUMBLE_TOP_HZ[content].steady &&
    powerSums[first + 1] < powerSums[first] / 1.5 &&
    powerSums[first] < powerSums[first - 1]
  )
    first++;
  const floor = Math.max(...powerSums.subarray(first)) * 10 ** (-CONTENT_WITHIN_DB / 10);
  while (powerSums[first] < floor) first++;
  return {
    lowestContentHz: Math.round(edgesHz[first]),
    rumbleDb: hasRumble ? rumbleDb : null,
    ...cancellingBass(log, unwanted, total),
  };
}
