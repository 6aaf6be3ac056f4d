import { getButton, openApp, openTab, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

test('first run @main', async ({ page }) => {
  await openApp(page);
  await page.getByText('Your first PDF goes here').waitFor();
  await captureScreen(page, 'home-first-run');
});

test('settings @main', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, 'Scan language');
  await captureScreen(page, 'settings-scan-language');
  await tapButton(page, 'Close sheet');
  await tapButton(page, 'Personalised ads');
  await captureScreen(page, 'settings-ad-consent');
  await page.getByRole('radio', { name: /^Off/ }).tap();
  await tapButton(page, 'About privacy');
  await captureScreen(page, 'settings-privacy');
  await tapButton(page, 'Back');
  await tapButton(page, 'Open-source licences');
  await captureScreen(page, 'settings-licences');
  await tapButton(page, 'AndroidPdfViewer');
  await captureScreen(page, 'settings-licence');
});

test('home @main', async ({ page }) => {
  await openApp(page, { query: { samples: '', ads: 'loads' } });
  await getButton(page, 'Meeting notes').locator('img').waitFor();
  await captureScreen(page, 'home');
  await page.getByRole('searchbox').fill('gutter');
  await page.getByText('1 PDF found').waitFor();
  await captureScreen(page, 'home-search');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Text');
  await page.getByRole('textbox', { name: 'Title' }).fill('Holiday checklist');
  await tapButton(page, 'Back');
  await captureScreen(page, 'home-draft');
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
  await captureScreen(page, 'error-boundary');
});
