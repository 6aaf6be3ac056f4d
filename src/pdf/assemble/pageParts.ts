import { type PDFContext, PDFDict, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { getArray, getDict, getName, getNumber, getValue, toName } from '../objects';
import type { Steps } from '../steps';
import { getLocalDestination, isGoToAction } from './destinations';
import { listDicts } from './keyedTrees';
import { getOwnerDict, ObjectCopier } from './objectCopier';
import { ResourcePruner } from './resourcePruner';
import type { Part, SourcePages } from './sourceIndex';

function hasVisibleBorder(link: PDFDict): boolean {
  const border = getArray(link, 'Border');
  const width = getNumber(getDict(link, 'BS'), 'W') ?? Number(border?.lookup(2) ?? 1);
  return width > 0 || getValue(link, 'AP') !== undefined;
}

/**
 * Schedules the selected pages and their annotations. Links are given explicit destinations, so
 * names that clash between sources cannot misdirect them.
 */
export function* createPart(context: PDFContext, selection: SourcePages): Steps<Part> {
  const { source, pageIndexes } = selection;
  const selectedIndexes = new Set(pageIndexes);
  const omitsPages = selectedIndexes.size < source.pdf.getPages().length;

  const resolveDestination = (value: PDFObject | undefined) => {
    const destination = source.destinations.resolve(value);
    return destination && selectedIndexes.has(destination.pageIndex)
      ? destination.array
      : undefined;
  };
  const isDeadAction = (dict: PDFDict) =>
    isGoToAction(dict) && !resolveDestination(getValue(dict, 'D'));
  // A dead link with a border stays, without its action, because the border is part of the page.
  const isRemovedLink = (annotation: PDFDict) => {
    const destination =
      getName(annotation, 'Subtype') === 'Link' && getLocalDestination(annotation);
    return destination && !resolveDestination(destination) && !hasVisibleBorder(annotation);
  };

  const copier = new ObjectCopier(
    source.pdf.context,
    context,
    (dict) => source.isPageData(dict) || isDeadAction(dict),
  );
  copier.rewriteEntries('Dest', (value) =>
    value instanceof PDFStream ? value : resolveDestination(value),
  );
  copier.rewriteEntries('OpenAction', (value) =>
    value instanceof PDFDict ? value : resolveDestination(value),
  );
  copier.rewriteEntries('D', (value, owner) =>
    isGoToAction(getOwnerDict(owner)) ? resolveDestination(value) : value,
  );
  if (omitsPages) {
    const pruner = new ResourcePruner(source.resourceCache);
    copier.rewriteEntriesOnFlush('Resources', (resources, owner) => pruner.prune(resources, owner));
    // A field's default resources can be the dictionary that all pages share. It needs only fonts.
    copier.rewriteEntries('DR', (value) =>
      value instanceof PDFDict ? value.context.obj({ Font: value.get(toName('Font')) }) : value,
    );
    // Drawing applications keep an editable copy of the whole document here.
    copier.rewriteEntries('PieceInfo', () => undefined);
  }

  for (const pageIndex of pageIndexes) {
    const { dict } = source.pdf.getPage(pageIndex);
    const annotationRefs = listDicts(dict, 'Annots')
      .filter((annotation) => !isRemovedLink(annotation))
      .map((annotation) => copier.include(annotation));
    copier.include(dict);
    copier.overrideEntries(dict, {
      Parent: undefined,
      Annots: annotationRefs.length > 0 ? context.obj(annotationRefs) : undefined,
      // Article threads and document parts are chains through other pages.
      B: undefined,
      DPart: undefined,
    });
    yield;
  }
  return { ...selection, copier, omitsPages };
}
