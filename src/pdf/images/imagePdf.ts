import { PDFHexString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { AppError } from '../../core/errors';
import { MAX_BATCH_IMAGE_COUNT } from '../../core/limits';
import { type FileSystem, withSource } from '../../services/fileSystem';
import { formatMatrix, type Matrix, multiplyMatrices } from '../matrix';
import { setEntries } from '../objects';
import { createPdf, type PdfFile } from '../pdfFile';
import { DeferredStream } from '../streams';
import { readRange } from './binary';
import { type EmbeddableImage, getUprightSize } from './embeddableImage';
import { type ImagePageSize, layOutImagePage } from './pageLayout';
import type { Orientation } from './tiff';

export interface ImagePdfOptions {
  title: string;
  pageSize: ImagePageSize;
  fileSystem: FileSystem;
}

/** Each matrix maps the unit square onto itself and turns the stored image upright. */
const ORIENTATION_MATRICES: Record<Orientation, Matrix> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};
const DEVICE_COLOR_SPACES = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };
const INVERTED_CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];
const PNG_PREDICTOR = 15;

/** Returns a function that gives an image's color space. Equal ICC profiles are stored once. */
function createColorSpaceResolver(context: PDFContext) {
  const profiles: { bytes: Uint8Array; ref: PDFRef }[] = [];

  function registerProfile(bytes: Uint8Array, entries: { N: number; Filter?: string }): PDFRef {
    const known = profiles.find((profile) => equalBytes(profile.bytes, bytes));
    if (known) return known.ref;
    const ref = context.register(context.stream(bytes, entries));
    profiles.push({ bytes, ref });
    return ref;
  }

  return (image: EmbeddableImage) => {
    if (image.format === 'jpeg') {
      const { iccProfile, componentCount } = image;
      return iccProfile
        ? ['ICCBased', registerProfile(iccProfile, { N: componentCount })]
        : DEVICE_COLOR_SPACES[componentCount];
    }
    const { compressedIccProfile: profile, palette } = image;
    const channelCount = palette ? 3 : image.componentCount;
    const base = profile
      ? ['ICCBased', registerProfile(profile, { N: channelCount, Filter: 'FlateDecode' })]
      : DEVICE_COLOR_SPACES[channelCount];
    if (!palette) return base;
    return ['Indexed', base, palette.length / 3 - 1, context.register(context.stream(palette))];
  };
}

function getEncodingEntries(image: EmbeddableImage) {
  if (image.format === 'jpeg') {
    const decode = image.isInverted ? INVERTED_CMYK_DECODE : undefined;
    return { Filter: 'DCTDecode', BitsPerComponent: 8, Decode: decode };
  }
  return {
    Filter: 'FlateDecode',
    BitsPerComponent: image.bitDepth,
    DecodeParms: {
      Predictor: PNG_PREDICTOR,
      Colors: image.componentCount,
      BitsPerComponent: image.bitDepth,
      Columns: image.widthPx,
    },
  };
}

function readImageData(fileSystem: FileSystem, { uri, ranges }: EmbeddableImage) {
  return withSource(fileSystem, uri, async (source) =>
    concatBytes(...ranges.map((range) => readRange(source, range))),
  );
}

/** Makes one page per image. The files are read, one at a time, only when the PDF is written. */
export function createImagePdf(
  images: readonly EmbeddableImage[],
  { title, pageSize, fileSystem }: ImagePdfOptions,
): PdfFile {
  if (images.length === 0) throw new AppError('noPagesLeft', 'images is empty');
  if (images.length > MAX_BATCH_IMAGE_COUNT) {
    throw new AppError('tooManyImages', `${images.length} images exceed ${MAX_BATCH_IMAGE_COUNT}`);
  }
  const pdf = createPdf();
  const { context } = pdf;
  const resolveColorSpace = createColorSpaceResolver(context);
  setEntries(pdf.getInfo(), { Title: PDFHexString.fromText(title) });

  for (const image of images) {
    const dict = context.obj({
      Type: 'XObject',
      Subtype: 'Image',
      Width: image.widthPx,
      Height: image.heightPx,
      ColorSpace: resolveColorSpace(image),
      ...getEncodingEntries(image),
    });
    const stream = new DeferredStream(dict, () => readImageData(fileSystem, image));
    const { size, imageRect } = layOutImagePage(getUprightSize(image), pageSize);
    const { x, y, width, height } = imageRect;
    const placement: Matrix = [width, 0, 0, height, x, y];
    const matrix = multiplyMatrices(ORIENTATION_MATRICES[image.orientation], placement);
    setEntries(pdf.addPage(size).dict, {
      Resources: { XObject: { Image: context.register(stream) } },
      Contents: context.register(context.stream(`q ${formatMatrix(matrix)} cm /Image Do Q`)),
    });
  }
  return pdf;
}
