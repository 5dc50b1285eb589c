// The timeline and the compare switch, as a listener works them.
import type { Page } from '@playwright/test';

import { autoWash, importFile } from './app';
import { noiseFile, tapSound } from './listen';
import { END_ROOM } from '../../src/components/timeline/measures';

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
export const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
export const secondsOf = async (page: Page, name: string) =>
  Number(await slider(page, name).getAttribute('aria-valuenow'));

/** A washed 30 s project, with its sound tapped. Gives the source file. */
export async function washedNoise(page: Page, lufs: number) {
  return washed(page, await noiseFile(lufs));
}

export async function washed(page: Page, file: string) {
  await tapSound(page);
  await importFile(page, file);
  await autoWash(page);
  return file;
}

/** The point on the timeline at a share of its width; in the band, or in the loop strip. */
export async function pointAt(page: Page, share: number, row: 'band' | 'strip' = 'band') {
  const { x, y, width, height } = (await page.getByTestId('timeline').boundingBox())!;
  return [x + END_ROOM + share * (width - 2 * END_ROOM), y + (row === 'band' ? height * 0.45 : 8)] as const;
}

export async function dragAlong(page: Page, from: number, to: number, row: 'band' | 'strip' = 'band') {
  await page.mouse.move(...(await pointAt(page, from, row)));
  await page.mouse.down();
  await page.mouse.move(...(await pointAt(page, to, row)), { steps: 12 });
  await page.mouse.up();
}

export async function seekTo(page: Page, share: number) {
  await page.mouse.click(...(await pointAt(page, share)));
}
