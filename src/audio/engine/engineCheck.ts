// The engine's half of "Check audio engine": the whole job on a generated song, on this device.
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppPath } from '@/src/storage/files/appFiles';
import { deviceFiles } from '@/src/storage/files/deviceFiles';
import {
  EXPORT_FORMAT_IDS,
  EXPORT_FORMATS,
  recipeFor,
  profileOf,
  verifyExport,
  type ExportFormat,
  type JobOptions,
  type MasterRequest,
  type Verdict,
} from 'audio-engine';

import { appEngine } from './appEngine';

const FOLDER = 'cache/engine-check';
const METADATA = { title: 'Engine check', artist: 'Audio Cleanup Mastering', explicit: false, aiNote: '' };

interface FormatCheck {
  format: ExportFormat;
  verdict: Verdict;
  summary: string;
}

export interface EngineCheck<Players> {
  formats: FormatCheck[];
  /** Analysis and Auto Wash together, as a multiple of real time. */
  engineSpeed: number;
  /** File bytes in and out of the page. The web has no bridge. */
  bridgeMbPerSecond: number | null;
  players: Players;
}

function secondsSince(start: number): number {
  return (performance.now() - start) / 1000;
}

async function bridgeSpeed(song: AppPath): Promise<number> {
  const start = performance.now();
  await appEngine.transfer(song, `${song}.copy`);
  const seconds = secondsSince(start);
  return (2 * (await deviceFiles.sizeOf(song))) / 1e6 / seconds;
}

async function checkFormat(
  song: AppPath,
  master: MasterRequest,
  format: ExportFormat,
  options?: JobOptions,
): Promise<FormatCheck> {
  const output = `${song}.${format}.${EXPORT_FORMATS[format].extension}`;
  const request = { ...master, format, rate: 'keep', stereo: false, metadata: METADATA, output } as const;
  try {
    const { plan } = await appEngine.encode(song, request, options);
    const { ceilingDbtp, targetLufs } = master.controls;
    const expected = { sourceFile: song, source: master.profile.source, plan, ceilingDbtp, targetLufs };
    const { overall, summary } = await verifyExport(appEngine, output, { ...expected, metadata: METADATA }, options);
    return { format, verdict: overall, summary };
  } catch (error) {
    // One codec that fails here should not hide that the others work.
    if (options?.signal?.aborted || !(error instanceof Error)) throw error;
    return { format, verdict: 'fail', summary: error.message };
  }
}

/** `withPlayers` is given the song and its wash as playable files. No file is left afterwards. */
export async function checkEngine<Players>(
  withPlayers: (before: AppPath, after: AppPath) => Promise<Players>,
  options?: JobOptions,
): Promise<EngineCheck<Players>> {
  // The engine takes a path's content as fixed, so each check has new names.
  const song = `${FOLDER}/${randomUUID()}.wav`;
  const washed = `${song}.washed.wav`;
  try {
    await appEngine.synthesize(song);
    const bridgeMbPerSecond = Platform.OS === 'web' ? null : await bridgeSpeed(song);

    const start = performance.now();
    const profile = profileOf(await appEngine.analyze(song, {}, options));
    const master = { profile, ...recipeFor(profile) };
    await appEngine.render(song, { ...master, output: washed }, options);
    const engineSpeed = profile.source.durationMs / 1000 / secondsSince(start);

    const formats: FormatCheck[] = [];
    for (const format of EXPORT_FORMAT_IDS) formats.push(await checkFormat(song, master, format, options));
    return { formats, engineSpeed, bridgeMbPerSecond, players: await withPlayers(song, washed) };
  } finally {
    await deviceFiles.remove(FOLDER);
  }
}
