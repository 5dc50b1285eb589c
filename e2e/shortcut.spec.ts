import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, expect, test } from './support/app';
import { addProject, rows, shortTrack, storedFiles } from './support/library';
import { ffprobe, meter } from '../corpus/support/ffmpeg';
import { scratchFolder } from '../corpus/support/recordings';

const CALLBACKS = { 'x-success': 'caller://x-callback-url/done', 'x-error': 'caller://x-callback-url/failed' };

/** Reads a file of the web build's shortcut folder, after writing it if `bytes` are given. */
async function inFolder(page, name, bytes?) {
  const base64 = await page.evaluate(
    async ([fileName, content]) => {
      let folder = await navigator.storage.getDirectory();
      for (const part of ['data', 'shortcuts']) folder = await folder.getDirectoryHandle(part, { create: true });
      const handle = await folder.getFileHandle(fileName, { create: content !== undefined });
      if (content !== undefined) {
        const stream = await handle.createWritable();
        await stream.write(Uint8Array.fromBase64(content));
        await stream.close();
      }
      return new Uint8Array(await (await handle.getFile()).arrayBuffer()).toBase64();
    },
    [name, bytes?.toString('base64')],
  );
  return Buffer.from(base64, 'base64');
}

/** Starts the app with a link, and gives the addresses that it tried to open in answer. */
async function follow(page, parameters) {
  const answers = [];
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  session.on('Page.frameRequestedNavigation', ({ url }) => answers.push(new URL(url)));
  const query = Object.entries({ ...CALLBACKS, ...parameters }).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  await page.goto(`/wash?${query.join('&')}`);
  await expect(button(page, 'Done')).toBeVisible();
  await session.detach();
  return answers.map((url) => ({ to: url.pathname, ...Object.fromEntries(url.searchParams) }));
}

test('from a cold start, a link masters a file with no taps and overwrites nothing', async ({ page }) => {
  const name = 'R&B 100%25 + 🎧';
  const source = readFileSync(await shortTrack('source.wav', 'artist=Duo'));
  const earlier = Buffer.from('an earlier result');
  await page.goto('/');
  await inFolder(page, `${name}.wav`, source);
  await inFolder(page, `${name} mastered.m4a`, earlier);

  const answers = await follow(page, { file: `${name}.wav`, preset: 'voice-clean', format: 'm4a' });
  const file = `${name} mastered (2).m4a`;
  expect(answers).toEqual([{ to: '/done', file, verification: 'pass' }]);

  const result = join(scratchFolder(), 'result.m4a');
  writeFileSync(result, await inFolder(page, file));
  const { lufs, truePeakDbtp } = await meter(result);
  expect(Math.abs(lufs + 16)).toBeLessThanOrEqual(0.5);
  expect(truePeakDbtp).toBeLessThanOrEqual(-1.4);
  expect(await ffprobe(result)).toMatchObject({ codec: 'aac', tags: { title: name, artist: 'Duo' } });
  expect((await inFolder(page, `${name}.wav`)).equals(source)).toBe(true);
  expect(await inFolder(page, `${name} mastered.m4a`)).toEqual(earlier);
  expect(Object.keys(await storedFiles(page))).toHaveLength(3);
});

test('a link that cannot be served gets the reason, and reaches no project', async ({ page }) => {
  await addProject(page, await shortTrack('Mine.wav'));
  const [projectFile] = Object.keys(await storedFiles(page));
  await inFolder(page, 'Notes.wav', Buffer.from('These are notes, not sound. '.repeat(50)));
  const before = await storedFiles(page);

  const reasons = [
    [{ file: projectFile.replace('data', '..') }, 'bad-link'],
    [{ file: 'Notes.wav', preset: 'loudest' }, 'bad-link'],
    [{ file: 'Mine.wav' }, 'not-found'],
    [{ file: 'Notes.wav' }, 'unsupported-format'],
  ];
  for (const [parameters, errorCode] of reasons) {
    const answers = await follow(page, parameters);
    expect(answers).toEqual([{ to: '/failed', errorCode, errorMessage: expect.any(String) }]);
    await expect(page.getByText(answers[0].errorMessage)).toBeVisible();
  }

  expect(await follow(page, { file: 'Notes.wav', 'x-error': page.url().replace(/\/wash.*/, '/collect') })).toEqual([]);
  await expect(page.getByText('must be another app’s address')).toBeVisible();
  expect(await storedFiles(page)).toEqual(before);
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(1);
});

test('half a recording is answered with a warning, on the screen and in the callback', async ({ page }) => {
  const whole = readFileSync(await shortTrack('whole.wav'));
  await page.goto('/');
  await inFolder(page, 'half.wav', whole.subarray(0, whole.length / 2));
  expect(await follow(page, { file: 'half.wav', preset: '' })).toMatchObject([{ to: '/done', verification: 'warn' }]);
  await expect(page.getByText(/cut short/i)).toBeVisible();
});
