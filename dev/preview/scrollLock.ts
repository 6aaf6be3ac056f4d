/*
 * On a phone, `scrollEnabled={false}` also stops a touch that has already begun from scrolling,
 * which drag-to-reorder relies on. A browser reads `touch-action` only when the touch starts.
 */
function isScrollLocked(element: EventTarget): boolean {
  if (!(element instanceof HTMLElement)) return false;
  const { overflowY, touchAction } = getComputedStyle(element);
  return overflowY === 'hidden' && touchAction === 'none';
}

document.addEventListener(
  'touchmove',
  (event) => {
    if (event.cancelable && event.composedPath().some(isScrollLocked)) event.preventDefault();
  },
  { passive: false },
);
