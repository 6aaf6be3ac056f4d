import { correctWord, type LayerWord } from '../../pdf/text-layer/model';

export interface ReviewPage {
  pageIndex: number;
  words: LayerWord[];
}

export interface WordPosition {
  /** Index into `ReviewState.pages`, which holds only the pages with recognized text. */
  listIndex: number;
  wordIndex: number;
}

export interface ReviewState {
  pages: readonly ReviewPage[];
  listIndex: number;
  /** The selected word on the current page, or null. */
  wordIndex: number | null;
}

export type ReviewAction =
  | { type: 'selectWord'; wordIndex: number }
  | { type: 'showPage'; listIndex: number }
  | { type: 'changeText'; text: string }
  /** Accepts the selected word as it stands and selects the next word to check. */
  | { type: 'advance' };

export function getSelectedWord({
  pages,
  listIndex,
  wordIndex,
}: ReviewState): LayerWord | undefined {
  return wordIndex === null ? undefined : pages[listIndex]?.words[wordIndex];
}

export function countUncertainWords(pages: readonly ReviewPage[]): number {
  return pages.reduce(
    (count, { words }) => count + words.filter((word) => word.isUncertain).length,
    0,
  );
}

/** Searches forwards from the selection and wraps around the end of the document. */
export function findNextUncertainWord(state: ReviewState): WordPosition | undefined {
  const { pages } = state;
  for (let offset = 0; offset <= pages.length; offset++) {
    const listIndex = (state.listIndex + offset) % pages.length;
    const firstIndex = offset === 0 ? (state.wordIndex ?? -1) + 1 : 0;
    const isSelected = (index: number) =>
      listIndex === state.listIndex && index === state.wordIndex;
    const wordIndex = (pages[listIndex]?.words ?? []).findIndex(
      (word, index) => word.isUncertain && index >= firstIndex && !isSelected(index),
    );
    if (wordIndex >= 0) return { listIndex, wordIndex };
  }
  return undefined;
}

/** Starts at the first word to check from `pageIndex` onwards, or else on that page. */
export function createReviewState(pages: readonly ReviewPage[], pageIndex: number): ReviewState {
  const listIndex = Math.max(
    0,
    pages.findIndex((page) => page.pageIndex >= pageIndex),
  );
  const state = { pages, listIndex, wordIndex: null };
  return { ...state, ...findNextUncertainWord(state) };
}

function replaceSelectedWord(state: ReviewState, newWord: LayerWord): ReviewState {
  const pages = state.pages.map((page, listIndex) =>
    listIndex === state.listIndex
      ? {
          ...page,
          words: page.words.map((word, index) => (index === state.wordIndex ? newWord : word)),
        }
      : page,
  );
  return { ...state, pages };
}

export function reduceReview(state: ReviewState, action: ReviewAction): ReviewState {
  const word = getSelectedWord(state);
  switch (action.type) {
    case 'selectWord':
      return { ...state, wordIndex: action.wordIndex };
    case 'showPage':
      return { ...state, listIndex: action.listIndex, wordIndex: null };
    case 'changeText':
      return word ? replaceSelectedWord(state, correctWord(word, action.text)) : state;
    case 'advance': {
      const accepted = word?.isUncertain
        ? replaceSelectedWord(state, { ...word, isUncertain: false })
        : state;
      return { ...accepted, wordIndex: null, ...findNextUncertainWord(state) };
    }
  }
}
