// A reload is the browser's kill: the page and its workers stop wherever they are.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { autoWash, button, expect, importFile, jobsDone, meterReading, test } from './support/app';
import { scratchFolder } from '../corpus/support/recordings';

function noise(seconds: number) {
  const file = join(scratchFolder(), 'Noise.wav');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    `anoisesrc=d=${seconds}:c=pink:seed=1`,
    '-ac',
    '2',
    file,
  ]);
  return file;
}

/** The paths in the browser's file system, without the database's. */
function storedFiles(page: Page) {
  return page.evaluate(async () => {
    const paths: string[] = [];
    const folders = [{ path: '', handle: await navigator.storage.getDirectory() }];
    for (const { path, handle } of folders) {
      for await (const [name, entry] of handle.entries()) {
        if (entry.kind === 'file') paths.push(path + name);
        else if (name !== 'expo-sqlite') folders.push({ path: `${path}${name}/`, handle: entry });
      }
    }
    return paths.sort();
  });
}

test('Auto Wash killed halfway offers Retry, leaves no stray file, and then finishes', async ({ page }) => {
  await importFile(page, noise(240));
  const imported = await storedFiles(page);
  // Hiding the page holds the engine, so the kill is sure to land inside the job.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await button(page, 'Auto Wash').click();
  await expect(page.getByTestId('job-progress')).toBeVisible();
  await page.reload();

  await expect(page.getByText('The app closed before Auto Wash finished.').filter({ visible: true })).toBeVisible();
  expect(await storedFiles(page)).toEqual(imported);
  await button(page, 'Retry').click();
  await expect(page.getByTestId('wash-summary')).toContainText('What Auto Wash did');
  await jobsDone(page);
  expect(await storedFiles(page)).toHaveLength(2);
});

test('a purged After is made again, and replaced ones do not pile up', async ({ page }) => {
  await importFile(page, noise(10));
  await autoWash(page);
  const loudness = await meterReading(page, 'integratedLufs');
  await page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('cache', { recursive: true }));
  await page.reload();
  await expect(page.getByTestId('wash-summary')).toContainText('What Auto Wash did');
  expect(await meterReading(page, 'integratedLufs')).toBe(loudness);

  const restored = await storedFiles(page);
  await page.getByText('Deep Clean', { exact: true }).click();
  await expect.poll(() => storedFiles(page)).not.toContain(restored[0]);
  expect(await storedFiles(page)).toHaveLength(2);
});

test('a second tab says why it cannot open, and harms nothing', async ({ page, context }) => {
  await importFile(page, noise(10));
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
  await second.close();
  await autoWash(page);
});
