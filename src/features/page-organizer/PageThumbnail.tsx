import { View } from 'react-native';

import { PageImage } from '../../components/page-list/PageImage';
import { SelectionMark } from '../../components/SelectionMark';
import { fitInside, type Size } from '../../core/geometry';
import type { PagePlacement } from '../../pdf/organize/organizePages';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, floatingShadow, radii, spacing } from '../../theme';

interface PageThumbnailProps {
  renderedDocument: RenderedDocument;
  page: PagePlacement;
  size: Size;
  isSelected: boolean;
  isLifted?: boolean;
}

/** A page as it will look after Apply, centred in an area of `size`. */
export function PageThumbnail({
  renderedDocument,
  page,
  size,
  isSelected,
  isLifted,
}: PageThumbnailProps) {
  const styles = useStyles();
  const pageSize = renderedDocument.pageSizes[page.sourceIndex] ?? size;
  const isSideways = page.rotation % 180 !== 0;
  const rotatedSize = isSideways ? { width: pageSize.height, height: pageSize.width } : pageSize;
  const { width, height } = fitInside(rotatedSize, size);
  // Rotating scales the unrotated image, so the page is not rendered again.
  const imageWidth = fitInside(pageSize, size).width;
  const scale = (isSideways ? height : width) / imageWidth;
  return (
    <View style={[styles.centered, size]}>
      <View style={[styles.paper, isLifted && floatingShadow]}>
        <View style={[styles.centered, styles.paper, styles.clipped, { width, height }]}>
          <PageImage
            renderedDocument={renderedDocument}
            pageIndex={page.sourceIndex}
            width={imageWidth}
            style={{ transform: [{ rotate: `${page.rotation}deg` }, { scale }] }}
          />
        </View>
        <View style={[styles.paper, styles.outline, isSelected && styles.selectedOutline]} />
        {isSelected && <SelectionMark isSelected style={styles.mark} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  paper: { borderRadius: radii.control },
  clipped: { overflow: 'hidden' },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.border },
  selectedOutline: { borderWidth: 3, borderColor: colors.primary },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
