import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PageImage } from './PageImage';
import { PageList } from './PageList';

/** At this size a point is one pixel, and the first page starts at (12, 12). */
const VIEWPORT_SIZE = { width: 624, height: 700 };

function createRenderedDocument(pageCount) {
  return {
    pageSizes: Array(pageCount).fill({ width: 600, height: 800 }),
    renderPage: jest.fn(async () => ({ base64: 'AAAA', format: 'jpeg' })),
    getPageText: jest.fn(async (pageIndex) => `Rent for\nmonth ${pageIndex + 1}`),
  };
}

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(500));

async function renderList(props = {}) {
  const renderedDocument = createRenderedDocument(5000);
  const ref = createRef();
  render(<PageList ref={ref} renderedDocument={renderedDocument} {...props} />);
  fireEvent(screen.getByTestId('page-list'), 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
  await advanceTimers();
  return { renderedDocument, ref };
}

const getMountedPageIds = () =>
  screen.getAllByTestId(/^page-\d+$/).map(({ props }) => props.testID);

async function dragFinger(from, to) {
  fireGestureHandler(getByGestureTestId('page-list-pan'), [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...to, translationX: to.x - from.x, translationY: to.y - from.y },
    { state: State.END, ...to, velocityX: 0, velocityY: 0 },
  ]);
  await advanceTimers();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('mounts only the visible page of 5,000 and its neighbours, the visible one first', async () => {
  const { renderedDocument } = await renderList({ initialPageIndex: 2500 });
  expect(getMountedPageIds()).toEqual(['page-2499', 'page-2500', 'page-2501']);
  const priorities = renderedDocument.renderPage.mock.calls.map(([pageIndex, , { priority }]) => [
    pageIndex,
    priority,
  ]);
  expect(Object.fromEntries(priorities)).toEqual({ 2499: 'normal', 2500: 'high', 2501: 'normal' });
});

test('a jump reports the page and cancels the requests of the pages that it leaves', async () => {
  const onPageChange = jest.fn();
  const { renderedDocument, ref } = await renderList({ onPageChange });
  const [, , { signal }] = renderedDocument.renderPage.mock.calls[0];
  act(() => ref.current.scrollToPage(4999));
  await advanceTimers();
  expect(onPageChange.mock.calls).toEqual([[4999]]);
  expect(getMountedPageIds()).toEqual(['page-4998', 'page-4999']);
  expect(signal.aborted).toBe(true);
});

test('a screen reader moves to the next page', async () => {
  const onPageChange = jest.fn();
  await renderList({ onPageChange });
  fireEvent(screen.getByLabelText('Page 1 of 5,000'), 'accessibilityAction', {
    nativeEvent: { actionName: 'nextPage' },
  });
  await advanceTimers();
  expect(onPageChange.mock.calls).toEqual([[1]]);
});

test("a screen reader gets the current page's text", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const { ref } = await renderList();
  act(() => ref.current.scrollToPage(1));
  await advanceTimers();
  expect(screen.getByLabelText('Page 2 of 5,000. Rent for month 2')).toBeOnTheScreen();
});

test('no text is read without a screen reader', async () => {
  const { renderedDocument } = await renderList();
  expect(renderedDocument.getPageText).not.toHaveBeenCalled();
});

test('the zoom buttons double the scale and restore it', async () => {
  const renderOverlay = jest.fn(() => null);
  const getScale = () => renderOverlay.mock.lastCall[0].scale;
  await renderList({ renderOverlay });
  fireEvent.press(screen.getByLabelText('Zoom in'));
  await advanceTimers();
  expect(getScale()).toBe(2);
  fireEvent.press(screen.getByLabelText('Zoom out'));
  await advanceTimers();
  expect(getScale()).toBe(1);
});

test('a drag that the handler takes arrives in page coordinates and does not scroll', async () => {
  const dragHandler = { onStart: jest.fn(() => true), onMove: jest.fn(), onEnd: jest.fn() };
  const onPageChange = jest.fn();
  await renderList({ dragHandler, onPageChange });
  await dragFinger({ x: 112, y: 692 }, { x: 212, y: 12 });

  expect(dragHandler.onStart.mock.calls[0][0]).toEqual({ pageIndex: 0, point: { x: 100, y: 680 } });
  expect(dragHandler.onMove).toHaveBeenLastCalledWith({ pageIndex: 0, point: { x: 200, y: 0 } });
  expect(dragHandler.onEnd).toHaveBeenCalledTimes(1);
  expect(onPageChange).not.toHaveBeenCalled();
});

describe('PageImage', () => {
  test('renders a page once for repeated mounts', async () => {
    const renderedDocument = createRenderedDocument(1);
    for (let mountCount = 0; mountCount < 2; mountCount++) {
      render(<PageImage renderedDocument={renderedDocument} pageIndex={0} width={100} />);
      await advanceTimers();
      screen.unmount();
    }
    expect(renderedDocument.renderPage).toHaveBeenCalledTimes(1);
  });

  test("keeps its image out of the image library's caches", async () => {
    render(<PageImage renderedDocument={createRenderedDocument(1)} pageIndex={0} width={100} />);
    await advanceTimers();
    expect(screen.UNSAFE_getByProps({ contentFit: 'fill' }).props.cachePolicy).toBe('none');
  });

  test('marks a page that cannot be rendered', async () => {
    const renderedDocument = createRenderedDocument(1);
    renderedDocument.renderPage.mockRejectedValue(new Error('broken page'));
    render(<PageImage renderedDocument={renderedDocument} pageIndex={0} width={100} />);
    await advanceTimers();
    expect(screen.getByLabelText('This page could not be shown')).toBeOnTheScreen();
  });
});
