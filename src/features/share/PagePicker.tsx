import { View } from 'react-native';

import { PageImage } from '../../components/page-list/PageImage';
import { PageStrip } from '../../components/page-list/PageStrip';
import { Pressable } from '../../components/Pressable';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { fitInside } from '../../core/geometry';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, radii, spacing } from '../../theme';

const PAGE_BOX = { width: 70, height: 99 };
const FRAME_WIDTH = 2;
const ITEM_WIDTH = PAGE_BOX.width + 2 * FRAME_WIDTH + spacing.sm;

interface PagePickerProps {
  renderedDocument: RenderedDocument;
  initialPageIndex: number;
  selectedPageIndexes: ReadonlySet<number>;
  onToggle: (pageIndex: number) => void;
}

/** A scrolling strip of pages, each of which a tap selects or deselects. */
export function PagePicker({
  renderedDocument,
  initialPageIndex,
  selectedPageIndexes,
  onToggle,
}: PagePickerProps) {
  const styles = useStyles();
  return (
    <PageStrip
      pageSizes={renderedDocument.pageSizes}
      initialPageIndex={initialPageIndex}
      itemWidth={ITEM_WIDTH}
      renderPage={(pageSize, pageIndex) => {
        const isSelected = selectedPageIndexes.has(pageIndex);
        return (
          <Pressable
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={`Page ${pageIndex + 1}`}
            onPress={() => onToggle(pageIndex)}
            style={styles.item}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <PageImage
                renderedDocument={renderedDocument}
                pageIndex={pageIndex}
                width={fitInside(pageSize, PAGE_BOX).width}
              />
              {isSelected && <SelectionMark isSelected style={styles.mark} />}
            </View>
            <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'} isCentered>
              {pageIndex + 1}
            </Text>
          </Pressable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { width: ITEM_WIDTH, gap: spacing.xs, paddingRight: spacing.sm },
  frame: {
    height: PAGE_BOX.height + 2 * FRAME_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: FRAME_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.page + FRAME_WIDTH,
    backgroundColor: colors.surfaceMuted,
  },
  selectedFrame: { borderColor: colors.primary },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
