import type { Page } from '@playwright/test';

/* These faults apply to the renderer's page, which is a frame in the preview. Set them before launch. */

/** Ends the renderer's worker at each request whose JSON `isFatal` accepts. */
export async function killWorkerAtRequest(
  page: Page,
  isFatal: (request: string) => boolean | Promise<boolean>,
) {
  await page.exposeFunction('isFatalRequest', isFatal);
  await page.addInitScript(`if (window !== top) {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = async function (message, transfer) {
      if (message.m !== 'execute' || !(await isFatalRequest(JSON.stringify(message)))) {
        return postMessage.call(this, message, transfer);
      }
      this.terminate();
      this.dispatchEvent(new Event('error'));
    };
  }`);
}

export async function refuseWorker(page: Page): Promise<void> {
  await page.addInitScript(`if (window !== top) {
    window.Worker = function () { throw new Error('workers are disabled'); };
  }`);
}

/** Runs `script` in the renderer's worker, before the worker's own code. */
export async function prefixWorker(page: Page, script: string): Promise<void> {
  await page.addInitScript(`if (window !== top) {
    window.Blob = class extends Blob {
      constructor(parts, options) {
        const isWorker = options?.type === 'text/javascript';
        super(isWorker ? [${JSON.stringify(`${script};`)}, ...parts] : parts, options);
      }
    };
  }`);
}
