import { View } from 'react-native';

import { PageImage } from '../../components/page-list/PageImage';
import { SelectionMark } from '../../components/SelectionMark';
import { fitInside, type Size } from '../../core/geometry';
import type { PagePlacement } from '../../pdf/organize/organizePages';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, radii, spacing } from '../../theme';

interface PageThumbnailProps {
  renderedDocument: RenderedDocument;
  page: PagePlacement;
  size: Size;
  isSelected: boolean;
}

/** A page as it will look after Apply, centred in a frame of `size`. */
export function PageThumbnail({ renderedDocument, page, size, isSelected }: PageThumbnailProps) {
  const styles = useStyles();
  const pageSize = renderedDocument.pageSizes[page.sourceIndex] ?? size;
  // Rotating scales the upright image, so the page is not rendered again.
  const { width } = fitInside(pageSize, size);
  const sidewaysWidth = fitInside(pageSize, { width: size.height, height: size.width }).width;
  const scale = page.rotation % 180 === 0 ? 1 : sidewaysWidth / width;
  return (
    <View style={[styles.frame, size]}>
      <PageImage
        renderedDocument={renderedDocument}
        pageIndex={page.sourceIndex}
        width={width}
        style={{ transform: [{ rotate: `${page.rotation}deg` }, { scale }] }}
      />
      <View style={[styles.outline, isSelected && styles.selectedOutline]} />
      {isSelected && <SelectionMark isSelected style={styles.mark} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.viewerBackground,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedOutline: { borderWidth: 3, borderColor: colors.primary },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
