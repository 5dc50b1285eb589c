import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { button, expect, exportAs, importFile, jobsDone, meterReading, saveExport, test } from './support/app';
import { noiseFile, record, tapSound } from './support/listen';
import { choose, dragAlong, pointAt, secondsOf, seekTo, slider, washed, washedNoise } from './support/listenControls';
import { ffmpeg, meter } from '../corpus/support/ffmpeg';
import { recording, scratchFolder } from '../corpus/support/recordings';

const POSITION = 'Playback position';

async function playOn(page: Page, seconds: number) {
  const from = await secondsOf(page, POSITION);
  await expect.poll(() => secondsOf(page, POSITION), { intervals: [100] }).toBeGreaterThanOrEqual(from + seconds);
}

for (const { lufs, offset } of [
  { lufs: -24, offset: /Matched level −\d+\.\d dB, for listening only/ },
  { lufs: -10, offset: /Matched level \+\d+\.\d dB, for listening only/ },
]) {
  test(`acceptance check 6: matched A/B, from a source at ${lufs} LUFS`, async ({ page }) => {
    const file = await washedNoise(page, lufs);
    await expect(page.getByText(offset)).toBeVisible();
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
  await expect(page.getByText(/for this loop only/)).toBeVisible();
  const looped = await record(page, file, () => page.waitForTimeout(7000));
  expect(looped.sides.join()).toContain('before,after,before,after');
});

test('a new render takes over without stopping, and a blind check reveals what was really heard', async ({ page }) => {
  const file = await washedNoise(page, -24);
  await expect(page.getByRole('button', { name: /Blind/, disabled: false })).toHaveCount(0);
  await page.getByRole('switch', { name: 'Loop', exact: true }).click();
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

/** ffmpeg's loudness of one passage of a file. */
async function passageLufs(file: string, [from, to]: number[]) {
  const passage = join(scratchFolder(), 'passage.wav');
  await ffmpeg('-i', file, '-af', `atrim=${from}:${to}`, '-c:a', 'pcm_f32le', passage);
  return (await meter(passage)).lufs;
}

test('on a levelled guest, a loop and a blind check are matched, and the real level is true', async ({ page }) => {
  const file = join(scratchFolder(), 'Interview.wav');
  await ffmpeg('-i', recording('faults/guest-6dB.flac'), file);
  await washed(page, file);
  /** How much louder the second choice is heard than the first, over one turn of the loop each. */
  const heardLeadLu = async (choices: string[], seconds: number) => {
    const levels = [];
    for (const choice of choices) {
      await choose(page, choice);
      await page.waitForTimeout(700);
      levels.push(await (await record(page, file, () => page.waitForTimeout(1000 * seconds + 1500))).lufs(seconds));
    }
    return levels[1] - levels[0];
  };

  await dragAlong(page, 0.6, 0.75, 'strip');
  const loop = [await secondsOf(page, 'Loop start'), await secondsOf(page, 'Loop end')];
  await button(page, 'Play').click();
  const matchedLu = await heardLeadLu(['Before', 'After'], loop[1] - loop[0]);
  await page.getByRole('switch', { name: /Matched level/ }).click();
  await expect(page.getByText(/^Real level: After is .* louder here/)).toBeVisible();
  const realLu = await heardLeadLu(['Before', 'After'], loop[1] - loop[0]);

  await button(page, 'Pause').click();
  await seekTo(page, 0.85);
  await button(page, /Blind/).click();
  const [from, to] = (await page.getByTestId('blind-match').innerText()).match(/(?<=0:)\d\d/g)!.map(Number);
  const blindLu = await heardLeadLu(['Version A', 'Version B'], to - from);
  await button(page, 'Close').click();

  await exportAs(page, 'WAV 24-bit');
  const trueLu = (await passageLufs(await saveExport(page), loop)) - (await passageLufs(file, loop));
  console.log(
    `Loop ${matchedLu.toFixed(2)} LU; blind ${blindLu.toFixed(2)} LU; real ${realLu.toFixed(2)} of ${trueLu.toFixed(2)} LU`,
  );
  expect(Math.abs(matchedLu)).toBeLessThanOrEqual(0.3);
  expect(Math.abs(blindLu)).toBeLessThanOrEqual(0.3);
  expect(Math.abs(realLu - trueLu)).toBeLessThanOrEqual(0.2);
});

test('an M4A plays, and seeks, as soon as it is diagnosed', async ({ page }) => {
  const [noise, file] = [await noiseFile(-20), join(scratchFolder(), 'Noise.m4a')];
  await ffmpeg('-i', noise, '-b:a', '256k', file);
  await tapSound(page);
  await importFile(page, file);
  await button(page, 'Play').click();
  await playOn(page, 1);
  await seekTo(page, 0.5);
  await playOn(page, 1);
  const from = await secondsOf(page, POSITION);
  const sound = await record(page, noise, () => playOn(page, 7));
  expect(Math.abs(sound.positionMs(sound.heard[0], 'from', [0, 30_000]) / 1000 - from)).toBeLessThan(2);
  expect(await sound.lufs()).toBeCloseTo(-23, 0);
});

test('what was removed plays alone, at a safe level, and gives way to Play', async ({ page }) => {
  const file = join(scratchFolder(), 'Muddy.wav');
  await ffmpeg(
    '-t',
    '20',
    '-i',
    recording('vocal/human_rap_recuerdo.mp3'),
    '-vn',
    '-af',
    'volume=-16dB,equalizer=300:o:1.2:g=15',
    file,
  );
  await washed(page, file);
  await button(page, 'Play').click();
  await page.getByTestId('issue-mud').first().getByRole('button').first().click();
  await button(page, 'Hear what was removed').click();
  await expect(page.getByText(/^Only what was taken out at/)).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  const lufs = await (await record(page, file, () => page.waitForTimeout(3000))).lufs();
  expect(lufs).toBeGreaterThan(-40);
  expect(lufs).toBeLessThan(-16);
  await button(page, 'Play').click();
  await expect(button(page, 'Hear what was removed')).toBeVisible();
});

test('the mode, the divider and the loop are kept with the project', async ({ page }) => {
  await washedNoise(page, -24);
  await choose(page, 'Split');
  await dragAlong(page, 0.5, 0.2);
  await dragAlong(page, 0.6, 0.8, 'strip');
  const places = () => Promise.all(['Split divider', 'Loop start', 'Loop end'].map((name) => secondsOf(page, name)));
  await page.waitForTimeout(1000);
  const kept = await places();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Split' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Loop', exact: true })).toBeChecked();
  expect(await places()).toEqual(kept);
});

