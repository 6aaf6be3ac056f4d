import fc from 'fast-check';

import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import { createNodeImageServices } from '../../dev/node/imageServices';
import { buildLinkedPdf } from '../../test/pages/linkedPdf';
import { buildPhotoPdf, createJpegPhoto } from '../../test/pages/photoPdf';
import { openBytes, writeBytes } from '../../test/pdf/memoryFiles';
import {
  checkPdf,
  encryptWithQpdf,
  expandPdf,
  readPageTexts,
  readQpdfJson,
  transformWithQpdf,
} from '../../test/pdf/readers';
import { QPDF_ENCRYPTIONS } from '../../test/pdf/sampleFiles';
import { convertRectToQuad } from '../core/geometry';
import { createTask } from '../core/task';
import { applyRecognition } from '../ocr/recognizeDocument';
import { compressPdf } from './compress/compressPdf';
import { withImageEncoder } from './compress/imageEncoder';
import { readForm } from './forms/readForm';
import { writeForm } from './forms/writeForm';
import { readPageHighlights } from './highlight/readHighlights';
import { writeHighlightEdits } from './highlight/writeHighlights';
import { mergePdfs } from './merge/mergePdfs';
import { organizePages } from './organize/organizePages';
import { createPageExtractor } from './organize/splitPages';
import { createSecurity } from './security/security';
import { drawSignatures } from './signature/drawSignatures';
import { traceInk } from './signature/ink';
import { readTextLayer, writeTextLayer } from './text-layer/textLayer';
import { TextShaper } from './text/shaper';
import { addWatermark } from './watermark/addWatermark';

const WORDS = ['amber', 'birch', 'cedar'];
const MERGED_WORDS = ['delta', 'ember'];
const PHOTO_WORD = 'fable';
const RECT = { x: 20, y: 20, width: 60, height: 12 };

const task = createTask();
const assetLoader = createNodeAssetLoader();
const shaper = new TextShaper(assetLoader);
const imageServices = createNodeImageServices();
afterAll(imageServices.close);

const createPages = (words) => words.map((word) => ({ word, rotation: 0 }));

let photoPdf;
beforeAll(async () => {
  const image = await createJpegPhoto(1, { width: 200, height: 150 }, 2);
  const content = `BT /F1 14 Tf 20 170 Td (${PHOTO_WORD}) Tj ET 48 0 0 36 0 0 cm /Im0 Do`;
  photoPdf = buildPhotoPdf([{ image, content }]);
});

async function appendPdf(state, bytes, words) {
  const { security } = state.pdf;
  state.pdf = await mergePdfs([state.pdf, await openBytes(bytes)], task);
  state.pdf.security = security;
  state.pages.push(...createPages(words));
}

async function editHighlights({ pdf }, type) {
  const highlights = await readPageHighlights(pdf, task);
  const edits = highlights.map((old) => ({ type, highlight: { ...old, colour: '#00C853' } }));
  await writeHighlightEdits(pdf, edits);
}

async function placePages(state, placements) {
  await organizePages(state.pdf, placements, task);
  state.pages = placements.map(({ sourceIndex, rotation }) => {
    const page = state.pages[sourceIndex];
    return { ...page, rotation: (page.rotation + rotation) % 360 };
  });
}

const listPlacements = ({ pages }) => pages.map((_, sourceIndex) => ({ sourceIndex, rotation: 0 }));

