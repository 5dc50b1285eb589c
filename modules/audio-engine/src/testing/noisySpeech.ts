// A stand-in for a voice, and the hum that goes under it.
import { dbToGain, powerToDb } from '../dsp/level';
import { dot } from '../dsp/statistics';

const CYCLE = 8192;

/** A wave with these harmonic amplitudes, from the first up, whose frequency follows `hzAt`. */
function harmonicWave(
  frames: number,
  sampleRate: number,
  amplitudes: number[],
  hzAt: (s: number) => number,
): Float32Array {
  const cycle = new Float32Array(CYCLE + 1).map((_, at) =>
    amplitudes.reduce(
      (sum, amplitude, below) => sum + amplitude * Math.sin((below + 1) * ((2 * Math.PI * at) / CYCLE + below)),
      0,
    ),
  );
  let place = 0;
  return new Float32Array(frames).map((_, at) => {
    place = (place + (CYCLE * hzAt(at / sampleRate)) / sampleRate) % CYCLE;
    const whole = Math.floor(place);
    return cycle[whole] + (place - whole) * (cycle[whole + 1] - cycle[whole]);
  });
}

const harmonics = (count: number, amplitudeOf: (harmonic: number) => number): number[] =>
  Array.from({ length: count }, (_, at) => amplitudeOf(at + 1));

/** In each second, three gliding syllables and then a pause from 0.6 s on. It is at about -25 dBFS. */
export function talking(seconds: number, sampleRate: number): Float32Array {
  const formants = harmonics(
    20,
    (at) => 0.1 * (Math.exp(-(((at - 3) / 2.5) ** 2)) + 0.3 * Math.exp(-(((at - 11) / 4) ** 2))),
  );
  const hzAt = (time: number): number => 140 + 25 * Math.sin(8.3 * time) + 12 * Math.sin(2.1 * time);
  return harmonicWave(seconds * sampleRate, sampleRate, formants, hzAt).map((sample, at) => {
    const time = (at / sampleRate) % 1;
    return time < 0.6 ? sample * Math.sin(5 * Math.PI * time) ** 2 : 0;
  });
}

export const HUMS = {
  pure: [1],
  falling: harmonics(8, (at) => 1 / at),
  rectified: [0, 1, 0, 0.5],
  odd: harmonics(15, (at) => (at % 2) / at),
  buzz: harmonics(60, (at) => at ** -0.3),
};

export const rmsDb = (samples: Float32Array): number => powerToDb(dot(samples, samples) / samples.length);

export interface PlantedHum {
  hz: number;
  amplitudes: number[];
  /** Its RMS level. */
  db: number;
  /** How far the frequency wanders either way, twice a minute. */
  wanderHz?: number;
}

export function mainsHum(
  frames: number,
  sampleRate: number,
  { hz, amplitudes, db, wanderHz = 0 }: PlantedHum,
): Float32Array {
  const hum = harmonicWave(frames, sampleRate, amplitudes, (time) => hz + wanderHz * Math.sin((Math.PI * time) / 15));
  const gain = dbToGain(db - rmsDb(hum));
  return hum.map((sample) => gain * sample);
}

/** The RMS level of what two signals do not share. */
export const differenceDb = (one: Float32Array, other: Float32Array): number =>
  rmsDb(one.map((sample, at) => sample - other[at]));
