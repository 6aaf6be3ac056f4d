import { createNodeRenderer } from '../../dev/node/renderer';
import { AppError } from '../../src/core/errors';
import { OPERATIONS } from './operations';
import { runOperation } from './runOperation';

/** Returns a renderer that answers `liveCallCount` calls, and then fails as a dead page does. */
function createDyingRenderer(liveCallCount) {
  const renderer = createNodeRenderer();
  let callCount = 0;
  const wrapCall =
    (call) =>
    async (...parameters) => {
      if (callCount++ < liveCallCount) return call(...parameters);
      throw new AppError('rendererUnavailable', `liveCallCount ${liveCallCount} was reached`);
    };
  async function openDocument(...parameters) {
    const renderedDocument = await renderer.openDocument(...parameters);
    const names = ['renderPage', 'getPageWords', 'getPageText', 'call'];
    const methods = Object.fromEntries(
      names.map((name) => [name, wrapCall(renderedDocument[name])]),
    );
    return { ...renderedDocument, ...methods };
  }
  return {
    openDocument: wrapCall(openDocument),
    call: wrapCall(renderer.call),
    hasDied: () => callCount > liveCallCount,
  };
}

test.each(['create a PDF from images', 'compress', 'recognize text', 'export pages as images'])(
  '%s fails and changes nothing if the renderer dies at any call',
  async (name) => {
    // The first call opens the document for the Viewer.
    for (let liveCallCount = 1; ; liveCallCount += 1) {
      const renderer = createDyingRenderer(liveCallCount);
      const run = await runOperation(OPERATIONS[name], { renderer });
      if (!renderer.hasDied()) return expect(liveCallCount).toBeGreaterThan(1);
      expect(run.error).toMatchObject({ code: 'rendererUnavailable' });
      expect(run.after).toEqual(run.before);
    }
  },
);
