import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import type { Option } from '../../components/SegmentedControl';
import { formatCount } from '../../core/format';
import { useDocuments } from '../../documents/hooks';
import { updateSettings, useSettings } from '../../documents/settings';
import { DocumentList } from './DocumentList';
import { ListHeading } from './ListHeading';
import { type FileSort, sortDocuments } from './sortDocuments';
import type { Selection } from './useSelection';

const SORT_OPTIONS: Record<FileSort, Option<FileSort>> = {
  date: { value: 'date', label: 'Date', description: 'Newest first' },
  name: { value: 'name', label: 'Name', description: 'A to Z' },
  size: { value: 'size', label: 'Size', description: 'Largest first' },
};

/** Every document, in the order that the user last chose. */
export function SortedDocuments({ selection }: { selection: Selection }) {
  const documents = useDocuments();
  const fileSort = useSettings((settings) => settings.fileSort);
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const sortedDocuments = useMemo(() => sortDocuments(documents, fileSort), [documents, fileSort]);
  const results = useMemo(
    () => sortedDocuments.map((document) => ({ document })),
    [sortedDocuments],
  );
  const { label } = SORT_OPTIONS[fileSort];

  return (
    <>
      <ListHeading title={formatCount(documents.length, 'PDF')}>
        {selection.isActive ? (
          <Button
            label="Select all"
            variant="plain"
            size="small"
            disabled={selection.documents.length === documents.length}
            onPress={() => selection.select(sortedDocuments)}
          />
        ) : (
          <Button
            label={label}
            accessibilityLabel={`Sort by, ${label}`}
            icon={ArrowDownUp}
            variant="plain"
            size="small"
            onPress={() => setIsChoosingSort(true)}
          />
        )}
      </ListHeading>
      <DocumentList key={fileSort} results={results} selection={selection} />
      <OptionSheet
        isOpen={isChoosingSort}
        title="Sort by"
        options={Object.values(SORT_OPTIONS)}
        value={fileSort}
        onChange={(value) => updateSettings({ fileSort: value })}
        onClose={() => setIsChoosingSort(false)}
      />
    </>
  );
}
