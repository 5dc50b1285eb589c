import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, type Href } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { importFile } from '@/src/actions/importing';
import { openProject } from '@/src/actions/project';
import { startApp } from '@/src/actions/startApp';

import { incomingFile } from './device';

const settle = () => act(() => new Promise((settled) => setTimeout(settled)));

/**
 * Renders the app's real routes at a path. expo-router's own `renderRouter` would also force fake timers, and a
 * Reanimated mock that lacks hooks which the timeline uses.
 */
export async function renderApp(path = '/') {
  await startApp();
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  await settle();
  // Not as the first location, which counts as a link from outside, and those may open only a few routes.
  if (path !== '/') act(() => router.push(path as Href));
  await settle();
  return screen;
}

/** An imported and analyzed project's id. */
export async function readyProject(fileName?: string) {
  const id = await importFile(incomingFile(fileName));
  await openProject(id);
  return id;
}

export const PATIENT = { timeout: 20_000 };
export const find = (role, name) => screen.findByRole(role, { name, disabled: false }, PATIENT);
export const seen = async (text) => expect(await screen.findByText(text, {}, PATIENT)).toBeOnTheScreen();
export const press = async (name, role = 'button') => {
  const target = await find(role, name);
  await act(async () => fireEvent.press(target));
};
