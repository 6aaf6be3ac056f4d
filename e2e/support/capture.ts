import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const SETTLE_MS = 500;
const LOADING_TIMEOUT_MS = 10_000;
const LARGE_TEXT_SCALE = 1.3;

/** Browsers have no system text size, so this scales each text element as a phone would. */
function scaleText(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('#root *:not([data-scaled])')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    element.dataset.scaled = '';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    // Keyboard access to scroll views applies to web pages only.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Waits for page images and thumbnails. A screen that is meant to be loading reaches the timeout. */
async function waitForContent(page: Page): Promise<void> {
  await page
    .locator('[aria-busy="true"]:visible')
    .first()
    .waitFor({ state: 'detached', timeout: LOADING_TIMEOUT_MS })
    .catch(() => undefined);
}

/** Writes screenshots/<project>/<name>.png and checks the screen's accessibility. */
export async function capture(page: Page, name: string): Promise<void> {
  const projectName = test.info().project.name;
  await waitForContent(page);
  if (projectName === 'large-text') await page.evaluate(scaleText, LARGE_TEXT_SCALE);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
  if (projectName === 'light' || projectName === 'dark') {
    expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}
