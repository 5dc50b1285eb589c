/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the app's modules afresh */
import { AppState } from 'react-native';

import { device, incomingFile } from './device';

// These hold no state, and loading them again would take most of a test's time.
const STATELESS = [
  '@/src/storage/records',
  '@/src/storage/schema',
  '@reduxjs/toolkit',
  'async-mutex',
  'audio-engine',
  'audio-engine/testing/standInEngine',
  'audio-engine/testing/standInReport',
  'drizzle-orm',
  'drizzle-orm/errors',
  'drizzle-orm/sqlite-core',
  'drizzle-orm/sqlite-proxy',
  'react-native',
  'uuid',
  'zod',
].map((name) => [name, require(name)]);

export const WAV_ORDER = {
  choices: { format: 'wav24', rate: 'keep', stereo: false },
  fileName: 'Song',
  metadata: { title: 'Song', artist: '', explicit: false, aiNote: '' },
} as const;

/** The stand-ins use no timers, so after this everything has run as far as it can. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** Kills the app, if it runs, and loads its actions again on the same device, with no screens. */
export function launchApp() {
  device.kill();
  jest.resetModules();
  for (const [name, library] of STATELESS) jest.doMock(name, () => library);
  const listen = jest.spyOn(AppState, 'addEventListener').mockClear();

  const { store } = require('@/src/state/store');
  const { usingProject } = require('@/src/actions/jobs/openProjects');
  const app = {
    ...require('@/src/actions/exportProject'),
    ...require('@/src/actions/importing'),
    ...require('@/src/actions/project'),
    ...require('@/src/actions/releasePrep'),
    ...require('@/src/actions/rules/recipe'),
    ...require('@/src/actions/settings'),
    ...require('@/src/actions/startApp'),
    ...require('@/src/actions/wash'),
    ...require('@/src/storage/heldFiles'),
    engine: require('./standInAppEngine').appEngine,
    state: () => store.getState(),
    projects: () => store.getState().library.projects,
    view: (id: string) => usingProject(id, async (open) => open.state),
    calls: () => app.engine.calls.map(({ call }) => call),
    becomes: (state: 'active' | 'inactive' | 'background') => listen.mock.calls.forEach(([, tell]) => tell(state)),
    async imported(name?: string) {
      const id = await app.importFile(incomingFile(name, app.engine.source.sizeBytes));
      await settled();
      return id;
    },
    async washed() {
      const id = await app.imported();
      await app.autoWash(id);
      await settled();
      return id;
    },
  };
  return app;
}

export function freshApp() {
  device.reset();
  return launchApp();
}

/** Every file that these projects point to, sorted. */
export function filesOf(...views) {
  const owned = views.flatMap(({ project, before, render, exports }) => [
    project.sourceUri,
    ...[before, render, ...exports].flatMap((file) => file?.fileUri ?? []),
  ]);
  return [...new Set(owned)].sort();
}

export const filesOnDevice = () => [...device.files.keys()].sort();
