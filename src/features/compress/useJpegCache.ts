import { useState } from 'react';

import { type Document, getRevision } from '../../documents/model';
import { JpegCache } from '../../pdf/compress/jpegCache';

/** Returns a cache that is replaced when the document changes or the sheet opens or closes. */
export function useJpegCache(document: Document, isOpen: boolean): JpegCache {
  const key = `${document.id}-${getRevision(document)}-${isOpen}`;
  const [stored, setStored] = useState(() => ({ key, cache: new JpegCache() }));
  if (stored.key !== key) setStored({ key, cache: new JpegCache() });
  return stored.cache;
}
