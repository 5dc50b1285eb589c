// The public recordings that the tonal norms are fitted to and checked on. sources.tsv credits their makers.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { Content } from 'audio-engine/model/categories';

import { decode, ffmpeg, type Decoded } from '../support/ffmpeg';
import { scratchFolder } from '../support/recordings';

export interface PublicRecording {
  source: string;
  /** "song", "generated", "instrumental" or "voice". */
  kind: string;
  content: Content;
  /** Recordings of one maker share it, so that they are left out of a fit together. */
  group: string;
  /** How many times it counts in a fit. */
  times: number;
  /** A name that starts with ".*" is a pattern, for short clips that are joined. */
  file: string;
}

function rowsOf(table: string): string[][] {
  const [, ...lines] = readFileSync(join(import.meta.dirname, table), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => line.split('\t'));
}

/** The command's argument is a folder with each source checked out or unpacked, under its repository's or package's name. */
export function publicRecordings(use: 'fit' | 'check'): PublicRecording[] {
  const [folder] = process.argv.slice(2);
  if (!folder || !existsSync(folder)) throw new Error('Name the folder that holds the checkouts of sources.tsv.');
  const sources = rowsOf('sources.tsv');
  return rowsOf('recordings.tsv')
    .filter((row) => row[0] === use)
    .map(([, source, path]) => {
      const [, kind, times, origin] = sources.find(([name]) => name === source)!;
      const file = join(folder, basename(origin.split('@')[0]), path);
      const group = origin.startsWith('Debian/') ? source : path;
      return { source, kind, group, times: Number(times), content: kind === 'voice' ? 'speech' : 'music', file };
    });
}

async function joined(pattern: string): Promise<string> {
  const clips = readdirSync(dirname(pattern)).filter((name) => name.match(basename(pattern)));
  const inputs = clips.sort().flatMap((name) => ['-i', join(dirname(pattern), name)]);
  const file = join(scratchFolder(), 'joined.wav');
  await ffmpeg(...inputs, '-filter_complex', `concat=n=${clips.length}:v=0:a=1`, file);
  return file;
}

/** A minute says all about a voice, while a song has parts. It is at its own rate, unless one is given. */
export async function audioOf({ file, content }: PublicRecording, sampleRate?: number): Promise<Decoded> {
  const whole = basename(file).startsWith('.*') ? await joined(file) : file;
  const trim = `atrim=end=${content === 'speech' ? 60 : 240}`;
  return sampleRate ? { ...(await decode(whole, `${trim},aresample=${sampleRate}`)), sampleRate } : decode(whole, trim);
}
