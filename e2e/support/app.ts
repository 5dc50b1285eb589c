// The app as a user drives it. Every test that uses this `test` runs with the outside network blocked.
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { test as base, expect, type Page } from '@playwright/test';

import { scratchFolder } from '../../corpus/support/recordings';

export { expect };

export const test = base.extend<{ outsideRequests: string[] }>({
  outsideRequests: [
    async ({ context }, provide) => {
      const requests: string[] = [];
      await context.route(
        ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
        (route) => {
          requests.push(route.request().url());
          return route.abort();
        },
      );
      await provide(requests);
      expect(requests, 'requests to other hosts').toEqual([]);
    },
    { auto: true },
  ],
});

/** Screens lower in the stack stay in the page, so only what is visible counts. */
export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export async function pickFile(page: Page, file: string, pickingMs = 0) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await sleep(pickingMs);
  await (await chooser).setFiles(file);
}

export async function jobsDone(page: Page) {
  await expect(page.getByTestId('job-progress')).toHaveCount(0);
}

/** From the Library to an analyzed project's Workspace. */
export async function importFile(page: Page, file: string) {
  if (page.url() === 'about:blank') await page.goto('/');
  await pickFile(page, file);
  await expect(page.getByTestId('verdict')).toBeVisible();
  await jobsDone(page);
}

export async function openSample(page: Page) {
  await page.goto('/');
  await button(page, 'Try a sample').click();
  await expect(page.getByTestId('verdict')).toBeVisible();
  await jobsDone(page);
}

export async function autoWash(page: Page) {
  await button(page, 'Auto Wash').click();
  await expect(page.getByTestId('wash-summary')).toContainText('What Auto Wash did');
  await jobsDone(page);
}

/** A meter's figure: After's once there is a result, and Before's until then. */
export async function meterReading(page: Page, id: string) {
  const label = await page.getByTestId(`meter-${id}`).getAttribute('aria-label');
  return Number(
    label!
      .match(/−?\d+\.\d+/g)!
      .at(-1)!
      .replace('−', '-'),
  );
}

/** From the Workspace to the verification report. `fill` can change the form first. */
export async function exportAs(page: Page, format: string, fill?: () => Promise<unknown>) {
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: format }).click();
  await fill?.();
  await button(page, 'Export and verify').click();
  await expect(page.getByTestId('report-verdict')).toBeVisible();
}

/** Shares from the report, which on the web is a download, and gives the saved file. */
export async function saveExport(page: Page) {
  const pending = page.waitForEvent('download');
  await button(page, 'Share or Save to Files').click();
  const download = await pending;
  const file = join(scratchFolder(), basename(download.suggestedFilename()));
  await download.saveAs(file);
  return file;
}
