import Download from 'lucide-react-native/icons/download';
import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { formatNumber } from '../../core/format';
import { useDocuments, useHasScanned } from '../../documents/hooks';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { DocumentSearchResults } from './DocumentSearchResults';
import { MIN_MERGE_COUNT, SelectionActions } from './SelectionActions';
import { SortedDocuments } from './SortedDocuments';
import { useImport } from './useImport';
import { type Selection, useSelection } from './useSelection';

function SelectionHeader({ selection }: { selection: Selection }) {
  const count = selection.documents.length;
  return (
    <ScreenHeader
      leading={null}
      title={`${formatNumber(count)} selected`}
      subtitle={count < MIN_MERGE_COUNT ? 'Select another PDF to merge' : undefined}
      action={{ label: 'Done', onPress: selection.clear }}
    />
  );
}

function NoDocuments() {
  const navigation = useAppNavigation();
  if (!useHasScanned()) return <LoadingState label="Looking for your PDFs" />;
  return (
    <EmptyState
      icon={Files}
      title="No PDFs yet"
      message={'Make one from text, your voice or photos.\nIt stays on this phone.'}
      action={{
        label: 'Create a PDF',
        onPress: () => navigation.navigate('Tabs', { screen: 'Create' }),
      }}
    />
  );
}

function Documents({ selection }: { selection: Selection }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        placeholder="Search names and text"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {query.trim() === '' ? (
        <SortedDocuments selection={selection} />
      ) : (
        <DocumentSearchResults query={query} selection={selection} />
      )}
    </>
  );
}

export function FilesScreen() {
  const documents = useDocuments();
  const selection = useSelection(documents);
  const { pickFiles, sheets } = useImport();

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <ScreenHeader
      isTab
      title="Files"
      action={{ label: 'Import', icon: Download, onPress: pickFiles }}
    />
  );
  return (
    <Screen
      isTab
      layout="fill"
      header={header}
      footer={selection.isActive && <SelectionActions selection={selection} />}
    >
      {documents.length === 0 ? <NoDocuments /> : <Documents selection={selection} />}
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
