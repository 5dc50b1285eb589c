import fc from 'fast-check';

import { device } from '@/src/testing/device';
import { filesOf, filesOnDevice, freshApp, launchApp, settled, WAV_ORDER } from '@/src/testing/launchApp';
import { PRESET_IDS, PRESETS } from 'audio-engine';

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
  expect(view.render.recipe.controls).toEqual(PRESETS['voice-clean'].base);
  expect(view.chain).toEqual({ source: 'preset', controls: view.render.recipe.controls });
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
    render: { recipe: { controls: { mudCutDb: 8 } }, source: 'manual', tuning: null },
  });
  await app.resetControl(id, 'mudCutDb');
  expect(chain.controls.mudCutDb).toBe(3);
  expect((await app.view(id)).chain).toEqual(chain);
});

test('a job shows, and Cancel ends it, while the step before it is still stopping', async () => {
  const id = await app.washed();
  device.intercept = (operation) => (operation === 'engine render' ? new Promise(() => {}) : undefined);
  const shown = [];
  for (const tap of [() => app.changeControl(id, 'deEssDb', 4), () => app.autoWash(id), () => app.cancelJob(id)]) {
    void tap();
    await settled();
    shown.push(app.state().render[id]?.kind);
  }
  expect(shown).toEqual(['render', 'wash', undefined]);
});

test('a second tap on Auto Wash does not start it again', async () => {
  const id = await app.imported();
  const release = app.engine.hold('render');
  void app.autoWash(id);
  await settled();
  const again = app.autoWash(id);
  await settled();
  release();
  await again;
  expect([status(), app.calls()]).toEqual(['processed', ['probe', 'analyze', 'render']]);
});

describe('a result', () => {
  test('keeps its own recipe during the next render, and after that is cut off', async () => {
    const id = await app.imported();
    await app.choosePreset(id, 'deep-clean');
    app.engine.hold('render');
    void app.choosePreset(id, 'light-polish');
    await settled();
    for (const view of [await app.view(id), await launchApp().view(id)]) {
      expect(view.render).toMatchObject({ source: 'preset', recipe: { presetId: 'deep-clean' } });
      expect([view.recipe.presetId, app.isCurrent(view, view.render)]).toEqual(['light-polish', false]);
    }
  });

  test.each([
    ['a control', (id) => app.changeControl(id, 'targetLufs', -20), (id) => app.resetControl(id, 'targetLufs')],
    ['the preset', (id) => app.choosePreset(id, 'deep-clean'), (id) => app.choosePreset(id, 'light-polish')],
    ['music or speech', (id) => app.correctContent(id, 'speech'), (id) => app.correctContent(id, 'music')],
    ['a repair', (id) => app.setRepair(id, 'hum', false), (id) => app.setRepair(id, 'hum', true)],
  ])('is out of date once %s has changed, and current when that is put back', async (_name, change, putBack) => {
    app.engine.repairs = ['hum'];
    const id = await app.imported();
    await app.choosePreset(id, 'light-polish');
    await app.exportProject(id, WAV_ORDER);
    const standing = async () => {
      const view = await app.view(id);
      return [status(), app.isCurrent(view, view.render), app.isCurrent(view, view.exports[0])];
    };
    await change(id);
    expect(await standing()).toEqual(['processed', true, false]);
    await putBack(id);
    expect(await standing()).toEqual(['exported', true, true]);
  });
});

describe('correcting the content', () => {
  test('and reversing that after a kill gives the first controls again', async () => {
    const id = await app.washed();
    const { recipe } = await app.view(id);
    app.engine.hold('render');
    void app.correctContent(id, 'speech');
    await settled();
    app = launchApp();
    await app.correctContent(id, 'music');
    expect((await app.view(id)).render.recipe).toEqual(recipe);
  });

  test('analyzes and tunes again', async () => {
    const id = await app.washed();
    await app.correctContent(id, 'speech');
    expect(await launchApp().view(id)).toMatchObject({
      report: { content: 'speech' },
      render: { lufs: -16, recipe: { content: 'speech' } },
    });
  });

  test.each([
    ['analyze', 'Cancel'],
    ['render', 'Cancel'],
    ['render', 'Dismiss after a kill'],
  ])('is taken back whole during %s by %s', async (call, way) => {
    const id = await app.washed();
    const { report, recipe, render } = await app.view(id);
    app.engine.hold(call);
    void app.correctContent(id, 'speech');
    await settled();
    if (way !== 'Cancel') app = launchApp();
    const calls = app.calls();
    await app.cancelJob(id);
    expect(app.calls()).toEqual(calls);
    for (const view of [await app.view(id), await launchApp().view(id)]) {
      expect(view).toMatchObject({ project: { status: 'processed' }, correction: null, report, recipe, render });
    }
  });
});

