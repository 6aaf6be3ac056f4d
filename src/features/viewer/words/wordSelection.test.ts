import fc from 'fast-check';

import { layOutWords } from '../../../../test/viewer/words';
import { convertToRadians, getBoundingRect, mapQuad, rotatePoint } from '../../../core/geometry';
import { joinWords } from '../../../core/pageWords';
import { getQuadCenter } from '../../../core/quads';
import {
  findHandleDrag,
  getHandleCenter,
  getSelectionHandles,
} from '../select-text/selectionHandles';
import {
  extendSelection,
  findDragTargetIndex,
  findWordIndexAt,
  getLineQuads,
  getSelectedWords,
  groupLines,
} from './wordSelection';

const words = layOutWords('pay the deposit before moving\nin today\nrent is due on the first day');

function findDraggedText(pageWords, point) {
  return pageWords[findDragTargetIndex(groupLines(pageWords), point)].text;
}

test('a selection is in reading order, whichever way it was dragged', () => {
  const forwards = getSelectedWords({ words, anchorIndex: 3, focusIndex: 5 });
  const backwards = getSelectedWords({ words, anchorIndex: 5, focusIndex: 3 });
  expect(joinWords(forwards)).toBe('before moving\nin');
  expect(backwards).toEqual(forwards);
});

test('a selection has one quad per line, from its first word to its last', () => {
  expect(getLineQuads(words.slice(3, 6)).map(getBoundingRect)).toEqual([
    { x: 160, y: 0, width: 130, height: 12 },
    { x: 0, y: 20, width: 20, height: 12 },
  ]);
});

test('a touch finds a word only within the tolerance', () => {
  expect(findWordIndexAt(words, { x: 50, y: -5 }, 8)).toBe(1);
  expect(findWordIndexAt(words, { x: 50, y: -20 }, 8)).toBeUndefined();
});

test('a drag past the end of a short line reaches its last word', () => {
  expect(findDraggedText(words, { x: 250, y: 26 })).toBe('today');
});

test('a drag between two lines stays in its column', () => {
  const leftColumn = layOutWords('left one\n\nleft two');
  const rightColumn = layOutWords('right\nright\nright', { x: 150, firstLineIndex: 3 });
  expect(findDraggedText([...leftColumn, ...rightColumn], { x: 70, y: 22 })).toBe('one');
});

test('a drag to the centre of a word reaches that word, at any text angle', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.nat(words.length - 1), (degrees, index) => {
      const rotateByDegrees = (point) => rotatePoint(point, convertToRadians(degrees));
      const rotated = words.map((word) => ({ ...word, quad: mapQuad(word.quad, rotateByDegrees) }));
      expect(findDragTargetIndex(groupLines(rotated), getQuadCenter(rotated[index].quad))).toBe(
        index,
      );
    }),
  );
});

describe('handles', () => {
  const selection = { pageIndex: 0, words, anchorIndex: 1, focusIndex: 3 };

  test('taking the start handle anchors the selection at its end', () => {
    const point = getHandleCenter(getSelectionHandles(selection)[0], 1);
    const drag = findHandleDrag(selection, { pageIndex: 0, point }, 1);
    expect(drag.selection).toMatchObject({ anchorIndex: 3, focusIndex: 1 });
    expect(findDraggedText(words, { x: point.x + drag.offset.x, y: point.y + drag.offset.y })).toBe(
      'the',
    );
  });

  test('a touch away from both handles takes neither', () => {
    expect(findHandleDrag(selection, { pageIndex: 0, point: { x: 130, y: 6 } }, 1)).toBeUndefined();
  });

  test('right-to-left text starts at the right', () => {
    const hebrew = layOutWords('אב').map((word) => ({ ...word, characterEdges: [1, 0.5, 0] }));
    const handles = getSelectionHandles({
      pageIndex: 0,
      words: hebrew,
      anchorIndex: 0,
      focusIndex: 0,
    });
    expect(handles.map(({ edge }) => edge[0].x)).toEqual([20, 0]);
  });
});

test.each([
  ['a later word moves the end', { pageIndex: 0, focusIndex: 4 }, 'deposit before moving'],
  ['an earlier word moves the start', { pageIndex: 0, focusIndex: 1 }, 'the deposit before'],
  ['a word of another page changes nothing', { pageIndex: 1, focusIndex: 0 }, 'deposit before'],
])('extending a selection to %s', (_, target, expectedText) => {
  const selection = { pageIndex: 0, words, anchorIndex: 3, focusIndex: 2 };
  expect(joinWords(getSelectedWords(extendSelection(selection, target)))).toBe(expectedText);
});
