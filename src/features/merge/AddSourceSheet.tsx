import { useState } from 'react';

import { Card } from '../../components/Card';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { normalizeSearchText } from '../../core/searchText';
import { type Document, isDamaged } from '../../documents/model';
import { describeSize, THUMBNAIL_WIDTH } from './SourceRow';

const MAX_LISTED_COUNT = 20;

interface CandidateListProps {
  candidates: readonly Document[];
  onAdd: (document: Document) => void;
}

export function listCandidates(all: readonly Document[], chosen: readonly Document[]): Document[] {
  const chosenIds = new Set(chosen.map(({ id }) => id));
  return all.filter((document) => !chosenIds.has(document.id) && !isDamaged(document));
}

function CandidateList({ candidates, onAdd }: CandidateListProps) {
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const matches = searchText
    ? candidates.filter(({ name }) => normalizeSearchText(name).includes(searchText))
    : candidates;
  return (
    <>
      <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} />
      {matches.length > 0 && (
        <Card hasDividers>
          {matches.slice(0, MAX_LISTED_COUNT).map((document) => (
            <ListRow
              key={document.id}
              title={document.name}
              subtitle={describeSize(document)}
              leading={<DocumentThumbnail document={document} width={THUMBNAIL_WIDTH} />}
              trailing={null}
              onPress={() => onAdd(document)}
            />
          ))}
        </Card>
      )}
      {(matches.length === 0 || matches.length > MAX_LISTED_COUNT) && (
        <Text variant="metadata" color="textSecondary" isCentered>
          {matches.length === 0 ? 'No other PDF has that name.' : 'Search to find older PDFs.'}
        </Text>
      )}
    </>
  );
}

export function AddSourceSheet({
  isOpen,
  onClose,
  ...props
}: CandidateListProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add a PDF">
      <CandidateList {...props} />
    </Sheet>
  );
}
