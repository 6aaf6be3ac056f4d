import type { Page } from '@playwright/test';

import { tapButton } from './app';

const RECOGNITION_TIMEOUT_MS = 120_000;

export async function startRecognition(page: Page): Promise<void> {
  await tapButton(page, 'OCR');
  await tapButton(page, 'Recognise and save to this file');
}

export async function waitForRecognition(page: Page): Promise<void> {
  await page
    .getByRole('dialog', { name: 'Text recognised' })
    .waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
}
