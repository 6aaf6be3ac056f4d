import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { LoadingState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useDocuments, useHasScanned } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { describePages } from '../files/describeDocument';
import { useImport } from '../files/useImport';
import { useAppNavigation } from '../routes';

const RECENT_DOCUMENT_COUNT = 5;
const THUMBNAIL_WIDTH = 100;

function RecentDocument({ document }: { document: Document }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const description = describePages(document);
  return (
    <Pressable
      accessibilityLabel={`${document.name}, ${description}`}
      onPress={() => navigation.navigate('Viewer', { documentId: document.id })}
      style={styles.document}
    >
      <DocumentThumbnail document={document} width={THUMBNAIL_WIDTH} />
      <Text variant="metadata" numberOfLines={2} style={styles.name}>
        {document.name}
      </Text>
      <Text variant="metadata" color="textSecondary" numberOfLines={1}>
        {description}
      </Text>
    </Pressable>
  );
}

function FirstRunHint({ onImport }: { onImport: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Icon icon={FilePlus} color="primary" size={32} />
      <Text variant="header" isCentered>
        Your first PDF goes here
      </Text>
      <Text variant="metadata" color="textSecondary" isCentered>
        Start with text, your voice or a photo.{'\n'}No account, and it works offline.
      </Text>
      <Button
        label="Import a PDF"
        icon={Download}
        variant="secondary"
        size="small"
        onPress={onImport}
        style={styles.importButton}
      />
    </View>
  );
}

export function RecentDocuments() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const documents = useDocuments().slice(0, RECENT_DOCUMENT_COUNT);
  const hasScanned = useHasScanned();
  const { pickFiles, sheets } = useImport();
  const isEmpty = documents.length === 0;
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          Recent
        </Text>
        {!isEmpty && (
          <Button
            label="See all"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Tabs', { screen: 'Files' })}
            style={styles.seeAll}
          />
        )}
      </View>
      {isEmpty && !hasScanned && <LoadingState label="Looking for your PDFs" />}
      {isEmpty && hasScanned && <FirstRunHint onImport={pickFiles} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {documents.map((document) => (
          <RecentDocument key={document.id} document={document} />
        ))}
      </ScrollView>
      {sheets}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  seeAll: { paddingHorizontal: spacing.xs },
  row: { marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  document: { width: THUMBNAIL_WIDTH },
  name: { marginTop: 6, fontWeight: '600' },
  importButton: { marginTop: spacing.xs },
  hint: {
    alignItems: 'center',
    gap: 6,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.card,
  },
}));
