import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { DocumentStatus } from '../../components/page-list/DocumentStatus';
import { Screen } from '../../components/Screen';
import { showErrorToast } from '../../components/Toast';
import { hasErrorCode } from '../../core/errors';
import { findLimitError } from '../../documents/documentLimits';
import { useLibrary } from '../../documents/hooks';
import { getRevision } from '../../documents/model';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { CompressSheet } from '../compress/CompressSheet';
import { OcrSheet } from '../ocr/OcrSheet';
import { ProtectSheet } from '../protect/ProtectSheet';
import { type ScreenProps, type StackRoutes, useAppNavigation } from '../routes';
import { ShareSheet } from '../share/ShareSheet';
import { GoToPageSheet } from './GoToPageSheet';
import { PasswordPrompt } from './PasswordPrompt';
import { ReadingView } from './ReadingView';
import { SearchMode } from './search/SearchMode';
import { SelectTextMode } from './select-text/SelectTextMode';
import { useOutsideChangeNotice } from './useOutsideChangeNotice';
import { ViewerHeader } from './ViewerHeader';
import type { ToolSheet } from './ViewerToolbar';

type ViewerMode = 'read' | 'search' | 'selectText';
type ViewerSheet = ToolSheet | 'share' | 'goToPage';

export function ViewerScreen({ route }: ScreenProps<'Viewer'>) {
  return <DocumentViewer key={route.params.documentId} {...route.params} />;
}

function DocumentViewer({ documentId, shouldRecognize, ...initial }: StackRoutes['Viewer']) {
  const navigation = useAppNavigation();
  const library = useLibrary();
  const { document, renderedDocument, error, pageIndex, setPageIndex, retry } = useOpenDocument(
    documentId,
    initial.pageIndex,
  );
  const [initialName] = useState(document?.name ?? 'PDF');
  const [mode, setMode] = useState<ViewerMode>(initial.query ? 'search' : 'read');
  const [query, setQuery] = useState(initial.query ?? '');
  const [openSheet, setOpenSheet] = useState<ViewerSheet>();
  const [viewFailure, setViewFailure] = useState<{ revision: string; error: unknown }>();

  useEffect(() => () => library.forgetPassword(documentId), [library, documentId]);
  useOutsideChangeNotice(documentId);

  function closeMode() {
    setMode('read');
    setQuery('');
  }

  // Going back closes a mode before it closes the Viewer.
  usePreventRemove(mode !== 'read' && renderedDocument !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') closeMode();
    else navigation.dispatch(action);
  });

  function reopenDocument() {
    setViewFailure(undefined);
    retry();
  }

  function renderNotice(content: ReactNode) {
    return (
      <Screen layout="fill" header={<ViewerHeader title={document?.name ?? initialName} />}>
        {content}
      </Screen>
    );
  }

  function renderStatus(statusError: unknown) {
    const exitAction = { label: 'Go back', onPress: () => navigation.goBack() };
    return renderNotice(
      <DocumentStatus error={statusError} onRetry={reopenDocument} exitAction={exitAction} />,
    );
  }

  if (!document) return renderStatus(error);

  const revision = getRevision(document);
  const viewError = viewFailure?.revision === revision ? viewFailure.error : null;
  const isLocked =
    (document.isProtected && library.getPassword(documentId) === undefined) ||
    hasErrorCode(viewError, 'passwordRequired', 'incorrectPassword');
  if (isLocked) {
    return renderNotice(<PasswordPrompt documentId={documentId} onUnlocked={reopenDocument} />);
  }
  if (viewError) return renderStatus(viewError);

  const limitError = findLimitError(document);
  const pageCount = renderedDocument?.pageSizes.length ?? document.pageCount;
  const runTool = (open: () => void) => (limitError ? showErrorToast(limitError) : open());
  const getSheetProps = (sheet: ViewerSheet) => ({
    isOpen: openSheet === sheet,
    onClose: () => setOpenSheet((current) => (current === sheet ? undefined : current)),
  });

  const renderMode = () => {
    if (mode === 'read') {
      return (
        <ReadingView
          document={document}
          pageIndex={pageIndex}
          pageCount={pageCount}
          onPageChange={setPageIndex}
          onGoToPage={() => setOpenSheet('goToPage')}
          onSelectText={() => runTool(() => setMode('selectText'))}
          onSearch={() => runTool(() => setMode('search'))}
          onOpenScreen={(route) => runTool(() => navigation.navigate(route, { documentId }))}
          onOpenSheet={(sheet) => runTool(() => setOpenSheet(sheet))}
          onShare={() => setOpenSheet('share')}
          // The scan first finds out whether the file was removed or replaced.
          onError={(cause) =>
            void library.refresh().then(() => setViewFailure({ revision, error: cause }))
          }
        />
      );
    }
    if (!renderedDocument) return renderStatus(error);
    const modeProps = {
      renderedDocument,
      pageIndex,
      onPageChange: setPageIndex,
      onRunOcr: () => setOpenSheet('ocr'),
      onClose: closeMode,
    };
    if (mode === 'selectText') return <SelectTextMode {...modeProps} />;
    return <SearchMode {...modeProps} query={query} onQueryChange={setQuery} />;
  };

  return (
    <>
      {renderMode()}
      <GoToPageSheet
        {...getSheetProps('goToPage')}
        renderedDocument={renderedDocument}
        pageCount={pageCount}
        pageIndex={pageIndex}
        onChoose={(chosenIndex) => {
          setPageIndex(chosenIndex);
          setOpenSheet(undefined);
        }}
      />
      <ProtectSheet document={document} {...getSheetProps('protect')} />
      <CompressSheet document={document} {...getSheetProps('compress')} />
      <OcrSheet document={document} shouldStart={shouldRecognize} {...getSheetProps('ocr')} />
      <ShareSheet document={document} {...getSheetProps('share')} />
    </>
  );
}
