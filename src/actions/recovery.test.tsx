// One session, broken at each of its writes and engine calls in turn.
import { device } from '@/src/testing/device';
import { filesOf, filesOnDevice, freshApp, launchApp, settled, WAV_ORDER } from '@/src/testing/launchApp';
import { PRESETS, writeFailure } from 'audio-engine';

const ACTIONS = {
  import: (app) => app.imported('Second.mp3'),
  'Auto Wash': (app, id) => app.autoWash(id),
  'a slider': (app, id) => app.changeControl(id, 'mudCutDb', 7),
  'a content correction': (app, id) => app.correctContent(id, 'speech'),
  "a repair's switch": (app, id) => app.setRepair(id, 'hum', false),
  export: (app, id) => app.exportProject(id, WAV_ORDER),
  'a tick': (app, id) => app.tickReleaseItem(id, 'credits', true),
  rename: (app, id) => app.renameProject(id, 'Renamed'),
  delete: (app, id) => app.deleteProject(id),
};

function launch() {
  const app = launchApp();
  app.engine.source = { ...app.engine.source, format: 'mp3', playsAsIs: false };
  app.engine.repairs = ['hum'];
  return app;
}

async function withEarlierWork() {
  device.reset();
  const app = launch();
  const id = await app.imported();
  await app.choosePreset(id, 'voice-clean');
  await app.exportProject(id, WAV_ORDER);
  await app.tickReleaseItem(id, 'rights', true);
  await settled();
  const earlier = await app.view(id);
  const [database, files] = [device.sqlite.serialize(), new Map(device.files)];
  async function restore() {
    device.reset(database);
    device.files = new Map(files);
    const restored = launch();
    await restored.startApp();
    return restored;
  }
  return { id, earlier, restore };
}

const viewsOf = (app) => Promise.all(app.projects().map(({ id }) => app.view(id)));

