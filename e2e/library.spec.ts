import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatBytes } from 'audio-engine';

import { autoWash, button, expect, exportAs, importFile, pickFile, test } from './support/app';
import { addProject, noiseTrack, rows, shortTrack, storedFiles } from './support/library';
import { ffmpeg } from '../corpus/support/ffmpeg';
import { scratchFolder } from '../corpus/support/recordings';

const EMPTY = 'Import an audio file to start';

async function swipe(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance 1: a fresh install shows the empty Library with an Import button', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(button(page, 'Import')).toBeEnabled();
  await expect(rows(page)).toHaveCount(0);
});

test('acceptance 12: deleting an exported project empties the Library, and storage used drops', async ({ page }) => {
  await importFile(page, await shortTrack('Demo.wav'));
  await autoWash(page);
  await exportAs(page, 'WAV 24-bit');
  await page.goto('/settings');
  const bytes = Object.values(await storedFiles(page)).reduce((sum, size) => sum + size);
  expect(bytes).toBeGreaterThan(2e6);
  await expect(page.getByTestId('storage-used')).toContainText(formatBytes(bytes));

  await button(page, 'Back').click();
  await expect(rows(page)).toContainText(['Exported']);
  await swipe(page, rows(page));
  await page.getByTestId('swipe-delete').click();
  await expect(page.getByText('Delete “Demo”?')).toBeVisible();
  await button(page, 'Delete').click();

  await expect(page.getByText(EMPTY)).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByTestId('storage-used')).toHaveText('Storage used0 kB');
  expect(await storedFiles(page)).toEqual({});
});

test('"Try a sample" opens a project, which the Library then lists', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try a sample').click();
  await expect(page.getByTestId('verdict')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/^Sample track.*\d{4}.* · 0:\d\dReady$/]);
  await rows(page).click();
  await expect(page.getByTestId('verdict')).toBeVisible();
});

test('an imported M4A takes at most twice its size until it is washed', async ({ page }) => {
  const seconds = process.env.CORPUS_FULL ? 3590 : 600;
  const file = join(scratchFolder(), 'Long.m4a');
  await ffmpeg('-stream_loop', '-1', '-i', await noiseTrack('Loop.m4a', 10), '-t', `${seconds}`, '-c', 'copy', file);
  await page.goto('/');
  await pickFile(page, file);
  await expect(page.getByTestId('verdict')).toBeVisible({ timeout: 150_000 });
  await button(page, 'Play').click();
  await button(page, 'Pause').click();
  const ratio = (await page.evaluate(() => navigator.storage.estimate())).usage / statSync(file).size;
  console.log(`${seconds} s of M4A take ${ratio.toFixed(2)} times their size`);
  expect(ratio).toBeLessThan(2);
});

test('a refused file is told why and leaves nothing, and a cancelled pick changes nothing', async ({ page }) => {
  await page.goto('/');
  for (const [content, cause] of [
    ['', /empty/i],
    ['These are notes, not sound. '.repeat(50), /not .*audio|format/i],
  ] as const) {
    const file = join(scratchFolder(), 'Song.wav');
    writeFileSync(file, content);
    await pickFile(page, file);
    await expect(page.getByRole('alert')).toContainText(cause);
    await button(page, 'OK').click();
  }

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await chooser).element().dispatchEvent('cancel');
  await expect(button(page, 'Import')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByText(EMPTY)).toBeVisible();
  expect(await storedFiles(page)).toEqual({});
});

test('a name is held to 1 to 80 characters, stays text, and outlasts a restart', async ({ page }) => {
  const name = `"It's" ../a/b <b>50%</b>; DROP TABLE projects; 🎧 歌`;
  await addProject(page, await shortTrack('First.wav'));
  await addProject(page, await shortTrack('Second.wav'));
  await expect(rows(page)).toContainText(['Second', 'First']);

  await swipe(page, rows(page).last());
  await page.getByTestId('swipe-rename').click();
  for (const [typed, refusal] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(81), '80 characters'],
  ]) {
    await page.getByLabel('Name', { exact: true }).fill(typed);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(refusal);
  }
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.keyboard.press('Enter');
  await expect(rows(page)).toContainText([name, 'Second']);

  await button(page, 'More for Second').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await page.reload();
  await expect(rows(page)).toContainText([name, 'Second']);
});

test('on a tablet the list is a 340 pt column beside the Import pane, in both orientations', async ({ page }) => {
  await addProject(page, await shortTrack('Demo.wav'));
  for (const [width, height] of [
    [820, 1180],
    [1180, 820],
  ]) {
    await page.setViewportSize({ width, height });
    await expect.poll(async () => (await page.getByTestId('project-list').boundingBox()).width).toBe(340);
    expect((await button(page, 'Import').boundingBox()).x).toBeGreaterThan(340);
  }
});

test('an unknown address leads back to the Library', async ({ page }) => {
  await page.goto('/nowhere');
  await button(page, 'Go to the Library').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});
