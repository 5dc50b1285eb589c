// version1.db was written by the first release, with its real engine, from cuts of the sample track.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { device } from '@/src/testing/device';
import { filesOf, filesOnDevice, freshApp, launchApp, settled, WAV_ORDER } from '@/src/testing/launchApp';
import { PRESETS } from 'audio-engine';

import { MIGRATIONS } from './migrations';

const rows = (sql, ...params) => device.sqlite.prepare(sql).all(...params);
const version = () => device.sqlite.pragma('user_version', { simple: true });
const schema = () => device.sqlite.prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();

/** Gives each project's rows as version 1 has them, by the project's name. */
function installVersion1() {
  device.reset(readFileSync(join(__dirname, 'fixtures/version1.db')));
  const files = rows(`
    SELECT sourceUri AS path, 1 AS size FROM projects UNION SELECT fileUri, 1 FROM renders
    UNION SELECT fileUri, sizeBytes FROM exportRecords`);
  for (const { path, size } of files) device.files.set(path, size);
  return Object.fromEntries(
    rows('SELECT * FROM projects').map((project) => {
      const [{ projectId, source, ...controls }] = rows('SELECT * FROM chainSettings WHERE projectId = ?', project.id);
      const exports = rows(
        'SELECT * FROM exportRecords JOIN verifications ON exportId = id WHERE projectId = ? ORDER BY position DESC',
        projectId,
      );
      const ticks = rows(
        `SELECT key, state FROM releaseItems WHERE projectId = ? AND (NOT auto OR state = 'dismissed')`,
        projectId,
      );
      return [project.name, { ...project, chain: { source, controls }, exports, ticks }];
    }),
  );
}

async function opened(id) {
  const app = launchApp();
  app.engine.repairs = ['hum'];
  await app.openProject(id);
  await settled();
  return { app, view: await app.view(id) };
}

describe('of a version 1 database', () => {
  let stored;
  beforeEach(() => void (stored = installVersion1()));

  test('the Library, the settings and the queued reports open with no analysis', async () => {
    const app = launchApp();
    expect(await app.currentSettings()).toMatchObject({
      defaultPresetId: 'natural-master',
      defaultFormat: 'm4a',
      crashReports: false,
    });
    expect(await jest.requireActual('./reportRows').listReports()).toMatchObject([{ failure: 'unreachable' }]);
    await app.renameProject(stored['Corrected'].id, 'Corrected');
    expect(app.projects()).toHaveLength(9);
    for (const { name, status } of app.projects())
      expect(status).toBe(/^Cut off/.test(name) ? 'error' : stored[name].status);
    expect(app.calls()).toEqual([]);
  });

  test.each([
    ['Washed 夜 🎶', 'music', ['analyze', 'render', 'measure']],
    ['Corrected', 'speech', ['analyze', 'render', 'measure']],
    ['Exported unheard', 'music', ['analyze', 'measure']],
  ])('“%s” is measured again once, and keeps all that is the user’s', async (name, content, calls) => {
    const { id, status, presetId, updatedAt, chain, exports, ticks } = stored[name];
    const written = [];
    const app = launchApp();
    app.engine.repairs = ['hum'];
    device.intercept = (operation) => void written.push(operation);
    await app.openProject(id);
    await settled();
    expect(app.calls()).toEqual(calls);
    expect(written.filter((operation) => operation.includes('data/'))).toEqual([]);

    const { app: next, view } = await opened(id);
    expect(next.calls()).toEqual([]);
    expect(view).toMatchObject({
      project: { name, status, presetId, updatedAt },
      chain,
      recipe: { content, repairs: [] },
    });
    expect(view.render?.recipe).toEqual(calls.includes('render') ? view.recipe : undefined);
    expect(view.releaseItems).toEqual(expect.arrayContaining(ticks.map((tick) => expect.objectContaining(tick))));
    expect(view.exports).toMatchObject(
      exports.map(({ fileUri, fileName, sizeBytes, createdAt, metadata, controls, overall, summary, checks }) => ({
        fileUri,
        fileName,
        sizeBytes,
        createdAt,
        metadata: JSON.parse(metadata),
        recipe: { presetId, content, controls: JSON.parse(controls), repairs: [] },
        verification: { overall, summary, checks: JSON.parse(checks) },
      })),
    );
    expect(filesOnDevice()).toEqual(expect.arrayContaining(filesOf(view)));
  });

  test.each(['Never washed', 'Corrected'])('“%s” gets no repair until Auto Wash is run on it', async (name) => {
    const { id } = stored[name];
    const { app } = await opened(id);
    const repairsUnder = (presetId) =>
      app.choosePreset(id, presetId).then(async () => (await app.view(id)).render.recipe.repairs);
    expect(await repairsUnder('deep-clean')).toEqual([]);
    expect(await repairsUnder('auto')).toEqual(['hum']);
    expect(await repairsUnder('deep-clean')).toEqual(['hum']);
  });

  test.each([
    ['Cut off in its analysis', { project: { status: 'ready' } }],
    ['Cut off in a render', { render: { recipe: { presetId: 'deep-clean', repairs: [] } } }],
    ['Cut off in a correction', { render: { lufs: -16, recipe: { content: 'speech' } } }],
    [
      'Cut off in an export',
      { project: { status: 'exported' }, exports: [{ fileName: 'Teaser.wav', sampleRate: 48000 }] },
    ],
    ['Out of space', { render: { tuning: { length: 9 }, recipe: { repairs: ['hum'] } } }],
  ])('“%s” waits for Retry, which finishes it', async (name, finished) => {
    const { id } = stored[name];
    const { app, view } = await opened(id);
    expect([view.project.status, app.calls()]).toEqual(['error', []]);
    await app.retryProject(id);
    expect(await app.view(id)).toMatchObject(finished);
  });

  test('a render that was cut off can still be cancelled back to the preset before it', async () => {
    const { id } = stored['Cut off in a render'];
    const { app } = await opened(id);
    app.engine.failNext('render');
    await app.retryProject(id);
    await app.cancelJob(id);
    expect((await opened(id)).view.render.recipe.presetId).toBe('light-polish');
  });

  test('the previews make room for the migration on a full disk', async () => {
    const app = launchApp();
    device.intercept = (operation) => {
      const isFull = filesOnDevice().some((path) => path.startsWith('cache/'));
      if (isFull && operation.startsWith('sql')) throw new Error('database or disk is full');
    };
    await app.startApp();
    expect(app.projects()).toHaveLength(9);
  });

  test('damaged JSON does not stop the migration, and no export is lost', async () => {
    device.sqlite.exec(`
      UPDATE projects SET pending = '{'; UPDATE analyses SET rest = '{'; UPDATE verifications SET checks = '[';
      UPDATE exportRecords SET controls = ''`);
    expect((await opened(stored['Corrected'].id)).view).toMatchObject({
      render: { recipe: { content: 'speech', controls: { deEssDb: 7 } } },
      exports: [{ fileName: 'Memo.wav', recipe: null, verification: { overall: 'pass', checks: [] } }],
    });
  });
});

