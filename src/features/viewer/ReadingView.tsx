import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatNumber } from '../../core/format';
import { useLibrary } from '../../documents/hooks';
import { type Document, getRevision } from '../../documents/model';
import { useServices } from '../../services/context';
import { createThemedStyles, fixedColors, radii, spacing } from '../../theme';
import { ScanBanner } from '../ocr/ScanBanner';
import { ViewerHeader } from './ViewerHeader';
import { ViewerToolbar, type ViewerToolbarProps } from './ViewerToolbar';

interface ReadingViewProps extends ViewerToolbarProps {
  document: Document;
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
  onGoToPage: () => void;
  onSelectText: () => void;
  onSearch: () => void;
  onError: (error: unknown) => void;
}

export function ReadingView({
  document,
  pageIndex,
  pageCount,
  onPageChange,
  onGoToPage,
  onSelectText,
  onSearch,
  onError,
  ...toolbarProps
}: ReadingViewProps) {
  const styles = useStyles();
  const { PdfView } = useServices();
  const library = useLibrary();
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const pageNumberLabel = `Page ${formatNumber(pageIndex + 1)}`;
  const pageLabel = pageCount
    ? `${pageNumberLabel} of ${formatNumber(pageCount)}`
    : pageNumberLabel;
  const { isProtected } = document;
  const controls = { pageLabel, isProtected, onGoToPage, onSelectText, onSearch };

  return (
    <Screen
      layout="fill"
      header={areBarsVisible && <ViewerHeader title={document.name} controls={controls} />}
      toolbar={areBarsVisible ? <ViewerToolbar {...toolbarProps} /> : <View />}
    >
      <View style={styles.pages}>
        <View style={!areBarsVisible && styles.hidden}>
          <ScanBanner
            documentId={document.id}
            pageIndex={pageIndex}
            onPress={() => toolbarProps.onOpenSheet('ocr')}
          />
        </View>
        <PdfView
          key={`${document.filePath}:${getRevision(document)}`}
          uri={library.getUri(document)}
          password={library.getPassword(document.id)}
          pageIndex={pageIndex}
          hidesZoomButtons={!areBarsVisible}
          onPageChange={onPageChange}
          onTap={() => setAreBarsVisible((areVisible) => !areVisible)}
          onError={onError}
        />
        {!areBarsVisible && (
          <View style={styles.pageBadge}>
            <Text variant="caption" color="onAccent">
              {pageLabel}
            </Text>
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pages: { flex: 1, backgroundColor: colors.viewerBackground },
  hidden: { display: 'none' },
  pageBadge: {
    position: 'absolute',
    top: spacing.xl - spacing.xs,
    right: spacing.xl - spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
    pointerEvents: 'none',
  },
}));
