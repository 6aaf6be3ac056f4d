import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from './database/connection';
import { deleteRows, replaceRows } from './database/statements';
import type { TextDraft } from './model';

export interface DraftStore {
  /** Most recently updated first. */
  readonly state: StoreApi<readonly TextDraft[]>;
  /** Includes a save that is still being written, so that a reopened draft is never stale. */
  get(draftId: string): TextDraft | undefined;
  /** Creates or replaces the draft with this `id` and sets its `updatedAt`. */
  save(draft: Omit<TextDraft, 'updatedAt'>): Promise<void>;
  delete(draftId: string): Promise<void>;
}

export async function createDraftStore(connection: Connection): Promise<DraftStore> {
  const drafts = await connection.query<TextDraft>('SELECT * FROM drafts ORDER BY updatedAt DESC');
  const state = createStore<readonly TextDraft[]>(() => drafts);
  const getOtherDrafts = (draftId: string) => state.getState().filter(({ id }) => id !== draftId);
  const pendingDrafts = new Map<string, TextDraft>();

  return {
    state,
    get: (draftId) =>
      pendingDrafts.get(draftId) ?? state.getState().find(({ id }) => id === draftId),
    async save({ id, title, bodyHtml, pageSize, margin, origin }) {
      const draft = { id, title, bodyHtml, pageSize, margin, origin, updatedAt: Date.now() };
      pendingDrafts.set(id, draft);
      try {
        await connection.write((database) => replaceRows(database, 'drafts', [draft]));
        state.setState([draft, ...getOtherDrafts(id)], true);
      } finally {
        if (pendingDrafts.get(id) === draft) pendingDrafts.delete(id);
      }
    },
    async delete(draftId) {
      pendingDrafts.delete(draftId);
      await connection.write((database) => deleteRows(database, 'drafts', 'id', [draftId]));
      state.setState(getOtherDrafts(draftId), true);
    },
  };
}
