import { getButton, openApp, openTab, tapButton } from '../support/app';
import { capture } from '../support/capture';
import { test } from '../support/test';

test('first run @main', async ({ page }) => {
  await openApp(page);
  await page.getByText('Your first PDF goes here').waitFor();
  await capture(page, 'home-first-run');
});

test('settings @main', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await capture(page, 'settings');
  await tapButton(page, 'Scan language');
  await capture(page, 'settings-scan-language');
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Personalised ads');
  await capture(page, 'settings-ad-consent');
  await page.getByRole('radio', { name: /^Off/ }).tap();
  await tapButton(page, 'About privacy');
  await capture(page, 'settings-privacy');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open-source licences');
  await capture(page, 'settings-licences');
  await tapButton(page, 'AndroidPdfViewer');
  await capture(page, 'settings-licence');
});

test('home @main', async ({ page }) => {
  await openApp(page, { query: { samples: '', ads: 'loads' } });
  await getButton(page, 'Meeting notes').locator('img').waitFor();
  await capture(page, 'home');
  await page.getByRole('searchbox').fill('gutter');
  await page.getByText('1 PDF found').waitFor();
  await capture(page, 'home-search');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Text');
  await page.getByRole('textbox', { name: 'Title' }).fill('Holiday checklist');
  await tapButton(page, 'Back');
  await capture(page, 'home-draft');
});

test('error boundary', async ({ page }) => {
  await openApp(page);
  // The Text Creator generates its draft's identifier while it renders.
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('crypto.randomUUID is unavailable');
    };
  });
  await tapButton(page, 'Text');
  await getButton(page, 'Back to Sheaf').waitFor();
  await capture(page, 'error-boundary');
});
