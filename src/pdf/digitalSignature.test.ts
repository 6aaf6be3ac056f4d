import { buildRawPdf } from '../../test/pdf/fixtures';
import { openBytes } from '../../test/pdf/memoryFiles';
import { isDigitallySigned } from './digitalSignature';

const SIGNATURE = '<< /ByteRange [0 1 2 3] /Contents <00> >>';

test.each([
  ['a signed field', true, '', `<< /Kids [<< /FT /Sig /V ${SIGNATURE} >>] >>`],
  ['a certification', true, `/Perms << /DocMDP ${SIGNATURE} >>`, 'null'],
  ['an empty signature field', false, '', '<< /FT /Sig >>'],
  ['a field that is its own kid', false, '', '<< /Kids [4 0 R] >>'],
])('a file with %s is signed: %s', async (_, isSigned, catalogEntries, field) => {
  const bytes = buildRawPdf([
    `<< /Pages 2 0 R /AcroForm << /Fields [4 0 R] >> ${catalogEntries} >>`,
    '<< /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page >>',
    field,
  ]);
  expect(isDigitallySigned(await openBytes(bytes))).toBe(isSigned);
});
