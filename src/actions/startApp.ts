import { AppState } from 'react-native';

import { appEngine } from '@/src/audio/engine/appEngine';
import { libraryLoaded } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import { readProjectHeads } from '@/src/storage/readProjects';
import { readSettings, refreshPresets } from '@/src/storage/settingsRows';
import { makingRoom, sweepStrayFiles } from '@/src/storage/strayFiles';

import { recovered } from './rules/status';

let started: Promise<void> | undefined;

async function start(): Promise<void> {
  // The first start after an update writes: it migrates the database, and stores the presets that have changed.
  await makingRoom(refreshPresets);
  const projects = (await readProjectHeads()).map((head) => recovered(head).project);
  store.dispatch(libraryLoaded({ projects, settings: await readSettings() }));
  // Stray files cost only space, so a sweep that fails is left to the next start.
  await sweepStrayFiles().catch(() => {});
  // iOS is "inactive" under its own sheets and Control Centre, where the app keeps running.
  AppState.addEventListener('change', (state) => appEngine.setPaused(state === 'background'));
}

/** Anything that writes a file awaits this first, or the sweep could take that file. A failed start can be tried again. */
export function startApp(): Promise<void> {
  started ??= start().catch((error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}
