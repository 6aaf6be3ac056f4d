import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useLibrary } from '../../documents/hooks';
import { useSettings } from '../../documents/settings';
import type { StackRoutes } from '../routes';
import { convertParagraphsToHtml } from './draftBody';
import { createDraftSession, type DraftSession } from './draftSession';

/** Opens the route's draft, or a new one, and saves it when the screen or the app is left. */
export function useDraftSession({
  draftId,
  initialText,
}: StackRoutes['TextCreator'] = {}): DraftSession {
  const { drafts } = useLibrary();
  const defaultPageSize = useSettings((settings) => settings.defaultPageSize);
  const [session] = useState(() =>
    createDraftSession(
      (draftId ? drafts.get(draftId) : undefined) ?? {
        id: createUuid(),
        title: initialText?.title ?? '',
        bodyHtml: convertParagraphsToHtml(initialText?.paragraphs ?? []),
        pageSize: defaultPageSize,
        margin: 'normal',
        origin: initialText?.origin ?? 'typed',
      },
      initialText?.protectedDocumentId ? null : drafts,
    ),
  );

  useEffect(() => {
    const flushSession = () => void session.flush();
    flushSession();
    const subscription = AppState.addEventListener('change', flushSession);
    return () => {
      subscription.remove();
      flushSession();
    };
  }, [session]);

  return session;
}
