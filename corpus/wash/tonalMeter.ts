// What a wash did to the tone, by ffmpeg's filters.
import { median } from 'audio-engine/dsp/statistics';

import { soundOf, thirdOctave } from './washing';

const OCTAVES_HZ = [125, 250, 500, 1000, 2000, 4000, 8000];

export function bandsAt(centresHz: number[], sampleRate: number): string[] {
  return centresHz.filter((hz) => hz < 0.45 * sampleRate).map(thirdOctave);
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
