import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { formatNumber } from '../../core/format';
import { unwrapLines } from '../../core/searchText';
import type { RenderedDocument } from '../../services/renderer';

const PAGING_ACTIONS = [
  { name: 'nextPage', label: 'Next page' },
  { name: 'previousPage', label: 'Previous page' },
];

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled, () => {});
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Undefined without a screen reader, while loading, and for a page that cannot be read. */
function useSpokenText(renderedDocument: RenderedDocument, pageIndex: number): string | undefined {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [loaded, setLoaded] = useState<{ pageIndex: number; text: string }>();
  useEffect(() => {
    if (!isScreenReaderEnabled) return undefined;
    const controller = new AbortController();
    renderedDocument.getPageText(pageIndex, { signal: controller.signal }).then(
      (text) => setLoaded({ pageIndex, text: unwrapLines(text) || 'No text on this page.' }),
      () => {},
    );
    return () => controller.abort();
  }, [renderedDocument, pageIndex, isScreenReaderEnabled]);
  return loaded?.pageIndex === pageIndex ? loaded.text : undefined;
}

interface PageReaderProps {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  onGoToPage: (pageIndex: number) => void;
}

/** Gives screen readers the current page's text, and actions in place of the scroll gestures. */
export function PageReader({ renderedDocument, pageIndex, onGoToPage }: PageReaderProps) {
  const text = useSpokenText(renderedDocument, pageIndex);
  const pageCount = renderedDocument.pageSizes.length;
  const position = `Page ${formatNumber(pageIndex + 1)} of ${formatNumber(pageCount)}`;
  return (
    <View
      accessible
      role="group"
      aria-label={text ? `${position}. ${text}` : position}
      accessibilityActions={PAGING_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onGoToPage(pageIndex + (nativeEvent.actionName === 'nextPage' ? 1 : -1))
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
