import { getButton, openApp, openTab, tapButton } from './support/app';
import { getEditorBody, typeInEditor } from './support/editor';
import { expect, test } from './support/test';
import { getBox } from './support/touch';

/** A browser has no on-screen keyboard, so the window shrinks to what one would leave visible. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 500 };

test('acceptance 12: the banner is hidden while typing and covers no button', async ({ page }) => {
  await openApp(page, { query: { ads: 'loads' } });
  const strip = page.getByTestId('ad-strip');
  await expect(strip.getByText('Ad', { exact: true })).toBeVisible();
  const stripBox = await getBox(strip);
  expect(stripBox.y + stripBox.height).toBeLessThanOrEqual(
    (await getBox(page.getByRole('tablist'))).y,
  );

  await tapButton(page, 'Text');
  await getEditorBody(page).tap();
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await typeInEditor(page, 'Hello');

  await expect(strip).toHaveCount(0);
  for (const control of [
    getButton(page, 'Export PDF'),
    getButton(page, 'Undo'),
    page.getByRole('switch', { name: 'Bold' }),
  ]) {
    await expect(control).toBeInViewport();
    // A trial tap fails if another element would receive it.
    await control.tap({ trial: true });
  }
});

test('consent from Settings reaches the ad provider', async ({ page }) => {
  await openApp(page, { query: { ads: 'loads' } });
  await openTab(page, 'Settings');
  await tapButton(page, 'Personalised ads');
  await page.getByRole('radio', { name: /^On/ }).tap();

  await expect(page.getByTestId('ad-strip')).toContainText('Personalised test banner');
});
