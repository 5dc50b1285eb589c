// The Workspace and Controls share a file, since each test file pays for loading every route.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { processColor, StyleSheet, Switch } from 'react-native';

import { clearAllProjects } from '@/src/actions/project';
import { find, PATIENT, press, readyProject, renderApp, seen } from '@/src/testing/renderApp';
import { appEngine } from '@/src/testing/standInAppEngine';
import { issuesFrom } from 'audio-engine/faults/table';
import { cutShortNotice } from 'audio-engine/formats/notices';
import { STAND_IN_SOURCE } from 'audio-engine/testing/standInReport';

const BAND = { centreHz: 3500, widthOctaves: 1 };

async function open(path = '') {
  await renderApp(`/project/${await readyProject('Demo.wav')}${path}`);
}

const card = (type) => within(screen.getByTestId(`issue-${type}`));
const switches = () => screen.UNSAFE_getAllByType(Switch).map(({ props }) => [props.accessibilityLabel, props.value]);
const found = (...detections) => issuesFrom(detections, 'music', STAND_IN_SOURCE.durationMs);

/** Lays `change` over each answer of one of the stand-in engine's calls. */
function amend(call, change) {
  const answer = appEngine[call].bind(appEngine);
  const spy = jest.spyOn(appEngine, call).mockImplementation(async (...args) => {
    const result = await answer(...args);
    return { ...result, ...change(result) };
  });
  spies.push(spy);
}
const spies: jest.SpyInstance[] = [];

afterEach(async () => {
  appEngine.source = STAND_IN_SOURCE;
  for (const spy of spies.splice(0)) spy.mockRestore();
  await act(clearAllProjects);
});

test('a card gives advice until it is fixed, and then its figures before and after', async () => {
  await open();
  expect(await find('button', /^Loudness: .*−9\.0 LUFS/)).toBeOnTheScreen();
  await press(/^Muddy low mids/);
  await seen('Fix: Mud cut');

  const finish = appEngine.hold('render');
  await press('Auto Wash');
  await seen('Auto Wash is tuning');
  await act(async () => finish());
  await seen('Mastered, with 1 issue fixed.');
  expect(screen.getByTestId('issue-mud')).toHaveTextContent(/Fixed.*Before\d\.\d dB past normalAfter.*inside normal/);
  expect(card('mud').queryByText(/^(Fix:|What to do)/)).toBeNull();
  expect(await find('button', /Before −9\.0 LUFS, after −14\.0 LUFS/)).toBeOnTheScreen();
});

test('Auto Wash outlasts a double tap and can be cancelled, and a failed one offers Retry', async () => {
  await open();
  const finish = appEngine.hold('render');
  await press('Auto Wash');
  await screen.findByTestId('job-progress', {}, PATIENT);
  expect(screen.getByRole('button', { name: 'Auto Wash' })).toBeDisabled();
  await press('Cancel');
  await find('button', 'Auto Wash');
  await act(async () => finish());
  expect(screen.queryByTestId('wash-summary')).toBeNull();

  appEngine.failNext('render');
  await press('Auto Wash');
  await press('Retry');
  await seen('What Auto Wash did');
});

test('a result keeps its own heading while the next one renders', async () => {
  await open();
  await press('Deep Clean', 'radio');
  await seen('What Deep Clean did');
  const finish = appEngine.hold('render');
  await press('Light Polish', 'radio');
  await screen.findByRole('radio', { name: 'Light Polish', checked: true }, PATIENT);
  expect(screen.getByTestId('wash-summary')).toHaveTextContent(/What Deep Clean did/);
  await act(async () => finish());
  await seen('What Light Polish did');
});

