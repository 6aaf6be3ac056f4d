import { buildApplicationForm, buildFormPdf, buildLongForm } from '../test/forms/fixtures';
import { readFieldValues } from '../test/forms/readFields';
import { buildTextPdf } from '../test/pdf/fixtures';
import { checkPdf, readPageTexts, renderPage } from '../test/pdf/readers';
import { getButton, getField, openAppWithDocument, setAppState, tapButton } from './support/app';
import { deleteDocument, readDocument } from './support/storage';
import { expect, test } from './support/test';

async function openForm(page, bytes) {
  await openAppWithDocument(page, 'Form', bytes);
  await tapButton(page, 'Fill');
}

test('every kind of field is filled, saved and shown by poppler', async ({ page }) => {
  await openForm(page, buildApplicationForm());

  await getField(page, 'Full name').fill('Antonín Dvořák');
  await getField(page, 'Postcode').pressSequentially('SW1A2AAX');
  await tapButton(page, 'Country');
  await page.getByRole('radio', { name: 'Ireland' }).tap();
  await page.getByRole('radio', { name: 'Student' }).tap();
  await expect(getField(page, 'Reference')).not.toBeEditable();
  await page.getByRole('checkbox', { name: 'Fiction' }).tap();
  await page.getByRole('checkbox', { name: 'Science' }).tap();
  await getField(page, 'Home branch').fill('Old Town');
  await getField(page, 'Anything else').fill('Иван\nLarge print');
  await page.getByRole('checkbox', { name: 'I agree to the library rules' }).tap();
  await tapButton(page, 'Save');
  await expect(page.getByText('Form saved')).toBeVisible();

  const output = await readDocument(page, 'Form.pdf');
  checkPdf(output);
  expect(readFieldValues(output)).toMatchObject({
    name: 'Antonín Dvořák',
    postcode: 'SW1A2AA',
    country: 'IE',
    membership: '/S',
    subjects: ['Fiction', 'Science'],
    terms: '/1',
  });
  expect(readPageTexts(output).join()).toMatch(/Antonín Dvořák[^]*Ireland[^]*Old Town[^]*Иван/);
  expect(renderPage(output, 0).getPixel(276, 266)).toEqual([0, 0, 0]);
  expect(renderPage(output, 1).getPixel(78, 318)).toEqual([0, 0, 0]);

  await tapButton(page, 'Fill');
  await expect(getField(page, 'Full name')).toHaveValue('Antonín Dvořák');
});

test('Next keeps the focused field in view in a long form and a short viewport', async ({
  page,
}) => {
  await openForm(page, buildLongForm(600));
  await getField(page, 'Item 6').tap();

  // A keyboard leaves about this much of the screen.
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(getField(page, 'Item 6')).toBeInViewport({ ratio: 1 });
  for (let itemNumber = 7; itemNumber <= 20; itemNumber++) {
    await page.keyboard.press('Enter');
    await expect(getField(page, `Item ${itemNumber}`)).toBeFocused();
  }
  await tapButton(page, 'Next field');

  await expect(getField(page, 'Item 21')).toBeFocused();
  await expect(getField(page, 'Item 21')).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('textbox').count()).toBeLessThan(40);
});

test('a character without a font is marked in its field and nothing is lost', async ({ page }) => {
  const input = buildApplicationForm();
  await openForm(page, input);
  await getField(page, 'Full name').fill('Ada ሀ');

  await tapButton(page, 'Save');
  await expect(page.getByText('Some characters cannot go in a PDF')).toBeVisible();
  await tapButton(page, 'Close');

  await expect(page.getByRole('alert')).toHaveText('Remove or replace ሀ');
  await expect(getField(page, 'Full name')).toHaveValue('Ada ሀ');
  expect((await readDocument(page, 'Form.pdf')).equals(input)).toBe(true);
});

test('a PDF without fields says so and offers signing', async ({ page }) => {
  await openForm(page, buildTextPdf(['Letter']));

  await expect(page.getByText('This PDF has no fillable fields.')).toBeVisible();
  await tapButton(page, 'Sign instead');

  await expect(getButton(page, 'Draw your signature')).toBeVisible();
});

test('an XFA-only form says why it cannot be filled', async ({ page }) => {
  await openForm(page, buildFormPdf([], { formEntries: '/XFA 5 0 R' }));

  await expect(page.getByText(/It uses XFA/)).toBeVisible();
});

test('a form whose file is deleted says so before it is saved', async ({ page }) => {
  await openForm(page, buildApplicationForm());
  await getField(page, 'Full name').fill('Dvořák');

  await setAppState(page, 'background');
  await deleteDocument(page, 'Form.pdf');
  await setAppState(page, 'active');

  await expect(page.getByRole('heading', { name: 'This file is no longer here' })).toBeVisible();
});
