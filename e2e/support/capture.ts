import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page, test } from '@playwright/test';

const SETTLE_MS = 500;
const LOADING_TIMEOUT_MS = 10_000;
const LARGE_TEXT_SCALE = 1.3;
/** The height of an iPhone's keyboard with its suggestion bar, by the width of the screen. */
const KEYBOARD_HEIGHTS: Record<number, number> = { 320: 253, 390: 336, 430: 346 };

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

/** Waits for page images and thumbnails. */
async function waitForContent(page: Page): Promise<void> {
  await page
    .locator('[aria-busy="true"]:visible')
    .first()
    .waitFor({ state: 'detached', timeout: LOADING_TIMEOUT_MS })
    .catch(() => undefined);
}

/** Writes screenshots/<project>/<name>.png and checks the screen's accessibility. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  const projectName = test.info().project.name;
  if (!isLoading) await waitForContent(page);
  if (projectName === 'large-text') await page.evaluate(scaleText, LARGE_TEXT_SCALE);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
  if (projectName === 'light' || projectName === 'dark') {
    expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  }
}

/** Takes a keyboard's height from the viewport, as the keyboard-avoiding views do on a phone. */
export async function shrinkViewportByKeyboard(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHTS[width]! });
}

/** Focuses `input`, and checks that it and `otherControls` stay wholly visible above a keyboard. */
export async function captureWithKeyboard(
  page: Page,
  name: string,
  input: Locator,
  ...otherControls: Locator[]
): Promise<void> {
  const size = page.viewportSize()!;
  await input.tap();
  await shrinkViewportByKeyboard(page);
  await captureScreen(page, `keyboard-${name}`);
  for (const control of [input, ...otherControls]) {
    await expect.soft(control, `keyboard-${name}`).toBeInViewport({ ratio: 0.99 });
  }
  await page.setViewportSize(size);
}
