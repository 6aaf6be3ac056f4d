import { useState } from 'react';

import { Button } from '../../components/Button';
import { DocumentStatus } from '../../components/page-list/DocumentStatus';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatCount } from '../../core/format';
import type { Document } from '../../documents/model';
import { useOpenDocument } from '../../documents/useOpenDocument';
import type { ImageFormat } from '../../services/imageCodec';
import type { ImageExportRequest } from './pageImages';
import { PagePicker } from './PagePicker';

type PageScope = 'all' | 'selected';

const FORMAT_OPTIONS: Option<ImageFormat>[] = [
  { value: 'png', label: 'PNG' },
  { value: 'jpeg', label: 'JPEG' },
];
const SCOPE_OPTIONS: Option<PageScope>[] = [
  { value: 'all', label: 'All pages' },
  { value: 'selected', label: 'Selected pages' },
];

function describeExport(format: ImageFormat, imageCount: number, isProtected: boolean): string {
  return [
    format === 'png' ? 'PNG is sharpest for text.' : 'JPEG is smaller for scans and photos.',
    imageCount > 1 && 'The images come in one ZIP file.',
    isProtected && 'Images have no password.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface ImageExportFormProps {
  document: Document;
  onExport: (request: ImageExportRequest) => void;
}

export function ImageExportForm({ document, onExport }: ImageExportFormProps) {
  const { renderedDocument, pageIndex, error, retry } = useOpenDocument(document.id);
  const [format, setFormat] = useState<ImageFormat>('png');
  const [scope, setScope] = useState<PageScope>('all');
  const [selectedPageIndexes, setSelectedPageIndexes] = useState(() => new Set([pageIndex]));
  if (!renderedDocument) return <DocumentStatus error={error} onRetry={retry} />;

  const allPageIndexes = [...renderedDocument.pageSizes.keys()];
  const pageIndexes = allPageIndexes.filter(
    (index) => scope === 'all' || selectedPageIndexes.has(index),
  );

  function togglePage(index: number) {
    const indexes = new Set(selectedPageIndexes);
    if (!indexes.delete(index)) indexes.add(index);
    setSelectedPageIndexes(indexes);
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      {allPageIndexes.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Pages"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      {scope === 'selected' && (
        <PagePicker
          renderedDocument={renderedDocument}
          initialPageIndex={pageIndex}
          selectedPageIndexes={selectedPageIndexes}
          onToggle={togglePage}
        />
      )}
      <Text variant="metadata" color="textSecondary">
        {describeExport(format, pageIndexes.length, document.isProtected)}
      </Text>
      <Button
        label={
          pageIndexes.length > 0
            ? `Export ${formatCount(pageIndexes.length, 'image')}`
            : 'Select a page to export'
        }
        disabled={pageIndexes.length === 0}
        onPress={() =>
          onExport({ renderedDocument, documentName: document.name, pageIndexes, format })
        }
      />
    </>
  );
}
