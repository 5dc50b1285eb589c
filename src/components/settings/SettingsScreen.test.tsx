import { fireEvent, screen } from '@testing-library/react-native';

import { currentSettings } from '@/src/actions/settings';
import { device } from '@/src/testing/device';
import { readyProject, renderApp } from '@/src/testing/renderApp';

jest.mock('@/src/storage/files/shortcutFolder', () => {
  let place = null;
  return { shortcutFolder: { describe: async () => place, choose: async () => void (place = 'Music/Drop') } };
});

beforeEach(() => {
  device.intercept = () => {};
});

test('it shows the storage used, and the shortcut folder once one is granted', async () => {
  await readyProject();
  await renderApp('/settings');
  expect(await screen.findByText('5.3 MB')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('None chosen'));
  expect(await screen.findByText('Music/Drop')).toBeOnTheScreen();
});

test('a setting that cannot be saved says so, and keeps its value', async () => {
  await renderApp('/settings');
  device.intercept = () => Promise.reject(new Error('disk I/O error'));
  fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false);
  expect(await screen.findByText('The setting was not saved')).toBeOnTheScreen();
  expect(await currentSettings()).toMatchObject({ crashReports: true });
});
