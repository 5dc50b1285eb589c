import { button, expect, exportAs, importFile, test } from './support/app';
import { shortTrack } from './support/library';
import { layoutFaults, setTextScale, showIn, WINDOWS } from './support/windows';

test.use({ colorScheme: 'dark' });

for (const textScale of [1, 2]) {
  test(`a long file name and ${textScale}× text fit the report, Release Prep and Export`, async ({ page }) => {
    async function expectNoFaults() {
      for (const name of ['small phone', 'small phone on its side'] as const) {
        await showIn(page, name);
        await expect.poll(() => layoutFaults(page, name), { timeout: 5000 }).toEqual([]);
      }
    }
    await setTextScale(page, textScale);
    await importFile(page, await shortTrack(`${'Final_mix_'.repeat(8)}.wav`));
    await exportAs(page, 'WAV 16-bit');
    await expectNoFaults();

    await button(page, 'Release Prep').click();
    await expectNoFaults();
    const fills = await page
      .getByRole('checkbox', { name: 'Artwork' })
      .locator('*')
      .evaluateAll((parts) => parts.map((part) => getComputedStyle(part).backgroundColor));
    expect(new Set(fills), 'an unticked box lets the dark page through').toEqual(new Set(['rgba(0, 0, 0, 0)']));

    await page.goto(page.url().replace(/release$/, 'export'));
    await showIn(page, 'small phone');
    const { x, width } = await page
      .getByTestId('earlier-export')
      .getByText(/^Final_mix/)
      .boundingBox();
    expect(x + width).toBeLessThan(WINDOWS['small phone'].width);
  });
}
