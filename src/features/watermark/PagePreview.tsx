import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PageImage } from '../../components/page-list/PageImage';
import { Text } from '../../components/Text';
import { formatNumber } from '../../core/format';
import { fitInside, type Size } from '../../core/geometry';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../theme';

const WINDOW_HEIGHT_SHARE = 0.3;
const SIDE_WIDTH = spacing.gutter + sizes.touchTarget + 2 * spacing.xs;

interface PagePreviewProps {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  isInRange: boolean;
  onPageChange: (pageIndex: number) => void;
  renderOverlay: (pageSize: Size) => ReactNode;
}

/** One page with an overlay, and buttons to the pages beside it. */
export function PagePreview({
  renderedDocument,
  pageIndex,
  isInRange,
  onPageChange,
  renderOverlay,
}: PagePreviewProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const pageCount = renderedDocument.pageSizes.length;
  const pageSize = renderedDocument.pageSizes[pageIndex];
  if (!pageSize) return null;
  const frame = { width: width - 2 * SIDE_WIDTH, height: height * WINDOW_HEIGHT_SHARE };

  return (
    <View style={styles.preview}>
      <View style={[styles.row, { height: frame.height }]}>
        {pageCount > 1 && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Previous page"
            disabled={pageIndex === 0}
            onPress={() => onPageChange(pageIndex - 1)}
          />
        )}
        <View style={styles.pageFrame}>
          <View accessible role="img" aria-label="Watermark preview" style={floatingShadow}>
            <PageImage
              key={pageIndex}
              renderedDocument={renderedDocument}
              pageIndex={pageIndex}
              width={fitInside(pageSize, frame).width}
            />
            {isInRange && renderOverlay(pageSize)}
          </View>
        </View>
        {pageCount > 1 && (
          <IconButton
            icon={ChevronRight}
            accessibilityLabel="Next page"
            disabled={pageIndex === pageCount - 1}
            onPress={() => onPageChange(pageIndex + 1)}
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        Page {formatNumber(pageIndex + 1)} of {formatNumber(pageCount)}
        {isInRange ? '' : ' · no watermark'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  pageFrame: { flex: 1, alignItems: 'center' },
}));
