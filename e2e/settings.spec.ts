import { getButton, openApp, openTab, tapButton } from './support/app';
import { expect, test } from './support/test';

test('settings survive a restart and reach the creators', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Letter' }).tap();
  await tapButton(page, 'Dictation language');
  await page.getByRole('radio', { name: 'French (FR)' }).tap();
  await tapButton(page, 'Scan language');
  await page.getByRole('radio', { name: 'German' }).tap();

  await openApp(page);
  await tapButton(page, 'Text');
  await expect(getButton(page, 'Page size')).toContainText('Letter');
  await tapButton(page, 'Back');
  await tapButton(page, 'Voice');
  await expect(getButton(page, 'Language')).toContainText('French (FR)');
  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Scan language')).toContainText('German');
});

test('About privacy says that there is no cloud backup', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tapButton(page, 'About privacy');

  const privacyPage = page.frameLocator('iframe[title="About privacy"]');
  await expect(privacyPage.getByText('There is no cloud backup')).toBeVisible();
});
