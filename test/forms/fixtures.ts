import { buildRawPdf, formatRawStream } from '../pdf/fixtures';

/** A field with `kids` has one widget for each; otherwise the field is its own widget. */
export interface FieldSource {
  entries: string;
  kids?: string[];
  pageIndex?: number;
}

export interface FormOptions {
  /** One content stream for each A4 page, in which /F1 is Helvetica and /F2 is Helvetica-Bold. */
  contents?: string[];
  pageEntries?: string;
  formEntries?: string;
  catalogEntries?: string;
}

const BUTTON_FRAME = '0.5 0.5 11 11 re S';

/** The /AP of a 12-point button that shows a filled square in `onState`. */
export function formatButtonAppearances(onState: string): string {
  return `/AP << /N << /${onState} 4 0 R /Off 5 0 R >> >>`;
}

export function formatText(text: string, x: number, y: number, font = '/F1 11'): string {
  return `BT ${font} Tf ${x} ${y} Td (${text}) Tj ET\n`;
}

export function buildFormPdf(fields: FieldSource[], options: FormOptions = {}): Uint8Array {
  const { contents = [''], pageEntries = '', formEntries = '', catalogEntries = '' } = options;
  const buttonEntries = '/Type /XObject /Subtype /Form /BBox [0 0 12 12]';
  const formatFont = (name: string) =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
  const objects = [
    'catalog',
    'page tree',
    formatFont('Helvetica'),
    formatRawStream(`${BUTTON_FRAME} 3 3 6 6 re f`, buttonEntries),
    formatRawStream(BUTTON_FRAME, buttonEntries),
    formatFont('Helvetica-Bold'),
  ];
  const addObject = (object: string) => `${objects.push(object)} 0 R`;
  const annotationRefs = contents.map((): string[] => []);
  const addWidget = (entries: string, pageIndex: number) => {
    const flags = entries.includes('/F ') ? '' : '/F 4';
    const ref = addObject(`<< /Type /Annot /Subtype /Widget ${flags} ${entries} >>`);
    annotationRefs[pageIndex]?.push(ref);
    return ref;
  };

  const fieldRefs = fields.map(({ entries, kids, pageIndex = 0 }) => {
    if (!kids) return addWidget(entries, pageIndex);
    const parentRef = `${objects.length + kids.length + 1} 0 R`;
    const kidRefs = kids.map((kid) => addWidget(`/Parent ${parentRef} ${kid}`, pageIndex));
    return addObject(`<< ${entries} /Kids [${kidRefs.join(' ')}] >>`);
  });
  const pageRefs = contents.map((content, pageIndex) =>
    addObject(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] ${pageEntries} ` +
        `/Resources << /Font << /F1 3 0 R /F2 6 0 R >> >> ` +
        `/Contents ${addObject(formatRawStream(content))} ` +
        `/Annots [${annotationRefs[pageIndex]?.join(' ')}] >>`,
    ),
  );
  objects[0] =
    `<< /Type /Catalog /Pages 2 0 R ${catalogEntries} /AcroForm << /DA (/Helv 11 Tf 0 g) ` +
    `/DR << /Font << /Helv 3 0 R >> >> /Fields [${fieldRefs.join(' ')}] ${formEntries} >> >>`;
  objects[1] = `<< /Type /Pages /Kids [${pageRefs.join(' ')}] /Count ${pageRefs.length} >>`;
  return buildRawPdf(objects);
}

/** A two-page form with one field of each kind, labelled only by the text on its pages. */
export function buildApplicationForm(): Uint8Array {
  const formatBox = (y: number, width = 260, height = 22) =>
    `/Rect [190 ${y + 15 - height} ${190 + width} ${y + 15}] /MK << /BC [0.6] /BG [0.96 0.97 1] >>`;
  const formatButton = (x: number, y: number, onState: string) =>
    `/Rect [${x} ${y - 2} ${x + 12} ${y + 10}] /AS /Off ${formatButtonAppearances(onState)}`;
  const countries =
    '[(FR) (France)] [(DE) (Germany)] [(IE) (Ireland)] [(ES) (Spain)] [(GB) (United Kingdom)]';
  const dateFormat = '/AA << /F << /S /JavaScript /JS (AFDate_FormatEx("dd/mm/yyyy");) >> >>';
  const firstPage = [
    formatText('Library membership', 72, 770, '/F2 22'),
    formatText('Complete both pages and bring them to any branch with proof of address.', 72, 746),
    formatText('Full name:', 72, 700),
    formatText('Date of birth:', 72, 668),
    formatText('Postcode:', 72, 636),
    formatText('Country:', 72, 604),
    formatText('Membership:', 72, 572),
    formatText('Adult', 208, 572),
    formatText('Student', 288, 572),
    formatText('Family', 378, 572),
    formatText('Reference:', 72, 540),
  ];
  const secondPage = [
    formatText('Your interests', 72, 770, '/F2 22'),
    formatText('Subjects:', 72, 720),
    formatText('Home branch:', 72, 650),
    formatText('Anything else:', 72, 618),
    formatText('I agree to the library rules', 90, 520),
  ];
  return buildFormPdf(
    [
      { entries: `/T (postcode) /FT /Tx /Ff ${1 << 24} /MaxLen 7 ${formatBox(636, 154)}` },
      { entries: `/T (name) /FT /Tx /Ff 2 ${formatBox(700)}` },
      { entries: `/T (birth) /FT /Tx ${dateFormat} ${formatBox(668, 120)}` },
      { entries: `/T (country) /FT /Ch /Ff ${1 << 17} /Opt [${countries}] ${formatBox(604)}` },
      {
        entries: `/T (membership) /FT /Btn /Ff ${1 << 15}`,
        kids: [
          formatButton(190, 572, 'A'),
          formatButton(270, 572, 'S'),
          formatButton(360, 572, 'F'),
        ],
      },
      { entries: `/T (reference) /FT /Tx /Ff 1 /V (LM-2041) ${formatBox(540, 120)}` },
      ...[
        `/T (subjects) /FT /Ch /Ff ${1 << 21} /Opt [(Fiction) (History) (Science)] ${formatBox(720, 260, 48)}`,
        `/T (branch) /FT /Ch /Ff ${(1 << 17) | (1 << 18)} /Opt [(Central) (Riverside)] ${formatBox(650)}`,
        `/T (notes) /FT /Tx /Ff ${1 << 12} ${formatBox(618, 260, 70)}`,
        `/T (terms) /FT /Btn ${formatButton(72, 520, '1')}`,
      ].map((entries) => ({ entries, pageIndex: 1 })),
    ],
    { contents: [firstPage.join(''), secondPage.join('')] },
  );
}

/** Text fields labelled "Item 1", "Item 2" and so on by the text beside them. */
export function buildLongForm(fieldCount: number): Uint8Array {
  const rowCount = 40;
  const contents = Array.from({ length: Math.ceil(fieldCount / rowCount) }, () => '');
  const fields = Array.from({ length: fieldCount }, (_, index) => {
    const pageIndex = Math.floor(index / rowCount);
    const y = 780 - (index % rowCount) * 18;
    contents[pageIndex] += formatText(`Item ${index + 1}`, 72, y + 4);
    const entries = `/T (f${index}) /FT /Tx /Rect [130 ${y} 400 ${y + 16}] /MK << /BC [0.6] >>`;
    return { entries, pageIndex };
  });
  return buildFormPdf(fields, { contents });
}
