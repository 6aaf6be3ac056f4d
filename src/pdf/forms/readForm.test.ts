import { buildFormPdf, formatButtonAppearances } from '../../../test/forms/fixtures';
import { buildRawPdf, buildTextPdf, formatRawStream } from '../../../test/pdf/fixtures';
import { openBytes } from '../../../test/pdf/memoryFiles';
import { createTask } from '../../core/task';
import { readForm } from './readForm';
import { FieldFlag } from './widgets';

const RECT = '/Rect [100 700 300 720]';

async function readBytes(bytes) {
  return readForm(await openBytes(bytes), createTask());
}

async function readOneField(entries, kids) {
  const source = kids
    ? { entries: `/T (a) ${entries}`, kids: kids.map((kid) => `${RECT} ${kid}`) }
    : { entries: `/T (a) ${RECT} ${entries}` };
  const { fields } = await readBytes(buildFormPdf([source]));
  return fields[0];
}

/** Object 4 is the page's only annotation. */
function buildWidgetPdf(...objects) {
  return buildRawPdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Annots [4 0 R] >>',
    ...objects,
  ]);
}

test('a PDF without a form has no fields', async () => {
  expect(await readBytes(buildTextPdf(['Letter']))).toMatchObject({ fields: [], isXfaOnly: false });
});

test('XFA data without widgets is an XFA-only form', async () => {
  expect((await readBytes(buildFormPdf([], { formEntries: '/XFA 5 0 R' }))).isXfaOnly).toBe(true);
});

test('a calculation order is reported', async () => {
  const bytes = buildFormPdf([{ entries: `/T (a) /FT /Tx ${RECT}` }], {
    formEntries: '/CO [7 0 R]',
  });

  expect((await readBytes(bytes)).hasCalculations).toBe(true);
});

test('type, flags, length and value are inherited', async () => {
  const field = await readOneField(`/FT /Tx /Ff ${FieldFlag.comb} /MaxLen 4 /V (12)`, ['/T (b)']);

  expect(field).toMatchObject({ fieldName: 'a.b', isComb: true, maxLength: 4, value: '12' });
});

test('the location is in displayed coordinates on a rotated, cropped page', async () => {
  const pageEntries = '/Rotate 90 /CropBox [50 100 550 800]';
  const bytes = buildFormPdf([{ entries: '/T (a) /FT /Tx /Rect [300 720 100 700]' }], {
    pageEntries,
  });

  const { fields } = await readBytes(bytes);

  expect(fields[0].location.rect).toEqual({ x: 600, y: 50, width: 20, height: 200 });
});

test.each([
  ['hidden field', '/FT /Tx /F 2'],
  ['print-only field', '/FT /Tx /F 36'],
  ['push button', `/FT /Btn /Ff ${FieldFlag.pushButton}`],
  ['digital signature field', '/FT /Sig'],
  ['list without options', '/FT /Ch'],
])('a %s is left out', async (_kind, entries) => {
  expect(await readOneField(entries)).toBeUndefined();
});

test('a field outside the CropBox is left out', async () => {
  const source = { entries: `/T (a) /FT /Tx ${RECT}` };

  const { fields } = await readBytes(
    buildFormPdf([source], { pageEntries: '/CropBox [0 0 595 400]' }),
  );

  expect(fields).toEqual([]);
});

test('a field is listed if any of its widgets is visible', async () => {
  expect(await readOneField('/FT /Tx', ['/F 2', ''])).toMatchObject({ fieldName: 'a' });
});

test('carriage returns are read as line feeds', async () => {
  expect((await readOneField('/FT /Tx /V (a\\rb\\r\\nc)')).value).toBe('a\nb\nc');
});

test.each([
  ['AFNumber_Format(2, 0, 0, 0, "", true);', { isNumeric: true }],
  ['AFDate_FormatEx("dd.mm.yy");', { isNumeric: false, datePattern: 'dd.mm.yy' }],
])('the format script %s describes the input', async (script, expectedProperties) => {
  expect(await readOneField(`/FT /Tx /AA << /F << /JS (${script}) >> >>`)).toMatchObject(
    expectedProperties,
  );
});

test('a value can be a stream', async () => {
  const widget = `<< /Subtype /Widget /T (a) /FT /Tx ${RECT} /V 5 0 R >>`;

  const { fields } = await readBytes(buildWidgetPdf(widget, formatRawStream('Long text')));

  expect(fields[0].value).toBe('Long text');
});

test('fields of different types stay separate under one name', async () => {
  const sources = ['Tx', 'Btn'].map((type) => ({ entries: `/T (a) /FT /${type} ${RECT}` }));

  const { fields } = await readBytes(buildFormPdf(sources));

  expect(fields.map(({ type }) => type)).toEqual(['text', 'checkbox']);
});

test('a cycle of parents ends', async () => {
  const widget = `<< /Subtype /Widget /T (a) /FT /Tx ${RECT} /Parent 5 0 R >>`;

  const { fields } = await readBytes(buildWidgetPdf(widget, '<< /T (b) /Parent 4 0 R >>'));

  expect(fields.map(({ fieldName }) => fieldName)).toEqual(['b.a']);
});

test('displayed text stored as the value selects its option', async () => {
  const field = await readOneField('/FT /Ch /Opt [[(FR) (France)] (Other)] /V (France)');

  expect(field.value).toEqual(['FR']);
});

test('a checkbox without a value takes the state that it shows', async () => {
  expect((await readOneField(`/FT /Btn /AS /On ${formatButtonAppearances('On')}`)).value).toBe(
    true,
  );
});

test('checkboxes of one field with different on-states are a choice', async () => {
  const field = await readOneField('/FT /Btn /V /No', ['Yes', 'No'].map(formatButtonAppearances));

  expect(field).toMatchObject({ control: 'radio', value: ['No'] });
});

test('numbered radio buttons take their labels from /Opt', async () => {
  const entries = `/FT /Btn /Ff ${FieldFlag.radio} /Opt [(Cash) (Card)]`;

  const { options } = await readOneField(entries, ['0', '1'].map(formatButtonAppearances));

  expect(options.map(({ label }) => label)).toEqual(['Cash', 'Card']);
});
