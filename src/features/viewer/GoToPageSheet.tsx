import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { PageImage } from '../../components/page-list/PageImage';
import { PageStrip } from '../../components/page-list/PageStrip';
import { Pressable } from '../../components/Pressable';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { formatCount, formatNumber } from '../../core/format';
import { fitInside } from '../../core/geometry';
import { parsePageNumber } from '../../core/pageRange';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, radii, spacing } from '../../theme';

const THUMBNAIL_SIZE = { width: 66, height: 94 };
const CELL_WIDTH = THUMBNAIL_SIZE.width + spacing.md;

interface PageChoiceProps {
  pageCount: number;
  pageIndex: number;
  onChoose: (pageIndex: number) => void;
}

function ThumbnailStrip({
  renderedDocument,
  pageIndex,
  onChoose,
}: PageChoiceProps & { renderedDocument: RenderedDocument }) {
  const styles = useStyles();
  return (
    <PageStrip
      pageSizes={renderedDocument.pageSizes}
      initialPageIndex={pageIndex}
      itemWidth={CELL_WIDTH}
      renderPage={(pageSize, index) => (
        <Pressable
          accessibilityLabel={`Page ${index + 1}`}
          onPress={() => onChoose(index)}
          style={[styles.cell, index === pageIndex && styles.currentCell]}
        >
          <PageImage
            renderedDocument={renderedDocument}
            pageIndex={index}
            width={fitInside(pageSize, THUMBNAIL_SIZE).width}
            style={styles.thumbnail}
          />
          <Text variant="caption" color={index === pageIndex ? 'primary' : 'textSecondary'}>
            {formatNumber(index + 1)}
          </Text>
        </Pressable>
      )}
    />
  );
}

function PageNumberForm({ pageCount, pageIndex, onChoose }: PageChoiceProps) {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitPageNumber() {
    const pageNumber = parsePageNumber(text, pageCount);
    if (pageNumber === undefined) setIsInvalid(true);
    else onChoose(pageNumber - 1);
  }

  return (
    <TextField
      label="Page number"
      placeholder={String(pageIndex + 1)}
      inputMode="numeric"
      value={text}
      error={isInvalid ? `Enter a number from 1 to ${formatNumber(pageCount)}` : undefined}
      onChangeText={(nextText) => {
        setText(nextText);
        setIsInvalid(false);
      }}
      onSubmitEditing={submitPageNumber}
      trailing={<Button label="Go" size="small" onPress={submitPageNumber} />}
    />
  );
}

interface GoToPageSheetProps extends PageChoiceProps {
  /** Without it, the sheet has no thumbnails. */
  renderedDocument: RenderedDocument | null;
  isOpen: boolean;
  onClose: () => void;
}

export function GoToPageSheet({
  renderedDocument,
  isOpen,
  onClose,
  ...choice
}: GoToPageSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Go to page"
      subtitle={formatCount(choice.pageCount, 'page')}
      chip={{ icon: BookOpen, color: 'blue' }}
    >
      {renderedDocument && <ThumbnailStrip {...choice} renderedDocument={renderedDocument} />}
      <PageNumberForm {...choice} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    width: CELL_WIDTH,
    minHeight: THUMBNAIL_SIZE.height + 36,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  currentCell: { backgroundColor: colors.primaryMuted },
  thumbnail: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.page },
}));
