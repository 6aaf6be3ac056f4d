import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { SelectionMark } from '../../components/SelectionMark';
import type { SearchResult } from '../../documents/content/search';
import { createThemedStyles, spacing } from '../../theme';
import { hasTextBadge, listDetails } from './describeDocument';
import { DocumentSummary } from './DocumentSummary';

interface DocumentRowProps {
  result: SearchResult;
  query: string;
  /** Undefined unless documents are being selected. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: (() => void) | undefined;
  onOpenMenu: () => void;
}

function getAccessibilityLabel({ document, pageMatch }: SearchResult): string {
  return [
    document.name,
    pageMatch && `match on page ${pageMatch.pageIndex + 1}`,
    ...listDetails(document),
    document.isProtected && 'protected',
    hasTextBadge(document) && 'searchable text',
  ]
    .filter(Boolean)
    .join(', ');
}

export function DocumentRow({ result, query, isSelected, onOpenMenu, ...props }: DocumentRowProps) {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Pressable
        {...props}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityLabel={getAccessibilityLabel(result)}
        style={styles.content}
      >
        <DocumentSummary {...result} query={query} />
        {isSelecting && <SelectionMark isSelected={isSelected} style={styles.mark} />}
      </Pressable>
      {!isSelecting && (
        <IconButton
          icon={EllipsisVertical}
          variant="muted"
          accessibilityLabel={`Options for ${result.document.name}`}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  selectedRow: { backgroundColor: colors.primaryMuted },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  mark: { marginRight: 14 },
}));
