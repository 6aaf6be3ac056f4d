import { buildTextPdf } from '../test/pdf/fixtures';
import { checkPdf, readPageTexts, readPdfInfo, readQpdfJson } from '../test/pdf/readers';
import { getButton, openAppWithDocument, openTab, tapButton } from './support/app';
import { fillPasswords, openProtectedDocument, submitViewerPassword } from './support/protect';
import { readDocument } from './support/storage';
import { expect, test } from './support/test';

const PAGE_TEXT = 'Salary review';
const plainPdf = buildTextPdf([PAGE_TEXT]);

async function submitNewPassword(page, password, confirmation = password) {
  await fillPasswords(page, { Password: password, 'Confirm password': confirmation });
  await tapButton(page, 'Protect PDF');
}

test('acceptance 8: a protected file refuses "abce" and opens with "abcd"', async ({ page }) => {
  await openAppWithDocument(page, 'Review', plainPdf);
  await tapButton(page, 'Protect');
  await submitNewPassword(page, 'abcd');
  await expect(page.getByText('Protected with a password')).toBeVisible();

  await tapButton(page, 'Back');
  await openTab(page, 'Files');
  await page.getByRole('button', { name: /^Review, .*protected/ }).tap();
  await submitViewerPassword(page, 'abce');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await expect(getButton(page, 'Highlight')).toBeHidden();
  await submitViewerPassword(page, 'abcd');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await expect(getButton(page, 'Highlight')).toBeVisible();

  const bytes = await readDocument(page, 'Review.pdf');
  const options = { password: 'abcd' };
  checkPdf(bytes, options);
  expect(readQpdfJson(bytes, options).encrypt.parameters).toMatchObject({ R: 6, bits: 256 });
  expect(readPageTexts(bytes, options)).toEqual([PAGE_TEXT]);
  expect(() => checkPdf(bytes, { password: 'abce' })).toThrow('invalid password');
});

test('a short or unconfirmed password is refused beside its field', async ({ page }) => {
  await openAppWithDocument(page, 'Review', plainPdf);
  await tapButton(page, 'Protect');
  await submitNewPassword(page, 'abc');
  await expect(page.getByRole('alert')).toHaveText('Use at least 4 characters');
  await submitNewPassword(page, 'abcd', 'abce');
  await expect(page.getByRole('alert')).toHaveText('The passwords do not match');
  expect((await readDocument(page, 'Review.pdf')).equals(plainPdf)).toBe(true);
});

test('removing the password needs the current one', async ({ page }) => {
  await openProtectedDocument(page, 'Review', plainPdf, 'abcd');
  await tapButton(page, 'Protect');
  await page.getByRole('radio', { name: 'Remove' }).tap();
  await fillPasswords(page, { 'Current password': 'abce' });
  await tapButton(page, 'Remove password');
  await expect(page.getByRole('alert')).toHaveText('Incorrect password');

  await fillPasswords(page, { 'Current password': 'abcd' });
  await tapButton(page, 'Remove password');
  await expect(page.getByText('Password removed')).toBeVisible();
  const bytes = await readDocument(page, 'Review.pdf');
  expect(readPdfInfo(bytes).Encrypted).toBe('no');
  expect(readPageTexts(bytes)).toEqual([PAGE_TEXT]);
});

test('a password changed to a decomposed one keeps the document open', async ({ page }) => {
  const newPassword = 'pässwört'.normalize('NFD');
  await openProtectedDocument(page, 'Review', plainPdf, 'abcd');
  await tapButton(page, 'Protect');
  await fillPasswords(page, {
    'Current password': 'abcd',
    'New password': newPassword,
    'Confirm password': newPassword,
  });
  await tapButton(page, 'Change password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('salary');
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();

  const bytes = await readDocument(page, 'Review.pdf');
  expect(readPageTexts(bytes, { password: newPassword.normalize('NFC') })).toEqual([PAGE_TEXT]);
  expect(() => checkPdf(bytes, { password: 'abcd' })).toThrow('invalid password');
});

test('a full disk keeps the original and what was typed', async ({ page }) => {
  await openAppWithDocument(page, 'Review', plainPdf, { disk: 'full' });
  await tapButton(page, 'Protect');
  await submitNewPassword(page, 'abcd');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(page.getByLabel('Confirm password')).toHaveValue('abcd');
  expect((await readDocument(page, 'Review.pdf')).equals(plainPdf)).toBe(true);
});
