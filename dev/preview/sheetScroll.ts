// A browser scrolls even a clipped container to reveal a focused control, which displaces a sheet
// that is still sliding in. Phones do not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (!(target instanceof Element) || !target.querySelector('[data-testid="sheet-handle"]'))
      return;
    target.scrollTop = 0;
  },
  { capture: true },
);

export {};
