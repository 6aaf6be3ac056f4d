import { useCallback, useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { AppError } from '../core/errors';
import { useServices } from '../services/context';
import type { RenderedDocument } from '../services/renderer';
import { findLimitError } from './documentLimits';
import { useDocument, useLibrary } from './hooks';
import { type Document, getRevision } from './model';

export interface OpenDocument {
  /** Undefined once the document has been deleted. */
  document: Document | undefined;
  /** Null while it opens and after a failure. Replaced whenever the file changes. */
  renderedDocument: RenderedDocument | null;
  error: unknown;
  /** The page that the user is on, shared by the Viewer and the tools above it. */
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
  /** Opens the file again, after a failure or with a password that was just entered. */
  retry: () => void;
}

interface Session {
  referenceCount: number;
  pageIndex: number;
  attemptCount: number;
  /** Identifies the file content and attempt that the fields below belong to. */
  loadKey?: string;
  renderedDocument?: RenderedDocument;
  error?: unknown;
}

const useSessions = create<Record<string, Session | undefined>>(() => ({}));

function updateSession(documentId: string, getChanges: (session: Session) => Partial<Session>) {
  const session = useSessions.getState()[documentId];
  if (session) useSessions.setState({ [documentId]: { ...session, ...getChanges(session) } });
}

/** Returns the function that releases the session; the last release closes the document. */
function retainSession(documentId: string, pageIndex: number): () => void {
  if (!useSessions.getState()[documentId]) {
    useSessions.setState({ [documentId]: { referenceCount: 0, pageIndex, attemptCount: 0 } });
  }
  updateSession(documentId, ({ referenceCount }) => ({ referenceCount: referenceCount + 1 }));
  return () => {
    updateSession(documentId, ({ referenceCount }) => ({ referenceCount: referenceCount - 1 }));
    const { [documentId]: session, ...otherSessions } = useSessions.getState();
    if (session?.referenceCount !== 0) return;
    useSessions.setState(otherSessions, true);
    void session.renderedDocument?.close();
  };
}

async function loadSession(
  documentId: string,
  loadKey: string,
  open: () => Promise<RenderedDocument>,
): Promise<void> {
  const getSession = () => useSessions.getState()[documentId];
  if (getSession()?.loadKey === loadKey) return;
  void getSession()?.renderedDocument?.close();
  updateSession(documentId, () => ({ loadKey, renderedDocument: undefined, error: undefined }));
  const isAwaited = () => getSession()?.loadKey === loadKey && !getSession()?.renderedDocument;
  try {
    const renderedDocument = await open();
    if (isAwaited()) updateSession(documentId, () => ({ renderedDocument }));
    else await renderedDocument.close();
  } catch (error) {
    if (isAwaited()) updateSession(documentId, () => ({ error }));
  }
}

/**
 * Keeps a document open in the renderer while any caller is mounted. `initialPageIndex` applies
 * only to the first caller.
 */
export function useOpenDocument(documentId: string, initialPageIndex = 0): OpenDocument {
  const { renderer } = useServices();
  const library = useLibrary();
  const document = useDocument(documentId);
  const session = useSessions((sessions) => sessions[documentId]);
  const loadKey = document
    ? JSON.stringify([document.filePath, getRevision(document), session?.attemptCount ?? 0])
    : 'missing';

  const retain = useEffectEvent(() => retainSession(documentId, initialPageIndex));
  useEffect(() => retain(), [documentId]);

  const open = useEffectEvent(async () => {
    if (!document) throw new AppError('fileMissing', `documentId ${documentId} is not indexed`);
    const limitError = findLimitError(document);
    if (limitError) throw limitError;
    const password = library.getPassword(documentId);
    if (document.isProtected && password === undefined) {
      throw new AppError('passwordRequired', `documentId ${documentId} is locked`);
    }
    return renderer.openDocument(library.getUri(document), password, { priority: 'high' });
  });
  useEffect(() => void loadSession(documentId, loadKey, () => open()), [documentId, loadKey]);

  const setPageIndex = useCallback(
    (pageIndex: number) => updateSession(documentId, () => ({ pageIndex })),
    [documentId],
  );
  const retry = useCallback(
    () => updateSession(documentId, ({ attemptCount }) => ({ attemptCount: attemptCount + 1 })),
    [documentId],
  );

  const loadedSession = session?.loadKey === loadKey ? session : undefined;
  const renderedDocument = loadedSession?.renderedDocument ?? null;
  const pageCount = renderedDocument?.pageSizes.length || document?.pageCount || Infinity;
  return {
    document,
    renderedDocument,
    error: loadedSession?.error ?? null,
    pageIndex: Math.min(session?.pageIndex ?? initialPageIndex, pageCount - 1),
    setPageIndex,
    retry,
  };
}
