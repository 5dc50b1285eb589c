// The phone path: the real engine page in Chromium, driven over strings by the app's real bridge code.
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { ffmpeg, meter } from '@/corpus/support/ffmpeg';
import { cleanRecordings, scratchFolder } from '@/corpus/support/recordings';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { chromiumView } from './support/chromiumView';
import { startPhone, type Phone, type PhoneOptions } from './support/phoneHarness';
import { nodeExport, tune, washJob } from './support/washJob';

const SOURCE = 'data/projects/one/source.wav';
const OUTPUT = 'data/projects/one/Song [final] #1 100% 夜';
const song = join(scratchFolder(), 'song.wav');

type Start = (options?: PhoneOptions, prepare?: (page: Page) => Promise<unknown>) => Phone;

const test = base.extend<{ start: Start }>({
  start: async ({ browser }, provide) => {
    let phone: Phone | undefined;
    await provide((options, prepare) => {
      phone = startPhone(chromiumView(browser, prepare), { os: 'android', ...options });
      phone.put(song, SOURCE);
      return phone;
    });
    await phone?.close();
  },
});

test.beforeAll(() => ffmpeg('-stream_loop', '3', '-i', cleanRecordings('music')[0], '-t', '30', '-ac', '2', song));

/** Resolves once part of an output is on disk. */
async function untilWriting(phone: Phone): Promise<void> {
  const sent = phone.pageBridge.traffic.fromPage;
  await expect.poll(() => phone.pageBridge.traffic.fromPage - sent, { intervals: [10] }).toBeGreaterThan(1e6);
}

test('the page writes the same WAV as Node, and each file crosses the bridge once', async ({ start }) => {
  const phone = start();
  expect((await washJob(phone.appEngine, SOURCE, OUTPUT, 'wav24')).overall).toBe('pass');
  const written = readFileSync(phone.diskPath(OUTPUT));
  expect(written.equals(await nodeExport(song, 'wav24'))).toBe(true);

  // Base64 adds a third. The export goes back in once, to be verified.
  const { toPage, fromPage } = phone.pageBridge.traffic;
  expect((toPage * 0.75) / (statSync(song).size + written.length)).toBeLessThan(1.1);
  expect((fromPage * 0.75) / written.length).toBeLessThan(1.1);
  expect(phone.disk.files()).toHaveLength(2);
});

test('an M4A from the page verifies, and is on target by ffmpeg', async ({ start }) => {
  const phone = start();
  expect((await washJob(phone.appEngine, SOURCE, OUTPUT, 'm4a')).overall).toBe('pass');
  const { lufs, truePeakDbtp } = await meter(phone.diskPath(OUTPUT));
  expect(Math.abs(lufs + 14)).toBeLessThan(0.5);
  expect(truePeakDbtp).toBeLessThan(-0.9);
});

test("every decoder runs under the page's policy, and measures as in Node", async ({ start }) => {
  const phone = start();
  for (const extension of ['mp3', 'flac', 'm4a']) {
    const file = `${song}.${extension}`;
    await ffmpeg('-i', song, '-t', '4', file);
    phone.put(file, `data/${extension}`);
    const { integratedLufs } = await createNodeEngine().measure(file, {});
    expect((await phone.appEngine.measure(`data/${extension}`, {})).integratedLufs).toBeCloseTo(integratedLufs!, 1);
  }
});

test('a page killed mid-render is replaced, and the render comes out as in Node', async ({ start }) => {
  const phone = start({ mbPerSecond: 5 });
  const master = await tune(phone.appEngine, SOURCE);
  const rendering = phone.appEngine.render(SOURCE, { ...master, output: OUTPUT });
  await untilWriting(phone);
  await phone.killPage();
  await rendering;

  const output = join(scratchFolder(), 'after.wav');
  await createNodeEngine().render(song, { ...master, output });
  expect(readFileSync(phone.diskPath(OUTPUT)).equals(readFileSync(output))).toBe(true);
  expect(phone.pagesOpened()).toBe(2);
  expect(phone.disk.files()).toHaveLength(2);
});

test('a cancelled render, a full disk and a file that is not audio each say so, and leave nothing', async ({
  start,
}) => {
  const phone = start({ mbPerSecond: 10 });
  const request = { ...(await tune(phone.appEngine, SOURCE)), output: OUTPUT };
  const controller = new AbortController();
  const cancelled = phone.appEngine.render(SOURCE, request, { signal: controller.signal });
  await untilWriting(phone);
  controller.abort();
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });

  phone.disk.freeBytes = 700_000;
  await expect(phone.appEngine.render(SOURCE, request)).rejects.toMatchObject({ code: 'no-space' });
  expect(phone.disk.files()).toHaveLength(1);

  writeFileSync(phone.diskPath('data/notes'), 'These are not the samples of a song.');
  await expect(phone.appEngine.probe('data/notes', {})).rejects.toMatchObject({ code: 'unsupported-format' });
});

test('the page may fetch nothing', async ({ start }) => {
  let shown: Page;
  const phone = start({}, async (page) => {
    shown = page;
    await page.route('**/probe', (route) => route.fulfill({ body: 'reached' }));
  });
  await phone.appEngine.probe(SOURCE, {});
  await expect(shown!.evaluate(() => fetch('/probe').then((response) => response.text()))).rejects.toThrow(/fetch/);
});

for (const [os, damage, advice] of [
  ['ios', 'delete window.WebAssembly', /Lockdown Mode/],
  ['ios', 'WebAssembly.validate = () => false', /iOS 16\.4/],
  ['android', 'delete Array.prototype.toSorted', /Android System WebView/],
] as const) {
  test(`on ${os}, after "${damage}", the user is told why the engine cannot start`, async ({ start }) => {
    const phone = start({ os }, (page) => page.addInitScript(damage));
    await expect(phone.appEngine.probe(SOURCE, {})).rejects.toThrow(advice);
    expect(phone.pagesOpened()).toBe(1);
  });
}

test('the engine check passes in each format, and leaves no file', async ({ start }) => {
  const phone = start();
  const check = await phone.checkEngine((before, after) => Promise.all([before, after].map(phone.deviceFiles.exists)));
  expect(check.formats.map(({ verdict }) => verdict)).toEqual(['pass', 'pass', 'pass']);
  expect(check.players).toEqual([true, true]);
  expect(check.engineSpeed).toBeGreaterThan(0);
  expect(check.bridgeMbPerSecond).toBeGreaterThan(0);
  expect(phone.disk.files()).toHaveLength(1);
});
