import type { Locator, Page } from '@playwright/test';

/** The Text Creator's body, which is inside the editor's frame. */
export function getEditorBody(page: Page): Locator {
  return page.frameLocator('iframe[title="Text editor"]').getByRole('textbox');
}

/** Types at the end of the body. `\n` starts a new paragraph. */
export async function typeInEditor(page: Page, text: string): Promise<void> {
  await getEditorBody(page).focus();
  await page.keyboard.press('ControlOrMeta+End');
  for (const [index, paragraph] of text.split('\n').entries()) {
    if (index > 0) await page.keyboard.press('Enter');
    if (paragraph) await page.keyboard.insertText(paragraph);
  }
}

/** Selects the first occurrence of `text`, which must have one format. Typing then replaces it. */
export async function selectInEditor(page: Page, text: string): Promise<void> {
  const body = getEditorBody(page);
  await body.getByText(text).first().waitFor();
  await body.focus();
  await body.evaluate(async (element, selectedText) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const start = node.textContent?.indexOf(selectedText) ?? -1;
      if (start < 0) continue;
      // The editor reads the selection on this event.
      const changed = new Promise((resolve) =>
        document.addEventListener('selectionchange', resolve),
      );
      getSelection()?.setBaseAndExtent(node, start, node, start + selectedText.length);
      await changed;
      return;
    }
    throw new Error(`no text node contains "${selectedText}"`);
  }, text);
}

export async function pasteInEditor(page: Page, html: string): Promise<void> {
  const body = getEditorBody(page);
  await body.focus();
  await body.evaluate((element, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, html);
}