test('a repair is named with its figures, and its switch is the same on its card and in Controls', async () => {
  amend('analyze', ({ issues }) => ({ issues: [...found({ kind: 'background', excess: 10 }), ...issues] }));
  amend('render', ({ after }) => ({ after: { ...after, remeasured: { ...after.remeasured, background: -2 } } }));
  await open();
  await press('Auto Wash');
  await press(/^What Auto Wash did/);
  expect(screen.getByTestId('wash-summary')).toHaveTextContent(/1 repair.*Noise reduction.*from \d+ dB.* to \d+ dB/);

  await press(/^Background noise/);
  expect(switches()).toEqual([['Noise reduction', true]]);
  fireEvent(card('noise').getByLabelText('Noise reduction'), 'valueChange', false);
  await waitFor(() => expect(screen.getByTestId('wash-summary')).not.toHaveTextContent(/Noise reduction/), PATIENT);
  await press('Controls');
  await find('adjustable', 'Low cut');
  expect(switches()).toEqual(new Array(2).fill(['Noise reduction', false]));
});

test('where Auto Wash finds little to do, the preset that it names is one tap away', async () => {
  amend('analyze', () => ({ issues: [] }));
  await open();
  await press('Auto Wash');
  await seen(/^Auto Wash found little to fix/);
  const name = (await find('button', /^Try /)).props.accessibilityLabel.replace('Try ', '');
  await press(`Try ${name}`);
  await seen(`What ${name} did`);
  expect(screen.queryByText(/found little/)).toBeNull();
});

test('a fault that the settings made has a card, and one that they worsened says so', async () => {
  amend('render', ({ after }) => ({
    after: { ...after, issues: found({ kind: 'presence', excess: 8, band: BAND }), remeasured: { mud: 9 } },
  }));
  await open();
  await press('Deep Clean', 'radio');
  expect(await screen.findByTestId('issue-harshness', {}, PATIENT)).toHaveTextContent(/From these settings.*New/);
  expect(card('mud').getByText('Worse')).toBeOnTheScreen();
});

test('a notice and a guess are shown, and small findings share a card that goes to each', async () => {
  appEngine.source = { ...STAND_IN_SOURCE, notices: [cutShortNotice(STAND_IN_SOURCE.durationMs)] };
  const [harsh] = found({ kind: 'presence', excess: 8, band: BAND });
  const at = (startMs) => ({ ...harsh, severity: 'low', wholeTrack: false, startMs, endMs: startMs + 2000 });
  amend('analyze', () => ({ guesses: ['content', 'loudness'], issues: [at(20_000), at(5000)] }));
  await open();
  await seen(/This file is cut short.*first 0:30/);
  await seen('Maybe music');
  expect(screen.getByTestId('meter-integratedLufs')).toHaveTextContent(/A guess/);

  await press(/2 places/);
  await press('0:05', 'radio');
  expect(card('harshness').getByRole('radio', { checked: true })).toHaveTextContent('0:05');
});

test('each button on the waveform has the background that keeps Android from also seeking', async () => {
  await open();
  await find('button', /^Mud marker/);
  const buttons = within(screen.getByTestId('timeline')).getAllByRole('button');
  const alphas = buttons.map(
    ({ props }) => Number(processColor(StyleSheet.flatten(props.style).backgroundColor)) >>> 24,
  );
  expect(alphas.map(Boolean)).toEqual([true, true, true]);
});

test('a deleted project gives way to the Library that lay behind it', async () => {
  await open();
  await find('button', 'Auto Wash');
  await act(clearAllProjects);
  await find('button', 'Import');
  expect(router.canGoBack()).toBe(false);
});

test('a screen reader moves a slider, Undo brings it back after Re-tune, and reset clears it', async () => {
  await open('/controls');
  const slider = await find('adjustable', 'De-esser');
  const reads = (text) => waitFor(() => expect(slider).toHaveAccessibilityValue({ text }), PATIENT);
  appEngine.failNext('render');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await press('Retry');
  await seen('Adjusted from Auto');
  await reads('0.5 dB');

  await press('Re-tune chain');
  await reads('0.0 dB');
  await press('Undo');
  await reads('0.5 dB');
  await press('Reset De-esser');
  await reads('0.0 dB');
});
