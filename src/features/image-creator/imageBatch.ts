import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '../../core/errors';
import { MAX_BATCH_IMAGE_COUNT } from '../../core/limits';
import { getEmbeddedLength } from '../../pdf/images/embeddableImage';
import type { ImageServices } from '../../services/imageServices';
import type { ScanFilter, ScanSettings } from '../../services/scanImageCalls';
import { type BatchImage, getScanSettings, isPending } from './batchImage';
import { createPhoto } from './photo';

const THUMBNAIL_SIDE_PX = 420;
const VISIBLE_IMAGE_COUNT = 15;

export interface BatchState {
  images: BatchImage[];
  isCleanupEnabled: boolean;
  /** Holds back thumbnails, so that creating the PDF has the renderer to itself. */
  isPaused: boolean;
  /** The images in view get their thumbnails first. */
  firstVisibleIndex: number;
}

interface AddedFile {
  uri: string;
  fileName?: string | null;
  fileSize?: number;
  isCameraShot?: boolean;
}

/** The images of one PDF. It owns their files, and makes their thumbnails one at a time. */
export interface ImageBatch {
  store: StoreApi<BatchState>;
  /** Returns how many of `files` were refused, and deleted, because the batch is full. */
  add(files: readonly AddedFile[]): number;
  remove(ids: readonly string[]): Promise<void>;
  move(id: string, toIndex: number): void;
  edit(id: string, edits: Partial<ScanSettings>): void;
  setFilterOfAll(filter: ScanFilter): void;
  setCleanupEnabled(isCleanupEnabled: boolean): void;
  setPaused(isPaused: boolean): void;
  setFirstVisibleIndex(firstVisibleIndex: number): void;
  /** Removes every image. */
  clear(): Promise<void>;
}

function findNextImage(state: BatchState): BatchImage | undefined {
  const { images, isCleanupEnabled, isPaused, firstVisibleIndex } = state;
  if (isPaused) return undefined;
  // One detected page is enough for the screen to offer the cleanup.
  const hasDetectedPage = images.some((image) => image.detectedCorners);
  const findWork = (candidates: BatchImage[]) =>
    candidates.find((image) => isPending(image, isCleanupEnabled)) ??
    candidates.find(
      (image) => !hasDetectedPage && !image.failure && image.detectedCorners === undefined,
    );
  // The offer does not wait for the thumbnails that are out of view.
  const visibleImages = images.slice(firstVisibleIndex, firstVisibleIndex + VISIBLE_IMAGE_COUNT);
  return findWork(visibleImages) ?? findWork(images);
}

/** Does the image's next piece of background work, and returns the fields that change. */
async function advanceImage(
  image: BatchImage,
  isCleanupEnabled: boolean,
): Promise<Partial<BatchImage>> {
  const { photo, detectedCorners } = image;
  try {
    if (detectedCorners === undefined && (isCleanupEnabled || !isPending(image, false))) {
      return { detectedCorners: await photo.detectPage() };
    }
    const settings = getScanSettings(image, isCleanupEnabled);
    const uri = await photo.renderPreview(settings, THUMBNAIL_SIDE_PX);
    return { sizeBytes: getEmbeddedLength(await photo.load()), thumbnail: { uri, settings } };
  } catch (error) {
    const isUnreadable = hasErrorCode(error, 'unreadableImage', 'fileMissing');
    return { failure: isUnreadable ? 'unreadable' : 'previewFailed' };
  }
}

export function createImageBatch(services: ImageServices): ImageBatch {
  const store = createStore<BatchState>(() => ({
    images: [],
    isCleanupEnabled: false,
    isPaused: false,
    firstVisibleIndex: 0,
  }));
  const getImages = () => store.getState().images;

  function updateImages(update: (image: BatchImage) => BatchImage) {
    store.setState({ images: getImages().map(update) });
  }

  let isProcessing = false;
  async function processNextImage() {
    const state = store.getState();
    const next = isProcessing ? undefined : findNextImage(state);
    if (!next) return;
    isProcessing = true;
    const changes = await advanceImage(next, state.isCleanupEnabled);
    isProcessing = false;
    updateImages((image) => (image.id === next.id ? { ...image, ...changes } : image));
  }
  store.subscribe(() => void processNextImage());

  function applyEdits(image: BatchImage, edits: Partial<ScanSettings>): BatchImage {
    const failure = image.failure === 'unreadable' ? image.failure : undefined;
    return { ...image, failure, edits: { ...image.edits, ...edits } };
  }

  async function remove(ids: readonly string[]) {
    const removedImages = getImages().filter(({ id }) => ids.includes(id));
    store.setState({ images: getImages().filter(({ id }) => !ids.includes(id)) });
    await Promise.all(removedImages.map(({ photo }) => photo.dispose()));
  }

  return {
    store,
    remove,
    add(files) {
      const addedImages = files.map(({ uri, fileName, fileSize = 0, isCameraShot }) => ({
        id: createUuid(),
        photo: createPhoto(uri, services),
        fileName,
        isCameraShot,
        sizeBytes: fileSize,
        edits: {},
      }));
      const refusedImages = addedImages.splice(MAX_BATCH_IMAGE_COUNT - getImages().length);
      store.setState({ images: [...getImages(), ...addedImages] });
      for (const { photo } of refusedImages) void photo.dispose();
      return refusedImages.length;
    },
    move(id, toIndex) {
      const images = getImages().filter((image) => image.id !== id);
      images.splice(toIndex, 0, ...getImages().filter((image) => image.id === id));
      store.setState({ images });
    },
    edit: (id, edits) =>
      updateImages((image) => (image.id === id ? applyEdits(image, edits) : image)),
    setFilterOfAll: (filter) => updateImages((image) => applyEdits(image, { filter })),
    setCleanupEnabled: (isCleanupEnabled) => store.setState({ isCleanupEnabled }),
    setPaused: (isPaused) => store.setState({ isPaused }),
    setFirstVisibleIndex: (firstVisibleIndex) => store.setState({ firstVisibleIndex }),
    clear: () => remove(getImages().map(({ id }) => id)),
  };
}
