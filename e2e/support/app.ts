import type { Locator, Page } from '@playwright/test';

import { writeDocument } from './storage';

interface AppOptions {
  /** Selects the fakes' scenarios, such as `{ dictation: 'denied' }`. */
  query?: Record<string, string>;
  /** Files that are in the documents directory at launch, by file name. */
  documents?: Record<string, Uint8Array>;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Launches the app. Storage persists between calls in one test, so a second call is a restart. */
export async function openApp(page: Page, { query, documents }: AppOptions = {}): Promise<void> {
  if (documents) {
    await page.goto('/blank.html');
    for (const [fileName, bytes] of Object.entries(documents)) {
      await writeDocument(page, fileName, bytes);
    }
  }
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.getByRole('tab', { name: 'Create' }).waitFor();
}

/** Matches the whole label, or its first part if the label is a comma-separated list. */
export function getButton(scope: Page | Locator, label: string): Locator {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
  return scope.getByRole('button', { name: new RegExp(`^${escapedLabel}(,|$)`) });
}

export async function tapButton(scope: Page | Locator, label: string): Promise<void> {
  await getButton(scope, label).tap();
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).fill(text);
}

export async function openTab(page: Page, name: 'Create' | 'Files' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** Opens a document in the Viewer from Home's recent documents. */
export async function openRecentDocument(page: Page, name: string): Promise<void> {
  await tapButton(page, name);
}

/** Launches the app with one document and opens it in the Viewer. */
export async function openAppWithDocument(
  page: Page,
  name: string,
  bytes: Uint8Array,
  query?: AppOptions['query'],
): Promise<void> {
  await openApp(page, { query, documents: { [`${name}.pdf`]: bytes } });
  await openRecentDocument(page, name);
}

/** Taps the button that opens a system picker and chooses `files` in it. */
export async function pickFiles(
  page: Page,
  buttonLabel: string,
  files: PickedFile[] | string[],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonLabel),
  ]);
  await chooser.setFiles(files);
}

/** Makes the app see a move to the background or a return to the foreground. */
export async function setAppState(page: Page, state: 'active' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}
