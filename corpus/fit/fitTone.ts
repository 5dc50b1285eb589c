// Writes analysis/tone/norms.ts from the recordings that recordings.tsv marks "fit", and reports on the others too.
// Its argument is a folder with a checkout of each repository in that list, under the repository's name.
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { ToneLog } from 'audio-engine/analysis/tone/toneLog';
import { CONTENTS, type Content } from 'audio-engine/model/categories';

import { fitNorms, fitPassageRiseDb, measure, tally, type Measured } from './toneNorms';
import { decode } from '../support/ffmpeg';

const USES = ['fit', 'report'];
const OUTPUT = join(import.meta.dirname, '../../modules/audio-engine/src/analysis/tone/norms.ts');
/** A minute says all about a voice, while a song has parts. */
const FILTERS: Record<Content, string> = { music: 'anull', speech: 'atrim=end=60' };

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds the repositories of corpus/fit/recordings.tsv.');

const recordings: (Measured & { use: string })[] = [];
for (const line of readFileSync(join(import.meta.dirname, 'recordings.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)) {
  const [use, content, github, path] = line.split('\t') as [string, Content, string, string];
  const { sampleRate, channels } = await decode(join(folder, basename(github.split('@')[0]), path), FILTERS[content]);
  const log = new ToneLog(sampleRate, channels.length);
  log.spectrum.push(channels);
  recordings.push({ use, ...measure(log, content) });
}
const chosen = (use: string, content: Content): Measured[] =>
  recordings.filter((recording) => recording.use === use && recording.content === content);

const norms = { music: fitNorms(chosen('fit', 'music'), 'music'), speech: fitNorms(chosen('fit', 'speech'), 'speech') };
const passageRiseDb = fitPassageRiseDb(chosen('fit', 'music'));
const source = `// Written by corpus/fit/fitTone.ts.
import type { Norm } from './readTone';
import type { ToneKind } from './schema';
import type { Content } from '../../model/analysis';

export const NORMS: Record<Content, Record<ToneKind, Norm>> = ${JSON.stringify(norms)};

/** How far a passage of a good recording may stand over the rest of it. */
export const NORMAL_PASSAGE_RISE_DB = ${passageRiseDb};
`;
writeFileSync(OUTPUT, await format(source, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }));

const rows = CONTENTS.flatMap((content) =>
  USES.map((use) => ({ content, use, ...tally(chosen(use, content), norms[content], passageRiseDb) })),
);
console.table(rows);
