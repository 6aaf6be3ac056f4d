import {
  countUncertainWords,
  createReviewState,
  getSelectedWord,
  reduceReview,
} from './reviewState';

/** A word that ends in "?" is uncertain. */
function createPages(...texts) {
  return texts.map((text, pageIndex) => ({
    pageIndex,
    words: text.split(' ').map((word) => ({ text: word, isUncertain: word.endsWith('?') })),
  }));
}

const ADVANCE = { type: 'advance' };

test('starts at the first uncertain word from the current page', () => {
  const state = createReviewState(createPages('a? b', 'c d?'), 1);
  expect(getSelectedWord(state).text).toBe('d?');
});

test('starts on the current page when no word is uncertain', () => {
  expect(createReviewState(createPages('a', 'b'), 1)).toMatchObject({
    listIndex: 1,
    wordIndex: null,
  });
});

test('advancing wraps around to an earlier page', () => {
  const state = reduceReview(createReviewState(createPages('a? b', 'c d?'), 1), ADVANCE);
  expect(getSelectedWord(state).text).toBe('a?');
});

test('advancing past the last uncertain word accepts it and ends the review', () => {
  const state = reduceReview(createReviewState(createPages('a b?'), 0), ADVANCE);
  expect(countUncertainWords(state.pages)).toBe(0);
  expect(getSelectedWord(state)).toBeUndefined();
});

test('a correction leaves the other pages unchanged', () => {
  const pages = createPages('a?', 'b');
  const state = reduceReview(createReviewState(pages, 0), { type: 'changeText', text: 'x' });
  expect(state.pages[0].words[0]).toMatchObject({ text: 'x', isCorrected: true });
  expect(state.pages[1]).toBe(pages[1]);
});
