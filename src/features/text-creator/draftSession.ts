import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftStore } from '../../documents/draftStore';
import type { TextDraft } from '../../documents/model';
import {
  applyBodyChange,
  countBodyWords,
  createBody,
  type DraftBody,
  getBodyHtml,
} from './draftBody';
import type { BodyChange } from './editorMessages';

export const AUTOSAVE_DELAY_MS = 400;

export type DraftContent = Omit<TextDraft, 'updatedAt'>;
type DraftFields = Pick<TextDraft, 'title' | 'pageSize' | 'margin'>;

/** `none`: nothing is stored, because the draft is empty, new or never saved. */
export type SaveStatus = 'none' | 'saved' | 'failed';

export interface DraftState extends DraftFields {
  body: DraftBody;
  saveStatus: SaveStatus;
}

/** The draft being edited. It outlives the editor's WebView, which only reports changes to it. */
export interface DraftSession {
  readonly store: StoreApi<DraftState>;
  getContent(): DraftContent;
  update(fields: Partial<DraftFields>): void;
  changeBody(change: BodyChange): void;
  /** Stores unsaved changes now. A failure sets `saveStatus` and does not reject. */
  flush(): Promise<void>;
  /** Deletes the stored draft and stops saving. */
  discard(): Promise<void>;
}

export function isDraftEmpty({ title, body }: DraftState): boolean {
  return title.trim() === '' && countBodyWords(body) === 0;
}

/** Without `drafts`, the text stays in memory only. */
export function createDraftSession(initial: DraftContent, drafts: DraftStore | null): DraftSession {
  const { id, origin, bodyHtml, ...fields } = initial;
  const store = createStore<DraftState>(() => ({
    ...fields,
    body: createBody(bodyHtml),
    saveStatus: drafts?.get(id) ? 'saved' : 'none',
  }));
  let hasUnsavedChanges = store.getState().saveStatus === 'none';
  let isDiscarded = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getContent(): DraftContent {
    const { title, pageSize, margin, body } = store.getState();
    return { id, origin, title, pageSize, margin, bodyHtml: getBodyHtml(body) };
  }

  async function flush() {
    clearTimeout(timer);
    timer = undefined;
    if (!drafts || isDiscarded || !hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    const isEmpty = isDraftEmpty(store.getState());
    try {
      await (isEmpty ? drafts.delete(id) : drafts.save(getContent()));
      store.setState({ saveStatus: isEmpty ? 'none' : 'saved' });
    } catch {
      hasUnsavedChanges = true;
      store.setState({ saveStatus: isEmpty ? 'none' : 'failed' });
    }
  }

  function applyChange(state: Partial<DraftState>) {
    store.setState(state);
    hasUnsavedChanges = true;
    // The timer is not restarted, so continuous typing is saved too.
    timer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  return {
    store,
    getContent,
    update: applyChange,
    changeBody: (bodyChange) =>
      applyChange({ body: applyBodyChange(store.getState().body, bodyChange) }),
    flush,
    async discard() {
      isDiscarded = true;
      await drafts?.delete(id);
    },
  };
}
