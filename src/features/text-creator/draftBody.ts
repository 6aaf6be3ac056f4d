import { countWords } from '../../core/wordCount';
import type { InitialParagraph } from '../routes';
import type { BodyChange } from './editorMessages';

/** The body as the HTML of its top-level blocks, so that a keystroke recounts one block. */
export type DraftBody = readonly { html: string; wordCount: number }[];

const INLINE_TAG = /<\/?(?:strong|em)>/g;
const SEPARATOR = /<[^>]*>|&nbsp;/g;

function createBlock(html: string): DraftBody[number] {
  return { html, wordCount: countWords(html.replace(INLINE_TAG, '').replace(SEPARATOR, ' ')) };
}

export function createBody(html: string): DraftBody {
  return [createBlock(html)];
}

export function applyBodyChange(body: DraftBody, change: BodyChange): DraftBody {
  return [
    ...body.slice(0, change.keptStartCount),
    ...change.blocksHtml.map(createBlock),
    ...body.slice(body.length - change.keptEndCount),
  ];
}

export function getBodyHtml(body: DraftBody): string {
  return body.map((block) => block.html).join('');
}

export function countBodyWords(body: DraftBody): number {
  return body.reduce((sum, block) => sum + block.wordCount, 0);
}

function escapeText(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function convertParagraphsToHtml(paragraphs: readonly InitialParagraph[]): string {
  return paragraphs
    .map(({ text, headingLevel }) => {
      const tag = headingLevel ? `h${headingLevel}` : 'p';
      return `<${tag}>${escapeText(text).replace(/\r?\n/g, '<br>')}</${tag}>`;
    })
    .join('');
}