describe('repairs', () => {
  beforeEach(() => void (app.engine.repairs = ['hum', 'noise']));

  test('are on where a preset is the first render', async () => {
    const id = await app.imported();
    const render = jest.spyOn(app.engine, 'render');
    await app.choosePreset(id, 'voice-clean');
    expect(render.mock.calls[0][1]).toMatchObject({ presetId: 'voice-clean', repairs: ['hum', 'noise'] });
  });

  test('can be switched before the first render, without starting it', async () => {
    const id = await app.imported();
    await app.setRepair(id, 'noise', false);
    expect(status()).toBe('ready');
    app.engine.hold('render');
    void app.autoWash(id);
    await app.cancelJob(id);
    expect((await app.view(id)).recipe.repairs).toEqual(['hum']);
  });

  test('stay off under every preset, in the export, and after a restart', async () => {
    const id = await app.washed();
    await app.setRepair(id, 'hum', false);
    expect((await app.view(id)).render).toMatchObject({ source: 'auto', tuning: { length: 9 } });
    app = launchApp();
    for (const presetId of PRESET_IDS) {
      await app.choosePreset(id, presetId);
      expect((await app.view(id)).render.recipe).toMatchObject({ presetId, repairs: ['noise'] });
    }
    const encode = jest.spyOn(app.engine, 'encode');
    await app.exportProject(id, WAV_ORDER);
    expect(encode.mock.calls[0][1].repairs).toEqual(['noise']);
  });
});

describe('undo', () => {
  async function handSet() {
    const id = await app.imported();
    await app.choosePreset(id, 'voice-clean');
    await app.changeControl(id, 'deEssDb', 9);
    return { id, chain: (await app.view(id)).chain };
  }

  test('brings back hand-set sliders after several presets, Re-tune and a restart', async () => {
    const { id, chain } = await handSet();
    await app.choosePreset(id, 'deep-clean');
    await app.autoWash(id);
    app = launchApp();
    await app.undoPreset(id);
    expect(await app.view(id)).toMatchObject({
      chain,
      handSet: null,
      render: { source: 'manual', recipe: { presetId: 'voice-clean', controls: chain.controls } },
    });
  });

  test('outlasts its own cancel, and ends when a slider is moved', async () => {
    const { id, chain } = await handSet();
    await app.autoWash(id);
    const release = app.engine.hold('render');
    void app.undoPreset(id);
    await settled();
    await app.cancelJob(id);
    expect((await app.view(id)).handSet.controls).toEqual(chain.controls);
    release();
    await app.changeControl(id, 'lowCutHz', 99);
    expect((await app.view(id)).handSet).toBeNull();
  });
});

test('after any run of taps, cancels, failures and kills, the project agrees with its result and with storage', async () => {
  const taps = {
    wash: (id) => app.autoWash(id),
    preset: (id) => app.choosePreset(id, 'social-preview'),
    slider: (id) => app.changeControl(id, 'deEssDb', 9),
    undo: (id) => app.undoPreset(id),
    speech: (id) => app.correctContent(id, 'speech'),
    music: (id) => app.correctContent(id, 'music'),
    repair: (id) => app.setRepair(id, 'hum', false),
    export: (id) => app.exportProject(id, WAV_ORDER),
    cancel: (id) => app.cancelJob(id),
    retry: (id) => app.retryProject(id),
    failure: () => app.engine.failNext('render'),
    kill: () => relaunch(),
  };
  function relaunch() {
    app = launchApp();
    Object.assign(app.engine, { repairs: ['hum'], source: { ...app.engine.source, playsAsIs: false } });
  }
  // Each tap comes after that many writes and engine calls of those before it.
  const run = fc.array(fc.tuple(fc.constantFrom(...Object.keys(taps)), fc.nat(24)), { minLength: 3, maxLength: 8 });

  const property = fc.asyncProperty(run, fc.constantFrom('cancel', 'retry'), async (steps, ending) => {
    device.reset();
    relaunch();
    const id = await app.washed();
    const waiting = [];
    for (const [tap, operations] of [...steps, [ending, 200]]) {
      device.intercept = () => new Promise((proceed) => waiting.push(proceed));
      void taps[tap](id);
      await settled();
      for (let count = 0; count < operations && waiting.length > 0; count++) {
        waiting.shift()();
        await settled();
      }
    }

    const view = await app.view(id);
    const { project, report, chain, correction } = view;
    expect([app.state().render, filesOnDevice()]).toEqual([{}, filesOf(view)]);
    fc.pre(project.status !== 'error');
    expect(view.render.recipe).toEqual(view.recipe);
    expect(report.content).toBe(correction ?? 'music');
    if (chain.source !== 'manual') expect(chain.controls).toEqual(app.restingControls(view));
    expect(await launchApp().view(id)).toEqual(view);
  });
  await fc.assert(property, { seed: 12, numRuns: 40 });
});
