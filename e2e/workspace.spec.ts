import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { autoWash, button, expect, importFile, jobsDone, openSample, test } from './support/app';
import { choose, secondsOf, seekTo, slider } from './support/listenControls';
import { layoutFaults, setTextScale, showIn, WINDOWS, type WindowName } from './support/windows';
import { ffmpeg } from '../corpus/support/ffmpeg';
import { scratchFolder } from '../corpus/support/recordings';
import { PRESETS } from '../modules/audio-engine/src/model/presets';

const NAMES = Object.keys(WINDOWS) as WindowName[];
const TIGHTEST: WindowName[] = ['small phone on its side', 'small phone'];
const cards = (page: Page) => page.getByTestId(/^issue-/);
const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function inView(...parts: Locator[]) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
}

async function holdsIn(page: Page, name: WindowName) {
  await showIn(page, name);
  await expect.poll(() => layoutFaults(page, name), { message: name }).toEqual([]);
}

async function workspaceHoldsIn(page: Page, name: WindowName, mainButton: string) {
  await holdsIn(page, name);
  await inView(button(page, 'Play'), button(page, mainButton), button(page, 'Controls'), button(page, 'Release Prep'));

  await cards(page).last().scrollIntoViewIfNeeded();
  await expect(cards(page).last()).toBeInViewport();
  expect(await layoutFaults(page, name), name).toEqual([]);
  await page.getByTestId('diagnosis').evaluate((column) => (column.scrollTop = 0));
}

test('the diagnosis shows in every window, before and after a wash, and nothing overlaps', async ({ page }) => {
  await openSample(page);
  for (const mainButton of ['Auto Wash', 'Export']) {
    if (mainButton === 'Export') await autoWash(page);
    for (const name of NAMES) {
      await workspaceHoldsIn(page, name, mainButton);
      await inView(page.getByTestId('verdict'));
      if (name !== 'half a phone')
        await inView(slider(page, 'Playback position'), chip(page, 'Before'), chip(page, 'Split'));
      if (WINDOWS[name].height < 800) continue;
      const meters = await page.getByTestId(/^meter-/).all();
      expect(meters).toHaveLength(4);
      await inView(...meters, button(page, /^Treated as music/), cards(page).nth(0), cards(page).nth(1));
    }
  }
});

test('the Workspace and Controls hold with the largest text', async ({ page }) => {
  await setTextScale(page, 3.5);
  await openSample(page);
  await expect(page.getByTestId('verdict')).toHaveCSS('font-size', '30px');
  await workspaceHoldsIn(page, 'small phone', 'Auto Wash');
  await autoWash(page);
  for (const name of TIGHTEST) await workspaceHoldsIn(page, name, 'Export');
  await button(page, 'Controls').click();
  for (const name of TIGHTEST) {
    await holdsIn(page, name);
    await inView(button(page, 'Play'), chip(page, 'After'));
  }
});

test('the ruler is clear of the zoom buttons, and markers open their cards wherever those are', async ({ page }) => {
  await openSample(page);
  await showIn(page, 'phone');
  const lastLabel = (await page.getByTestId('timeline').getByText('0:20').boundingBox())!;
  const zoomOut = (await button(page, 'Zoom out').boundingBox())!;
  expect(zoomOut.y + zoomOut.height).toBeLessThanOrEqual(lastLabel.y);

  await seekTo(page, 0.7);
  await expect.poll(() => secondsOf(page, 'Playback position')).toBeGreaterThan(15);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await button(page, /marker in the whole track/).click();
  await inView(cards(page).getByRole('button', { expanded: true }));
  expect(await secondsOf(page, 'Playback position')).toBeGreaterThan(15);
  await expect(page.getByRole('switch', { name: 'Loop' })).toBeChecked();

  const clipping = page.getByTestId('issue-clipping');
  const fromTop = async () =>
    (await clipping.boundingBox())!.y - (await page.getByTestId('diagnosis').boundingBox())!.y;
  await button(page, /^Clipping marker/).click();
  await expect.poll(fromTop).toBeCloseTo(10, 0);
  await page.getByTestId('meter-crestDb').click();
  await expect(page.getByText('Good range')).toBeVisible();
  await button(page, /^Clipping marker/).click();
  await expect.poll(fromTop).toBeCloseTo(10, 0);
});

test('each preset says what it is for before it is chosen, and the chosen chip is in view', async ({ page }) => {
  await openSample(page);
  await showIn(page, 'phone');
  await button(page, 'All presets').click();
  await inView(...Object.values(PRESETS).map(({ purpose }) => page.getByText(purpose)));
  await page.getByText(PRESETS['deep-clean'].purpose).click();
  await expect(chip(page, 'Deep Clean')).toBeChecked();
  await inView(chip(page, 'Deep Clean'));

  await button(page, 'Controls').click();
  await expect(slider(page, 'Low cut')).toBeVisible();
  await inView(chip(page, 'Deep Clean'));
  await choose(page, 'Light Polish');
  await button(page, 'Back').click();
  await expect(page.getByTestId('verdict')).toBeVisible();
  await inView(chip(page, 'Light Polish'));
});

test('progress and a failure show wherever the user has scrolled, and a double tap cancels nothing', async ({
  page,
}) => {
  await openSample(page);
  // A hidden page holds the engine, so the job lasts until the reload kills it.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await button(page, 'Auto Wash').dblclick({ delay: 60 });
  await holdsIn(page, 'small phone');
  await inView(button(page, 'Cancel'), page.getByRole('progressbar'));
  await button(page, 'Controls').click();
  await expect(slider(page, 'Low cut')).toBeVisible();
  await inView(button(page, 'Cancel'));

  await page.reload();
  await slider(page, 'Loudness').scrollIntoViewIfNeeded();
  for (const name of TIGHTEST) {
    await holdsIn(page, name);
    await inView(page.getByRole('alert'), button(page, 'Retry'));
  }
});

test('a render that stops short says so beside the slider that asked for it', async ({ page }) => {
  const file = join(scratchFolder(), 'Taps.wav');
  await ffmpeg('-f', 'lavfi', '-i', "aevalsrc='0.5*sin(2*PI*440*t)*exp(-120*mod(t,0.5))':d=8", file);
  await importFile(page, file);
  await showIn(page, 'small phone');
  await button(page, 'Controls').click();
  const loudness = slider(page, 'Loudness');
  await loudness.click({ position: { x: (await loudness.boundingBox())!.width - 2, y: 22 } });
  await jobsDone(page);
  const reason = page.getByRole('alert').filter({ hasText: /short of −9\.0/ });
  await expect(reason).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Dismiss').click();
  await expect(reason).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page.getByText(/short of −9\.0/)).toBeInViewport({ ratio: 0.5 });
});

test('a silent file is not offered Auto Wash', async ({ page }) => {
  const file = join(scratchFolder(), 'Silence.wav');
  await ffmpeg('-f', 'lavfi', '-i', 'anullsrc=d=3', file);
  await importFile(page, file);
  await expect(page.getByTestId('verdict')).toContainText('silent');
  for (const way of [button(page, 'Auto Wash'), chip(page, 'Auto'), button(page, 'Controls')]) {
    await expect(way).toBeDisabled();
  }
  await expect(page.getByText(/Run Auto Wash/)).toHaveCount(0);
});
