import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { isUnrecognizedScan } from '../../ocr/pageContent';
import type { RenderedDocument } from '../../services/renderer';
import { spacing } from '../../theme';
import { OCR_CHIP } from './chip';
import { useRecognizingDocumentId } from './useRecognizingDocumentId';

interface ScanBannerProps {
  documentId: string;
  pageIndex: number;
  onPress: () => void;
}

/** Appears at the first scanned page, then stays until the file changes, so that pages do not jump. */
export function ScanBanner({ documentId, pageIndex, onPress }: ScanBannerProps) {
  const { renderedDocument } = useOpenDocument(documentId);
  const [scannedDocument, setScannedDocument] = useState<RenderedDocument>();
  const isRecognizing = useRecognizingDocumentId() === documentId;
  const isVisible = scannedDocument === renderedDocument;

  useEffect(() => {
    if (!renderedDocument || isVisible) return undefined;
    const controller = new AbortController();
    isUnrecognizedScan(renderedDocument, pageIndex, { signal: controller.signal }).then(
      (isScan) => isScan && setScannedDocument(renderedDocument),
      // The banner is only a shortcut to the OCR tool, which reports failures itself.
      () => undefined,
    );
    return () => controller.abort();
  }, [renderedDocument, pageIndex, isVisible]);

  if (!isVisible) return null;
  return (
    <Banner
      chip={OCR_CHIP}
      title="This looks like a scan"
      message={isRecognizing ? 'Making its text searchable…' : 'Make its text searchable'}
      action={isRecognizing ? undefined : { label: 'Run OCR', onPress }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
