import { device, incomingFile } from '@/src/testing/device';
import { filesOnDevice, freshApp, launchApp, settled, WAV_ORDER } from '@/src/testing/launchApp';
import { EngineError, PRESETS } from 'audio-engine';

let app;
beforeEach(() => void (app = freshApp()));

describe('import', () => {
  test('a refusal names its cause and leaves nothing', async () => {
    app.engine.failNext('probe', new EngineError('empty', 'This file is empty.'));
    await expect(app.importFile(incomingFile('a.wav', 0))).rejects.toThrow('This file is empty.');
    await expect(app.importFile(incomingFile('b.wav', 2 ** 31 + 1))).rejects.toThrow('2 GB');
    device.freeBytes = 1e9;
    await expect(app.importFile(incomingFile('c.wav', 1e9))).rejects.toThrow('not enough free space');
    expect(device.declined).toHaveLength(3);
    expect(await app.pickAndImport()).toBeNull();
    expect([app.projects(), filesOnDevice()]).toEqual([[], []]);
  });

  test('a project takes the default preset, and its file the extension that its bytes call for', async () => {
    await app.changeSettings({ defaultPresetId: 'voice-clean' });
    app = launchApp();
    app.engine.source = { ...app.engine.source, notices: [{ kind: 'cut-short', message: 'Cut short.', places: [] }] };
    expect(await app.view(await app.imported('Take 1.mp3'))).toMatchObject({
      project: { name: 'Take 1', presetId: 'voice-clean', status: 'ready', sourceUri: expect.stringMatching(/\.wav$/) },
      chain: { controls: PRESETS['voice-clean'].base },
      report: { source: { notices: [{ kind: 'cut-short' }] } },
    });
  });

  test('a cancelled first analysis offers Retry', async () => {
    const release = app.engine.hold('analyze');
    const id = await app.imported();
    await app.cancelJob(id);
    expect(app.projects()[0].errorMessage).toBe('The analysis was cancelled.');
    release();
    await app.retryProject(id);
    expect(app.projects()[0].status).toBe('ready');
  });

  test('a file that analysis refuses is marked unreadable, and one that failed to read is not', async () => {
    app.engine.failNext('analyze', new EngineError('damaged', 'Little of this file can be read.'));
    const refused = await app.imported();
    app.engine.failNext('analyze');
    const failed = await app.imported();
    app = launchApp();
    expect((await app.view(refused)).project).toMatchObject({ status: 'error', isUnreadable: true });
    expect((await app.view(failed)).project).toMatchObject({ status: 'error', isUnreadable: false });
  });

  test.each([
    ['cancelImports', 'create data/sources'],
    ['clearAllProjects', 'create data/sources'],
    ['clearAllProjects', 'engine probe'],
    ['clearAllProjects', 'sql insert into "projects"'],
  ])('%s leaves nothing of an import that has got to %s', async (action, slowOperation) => {
    await app.startApp();
    let finish;
    const finished = new Promise((resolve) => (finish = resolve));
    device.intercept = (operation) => (operation.startsWith(slowOperation) ? finished : undefined);
    const ended = jest.fn();
    app.importFile(incomingFile()).catch(({ code }) => ended(code));
    await settled();
    void app[action]();
    await settled();
    if (!slowOperation.startsWith('sql')) expect(ended).toHaveBeenCalledWith('cancelled');
    finish();
    await settled();
    expect([app.projects(), filesOnDevice()]).toEqual([[], []]);
  });
});

