// What the command does, through the same engine calls and rules as the app.
import { lstat, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';

import type { WashOptions } from './options';
import { planExport } from '../export/plan';
import { suggestedTags } from '../export/tags';
import type { MasteredResult } from '../faults/diagnosis';
import { profileOf, type TrackReport } from '../model/analysis';
import type { AudioEngine, JobOptions } from '../model/engine';
import type { EncodeResult, Verification } from '../model/export';
import { presetControls } from '../model/presets';
import type { Recipe } from '../model/recipe';
import type { TuningStep } from '../model/render';
import { exportAndVerify, verifyExport } from '../verify/verifyExport';
import { planAutoWash, recipeFor } from '../wash/plan';

export interface Washed {
  recipe: Recipe;
  /** The written file, analyzed as the source was; `null` where it cannot be read back. */
  result: MasteredResult | null;
  /** Auto Wash's reasons, for the controls that --set left alone. */
  steps: TuningStep[];
  encoded: EncodeResult;
}

/** Each part is there if the command got that far. */
export interface Outcome {
  report?: TrackReport;
  washed?: Washed;
  verification?: Verification;
  timingsMs?: { analyze: number; total: number };
}

async function verifyOnly(
  engine: AudioEngine,
  sourceFile: string,
  { input, preset, overrides, choices, tags }: WashOptions,
  job: JobOptions,
): Promise<Outcome> {
  // Only decoding gives every source's exact length, and a preset's target can depend on its content.
  const { source, content } = await engine.analyze(sourceFile, {}, job).catch((cause: Error) => {
    throw new Error(`--verify-against: ${cause.message}`, { cause });
  });
  const { ceilingDbtp, targetLufs } = { ...presetControls(preset, content), ...overrides };
  // Auto Wash picks its target by content, so an existing file is held to a target only where one is named.
  const isTargetKnown = preset !== 'auto' || 'targetLufs' in overrides;
  const request = {
    sourceFile,
    source,
    plan: planExport(source, choices),
    ceilingDbtp,
    targetLufs: isTargetKnown ? targetLufs : null,
    metadata: { title: '', artist: '', explicit: false, aiNote: '', ...tags },
  };
  return { verification: await verifyExport(engine, input, request, job) };
}

async function washTo(
  engine: AudioEngine,
  output: string,
  report: TrackReport,
  { input, preset, overrides, repairsOff, choices, tags }: WashOptions,
  job: JobOptions,
): Promise<Outcome> {
  const profile = profileOf(report);
  const { source } = profile;
  const usual = recipeFor(profile, preset);
  const repairs = usual.repairs.filter((id) => !repairsOff.includes(id));
  const recipe = { ...usual, controls: { ...usual.controls, ...overrides }, repairs };
  const metadata = { ...suggestedTags(source.tags, parse(input).name), ...tags };
  const request = { profile, ...recipe, ...choices, metadata, output };
  const { encoded, verification, after } = await exportAndVerify(engine, input, request, { ...job, analyzes: true });
  const steps = preset === 'auto' ? planAutoWash(profile).steps.filter(({ control }) => !(control in overrides)) : [];
  return { washed: { recipe, result: after ? { ...encoded, recipe, after } : null, steps, encoded }, verification };
}

async function inScratchFolder<Result>(work: (output: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'wash-'));
  return work(join(folder, 'export')).finally(() => rm(folder, { recursive: true, force: true }));
}

export async function runJob(engine: AudioEngine, options: WashOptions, job: JobOptions): Promise<Outcome> {
  const { input, out, analyzeOnly, verifyAgainst } = options;
  if (verifyAgainst) return verifyOnly(engine, verifyAgainst, options, job);
  // The writer refuses too, but only once the work is done.
  if (out && !analyzeOnly && (await lstat(out).catch(() => null))) {
    throw new Error(`--out ${out === input ? 'is the input file' : 'exists already'}, and wash never replaces a file.`);
  }
  const start = performance.now();
  const elapsedMs = (): number => Math.round(performance.now() - start);
  const report = await engine.analyze(input, {}, job);
  const analyze = elapsedMs();
  const wash = (output: string): Promise<Outcome> => washTo(engine, output, report, options, job);
  const exported = analyzeOnly ? {} : await (out ? wash(out) : inScratchFolder(wash));
  return { report, ...exported, timingsMs: { analyze, total: elapsedMs() } };
}
