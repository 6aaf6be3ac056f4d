import { useEffect, useRef, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { LoadingState } from '../components/EmptyState';
import { MAX_ZOOM, PAGE_MARGIN } from '../components/page-list/pageLayout';
import { ZoomButtons } from '../components/page-list/ZoomButtons';
import { showToast } from '../components/Toast';
import { AppError } from '../core/errors';
import { clamp } from '../core/geometry';
import type { PdfViewProps } from '../services/pdfView';
import { createThemedStyles } from '../theme';

const FIT_WIDTH = 0;
const SCALE_EPSILON = 0.001;
const OPENABLE_LINK = /^(https?|mailto|tel):/i;

/**
 * The library's JavaScript strips `file://` and decodes the rest. Its iOS code decodes that path
 * again. Its Android code takes a colon in a path for the end of a scheme, so it gets the whole URI.
 */
function getSourceUri(uri: string): string {
  return Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : encodeURIComponent(uri);
}

function convertError({ message }: Error): AppError {
  const isPasswordError = message.startsWith('Password required');
  return new AppError(isPasswordError ? 'incorrectPassword' : 'damagedPdf', message);
}

function openLink(url: string): void {
  if (!OPENABLE_LINK.test(url)) return;
  Linking.openURL(url).catch(() => showToast('No app can open this link', 'error'));
}

/** A native view that opens at `pageIndex`, which must not change afterwards. */
function NativePdfView({
  uri,
  password,
  pageIndex,
  hidesZoomButtons,
  onPageChange,
  onTap,
  onError,
}: PdfViewProps) {
  const styles = useStyles();
  // At every change of its size, the iOS view applies its first props again, which would reset the
  // page and the zoom. So it starts with the library's defaults and is configured once it has loaded.
  const [isConfigured, setIsConfigured] = useState(Platform.OS !== 'ios');
  // Any change of props reloads the document, which iOS then shows at `page`. So only the zoom
  // buttons set these two, and always together.
  const [{ page, scale }, setPosition] = useState({ page: pageIndex + 1, scale: 1 });
  const configuration = { page, fitPolicy: FIT_WIDTH, maxScale: MAX_ZOOM } as const;
  const shownPageNumber = useRef(page);
  const [shownZoom, setShownZoom] = useState(1);

  function zoomBy(factor: number) {
    const zoom = clamp(shownZoom * factor, 1, MAX_ZOOM);
    // After a pinch, `scale` may already have this value, and an unchanged prop is not sent.
    const newScale = zoom === scale ? zoom + SCALE_EPSILON : zoom;
    setPosition({ page: shownPageNumber.current, scale: newScale });
    setShownZoom(zoom);
  }

  function reportPage(pageNumber: number) {
    if (!isConfigured) return;
    shownPageNumber.current = pageNumber;
    onPageChange(pageNumber - 1);
  }

  return (
    <View style={styles.view}>
      <Pdf
        {...(isConfigured && configuration)}
        source={{ uri: getSourceUri(uri) }}
        password={password}
        scale={scale}
        spacing={PAGE_MARGIN}
        trustAllCerts={false}
        style={[styles.view, !isConfigured && styles.hidden]}
        renderActivityIndicator={() => <LoadingState label="Opening PDF" />}
        onLoadComplete={() => setIsConfigured(true)}
        onPageChanged={reportPage}
        onScaleChanged={(zoom) => isConfigured && setShownZoom(zoom)}
        onPageSingleTap={() => onTap()}
        onPressLink={openLink}
        onError={(error) => onError(convertError(error))}
      />
      {isConfigured && !hidesZoomButtons && <ZoomButtons zoom={shownZoom} onZoom={zoomBy} />}
    </View>
  );
}

export function DevicePdfView({ pageIndex, onPageChange, ...props }: PdfViewProps) {
  const shownPageIndex = useRef(pageIndex);
  const [start, setStart] = useState({ pageIndex, key: 0 });

  // A jump mounts a new view. Android's view reloads on any change of props, and on returning
  // from another screen it restores its old offset over a page that was set in the meantime.
  useEffect(() => {
    if (pageIndex !== shownPageIndex.current) setStart(({ key }) => ({ pageIndex, key: key + 1 }));
    shownPageIndex.current = pageIndex;
  }, [pageIndex]);

  return (
    <NativePdfView
      key={start.key}
      {...props}
      pageIndex={start.pageIndex}
      onPageChange={(newPageIndex) => {
        shownPageIndex.current = newPageIndex;
        onPageChange(newPageIndex);
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  view: { flex: 1, backgroundColor: colors.viewerBackground },
  hidden: { opacity: 0 },
}));
