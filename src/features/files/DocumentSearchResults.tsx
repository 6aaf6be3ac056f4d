import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../core/format';
import { DocumentList } from './DocumentList';
import { ListHeading } from './ListHeading';
import { useSearchResults } from './useSearchResults';
import type { Selection } from './useSelection';

interface DocumentSearchResultsProps {
  query: string;
  selection?: Selection;
}

/** The documents whose name or text matches `query`. A text match opens at its page. */
export function DocumentSearchResults({ query, selection }: DocumentSearchResultsProps) {
  const search = useSearchResults(query.trim());
  if (search.results.length === 0) {
    return (
      search.isComplete && (
        <View style={styles.noMatches}>
          <EmptyState
            icon={SearchX}
            title="No matches"
            message="Try other words. Scans without recognised text and protected PDFs are found by name only."
          />
        </View>
      )
    );
  }
  return (
    <>
      <ListHeading title={`${formatCount(search.results.length, 'PDF')} found`} />
      <DocumentList
        key={search.query}
        results={search.results}
        query={search.query}
        selection={selection}
      />
    </>
  );
}

// The height limit keeps the message above the keyboard.
const styles = StyleSheet.create({ noMatches: { flex: 1, maxHeight: 320 } });
