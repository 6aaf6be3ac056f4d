import fc from 'fast-check';

import { buildLinkedPdf, buildTwoPagePdf } from '../../../test/pages/linkedPdf';
import { decodeText, readStructure } from '../../../test/pages/structure';
import { buildTextPdf } from '../../../test/pdf/fixtures';
import { openBytes, writeBytes } from '../../../test/pdf/memoryFiles';
import { checkPdf, readPageTexts, renderPage } from '../../../test/pdf/readers';
import { createTask } from '../../core/task';
import { mergePdfs } from './mergePdfs';

async function mergeBytes(inputs) {
  const pdfs = await Promise.all(inputs.map((bytes) => openBytes(bytes)));
  return writeBytes(await mergePdfs(pdfs, createTask()));
}

/** Returns a form with one text field for each of `fieldEntries`. */
function buildForm(fieldEntries, formEntries = '') {
  const refs = fieldEntries.map((_, index) => `${index + 5} 0 R`).join(' ');
  return buildTwoPagePdf(
    `/AcroForm << /Fields [${refs}] ${formEntries} >>`,
    [`/Annots [${refs}]`, ''],
    fieldEntries.map((entries) => `<< /Subtype /Widget /FT /Tx /Rect [0 0 9 9] ${entries} >>`),
  );
}

describe('merging two files that use the same field and destination names', () => {
  const inputs = [buildLinkedPdf(['Alpha', 'Bravo']), buildLinkedPdf(['Charlie', 'Delta', 'Echo'])];
  let output;
  let structure;
  beforeAll(async () => {
    output = await mergeBytes(inputs);
    structure = readStructure(output);
  });

  test('has the pages in order', () => {
    checkPdf(output);
    expect(readPageTexts(output)).toEqual(['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo']);
  });

  test('keeps every value in a field of its own', () => {
    expect(structure.fields.map(({ name, value }) => [name, value])).toEqual([
      ['field0', 'Alpha value'],
      ['field1', 'Bravo value'],
      ['field0_2', 'Charlie value'],
      ['field1_2', 'Delta value'],
      ['field2', 'Echo value'],
    ]);
  });

  test('leads every link to its own page', () => {
    expect(structure.linkTargets).toEqual([[1], [0], [3], [4], [2]]);
  });

  test('leads every bookmark to its own page', () => {
    expect(structure.bookmarks.map(({ pageIndex }) => pageIndex)).toEqual([0, 1, 2, 3, 4]);
  });

  test("keeps both files' named destinations", () => {
    const names = structure.resolve(structure.catalog['/Names']['/Dests'])['/Names'];
    expect(names).toEqual(expect.arrayContaining(['u:page0', 'u:page0_2', 'u:Echo']));
  });

  test('keeps hidden layers hidden and visible layers visible', () => {
    expect(renderPage(output, 2).getPixel(100, 160)).toEqual([255, 255, 255]);
    expect(renderPage(output, 3).data).toEqual(renderPage(inputs[1], 1).data);
  });

  test('keeps both attachments', () => {
    expect(structure.attachmentNames).toEqual(['notes.txt', 'notes.txt_2']);
  });

  test('keeps the page labels', () => {
    expect(structure.labels).toEqual(['/r 1', '/r 2', '/r 1', '/r 2', '/r 3']);
  });

  test('gives each tagged page a key of its own', () => {
    expect(structure.pages.map((page) => page['/StructParents'])).toEqual([0, 1, 2, 3, 4]);
  });
});

test('fields of different files never share a name', async () => {
  const names = fc.uniqueArray(fc.constantFrom('a', 'a_2', 'a_3', 'b.c', 'b.d'), { minLength: 1 });
  const property = fc.asyncProperty(
    fc.array(names, { minLength: 2, maxLength: 4 }),
    async (forms) => {
      const output = await mergeBytes(
        forms.map((form) => buildForm(form.map((name) => `/T (${name})`))),
      );
      const mergedNames = new Set(readStructure(output).fields.map(({ name }) => name));
      expect(mergedNames.size).toBe(forms.flat().length);
    },
  );
  await fc.assert(property, { numRuns: 20 });
});

test('scripts and actions follow a renamed field', async () => {
  const script = 'AFSimple_Calculate\\("SUM", "net, tax"\\); getField\\("net"\\).value = "net"';
  const form = buildForm([
    '/T (net) /A << /S /ResetForm /Fields [(net)] >>',
    `/T (tax) /A << /S /JavaScript /JS (${script}) >>`,
  ]);
  const { pages, resolve } = readStructure(await mergeBytes([form, form]));
  const [reset, calculation] = pages[2]['/Annots'].map((ref) => resolve(ref)['/A']);
  expect(reset['/Fields']).toEqual(['u:net_2']);
  expect(decodeText(calculation['/JS'])).toBe(
    'AFSimple_Calculate("SUM", "net_2, tax_2"); getField("net_2").value = "net"',
  );
});

test('each field keeps its font when two forms use one name for different fonts', async () => {
  const buildFormWithFont = (font) =>
    buildForm(['/T (a)'], `/DA (/F1 9 Tf) /DR << /Font << /F1 << /BaseFont /${font} >> >> >>`);
  const { catalog, resolve } = readStructure(
    await mergeBytes(['Courier', 'Symbol'].map(buildFormWithFont)),
  );
  const form = resolve(catalog['/AcroForm']);
  const findFont = (field) => form['/DR']['/Font'][resolve(field)['/DA'].match(/\/\S+/)[0]];
  expect(form['/Fields'].map((field) => findFont(field)['/BaseFont'])).toEqual([
    '/Courier',
    '/Symbol',
  ]);
});

test('a broken link does not start leading into another file', async () => {
  const link = '<< /Subtype /Link /Rect [0 0 9 9] /Dest (page0) >>';
  const input = buildTwoPagePdf('', ['/Annots [5 0 R]', ''], [link]);
  const { pages, resolve } = readStructure(await mergeBytes([input, buildLinkedPdf(['Alpha'])]));
  expect(resolve(pages[0]['/Annots'][0])).not.toHaveProperty('/Dest');
});

test('refuses a result with too many pages', async () => {
  const input = buildTextPdf(Array(2501).fill(''));
  await expect(mergeBytes([input, input])).rejects.toMatchObject({ code: 'tooManyPages' });
});
