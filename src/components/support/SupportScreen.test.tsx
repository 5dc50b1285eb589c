import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteProject } from '@/src/actions/project';
import { changeSettings } from '@/src/actions/settings';
import { reportQueue } from '@/src/reports/appReports';
import { device } from '@/src/testing/device';
import { network } from '@/src/testing/phone/fakeNetwork';
import { readyProject, renderApp } from '@/src/testing/renderApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: { version: '1.0.0', scheme: 'audiocleanup', extra: { reportEndpoint: 'http://127.0.0.1/reports' } },
  },
}));
jest.mock('@/src/storage/files/phonePaths', () => ({ uriOf: (path) => `file:///app/${path}` }));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function send(message, project?) {
  fireEvent.changeText(screen.getByLabelText('What happened?'), message);
  if (project) fireEvent.press(screen.getByRole('radio', { name: project }));
  press('Send report');
  if (project) fireEvent.press(await screen.findByRole('button', { name: 'Send with audio' }));
}

beforeEach(async () => {
  Object.assign(global, { fetch: network.fetch, FormData: network.FormData });
  Object.assign(network, { status: 204, posts: [] });
  device.intercept = () => {};
  await changeSettings({ includeAudioInSupport: true });
});

test('confirmed audio is posted by its URI, and a report refused for its size can go without it', async () => {
  const id = await readyProject('Large.wav');
  await renderApp('/support');
  network.status = 413;
  await send('It hisses 🎧', /Large/);
  await screen.findByText(/with audio\sThe server refused it/);

  network.status = 204;
  press('Send without audio');
  await screen.findByText(/Your report was sent/);
  const report = expect.stringContaining('It hisses 🎧');
  expect(network.posts).toEqual([{ report, audio: `file:///app/data/sources/${id}.wav` }, { report }]);
});

test('a waiting report loses its audio with its project', async () => {
  const id = await readyProject('Demo.wav');
  await renderApp('/support');
  network.status = 400;
  await send('It hums', /Demo/);
  await screen.findByText(/with audio\sThe server refused it/);

  await act(() => deleteProject(id));
  await waitFor(() => expect(screen.queryAllByText(/with audio/).length).toBe(0));
  network.status = 204;
  press('Retry');
  await screen.findByText(/Your report was sent/);
  expect([network.posts[1].audio, reportQueue.state.waiting]).toEqual([undefined, []]);
});

test('a report behind an upload is not called offline, and one deleted while sending is not called sent', async () => {
  await renderApp('/support');
  network.status = null;
  await send('First');
  await screen.findByText(/Sending…/);
  await send('Second');
  await screen.findByText(/Waiting its turn/);

  for (const left of [1, 0]) {
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    press('Delete report');
    await waitFor(() => expect(screen.queryAllByTestId('waiting-report').length).toBe(left));
  }
  await act(() => reportQueue.send('none'));
  expect(screen.queryByText(/Your report was/)).toBeNull();
});

test('a report that cannot be stored says so, and its text stays in the form', async () => {
  await renderApp('/support');
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'A long story');
  device.intercept = () => Promise.reject(new Error('disk I/O error'));
  press('Send report');
  await screen.findByText(/could not/);
  expect(screen.getByDisplayValue('A long story')).toBeOnTheScreen();
  expect(network.posts).toEqual([]);
});
