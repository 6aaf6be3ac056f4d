import type { Quad } from '../../core/geometry';
import { type ScanSettings, UNCHANGED_SETTINGS } from '../../services/scanImageCalls';
import type { Photo } from './photo';

export interface BatchImage {
  id: string;
  photo: Photo;
  /** The name in the photo library, if the picker gave one. */
  fileName?: string | null;
  /** The batch holds the only copy of a camera shot. */
  isCameraShot?: boolean;
  /** What the user changed in the page editor. It takes precedence over the automatic cleanup. */
  edits: Partial<ScanSettings>;
  /** What the photo takes in a PDF, or the size that the picker gave until it has been read. */
  sizeBytes: number;
  /** Undefined until detection has run; null if it found no page. */
  detectedCorners?: Quad | null;
  thumbnail?: { uri: string; settings: ScanSettings };
  /** With `previewFailed` the photo can still become a page. */
  failure?: 'unreadable' | 'previewFailed';
}

export function getScanSettings(
  { detectedCorners, edits }: Pick<BatchImage, 'detectedCorners' | 'edits'>,
  isCleanupEnabled: boolean,
): ScanSettings {
  const cleanup: Partial<ScanSettings> =
    isCleanupEnabled && detectedCorners ? { corners: detectedCorners, filter: 'color' } : {};
  return { ...UNCHANGED_SETTINGS, ...cleanup, ...edits };
}

export function isReadable({ failure }: BatchImage): boolean {
  return failure !== 'unreadable';
}

/** True while the image's thumbnail does not show the page that it will become. */
export function isPending(image: BatchImage, isCleanupEnabled: boolean): boolean {
  if (image.failure) return false;
  if (!image.thumbnail || (isCleanupEnabled && image.detectedCorners === undefined)) return true;
  const { corners, rotation, filter } = getScanSettings(image, isCleanupEnabled);
  const shown = image.thumbnail.settings;
  return shown.corners !== corners || shown.rotation !== rotation || shown.filter !== filter;
}
