// Prints a new folder for AUDIO_CORPUS, in which songs and voices marked "check" stand in for the corpus's own.
import { mkdirSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';

import { publicRecordings } from './publicRecordings';
import { recordings } from '../support/recordings';

const COUNT = 16;
/** Whole songs, and voices with no noise of their own. */
const SOURCES = { music: ['jamendo', 'ultrastar'], speech: ['librivox'], spoken: ['hometongue'] };

const root = mkdtempSync(join(tmpdir(), 'held-out-'));
for (const [shelf, sources] of Object.entries(SOURCES)) {
  const chosen = publicRecordings('check').filter(({ source }) => sources.includes(source));
  mkdirSync(join(root, shelf));
  for (const { file } of chosen.slice(-COUNT)) symlinkSync(resolve(file), join(root, shelf, basename(file)));
}
for (const shelf of ['generated', 'vocal', 'noise', 'faults'] as const) {
  symlinkSync(dirname(recordings(shelf)[0]), join(root, shelf));
}
console.log(root);
