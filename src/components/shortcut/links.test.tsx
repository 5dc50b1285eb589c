import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { redirectSystemPath } from '@/app/+native-intent';
import { store } from '@/src/state/store';
import { device } from '@/src/testing/device';
import { renderApp } from '@/src/testing/renderApp';

const mockFolder = {
  maxBytes: Infinity,
  list: async () => ['R&B 100%.wav'],
  find: async (name) => ({ uri: 'file:///Documents/take', name, size: 1000, disposable: false }),
  put: jest.fn(async (_path, name) => name),
};
jest.mock('@/src/storage/files/shortcutFolder', () => ({ shortcutFolder: { open: async () => mockFolder } }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const LINK =
  'audiocleanup://x-callback-url/wash?file=R%26B%20100%25.wav&x-success=caller://done&x-error=caller://failed';
const SLOWLY = { timeout: 20_000 };

const follow = (link) => renderApp(redirectSystemPath({ path: link, initial: false }));

const workFiles = () => [...device.files.keys()].filter((path) => path.startsWith('cache/work'));

beforeEach(() => {
  jest.clearAllMocks();
  device.intercept = () => {};
  mockFolder.maxBytes = Infinity;
});

test('a link is answered with the file, and makes no project', async () => {
  await follow(LINK);
  expect(await screen.findByText('Saved in the shortcut folder', {}, SLOWLY)).toBeOnTheScreen();
  expect(openURL.mock.calls).toEqual([['caller://done?file=R%26B%20100%25%20mastered.wav&verification=pass']]);
  expect([store.getState().library.projects, workFiles()]).toEqual([[], []]);
});

test.each(['probe', 'analyze', 'encode'])('a failure to %s is answered without the system’s words', async (call) => {
  device.intercept = (operation) => {
    if (operation === `engine ${call}`) throw new Error('/var/mobile/Secret');
  };
  await follow(LINK);
  await screen.findByText('The shortcut did not finish', {}, SLOWLY);
  expect(openURL.mock.calls).toEqual([[expect.stringMatching(/^caller:\/\/failed\?errorCode=failed&(?!.*Secret)/)]]);
  expect([mockFolder.put.mock.calls, workFiles()]).toEqual([[], []]);
});

test('a result too large for the folder is refused', async () => {
  mockFolder.maxBytes = 1e6;
  await follow(LINK);
  expect(await screen.findByText(/up to 1.0 MB/, {}, SLOWLY)).toBeOnTheScreen();
  expect(mockFolder.put).not.toHaveBeenCalled();
});

test('Cancel answers through x-cancel, and saves nothing', async () => {
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  device.intercept = (operation) => (operation === 'engine analyze' ? held : undefined);
  await follow(`${LINK}&x-cancel=caller://cancelled`);
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel', disabled: false }, { timeout: 20_000 }));
  resume();
  await screen.findByText('The shortcut did not finish', {}, SLOWLY);
  expect([openURL.mock.calls, mockFolder.put.mock.calls, workFiles()]).toEqual([[['caller://cancelled']], [], []]);
});

test('"Open with" imports the file and opens it, with the Library behind', async () => {
  await follow('content://com.example.files/R%26B%20100%25.wav');
  await screen.findByTestId('verdict', {}, SLOWLY);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('button', { name: /^R&B 100%, Ready/ })).toBeOnTheScreen();
});
