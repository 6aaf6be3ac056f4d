import type { Locator, Page } from '@playwright/test';

import { getButton } from './app';

/** Presses twice before the screen can move or cover the button. */
export async function doubleTapButton(scope: Page | Locator, label: string): Promise<void> {
  await getButton(scope, label).tap({ trial: true });
  await getButton(scope, label).evaluate(async (button: HTMLElement) => {
    button.click();
    await Promise.resolve();
    button.click();
  });
}
