import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import type { SearchResult } from '../../documents/content/search';
import type { Document } from '../../documents/model';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { DeleteSheet } from './DeleteSheet';
import { DocumentMenuSheet } from './DocumentMenuSheet';
import { DocumentRow } from './DocumentRow';
import { RenameSheet } from './RenameSheet';
import { SwipeActions } from './SwipeActions';
import type { Selection } from './useSelection';

type SheetName = 'menu' | 'rename' | 'delete';

interface DocumentListProps {
  results: readonly SearchResult[];
  /** The search that `results` answer. */
  query?: string;
  /** Enables multiple selection by long press. */
  selection?: Selection;
}

/** A virtualized card of documents, with each row's menu and swipe actions. */
export function DocumentList({ results, query = '', selection }: DocumentListProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<{ name: SheetName; document: Document }>();
  const [swipedId, setSwipedId] = useState<string>();
  const getSheetDocument = (name: SheetName) => (sheet?.name === name ? sheet.document : undefined);
  const closeSheet = () => setSheet(undefined);

  function openSheet(name: SheetName, document: Document) {
    setSwipedId(undefined);
    setSheet({ name, document });
  }

  function toggleSelection({ id }: Document) {
    setSwipedId(undefined);
    void selectionAsync();
    selection?.toggle(id);
  }

  function handlePress({ document, pageMatch }: SearchResult) {
    if (selection?.isActive) return toggleSelection(document);
    setSwipedId(undefined);
    const match = pageMatch && { pageIndex: pageMatch.pageIndex, query };
    navigation.navigate('Viewer', { documentId: document.id, ...match });
  }

  function renderItem({ item: result, index }: ListRenderItemInfo<SearchResult>) {
    const { document } = result;
    const isLast = index === results.length - 1;
    return (
      <View style={[styles.cell, index === 0 && styles.firstCell, isLast && styles.lastCell]}>
        <SwipeActions
          isEnabled={!selection?.isActive}
          isOpen={swipedId === document.id}
          onOpenChange={(isOpen) =>
            setSwipedId((id) => (isOpen ? document.id : id === document.id ? undefined : id))
          }
          onRename={() => openSheet('rename', document)}
          onDelete={() => openSheet('delete', document)}
        >
          <DocumentRow
            result={result}
            query={query}
            isSelected={selection?.isActive ? selection.ids.has(document.id) : undefined}
            onPress={() => handlePress(result)}
            onLongPress={selection && (() => toggleSelection(document))}
            onOpenMenu={() => openSheet('menu', document)}
          />
        </SwipeActions>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={results}
        renderItem={renderItem}
        keyExtractor={({ document }) => document.id}
        // A document that is added at the top has to come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedId(undefined)}
        contentContainerStyle={styles.content}
      />
      <DocumentMenuSheet
        document={getSheetDocument('menu')}
        onRename={(document) => openSheet('rename', document)}
        onDelete={(document) => openSheet('delete', document)}
        onSelect={selection && toggleSelection}
        onClose={closeSheet}
      />
      <RenameSheet document={getSheetDocument('rename')} onClose={closeSheet} />
      <DeleteSheet
        documents={sheet?.name === 'delete' ? [sheet.document] : []}
        onClose={closeSheet}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  cell: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