describe('damaged JSON', () => {
  const FIRST_TRAIT = `(SELECT fullkey FROM json_each(rest, '$.detail.traits'))`;

  async function damaged(sql) {
    const app = freshApp();
    app.engine.repairs = ['hum'];
    const id = await app.washed();
    await app.correctContent(id, 'speech');
    await app.setRepair(id, 'hum', false);
    await app.exportProject(id, WAV_ORDER);
    await app.tickReleaseItem(id, 'rights', true);
    const { project, ...whole } = await app.view(id);
    device.sqlite.exec(sql);
    return { whole, updatedAt: project.updatedAt, ...(await opened(id)) };
  }

  test.each([
    [`UPDATE analyses SET rest = json_remove(rest, ${FIRST_TRAIT})`, ['analyze', 'render']],
    [`UPDATE analyses SET rest = json_set(rest, '$.detail.dcOffset', NULL)`, ['analyze', 'render']],
    [`UPDATE analyses SET rest = json_set(rest, '$.version', 1)`, ['analyze', 'render']],
    [`UPDATE analyses SET rest = substr(rest, 1, 99)`, ['analyze', 'render']],
    [`UPDATE issues SET rest = json_set(rest, '$.kind', 'unheard-of')`, ['analyze', 'render']],
    [`UPDATE renders SET rest = json_remove(rest, '$.gainDb')`, ['render']],
  ])('is measured again, to the same project: %s', async (sql, calls) => {
    const { whole, updatedAt, app, view } = await damaged(sql);
    const { fileUri, createdAt, ...render } = whole.render;
    expect(app.calls()).toEqual(calls);
    expect(view).toMatchObject({ ...whole, render, project: { status: 'exported', updatedAt } });
  });

  test('that cannot be measured again gives way to defaults, and the export keeps its file and verdict', async () => {
    const { whole, view } = await damaged(`
      UPDATE projects SET pending = '[]', repairSwitches = '7', handSet = '{', listening = '{"mode":"sideways"}';
      UPDATE presets SET base = 'x'; UPDATE exportRecords SET metadata = '', recipe = '{}';
      UPDATE verifications SET rest = '{'`);
    expect(view).toMatchObject({
      project: { status: 'processed' },
      listening: whole.listening,
      render: whole.render,
      exports: [{ fileUri: whole.exports[0].fileUri, verification: { overall: 'pass' } }],
    });
    expect(rows(`SELECT base FROM presets WHERE id = 'auto'`)).toEqual([{ base: JSON.stringify(PRESETS.auto.base) }]);
  });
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
