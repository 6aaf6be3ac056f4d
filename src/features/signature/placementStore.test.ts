import { createPlacementStore } from './placementStore';

const PAGE = { width: 500, height: 800 };
const INK = { outlines: [], bounds: { x: 0, y: 0, width: 300, height: 100 } };
const createPosition = (x, y, pageIndex = 0) => ({ pageIndex, point: { x, y } });

/** The signature is selected and covers x 160 to 340 and y 370 to 430. */
function createStoreWithSignature() {
  const store = createPlacementStore([PAGE, PAGE]);
  store.getState().addPlacement(INK, '#000000', createPosition(250, 400));
  return { ...store.getState(), getState: store.getState };
}

test('a drag that starts on the signature moves it', () => {
  const store = createStoreWithSignature();

  store.startDrag(createPosition(200, 400), 1);
  store.continueDrag(createPosition(210, 500));

  expect(store.getState().placements[0].rect).toEqual({ x: 170, y: 470, width: 180, height: 60 });
});

test('a drag that starts near the corner resizes it', () => {
  const store = createStoreWithSignature();

  store.startDrag(createPosition(355, 445), 1);
  store.continueDrag(createPosition(445, 475));

  expect(store.getState().placements[0].rect).toEqual({ x: 160, y: 370, width: 270, height: 90 });
});

test('a drag elsewhere, or on another page, is left to scroll', () => {
  const store = createStoreWithSignature();

  expect([
    store.startDrag(createPosition(50, 50), 1),
    store.startDrag(createPosition(250, 400, 1), 1),
  ]).toEqual([false, false]);
});

test('a tap beside the signature deselects it', () => {
  const store = createStoreWithSignature();

  store.tapPage(createPosition(50, 50), 1);

  expect(store.getState().selectedId).toBeNull();
});

test('after Move, a tap on another page takes the signature there', () => {
  const store = createStoreWithSignature();

  store.startMoving();
  store.tapPage(createPosition(100, 100, 1), 1);

  expect(store.getState().placements).toMatchObject([{ pageIndex: 1, rect: { x: 10, y: 70 } }]);
});

test('a second signature does not hide the first', () => {
  const store = createStoreWithSignature();

  store.addPlacement(INK, '#000000', createPosition(250, 400));

  expect(store.getState().placements.map(({ rect }) => rect.y)).toEqual([370, 430]);
});

test('Remove takes only the selected signature', () => {
  const store = createStoreWithSignature();
  store.addPlacement(INK, '#0000FF', createPosition(250, 100));

  store.removeSelected();

  expect(store.getState().placements.map(({ color }) => color)).toEqual(['#000000']);
});
