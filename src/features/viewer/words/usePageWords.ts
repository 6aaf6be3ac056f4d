import { LRUCache } from 'lru-cache';
import { useEffect, useState } from 'react';

import type { PageWord } from '../../../core/pageWords';
import type { RenderedDocument } from '../../../services/renderer';

const MAX_CACHED_PAGE_COUNT = 32;

const caches = new WeakMap<RenderedDocument, LRUCache<number, PageWord[]>>();

/** Returns the words of a page that is, or was recently, on screen. */
export function peekPageWords(
  renderedDocument: RenderedDocument,
  pageIndex: number,
): PageWord[] | undefined {
  return caches.get(renderedDocument)?.get(pageIndex);
}

export async function loadPageWords(
  renderedDocument: RenderedDocument,
  pageIndex: number,
  signal?: AbortSignal,
): Promise<PageWord[]> {
  const cache = caches.get(renderedDocument) ?? new LRUCache({ max: MAX_CACHED_PAGE_COUNT });
  caches.set(renderedDocument, cache);
  const words =
    cache.get(pageIndex) ??
    (await renderedDocument.getPageWords(pageIndex, { priority: 'high', signal }));
  cache.set(pageIndex, words);
  return words;
}

/** Undefined while loading, and for a page that cannot be read, which its image reports. */
export function usePageWords(
  renderedDocument: RenderedDocument,
  pageIndex: number,
): PageWord[] | undefined {
  const [, setLoadedWords] = useState<PageWord[]>();
  useEffect(() => {
    const controller = new AbortController();
    loadPageWords(renderedDocument, pageIndex, controller.signal).then(setLoadedWords, () => {});
    return () => controller.abort();
  }, [renderedDocument, pageIndex]);
  return peekPageWords(renderedDocument, pageIndex);
}
