import { PDFDict, type PDFRef } from '@cantoo/pdf-lib';

import type { Size } from '../core/geometry';
import { createLazyContext, type LazyContext } from './lazyContext';
import { getDict, setEntries, toName } from './objects';
import type { Security } from './security/security';

/** `dict` holds the attributes that the page inherited: Resources, MediaBox, CropBox and Rotate. */
export interface PdfPage {
  ref: PDFRef;
  dict: PDFDict;
}

/** A PDF being created or edited. Objects of an opened file are read from it on first use. */
export class PdfFile {
  readonly context: LazyContext;
  readonly catalog: PDFDict;
  /** The encryption that the file is written with. Several files can share one. */
  security: Security | null = null;
  /** Whether the writer compresses dictionaries, which makes the file smaller. */
  usesObjectStreams = false;
  version = '1.7';

  private readonly trailer: PDFDict;
  private readonly pageTreeRef: PDFRef;
  private pages: PdfPage[] = [];

  /** `trailer` must refer to a catalog. Its page tree is replaced by an empty one. */
  constructor(context: LazyContext, trailer: PDFDict) {
    const catalog = getDict(trailer, 'Root');
    if (!catalog) throw new TypeError('trailer has no Root dictionary');
    this.context = context;
    this.trailer = trailer;
    this.catalog = catalog;
    this.pageTreeRef = context.nextRef();
    setEntries(catalog, { Type: 'Catalog', Pages: this.pageTreeRef });
  }

  getPages(): readonly PdfPage[] {
    return this.pages;
  }

  getPage(pageIndex: number): PdfPage {
    const page = this.pages[pageIndex];
    if (page) return page;
    throw new RangeError(
      `pageIndex ${pageIndex} is out of range for pageCount ${this.pages.length}`,
    );
  }

  /** A page that is left out stays in the file while anything refers to it; see `deleteObject`. */
  setPages(pages: readonly PdfPage[]): void {
    this.pages = [...pages];
    for (const { dict } of pages) dict.set(toName('Parent'), this.pageTreeRef);
  }

  addPage({ width, height }: Size): PdfPage {
    const dict = this.context.obj({
      Type: 'Page',
      Parent: this.pageTreeRef,
      MediaBox: [0, 0, width, height],
      Resources: {},
    });
    const page = { ref: this.context.register(dict), dict };
    this.pages.push(page);
    return page;
  }

  /** Every reference to the object is written as null. */
  deleteObject(ref: PDFRef): void {
    this.context.delete(ref);
  }

  /** Returns the document information dictionary, which is created if the file has none. */
  getInfo(): PDFDict {
    let info = getDict(this.trailer, 'Info');
    if (!info) {
      info = PDFDict.withContext(this.context);
      setEntries(this.trailer, { Info: this.context.register(info) });
    }
    return info;
  }

  /** Brings the page tree up to date and returns the trailer, from which all objects are reached. */
  buildTrailer(): PDFDict {
    const kids = this.pages.map((page) => page.ref);
    const pageTree = this.context.obj({ Type: 'Pages', Kids: kids, Count: kids.length });
    this.context.assign(this.pageTreeRef, pageTree);
    return this.trailer;
  }
}

export function createPdf(): PdfFile {
  const context = createLazyContext();
  return new PdfFile(context, context.obj({ Root: context.register(context.obj({})) }));
}
