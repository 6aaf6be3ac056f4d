import { AppError } from '../../core/errors';
import type { ObjectParser } from '../objectParser';

/** The objects of a valid file do not overlap, so together they are smaller than it. */
const MAX_STORED_RATIO = 2;

/** Object streams of real files expand by 5 to 30 times, and are counted again when parsed. */
const MAX_EXPANSION_RATIO = 100;
const MIN_EXPANSION_BYTES = 4_000_000;
const MAX_EXPANSION_BYTES = 128_000_000;

/** Counts for each array or dictionary, which takes far more memory than its text. */
const CONTAINER_BYTES = 32;

/** Fails with `tooComplex` once the objects of a file add up to many times its size. */
export class ReadBudget {
  /** What object streams may still expand to. */
  expansionBytes: number;

  private storedBytes: number;
  /** An object can be loaded repeatedly, and counts once. */
  private readonly countedNumbers = new Set<number>();

  constructor(fileSize: number) {
    const expansionBytes = MIN_EXPANSION_BYTES + fileSize * MAX_EXPANSION_RATIO;
    this.expansionBytes = Math.min(expansionBytes, MAX_EXPANSION_BYTES);
    this.storedBytes = fileSize * MAX_STORED_RATIO;
  }

  countStoredObject(objectNumber: number, byteCount: number): void {
    if (!this.markCounted(objectNumber)) return;
    this.storedBytes -= byteCount;
    if (this.storedBytes < 0) throw new AppError('tooComplex', 'objects overlap');
  }

  /** `parser` has just parsed the object. */
  countCompressedObject(objectNumber: number, parser: ObjectParser): void {
    if (!this.markCounted(objectNumber)) return;
    this.countExpansion(parser.position + parser.containerCount * CONTAINER_BYTES);
  }

  countExpansion(byteCount: number): void {
    this.expansionBytes -= byteCount;
    if (this.expansionBytes < 0) throw new AppError('tooComplex', 'object streams expand too far');
  }

  /** Returns false if the object was counted before. */
  private markCounted(objectNumber: number): boolean {
    if (this.countedNumbers.has(objectNumber)) return false;
    this.countedNumbers.add(objectNumber);
    return true;
  }
}
