import { button, expect, openSample, test } from './support/app';
import { pointAt, secondsOf } from './support/listenControls';

test.use({ hasTouch: true });

test.beforeEach(({ page }) => openSample(page));

test('a pinch zooms the waveform', async ({ page }) => {
  await expect(button(page, 'Zoom out')).toBeDisabled();
  const [x, y] = await pointAt(page, 0.6);
  const devtools = await page.context().newCDPSession(page);
  const fingers = (apart: number) => [-1, 1].map((side, id) => ({ id, x: x + side * apart, y }));
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (let apart = 25; apart <= 120; apart += 5) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(button(page, 'Zoom out')).toBeEnabled();
});

test('a tapped marker opens its card, which loops its passage', async ({ page }) => {
  await button(page, /^Clipping marker/).tap();
  await button(page, 'Loop this passage').tap();
  await expect(page.getByRole('switch', { name: 'Loop' })).toBeChecked();
  await expect(button(page, 'Pause')).toBeVisible();
  const [start, end] = [await secondsOf(page, 'Loop start'), await secondsOf(page, 'Loop end')];
  expect(start).toBeGreaterThan(8);
  expect(start).toBeLessThanOrEqual(10.05);
  expect(end).toBeGreaterThan(10.05);
  expect(end).toBeLessThan(13);
});
