// One file for all of a project's screens, since each test file pays for loading every route.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { clearAllProjects } from '@/src/actions/project';
import { readyProject, renderApp } from '@/src/testing/renderApp';
import { appEngine } from '@/src/testing/standInAppEngine';
import { cutShortNotice } from 'audio-engine/formats/notices';
import { STAND_IN_SOURCE } from 'audio-engine/testing/standInReport';

const PATIENT = { timeout: 20_000 };
const find = (role, name) => screen.findByRole(role, { name }, PATIENT);
const seen = async (text) => expect(await screen.findByText(text, {}, PATIENT)).toBeOnTheScreen();
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENT));

async function open(path = '') {
  await renderApp(`/project/${await readyProject('Demo.wav')}${path}`);
}

afterEach(async () => {
  appEngine.source = STAND_IN_SOURCE;
  appEngine.measured = {};
  await act(clearAllProjects);
});

test('a card opens, and Auto Wash shows its tuning and then marks the card', async () => {
  await open();
  expect(await find('button', /^Loudness: .*−9\.0 LUFS/)).toBeOnTheScreen();
  await press(/^Muddy low mids/);
  await seen('Fix: Mud cut');

  const finish = appEngine.hold('render');
  await press('Auto Wash');
  await seen('Auto Wash is tuning');
  await seen(/^Cut 3\.0 dB at 320 Hz/);
  finish();
  await seen('Mastered, with 1 issue fixed.');
  expect(within(screen.getByTestId('issue-mud')).getByText('Fixed')).toBeOnTheScreen();
  expect(await find('button', /Before −9\.0 LUFS, after −14\.0 LUFS/)).toBeOnTheScreen();
});

test('Auto Wash can be cancelled, and a failed one offers Retry', async () => {
  await open();
  const finish = appEngine.hold('render');
  await press('Auto Wash');
  await press('Cancel');
  await find('button', 'Auto Wash');
  finish();
  expect(screen.queryByTestId('wash-summary')).toBeNull();

  appEngine.failNext('render');
  await press('Auto Wash');
  await press('Retry');
  await seen('What Auto Wash did');
});

test('a file that is cut short says so', async () => {
  appEngine.source = { ...STAND_IN_SOURCE, notices: [cutShortNotice(30_000)] };
  await open();
  await seen(/This file is cut short.*first 0:30/);
});

test('a screen reader moves a slider, and reset brings it back', async () => {
  await open('/controls');
  const slider = await find('adjustable', 'De-esser');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await seen('Adjusted from Auto');
  expect(slider).toHaveAccessibilityValue({ text: '0.5 dB' });
  await press('Reset De-esser');
  await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '0.0 dB' }), PATIENT);
});
