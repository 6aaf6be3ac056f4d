import type { Page } from '@playwright/test';

import type { DirectoryName } from '../../src/services/fileSystem';

/** Writes a file into the documents directory, as another app would. */
export async function writeDocument(
  page: Page,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  await page.evaluate(
    async ({ name, base64 }) => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle('documents', { create: true });
      const file = await directory.getFileHandle(name, { create: true });
      const response = await fetch(`data:application/pdf;base64,${base64}`);
      await response.body?.pipeTo(await file.createWritable());
    },
    { name: fileName, base64: Buffer.from(bytes).toString('base64') },
  );
}

export async function readDocument(page: Page, fileName: string): Promise<Buffer> {
  const dataUrl = await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('documents');
    const file = await (await directory.getFileHandle(name)).getFile();
    const reader = new FileReader();
    await new Promise((resolve) => {
      reader.onload = resolve;
      reader.readAsDataURL(file);
    });
    return reader.result as string;
  }, fileName);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

export async function deleteDocument(page: Page, fileName: string): Promise<void> {
  await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    await (await root.getDirectoryHandle('documents')).removeEntry(name);
  }, fileName);
}

export function listFiles(
  page: Page,
  directoryName: DirectoryName = 'documents',
): Promise<string[]> {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(name, { create: true });
    const fileNames: string[] = [];
    for await (const fileName of directory.keys()) fileNames.push(fileName);
    return fileNames.sort();
  }, directoryName);
}

/** Sets the preview's `disk` query parameter in the running app, or removes it. */
export async function setDiskState(
  page: Page,
  state?: 'full' | 'stalled' | 'stalled-reads',
): Promise<void> {
  await page.evaluate(
    (query) => history.replaceState(null, '', query),
    state ? `?disk=${state}` : '?',
  );
}

/** Makes every later database call fail. In a browser, SQLite runs in the page's only worker. */
export async function breakDatabase(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
}
