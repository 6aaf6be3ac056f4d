import { type PDFContext, PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '../../core/task';
import { getDict, setEntries, toName } from '../objects';
import type { PdfFile, PdfPage } from '../pdfFile';
import { runStepsInTask } from '../steps';
import { copyForm } from './formFields';
import { createNameTree, readNameTree } from './keyedTrees';
import { copyOptionalContent } from './optionalContent';
import { copyOutline } from './outline';
import { createPageLabelTree } from './pageLabels';
import { createPart } from './pageParts';
import type { Part, SourcePages } from './sourceIndex';
import { copyStructure } from './structureTree';

/** Catalog entries that describe how to present any of a file's pages. */
export const PRESENTATION_KEYS = ['Lang', 'MarkInfo', 'PageLayout', 'URI', 'ViewerPreferences'];

interface AssemblyOptions {
  /** Further catalog entries to keep. Each is taken from the first source that has it. */
  catalogKeys: readonly string[];
  task: Task;
}

function copyEntries(part: Part, entries: Iterable<readonly [string, PDFObject]>) {
  return [...entries].flatMap(([key, value]) => {
    const copy = part.copier.copy(value);
    return copy ? [[key, copy] as const] : [];
  });
}

function copyNames(context: PDFContext, parts: readonly Part[], hasForm: boolean) {
  const joinTrees = (key: string, sourceParts: readonly Part[]) =>
    sourceParts.flatMap((part) => {
      const root = getDict(getDict(part.source.pdf.catalog, 'Names'), key);
      return copyEntries(part, readNameTree(root));
    });
  const destinations = parts.flatMap((part) =>
    part.pageIndexes.flatMap((pageIndex) =>
      copyEntries(part, part.source.destinations.namedByPage.get(pageIndex) ?? []),
    ),
  );
  const documentParts = parts.filter((part) => part.includesDocumentData);
  // The scripts of fields call the functions that the document's scripts define.
  const scriptParts = hasForm ? parts : documentParts;
  return context.obj({
    Dests: createNameTree(context, destinations),
    EmbeddedFiles: createNameTree(context, joinTrees('EmbeddedFiles', documentParts)),
    JavaScript: createNameTree(context, joinTrees('JavaScript', scriptParts)),
  });
}

/** Returns a reference to a dictionary that holds the copied entries after the next flush. */
function includeCatalogEntries({ source, copier }: Part, keys: readonly string[]) {
  const { catalog, context } = source.pdf;
  const entries = Object.fromEntries(keys.map((key) => [key, catalog.get(toName(key))]));
  return copier.include(context.obj(entries));
}

function getCopiedPages(context: PDFContext, { source, copier, pageIndexes }: Part): PdfPage[] {
  return pageIndexes.map((pageIndex) => {
    const ref = copier.include(source.pdf.getPage(pageIndex).dict);
    return { ref, dict: context.lookup(ref, PDFDict) };
  });
}

/**
 * Replaces the pages and the catalog of `target`, which may be one of the sources, with copies of
 * the selected pages and of the outline items, fields, tags, names, labels and layers that belong
 * to them. The time taken depends on the selection, not on the size of its source.
 */
export async function assemblePages(
  target: PdfFile,
  selections: readonly SourcePages[],
  { catalogKeys, task }: AssemblyOptions,
): Promise<void> {
  const { catalog, context } = target;
  const parts: Part[] = [];
  for (const selection of selections) {
    parts.push(await runStepsInTask(createPart(context, selection), task));
  }
  const flushParts = async () => {
    for (const { copier } of parts) await copier.flush(task);
  };

  const AcroForm = copyForm(context, parts);
  await task.checkpoint();
  const Outlines = copyOutline(context, parts);
  const StructTreeRoot = await runStepsInTask(copyStructure(context, parts), task);
  const Names = copyNames(context, parts, AcroForm !== undefined);
  const keptEntryRefs = parts.map((part) => includeCatalogEntries(part, catalogKeys));
  await flushParts();
  const OCProperties = copyOptionalContent(context, parts);
  await flushParts();
  const labels = parts.flatMap(({ source, pageIndexes }) =>
    pageIndexes.map((pageIndex) => source.pageLabels[pageIndex]),
  );

  for (const { source } of parts) {
    if (source.pdf.version > target.version) target.version = source.pdf.version;
  }
  target.setPages(parts.flatMap((part) => getCopiedPages(context, part)));
  const structuralKeys = ['Type', 'Pages'].map(toName);
  for (const key of catalog.keys()) if (!structuralKeys.includes(key)) catalog.delete(key);
  for (const ref of keptEntryRefs.reverse()) {
    for (const [key, value] of context.lookup(ref, PDFDict).entries()) catalog.set(key, value);
  }
  const PageLabels = createPageLabelTree(context, labels);
  setEntries(catalog, { AcroForm, Names, OCProperties, Outlines, PageLabels, StructTreeRoot });
}
