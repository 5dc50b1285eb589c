// Checks 6 and 7 are in compare.spec.ts; 1, 11 and 12 are with the Library and Support tests.
import { join } from 'node:path';

import {
  autoWash,
  button,
  expect,
  exportAs,
  importFile,
  jobsDone,
  meterReading,
  saveExport,
  test,
} from './support/app';
import { excerpt, onlyDuring, saveFloatWav, withClipping, withGain } from '../corpus/support/faults';
import { decode, ffmpeg, ffprobe, meter } from '../corpus/support/ffmpeg';
import { recordings, scratchFolder } from '../corpus/support/recordings';

const folder = scratchFolder();
const song = recordings('music').find((file) => file.includes('vocal'))!;

async function songExcerpt() {
  return excerpt(await decode(song), { startSeconds: 20, seconds: 30 });
}

/** A 30 s stereo WAV. It is float, so that any loudness fits. */
async function songAt(lufs: number) {
  const audio = await songExcerpt();
  const file = join(folder, `Song at ${lufs}.wav`);
  saveFloatWav(file, audio);
  saveFloatWav(file, withGain(audio, lufs - (await meter(file)).lufs));
  return file;
}

async function statusInLibrary(page) {
  await button(page, 'Back').click();
  return page.getByTestId('project-row');
}

test('acceptance 2: a 30 s stereo WAV is imported and analyzed', async ({ page }) => {
  const file = await songAt(-6);
  await importFile(page, file);
  const reference = await meter(file);
  expect(Math.abs((await meterReading(page, 'integratedLufs')) - reference.lufs)).toBeLessThanOrEqual(0.1);
  expect(Math.abs((await meterReading(page, 'truePeakDbtp')) - reference.truePeakDbtp)).toBeLessThanOrEqual(0.2);
  await expect(page.getByTestId('meter-crestDb')).toBeVisible();
  await expect(page.getByTestId('meter-correlation')).toBeVisible();
  await expect(page.getByTestId('issue-loudness')).toBeVisible();
  await expect(await statusInLibrary(page)).toContainText(/Song at -6.*0:30.*Ready/);
});

test('acceptance 3: clipping at 10 s gets a high marker, which seeks there and opens its card', async ({ page }) => {
  const [float, file] = [join(folder, 'clipped-float.wav'), join(folder, 'Clipped.wav')];
  const quiet = withGain(await songExcerpt(), -4);
  saveFloatWav(
    float,
    onlyDuring(quiet, { startSeconds: 10, seconds: 0.5 }, (audio) => withClipping(audio, 0.3)),
  );
  await ffmpeg('-i', float, file);
  await importFile(page, file);

  await button(page, /^Clipping marker at 0:(09|10), high severity/).click();
  const position = page.getByRole('slider', { name: 'Playback position' });
  await expect
    .poll(async () => Math.abs(Number(await position.getAttribute('aria-valuenow')) - 10))
    .toBeLessThanOrEqual(0.05);
  const card = page.getByTestId('issue-clipping');
  await expect(card).toContainText('High');
  await expect(card.getByText('Measured')).toBeInViewport();
});

test('acceptance 4: Auto Wash takes music from -8 to -14 LUFS', async ({ page }) => {
  await importFile(page, await songAt(-8));
  await autoWash(page);
  expect(Math.abs((await meterReading(page, 'integratedLufs')) + 14)).toBeLessThanOrEqual(0.5);
  expect(await meterReading(page, 'truePeakDbtp')).toBeLessThanOrEqual(-1);
  await button(page, /What Auto Wash did/).click();
  await expect(page.getByTestId('wash-summary')).toContainText(/Low cut.*Mud cut.*Peak ceiling.*Limiter/);
  await expect(await statusInLibrary(page)).toContainText('Processed');
});

test('acceptance 5: Voice Clean sets its controls, and its render plays', async ({ page }) => {
  await importFile(page, await songAt(-12));
  await autoWash(page);
  await page.getByRole('radio', { name: 'Voice Clean' }).click();
  await expect.poll(() => meterReading(page, 'integratedLufs')).toBeCloseTo(-16, 0);
  await jobsDone(page);
  await expect(page.getByRole('radio', { name: 'After' })).toBeChecked();
  await button(page, 'Play').click();
  await expect
    .poll(async () =>
      Number(await page.getByRole('slider', { name: 'Playback position' }).getAttribute('aria-valuenow')),
    )
    .toBeGreaterThan(1);

  await button(page, 'Controls').click();
  for (const [name, text] of Object.entries({
    'Low cut': '80 Hz',
    'De-esser': '5.0 dB',
    Compression: '55%',
    Loudness: '−16.0 LUFS',
  })) {
    await expect(page.getByRole('slider', { name })).toHaveAttribute('aria-valuetext', text);
  }
});

