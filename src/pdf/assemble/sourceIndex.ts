import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { getBoolean, getDict, getName, getValue } from '../objects';
import type { PdfFile } from '../pdfFile';
import { type DestinationIndex, indexDestinations } from './destinations';
import { indexFields } from './formFields';
import { listDicts } from './keyedTrees';
import type { ObjectCopier } from './objectCopier';
import { indexOutline } from './outline';
import { type PageLabel, readPageLabels } from './pageLabels';
import type { PageLinkedTree, PageSelection } from './pageLinkedTree';
import { ResourceCache } from './resourcePruner';
import { indexStructure, type StructureIndex } from './structureTree';

/** The page index of each page dictionary and annotation. */
export type PageIndexes = ReadonlyMap<PDFObject | undefined, number>;

/** What belongs to each page of a file. Built once, it serves any number of page selections. */
export interface SourceIndex {
  pdf: PdfFile;
  destinations: DestinationIndex;
  outline: PageLinkedTree<PDFDict>;
  fields: PageLinkedTree<PDFDict>;
  /** The position of each calculated field in the order of calculation. */
  calculationOrder: Map<PDFDict, number>;
  structure: StructureIndex;
  pageLabels: PageLabel[];
  resourceCache: ResourceCache;
  /** Whether `dict` is, belongs to or leads to a page. */
  isPageData(dict: PDFDict): boolean;
}

export interface SourcePages extends PageSelection {
  source: SourceIndex;
}

/** Pages of one source on their way into the target file. */
export interface Part extends SourcePages {
  copier: ObjectCopier;
  omitsPages: boolean;
}

/** Dictionaries of these types lead to pages even when no tree of the file lists them. */
const PAGE_DATA_TYPES = new Set<string | undefined>([
  'Catalog',
  'Pages',
  'Page',
  'Outlines',
  'StructTreeRoot',
  'StructElem',
]);

export async function indexSource(pdf: PdfFile, task: Task): Promise<SourceIndex> {
  const { catalog } = pdf;
  const form = getDict(catalog, 'AcroForm');
  if (getBoolean(catalog, 'NeedsRendering') && getValue(form, 'XFA')) {
    throw new AppError('xfaOnlyForm', 'the pages of a dynamic XFA form are placeholders');
  }

  const pageIndexes = new Map<PDFObject | undefined, number>();
  const widgetsByPage: PDFDict[][] = [];
  for (const [pageIndex, { dict }] of pdf.getPages().entries()) {
    const annotations = listDicts(dict, 'Annots');
    for (const object of [dict, ...annotations]) pageIndexes.set(object, pageIndex);
    widgetsByPage.push(annotations.filter((item) => getName(item, 'Subtype') === 'Widget'));
    if (task.isCheckpointDue()) await task.checkpoint();
  }

  const destinations = await indexDestinations(pdf, pageIndexes, task);
  const outline = await indexOutline(catalog, destinations, task);
  const fields = await indexFields(catalog, widgetsByPage, pageIndexes, task);
  const structure = await indexStructure(catalog, pageIndexes, task);
  return {
    pdf,
    destinations,
    outline,
    fields,
    calculationOrder: new Map(listDicts(form, 'CO').map((field, index) => [field, index])),
    structure,
    pageLabels: readPageLabels(pdf),
    resourceCache: new ResourceCache(),
    isPageData: (dict) =>
      pageIndexes.has(dict) ||
      structure.tree.dicts.has(dict) ||
      outline.dicts.has(dict) ||
      fields.dicts.has(dict) ||
      PAGE_DATA_TYPES.has(getName(dict, 'Type')),
  };
}
