import { create } from 'zustand';

/** The document whose text is being recognized, if any. */
export const useRecognizingDocumentId = create<string | null>(() => null);