test('after a burst of slider changes and then a preset, the preset is what is exported', async ({ page }) => {
  await importFile(page, await songAt(-12));
  await autoWash(page);
  await button(page, 'Controls').click();
  const loudness = page.getByRole('slider', { name: 'Loudness' });
  for (let press = 0; press < 10; press++) await loudness.press('ArrowLeft');
  await expect(loudness).toHaveAttribute('aria-valuetext', '−21.0 LUFS');
  await page.getByRole('radio', { name: 'Social Preview' }).filter({ visible: true }).click();
  await expect(loudness).toHaveAttribute('aria-valuetext', '−11.0 LUFS');

  await button(page, 'Back').click();
  await jobsDone(page);
  await expect.poll(() => meterReading(page, 'integratedLufs')).toBeCloseTo(-11, 0);
  await exportAs(page, 'WAV 16-bit');
  expect((await meter(await saveExport(page))).lufs).toBeCloseTo(-11, 0);
});

test('a slider follows a drag, and reset brings it back', async ({ page }) => {
  await importFile(page, await songAt(-12));
  await button(page, 'Controls').click();
  const slider = page.getByRole('slider', { name: 'De-esser' });
  await slider.hover();
  const resting = await slider.getAttribute('aria-valuetext');
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', '10.0 dB');
  await button(page, 'Reset De-esser').click();
  await expect(slider).toHaveAttribute('aria-valuetext', resting!);
});

test('acceptance 8: a whole song exports as a WAV 24 that passes, by our report and by ffmpeg', async ({ page }) => {
  await importFile(page, song);
  await autoWash(page);
  await exportAs(page, 'WAV 24-bit');
  for (const check of ['duration', 'truePeak', 'format'])
    await expect(page.getByTestId(`check-${check}`)).toContainText('Pass');

  const file = await saveExport(page);
  const { lufs, truePeakDbtp } = await meter(file);
  expect((await ffprobe(file)).codec).toBe('pcm_s24le');
  expect(Math.abs(lufs + 14)).toBeLessThanOrEqual(0.5);
  expect(truePeakDbtp).toBeLessThanOrEqual(-1);
});

test('acceptance 9: an M4A carries its title, and Release Prep shows metadata as ok', async ({ page }) => {
  const title = '夜の歌 🎧 <b>"mix"</b>';
  await importFile(page, await songAt(-12));
  await autoWash(page);
  await exportAs(page, 'M4A', () => page.getByRole('textbox', { name: 'Title' }).fill(title));
  await expect(page.getByTestId('check-metadata')).toContainText('Pass');
  expect(await ffprobe(await saveExport(page))).toMatchObject({ codec: 'aac', tags: { title } });

  await button(page, 'Release Prep').click();
  await expect(page.getByTestId('release-metadata')).toContainText('OK');
  await expect(page.getByTestId('release-metadata')).toContainText(title);

  // A tick shows before it is written, so a reload in the same instant can come first.
  await expect(async () => {
    await page.getByRole('checkbox', { name: 'Rights' }).check();
    await page.waitForTimeout(500);
    await page.reload();
    expect(await page.getByRole('checkbox', { name: 'Rights' }).isChecked()).toBe(true);
  }).toPass({ timeout: 30_000 });
  await expect(page.getByText(/makes no promise about distributor approval/)).toBeInViewport({ ratio: 1 });
});

test('acceptance 10: import, Auto Wash and export work offline', async ({ page, context }) => {
  await page.goto('/');
  await expect(button(page, 'Import')).toBeVisible();
  await context.setOffline(true);
  await importFile(page, await songAt(-12));
  await autoWash(page);
  await exportAs(page, 'WAV 16-bit');
  await expect(page.getByText('Fail', { exact: true })).toHaveCount(0);
  expect((await meter(await saveExport(page))).lufs).toBeCloseTo(-14, 0);
});

test('a tablet keeps the cards and the controls in a side column, in both orientations', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await importFile(page, await songAt(-6));
  const side = page.getByTestId('side-column');
  await expect(side.getByTestId('issue-loudness')).toBeInViewport();
  await page.setViewportSize({ width: 1180, height: 820 });
  await button(page, 'Controls').click();
  await expect(side.getByRole('slider')).toHaveCount(9);
  await expect(button(page, 'Play')).toBeInViewport();
});
