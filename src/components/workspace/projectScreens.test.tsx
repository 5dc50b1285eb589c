// One file for all of a project's screens, since each test file pays for loading every route.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { clearAllProjects } from '@/src/actions/project';
import { NO_PROMISE_NOTICE } from '@/src/release/wording';
import { device } from '@/src/testing/device';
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

test('the export form keeps what was typed, and names a missing file name', async () => {
  await open();
  await press('Export');
  fireEvent.changeText(await screen.findByLabelText('Artist'), '夜');
  await press('Back');
  await press('Export');
  expect(await screen.findByLabelText('Artist')).toHaveDisplayValue('夜');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Demo');

  fireEvent.changeText(screen.getByLabelText('File name'), ' ');
  await press('Export and verify');
  await seen('Give the file a name.');
});

test('a failed check comes first in the report, and a denied save keeps the file', async () => {
  appEngine.measured = { clippedSamples: 12 };
  await open('/export');
  await press('Export and verify');
  await screen.findByTestId('report-verdict', {}, PATIENT);
  const [first] = screen.getAllByTestId(/^check-/);
  expect(first).toHaveTextContent(/Clipping.*Fail.*12/);

  const files = [...device.files.keys()];
  device.intercept = () => Promise.reject(new Error('Saving was denied.'));
  await press('Share or Save to Files');
  await seen('Saving was denied.');
  device.intercept = () => {};
  expect([...device.files.keys()]).toEqual(files);
});

test('the notice stays when everything is ticked or dismissed', async () => {
  await open('/release');
  await find('checkbox', 'Artwork');
  for (const box of screen.getAllByRole('checkbox')) await act(async () => fireEvent.press(box));
  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5));
  await seen(NO_PROMISE_NOTICE);

  for (const dismiss of screen.getAllByRole('button', { name: /^Dismiss / }))
    await act(async () => fireEvent.press(dismiss));
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Restore / })).toHaveLength(9));
  await seen(NO_PROMISE_NOTICE);

  await press('Restore Silence');
  await seen(/^Silence lasts/);
});

test('Release Prep says when the controls have changed since the last export', async () => {
  await open();
  await press('Export');
  await press('Export and verify');
  await press('Done');
  await press('Deep Clean', 'radio');
  await seen('What Deep Clean did');
  await press('Release Prep');
  await seen(/controls have changed since the last export/);
});
