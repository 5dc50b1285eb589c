import { BASS_GRID, sumOver, TONE_GRID } from './bandGrid';
import type { BassLog } from './bassLog';
import { powerToDb } from '../dsp/level';
import type { Spectrum } from '../model/analysis';
import type { ToneLog } from './tone/toneLog';

const CENTRES_HZ = [
  20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600, 2000, 2500, 3150,
  4000, 5000, 6300, 8000, 10000, 12500, 16000, 20000,
];
/** Up to here the long frames resolve a third of an octave better. */
const BASS_TOP_HZ = 200;
const FLOOR_DB = -120;
const HALF_BAND = 2 ** (1 / 6);

/** `audibleShare` is how much of the track's length is not silence. */
export function averageSpectrum(
  tone: ToneLog,
  bass: BassLog,
  sampleRate: number,
  channels: number,
  audibleShare: number,
): Spectrum {
  const centresHz = CENTRES_HZ.filter((hz) => hz < sampleRate / 2);
  const levelsDb = centresHz.map((hz) => {
    const range = [hz / HALF_BAND, hz * HALF_BAND] as const;
    const power =
      hz <= BASS_TOP_HZ
        ? sumOver(bass.powerSums, BASS_GRID.within(range)) / bass.frames
        : sumOver(tone.powerSums, TONE_GRID.within(range)) / tone.voicePowers.length;
    return power > 0 && audibleShare > 0 ? Math.max(FLOOR_DB, powerToDb(power / channels / audibleShare)) : FLOOR_DB;
  });
  return { centresHz, levelsDb };
}
