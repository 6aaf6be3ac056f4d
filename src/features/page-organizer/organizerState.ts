import { clamp, normalizeRotation } from '../../core/geometry';
import type { PagePlacement } from '../../pdf/organize/organizePages';

export interface OrganizerState {
  sourcePageCount: number;
  pages: readonly PagePlacement[];
  /** The `sourceIndex` of each selected page. */
  selection: ReadonlySet<number>;
  /** Earlier values of `pages`, oldest first. */
  history: readonly (readonly PagePlacement[])[];
}

export type OrganizerAction =
  | { type: 'toggleSelection'; sourceIndex: number }
  | { type: 'toggleSelectAll' }
  | { type: 'rotateSelection'; degrees: 90 | -90 }
  | { type: 'deleteSelection' }
  /** Gathers the selected pages so that the first of them is at `toIndex`. */
  | { type: 'moveSelection'; toIndex: number }
  | { type: 'movePage'; fromIndex: number; toIndex: number }
  | { type: 'undo' }
  | { type: 'reset'; pageCount: number };

export function createOrganizerState(pageCount: number): OrganizerState {
  return {
    sourcePageCount: pageCount,
    pages: Array.from({ length: pageCount }, (_, sourceIndex) => ({ sourceIndex, rotation: 0 })),
    selection: new Set(),
    history: [],
  };
}

export function hasChanges({ pages, sourcePageCount }: OrganizerState): boolean {
  return (
    pages.length !== sourcePageCount ||
    pages.some((page, index) => page.sourceIndex !== index || page.rotation !== 0)
  );
}

export function isEveryPageSelected({ pages, selection }: OrganizerState): boolean {
  return selection.size === pages.length;
}

function movePages(
  pages: readonly PagePlacement[],
  isMoved: (page: PagePlacement, index: number) => boolean,
  toIndex: number,
): PagePlacement[] {
  const others = pages.filter((page, index) => !isMoved(page, index));
  const insertionIndex = clamp(toIndex, 0, others.length);
  return [
    ...others.slice(0, insertionIndex),
    ...pages.filter(isMoved),
    ...others.slice(insertionIndex),
  ];
}

/** Adds an undo step, unless `pages` equals the current pages. */
function replacePages(state: OrganizerState, pages: readonly PagePlacement[]): OrganizerState {
  const isUnchanged =
    pages.length === state.pages.length &&
    pages.every((page, index) => page === state.pages[index]);
  return isUnchanged ? state : { ...state, pages, history: [...state.history, state.pages] };
}

export function reduceOrganizer(state: OrganizerState, action: OrganizerAction): OrganizerState {
  const { pages, selection, history } = state;
  const isSelected = (page: PagePlacement) => selection.has(page.sourceIndex);

  switch (action.type) {
    case 'toggleSelection': {
      const toggled = new Set(selection);
      if (!toggled.delete(action.sourceIndex)) toggled.add(action.sourceIndex);
      return { ...state, selection: toggled };
    }
    case 'toggleSelectAll': {
      const selectedPages = isEveryPageSelected(state) ? [] : pages;
      return { ...state, selection: new Set(selectedPages.map((page) => page.sourceIndex)) };
    }
    case 'rotateSelection': {
      const rotatePage = (page: PagePlacement) => ({
        ...page,
        rotation: normalizeRotation(page.rotation + action.degrees),
      });
      return replacePages(
        state,
        pages.map((page) => (isSelected(page) ? rotatePage(page) : page)),
      );
    }
    case 'deleteSelection': {
      if (isEveryPageSelected(state)) return state;
      const keptPages = pages.filter((page) => !isSelected(page));
      return { ...replacePages(state, keptPages), selection: new Set() };
    }
    case 'moveSelection':
      return replacePages(state, movePages(pages, isSelected, action.toIndex));
    case 'movePage':
      return replacePages(
        state,
        movePages(pages, (_, index) => index === action.fromIndex, action.toIndex),
      );
    case 'undo':
      return { ...state, pages: history.at(-1) ?? pages, history: history.slice(0, -1) };
    case 'reset':
      return createOrganizerState(action.pageCount);
  }
}
