import { button, expect, importFile, test } from './support/app';
import { addProject, rows, shortTrack, storedFiles } from './support/library';

test('settings start safe, outlast a restart, and set a new project’s preset', async ({ page }) => {
  const audio = page.getByRole('switch', { name: 'Include audio in support report' });
  const crashes = page.getByRole('switch', { name: 'Send crash reports' });
  const radio = (name) => page.getByRole('radio', { name }).filter({ visible: true });
  await page.goto('/settings');
  await expect(audio).not.toBeChecked();
  await expect(crashes).toBeChecked();

  await radio('Voice Clean').click();
  await radio('M4A').click();
  await audio.click();
  await crashes.click();
  await expect(crashes).not.toBeChecked();
  await page.reload();
  for (const control of [radio('Voice Clean'), radio('M4A'), audio]) await expect(control).toBeChecked();
  await expect(crashes).not.toBeChecked();

  await button(page, 'Back').click();
  await importFile(page, await shortTrack('Demo.wav'));
  await expect(radio('Voice Clean')).toBeChecked();
});

test('"Clear all projects" asks first, and then removes every file', async ({ page }) => {
  await addProject(page, await shortTrack('One.wav'));
  await addProject(page, await shortTrack('Two.aiff'));
  await button(page, 'Settings').click();
  await button(page, 'Clear all projects').click();
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('storage-used')).toContainText('MB');

  await button(page, 'Clear all projects').click();
  await button(page, 'Clear all').click();
  await expect(page.getByTestId('storage-used')).toHaveText('Storage used0 kB');
  expect(await storedFiles(page)).toEqual({});
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveCount(0);
});
