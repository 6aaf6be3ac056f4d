import { readPageTexts } from '../test/pdf/readers';
import { getButton, openApp, setAppState, tapButton } from './support/app';
import { getEditorBody, selectInEditor } from './support/editor';
import { breakDatabase, readDocument } from './support/storage';
import { expect, test } from './support/test';

async function startDictation(page, query = {}) {
  await openApp(page, { query });
  await tapButton(page, 'Voice');
  await tapButton(page, 'Start dictation');
}

test('acceptance 2: the PDF contains the dictated sentence with its edit', async ({ page }) => {
  await startDictation(page);
  await expect(page.getByTestId('transcript')).toContainText('the gutter is blocked.');
  await tapButton(page, 'Stop dictation');

  await selectInEditor(page, 'two');
  await page.keyboard.insertText('three');
  await page.getByLabel('Title').fill('Site visit');
  await tapButton(page, 'Export PDF');
  await getButton(page, 'Share').waitFor();

  const [text] = readPageTexts(await readDocument(page, 'Site visit.pdf'));
  expect(text.replace(/\s+/g, ' ')).toContain(
    'The roof needs three new tiles and the gutter is blocked.',
  );
});

test('acceptance 3: a denied microphone is explained, with Settings and typing', async ({
  page,
}) => {
  await startDictation(page, { dictation: 'denied' });

  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await tapButton(page, 'Open Settings');
  await expect(page.getByText('On a phone, this opens Settings')).toBeVisible();
  await tapButton(page, 'Type instead');
  await expect(getEditorBody(page)).toBeVisible();
});

test('a language without an offline model offers the device language', async ({ page }) => {
  await openApp(page, { query: { dictation: 'missing-language' } });
  await tapButton(page, 'Voice');
  await tapButton(page, 'Language');
  await page.getByRole('radio', { name: 'German (DE)' }).tap();
  await tapButton(page, 'Start dictation');

  await expect(page.getByText('German (DE) is not available offline')).toBeVisible();
  await tapButton(page, 'Use English (UK)');
  await expect(page.getByTestId('transcript')).toContainText('Notes from');
});

test('a transcript that cannot be stored still opens in the editor', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Voice');
  await breakDatabase(page);
  await tapButton(page, 'Start dictation');
  await expect(page.getByTestId('transcript')).toContainText('The roof');
  await tapButton(page, 'Stop dictation');

  await expect(getEditorBody(page)).toContainText('The roof');
  await expect(page.getByText('The phone may be out of space.')).toBeVisible();
});

test('speech survives the background and a restart as a draft', async ({ page }) => {
  await startDictation(page);
  await expect(page.getByTestId('transcript')).toContainText('The roof');
  await setAppState(page, 'background');
  await expect(page.getByText('Paused · tap to carry on')).toBeVisible();
  const transcript = await page.getByTestId('transcript').innerText();
  await tapButton(page, 'Back');
  await tapButton(page, 'Dictated draft');
  await expect(getEditorBody(page)).toHaveText(transcript);

  await openApp(page);
  await tapButton(page, 'Dictated draft');
  await expect(getEditorBody(page)).toHaveText(transcript);
});
