import { useEffect, useMemo, useRef, useState } from 'react';

import { useDocuments, useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';

/** The ordered documents of a merge. Those unlocked for it are locked again on unmount. */
export function useMergeSources(initialIds: readonly string[]) {
  const library = useLibrary();
  const allDocuments = useDocuments();
  const [ids, setIds] = useState(initialIds);
  const [unlockedIds, setUnlockedIds] = useState<readonly string[]>([]);
  const enteredIds = useRef(new Set<string>());

  useEffect(() => {
    const documentIds = enteredIds.current;
    return () => documentIds.forEach((id) => library.forgetPassword(id));
  }, [library]);

  const documents = useMemo(() => {
    const documentsById = new Map(allDocuments.map((document) => [document.id, document]));
    return ids.flatMap((id) => documentsById.get(id) ?? []);
  }, [allDocuments, ids]);

  return {
    documents,
    setDocuments: (nextDocuments: readonly Document[]) => setIds(nextDocuments.map(({ id }) => id)),
    isLocked: ({ id, isProtected }: Document) => isProtected && !unlockedIds.includes(id),
    markUnlocked({ id }: Document) {
      enteredIds.current.add(id);
      setUnlockedIds([...enteredIds.current]);
    },
  };
}
