import { readFileSync } from 'node:fs';

import { test as appTest, button, expect } from './support/app';
import { addProject, shortTrack, storedFiles } from './support/library';
import { type LoopbackEndpoint, startLoopbackEndpoint } from '../src/reports/testing/loopbackEndpoint';

/** Serves the ordinary build with `extra.reportEndpoint` set, which the web bundle holds as text. */
const test = appTest.extend<{ endpoint: LoopbackEndpoint }>({
  endpoint: async ({ page }, provide) => {
    const endpoint = await startLoopbackEndpoint();
    await page.route('**/entry-*.js', async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(/("reportEndpoint\\?":\\?")[^"\\]*/g, `$1${endpoint.url}`);
      await route.fulfill({ response, body });
    });
    await provide(endpoint);
    endpoint.close();
  },
});

const SENT = 'Your report was sent';
const messageBox = (page) => page.getByLabel('What happened?');

async function openSupport(page) {
  await button(page, 'Settings').click();
  await button(page, 'Support report').click();
}

async function send(page, message) {
  await messageBox(page).fill(message);
  await button(page, 'Send report').click();
}

async function sharedText(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return readFileSync(await download.path(), 'utf8');
}

test('acceptance 11: with default settings, a support report has no audio attachment', async ({ page, endpoint }) => {
  await addProject(page, await shortTrack('Secret song.wav'));
  await openSupport(page);
  await send(page, ' ');
  await expect(page.getByRole('alert')).toHaveText('Say what happened.');
  await send(page, 'The <b>"export"</b> stopped 🎧');
  await expect(page.getByText(SENT)).toBeVisible();

  expect(endpoint.received).toHaveLength(1);
  const [{ report, audio, raw }] = endpoint.received;
  expect(audio).toBeNull();
  expect(report).toEqual({
    id: expect.any(String),
    kind: 'support',
    createdAt: expect.any(String),
    device: { appVersion: expect.stringMatching(/^\d+\.\d+/), system: expect.any(String), model: expect.any(String) },
    message: 'The <b>"export"</b> stopped 🎧',
    engineCheck: null,
  });
  expect(raw).not.toMatch(/Secret|RIFF/);
});

test('audio goes only once it is allowed, chosen and confirmed', async ({ page, endpoint }) => {
  const file = await shortTrack('Secret song.wav');
  await addProject(page, file);
  await openSupport(page);
  await messageBox(page).fill('It hisses');
  await button(page, 'Back').click();
  await page.getByRole('switch', { name: 'Include audio' }).click();
  await button(page, 'Support report').click();
  await expect(messageBox(page)).toHaveValue('It hisses');
  await expect(page.getByRole('radio', { name: 'No audio' })).toBeChecked();

  await page.getByRole('radio', { name: 'Secret song' }).click();
  await button(page, 'Send report').click();
  await button(page, 'Cancel').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Send your audio too?')).toBeVisible();
  expect(endpoint.received).toEqual([]);
  await button(page, 'Send with audio').click();
  await expect(page.getByText(SENT)).toBeVisible();
  await send(page, 'One more thing');
  await expect.poll(() => endpoint.received.length).toBe(2);

  const [{ audio }, next] = endpoint.received;
  expect(audio.name).toBe('audio.wav');
  expect(audio.bytes.equals(readFileSync(file))).toBe(true);
  expect(next.audio).toBeNull();
});

test('a report waits while offline, and a refused one outlasts a restart until Retry', async ({
  page,
  context,
  endpoint,
}) => {
  const waiting = page.getByTestId('waiting-report');
  await page.goto('/support');
  await expect(messageBox(page)).toBeVisible();
  await context.setOffline(true);
  await send(page, 'Written on a train');
  await expect(waiting).toContainText('when you are online');
  await context.setOffline(false);
  await expect(page.getByText(SENT)).toBeVisible();

  endpoint.status = 400;
  await send(page, 'Turned away');
  await expect(waiting).toContainText('refused');
  endpoint.status = 204;
  await page.reload();
  await button(page, 'Retry').click();
  await expect(page.getByText(SENT)).toBeVisible();
  await expect(waiting).toHaveCount(0);
  expect(endpoint.received.map(({ report }) => report.message)).toEqual(['Written on a train', 'Turned away']);
});

test('a crash report holds no name, and turning the toggle off drops those queued', async ({
  page,
  context,
  endpoint,
}) => {
  await page.goto('/settings');
  const toggle = page.getByRole('switch', { name: 'Send crash reports' });
  await expect(toggle).toBeChecked();
  await context.setOffline(true);
  await page.evaluate(() => window.reportError(new TypeError('Queued, then withdrawn')));
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await page.evaluate(() => window.reportError(new SyntaxError('While it is off')));
  await toggle.click();
  await expect(toggle).toBeChecked();
  await context.setOffline(false);

  await page.evaluate(() => window.reportError(new RangeError('Cannot open /music/Secret song.wav')));
  await expect.poll(() => endpoint.received.length).toBe(1);
  const [{ report, audio, raw }] = endpoint.received;
  expect(report).toMatchObject({ kind: 'crash', errorType: 'RangeError' });
  expect(report.frames.length).toBeGreaterThan(0);
  expect(audio).toBeNull();
  expect(raw).not.toMatch(/Secret|music/);
});

test('"Check audio engine" passes, leaves no file, can be shared, and goes with a report', async ({
  page,
  endpoint,
}) => {
  await page.goto('/settings');
  await button(page, 'Check audio engine').click();
  await expect(page.getByTestId('engine-check-line')).toContainText(
    [
      /\d× real time/,
      /WAV 24-bit.*Passed/,
      /M4A.*Passed/,
      /Opus.*Passed/,
      /Repairs.*Noise.*Passed/,
      /apart.*\d+ ms/,
      /switch.*\d+ ms/,
      /Long file.*Passed/,
    ],
    { timeout: 120_000 },
  );
  expect(await storedFiles(page)).toEqual({});
  expect(await sharedText(page, 'Share the result')).toContain('\nFLAC decoder: Passed\n');

  await button(page, 'Support report').click();
  await send(page, 'Here is my check');
  await expect(page.getByText(SENT)).toBeVisible();
  expect(endpoint.received[0].report.engineCheck).toContainEqual({
    label: 'WAV 24-bit',
    value: 'Passed',
    verdict: 'pass',
  });
});

test('with no endpoint, nothing is sent and the report can be shared as text', async ({ page }) => {
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await page.goto('/support');
  await expect(page.getByText('sends nothing itself')).toBeVisible();
  await page.evaluate(() => window.reportError(new Error('Unreported')));
  await messageBox(page).fill('Hello 🎧');
  expect(await sharedText(page, 'Share report')).toMatch(/^Hello 🎧\n\nAudio Cleanup Mastering \d/);
  expect(posts).toEqual([]);
});
