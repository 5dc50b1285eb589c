// The phone path: the real engine page in Chromium, driven over strings by the app's real bridge code.
import { once } from 'node:events';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { ffmpeg, meter } from '@/corpus/support/ffmpeg';
import { cleanRecordings, scratchFolder } from '@/corpus/support/recordings';
import { recipeFor } from 'audio-engine';
import { createNodeEngine } from 'audio-engine/node/nodeEngine';

import { chromiumView, type ChromiumView } from './support/chromiumView';
import { startPhone, type OpenView, type Phone, type PhoneOptions } from './support/phoneHarness';
import { nodeExport, tune, washJob } from './support/washJob';

const SOURCE = 'data/projects/one/source.wav';
const OUTPUT = 'data/projects/one/Song [final] #1 100% 夜';
const song = join(scratchFolder(), 'song.wav');

let running: Phone;

function start(options?: PhoneOptions, openView: OpenView = chromiumView()): Phone {
  running = startPhone(openView, { os: 'android', ...options });
  running.put(song, SOURCE);
  return running;
}

test.afterEach(() => running.close());
test.beforeAll(() => ffmpeg('-stream_loop', '3', '-i', cleanRecordings('music')[0], '-t', '30', '-ac', '2', song));

/** Resolves once part of an output is on disk. */
async function untilWriting(phone: Phone): Promise<void> {
  const sent = phone.pageBridge.traffic.fromPage;
  await expect.poll(() => phone.pageBridge.traffic.fromPage - sent, { intervals: [10] }).toBeGreaterThan(1e6);
}

test('the page writes the same WAV as Node, and only that file crosses the bridge', async () => {
  const phone = start();
  expect((await washJob(phone.appEngine, SOURCE, OUTPUT, 'wav24')).overall).toBe('pass');
  const written = readFileSync(phone.diskPath(OUTPUT));
  expect(written.equals(await nodeExport(song, 'wav24'))).toBe(true);

  const { toPage, fromPage } = phone.pageBridge.traffic;
  expect(toPage).toBeLessThan(100_000);
  // Base64 adds a third.
  expect((fromPage * 0.75) / written.length).toBeLessThan(1.1);
  expect(phone.disk.files()).toHaveLength(2);
});

test('a page that has rehearsed, and is then asked for excerpts without a rest, still writes the same WAV', async () => {
  const { appEngine, diskPath, pageBridge } = start();
  appEngine.warmUp();
  await appEngine.probe(SOURCE, {});
  const heard = pageBridge.traffic.fromPage;
  await expect.poll(() => pageBridge.traffic.fromPage, { timeout: 30_000 }).toBeGreaterThan(heard);
  // Together they use several times as many kernels as Chromium has room for.
  const { profile } = await tune(appEngine, SOURCE);
  for (let turn = 0; turn < 100; turn++) {
    const request = { profile, recipe: recipeFor(profile, 'social-preview'), span: { startMs: 0, endMs: 100 } };
    await appEngine.renderExcerpt(SOURCE, { ...request, output: `cache/${turn}.wav` });
  }
  await washJob(appEngine, SOURCE, OUTPUT, 'wav24');
  expect(readFileSync(diskPath(OUTPUT)).equals(await nodeExport(song, 'wav24'))).toBe(true);
});

test('a WebView that reads no files gets the source through the bridge, once', async () => {
  const phone = start({}, (settings, hear) => chromiumView()({ ...settings, allowFileAccess: false }, hear));
  expect((await washJob(phone.appEngine, SOURCE, OUTPUT, 'wav24')).overall).toBe('pass');
  expect((phone.pageBridge.traffic.toPage * 0.75) / statSync(song).size).toBeCloseTo(1, 1);
});

test('an export that was spoiled on its way to the disk fails verification', async () => {
  const phone = start();
  const { ExponentFileSystem: files } = phone.natives;
  const { writeAsStringAsync } = files;
  let writes = 0;
  files.writeAsStringAsync = (uri, text) => writeAsStringAsync(uri, ++writes === 5 ? text.replace(/[^=]/g, 'A') : text);
  expect((await washJob(phone.appEngine, SOURCE, OUTPUT, 'wav24')).overall).toBe('fail');
});

test('an M4A from the page verifies, and is on target by ffmpeg', async () => {
  const phone = start();
  expect((await washJob(phone.appEngine, SOURCE, OUTPUT, 'm4a')).overall).toBe('pass');
  const { lufs, truePeakDbtp } = await meter(phone.diskPath(OUTPUT));
  expect(Math.abs(lufs + 14)).toBeLessThan(0.5);
  expect(truePeakDbtp).toBeLessThan(-0.9);
});

test('a page killed mid-render is replaced, and the render comes out as in Node', async () => {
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

test('a cancelled render, a full disk and a file that is not audio each say so, and leave nothing', async () => {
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

test("the page reads the app's audio, and no other file or address", async () => {
  let view: ChromiumView;
  const phone = start({}, async (...given) => (view = await chromiumView()(...given)));
  await phone.appEngine.probe(SOURCE, {});
  const canRead = (url: string) =>
    view.evaluate(`new Promise((resolve) => {
      const request = Object.assign(new XMLHttpRequest(), { onload: () => resolve(true), onerror: () => resolve(false) });
      request.open('GET', ${JSON.stringify(url)});
      request.send();
    })`);
  expect(await canRead(phone.uriOf(SOURCE))).toBe(true);

  const database = phone.privateUri('data', 'library.db');
  writeFileSync(phone.disk.pathOf(database), 'rows');
  expect(await canRead(database)).toBe(false);
  expect(await canRead(`${phone.uriOf('data')}/../library.db`)).toBe(false);

  let requests = 0;
  const server = createServer((_, response) => response.end(`${++requests}`)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await canRead(`http://127.0.0.1:${server.address().port}/`).finally(() => server.close());
  expect(requests).toBe(0);
});

for (const [os, damage, advice] of [
  ['ios', 'delete window.WebAssembly', /Lockdown Mode/],
  ['ios', 'WebAssembly.validate = () => false', /iOS 16\.4/],
  ['android', 'delete Array.prototype.toSorted', /Android System WebView/],
] as const) {
  test(`on ${os}, after "${damage}", the user is told why the engine cannot start`, async () => {
    const phone = start({ os }, chromiumView(damage));
    await expect(phone.appEngine.probe(SOURCE, {})).rejects.toThrow(advice);
    expect(phone.pagesOpened()).toBe(1);
  });
}

test('every part of the engine check passes', async () => {
  const lines = await start().checkEngine('cache/check', async () => []);
  expect(lines.filter(({ verdict }) => verdict !== 'pass')).toMatchObject([{ label: 'Engine speed' }]);
  expect(lines).toHaveLength(11);
});
