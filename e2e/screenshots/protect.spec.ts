import { buildTextPdf } from '../../test/pdf/fixtures';
import { openAppWithDocument, tapButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { fillPasswords, openProtectedDocument } from '../support/protect';
import { test } from '../support/test';

const NAME = 'Salary review';
const pdf = buildTextPdf(['Salary review\n\nYour new salary takes effect on 1 April.']);

test('setting a password @main', async ({ page }) => {
  await openAppWithDocument(page, NAME, pdf);
  await tapButton(page, 'Protect');
  await captureScreen(page, 'protect-empty');
  await fillPasswords(page, { Password: 'heron lake', 'Confirm password': 'heron lane' });
  await tapButton(page, 'Protect PDF');
  await captureScreen(page, 'protect-mismatch');
  await fillPasswords(page, { 'Confirm password': 'heron lake' });
  await tapButton(page, 'Protect PDF');
  await page.getByText('Protected with a password').waitFor();
  await captureScreen(page, 'protect-done');
});

test('changing or removing a password @main', async ({ page }) => {
  await openProtectedDocument(page, NAME, pdf, 'heron lake');
  await tapButton(page, 'Protect');
  await captureScreen(page, 'protect-change');
  await page.getByRole('radio', { name: 'Remove' }).tap();
  await fillPasswords(page, { 'Current password': 'heron lane' });
  await tapButton(page, 'Remove password');
  await page.getByText('Incorrect password').waitFor();
  await captureScreen(page, 'protect-remove-incorrect');
});
