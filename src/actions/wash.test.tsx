import { device } from '@/src/testing/device';
import { filesOf, filesOnDevice, freshApp, launchApp, settled, WAV_ORDER } from '@/src/testing/launchApp';
import { PRESETS } from 'audio-engine';

let app;
beforeEach(() => void (app = freshApp()));
const status = () => app.projects()[0].status;

test('the status runs from analyzing to exported, and a change returns it to processed', async () => {
  const analyzed = app.engine.hold('analyze');
  const id = await app.imported();
  expect(status()).toBe('analyzing');
  analyzed();
  await settled();
  expect(status()).toBe('ready');

  const rendered = app.engine.hold('render');
  void app.autoWash(id);
  await settled();
  expect(status()).toBe('processing');
  expect(app.state().render[id]).toMatchObject({ kind: 'wash', tuning: { length: 9 }, progress: { fraction: 0.5 } });
  rendered();
  await settled();
  expect(status()).toBe('processed');
  expect(app.state().render).toEqual({});
  expect(jest.requireMock('expo-haptics').notificationAsync).toHaveBeenCalledTimes(1);
  const awake = jest.requireMock('expo-keep-awake');
  expect(awake.activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(awake.deactivateKeepAwake.mock.calls).toEqual(awake.activateKeepAwakeAsync.mock.calls);

  await app.exportProject(id, WAV_ORDER);
  expect(status()).toBe('exported');
  await app.changeControl(id, 'deEssDb', 4);
  expect(status()).toBe('processed');
});

test('the newest of a burst of changes wins, and only its file is left', async () => {
  const id = await app.washed();
  const release = app.engine.hold('render');
  for (const value of [1, 2, 4, 5]) {
    void app.changeControl(id, 'mudCutDb', value);
    await settled();
  }
  const chosen = app.choosePreset(id, 'voice-clean');
  release();
  await chosen;
  const view = await launchApp().view(id);
  expect(view.render.controls).toEqual(PRESETS['voice-clean'].base);
  expect(view.chain).toEqual({ source: 'preset', controls: view.render.controls });
  expect(filesOnDevice()).toEqual(filesOf(view));
});

test('a change that arrives while a result is being stored is rendered next', async () => {
  const id = await app.imported();
  device.intercept = async (operation) => {
    if (!operation.startsWith('sql insert into "renders"')) return;
    device.intercept = () => {};
    void app.changeControl(id, 'targetLufs', -20);
    await settled();
  };
  await app.autoWash(id);
  expect(filesOnDevice()).toHaveLength(2);
  const { project, render, chain } = await launchApp().view(id);
  expect([project.status, render.lufs, chain.controls.targetLufs]).toEqual(['processed', -20, -20]);
});

test('cancelling goes back to the preset, controls, status and result from before the burst', async () => {
  const id = await app.washed();
  await app.exportProject(id, WAV_ORDER);
  const { chain, render } = await app.view(id);
  app.engine.hold('render');
  void app.choosePreset(id, 'deep-clean');
  void app.changeControl(id, 'lowCutHz', 99);
  await settled();
  await app.cancelJob(id);
  expect(await launchApp().view(id)).toMatchObject({
    project: { status: 'exported', presetId: 'auto' },
    chain,
    render,
  });
});

test('the previous result stays until the player lets go of it', async () => {
  const id = await app.washed();
  const { fileUri } = (await app.view(id)).render;
  const playing = await app.holdPlayable(fileUri);
  await app.choosePreset(id, 'light-polish');
  expect(filesOnDevice()).toContain(fileUri);
  playing.release();
  await settled();
  expect(filesOnDevice()).toEqual(filesOf(await app.view(id)));
});

test('leaving the app pauses a render, and returning resumes it', async () => {
  const id = await app.imported();
  app.becomes('background');
  const washed = app.autoWash(id);
  await settled();
  expect(status()).toBe('processing');
  app.becomes('active');
  await washed;
  expect(status()).toBe('processed');
});

test("a reset goes back to Auto Wash's value for this track", async () => {
  const id = await app.washed();
  const { chain } = await app.view(id);
  await app.changeControl(id, 'mudCutDb', 99);
  expect(await app.view(id)).toMatchObject({
    chain: { source: 'manual' },
    render: { controls: { mudCutDb: 8 }, tuning: null },
  });
  await app.resetControl(id, 'mudCutDb');
  expect(chain.controls.mudCutDb).toBe(3);
  expect((await app.view(id)).chain).toEqual(chain);
});

test('correcting the content analyzes and tunes again', async () => {
  const id = await app.washed();
  await app.correctContent(id, 'speech');
  expect(await app.view(id)).toMatchObject({ report: { content: 'speech' }, render: { lufs: -16 } });
});

test('purged previews are made again, and that is no edit', async () => {
  app.engine.source = { ...app.engine.source, playsAsIs: false };
  const id = await app.washed();
  await app.exportProject(id, WAV_ORDER);
  const { project, before, render } = await app.view(id);
  device.files.delete(before.fileUri);
  device.files.delete(render.fileUri);

  app = launchApp();
  expect(await app.view(id)).toMatchObject({ project, before: null, render: null });
  await app.openProject(id);
  const view = await app.view(id);
  expect(view).toMatchObject({ project, render: { tuning: render.tuning, controls: render.controls } });
  expect(filesOf(view)).toHaveLength(4);
  expect(filesOnDevice()).toEqual(filesOf(view));
});
