import type { BodyChange } from '../../src/features/text-creator/editorMessages';

/** Compares blocks by identity: ProseMirror reuses the nodes that an edit leaves unchanged. */
export function diffBlocks<Block>(
  previous: readonly Block[],
  current: readonly Block[],
  serialize: (block: Block) => string,
): BodyChange {
  const maxKeptCount = Math.min(previous.length, current.length);
  let keptStartCount = 0;
  while (keptStartCount < maxKeptCount && previous[keptStartCount] === current[keptStartCount]) {
    keptStartCount += 1;
  }
  let keptEndCount = 0;
  while (
    keptStartCount + keptEndCount < maxKeptCount &&
    previous.at(-1 - keptEndCount) === current.at(-1 - keptEndCount)
  ) {
    keptEndCount += 1;
  }
  const changedBlocks = current.slice(keptStartCount, current.length - keptEndCount);
  return { keptStartCount, keptEndCount, blocksHtml: changedBlocks.map(serialize) };
}
