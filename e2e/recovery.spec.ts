// A reload is the browser's kill: the page and its workers stop wherever they are.
import type { Page } from '@playwright/test';

import { autoWash, button, expect, importFile, jobsDone, meterReading, test } from './support/app';
import { noiseTrack, storedFiles } from './support/library';

/** Without the player's excerpts, which come and go. */
const storedPaths = async (page: Page) =>
  Object.keys(await storedFiles(page))
    .filter((path) => /^(data|drafts|cache\/previews)\//.test(path))
    .sort();

test('Auto Wash killed halfway offers Retry, leaves no stray file, and then finishes', async ({ page }) => {
  await importFile(page, await noiseTrack('Noise.wav', 240));
  const imported = await storedPaths(page);
  // Hiding the page holds the engine, so the kill is sure to land inside the job.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await button(page, 'Auto Wash').click();
  await expect(page.getByTestId('job-progress')).toBeVisible();
  await page.reload();

  await expect(page.getByText('The app closed before Auto Wash finished.').filter({ visible: true })).toBeVisible();
  expect(await storedPaths(page)).toEqual(imported);
  await button(page, 'Retry').click();
  await expect(page.getByTestId('wash-summary')).toContainText('What Auto Wash did');
  await jobsDone(page);
  expect(await storedPaths(page)).toHaveLength(2);
});

test('a purged After is made again, and replaced ones do not pile up', async ({ page }) => {
  await importFile(page, await noiseTrack('Noise.wav', 10));
  await autoWash(page);
  const loudness = await meterReading(page, 'integratedLufs');
  await page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('cache', { recursive: true }));
  await page.reload();
  await expect(page.getByTestId('wash-summary')).toContainText('What Auto Wash did');
  expect(await meterReading(page, 'integratedLufs')).toBe(loudness);

  await expect.poll(() => storedPaths(page)).toContainEqual(expect.stringMatching(/^cache\/previews/));
  const restored = await storedPaths(page);
  await page.getByText('Deep Clean', { exact: true }).click();
  await expect.poll(() => storedPaths(page)).not.toContain(restored[0]);
  expect(await storedPaths(page)).toHaveLength(2);
});

test('a full disk is shown on Controls, and stays dismissed', async ({ page }) => {
  await importFile(page, await noiseTrack('Noise.mp3', 10));
  expect(await storedPaths(page)).toHaveLength(1);
  await autoWash(page);
  await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 1, usage: 1 })));
  await button(page, 'Controls').click();
  await page.getByRole('slider', { name: 'De-esser' }).press('ArrowRight');
  await expect(page.getByRole('alert')).toContainText('not enough free space');
  await expect(page.getByRole('alert')).toBeInViewport();
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('wash-summary')).toContainText('What Auto Wash did');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a second tab says why it cannot open, and harms nothing', async ({ page, context }) => {
  await importFile(page, await noiseTrack('Noise.wav', 10));
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
  await second.close();
  await autoWash(page);
});
