import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// The first project in version1.db, as the release that wrote that file showed it.
import { device } from '@/src/testing/device';
import { filesOf, filesOnDevice, freshApp, launchApp } from '@/src/testing/launchApp';

import asShown from './fixtures/version1.json';
import { MIGRATIONS } from './migrations';

const version = () => device.sqlite.pragma('user_version', { simple: true });
const schema = () => device.sqlite.prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();

function installVersion1() {
  device.reset(readFileSync(join(__dirname, 'fixtures/version1.db')));
  for (const file of filesOf(asShown)) device.files.set(file, 1);
}

test('a version 1 database opens whole, and its interrupted project can be retried', async () => {
  installVersion1();
  const app = launchApp();
  expect(await app.view(asShown.project.id)).toMatchObject(asShown);
  expect(filesOnDevice()).toEqual(filesOf(asShown));
  expect(await app.currentSettings()).toMatchObject({ defaultFormat: 'm4a', crashReports: false });
  expect(await jest.requireActual('./reportRows').listReports()).toMatchObject([{ failure: 'unreachable' }]);

  const { id, status, sourceUri } = app.projects().find(({ name }) => name === 'Interrupted');
  expect(status).toBe('error');
  device.files.set(sourceUri, 1);
  await app.retryProject(id);
  expect((await app.view(id)).project).toMatchObject({ status: 'processed', presetId: 'voice-clean' });
});

test('migrating version 1 gives the same tables as a fresh install', async () => {
  await freshApp().startApp();
  const fresh = schema();
  installVersion1();
  await launchApp().startApp();
  expect([version(), schema()]).toEqual([MIGRATIONS.length, fresh]);
});

test('a newer database is refused, and neither it nor its files are touched', async () => {
  installVersion1();
  device.sqlite.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  device.files.set('data/sources/known-to-the-newer-release', 1);
  const [bytes, files] = [device.sqlite.serialize(), filesOnDevice()];
  await expect(launchApp().startApp()).rejects.toThrow('newer version of this app');
  expect(device.sqlite.serialize().equals(bytes)).toBe(true);
  expect(filesOnDevice()).toEqual(files);
});

test('a migration that fails leaves the version before it, and the next try finishes it', async () => {
  const app = freshApp();
  device.intercept = (operation) => {
    if (operation === 'sql COMMIT') throw new Error('disk I/O error');
  };
  await expect(app.startApp()).rejects.toThrow('could not be read');
  expect([version(), schema()]).toEqual([0, []]);
  device.intercept = () => {};
  await app.startApp();
  expect([version(), app.projects()]).toEqual([MIGRATIONS.length, []]);
});