/** What a user would see, without the ids and times that differ from run to run. */
async function outcome(app) {
  return (await viewsOf(app))
    .map(({ project, report, chain, before, render, exports, releaseItems }) => ({
      name: project.name,
      status: project.status,
      content: report?.content,
      chain,
      hasBefore: before !== null,
      rendered: render?.recipe,
      exports: exports.map(({ fileName }) => fileName),
      releaseItems,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

async function reopenAndRetry(app) {
  for (const { id, status, errorMessage } of app.projects()) {
    expect(['analyzing', 'processing']).not.toContain(status);
    expect(errorMessage !== null).toBe(status === 'error');
    await (status === 'error' ? app.retryProject(id) : app.openProject(id));
    await settled();
  }
}

async function expectNothingLostOrStray(app, { id, earlier }) {
  const views = await viewsOf(app);
  expect(filesOnDevice()).toEqual(filesOf(...views));
  expect(device.sqlite.pragma('foreign_key_check')).toEqual([]);
  const view = views.find(({ project }) => project.id === id);
  if (!view) return;
  expect(view.exports.at(-1)).toEqual(earlier.exports[0]);
  expect(view.render).not.toBeNull();
  expect(view.releaseItems).toContainEqual(expect.objectContaining({ key: 'rights', state: 'ok' }));
}

describe.each(Object.entries(ACTIONS))('%s', (_name, act) => {
  let start, untouched, finished;
  const operations = [];

  beforeAll(async () => {
    start = await withEarlierWork();
    const app = await start.restore();
    untouched = await outcome(app);
    device.intercept = (operation) => void operations.push(operation);
    await act(app, start.id);
    finished = await outcome(app);
    expect(finished).not.toEqual(untouched);
  });

  function breakAt(index, fault) {
    let count = 0;
    device.intercept = () => (count++ === index ? fault() : undefined);
  }

  test('loses nothing to a failure at any step, and trying again finishes it', async () => {
    for (const index of operations.keys()) {
      let app = await start.restore();
      breakAt(index, () => Promise.reject(writeFailure()));
      const refusal = await act(app, start.id).then(
        () => null,
        (error) => error,
      );
      if (refusal) {
        expect(refusal.message).toBe('The file could not be saved.');
        expect(await outcome(app)).toEqual(untouched);
        await act(app, start.id);
      } else if (!operations[index].startsWith('remove')) {
        expect(app.projects().map(({ errorMessage }) => errorMessage)).toContain('The file could not be saved.');
      }
      await reopenAndRetry(app);
      expect(await outcome(app)).toEqual(finished);
      if (!operations[index].startsWith('remove')) await expectNothingLostOrStray(app, start);

      app = launch();
      await app.startApp();
      expect(await outcome(app)).toEqual(finished);
      await expectNothingLostOrStray(app, start);
    }
  });

  test('reopens in a true state, or offers Retry, after a kill at any step', async () => {
    for (const index of operations.keys()) {
      let app = await start.restore();
      breakAt(index, () => device.kill());
      void act(app, start.id);
      await settled();

      app = launch();
      await app.startApp();
      await expectNothingLostOrStray(app, start);
      await reopenAndRetry(app);
      expect([untouched, finished]).toContainEqual(await outcome(app));
      await expectNothingLostOrStray(app, start);
    }
  });
});

describe('on a full disk', () => {
  const fillDisk = (isFull = () => true) => {
    device.intercept = (operation) => {
      if (operation.startsWith('sql') && isFull()) throw new Error('database or disk is full');
    };
  };

  test('a change is kept in view with an error, and Retry stores and renders it', async () => {
    const app = freshApp();
    const id = await app.washed();
    fillDisk();
    await app.choosePreset(id, 'deep-clean');
    await settled();
    const { project, chain } = await app.view(id);
    expect(project).toMatchObject({ status: 'error', errorMessage: expect.stringContaining('no free space') });
    expect([chain.controls, app.state().render]).toEqual([PRESETS['deep-clean'].base, {}]);

    fillDisk(() => false);
    await app.retryProject(id);
    expect((await launchApp().view(id)).render.recipe.controls).toEqual(PRESETS['deep-clean'].base);
  });

  test('Dismiss takes the change back, and the error does not return', async () => {
    const app = freshApp();
    const id = await app.washed();
    fillDisk();
    await app.choosePreset(id, 'deep-clean');
    await app.cancelJob(id);
    await app.openProject(id);
    expect(app.projects()[0]).toMatchObject({ status: 'processed', presetId: 'auto' });
  });

  test("SQLite's own refusal is named, and the last good state stays", async () => {
    const app = freshApp();
    const id = await app.washed();
    const { render } = await app.view(id);
    device.sqlite.pragma(`max_page_count = ${device.sqlite.pragma('page_count', { simple: true })}`);
    await app.exportProject(id, { ...WAV_ORDER, metadata: { ...WAV_ORDER.metadata, aiNote: 'x'.repeat(50_000) } });
    expect(app.projects()[0].errorMessage).toMatch(/no free space/);
    expect(await launchApp().view(id)).toMatchObject({ project: { status: 'processed' }, render });
  });

  test('the app still starts, and deleting makes its own room', async () => {
    const id = await freshApp().washed();
    const app = launchApp();
    fillDisk(() => filesOnDevice().some((file) => file.startsWith('cache/')));
    await app.deleteProject(id);
    expect([app.projects(), filesOnDevice()]).toEqual([[], []]);
  });

  test('space is checked before the engine starts', async () => {
    const app = freshApp();
    const id = await app.imported();
    device.freeBytes = 15.7e6;
    await app.autoWash(id);
    expect(app.projects()[0].errorMessage).toBe('There is not enough free space. Free up 4.3 MB, then try again.');
    await app.cancelJob(id);
    expect(await app.exportProject(id, WAV_ORDER)).toBeNull();
    expect(app.projects()[0].errorMessage).toMatch(/not enough free space/);
    expect(app.calls()).toEqual(['probe', 'analyze']);
  });
});
