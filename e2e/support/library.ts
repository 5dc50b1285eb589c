import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { button, expect, importFile } from './app';
import { ffmpeg } from '../../corpus/support/ffmpeg';
import { scratchFolder } from '../../corpus/support/recordings';

/** Stereo noise, for tests in which the sound does not matter. */
export async function noiseTrack(name: string, seconds: number, tags: string[] = []) {
  const file = join(scratchFolder(), name);
  const noise = `anoisesrc=color=pink:amplitude=0.3:duration=${seconds}:sample_rate=44100:seed=1`;
  await ffmpeg('-f', 'lavfi', '-i', noise, '-ac', '2', ...tags.flatMap((tag) => ['-metadata', tag]), file);
  return file;
}

export const shortTrack = (name: string, ...tags: string[]) => noiseTrack(name, 4, tags);

export function rows(page: Page) {
  return page.getByTestId('project-row');
}

/** Imports a file and comes back to the Library. */
export async function addProject(page: Page, file: string) {
  await importFile(page, file);
  await button(page, 'Back').click();
  await expect(button(page, 'Settings')).toBeVisible();
}

/** Every audio file in the app's storage, with its size. */
export function storedFiles(page: Page) {
  return page.evaluate(async () => {
    const sizes: Record<string, number> = {};
    async function walk(folder, path) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await walk(entry, `${path}${entry.name}/`);
        else if (/^(data|cache|drafts)\//.test(path)) sizes[path + entry.name] = (await entry.getFile()).size;
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    return sizes;
  });
}
