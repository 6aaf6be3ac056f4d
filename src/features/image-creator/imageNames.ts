import type { BatchImage } from './batchImage';

const MAX_LISTED_COUNT = 5;
const MAX_FILE_NAME_LENGTH = 32;

/** Names the images at `indexes` by the numbers on their tiles, and a single one by its file too. */
export function formatImageNames(
  images: readonly Pick<BatchImage, 'fileName'>[],
  indexes: readonly number[],
): string {
  const numbers = indexes.map((index) => String(index + 1));
  if (indexes.length === 1) {
    const fileName = images[indexes[0]!]?.fileName;
    const isShown = fileName && fileName.length <= MAX_FILE_NAME_LENGTH;
    return isShown ? `Image ${numbers[0]} (${fileName})` : `Image ${numbers[0]}`;
  }
  const otherCount = numbers.splice(MAX_LISTED_COUNT).length;
  const lastItem = otherCount > 0 ? `${otherCount} more` : numbers.pop();
  return `Images ${numbers.join(', ')} and ${lastItem}`;
}
