import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../core/errors';
import { MAX_EDITABLE_BYTES } from '../core/limits';
import { ServicesContext } from '../services/context';
import { LibraryContext } from './hooks';
import { useOpenDocument } from './useOpenDocument';

const LEASE = { id: 'lease', filePath: 'Lease.pdf', pageCount: 3, sizeBytes: 900, modifiedAt: 1 };

function setUpLibrary(fields = {}) {
  const state = createStore(() => ({
    documentsById: new Map([['lease', { ...LEASE, ...fields }]]),
  }));
  const library = { state, getPassword: jest.fn(), getUri: ({ filePath }) => filePath };
  const openDocument = jest.fn(async () => ({
    pageSizes: Array(state.getState().documentsById.get('lease').pageCount).fill({}),
    close: jest.fn(),
  }));
  const services = { renderer: { openDocument } };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <LibraryContext value={library}>{children}</LibraryContext>
    </ServicesContext>
  );
  async function mountCaller(initialPageIndex) {
    const hook = renderHook(() => useOpenDocument('lease', initialPageIndex), { wrapper });
    await act(async () => {});
    return hook;
  }
  const setDocuments = (documents) =>
    act(async () =>
      state.setState({
        documentsById: new Map(documents.map((document) => [document.id, document])),
      }),
    );
  return { library, openDocument, mountCaller, setDocuments };
}

test('callers share one open document and one current page', async () => {
  const { openDocument, mountCaller } = setUpLibrary();
  const viewer = await mountCaller(1);
  const tool = await mountCaller();
  expect(tool.result.current.pageIndex).toBe(1);
  act(() => tool.result.current.setPageIndex(2));
  expect(viewer.result.current.pageIndex).toBe(2);
  expect(openDocument).toHaveBeenCalledTimes(1);
});

test('the document closes when its last caller unmounts', async () => {
  const { mountCaller } = setUpLibrary();
  const [viewer, tool] = [await mountCaller(), await mountCaller()];
  const { close } = viewer.result.current.renderedDocument;
  tool.unmount();
  expect(close).not.toHaveBeenCalled();
  viewer.unmount();
  expect(close).toHaveBeenCalledTimes(1);
});

test('a saved change reopens the file on the nearest remaining page', async () => {
  const { mountCaller, setDocuments } = setUpLibrary();
  const { result } = await mountCaller(2);
  const previous = result.current.renderedDocument;
  await setDocuments([{ ...LEASE, pageCount: 2, modifiedAt: 2 }]);
  expect(previous.close).toHaveBeenCalledTimes(1);
  expect(result.current.renderedDocument.pageSizes).toHaveLength(2);
  expect(result.current.pageIndex).toBe(1);
});

test('a document that opens after its caller left is closed', async () => {
  const { openDocument, mountCaller } = setUpLibrary();
  let finishOpening;
  openDocument.mockReturnValue(new Promise((resolve) => (finishOpening = resolve)));
  (await mountCaller()).unmount();
  const close = jest.fn();
  await act(async () => finishOpening({ close }));
  expect(close).toHaveBeenCalledTimes(1);
});

test('a locked document opens on retry once its password is known', async () => {
  const { library, openDocument, mountCaller } = setUpLibrary({ isProtected: true });
  const { result } = await mountCaller();
  expect(result.current.error.code).toBe('passwordRequired');
  library.getPassword.mockReturnValue('abcd');
  await act(async () => result.current.retry());
  expect(openDocument.mock.calls).toMatchObject([['Lease.pdf', 'abcd', {}]]);
  expect(result.current.error).toBeNull();
});

test("the renderer's failure is reported", async () => {
  const { openDocument, mountCaller } = setUpLibrary();
  openDocument.mockRejectedValue(new AppError('rendererUnavailable', 'page died'));
  expect((await mountCaller()).result.current.error.code).toBe('rendererUnavailable');
});

test('a file past the size limit is never loaded into the renderer', async () => {
  const { openDocument, mountCaller } = setUpLibrary({ sizeBytes: MAX_EDITABLE_BYTES + 1 });
  expect((await mountCaller()).result.current.error.code).toBe('fileTooLarge');
  expect(openDocument).not.toHaveBeenCalled();
});

test('a document that is deleted while open is reported as missing', async () => {
  const { mountCaller, setDocuments } = setUpLibrary();
  const { result } = await mountCaller();
  await setDocuments([]);
  expect(result.current).toMatchObject({ renderedDocument: null, error: { code: 'fileMissing' } });
});
