import type { Page } from '@playwright/test';

import { button, expect, exportAs, jobsDone, meterReading, saveExport, test } from './support/app';
import { record } from './support/listen';
import { choose, dragAlong, pointAt, secondsOf, seekTo, slider, washedNoise } from './support/listenControls';
import { meter } from '../corpus/support/ffmpeg';

const POSITION = 'Playback position';

async function playOn(page: Page, seconds: number) {
  const from = await secondsOf(page, POSITION);
  await expect.poll(() => secondsOf(page, POSITION), { intervals: [100] }).toBeGreaterThanOrEqual(from + seconds);
}

for (const { lufs, turnedDown } of [
  { lufs: -24, turnedDown: /Matched level −\d+\.\d dB: After is turned down/ },
  { lufs: -10, turnedDown: /Matched level \+\d+\.\d dB: Before is turned down/ },
]) {
  test(`acceptance check 6: matched A/B, from a source at ${lufs} LUFS`, async ({ page }) => {
    const file = await washedNoise(page, lufs);
    await expect(page.getByText(turnedDown)).toBeVisible();
    const resultLufs = await meterReading(page, 'integratedLufs');
    await button(page, 'Play').click();
    const levels = [];
    for (const side of ['Before', 'After']) {
      await choose(page, side);
      await playOn(page, 1);
      const sound = await record(page, file, () => playOn(page, 4));
      expect(sound.sides).toEqual([side.toLowerCase()]);
      levels.push(await sound.lufs());
    }
    expect(Math.abs(levels[0] - levels[1])).toBeLessThanOrEqual(0.2);

    await exportAs(page, 'WAV 24-bit');
    const afterLeaving = await record(page, file, () => page.waitForTimeout(300));
    expect(afterLeaving.sides).toEqual([]);
    expect(Math.abs((await meter(await saveExport(page))).lufs - resultLufs)).toBeLessThanOrEqual(0.2);
  });
}

test('acceptance check 7: Split plays Before left of the divider and After right of it', async ({ page }) => {
  const file = await washedNoise(page, -24);
  await choose(page, 'Split');
  await dragAlong(page, 0.5, 0.2);
  await expect.poll(() => secondsOf(page, 'Split divider')).toBeCloseTo(6, 0);
  await dragAlong(page, 0.2, 0.5);
  await expect.poll(() => secondsOf(page, 'Split divider')).toBeCloseTo(15, 0);

  await seekTo(page, 0.42);
  await expect.poll(() => secondsOf(page, POSITION)).toBeCloseTo(12.6, 0);
  const across = await record(page, file, () =>
    button(page, 'Play')
      .click()
      .then(() => playOn(page, 4)),
  );
  expect(across.sides).toEqual(['before', 'after']);
  const firstAfter = across.heard.find(({ side }) => side === 'after')!;
  expect(across.positionMs(firstAfter, 'from', [12_000, 18_000]) / 1000).toBeCloseTo(15, 0);

  const dragged = await record(page, file, () => dragAlong(page, 0.5, 0.95).then(() => playOn(page, 1.5)));
  expect(dragged.sides.at(-1)).toBe('before');

  await dragAlong(page, 0.95, 0.5);
  await dragAlong(page, 0.46, 0.54, 'strip');
  await expect(page.getByText(/^In this loop/)).toBeVisible();
  const looped = await record(page, file, () => page.waitForTimeout(7000));
  expect(looped.sides.join()).toContain('before,after,before,after');
});

test('a new render takes over without stopping, and a blind check reveals what was really heard', async ({ page }) => {
  const file = await washedNoise(page, -24);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await button(page, 'Play').click();
  await page.waitForTimeout(500);
  const change = await record(page, file, async () => {
    await choose(page, 'Social Preview');
    await page.waitForTimeout(500);
    await jobsDone(page);
    await page.waitForTimeout(3000);
  });
  expect(change.sides).toEqual(['after']);
  expect(change.heard.at(-1)!.track).not.toBe(change.heard[0].track);
  await expect(button(page, 'Pause')).toBeVisible();

  await button(page, /Blind/).click();
  await choose(page, 'Version B');
  await page.waitForTimeout(500);
  const { sides } = await record(page, file, () => page.waitForTimeout(1000));
  expect(sides).toHaveLength(1);
  await button(page, 'B is better').click();
  await expect(page.getByText(`You picked ${sides[0] === 'after' ? 'After' : 'Before'}`)).toBeVisible();
});

test('the timeline seeks, zooms and loops by mouse and keyboard, and draws only what is on screen', async ({
  page,
}) => {
  await washedNoise(page, -24);
  await dragAlong(page, 0.3, 0.6);
  await expect.poll(() => secondsOf(page, POSITION)).toBeCloseTo(18, 0);
  await slider(page, POSITION).press('ArrowRight');
  await expect.poll(() => secondsOf(page, POSITION)).toBeCloseTo(19, 0);

  await page.getByRole('switch', { name: 'Loop' }).click();
  const end = await secondsOf(page, 'Loop end');
  await slider(page, 'Loop end').press('ArrowLeft');
  await expect.poll(() => secondsOf(page, 'Loop end')).toBeCloseTo(end - 1);
  await seekTo(page, 0.3);
  await expect(page.getByRole('switch', { name: 'Loop' })).not.toBeChecked();

  await choose(page, 'Split');
  await slider(page, 'Split divider').press('ArrowRight');
  await expect.poll(() => secondsOf(page, 'Split divider')).toBe(16);

  await choose(page, 'After');
  await button(page, 'Zoom in').click();
  await page.mouse.move(...(await pointAt(page, 0.5)));
  await page.mouse.wheel(0, -480);
  await expect(page.getByTestId('timeline')).toContainText('0:09.5');
  const bars = (await page.getByTestId('after-bars').getAttribute('d'))!.split('v').length;
  expect(Math.abs(bars - page.viewportSize()!.width / 3)).toBeLessThan(4);

  const readout = page.getByTestId('time-readout').filter({ visible: true });
  const paused = await readout.inputValue();
  await button(page, 'Controls').click();
  await expect(page.getByRole('heading', { name: 'Controls' })).toBeVisible();
  await expect(readout).toHaveValue(paused);
});
