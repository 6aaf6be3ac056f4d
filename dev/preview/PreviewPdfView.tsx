import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { LoadingState } from '../../src/components/EmptyState';
import { PageList, type PageListHandle } from '../../src/components/page-list/PageList';
import { useServices } from '../../src/services/context';
import type { PdfViewProps } from '../../src/services/pdfView';
import type { RenderedDocument } from '../../src/services/renderer';

const CONTAINER_STYLE = { display: 'flex', flex: 1, flexDirection: 'column' } as const;

/** Opens the file on its own, as the phone's view does, and also scrolls with a mouse wheel. */
export function PreviewPdfView({
  uri,
  password,
  pageIndex,
  hidesZoomButtons,
  onPageChange,
  onTap,
  onError,
}: PdfViewProps) {
  const { renderer } = useServices();
  const [renderedDocument, setRenderedDocument] = useState<RenderedDocument>();
  const listRef = useRef<PageListHandle>(null);
  const shownPageIndex = useRef(pageIndex);

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const opening = renderer.openDocument(uri, password, { priority: 'high', signal });
    opening.then(setRenderedDocument, (error: unknown) => signal.aborted || reportError(error));
    return () => {
      controller.abort();
      opening.then((opened) => opened.close()).catch(() => {});
    };
  }, [renderer, uri, password]);

  useEffect(() => {
    if (pageIndex !== shownPageIndex.current) listRef.current?.scrollToPage(pageIndex);
    shownPageIndex.current = pageIndex;
  }, [pageIndex]);

  if (!renderedDocument) return <LoadingState label="Opening PDF" />;
  return (
    <div
      data-testid="pdf-view"
      style={CONTAINER_STYLE}
      onWheel={({ deltaX, deltaY }) => listRef.current?.scrollBy({ x: deltaX, y: deltaY })}
    >
      <PageList
        ref={listRef}
        renderedDocument={renderedDocument}
        initialPageIndex={pageIndex}
        hidesZoomButtons={hidesZoomButtons}
        onPageChange={(index) => {
          shownPageIndex.current = index;
          onPageChange(index);
        }}
        onTap={onTap}
      />
    </div>
  );
}
