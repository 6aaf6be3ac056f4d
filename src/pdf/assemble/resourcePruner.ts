import { PDFDict, type PDFName, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../core/errors';
import { decodeBinaryText } from '../binaryText';
import { decodeStreamInSteps } from '../filters/decodeStream';
import { parseName, REGULAR_CHARACTER } from '../objectParser';
import { getDict, getItems, getName, getNumber, getStream, toName } from '../objects';
import type { Steps } from '../steps';
import { listDicts } from './keyedTrees';
import { type EntryOwner, getOwnerDict } from './objectCopier';
import { assertNestingDepth } from './pageLinkedTree';

/** Color spaces are kept, since content uses the default ones without naming them. */
const PRUNED_CATEGORIES = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];
const NAME_TOKEN = new RegExp(`/${REGULAR_CHARACTER}*`, 'g');
/** Content is searched in parts, which overlap by far more than the 127 bytes of a valid name. */
const SEARCH_LENGTH = 65_536;
const SEARCH_OVERLAP = 4096;

/** What the pruners of one source have read from it. */
export class ResourceCache {
  readonly namesByOwner = new Map<EntryOwner, Set<PDFName>>();
  readonly resourcesByCategory = new Map<PDFDict, PDFObject[]>();
}

/** Returns the values of a dictionary, or else `object` itself. */
function listValues(object: PDFObject | undefined): (PDFObject | undefined)[] {
  return object instanceof PDFDict ? object.keys().map((key) => object.lookup(key)) : [object];
}

/** Returns the annotation appearances that have no resources, and so use those of `page`. */
function listDependentAppearances(page: PDFDict): PDFStream[] {
  return listDicts(page, 'Annots')
    .flatMap((annotation) => listValues(getDict(annotation, 'AP')))
    .flatMap(listValues)
    .filter((item) => item instanceof PDFStream)
    .filter(({ dict }) => !getDict(dict, 'Resources'));
}

/** Returns the content of a page, form, tiling pattern or Type 3 font. */
function listContentStreams(owner: EntryOwner): PDFStream[] {
  if (owner instanceof PDFStream) return [owner];
  const glyphs = getDict(owner, 'CharProcs');
  const items = glyphs
    ? listValues(glyphs)
    : [...getItems(owner, 'Contents'), ...listDependentAppearances(owner)];
  return items.filter((item) => item instanceof PDFStream);
}

function* readContentNames(owner: EntryOwner): Steps<Set<PDFName>> {
  const names = new Set<PDFName>();
  for (const stream of listContentStreams(owner)) {
    const bytes = yield* decodeStreamInSteps(stream);
    for (let offset = 0; offset < bytes.length; offset += SEARCH_LENGTH) {
      const text = decodeBinaryText(
        bytes.subarray(offset, offset + SEARCH_LENGTH + SEARCH_OVERLAP),
      );
      for (const token of new Set(text.match(NAME_TOKEN))) names.add(parseName(token));
      yield;
    }
  }
  return names;
}

/** Returns the object with content of its own that a resource is or holds. */
function findContentOwner(resource: PDFObject | undefined): EntryOwner | undefined {
  if (resource instanceof PDFStream) {
    const { dict } = resource;
    const hasContent = getName(dict, 'Subtype') === 'Form' || getNumber(dict, 'PatternType') === 1;
    return hasContent ? resource : undefined;
  }
  if (!(resource instanceof PDFDict)) return undefined;
  return getDict(resource, 'CharProcs') ? resource : getStream(getDict(resource, 'SMask'), 'G');
}

function listCategories(resources: PDFDict | undefined): PDFDict[] {
  return PRUNED_CATEGORIES.flatMap((category) => getDict(resources, category) ?? []);
}

/**
 * Reduces resource dictionaries, which pages often share, to what their owner's content names.
 * Matching name tokens is much faster than parsing operators, and can only keep too much.
 * One pruner serves one output file.
 */
export class ResourcePruner {
  private readonly keptResources = new Set<PDFObject>();
  /** How many of the first resources of each category dictionary are known to be kept. */
  private readonly keptCounts = new Map<PDFDict, number>();

  constructor(private readonly cache = new ResourceCache()) {}

  /**
   * If the content of `owner` cannot be decoded, its fonts are all kept. If it has XObjects, which
   * could be another page's, this fails with `damagedPdf`.
   */
  *prune(resources: PDFDict, owner: EntryOwner): Steps<PDFDict> {
    // Decoding the content is slow, and cannot remove what the output already holds.
    if (listCategories(resources).every((category) => this.isFullyKept(category))) return resources;
    let names: PDFName[];
    try {
      names = [...(yield* this.collectNames(owner, 0))];
    } catch (error) {
      const hasXObjects = getDict(resources, 'XObject')?.keys().length;
      if (hasXObjects || !hasErrorCode(error, 'damagedPdf')) throw error;
      this.cache.namesByOwner.clear();
      return resources;
    }

    const pruned = resources.clone();
    for (const categoryName of PRUNED_CATEGORIES) {
      const category = getDict(resources, categoryName);
      if (!category) continue;
      const usedEntries = new Map<PDFName, PDFObject>();
      for (const name of names) {
        const value = category.get(name);
        if (!value) continue;
        usedEntries.set(name, value);
        this.keptResources.add(value);
      }
      pruned.set(toName(categoryName), PDFDict.fromMapWithContext(usedEntries, resources.context));
    }
    return pruned;
  }

  private isFullyKept(category: PDFDict): boolean {
    if (this.keptResources.size === 0) return false;
    const resources = this.cache.resourcesByCategory.get(category) ?? category.values();
    this.cache.resourcesByCategory.set(category, resources);
    let keptCount = this.keptCounts.get(category) ?? 0;
    while (this.keptResources.has(resources[keptCount]!)) keptCount += 1;
    this.keptCounts.set(category, keptCount);
    return keptCount === resources.length;
  }

  /** Includes the names that nested content does not define, which readers look up in `owner`. */
  private *collectNames(owner: EntryOwner, depth: number): Steps<Set<PDFName>> {
    const cachedNames = this.cache.namesByOwner.get(owner);
    if (cachedNames) return cachedNames;
    assertNestingDepth(depth);

    const names = yield* readContentNames(owner);
    // Cached before it is complete, so that content that draws itself ends the recursion.
    this.cache.namesByOwner.set(owner, names);

    const categories = listCategories(getDict(getOwnerDict(owner), 'Resources'));
    for (const name of names) {
      for (const child of categories.flatMap((item) => findContentOwner(item.lookup(name)) ?? [])) {
        const childCategories = listCategories(getDict(getOwnerDict(child), 'Resources'));
        for (const childName of yield* this.collectNames(child, depth + 1)) {
          if (!childCategories.some((category) => category.has(childName))) names.add(childName);
        }
      }
    }
    return names;
  }
}
