import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { currentSettings } from '@/src/actions/settings';
import { sweepStrayFiles } from '@/src/storage/strayFiles';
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

test('an engine check that fails can be shared, and what it could not remove is swept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  const signals = () => [...device.files.keys()].filter((path) => path.endsWith('/song.wav'));
  await renderApp('/settings');
  device.intercept = (operation) => {
    if (/^(engine|remove)/.test(operation)) throw new Error('Stopped');
  };
  fireEvent.press(screen.getByText('Check audio engine'));
  fireEvent.press(await screen.findByText('Share the result'));
  await waitFor(() => expect(share.mock.lastCall[0].message).toContain('Audio engine: Failed'));

  expect(signals()).toHaveLength(1);
  device.intercept = () => {};
  await sweepStrayFiles();
  expect(signals()).toEqual([]);
});
