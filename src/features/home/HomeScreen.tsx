import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { DocumentSearchResults } from '../files/DocumentSearchResults';
import { CreatorTiles } from './CreatorTiles';
import { DraftList } from './DraftList';
import { HomeHeader } from './HomeHeader';
import { RecentDocuments } from './RecentDocuments';

export function HomeScreen() {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  return (
    <Screen
      isTab
      layout={isSearching ? 'fill' : 'scroll'}
      header={<HomeHeader query={query} onChangeQuery={setQuery} />}
    >
      {isSearching ? (
        <DocumentSearchResults query={query} />
      ) : (
        <>
          <Text role="heading" variant="section" style={styles.heading}>
            Create a PDF
          </Text>
          <CreatorTiles />
          <DraftList />
          <RecentDocuments />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs, paddingLeft: spacing.xs } });
