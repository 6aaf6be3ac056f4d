import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../documents/hooks';
import { type Document, getRevision, isDamaged } from '../documents/model';
import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';

const HEIGHT_TO_WIDTH_RATIO = 1.38;
const MAX_ICON_SIZE = 32;

/** Undefined until the thumbnail is ready, and for a document that cannot have one. */
function useThumbnailUri(document: Document): string | undefined {
  const { thumbnails } = useLibrary();
  const [loaded, setLoaded] = useState<{ key: string; uri: string }>();
  const key = `${document.id}-${getRevision(document)}`;
  const canRender = !document.isProtected && !isDamaged(document);

  useEffect(() => {
    if (!canRender) return undefined;
    const controller = new AbortController();
    thumbnails.load(document, controller.signal).then(
      (uri) => !controller.signal.aborted && setLoaded({ key, uri }),
      // The placeholder stays, and opening the document explains the failure.
      () => undefined,
    );
    return () => controller.abort();
  }, [thumbnails, document, key, canRender]);

  if (!canRender) return undefined;
  return loaded?.key === key ? loaded.uri : thumbnails.peek(document);
}

interface DocumentThumbnailProps {
  document: Document;
  width: number;
}

/** The first page of `document`, or a lock if it is protected. Hidden from screen readers. */
export function DocumentThumbnail({ document, width }: DocumentThumbnailProps) {
  const styles = useStyles();
  const uri = useThumbnailUri(document);
  const size = { width, height: Math.round(width * HEIGHT_TO_WIDTH_RATIO) };
  const iconSize = Math.min(MAX_ICON_SIZE, Math.round(width * 0.45));

  if (document.isProtected) {
    return (
      <View aria-hidden style={[styles.frame, styles.locked, size]}>
        <Icon icon={Lock} color="primary" size={iconSize} />
      </View>
    );
  }
  return (
    <View aria-hidden aria-busy={!uri && !isDamaged(document)} style={[styles.frame, size]}>
      <Icon icon={isDamaged(document) ? FileX : FileText} color="borderStrong" size={iconSize} />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          // A copy in the image library's disk cache would outlive protection and deletion.
          cachePolicy="memory"
          contentFit="cover"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.page,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
  locked: { borderColor: colors.primaryMuted, backgroundColor: colors.primaryMuted },
}));
