// Every repair gives the same bytes in both phones' browser engines as in Node.
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expect, test } from '@playwright/test';

import { BELLS, excerpt, onlyDuring, saveFloatWav, withBell, withClipping } from '@/corpus/support/faults';
import { decode } from '@/corpus/support/ffmpeg';
import { cleanRecordings, recording, scratchFolder } from '@/corpus/support/recordings';
import { REPAIR_IDS } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { chromiumView } from './support/chromiumView';
import { startPhone } from './support/phoneHarness';
import { tune } from './support/washJob';
import { webkitView } from './support/webkitView';

async function faultyFiles() {
  const [song, voice] = ['song.wav', 'voice.mp3'].map((name) => join(scratchFolder(), name));
  const clean = excerpt(await decode(cleanRecordings('music')[0]), { startSeconds: 0, seconds: 20 });
  const harsh = onlyDuring(clean, { startSeconds: 8, seconds: 4 }, (part) =>
    withBell(part, { ...BELLS.harshness, db: 12 }),
  );
  saveFloatWav(song, withClipping(harsh, 0.002));
  const clips = readFileSync(join(import.meta.dirname, '../modules/audio-engine/src/worker/checkClips.json'), 'utf8');
  writeFileSync(voice, JSON.parse(clips).voice, 'base64');
  return [song, voice, recording('faults/quiet-click.flac')];
}

test('Chromium and WebKit find the same faults as Node, and repair them to the same bytes', async () => {
  const node = createNodeEngine();
  const phones = [startPhone(chromiumView(), { os: 'android' }), startPhone(webkitView, { os: 'ios' })];
  const repairs = new Set<string>();
  try {
    for (const file of await faultyFiles()) {
      const master = await tune(node, file);
      master.repairs.forEach((id) => repairs.add(id));
      const inNode = join(scratchFolder(), 'after.wav');
      await node.render(file, { ...master, output: inNode });

      for (const { appEngine, put, diskPath, disk } of phones) {
        const [source, output] = [`data/${basename(file)}`, `cache/${basename(file)}`];
        put(file, source);
        await appEngine.render(source, { ...(await tune(appEngine, source)), output });
        expect.soft(readFileSync(diskPath(output)).equals(readFileSync(inNode)), `${source} on ${disk.os}`).toBe(true);
      }
    }
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
  expect(repairs).toEqual(new Set(REPAIR_IDS));
});
