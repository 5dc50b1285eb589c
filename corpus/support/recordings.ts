// The folder of real audio that the corpus tests, browser tests and benchmarks read.
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import { seededRandom } from 'audio-engine/dsp/random';

const root = resolve(process.env.AUDIO_CORPUS ?? join(import.meta.dirname, '../../../shared/audio'));

export type Shelf = 'music' | 'speech' | 'generated' | 'spoken' | 'vocal' | 'noise' | 'formats' | 'faults';

export function recordings(shelf: Shelf): string[] {
  const folder = join(root, shelf);
  if (!existsSync(folder)) throw new Error(`${folder} is missing. Set AUDIO_CORPUS to the folder that holds it.`);
  return readdirSync(folder)
    .filter((name) => !name.endsWith('.tsv'))
    .sort()
    .map((name) => join(folder, name));
}

/** One file, as "faults/stale.wav". */
export function recording(path: `${Shelf}/${string}`): string {
  return join(root, path);
}

/** Recordings with no known fault. */
export function cleanRecordings(shelf: 'music' | 'speech'): string[] {
  return recordings(shelf).filter((file) => !/^(demo|noisy)_/.test(basename(file)));
}

/** A seeded choice of `count` cases, or all of them when CORPUS_FULL is set. */
export function sampleOf<Case>(cases: readonly Case[], count: number, seed: number): Case[] {
  if (process.env.CORPUS_FULL) return [...cases];
  const random = seededRandom(seed);
  return cases
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({ item }) => item);
}

let scratchRoot: string | undefined;

/** An empty folder that goes when the process ends. */
export function scratchFolder(): string {
  if (!scratchRoot) {
    const made = mkdtempSync(join(tmpdir(), 'audio-cleanup-'));
    process.once('exit', () => rmSync(made, { recursive: true, force: true }));
    scratchRoot = made;
  }
  return mkdtempSync(join(scratchRoot, 'case-'));
}
