import { transformWithQpdf } from '../../test/pdf/readers';
import { buildLeasePdf } from '../../test/viewer/fixtures';
import { openApp, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { dragPage, getCheckbox, openMerge, openOrganizer } from '../support/pageTools';
import { expect, test } from '../support/test';
import { getCenter } from '../support/touch';

const LONG_NAME = 'Inventory and schedule of condition for the flat at 140 Harbour Road '
  .repeat(2)
  .slice(0, 120);

test('page organiser @main', async ({ page }) => {
  await openOrganizer(page, 'Lease agreement', buildLeasePdf(8));
  await captureScreen(page, 'organizer');

  await getCheckbox(page, 'Page 2').tap();
  await tapButton(page, 'Rotate right');
  await getCheckbox(page, 'Page 4').tap();
  await captureScreen(page, 'organizer-selected');

  const to = await getCenter(getCheckbox(page, 'Page 5'));
  await dragPage(page, 'Page 1', { x: to.x + 30, y: to.y - 40 }, () =>
    captureScreen(page, 'organizer-dragging'),
  );

  await tapButton(page, 'Move');
  await captureScreen(page, 'organizer-move');
  await tapButton(page, 'To start');

  await tapButton(page, 'Select all');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'organizer-last-page');

  await tapButton(page, 'Split to single pages');
  await captureScreen(page, 'organizer-split');
});

test('merge @main', async ({ page }) => {
  const documents = {
    'Letter to the bank.pdf': buildLeasePdf(1),
    [`${LONG_NAME}.pdf`]: buildLeasePdf(3),
    'Tax return.pdf': transformWithQpdf(buildLeasePdf(2), [
      '--encrypt',
      'abcd',
      'abcd',
      '256',
      '--',
    ]),
    'Lease agreement.pdf': buildLeasePdf(6),
  };
  await openApp(page, { documents });
  await openMerge(page, ['Lease agreement', 'Tax return', LONG_NAME]);
  await captureScreen(page, 'merge');

  await tapButton(page, 'Add a PDF');
  await captureScreen(page, 'merge-add');
  await tapButton(page, 'Letter to the bank');

  await tapButton(page, 'Unlock Tax return');
  await page.getByLabel('Password', { exact: true }).fill('abce');
  await tapButton(page, 'Unlock');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await captureScreen(page, 'merge-unlock');
  await page.getByLabel('Password', { exact: true }).fill('abcd');
  await tapButton(page, 'Unlock');

  await tapButton(page, 'Move or remove Lease agreement');
  await captureScreen(page, 'merge-options');
  await tapButton(page, 'Leave out of this merge');
  for (const name of ['Tax return', LONG_NAME]) {
    await tapButton(page, `Move or remove ${name}`);
    await tapButton(page, 'Leave out of this merge');
  }
  await page.getByRole('textbox', { name: 'Name of the new PDF' }).fill('');
  await captureScreen(page, 'merge-incomplete');
});
