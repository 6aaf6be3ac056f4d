import { type Handler, Parser } from 'htmlparser2';

import type { Task } from '../../core/task';
import type { TextSpan } from './model';

export type BlockKind = 'title' | 'heading1' | 'heading2' | 'paragraph';

/** A paragraph or heading, with the lists around it flattened into a depth and a marker. */
export interface Block {
  kind: BlockKind;
  spans: TextSpan[];
  listDepth: number;
  /** The bullet or number; only the first block of a list item has one. */
  marker?: string;
}

const CHUNK_LENGTH = 20_000;
const BULLETS = ['•', '◦', '▪'];
const BLOCK_KINDS = new Map<string, BlockKind>([
  ['p', 'paragraph'],
  ['h1', 'heading1'],
  ['h2', 'heading2'],
]);

/** Returns a, b, ... z, aa, ab and so on, from 1. */
function formatLetters(number: number): string {
  if (number < 1) return '';
  const letter = String.fromCharCode(97 + ((number - 1) % 26));
  return formatLetters(Math.floor((number - 1) / 26)) + letter;
}

/** Matches the list styles in the editor's style sheet. */
function formatMarker(number: number | null, listDepth: number): string {
  if (number === null) return BULLETS[Math.min(listDepth, BULLETS.length) - 1] ?? '';
  return `${listDepth === 2 && number > 0 ? formatLetters(number) : number}.`;
}

function parseListStart(start = ''): number {
  return /^\d{1,9}$/.test(start) ? Number(start) : 1;
}

class BlockCollector implements Partial<Handler> {
  readonly blocks: Block[] = [];
  private block: Block | undefined;
  private pendingMarker: string | undefined;
  private boldDepth = 0;
  private italicDepth = 0;
  /** The open lists, outermost first. A bullet list has no next number. */
  private readonly lists: { nextNumber: number | null }[] = [];

  onopentag(tag: string, attributes: Record<string, string>): void {
    const kind = BLOCK_KINDS.get(tag);
    if (kind) this.startBlock(kind);
    else if (tag === 'strong') this.boldDepth += 1;
    else if (tag === 'em') this.italicDepth += 1;
    else if (tag === 'br') this.appendText('\n');
    else if (tag === 'ul') this.lists.push({ nextNumber: null });
    else if (tag === 'ol') this.lists.push({ nextNumber: parseListStart(attributes.start) });
    else if (tag === 'li') this.startListItem();
  }

  onclosetag(tag: string): void {
    if (BLOCK_KINDS.has(tag) || tag === 'li') this.block = undefined;
    else if (tag === 'strong') this.boldDepth -= 1;
    else if (tag === 'em') this.italicDepth -= 1;
    else if (tag === 'ul' || tag === 'ol') this.lists.pop();
  }

  ontext(text: string): void {
    if (this.block || text.trim() !== '') this.appendText(text);
  }

  private startListItem(): void {
    const list = this.lists[this.lists.length - 1];
    this.block = undefined;
    if (!list) return;
    this.pendingMarker = formatMarker(list.nextNumber, this.lists.length);
    if (list.nextNumber !== null) list.nextNumber += 1;
  }

  private startBlock(kind: BlockKind): Block {
    this.block = { kind, spans: [], listDepth: this.lists.length, marker: this.pendingMarker };
    this.pendingMarker = undefined;
    this.blocks.push(this.block);
    return this.block;
  }

  private appendText(text: string): void {
    const { kind, spans } = this.block ?? this.startBlock('paragraph');
    const isBold = this.boldDepth > 0 || kind !== 'paragraph';
    const isItalic = this.italicDepth > 0;
    const last = spans[spans.length - 1];
    if (last?.isBold === isBold && last.isItalic === isItalic) last.text += text;
    else spans.push({ text, isBold, isItalic });
  }
}

/** Parses the editor's HTML. Other tags are ignored and their text is kept. */
export async function parseBlocks(html: string, task: Task): Promise<Block[]> {
  const collector = new BlockCollector();
  const parser = new Parser(collector);
  for (let start = 0; start < html.length; start += CHUNK_LENGTH) {
    parser.write(html.slice(start, start + CHUNK_LENGTH));
    await task.checkpoint();
  }
  parser.end();
  return collector.blocks;
}

export function getBlockText(block: Block): string {
  return block.spans.map((span) => span.text).join('');
}
