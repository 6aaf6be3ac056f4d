/** Returns "word1 word2 ...", in which a lost, repeated or moved word shows. */
export function createNumberedWords(wordCount: number, firstNumber = 1): string {
  return Array.from({ length: wordCount }, (_, index) => `word${firstNumber + index}`).join(' ');
}
