// The first release's database, through the web build's own SQLite and the real engine.
import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { button, expect, jobsDone, meterReading, saveExport, test } from './support/app';
import { rows, shortTrack } from './support/library';

const VERSION_1 = readFileSync('src/storage/fixtures/version1.db');

/** Puts the fixture in place of the app's database, and `audio` at each of `paths`. */
async function install(page, paths: string[], audio: Buffer) {
  await page.goto('/');
  await expect(button(page, 'Import')).toBeEnabled();
  // The app holds its database open, so the files are written from an empty page of the same site.
  await page.route('**/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/empty');
  const write = async ([database, paths, audio]) => {
    async function put(file, base64, position) {
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.truncate(position);
      await stream.write({
        type: 'write',
        position,
        data: Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)),
      });
      await stream.close();
    }
    const root = await navigator.storage.getDirectory();
    // In a browser, SQLite's files have random names, and a first sector that holds the real one.
    for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      if ((await (await file.getFile()).slice(0, 512).text()).includes('library.db\0')) await put(file, database, 4096);
    }
    for (const names of paths.map((path) => path.split('/'))) {
      let folder = root;
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
      await put(await folder.getFileHandle(names.at(-1), { create: true }), audio, 0);
    }
  };
  await expect(() => page.evaluate(write, [VERSION_1.toString('base64'), paths, audio.toString('base64')])).toPass();
}

test('a project of the first release opens whole, and its export keeps its bytes', async ({ page }) => {
  const paths = new Sqlite(VERSION_1)
    .prepare(`SELECT sourceUri, fileUri FROM projects JOIN exportRecords ON projectId = projects.id WHERE name = ?`)
    .raw()
    .get('Corrected') as string[];
  const audio = readFileSync(await shortTrack('Memo.wav'));
  await install(page, paths, audio);

  await page.goto('/');
  await expect(rows(page)).toHaveCount(9);
  await rows(page).filter({ hasText: 'Corrected' }).click();
  await expect(page.getByTestId('wash-summary')).toContainText('Adjusted from Voice Clean');
  await jobsDone(page);
  expect(await meterReading(page, 'integratedLufs')).toBeCloseTo(-20, 0);
  await expect(page.locator('body')).not.toContainText('NaN');

  await button(page, 'Release Prep').click();
  await expect(page.getByRole('checkbox', { name: 'Explicit content' })).toBeChecked();
  await expect(button(page, 'Restore Silence')).toBeVisible();
  await button(page, 'Export again').click();
  await page.getByTestId('earlier-export').click();
  await expect(page.getByText('De-esser and Loudness have changed since this file was made')).toBeVisible();
  expect(readFileSync(await saveExport(page)).equals(audio)).toBe(true);
});
