// A browser tells a site nothing of its free space, so a full disk shows only as a write that fails.
import { button, expect, openSample, pickFile, test } from './support/app';
import { shortTrack } from './support/library';

test('on a full disk each step names space as the cause, and works once there is some', async ({ page, baseURL }) => {
  const uncaught: Error[] = [];
  page.on('pageerror', (error) => uncaught.push(error));
  const session = await page.context().newCDPSession(page);
  const setFull = (isFull: boolean) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: isFull ? 1 : undefined });
  const advice = page.getByText(/Free some/).filter({ visible: true });

  await setFull(true);
  await page.goto('/');
  await expect(advice).toBeVisible();
  await setFull(false);
  await openSample(page);

  await setFull(true);
  await button(page, 'Auto Wash').click();
  await expect(advice).toBeVisible();
  await setFull(false);
  await button(page, 'Retry').click();
  await button(page, 'Export').click();

  await setFull(true);
  await button(page, 'Export and verify').click();
  await expect(advice).toBeVisible();
  await page.goto('/');
  await pickFile(page, await shortTrack('Two.wav'));
  await expect(page.getByRole('alert')).toContainText('free space');
  expect(uncaught).toEqual([]);
});
