import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatCount, formatFileSize } from '../../core/format';
import { type Document, isDamaged } from '../../documents/model';
import { spacing } from '../../theme';

export const THUMBNAIL_WIDTH = 40;

export function describeSize({ pageCount, sizeBytes }: Pick<Document, 'pageCount' | 'sizeBytes'>) {
  const size = formatFileSize(sizeBytes);
  return pageCount > 0 ? `${formatCount(pageCount, 'page')} · ${size}` : size;
}

interface SourceRowProps {
  document: Document;
  index: number;
  isLocked: boolean;
  onUnlock: () => void;
  onShowOptions: () => void;
}

export function SourceRow({ document, index, isLocked, onUnlock, onShowOptions }: SourceRowProps) {
  return (
    <Card style={styles.row}>
      <Text variant="strong" color="textSecondary" isCentered style={styles.position}>
        {index + 1}
      </Text>
      <DocumentThumbnail document={document} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {document.name}
        </Text>
        <Text variant="metadata" color={isDamaged(document) ? 'dangerText' : 'textSecondary'}>
          {isDamaged(document) ? 'Damaged · remove it to merge' : describeSize(document)}
        </Text>
      </View>
      {isLocked && (
        <Button
          label="Unlock"
          accessibilityLabel={`Unlock ${document.name}`}
          variant="secondary"
          size="small"
          onPress={onUnlock}
        />
      )}
      <IconButton
        icon={EllipsisVertical}
        variant="muted"
        accessibilityLabel={`Move or remove ${document.name}`}
        onPress={onShowOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingHorizontal: 2 },
  position: { minWidth: 32, paddingHorizontal: spacing.xs },
  text: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
});
