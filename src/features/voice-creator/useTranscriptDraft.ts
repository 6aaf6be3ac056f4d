import { useCallback, useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { showErrorToast } from '../../components/Toast';
import { useLibrary } from '../../documents/hooks';
import { useSettings } from '../../documents/settings';
import { convertParagraphsToHtml } from '../text-creator/draftBody';
import type { DictationSession } from './dictationSession';
import { getTranscriptText } from './transcript';

/** Keeps the transcript as a draft after each segment and on leaving, so that no speech is lost. */
export function useTranscriptDraft({ store }: DictationSession) {
  const { drafts } = useLibrary();
  const [draftId] = useState(() => createUuid());

  const saveDraft = useCallback(
    (text: string) =>
      drafts.save({
        id: draftId,
        title: '',
        bodyHtml: convertParagraphsToHtml([{ text }]),
        pageSize: useSettings.getState().defaultPageSize,
        margin: 'normal',
        origin: 'dictated',
      }),
    [drafts, draftId],
  );

  useEffect(() => {
    const unsubscribe = store.subscribe(({ transcript }, previous) => {
      if (transcript.committedText === previous.transcript.committedText) return;
      saveDraft(transcript.committedText).catch(showErrorToast);
    });
    return () => {
      unsubscribe();
      const { transcript } = store.getState();
      if (transcript.interimText) saveDraft(getTranscriptText(transcript)).catch(showErrorToast);
    };
  }, [store, saveDraft]);

  return { draftId, saveDraft };
}
