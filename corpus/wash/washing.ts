// Washes audio with the real engine, and reads the result with ffmpeg.
import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { profileOf, recipeFor, type ChainControls, type RenderResult, type TrackReport } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { middle, saveFloatWav } from '../support/faults';
import { decode, type Decoded } from '../support/ffmpeg';
import { scratchFolder } from '../support/recordings';

export const engine = createNodeEngine();
const folder = scratchFolder();
const made: string[] = [];
const middles = new Map<string, Decoded>();
let count = 0;

export function newFile(): string {
  made.push(join(folder, `${count++}.wav`));
  // A full run writes gigabytes, and no test looks further back than this.
  if (made.length > 16) rmSync(made.shift()!, { force: true });
  return made.at(-1)!;
}

export function saved(audio: Decoded): string {
  const file = newFile();
  saveFloatWav(file, audio);
  return file;
}

/** Up to `seconds` from the middle. */
export async function middleOf(file: string, seconds = 30): Promise<Decoded> {
  const known = middles.get(`${seconds} ${file}`);
  if (known) return known;
  const { sampleRate, channels } = middle(await decode(file), seconds);
  // Copied, so that the rest of the recording is not kept too.
  const copy = { sampleRate, channels: channels.map((part) => part.slice()) };
  middles.set(`${seconds} ${file}`, copy);
  return copy;
}

export const analyzed = (file: string): Promise<TrackReport> => engine.analyze(file, {});

export interface Washed {
  output: string;
  controls: ChainControls;
  result: RenderResult;
}

/** Auto Wash, unless `chosen` gives the controls. */
export async function washed(file: string, chosen?: ChainControls, report?: TrackReport): Promise<Washed> {
  const profile = profileOf(report ?? (await analyzed(file)));
  const recipe = recipeFor(profile);
  const controls = chosen ?? recipe.controls;
  const output = newFile();
  return { output, controls, result: await engine.render(file, { profile, ...recipe, controls, output }) };
}

export interface Sound {
  lufs: number;
  loudnessRangeLu: number;
  /** The RMS level after each filter chain, against the loudness, so that two files compare level-matched. */
  levels: number[];
}

export async function soundOf(file: string, chains: string[]): Promise<Sound> {
  const stats = 'measure_perchannel=none:measure_overall=RMS_level';
  const branches = chains.map((chain, at) => `[b${at}]${chain},astats@b${at}=${stats},anullsink`);
  const split = `asplit=${chains.length + 1}[all]${chains.map((_, at) => `[b${at}]`).join('')}`;
  // Long frames, since ffmpeg spends more on handing a short one to twenty filters than on filtering it.
  const graph = [`asetnsamples=65536:p=0,aformat=dblp,${split}`, ...branches, '[all]ebur128=framelog=verbose'].join(
    ';',
  );
  const args = [
    '-nostdin',
    '-i',
    file,
    '-vn',
    '-filter_complex_threads',
    '1',
    '-filter_complex',
    graph,
    '-f',
    'null',
    '-',
  ];
  const { stderr } = await promisify(execFile)('ffmpeg', args);
  const last = (label: string): number =>
    Number([...stderr.matchAll(new RegExp(`${label}: +(-?[\\d.]+)`, 'g'))].at(-1)?.[1] ?? -Infinity);
  const lufs = last(' I');
  return {
    lufs,
    loudnessRangeLu: last(' LRA'),
    levels: chains.map((_, at) => last(`astats@b${at} .*RMS level dB`) - lufs),
  };
}

/** A filter chain that keeps about a third of an octave. A low one is read at a low rate, which is much quicker. */
export function thirdOctave(hz: number): string {
  const slowed = hz <= 1600 ? [`aresample=${300 * Math.ceil(hz / 30)}:filter_size=8`] : [];
  return [...slowed, ...new Array(2).fill(`bandpass=f=${hz}:t=q:w=2.8`)].join(',');
}

export const between = (lowHz: number, highHz: number): string =>
  [`highpass=${lowHz}`, `highpass=${lowHz}`, `lowpass=${highHz}`, `lowpass=${highHz}`].join(',');
