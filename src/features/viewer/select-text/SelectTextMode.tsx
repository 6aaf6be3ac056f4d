import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { PageList, type PagePosition } from '../../../components/page-list/PageList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showErrorToast, showToast } from '../../../components/Toast';
import { Toolbar } from '../../../components/Toolbar';
import { formatCount } from '../../../core/format';
import { joinWords } from '../../../core/pageWords';
import { spacing } from '../../../theme';
import type { ModeProps } from '../modeProps';
import { ViewerBar } from '../ViewerBar';
import { ExtendButton } from '../words/ExtendButton';
import { NoTextBanner } from '../words/NoTextBanner';
import { usePageWords } from '../words/usePageWords';
import { selectWordAt, useWordDrag } from '../words/useWordDrag';
import { WordLayer } from '../words/WordLayer';
import { extendSelection, getSelectedWords, type WordSelection } from '../words/wordSelection';
import { findHandleDrag } from './selectionHandles';
import { SelectionOverlay } from './SelectionOverlay';

async function copySelection(selection: WordSelection): Promise<void> {
  await setStringAsync(joinWords(getSelectedWords(selection)));
  showToast('Copied');
}

export function SelectTextMode({
  renderedDocument,
  pageIndex,
  onPageChange,
  onRunOcr,
  onClose,
}: ModeProps) {
  const [selection, setSelection] = useState<WordSelection>();
  const [isExtending, setIsExtending] = useState(false);
  const words = usePageWords(renderedDocument, pageIndex) ?? [];
  const dragHandler = useWordDrag(renderedDocument, {
    findHandleDragAt: (position, scale) => selection && findHandleDrag(selection, position, scale),
    onChange: changeSelection,
  });

  function changeSelection(nextSelection: WordSelection | undefined) {
    setSelection(nextSelection);
    setIsExtending(false);
  }

  function handleTap(position: PagePosition | null, scale: number) {
    const tapped = position ? selectWordAt(renderedDocument, position, scale) : undefined;
    if (!selection || !isExtending) changeSelection(tapped);
    else if (tapped) changeSelection(extendSelection(selection, tapped));
  }

  const header = (
    <ViewerBar>
      <View style={styles.titles}>
        <Text role="heading" variant="header">
          Select text
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={1} aria-live="polite">
          {selection
            ? `${formatCount(getSelectedWords(selection).length, 'word')} selected`
            : 'Tap a word or drag across the text'}
        </Text>
      </View>
      <Button label="Done" variant="plain" size="small" onPress={onClose} />
    </ViewerBar>
  );
  const toolbar = (
    <Toolbar>
      <Button
        label="Select page"
        variant="secondary"
        disabled={words.length === 0}
        onPress={() =>
          changeSelection({ pageIndex, words, anchorIndex: 0, focusIndex: words.length - 1 })
        }
        style={styles.button}
      />
      <Button
        label="Copy"
        icon={Copy}
        disabled={!selection}
        onPress={() => selection && copySelection(selection).catch(showErrorToast)}
        style={styles.button}
      />
    </Toolbar>
  );

  return (
    <Screen layout="fill" header={header} toolbar={toolbar}>
      <PageList
        renderedDocument={renderedDocument}
        initialPageIndex={pageIndex}
        dragHandler={dragHandler}
        onPageChange={onPageChange}
        onTap={handleTap}
        renderOverlay={(page) => (
          <>
            <WordLayer renderedDocument={renderedDocument} pageIndex={page.pageIndex} />
            {selection?.pageIndex === page.pageIndex && (
              <SelectionOverlay selection={selection} scale={page.scale} />
            )}
          </>
        )}
      />
      {selection && <ExtendButton isExtending={isExtending} onChange={setIsExtending} />}
      <NoTextBanner renderedDocument={renderedDocument} pageIndex={pageIndex} onRunOcr={onRunOcr} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: spacing.md },
  button: { flexGrow: 1, flexBasis: 120, marginVertical: spacing.sm, marginHorizontal: spacing.xs },
});
