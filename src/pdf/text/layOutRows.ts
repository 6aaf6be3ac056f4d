import type { Task } from '../../core/task';
import { layOutLines } from './layOutLines';
import type { TextLine } from './model';
import { type Block, type BlockKind, getBlockText } from './parseBlocks';
import type { TextShaper } from './shaper';

/** One line of a document, with its list marker. Measurements are in points. */
export interface Row {
  /** `x` is the distance from the left margin. */
  items: { line: TextLine; x: number }[];
  height: number;
  /** Distance of the baseline from the row's top. */
  baseline: number;
  /** Dropped at the top of a page. */
  spaceBefore: number;
  /** The next row must be on the same page. */
  keepsWithNext: boolean;
}

interface BlockStyle {
  fontSize: number;
  lineHeight: number;
  spaceBefore: number;
  spaceAfter: number;
}

const BLOCK_STYLES: Record<BlockKind, BlockStyle> = {
  title: { fontSize: 24, lineHeight: 31, spaceBefore: 0, spaceAfter: 16 },
  heading1: { fontSize: 18, lineHeight: 24, spaceBefore: 18, spaceAfter: 6 },
  heading2: { fontSize: 14, lineHeight: 20, spaceBefore: 14, spaceAfter: 4 },
  paragraph: { fontSize: 11, lineHeight: 16.5, spaceBefore: 0, spaceAfter: 8 },
};
const LIST_ITEM_SPACING = 3;
const LIST_INDENT = 24;
const MAX_INDENT_DEPTH = 10;
const MARKER_GAP = 6;
const RIGHT_TO_LEFT_MARK = '\u200f';

function getSpaceBetween(previous: Block | undefined, block: Block): number {
  if (!previous) return 0;
  if (previous.listDepth > 0 && block.listDepth > 0) return LIST_ITEM_SPACING;
  return Math.max(BLOCK_STYLES[previous.kind].spaceAfter, BLOCK_STYLES[block.kind].spaceBefore);
}

/** Positions `line` at `indent` from the margin at which `isRightToLeft` text starts. */
function alignLine(line: TextLine, indent: number, isRightToLeft: boolean, columnWidth: number) {
  return { line, x: isRightToLeft ? columnWidth - indent - line.width : indent };
}

/** Returns the height of `blocks` if no line had to wrap. */
export function getMinimumHeight(blocks: readonly Block[]): number {
  const getHeight = (block: Block) =>
    getBlockText(block).split('\n').length * BLOCK_STYLES[block.kind].lineHeight;
  return blocks.reduce((sum, block) => sum + getHeight(block), 0);
}

/** Lays blocks out as one column of unlimited height. */
export async function layOutRows(
  shaper: TextShaper,
  blocks: Block[],
  columnWidth: number,
  task: Task,
): Promise<Row[]> {
  const rows: Row[] = [];
  let isAfterHeading = false;
  for (const [blockIndex, block] of blocks.entries()) {
    const { fontSize, lineHeight } = BLOCK_STYLES[block.kind];
    const indent = Math.min(block.listDepth, MAX_INDENT_DEPTH) * LIST_INDENT;
    const lines: TextLine[] = [];
    const options = { fontSize, maxWidth: columnWidth - indent };
    for (const line of layOutLines(shaper, block.spans, options)) {
      lines.push(line);
      if (!task.isCheckpointDue()) continue;
      task.reportProgress({ fraction: blockIndex / blocks.length });
      await task.checkpoint();
    }

    // A heading stays with the next text, across any empty paragraphs.
    const isHeading: boolean = block.kind !== 'paragraph';
    isAfterHeading = isHeading || (isAfterHeading && block.spans.length === 0);
    for (const [index, line] of lines.entries()) {
      const { isRightToLeft } = line;
      const items: Row['items'] = [];
      if (index === 0 && block.marker) {
        const text = (isRightToLeft ? RIGHT_TO_LEFT_MARK : '') + block.marker;
        for (const marker of layOutLines(shaper, [{ text }], { fontSize })) {
          const markerIndent = indent - MARKER_GAP - marker.width;
          items.push(alignLine(marker, markerIndent, isRightToLeft, columnWidth));
        }
      }
      items.push(alignLine(line, indent, isRightToLeft, columnWidth));
      const preventsLoneLine = lines.length > 1 && (index === 0 || index === lines.length - 2);
      rows.push({
        items,
        height: lineHeight,
        baseline: (lineHeight + line.ascent - line.descent) / 2,
        spaceBefore: index === 0 ? getSpaceBetween(blocks[blockIndex - 1], block) : 0,
        keepsWithNext: isAfterHeading || preventsLoneLine,
      });
    }
  }
  return rows;
}
