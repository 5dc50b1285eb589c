import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '@/corpus/support/recordings';
import { profileOf, recipeFor, verifyExport, type AudioEngine, type ExportFormat } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

const metadata = { title: '夜の歌 </script> 🎧', artist: 'A "quoted"\u2028name', explicit: false, aiNote: '' };

export async function tune(engine: AudioEngine, source: string) {
  const profile = profileOf(await engine.analyze(source, {}));
  return { profile, ...recipeFor(profile) };
}

/** Analyzes, washes, exports and verifies, on any host. Given `after`, it also renders the preview, as the app does. */
export async function washJob(
  engine: AudioEngine,
  source: string,
  output: string,
  format: ExportFormat,
  after?: string,
) {
  const master = await tune(engine, source);
  if (after) await engine.render(source, { ...master, output: after });
  const { plan } = await engine.encode(source, { ...master, format, rate: 'keep', stereo: false, metadata, output });
  const { ceilingDbtp, targetLufs } = master.controls;
  const request = { sourceFile: source, source: master.profile.source, plan, ceilingDbtp, targetLufs, metadata };
  return verifyExport(engine, output, request);
}

/** The bytes that the same job writes in Node. */
export async function nodeExport(source: string, format: ExportFormat): Promise<Buffer> {
  const output = join(scratchFolder(), 'export');
  await washJob(createNodeEngine(), source, output, format);
  return readFileSync(output);
}
