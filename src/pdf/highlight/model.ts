import type { Quad } from '../../core/geometry';

/** With the Multiply blend mode, this keeps black text readable under every colour. */
export const HIGHLIGHT_OPACITY = 0.4;

/** Holds the highlighted words. Other readers would show /Contents as a note. */
export const TEXT_KEY = 'SheafText';

export interface PageHighlight {
  /** For a saved highlight, valid until its page's annotations change. */
  id: string;
  pageIndex: number;
  /** One quad per line, in displayed coordinates. */
  quads: Quad[];
  text: string;
  /** `#RRGGBB` */
  colour: string;
}
