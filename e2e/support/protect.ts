import type { Page } from '@playwright/test';

import { encryptWithQpdf } from '../../test/pdf/readers';
import { fillField, openAppWithDocument, tapButton } from './app';

/** Types into the inputs with the given labels. */
export async function fillPasswords(page: Page, passwords: Record<string, string>): Promise<void> {
  for (const [label, password] of Object.entries(passwords)) {
    await fillField(page, label, password);
  }
}

export async function submitViewerPassword(page: Page, password: string): Promise<void> {
  await fillPasswords(page, { Password: password });
  await tapButton(page, 'Open');
}

/** Launches the app with `bytes` encrypted by qpdf, and unlocks the document in the Viewer. */
export async function openProtectedDocument(
  page: Page,
  name: string,
  bytes: Uint8Array,
  password: string,
): Promise<void> {
  await openAppWithDocument(page, name, encryptWithQpdf(bytes, password));
  await submitViewerPassword(page, password);
}
