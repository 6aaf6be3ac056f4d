import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { DevicePdfView } from './DevicePdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }));

/** Renders the real library down to its native view. */
function mountView(props = {}) {
  const allProps = {
    uri: 'file:///Documents/Lease.pdf',
    pageIndex: 0,
    onPageChange: jest.fn(),
    onTap: jest.fn(),
    onError: jest.fn(),
    ...props,
  };
  render(<DevicePdfView {...allProps} />);
  const setPageIndex = (pageIndex) =>
    screen.rerender(<DevicePdfView {...allProps} pageIndex={pageIndex} />);
  return { ...allProps, setPageIndex };
}

const getNativeView = () => screen.UNSAFE_root.findByType('RNPDFPdfView');
const emitNativeMessage = (message) =>
  act(() => getNativeView().props.onChange({ nativeEvent: { message } }));

function renderView(props = {}) {
  const view = mountView(props);
  emitNativeMessage('loadComplete|6|595|842|[]');
  return view;
}

if (Platform.OS === 'ios') {
  test("the props that a resize applies again are the library's defaults", () => {
    mountView({ pageIndex: 2 });
    expect(getNativeView().props).toMatchObject({ page: 1, fitPolicy: 2, maxScale: 3 });
  });

  test('the page shown before the view is configured is not reported', () => {
    const { onPageChange } = mountView({ pageIndex: 2 });
    emitNativeMessage('pageChanged|1|6');
    expect(onPageChange).not.toHaveBeenCalled();
  });
}

test('opens at the given page with the password', () => {
  renderView({ pageIndex: 2, password: 'abcd' });
  expect(getNativeView().props).toMatchObject({
    path: Platform.select({ ios: '/Documents/Lease.pdf', android: 'file:///Documents/Lease.pdf' }),
    page: 3,
    password: 'abcd',
  });
});

test('the native view resolves a name with reserved characters', () => {
  renderView({ uri: `file:///Documents/${encodeURIComponent('100% [final] #2 10:30.pdf')}` });
  const { path } = getNativeView().props;
  expect(decodeURIComponent(Platform.OS === 'ios' ? path : new URL(path).pathname)).toBe(
    '/Documents/100% [final] #2 10:30.pdf',
  );
});

test("the user's scrolling is reported and does not reload the native view", () => {
  const { onPageChange, setPageIndex } = renderView();
  emitNativeMessage('pageChanged|4|6');
  setPageIndex(3);
  expect(onPageChange).toHaveBeenCalledWith(3);
  expect(getNativeView().props.page).toBe(1);
});

test('jumps back to the page on which it started', () => {
  const { setPageIndex } = renderView();
  const firstView = getNativeView();
  emitNativeMessage('pageChanged|4|6');
  setPageIndex(3);
  setPageIndex(0);
  expect(getNativeView() === firstView).toBe(false);
  expect(getNativeView().props.page).toBe(1);
});

test('"Zoom in" doubles the zoom that a pinch left', () => {
  renderView();
  emitNativeMessage('scaleChanged|1.5');
  expect(getNativeView().props.scale).toBe(1);
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(getNativeView().props.scale).toBe(3);
});

test('"Zoom out" after a pinch changes the scale prop even though it is already 1', () => {
  renderView();
  emitNativeMessage('scaleChanged|2');
  fireEvent.press(screen.getByLabelText('Zoom out'));
  expect(getNativeView().props.scale).not.toBe(1);
  expect(getNativeView().props.scale).toBeCloseTo(1);
});

test('"Zoom in" stays on the page that the user scrolled to', () => {
  renderView();
  emitNativeMessage('pageChanged|4|6');
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(getNativeView().props.page).toBe(4);
});

test('reports a tap', () => {
  const { onTap } = renderView();
  emitNativeMessage('pageSingleTap|1|10|10');
  expect(onTap).toHaveBeenCalledTimes(1);
});

test.each([
  ['Password required or incorrect password.', 'incorrectPassword'],
  ['Load pdf failed. path=/Documents/Lease.pdf', 'damagedPdf'],
])('reports "%s" as %s', (message, code) => {
  const { onError } = renderView();
  emitNativeMessage(`error|${message}`);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }));
});

test('opens web links and ignores links with other schemes', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderView();
  emitNativeMessage('linkPressed|file:///private/index.db');
  emitNativeMessage('linkPressed|https://example.com');
  expect(openUrl.mock.calls).toEqual([['https://example.com']]);
});
