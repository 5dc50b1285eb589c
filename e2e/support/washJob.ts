import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '@/corpus/support/recordings';
import { exportAndVerify, profileOf, recipeFor, type AudioEngine, type ExportFormat } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

const metadata = { title: '夜の歌 </script> 🎧', artist: 'A "quoted"\u2028name', explicit: false, aiNote: '' };

export async function tune(engine: AudioEngine, source: string) {
  const profile = profileOf(await engine.analyze(source, {}));
  return { profile, ...recipeFor(profile) };
}

export interface JobExtras {
  /** Where to render the preview first, as the app does. */
  after?: string;
  stereo?: boolean;
}

/** Analyzes, washes, exports and verifies, on any host. */
export async function washJob(
  engine: AudioEngine,
  source: string,
  output: string,
  format: ExportFormat,
  { after, stereo = false }: JobExtras = {},
) {
  const master = await tune(engine, source);
  if (after) await engine.render(source, { ...master, output: after });
  const request = { ...master, format, rate: 'keep', stereo, metadata, output } as const;
  return (await exportAndVerify(engine, source, request)).verification;
}

/** The bytes that the same job writes in Node. */
export async function nodeExport(source: string, format: ExportFormat): Promise<Buffer> {
  const output = join(scratchFolder(), 'export');
  await washJob(createNodeEngine(), source, output, format);
  return readFileSync(output);
}
