// Writes analysis/tone/norms.ts from the recordings that recordings.tsv marks "fit".
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { timbreOf, type Timbre } from 'audio-engine/analysis/tone/spectra';
import { ToneLog, toneSpectrum } from 'audio-engine/analysis/tone/toneLog';
import type { Content } from 'audio-engine/model/categories';

import type { Weighted } from './colourModel';
import { audioOf, publicRecordings } from './publicRecordings';
import { fitNorms } from './toneNorms';
import { middle } from '../support/faults';
import type { Decoded } from '../support/ffmpeg';

const OUTPUT = join(import.meta.dirname, '../../modules/audio-engine/src/analysis/tone/norms.ts');
/** Users bring clips too, so a recording over twice this long is also fitted as one. */
const CLIP_SECONDS: Record<Content, number> = { music: 30, speech: 10 };

function measured({ sampleRate, channels }: Decoded, content: Content): Timbre {
  const log = new ToneLog(sampleRate);
  toneSpectrum(sampleRate, channels.length, (powers) => log.add(powers)).push(channels);
  const timbre = timbreOf(log, content);
  if (!timbre) throw new Error('A recording is silent.');
  return timbre;
}

async function timbresOf(content: Content): Promise<Weighted[]> {
  const timbres: { source: string; timbre: Timbre }[] = [];
  for (const recording of publicRecordings('fit').filter((each) => each.content === content)) {
    const audio = await audioOf(recording);
    const isLong = audio.channels[0].length > 2 * CLIP_SECONDS[content] * audio.sampleRate;
    for (const part of isLong ? [audio, middle(audio, CLIP_SECONDS[content])] : [audio])
      timbres.push({ source: recording.source, timbre: measured(part, content) });
  }
  // A source counts by the root of its size, so that the largest does not decide alone.
  const sizeOf = (source: string): number => timbres.filter((other) => other.source === source).length;
  return timbres.map(({ source, timbre }) => ({ timbre, weight: 1 / Math.sqrt(sizeOf(source)) }));
}

const norms = {
  music: fitNorms(await timbresOf('music'), 'music'),
  speech: fitNorms(await timbresOf('speech'), 'speech'),
};
const source = `// Written by corpus/fit/fitTone.ts.
import type { Norms } from './readTone';
import type { Content } from '../../model/analysis';

export const NORMS: Record<Content, Norms> = ${JSON.stringify(norms)};
`;
writeFileSync(OUTPUT, await format(source, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }));
