import { buildTextPdf } from '../../test/pdf/fixtures';
import { openApp, openAppWithDocument, openTab, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { drawStroke } from '../support/signature';
import { test } from '../support/test';

const LEASE = `Lease agreement

The tenant agrees to pay a deposit of 1,200 before moving in.
The deposit is held for the length of the tenancy and returned
within fourteen days of its end.

Rent is due on the first day of each month. Repairs to the roof,
heating and plumbing are carried out by the owner at no cost to
the tenant.

Either party may end this agreement with two months of written
notice, sent to the address given above.

Signed by the tenant:`;

/** Draws loops that shrink towards the right, like joined handwriting, and underlines them. */
async function drawHandwriting(page) {
  const loops = Array.from({ length: 80 }, (_, index) => {
    const angle = index * 0.4;
    const height = 0.1 * Math.exp(-index / 22) + 0.025;
    return {
      x: 0.16 + index * 0.008 + Math.sin(angle) * 0.05 + (1 - Math.cos(angle)) * height * 0.3,
      y: 0.61 - (1 - Math.cos(angle)) * height,
    };
  });
  await drawStroke(page, loops, 1);
  await drawStroke(page, [
    { x: 0.22, y: 0.69 },
    { x: 0.86, y: 0.63 },
  ]);
}

test('sign @main', async ({ page }) => {
  await openAppWithDocument(page, 'Lease agreement', buildTextPdf([LEASE, 'Schedule']));
  await tapButton(page, 'Sign');
  await captureScreen(page, 'sign-first-use');

  await tapButton(page, 'Draw your signature');
  await captureScreen(page, 'signature-pad-empty');
  await tapButton(page, 'Sign sideways');
  await captureScreen(page, 'signature-pad-sideways');
  await tapButton(page, 'Sign upright');
  await page.getByRole('radio', { name: 'Blue' }).tap();
  await drawHandwriting(page);
  await captureScreen(page, 'signature-pad');

  await tapButton(page, 'Save signature');
  await page.getByRole('button', { name: 'Signature 1 on page 1' }).waitFor();
  await captureScreen(page, 'sign-selected');
  await tapButton(page, 'Move');
  await captureScreen(page, 'sign-move');
  await tapButton(page, 'Done');
  await captureScreen(page, 'sign-tray');
  await tapButton(page, 'Back');
  await captureScreen(page, 'sign-discard');
});

test('saved signatures', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tapButton(page, 'Saved signatures');
  await captureScreen(page, 'signatures-empty');

  await tapButton(page, 'Draw a signature');
  await drawHandwriting(page);
  await tapButton(page, 'Save signature');
  await page.getByText('Added to your signatures').waitFor();
  await page.getByText('Added to your signatures').waitFor({ state: 'hidden' });
  await captureScreen(page, 'signatures');
  await tapButton(page, 'Delete signature 1');
  await captureScreen(page, 'signatures-delete');
});
