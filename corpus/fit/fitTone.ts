// Writes analysis/tone/norms.ts from the recordings that recordings.tsv marks "fit".
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import type { Norms } from 'audio-engine/analysis/tone/readTone';
import { timbreOf, type Timbre } from 'audio-engine/analysis/tone/spectra';
import { TextureLog } from 'audio-engine/analysis/tone/texture';
import { ToneLog, toneSpectrum } from 'audio-engine/analysis/tone/toneLog';
import type { Content } from 'audio-engine/model/categories';

import type { Fitted } from './forecaster';
import { audioOf, publicRecordings } from './publicRecordings';
import { fitForecaster, normsOf } from './toneNorms';
import { excerpt } from '../support/faults';
import type { Decoded } from '../support/ffmpeg';

const OUTPUT = join(import.meta.dirname, '../../modules/audio-engine/src/analysis/tone/norms.ts');
/** Users bring clips too, so a longer recording is also fitted as clips of this length. */
const CLIP_SECONDS: Record<Content, number> = { music: 30, speech: 10 };

function measured({ sampleRate, channels }: Decoded, content: Content): Timbre | null {
  const [log, texture] = [new ToneLog(sampleRate), new TextureLog()];
  toneSpectrum(sampleRate, channels.length, (powers, flatness) => {
    log.add(powers);
    texture.add(powers, flatness);
  }).push(channels);
  return timbreOf(log, texture.finish(), content);
}

function timbresOf(audio: Decoded, content: Content): Timbre[] {
  const seconds = CLIP_SECONDS[content];
  const count = Math.floor(audio.channels[0].length / audio.sampleRate / seconds);
  const clips = Array.from({ length: count > 1 ? count : 0 }, (_, at) =>
    excerpt(audio, { startSeconds: at * seconds, seconds }),
  );
  return [audio, ...clips].flatMap((part) => measured(part, content) ?? []);
}

/** Frames differ in length between the families of 44.1 and 48 kHz. A network that saw each song in only one would go by that. */
const otherRate = (rate: number): number => Math.round(rate % 11_025 === 0 ? (rate * 160) / 147 : (rate * 147) / 160);

async function fitted(content: Content): Promise<Norms> {
  const recordings: Fitted[] = [];
  for (const recording of publicRecordings('fit').filter((each) => each.content === content)) {
    const own = await audioOf(recording);
    const other = await audioOf(recording, otherRate(own.sampleRate));
    recordings.push({ ...recording, timbres: [own, other].flatMap((audio) => timbresOf(audio, content)) });
  }
  return normsOf(recordings, content, fitForecaster(recordings, content));
}

const norms = { music: await fitted('music'), speech: await fitted('speech') };
const source = `// Written by corpus/fit/fitTone.ts.
import type { Norms } from './readTone';
import type { Content } from '../../model/analysis';

export const NORMS: Record<Content, Norms> = ${JSON.stringify(norms)};
`;
writeFileSync(OUTPUT, await format(source, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }));
