import fc from 'fast-check';

import { createOrganizerState, hasChanges, reduceOrganizer } from './organizerState';

const selectPage = (sourceIndex) => ({ type: 'toggleSelection', sourceIndex });
const runActions = (pageCount, actions) =>
  actions.reduce(reduceOrganizer, createOrganizerState(pageCount));
const getOrder = (state) => state.pages.map((page) => page.sourceIndex);

test('rotates only the selected pages', () => {
  const state = runActions(3, [selectPage(1), { type: 'rotateSelection', degrees: -90 }]);
  expect(state.pages.map((page) => page.rotation)).toEqual([0, 270, 0]);
});

test('moves the selected pages as one block', () => {
  const state = runActions(5, [
    selectPage(4),
    selectPage(0),
    { type: 'moveSelection', toIndex: 1 },
  ]);
  expect(getOrder(state)).toEqual([1, 0, 4, 2, 3]);
});

test('does not delete every page', () => {
  const state = runActions(2, [{ type: 'toggleSelectAll' }, { type: 'deleteSelection' }]);
  expect(getOrder(state)).toEqual([0, 1]);
});

test('adds no undo step for a page dropped at its own index', () => {
  const state = runActions(3, [{ type: 'movePage', fromIndex: 1, toIndex: 1 }]);
  expect(state.history).toEqual([]);
});

test('reports no changes after rotations that cancel out', () => {
  const rotations = [90, -90].map((degrees) => ({ type: 'rotateSelection', degrees }));
  expect(hasChanges(runActions(2, [selectPage(0), ...rotations]))).toBe(false);
});

test('undo restores the original pages after any edits', () => {
  const index = fc.nat(5);
  const action = fc.oneof(
    index.map(selectPage),
    fc.constantFrom({ type: 'deleteSelection' }, { type: 'rotateSelection', degrees: 90 }),
    fc.record({ type: fc.constant('moveSelection'), toIndex: index }),
    fc.record({ type: fc.constant('movePage'), fromIndex: index, toIndex: index }),
  );
  fc.assert(
    fc.property(fc.array(action), (actions) => {
      const undoActions = actions.map(() => ({ type: 'undo' }));
      const state = runActions(6, [...actions, ...undoActions]);
      expect(state.pages).toEqual(createOrganizerState(6).pages);
    }),
  );
});