test('the timeline seeks, zooms and loops by mouse and keyboard, and draws only what is on screen', async ({
  page,
}) => {
  await washedNoise(page, -24);
  await dragAlong(page, 0.3, 0.6);
  await expect.poll(() => secondsOf(page, POSITION)).toBeCloseTo(18, 0);
  await slider(page, POSITION).press('ArrowRight');
  await expect.poll(() => secondsOf(page, POSITION)).toBeCloseTo(19, 0);

  await page.getByRole('switch', { name: 'Loop', exact: true }).click();
  const end = await secondsOf(page, 'Loop end');
  await slider(page, 'Loop end').press('ArrowLeft');
  await expect.poll(() => secondsOf(page, 'Loop end')).toBeCloseTo(end - 1);
  await seekTo(page, 0.3);
  await expect(page.getByRole('switch', { name: 'Loop', exact: true })).not.toBeChecked();

  await choose(page, 'Split');
  await slider(page, 'Split divider').press('ArrowRight');
  await expect.poll(() => secondsOf(page, 'Split divider')).toBe(16);

  await choose(page, 'After');
  await button(page, 'Zoom in').click();
  await page.mouse.move(...(await pointAt(page, 0.5)));
  await page.mouse.wheel(0, -600);
  await expect(page.getByTestId('timeline')).toContainText('0:09.5');
  const bars = (await page.getByTestId('after-bars').getAttribute('d'))!.split('v').length;
  expect(Math.abs(bars - page.viewportSize()!.width / 3)).toBeLessThan(4);

  const readout = page.getByTestId('time-readout').filter({ visible: true });
  const paused = await readout.inputValue();
  await button(page, 'Controls').click();
  await expect(page.getByRole('heading', { name: 'Controls' })).toBeVisible();
  await expect(readout).toHaveValue(paused);
});
