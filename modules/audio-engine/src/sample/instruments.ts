import { filtered } from '../dsp/filtered';
import { bandPass, highPass, highShelf, type FilterShape } from '../dsp/filterShape';
import { seededRandom } from '../dsp/random';

export const SAMPLE_RATE = 44100;

/** A pitched sound as a sum of harmonics that die away. Times are in seconds. */
export interface Timbre {
  harmonics: number;
  levelOf(harmonic: number): number;
  lifeOf(harmonic: number): number;
  attack: number;
  release: number;
}

export const KEYS: Timbre = {
  harmonics: 9,
  levelOf: (harmonic) => (harmonic === 7 ? 0.12 : harmonic ** -1.4),
  lifeOf: (harmonic) => 1.8 / harmonic ** 0.8,
  attack: 0.004,
  release: 0.15,
};

export const PAD: Timbre = {
  harmonics: 8,
  levelOf: (harmonic) => harmonic ** -1.3,
  lifeOf: () => 8,
  attack: 0.3,
  release: 0.5,
};

export const BASS: Timbre = {
  harmonics: 8,
  levelOf: (harmonic) => harmonic ** -1.2,
  lifeOf: (harmonic) => 1.6 / harmonic ** 0.7,
  attack: 0.006,
  release: 0.05,
};

export const LEAD: Timbre = {
  harmonics: 10,
  levelOf: (harmonic) => (harmonic % 2 ? 1 : 0.7) / harmonic,
  lifeOf: (harmonic) => 1.4 / Math.sqrt(harmonic),
  attack: 0.008,
  release: 0.12,
};

export function framesIn(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** A dying sine obeys a two-term recurrence, which is far cheaper than `Math.sin`. */
function addRinging(sound: Float32Array, hz: number, level: number, life: number): void {
  const turn = (2 * Math.PI * hz) / SAMPLE_RATE;
  const fade = Math.exp(-1 / (life * SAMPLE_RATE));
  const feedback = 2 * fade * Math.cos(turn);
  let previous = 0;
  let current = level * fade * Math.sin(turn);
  for (let at = 1; at < sound.length; at++) {
    sound[at] += current;
    const next = feedback * current - fade * fade * previous;
    previous = current;
    current = next;
  }
}

export function tone(timbre: Timbre, pitch: number, seconds: number): Float32Array {
  const hz = 440 * 2 ** ((pitch - 69) / 12);
  const sound = new Float32Array(framesIn(seconds + timbre.release));
  for (let harmonic = 1; harmonic <= timbre.harmonics; harmonic++)
    addRinging(sound, harmonic * hz, timbre.levelOf(harmonic), timbre.lifeOf(harmonic));
  const attack = framesIn(timbre.attack);
  const release = framesIn(timbre.release);
  for (let at = 0; at < attack; at++) sound[at] *= at / attack;
  for (let at = 0; at < release; at++) sound[sound.length - 1 - at] *= (at / release) ** 2;
  return sound;
}

/** Long enough for the sound to fall by 60 dB. */
function decaying(life: number, wave: (seconds: number) => number): Float32Array {
  return new Float32Array(framesIn(7 * life)).map(
    (_, at) => wave(at / SAMPLE_RATE) * Math.exp(-at / SAMPLE_RATE / life),
  );
}

function hiss(life: number, seed: number, colour: FilterShape[]): Float32Array {
  const random = seededRandom(seed);
  const noise = decaying(life, () => 2 * random() - 1);
  return filtered(noise, colour);
}

/** Its pitch falls from 160 to 50 Hz. */
export function kick(): Float32Array {
  return decaying(0.09, (seconds) => Math.sin(2 * Math.PI * (50 * seconds + 2.2 * (1 - Math.exp(-seconds / 0.02)))));
}

export function snare(): Float32Array {
  const sound = hiss(0.07, 1, [bandPass({ centreHz: 2800, widthOctaves: 2.5 }, SAMPLE_RATE)]);
  addRinging(sound, 185, 0.5, 0.05);
  addRinging(sound, 330, 0.25, 0.035);
  return sound;
}

export function hat(): Float32Array {
  return hiss(0.03, 2, [highPass(7500, SAMPLE_RATE), highShelf(14000, -9, SAMPLE_RATE)]);
}

export function cymbal(): Float32Array {
  return hiss(0.55, 3, [highPass(3500, SAMPLE_RATE), highShelf(9000, -10, SAMPLE_RATE)]);
}
