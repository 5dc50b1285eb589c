// Prints a new folder for AUDIO_CORPUS, in which songs and voices marked "check" stand in for the corpus's own.
import { mkdirSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';

import { publicRecordings } from './publicRecordings';
import { recordings } from '../support/recordings';

const COUNT = 16;
const SOURCES = { music: 'jamendo', speech: 'librivox', spoken: 'hometongue' };

const root = mkdtempSync(join(tmpdir(), 'held-out-'));
for (const [shelf, name] of Object.entries(SOURCES)) {
  const chosen = publicRecordings('check').filter(({ source }) => source === name);
  mkdirSync(join(root, shelf));
  chosen
    .slice(-COUNT)
    .forEach(({ file }, at) => symlinkSync(resolve(file), join(root, shelf, `${at}_${basename(file)}`)));
}
for (const shelf of ['generated', 'vocal', 'noise', 'faults'] as const) {
  symlinkSync(dirname(recordings(shelf)[0]), join(root, shelf));
}
console.log(root);
