import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteProject } from '@/src/actions/project';
import { changeSettings } from '@/src/actions/settings';
import { reportQueue } from '@/src/reports/appReports';
import { device } from '@/src/testing/device';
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
const answer = (status) => fetch.mockResolvedValue({ status, ok: status < 300, url: '' });
const postedAudio = () => fetch.mock.lastCall[1].body.getParts().filter(({ fieldName }) => fieldName === 'audio');

beforeEach(() => {
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  global.fetch = jest.fn();
  device.intercept = () => {};
});

test('confirmed audio is posted by its URI, and is left out once its project is deleted', async () => {
  const id = await readyProject('Demo.wav');
  await changeSettings({ includeAudioInSupport: true });
  await renderApp('/support');
  answer(413);
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'It hisses');
  fireEvent.press(screen.getByRole('radio', { name: /Demo/ }));
  press('Send report');
  fireEvent.press(await screen.findByRole('button', { name: 'Send with audio' }));
  await screen.findByText(/The server refused it/);
  expect(postedAudio()).toMatchObject([{ uri: `file:///app/data/sources/${id}.wav`, name: 'audio.wav' }]);

  await act(() => deleteProject(id));
  answer(204);
  press('Retry');
  await screen.findByText(/Your report was sent/);
  expect([postedAudio(), reportQueue.state.waiting]).toEqual([[], []]);
});

test('a report that cannot be stored says so, and its text stays in the form', async () => {
  await renderApp('/support');
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'A long story');
  device.intercept = () => Promise.reject(new Error('disk I/O error'));
  press('Send report');
  await screen.findByText(/could not/);
  expect(screen.getByDisplayValue('A long story')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