describe('export', () => {
  test('uses the newest controls, and never replaces an earlier file', async () => {
    const id = await app.washed();
    await app.exportProject(id, WAV_ORDER);
    void app.changeControl(id, 'targetLufs', -18);
    const [first, second] = await Promise.all([app.exportProject(id, WAV_ORDER), app.exportProject(id, WAV_ORDER)]);
    const { exports, releaseItems } = await launchApp().view(id);
    expect([first, second]).toEqual([exports[0].id, exports[0].id]);
    expect(exports.map(({ fileName, verification }) => [fileName, verification.integratedLufs])).toEqual([
      ['Song (2).wav', -18],
      ['Song.wav', -14],
    ]);
    expect(releaseItems).toContainEqual(expect.objectContaining({ key: 'metadata', auto: true, state: 'ok' }));
  });

  test('one that fails verification keeps its report, and is not called exported', async () => {
    const id = await app.washed();
    app.engine.measured = { clippedSamples: 9 };
    const failed = await app.exportProject(id, WAV_ORDER);
    expect(await app.view(id)).toMatchObject({ project: { status: 'error' }, exports: [{ id: failed }] });
    app.engine.measured = {};
    expect(await app.retryProject(id)).not.toBe(failed);
    expect(app.projects()[0].status).toBe('exported');
  });

  test('Retry writes a failed export as it was last amended, also after a restart', async () => {
    const id = await app.washed();
    app.engine.failNext('encode');
    await app.exportProject(id, WAV_ORDER);
    await app.amendFailedExport(id, { ...WAV_ORDER, choices: { ...WAV_ORDER.choices, format: 'm4a' } });
    app = launchApp();
    await app.retryProject(id);
    expect((await app.view(id)).exports).toMatchObject([{ fileName: 'Song.m4a' }]);
  });

  test('cancelling during verification leaves no file', async () => {
    const id = await app.washed();
    const earlier = filesOnDevice();
    app.engine.hold('measure');
    const exported = app.exportProject(id, WAV_ORDER);
    await settled();
    await app.cancelJob(id);
    expect([await exported, app.projects()[0].status, filesOnDevice()]).toEqual([null, 'processed', earlier]);
  });
});

test.each(['render', 'encode', 'measure'])('deleting during %s removes every file and row', async (call) => {
  const id = await app.washed();
  await app.exportProject(id, WAV_ORDER);
  app.engine.hold(call);
  const job = call === 'render' ? app.choosePreset(id, 'deep-clean') : app.exportProject(id, WAV_ORDER);
  await settled();
  await app.deleteProject(id);
  await job;
  expect([app.projects(), filesOnDevice(), app.state().render, app.state().library.views]).toEqual([[], [], {}, {}]);
  for (const table of [
    'analyses',
    'issues',
    'chainSettings',
    'renders',
    'exportRecords',
    'verifications',
    'releaseItems',
  ]) {
    expect(device.sqlite.prepare(`SELECT * FROM ${table}`).all()).toEqual([]);
  }
});

test('clearing all projects frees their storage and keeps the settings', async () => {
  await app.changeSettings({ crashReports: false });
  await app.exportProject(await app.washed(), WAV_ORDER);
  await app.importSample();
  expect(await app.storageUsed()).toBe(4 * 5_292_044);
  await app.clearAllProjects();
  app = launchApp();
  expect([await app.storageUsed(), app.projects(), (await app.currentSettings()).crashReports]).toEqual([0, [], false]);
});

test.each([
  `'); DROP TABLE projects; --`,
  '../../library.db',
  '<img src=x onerror="go()">',
  '夜の歌 🎶 \\ %00 $&',
  '..',
])('the name and tags %s stay text', async (text) => {
  const id = await app.imported(`${text}.wav`);
  expect(app.projects()[0].name).toBe(text);
  await app.renameProject(id, ` ${text}! `);
  const metadata = { title: text, artist: text, explicit: true, aiNote: text };
  const exportId = await app.exportProject(id, { ...WAV_ORDER, fileName: text, metadata });
  const { project, exports } = await launchApp().view(id);
  expect([project.name, exports[0].metadata]).toEqual([`${text}!`, metadata]);
  expect(exports[0].fileUri.split('/')).toEqual(['data', 'exports', exportId, expect.stringMatching(/^[^.].*\.wav$/)]);
});

test('a name has 1 to 80 characters, and an emoji counts as one', async () => {
  const id = await app.imported();
  await expect(app.renameProject(id, ' \n ')).rejects.toThrow('Enter a name.');
  await expect(app.renameProject(id, 'a'.repeat(81))).rejects.toThrow('80 characters or fewer');
  await app.renameProject(id, '🎶'.repeat(80));
  expect(app.projects()[0].name).toBe('🎶'.repeat(80));
});

test('with 500 projects none stays in memory, and an edit replaces only its own row', async () => {
  for (let count = 0; count < 500; count++) await app.imported();
  expect(app.state().library.views).toEqual({});
  app = launchApp();
  await app.startApp();
  const listed = app.projects();
  await app.renameProject(listed[499].id, 'Newest');
  expect(app.projects()[0].name).toBe('Newest');
  expect(
    app
      .projects()
      .slice(1)
      .every((project, index) => project === listed[index]),
  ).toBe(true);
});
