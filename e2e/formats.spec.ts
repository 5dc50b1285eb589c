// The corpus tests hold Node's reading of these files to ffmpeg's. Here the browser's is held to Node's.
import { execFileSync } from 'node:child_process';
import { basename, join } from 'node:path';

import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import { nodeAac } from 'audio-engine/formats/aac/nodeAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { nodeFiles } from 'audio-engine/node/nodeFiles';

import { summarize } from './formats/summary';
import { generateHeAac } from '../corpus/formats/generated';
import { recordings, scratchFolder } from '../corpus/support/recordings';

/** Long enough for several runs of `decodeAudioData`, and without the noise bands on which decoders differ. */
function longAac(): string {
  const file = join(scratchFolder(), 'seams.m4a');
  execFileSync('ffmpeg', ['-v', 'error', '-i', recordings('music')[0], '-vn', '-t', '30', '-aac_pns', '0', file]);
  return file;
}

for (const hasWebCodecs of [true, false]) {
  test(`every format reads as in Node, ${hasWebCodecs ? 'with' : 'without'} WebCodecs`, async ({ page }) => {
    const seams = longAac();
    const reported = recordings('faults').filter((file) => !/\.(wav|flac)$/.test(file));
    const files = [seams, await generateHeAac(), ...recordings('formats'), ...reported];
    await page.route('https://localhost/**', (route) => {
      const path = files[Number.parseInt(basename(route.request().url()), 10)];
      return route.fulfill(path ? { path } : { contentType: 'text/html', body: '' });
    });
    await page.goto('https://localhost/');
    if (!hasWebCodecs) await page.evaluate('delete globalThis.AudioDecoder');
    const entryPoints = [join(import.meta.dirname, 'formats/page.ts')];
    const { outputFiles } = buildSync({ entryPoints, bundle: true, write: false, globalName: 'formats' });
    await page.addScriptTag({ content: outputFiles[0].text });

    for (const [index, file] of files.entries()) {
      const [json, node] = await Promise.all([
        page.evaluate<string>(`formats.read('/${index}').then(JSON.stringify)`),
        summarize(new TrackStore(nodeFiles, nodeAac), file),
      ]);
      const browser = JSON.parse(json);
      const name = basename(file);
      expect.soft(browser.refusal, name).toBe(node.refusal);
      if (!node.info || !browser.info) continue;
      // Decoders differ on an ADTS packet that holds no audio: some give silence for it, and some nothing.
      const { frames, durationMs, notices, ...facts } = node.info;
      expect.soft(browser.info, name).toMatchObject(facts);
      // They also differ on which damaged packets they can still play.
      expect.soft(browser.info.notices, name).toMatchObject(notices.map(({ kind }) => ({ kind })));
      expect.soft(Math.abs(browser.info.frames - frames), name).toBeLessThanOrEqual(facts.format === 'aac' ? 1024 : 0);
      expect.soft(Math.abs(browser.lufs - node.lufs), name).toBeLessThan(0.1);
      const isAac = facts.codec === 'aac';
      expect.soft(browser.pageRuns > 0, name).toBe(isAac && !hasWebCodecs);
      if (isAac && file !== seams) continue;
      const error = node.samples.reduce(
        (most, sample, at) => Math.max(most, Math.abs(sample - browser.samples[at])),
        0,
      );
      expect.soft(error, name).toBeLessThan(1e-4);
    }
  });
}
