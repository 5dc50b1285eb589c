import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { appEngine } from '@/src/audio/engine/appEngine';
import { store } from '@/src/state/store';
import { device } from '@/src/testing/device';
import { linkSystem } from '@/src/testing/phone/fakeLinking';

const mockFolder = {
  maxBytes: Infinity,
  list: async () => ['R&B 100%.wav'],
  find: async (name) =>
    name === 'Gone.wav' ? null : { uri: 'file:///Documents/take', name, size: 1000, disposable: false },
  put: jest.fn(async (_path, name) => name),
};
jest.mock('@/src/storage/files/shortcutFolder', () => ({ shortcutFolder: { open: async () => mockFolder } }));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: jest.requireActual('@/src/testing/phone/fakeLinking').reactNativeLinking,
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'audiocleanup' } },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...jest.requireActual('@/src/testing/phone/fakeLinking').expoLinking,
}));

const LINK =
  'audiocleanup://x-callback-url/wash?file=R%26B%20100%25.wav&x-success=caller://done&x-error=caller://failed';
const SLOWLY = { timeout: 20_000 };

/** Starts the app as the system does: the router asks for the link itself. */
function launch(link, timing?) {
  linkSystem.launch(link, timing);
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} />);
}

const deliver = (link) => act(async () => linkSystem.deliver(link));

async function follow(link) {
  launch(null);
  await screen.findByRole('button', { name: 'Settings' }, SLOWLY);
  await deliver(link);
}

const workFiles = () => [...device.files.keys()].filter((path) => path.startsWith('cache/work'));

beforeEach(() => {
  jest.clearAllMocks();
  linkSystem.opened = [];
  device.intercept = () => {};
  mockFolder.maxBytes = Infinity;
});

// This comes first, since only a new process has a cold start.
test('a link that starts a busy phone is answered with the file, and makes no project', async () => {
  launch(LINK, { lateMs: 400 });
  expect(await screen.findByText('Saved in the shortcut folder', {}, SLOWLY)).toBeOnTheScreen();
  expect(linkSystem.opened).toEqual(['caller://done?file=R%26B%20100%25%20mastered.wav&verification=pass']);
  expect([store.getState().library.projects, workFiles()]).toEqual([[], []]);
});

test('a link to the running app applies the repairs that analysis calls for', async () => {
  const report = await appEngine.analyze('any', {});
  const issues = [{ ...report.issues[0], repair: 'hum' }];
  jest.spyOn(appEngine, 'analyze').mockResolvedValueOnce({ ...report, issues });
  const encode = jest.spyOn(appEngine, 'encode');
  await follow(`${LINK}&preset=`);
  await screen.findByText('Saved in the shortcut folder', {}, SLOWLY);
  expect(encode.mock.calls.map(([, request]) => request)).toMatchObject([{ presetId: 'auto', repairs: ['hum'] }]);
});

test('a failed shortcut stays in view after the next, also where no app takes the answer', async () => {
  await follow('audiocleanup://x-callback-url/wash?file=Gone.wav&x-error=uninstalled://failed');
  await screen.findByText('The shortcut did not finish', {}, SLOWLY);
  await deliver(LINK);
  await screen.findByText('Saved in the shortcut folder', {}, SLOWLY);
  expect(screen.getByText(/“Gone.wav” did not finish. .*no file of that name/)).toBeVisible();
});

test.each(['probe', 'analyze', 'encode'])('a failure to %s is answered without the system’s words', async (call) => {
  device.intercept = (operation) => {
    if (operation === `engine ${call}`) throw new Error('/var/mobile/Secret');
  };
  await follow(LINK);
  await screen.findByText('The shortcut did not finish', {}, SLOWLY);
  expect(linkSystem.opened).toEqual([expect.stringMatching(/^caller:\/\/failed\?errorCode=failed&(?!.*Secret)/)]);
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
  expect([linkSystem.opened, mockFolder.put.mock.calls, workFiles()]).toEqual([['caller://cancelled'], [], []]);
});

test.each([launch, follow])('"Open with" imports the file and opens it, with the Library behind: %p', async (open) => {
  await open('content://com.example.files/R%26B%20100%25.wav');
  await screen.findByTestId('verdict', {}, SLOWLY);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect((await screen.findAllByRole('button', { name: /^R&B 100%, Ready/ }))[0]).toBeOnTheScreen();
});

test('a slow "Open with" can be cancelled, and then makes no project', async () => {
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  device.intercept = (operation) => (operation === 'engine probe' ? held : undefined);
  await follow('content://com.example.files/Slow.wav');
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  await screen.findByRole('button', { name: 'Settings' }, SLOWLY);
  await act(async () => resume());
  expect(store.getState().library.projects.map(({ name }) => name)).not.toContain('Slow');
});
