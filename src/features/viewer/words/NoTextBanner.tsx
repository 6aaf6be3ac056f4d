import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import type { RenderedDocument } from '../../../services/renderer';
import { floatingShadow, spacing } from '../../../theme';
import { usePageWords } from './usePageWords';

interface NoTextBannerProps {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  onRunOcr: () => void;
}

/** Offers recognition on a page without words. It floats, so that the pages do not shift. */
export function NoTextBanner({ renderedDocument, pageIndex, onRunOcr }: NoTextBannerProps) {
  if (usePageWords(renderedDocument, pageIndex)?.length !== 0) return null;
  return (
    <Banner
      chip={{ icon: ScanText, color: 'violet' }}
      title="No text on this page"
      message="Recognise it first"
      action={{ label: 'Run OCR', onPress: onRunOcr }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    ...floatingShadow,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.gutter,
  },
});