/** Each edit changes `state.pdf`, and the expected `state.pages` and `state.password` to match. */
const EDITS = {
  rotate: (state, pageIndex) =>
    placePages(
      state,
      listPlacements(state).with(pageIndex, { sourceIndex: pageIndex, rotation: 90 }),
    ),
  reverse: (state) => placePages(state, listPlacements(state).reverse()),
  async delete(state, pageIndex) {
    if (state.pages.length > 1)
      await placePages(state, listPlacements(state).toSpliced(pageIndex, 1));
  },
  merge: (state) => appendPdf(state, buildLinkedPdf(MERGED_WORDS), MERGED_WORDS),
  mergePhoto: (state) => appendPdf(state, photoPdf, [PHOTO_WORD]),
  async split(state, pageIndex) {
    state.pdf = await (await createPageExtractor(state.pdf, task))(pageIndex);
    state.pages = [state.pages[pageIndex]];
  },
  watermark({ pdf, pages }) {
    const watermark = {
      text: 'DRAFT',
      opacity: 0.3,
      rotationDeg: 0,
      pageFrom: 1,
      pageTo: pages.length,
    };
    return addWatermark(pdf, watermark, shaper, task);
  },
  highlight({ pdf }, pageIndex) {
    const quads = [convertRectToQuad(RECT)];
    const highlight = { id: 'new', pageIndex, quads, text: 'words', colour: '#FFD600' };
    return writeHighlightEdits(pdf, [{ type: 'add', highlight }]);
  },
  recolorHighlights: (state) => editHighlights(state, 'recolor'),
  removeHighlights: (state) => editHighlights(state, 'remove'),
  sign({ pdf }, pageIndex) {
    const ink = traceInk([convertRectToQuad(RECT)]);
    return drawSignatures(pdf, [{ ink, color: '#000000', pageIndex, rect: RECT }], task);
  },
  async recognize({ pdf, pages }, pageIndex) {
    const word = {
      text: 'scan',
      quad: convertRectToQuad(RECT),
      confidence: 1,
      lineIndex: 0,
      paragraphIndex: 0,
    };
    const page = { pageIndex, wordsJson: JSON.stringify([word]), uprightRotation: 90 };
    await applyRecognition(pdf, { pages: [page] }, { shouldTurnUpright: true }, task);
    pages[pageIndex].rotation = (pages[pageIndex].rotation + 90) % 360;
  },
  correct({ pdf }) {
    for (const page of pdf.getPages()) {
      const words = readTextLayer(page)?.map((word) => ({ ...word, text: 'corrected' }));
      if (words) writeTextLayer(page, words);
    }
  },
  async fill({ pdf }) {
    const fields = (await readForm(pdf, task)).fields.filter(({ type }) => type === 'text');
    await writeForm(
      pdf,
      new Map(fields.map(({ fieldName }) => [fieldName, 'Иван'])),
      assetLoader,
      task,
    );
  },
  async compress(state) {
    // The encoder's files last only until it returns, so the PDF is written first.
    await withImageEncoder(imageServices, async (encoder) => {
      await compressPdf(state.pdf, 'high', encoder, task);
      state.pdf = await openBytes(await writeBytes(state.pdf), state.password);
    });
  },
  async protect(state) {
    state.password = 'abcd';
    state.pdf.security = await createSecurity(state.password, task);
  },
  removePassword(state) {
    state.password = undefined;
    state.pdf.security = null;
  },
};

const plainPdf = buildLinkedPdf(WORDS);
const packedPdf = transformWithQpdf(plainPdf, ['--object-streams=generate', '--linearize']);
const encryptBytes = (bytes, name) =>
  encryptWithQpdf(bytes, 'user', { encryption: QPDF_ENCRYPTIONS[name] });
const INPUTS = {
  plain: { bytes: plainPdf },
  packed: { bytes: packedPdf },
  rc4: { bytes: encryptBytes(plainPdf, 'RC4-128'), password: 'user' },
  aes: { bytes: encryptBytes(packedPdf, 'AES-128'), password: 'user' },
};

function expectState(bytes, { pages, password }) {
  const options = { password };
  checkPdf(bytes, options);
  const json = readQpdfJson(bytes, options);
  const readRotation = ({ object }) => json.qpdf[1][`obj:${object}`].value['/Rotate'] ?? 0;
  expect(json.encrypt.encrypted).toBe(password !== undefined);
  expect(json.pages.map(readRotation)).toEqual(pages.map(({ rotation }) => rotation));
  expect(readPageTexts(bytes, options)).toEqual(
    pages.map(({ word }) => expect.stringContaining(word)),
  );

  const text = expandPdf(bytes, options);
  const remainingWords = new Set(pages.map(({ word }) => word));
  expect(
    new Set([...WORDS, ...MERGED_WORDS, PHOTO_WORD].filter((word) => text.includes(word))),
  ).toEqual(remainingWords);
}

test('any sequence of saved edits gives a valid file with exactly the expected pages', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(9));
  const steps = fc.array(fc.noBias(step), { minLength: 3, maxLength: 8 });
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(INPUTS)),
      steps,
      async (inputName, editSteps) => {
        const state = { ...INPUTS[inputName], pages: createPages(WORDS) };
        for (const [editName, number] of editSteps) {
          state.pdf = await openBytes(state.bytes, state.password);
          await EDITS[editName](state, number % state.pages.length);
          state.bytes = await writeBytes(state.pdf);
        }
        expectState(state.bytes, state);
      },
    ),
    { numRuns: 40 },
  );
});
