import { act, render } from '@testing-library/react-native';
import { createBirpc } from 'birpc';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { SILENCE_TIMEOUT_MS } from './pageConnection';
import { createWebViewRenderer } from './webViewRenderer';

const PAGE_SIZES = [{ width: 595, height: 842 }];

const pageBehaviors = {
  answers: async () => ({ result: PAGE_SIZES }),
  hangs: () => new Promise(() => {}),
  dies: (props) => {
    props.onTerminated();
    return new Promise(() => {});
  },
  throws: () => Promise.reject(new Error('RuntimeError: unreachable')),
};

/** Each mount of the WebView takes the next behavior. */
function renderHost(behaviorNames) {
  const pages = [];

  function FakeWebView({ ref, ...props }) {
    const listener = useRef(null);
    useImperativeHandle(ref, () => ({ postMessage: (message) => listener.current(message) }), []);
    useEffect(() => {
      const behaviorName = behaviorNames[pages.length] ?? 'answers';
      const behavior = pageBehaviors[behaviorName];
      const page = { requests: [], terminate: props.onTerminated };
      pages.push(page);
      if (behaviorName === 'neverStarts') return;
      const execute = (request) => page.requests.push(request) && behavior(props);
      createBirpc(
        { execute, closeDocument: () => {} },
        {
          post: props.onMessage,
          on: (onMessage) => (listener.current = onMessage),
          serialize: JSON.stringify,
          deserialize: JSON.parse,
        },
      ).reportReady.asEvent();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A page loads once per mount.
    }, []);
    return null;
  }

  const { renderer, RendererHost } = createWebViewRenderer(FakeWebView, {}, {});
  render(<RendererHost />);
  return { renderer, pages };
}

/** Lets React remount the page between attempts, and returns the result or the error. */
async function settleCall(call, elapsedMs = 0) {
  const outcome = call.catch((error) => error);
  for (let step = 0; step < 3; step++) {
    await act(() => jest.advanceTimersByTimeAsync(step === 0 ? elapsedMs : 0));
  }
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opens a document through the page', async () => {
  const { renderer, pages } = renderHost(['answers']);
  const document = await settleCall(renderer.openDocument('file:///a.pdf'));
  expect(document.pageSizes).toEqual(PAGE_SIZES);
  expect(pages).toHaveLength(1);
});

test.each([
  ['dies', 0],
  ['throws', 0],
  ['hangs', SILENCE_TIMEOUT_MS],
  ['neverStarts', SILENCE_TIMEOUT_MS],
])('repeats a call on a new page when the first %s', async (behaviorName, elapsedMs) => {
  const { renderer, pages } = renderHost([behaviorName, 'answers']);
  const document = await settleCall(renderer.openDocument('file:///a.pdf'), elapsedMs);
  expect(document.pageSizes).toEqual(PAGE_SIZES);
  expect(pages).toHaveLength(2);
});

test('fails a call that ends two pages, and serves the next call', async () => {
  const { renderer } = renderHost(['dies', 'dies', 'answers']);
  expect(await settleCall(renderer.openDocument('file:///a.pdf'))).toMatchObject({
    code: 'rendererUnavailable',
  });
  expect(await settleCall(renderer.openDocument('file:///b.pdf'))).toMatchObject({
    pageSizes: PAGE_SIZES,
  });
});

test('a page that never starts costs each call two timeouts and no more', async () => {
  const { renderer } = renderHost(Array(9).fill('neverStarts'));
  const errorCodes = [];
  for (const uri of ['file:///a.pdf', 'file:///b.pdf']) {
    renderer.openDocument(uri).catch(({ code }) => errorCodes.push(code));
    await act(() => jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS));
    await act(() => jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS));
  }
  expect(errorCodes).toEqual(['rendererUnavailable', 'rendererUnavailable']);
});

test('tells a new page how to reopen a document after an idle page died', async () => {
  const { renderer, pages } = renderHost(['answers', 'answers']);
  const document = await settleCall(renderer.openDocument('file:///a.pdf', 'abcd'));
  pages[0].terminate();
  await settleCall(document.getPageWords(0));
  expect(pages[1].requests).toMatchObject([
    { name: 'getPageWords', documentReference: { uri: 'file:///a.pdf', password: 'abcd' } },
  ]);
});
