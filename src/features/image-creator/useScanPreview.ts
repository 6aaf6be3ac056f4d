import { useEffect, useState } from 'react';

import type { ScanSettings } from '../../services/scanImageCalls';
import type { Photo } from './photo';

/** Renders the page for `settings`. The previous `uri` stays until then; null pauses rendering. */
export function useScanPreview(photo: Photo, settings: ScanSettings | null, maxSidePx: number) {
  const { corners, rotation, filter } = settings ?? {};
  const [preview, setPreview] = useState<{ uri?: string; hasFailed?: boolean }>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (corners === undefined || rotation === undefined || !filter) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    photo
      .renderPreview({ corners, rotation, filter }, maxSidePx, { priority: 'high', signal })
      .then((uri) => setPreview({ uri }))
      .catch(() => signal.aborted || setPreview({ hasFailed: true }));
    return () => controller.abort();
  }, [photo, corners, rotation, filter, maxSidePx, attemptCount]);

  function retry() {
    setPreview({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...preview, retry };
}
