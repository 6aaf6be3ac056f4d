import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Document } from '../../documents/model';

export interface Selection {
  isActive: boolean;
  /** In the order of selection, which is the order of a merge. */
  documents: readonly Document[];
  ids: ReadonlySet<string>;
  toggle: (documentId: string) => void;
  select: (documents: readonly Document[]) => void;
  clear: () => void;
}

/** Multiple selection among `documents`. It ends when it is empty, and on Android's back button. */
export function useSelection(documents: readonly Document[]): Selection {
  const [chosenIds, setChosenIds] = useState<readonly string[]>([]);

  const selection = useMemo((): Selection => {
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    const selectedDocuments = chosenIds.flatMap((id) => documentsById.get(id) ?? []);
    return {
      isActive: selectedDocuments.length > 0,
      documents: selectedDocuments,
      ids: new Set(chosenIds),
      toggle: (documentId) =>
        setChosenIds((ids) =>
          ids.includes(documentId) ? ids.filter((id) => id !== documentId) : [...ids, documentId],
        ),
      select: (addedDocuments) =>
        setChosenIds((ids) => [...new Set([...ids, ...addedDocuments.map(({ id }) => id)])]),
      clear: () => setChosenIds([]),
    };
  }, [documents, chosenIds]);

  const { isActive } = selection;
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosenIds([]);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return selection;
}
