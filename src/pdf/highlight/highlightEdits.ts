import type { PageHighlight } from './model';

/** `recolor` carries the highlight with its new colour. */
export interface HighlightEdit {
  type: 'add' | 'recolor' | 'remove';
  highlight: PageHighlight;
}

/** An edit of a highlight that no longer exists has no effect. */
export function applyHighlightEdits(
  highlights: readonly PageHighlight[],
  edits: readonly HighlightEdit[],
): PageHighlight[] {
  const highlightsById = new Map(highlights.map((highlight) => [highlight.id, highlight]));
  for (const { type, highlight } of edits) {
    if (type === 'remove') highlightsById.delete(highlight.id);
    else if (type === 'add' || highlightsById.has(highlight.id)) {
      highlightsById.set(highlight.id, highlight);
    }
  }
  return [...highlightsById.values()];
}
