import { act, screen } from '@testing-library/react-native';

import { clearAllProjects } from '@/src/actions/project';
import { libraryLoaded } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import { device, incomingFile } from '@/src/testing/device';
import { find, PATIENT, press, readyProject, renderApp, seen } from '@/src/testing/renderApp';
import { appEngine } from '@/src/testing/standInAppEngine';
import { EngineError } from 'audio-engine';

async function slowImport() {
  await renderApp();
  let finishCopy;
  const copied = new Promise((resolve) => (finishCopy = resolve));
  device.intercept = () => copied;
  device.picked = incomingFile('Take 1.wav');
  await press('Import');
  await seen('Importing “Take 1.wav”…');
  return () => act(async () => finishCopy());
}

beforeEach(async () => {
  device.intercept = () => {};
  await clearAllProjects();
});

test('an import shows its progress, and then opens the project', async () => {
  const finishCopy = await slowImport();
  expect(screen.getByRole('button', { name: 'Try a sample' })).toBeDisabled();
  await finishCopy();
  expect(await screen.findByTestId('verdict', {}, PATIENT)).toBeOnTheScreen();
});

test('a slow import leaves the user on the screen that they moved to', async () => {
  const finishCopy = await slowImport();
  await press('Settings');
  await finishCopy();
  expect(store.getState().library.projects).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a slow import can be cancelled', async () => {
  const finishCopy = await slowImport();
  await press('Cancel');
  await find('button', 'Try a sample');
  await finishCopy();
  expect([store.getState().library.projects, screen.queryByText('Cancelled.')]).toEqual([[], null]);
});

test('a project that cannot be read offers removal in place of Retry', async () => {
  appEngine.failNext('analyze', new EngineError('damaged', 'Little of this file can be read.'));
  await renderApp(`/project/${await readyProject()}`);
  await seen('Little of this file can be read.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await press('Remove project');
  await press('Delete');
  await seen('Import an audio file to start');
});

test('a file over 2 GB is refused by name', async () => {
  await renderApp();
  device.picked = incomingFile('Huge.wav', 3e9);
  await press('Import');
  expect(await screen.findByText(/larger than 2 GB/)).toBeOnTheScreen();
  expect(screen.getByText('Import an audio file to start')).toBeOnTheScreen();
});

test('a delete that fails says so and keeps the project, and can be tried again', async () => {
  await readyProject('Demo.wav');
  await renderApp();
  await press('More for Demo');
  await press('Delete');
  device.intercept = () => Promise.reject(new Error('disk I/O error'));
  await press('Delete');
  expect(await screen.findByText(/could not/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('project-row')).toHaveLength(1);

  device.intercept = () => {};
  await press('Delete');
  expect(await screen.findByText('Import an audio file to start')).toBeOnTheScreen();
});

test('of 500 projects, only those near the screen are mounted', async () => {
  await readyProject();
  await renderApp();
  const { projects, settings } = store.getState().library;
  const many = Array.from({ length: 500 }, (_, index) => ({ ...projects[0], id: String(index) }));
  await act(async () => store.dispatch(libraryLoaded({ projects: many, settings })));
  expect(screen.getByText('500 projects')).toBeOnTheScreen();
  expect(screen.getAllByTestId('project-row').length).toBeLessThan(30);
});
