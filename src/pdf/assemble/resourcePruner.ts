import { PDFDict, type PDFName, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../core/errors';
import { decodeBinaryText } from '../binaryText';
import { decodeStream } from '../filters/decodeStream';
import { parseName, REGULAR_CHARACTER } from '../objectParser';
import { getDict, getItems, getName, getNumber, getStream, toName } from '../objects';
import { type EntryOwner, getOwnerDict } from './objectCopier';
import { assertNestingDepth } from './pageLinkedTree';

/** Color spaces are kept, since content uses the default ones without naming them. */
const PRUNED_CATEGORIES = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];
const NAME_TOKEN = new RegExp(`/${REGULAR_CHARACTER}*`, 'g');

/** Returns the content of a page, form, tiling pattern or Type 3 font. */
function listContentStreams(owner: EntryOwner): PDFStream[] {
  if (owner instanceof PDFStream) return [owner];
  const glyphs = getDict(owner, 'CharProcs');
  const items = glyphs?.keys().map((key) => glyphs.lookup(key)) ?? getItems(owner, 'Contents');
  return items.filter((item) => item instanceof PDFStream);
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
 */
export class ResourcePruner {
  private readonly namesByOwner = new Map<EntryOwner, Set<PDFName>>();

  /**
   * If the content of `owner` cannot be decoded, its fonts are all kept. If it has XObjects, which
   * could be another page's, this fails with `damagedPdf`.
   */
  prune(resources: PDFDict, owner: EntryOwner): PDFDict {
    if (listCategories(resources).length === 0) return resources;
    let names: PDFName[];
    try {
      names = [...this.collectNames(owner, 0)];
    } catch (error) {
      const hasXObjects = getDict(resources, 'XObject')?.keys().length;
      if (hasXObjects || !hasErrorCode(error, 'damagedPdf')) throw error;
      this.namesByOwner.clear();
      return resources;
    }

    const pruned = resources.clone();
    for (const categoryName of PRUNED_CATEGORIES) {
      const category = getDict(resources, categoryName);
      if (!category) continue;
      const usedEntries = new Map<PDFName, PDFObject>();
      for (const name of names) {
        const value = category.get(name);
        if (value) usedEntries.set(name, value);
      }
      pruned.set(toName(categoryName), PDFDict.fromMapWithContext(usedEntries, resources.context));
    }
    return pruned;
  }

  /** Includes the names that nested content does not define, which readers look up in `owner`. */
  private collectNames(owner: EntryOwner, depth: number): Set<PDFName> {
    const cachedNames = this.namesByOwner.get(owner);
    if (cachedNames) return cachedNames;
    assertNestingDepth(depth);

    const tokens = listContentStreams(owner).flatMap(
      (stream) => decodeBinaryText(decodeStream(stream)).match(NAME_TOKEN) ?? [],
    );
    const names = new Set([...new Set(tokens)].map(parseName));
    // Cached before it is complete, so that content that draws itself ends the recursion.
    this.namesByOwner.set(owner, names);

    const categories = listCategories(getDict(getOwnerDict(owner), 'Resources'));
    for (const name of names) {
      for (const child of categories.flatMap((item) => findContentOwner(item.lookup(name)) ?? [])) {
        const childCategories = listCategories(getDict(getOwnerDict(child), 'Resources'));
        for (const childName of this.collectNames(child, depth + 1)) {
          if (!childCategories.some((category) => category.has(childName))) names.add(childName);
        }
      }
    }
    return names;
  }
}
