import { clamp, mapQuad } from '../../../src/core/geometry';
import { findScanEnds } from '../../../src/pdf/images/jpeg';
import { createMemorySource } from '../../../src/services/fileSystem';
import {
  changesPixels,
  type RenderScanParams,
  type ScanImageCalls,
} from '../../../src/services/scanImageCalls';
import type { ImageHandlers, RgbaImage, WorkerContext } from '../handlerTypes';
import { runImaging } from '../imaging/imaging';
import { convertPixelsToMat } from '../imaging/operations';
import { cleanPhoto } from './cleanPhoto';
import { DETECTION_SIDE_PX, detectPage } from './detectPage';
import { encodeOpaquePng, fillTransparency } from './opaqueImage';
import { verifyPng } from './verifyPng';

/** A 12 MP photo in full: over 300 dpi for an A4 page that fills it. */
const MAX_PHOTO_SIDE_PX = 4096;
/** The filters need legible print to work on, even for a thumbnail. */
const MIN_PHOTO_SIDE_PX = 1000;
const JPEG_QUALITY = 0.85;

async function readPhoto(uri: string, context: WorkerContext, maxSidePx?: number) {
  const photo = await context.decodeImage(await context.readFile(uri), maxSidePx);
  fillTransparency(photo);
  return photo;
}

async function renderPixels(
  { uri, settings, maxSidePx }: RenderScanParams,
  context: WorkerContext,
): Promise<RgbaImage> {
  if (!changesPixels(settings) && settings.rotation === 0) {
    return readPhoto(uri, context, maxSidePx);
  }
  const limitPx = maxSidePx ?? Infinity;
  const photoSidePx = clamp(2 * limitPx, MIN_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX);
  const photo = await readPhoto(uri, context, photoSidePx);
  return runImaging((imaging) => cleanPhoto(imaging, photo, settings, limitPx));
}

export const scanHandlers: ImageHandlers<ScanImageCalls> = {
  async detectPage({ uri }, context) {
    const photo = await readPhoto(uri, context, DETECTION_SIDE_PX);
    const corners = await runImaging((imaging) =>
      detectPage(imaging, convertPixelsToMat(imaging, photo)),
    );
    return corners && mapQuad(corners, ({ x, y }) => ({ x: x / photo.width, y: y / photo.height }));
  },
  async findJpegScanEnds({ uri }, context) {
    const buffer = await context.readFileDirectly(uri);
    return buffer && findScanEnds(createMemorySource(new Uint8Array(buffer)));
  },
  async renderScan(params, context) {
    const image = await renderPixels(params, context);
    return params.format === 'png'
      ? encodeOpaquePng(image, params.settings.filter === 'blackAndWhite')
      : context.encodeImage(image, 'jpeg', JPEG_QUALITY);
  },
  async verifyPng({ uri }, context) {
    verifyPng(await context.readFile(uri));
  },
};
