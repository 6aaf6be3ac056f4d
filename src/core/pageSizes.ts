import type { Size } from './geometry';

export const PAGE_SIZE_NAMES = ['A4', 'Letter'] as const;

export type PageSizeName = (typeof PAGE_SIZE_NAMES)[number];

/** Portrait sizes in points. */
export const PAGE_SIZES: Record<PageSizeName, Size> = {
  A4: { width: 595.28, height: 841.89 },
  Letter: { width: 612, height: 792 },
};
