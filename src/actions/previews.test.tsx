import { device } from '@/src/testing/device';
import { filesOf, filesOnDevice, freshApp, launchApp, settled, WAV_ORDER } from '@/src/testing/launchApp';
import { noSpace } from 'audio-engine';

let app;

/** From here on each source needs a copy to play, and it and each of its previews take `megabytes`. */
function sourcesOf(megabytes: number) {
  const sizeBytes = megabytes * 1e6;
  app.engine.source = { ...app.engine.source, playsAsIs: false, sizeBytes, frames: sizeBytes / 4 };
}

const previewCount = (id) => filesOnDevice().filter((path) => path.startsWith(`cache/previews/${id}`)).length;

beforeEach(() => {
  app = freshApp();
  sourcesOf(10);
});
afterEach(() => void jest.useRealTimers());

test('nothing but the source is written until a project is washed', async () => {
  const id = await app.imported();
  await app.openProject(id);
  await settled();
  expect([filesOnDevice().length, app.calls()]).toEqual([1, ['probe', 'analyze']]);
  await app.autoWash(id);
  await settled();
  expect(previewCount(id)).toBe(2);
});

test('a copy of Before is no job, gives way to the jobs of any project, and is made afterwards', async () => {
  const other = await app.imported();
  const copy = jest.spyOn(app.engine, 'copyPlayable');
  const release = app.engine.hold('copyPlayable');
  const id = await app.washed();
  expect([app.projects()[0].status, app.state().render]).toEqual(['processed', {}]);

  await app.choosePreset(id, 'deep-clean');
  await settled();
  await app.exportProject(other, WAV_ORDER);
  expect(copy.mock.calls.slice(0, 2).map(([, , { signal }]) => signal.aborted)).toEqual([true, true]);
  release();
  await app.openProject(id);
  await settled();
  expect(await app.view(id)).toMatchObject({ before: { gainDb: 0 }, render: { recipe: { presetId: 'deep-clean' } } });
  expect(previewCount(id)).toBe(2);
});

test('a preview that fails, or does not fit, is no error', async () => {
  app.engine.failNext('copyPlayable', noSpace());
  const id = await app.washed();
  expect(await app.view(id)).toMatchObject({ project: { status: 'processed' }, before: null });

  device.freeBytes = 25e6;
  await app.choosePreset(id, 'deep-clean');
  await app.openProject(id);
  await settled();
  expect(await app.view(id)).toMatchObject({
    project: { status: 'processed' },
    before: null,
    render: { fileUri: null, recipe: { presetId: 'deep-clean' } },
  });
  expect(previewCount(id)).toBe(0);
});

test('purged previews leave the figures standing and are made again, which is no edit', async () => {
  const id = await app.washed();
  await app.exportProject(id, WAV_ORDER);
  const { project, before, render } = await app.view(id);
  device.files.delete(before.fileUri);
  device.files.delete(render.fileUri);

  app = launchApp();
  expect(await app.view(id)).toMatchObject({ project, before: null, render: { ...render, fileUri: null } });
  await app.openProject(id);
  await settled();
  const view = await app.view(id);
  expect(view.project).toMatchObject({ status: 'exported', updatedAt: project.updatedAt });
  expect(view.render).toEqual({ ...render, fileUri: expect.any(String) });
  expect([previewCount(id), filesOnDevice()]).toEqual([2, filesOf(view)]);
});

test('previews share a budget, and those of the project least recently opened go first', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  sourcesOf(100);
  const ids = [];
  for (const act of [app.washed, app.washed, () => app.openProject(ids[0]), app.washed]) {
    jest.advanceTimersByTime(1000);
    ids.push(await act());
  }
  expect(ids.filter(Boolean).map(previewCount)).toEqual([2, 1, 2]);
});

test('a track too long for the budget keeps its After alone', async () => {
  const short = await app.washed();
  sourcesOf(635);
  expect([short, await app.washed()].map(previewCount)).toEqual([0, 1]);
});

test('previews give their room to an import, but only if it then fits', async () => {
  const id = await app.washed();
  device.freeBytes = 5e6;
  await expect(app.imported()).rejects.toThrow('Free up 5.0 MB');
  expect(previewCount(id)).toBe(2);
  device.freeBytes = 25e6;
  await app.imported();
  expect([previewCount(id), (await app.view(id)).project.status]).toEqual([1, 'processed']);
});

test('deleting a project stops its preview', async () => {
  const release = app.engine.hold('copyPlayable');
  await app.deleteProject(await app.washed());
  device.intercept = jest.fn();
  release();
  await settled();
  expect([filesOnDevice(), device.intercept.mock.calls]).toEqual([[], []]);
});

test('mode, divider and loop are kept with the project, and are no edit', async () => {
  const id = await app.washed();
  const { updatedAt } = app.projects()[0];
  const loop = { startMs: 1000, endMs: 4000 };
  await Promise.all([
    app.saveListening(id, { mode: 'split', dividerShare: 0.3 }),
    app.saveListening(id, { loop, looping: true }),
  ]);
  device.intercept = () => Promise.reject(new Error('database or disk is full'));
  await app.saveListening(id, { mode: 'before' });
  expect(app.projects()[0]).toMatchObject({ status: 'processed', updatedAt });
  expect((await launchApp().view(id)).listening).toEqual({ mode: 'split', dividerShare: 0.3, loop, looping: true });
});
