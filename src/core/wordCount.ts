/** One Chinese or Japanese character, or a run of anything else between spaces. */
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3001-\u30ff\u3400-\u9fff\uff01-\uff0f]+/g;

/** Counts words as word processors do. */
export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}
