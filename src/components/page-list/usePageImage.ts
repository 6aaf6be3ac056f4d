import { LRUCache } from 'lru-cache';
import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';

import { getImageDataUri } from '../../core/encodedImage';
import { hasErrorCode } from '../../core/errors';
import type { Rect } from '../../core/geometry';
import type { CallPriority, RenderedDocument } from '../../services/renderer';

const MAX_CACHED_CHARACTER_COUNT = 24_000_000;

export interface PageImageRequest {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  /** Density-independent pixels. */
  width: number;
  /** Part of the page in displayed coordinates. */
  region?: Rect;
  hidesHighlights?: boolean;
  priority?: CallPriority;
}

interface LoadedImage {
  uri: string;
  pageIndex: number;
  region: Rect | undefined;
}

/** Images of a protected file must not outlive it, so each cache belongs to its document. */
const caches = new WeakMap<RenderedDocument, LRUCache<string, LoadedImage>>();

function getCache(renderedDocument: RenderedDocument): LRUCache<string, LoadedImage> {
  const cache =
    caches.get(renderedDocument) ??
    new LRUCache({ maxSize: MAX_CACHED_CHARACTER_COUNT, sizeCalculation: ({ uri }) => uri.length });
  caches.set(renderedDocument, cache);
  return cache;
}

/** Returns the requested image; until it is ready, the last image of the same page, if any. */
export function usePageImage({
  renderedDocument,
  pageIndex,
  width,
  region,
  hidesHighlights = false,
  priority = 'high',
}: PageImageRequest): { image: LoadedImage | undefined; hasFailed: boolean } {
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(width);
  const cache = getCache(renderedDocument);
  const key = JSON.stringify([pageIndex, widthPx, region, hidesHighlights]);
  const [lastImage, setLastImage] = useState(() => cache.get(key));
  const [failedKey, setFailedKey] = useState<string>();

  const loadImage = useEffectEvent(async (signal: AbortSignal) => {
    const cachedImage = cache.get(key);
    if (cachedImage) return cachedImage;
    const options = { widthPx, region, hidesHighlights, format: 'jpeg' } as const;
    const encodedImage = await renderedDocument.renderPage(pageIndex, options, {
      priority,
      signal,
    });
    const image = { uri: getImageDataUri(encodedImage), pageIndex, region };
    cache.set(key, image);
    return image;
  });

  const isEmpty = widthPx <= 0;
  useEffect(() => {
    if (isEmpty) return undefined;
    const controller = new AbortController();
    loadImage(controller.signal).then(setLastImage, (error: unknown) => {
      if (!hasErrorCode(error, 'cancelled')) setFailedKey(key);
    });
    return () => controller.abort();
  }, [cache, key, isEmpty]);

  const image = cache.peek(key) ?? (lastImage?.pageIndex === pageIndex ? lastImage : undefined);
  return { image, hasFailed: !image && failedKey === key };
}
