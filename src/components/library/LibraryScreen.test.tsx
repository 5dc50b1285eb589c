import { act, fireEvent, screen } from '@testing-library/react-native';

import { clearAllProjects } from '@/src/actions/project';
import { libraryLoaded } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import { device, incomingFile } from '@/src/testing/device';
import { readyProject, renderApp } from '@/src/testing/renderApp';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(async () => {
  device.intercept = () => {};
  await clearAllProjects();
});

test('an import shows its progress, and then opens the project', async () => {
  await renderApp();
  let finishCopy;
  const copied = new Promise((resolve) => (finishCopy = resolve));
  device.intercept = () => copied;
  device.picked = incomingFile('Take 1.wav');
  press('Import');
  expect(await screen.findByText('Importing “Take 1.wav”…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try a sample' })).toBeDisabled();
  finishCopy();
  expect(await screen.findByTestId('verdict', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('a file over 2 GB is refused by name', async () => {
  await renderApp();
  device.picked = incomingFile('Huge.wav', 3e9);
  press('Import');
  expect(await screen.findByText(/larger than 2 GB/)).toBeOnTheScreen();
  expect(screen.getByText('Import an audio file to start')).toBeOnTheScreen();
});

test('a delete that fails says so and keeps the project, and can be tried again', async () => {
  await readyProject('Demo.wav');
  await renderApp();
  press('More for Demo');
  press('Delete');
  device.intercept = () => Promise.reject(new Error('disk I/O error'));
  press('Delete');
  expect(await screen.findByText(/could not/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('project-row')).toHaveLength(1);

  device.intercept = () => {};
  press('Delete');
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
