// Export, its report and Release Prep share a file, since each test file pays for loading every route.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TextInput } from 'react-native';

import { exportProject } from '@/src/actions/exportProject';
import { clearAllProjects, renameProject, retryProject } from '@/src/actions/project';
import { dismissReleaseItem } from '@/src/actions/releasePrep';
import { changeControl, choosePreset, correctContent } from '@/src/actions/wash';
import { NO_PROMISE_NOTICE } from '@/src/release/wording';
import { RELEASE_KEYS } from '@/src/storage/records';
import { device } from '@/src/testing/device';
import { WAV_ORDER } from '@/src/testing/launchApp';
import { find, PATIENT, press, readyProject, renderApp, seen } from '@/src/testing/renderApp';
import { appEngine } from '@/src/testing/standInAppEngine';
import { DOUBLE_TAP_MS } from '@/src/theme/measures';
import { STAND_IN_SOURCE } from 'audio-engine/testing/standInReport';

const field = (label) => screen.findByLabelText(label, {}, PATIENT);
const type = async (label, text) => fireEvent.changeText(await field(label), text);

let id;
const open = (path) => renderApp(`/project/${id}/${path}`);

beforeEach(async () => void (id = await readyProject('Demo.wav')));
afterEach(async () => {
  device.intercept = () => {};
  appEngine.source = STAND_IN_SOURCE;
  appEngine.measured = {};
  await act(clearAllProjects);
});

describe('the form', () => {
  test('keeps what was typed, and its other fields follow a rename', async () => {
    await open('export');
    await type('Artist', '夜');
    await press('Back');
    await act(() => renameProject(id, 'Final'));
    act(() => router.push(`/project/${id}/export`));
    expect(await field('Artist')).toHaveDisplayValue('夜');
    expect(await field('Title')).toHaveDisplayValue('Final');
    expect(await field('File name')).toHaveDisplayValue('Final');
  });

  test('names and focuses the field that needs a change', async () => {
    await open('export');
    await type('Artist', 'x'.repeat(251));
    await press('Export and verify');
    await seen('Artist needs a change first.');
    await seen('Use at most 250 characters.');
    expect(jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label']).toBe('Artist');
  });

  test.each(['this screen', 'another screen'])(
    'shows a failed request, and Retry on %s writes what it shows then',
    async (where) => {
      appEngine.failNext('encode');
      await exportProject(id, { ...WAV_ORDER, choices: { format: 'wav16', rate: 48000, stereo: false } });
      await open('export');
      expect(await find('radio', /WAV 16-bit/)).toBeChecked();
      expect(await field('Title')).toHaveDisplayValue('Song');

      await press(/M4A/, 'radio');
      await type('Title', 'Second thoughts');
      await act(async () => {
        if (where === 'this screen') fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
        else router.push(`/project/${id}/report/${await retryProject(id)}`);
      });
      await seen('Song.m4a');
      await seen('Second thoughts');
    },
  );
});

test('a generator’s tag starts the AI-use note, and the report and Release Prep show it', async () => {
  const artwork = { mimeType: 'image/jpeg', sizeBytes: 2e6, checksum: 1 };
  appEngine.source = {
    ...STAND_IN_SOURCE,
    tags: { ...STAND_IN_SOURCE.tags, artist: 'Band', artwork, generatorNote: 'made with suno' },
  };
  id = await readyProject('Demo.wav');
  await open('export');
  expect(await field('AI-use note')).toHaveDisplayValue('made with suno');
  await press('Export and verify');
  for (const tag of ['Demo', 'Band', 'No', 'made with suno', 'JPEG, 2.0 MB']) await seen(tag);
  await press('Release Prep');
  await seen(/a generator made it: “made with suno”/);
});

test('a failed check comes first in the report, and a denied save keeps the file', async () => {
  appEngine.measured = { clippedSamples: 12 };
  await open(`report/${await exportProject(id, WAV_ORDER)}`);
  const [first] = await screen.findAllByTestId(/^check-/, {}, PATIENT);
  expect(first).toHaveTextContent(/Clipping.*Fail.*12/);

  const files = [...device.files.keys()];
  device.intercept = () => Promise.reject(new Error('Saving was denied.'));
  await press('Share or Save to Files');
  await seen('Saving was denied.');
  expect([...device.files.keys()]).toEqual(files);
});

test('an export that is out of date says so on its report, in the list and in Release Prep', async () => {
  await choosePreset(id, 'natural-master');
  await open(`report/${await exportProject(id, WAV_ORDER)}`);
  await seen('Song.wav');
  expect(screen.queryByText(/Out of date/)).toBeNull();
  await act(() => changeControl(id, 'targetLufs', -20));
  await seen('Out of date. Loudness has changed since this file was made.');

  await act(() => exportProject(id, { ...WAV_ORDER, choices: { ...WAV_ORDER.choices, rate: 48000 } }));
  act(() => router.push(`/project/${id}/export`));
  const [newer, older] = await screen.findAllByTestId('earlier-export', {}, PATIENT);
  expect(newer).toHaveTextContent(/48 kHz · Stereo · −20\.0 LUFS.*Pass$/);
  expect(older).toHaveTextContent(/44\.1 kHz · Stereo · −14\.0 LUFS.*Out of date$/);

  await act(() => correctContent(id, 'speech'));
  act(() => router.push(`/project/${id}/release`));
  await seen(/music or speech has changed since the last export/);
});

describe('Release Prep', () => {
  test('takes a double tap as one dismissal, and Restore keeps the tick', async () => {
    await open('release');
    await press('Artwork', 'checkbox');
    await press('Dismiss Artwork');
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss Credits' }));
    await act(() => new Promise((later) => setTimeout(later, DOUBLE_TAP_MS)));
    expect(screen.getAllByRole('button', { name: /^Restore / })).toHaveLength(1);
    await press('Restore Artwork');
    expect(await find('checkbox', 'Artwork')).toBeChecked();
  });

  test('keeps its notice when everything is ticked or dismissed', async () => {
    await open('release');
    await find('checkbox', 'Artwork');
    for (const box of screen.getAllByRole('checkbox')) await act(async () => fireEvent.press(box));
    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5));
    await seen(NO_PROMISE_NOTICE);

    await act(() => Promise.all(RELEASE_KEYS.map((key) => dismissReleaseItem(id, key))));
    expect(screen.getAllByRole('button', { name: /^Restore / })).toHaveLength(9);
    await seen(NO_PROMISE_NOTICE);
  });
});
