// What a wash did to the tone, by ffmpeg's filters.
import { basename } from 'node:path';

import { median } from 'audio-engine/dsp/statistics';

import { soundOf, thirdOctave, type Sound } from './washing';

const OCTAVES_HZ = [125, 250, 500, 1000, 2000, 4000, 8000];
export const THIRDS_HZ = Array.from({ length: 20 }, (_, band) => Math.round(125 * 2 ** (band / 3)));

export function bandsAt(centresHz: number[], sampleRate: number): string[] {
  return centresHz.filter((hz) => hz < 0.45 * sampleRate).map(thirdOctave);
}

export function largestMove(a: Sound, b: Sound): number {
  return Math.max(...a.levels.map((db, band) => Math.abs(db - b.levels[band])));
}

/** How far each file differs from the one before it, in any third of an octave and in loudness range. */
export async function movesBetween(
  sampleRate: number,
  ...files: string[]
): Promise<{ name: string; db: number; rangeLu: number }[]> {
  const sounds = await Promise.all(files.map((file) => soundOf(file, bandsAt(THIRDS_HZ, sampleRate))));
  return sounds.slice(1).map((sound, at) => ({
    name: basename(files[0]),
    db: largestMove(sounds[at], sound),
    rangeLu: Math.abs(sounds[at].loudnessRangeLu - sound.loudnessRangeLu),
  }));
}

/** How far the third of an octave at `hz` fell from one file to the other, against the rest of the spectrum. */
export async function takenBackDb(
  files: [string, string],
  hz: number,
  sampleRate: number,
  trim = 'anull',
): Promise<number> {
  const restHz = OCTAVES_HZ.filter((other) => Math.abs(Math.log2(other / hz)) > 1.25);
  const chains = [thirdOctave(hz), ...bandsAt(restHz, sampleRate)].map((chain) => `${trim},${chain}`);
  const [before, after] = await Promise.all(files.map((file) => soundOf(file, chains)));
  const [bandDb, ...restDb] = before.levels.map((db, at) => db - after.levels[at]);
  return bandDb - median(restDb);
}
