import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { createTestLibrary } from '../../../test/documents/testLibrary';
import { buildContentPdf } from '../../../test/pdf/fixtures';
import { createTask } from '../../core/task';
import { exportPageImages } from './pageImages';

const PAGE_COLORS = ['1 0 0', '0 1 0', ...Array(8).fill('0 0 1')];

async function exportPages(pageIndexes, format, mediaBox = '0 0 72 144') {
  const { library, renderer, fileSystem, addPdf, listFileNames } = await createTestLibrary();
  const contents = PAGE_COLORS.map((rgb) => `${rgb} rg ${mediaBox} re f`);
  const document = await addPdf('Plan', buildContentPdf(contents, `/MediaBox [${mediaBox}]`));
  const renderedDocument = await renderer.openDocument(library.getUri(document));
  const request = { renderedDocument, documentName: document.name, pageIndexes, format };
  const { uri, type } = await exportPageImages(fileSystem, request, createTask());
  await renderedDocument.close();
  return { type, bytes: await fileSystem.readBytes(uri), fileNames: listFileNames('temporary') };
}

async function describeImage(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  const { channels } = await sharp(bytes).stats();
  return {
    format,
    width,
    height,
    rgb: channels.slice(0, 3).map(({ mean }) => Math.round(mean / 255)),
  };
}

test.each([
  ['png', 'Plan - page 02.png'],
  ['jpeg', 'Plan - page 02.jpg'],
])('exports one page as a %s image at 200 dpi', async (format, expectedFileName) => {
  const { type, bytes, fileNames } = await exportPages([1], format);
  expect({ type, fileNames }).toEqual({ type: format, fileNames: [expectedFileName] });
  expect(await describeImage(bytes)).toEqual({ format, width: 200, height: 400, rgb: [0, 1, 0] });
});

test('exports several pages as one ZIP file and leaves nothing else', async () => {
  const { type, bytes, fileNames } = await exportPages([0, 9], 'png');
  expect({ type, fileNames }).toEqual({ type: 'zip', fileNames: ['Plan.zip'] });
  const entries = unzipSync(bytes);
  expect(Object.keys(entries)).toEqual(['Plan - page 01.png', 'Plan - page 10.png']);
  const images = await Promise.all(Object.values(entries).map(describeImage));
  expect(images.map(({ rgb }) => rgb)).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ]);
});

test('limits the longer side of a very large page', async () => {
  const { bytes } = await exportPages([0], 'jpeg', '0 0 1000 10000');
  expect(await describeImage(bytes)).toMatchObject({ width: 330, height: 3300 });
});
