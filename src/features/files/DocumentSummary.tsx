import ScanText from 'lucide-react-native/icons/scan-text';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createSnippet, type SearchResult } from '../../documents/content/search';
import { isDamaged } from '../../documents/model';
import { createThemedStyles, radii, spacing } from '../../theme';
import { hasTextBadge, listDetails } from './describeDocument';

const THUMBNAIL_WIDTH = 44;
/** In points at the default text size. A narrower row has no room for the badge's word. */
const MIN_WIDTH_FOR_BADGE_LABEL = 360;

function TextBadge() {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.badge}>
      <Icon icon={ScanText} color="primary" size={14} />
      {width / fontScale >= MIN_WIDTH_FOR_BADGE_LABEL && (
        <Text variant="caption" color="primary">
          Text
        </Text>
      )}
    </View>
  );
}

function MatchSnippet({ pageText, query }: { pageText: string; query: string }) {
  const styles = useStyles();
  const snippet = useMemo(() => createSnippet(pageText, query), [pageText, query]);
  if (!snippet) return null;
  return (
    <Text variant="metadata" color="textSecondary" numberOfLines={2}>
      {snippet.before}
      <Text variant="metadata" style={styles.match}>
        {snippet.match}
      </Text>
      {snippet.after}
    </Text>
  );
}

/** The thumbnail, name and details of one row, or the text that matches `query`. */
export function DocumentSummary({ document, pageMatch, query }: SearchResult & { query: string }) {
  const styles = useStyles();
  const details = listDetails(document);
  return (
    <>
      <DocumentThumbnail document={document} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {document.name}
          </Text>
          {pageMatch && (
            <Text variant="caption" color="primary">
              Page {pageMatch.pageIndex + 1}
            </Text>
          )}
        </View>
        {pageMatch ? (
          <MatchSnippet pageText={pageMatch.pageText} query={query} />
        ) : (
          <Text variant="metadata" color={isDamaged(document) ? 'dangerText' : 'textSecondary'}>
            {details.join(' · ')}
          </Text>
        )}
      </View>
      {!pageMatch && hasTextBadge(document) && <TextBadge />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { flex: 1, gap: 2 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    marginLeft: -spacing.sm,
    paddingHorizontal: 6,
    borderRadius: radii.page + 1,
    backgroundColor: colors.primaryMuted,
  },
  match: { fontWeight: '700', backgroundColor: colors.warningMuted },
}));
