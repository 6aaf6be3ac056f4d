import { getImageDataUri } from '../../core/encodedImage';
import { AppError } from '../../core/errors';
import type { Quad } from '../../core/geometry';
import type { EmbeddableImage } from '../../pdf/images/embeddableImage';
import { createImageConverter } from '../../pdf/images/imageConverter';
import type { ImageServices } from '../../services/imageServices';
import type { CallOptions } from '../../services/renderer';
import { type ScanSettings, UNCHANGED_SETTINGS } from '../../services/scanImageCalls';

const WORKING_COPY_SIDE_PX = 1600;

/** A picked or captured file and what is derived from it. Each result is computed once. */
export interface Photo {
  readonly uri: string;
  /** The photo at full size. Fails with `unreadableImage`, as do the other methods. */
  load(): Promise<EmbeddableImage>;
  /** An upright copy of screen size, so that the full photo is decoded only once. */
  getWorkingCopy(): Promise<EmbeddableImage>;
  detectPage(): Promise<Quad | null>;
  /** Resolves to a data URI. */
  renderPreview(settings: ScanSettings, maxSidePx: number, options?: CallOptions): Promise<string>;
  /** Deletes the file at `uri` and its copies, after the work in progress. */
  dispose(): Promise<void>;
}

export function createPhoto(uri: string, services: ImageServices): Photo {
  const { fileSystem, renderer } = services;
  const converter = createImageConverter(services);
  const results: Promise<unknown>[] = [];
  let isDisposed = false;

  /** A failure is not kept, since a full disk or a restarting renderer can recover. */
  function memoize<Result>(compute: () => Promise<Result>): () => Promise<Result> {
    let result: Promise<Result> | undefined;
    return () => {
      if (isDisposed) return Promise.reject(new AppError('cancelled', `uri ${uri} is disposed`));
      if (result) return result;
      result = compute();
      results.push(result.catch(() => (result = undefined)));
      return result;
    };
  }

  const load = memoize(() => converter.load(uri));
  const getWorkingCopy = memoize(async () =>
    converter.renderScan({
      uri: (await load()).uri,
      settings: UNCHANGED_SETTINGS,
      format: 'jpeg',
      maxSidePx: WORKING_COPY_SIDE_PX,
    }),
  );

  return {
    uri,
    load,
    getWorkingCopy,
    detectPage: memoize(async () =>
      renderer.call('detectPage', { uri: (await getWorkingCopy()).uri }),
    ),
    async renderPreview(settings, maxSidePx, options) {
      const params = { uri: (await getWorkingCopy()).uri, settings, maxSidePx };
      return getImageDataUri(
        await renderer.call('renderScan', { ...params, format: 'jpeg' }, options),
      );
    },
    async dispose() {
      isDisposed = true;
      await Promise.all(results);
      await Promise.all([converter.deleteFiles(), fileSystem.delete(uri)]);
    },
  };
}
