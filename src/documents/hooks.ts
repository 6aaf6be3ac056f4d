import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { DocumentLibrary } from './library';
import type { Document, Signature, TextDraft } from './model';

export const LibraryContext = createContext<DocumentLibrary | null>(null);

export function useLibrary(): DocumentLibrary {
  const library = useContext(LibraryContext);
  if (!library) throw new Error('useLibrary requires a LibraryContext provider');
  return library;
}

/** Most recently modified first. */
export function useDocuments(): readonly Document[] {
  return useStore(useLibrary().state, (state) => state.documents);
}

/** Undefined once the document has been deleted. */
export function useDocument(documentId: string): Document | undefined {
  return useStore(useLibrary().state, (state) => state.documentsById.get(documentId));
}

/** Until this is true, an empty list may only mean that the index has not been built yet. */
export function useHasScanned(): boolean {
  return useStore(useLibrary().state, (state) => state.hasScanned);
}

/** Most recently updated first. */
export function useDrafts(): readonly TextDraft[] {
  return useStore(useLibrary().drafts.state);
}

/** Newest first. */
export function useSignatures(): readonly Signature[] {
  return useStore(useLibrary().signatures.state);
}
