import { useEffect, useEffectEvent, useState } from 'react';

import { createTask, type Task } from '../../core/task';
import { useLibrary } from '../../documents/hooks';
import { type Document, getRevision } from '../../documents/model';
import { createSizeEstimator } from '../../pdf/compress/estimateSize';
import { withImageEncoder } from '../../pdf/compress/imageEncoder';
import type { JpegCache } from '../../pdf/compress/jpegCache';
import type { CompressionLevel } from '../../pdf/compress/levels';
import { isDigitallySigned } from '../../pdf/digitalSignature';
import type { PdfFile } from '../../pdf/pdfFile';
import { useServices } from '../../services/context';

/** The preselected level comes first. */
const ESTIMATION_ORDER: CompressionLevel[] = ['medium', 'high', 'low'];

export interface SizeEstimates {
  sizes: Partial<Record<CompressionLevel, number>>;
  isSigned?: boolean;
  /** The missing sizes will not arrive. Compressing reports the cause. */
  hasFailed?: boolean;
}

const NO_ESTIMATES: SizeEstimates = { sizes: {} };

/** Estimates each level's size in turn while `isActive`, and remembers them for this revision. */
export function useSizeEstimates(
  document: Document,
  isActive: boolean,
  cache: JpegCache,
): SizeEstimates {
  const library = useLibrary();
  const services = useServices();
  const key = `${document.id}-${getRevision(document)}`;
  const [stored, setStored] = useState({ key, estimates: NO_ESTIMATES });
  const estimates = stored.key === key ? stored.estimates : NO_ESTIMATES;

  const estimateMissingSizes = useEffectEvent(async (task: Task) => {
    const levels = ESTIMATION_ORDER.filter((level) => estimates.sizes[level] === undefined);
    if (levels.length === 0) return;
    let current = estimates;
    const updateEstimates = (changes: Partial<SizeEstimates>) => {
      current = { ...current, ...changes };
      if (!task.signal.aborted) setStored({ key, estimates: current });
    };
    const estimateLevels = (pdf: PdfFile) =>
      withImageEncoder(
        services,
        async (encoder) => {
          updateEstimates({ isSigned: isDigitallySigned(pdf), hasFailed: false });
          const estimateSize = await createSizeEstimator(pdf, document.sizeBytes, encoder, task);
          for (const level of levels) {
            updateEstimates({ sizes: { ...current.sizes, [level]: await estimateSize(level) } });
          }
        },
        cache,
      );
    await library
      .readDocument(document.id, estimateLevels, task)
      .catch(() => updateEstimates({ hasFailed: true }));
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();
    void estimateMissingSizes(createTask({ signal: controller.signal }));
    return () => controller.abort();
  }, [isActive, key]);

  return estimates;
}
