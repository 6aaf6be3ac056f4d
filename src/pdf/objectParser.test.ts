import { PDFContext, PDFHexString, PDFName, PDFRef } from '@cantoo/pdf-lib';
import fc from 'fast-check';

import { decodeBinaryText, encodeBinaryText } from './binaryText';
import { parseContentStream } from './contentStream';
import { ObjectParser } from './objectParser';
import { getText } from './objects';
import { getStringBytes } from './security/objectEncryption';
import { serializeObject } from './writer/serializeObject';

const context = PDFContext.create();
const serializeUnencrypted = (object) => serializeObject(object, String, null);

function parseObjectText(text) {
  const parser = new ObjectParser(context);
  parser.setText(text);
  return parser.parseObject(parser.readToken());
}

test.each([
  ['[+1 -.5 4. --2]', '[1 -0.5 4 -2]'],
  ['100000000000000000000.0', '100000000000000000000.0'],
  ['[1 2 3 0 R 4 7 R]', '[1 2 3 0 R 4 0 R]'],
  ['[/a#2fb/#41/A#2341/]', '[/a#2Fb /A /A#2341 /]'],
  ['[(a(b)c)(\\))<4 1>]', '[(a(b)c) (\\)) <41>]'],
  ['<</A%comment >>\r1/B null/C true>>', '<</A 1/C true>>'],
  ['<</A 1 junk /B>>', '<</A 1>>'],
  ['<</A [1 2 endobj', '<</A [1 2]>>'],
])('%s is read as %s', (text, expectedText) => {
  expect(serializeUnencrypted(parseObjectText(text))).toBe(expectedText);
});

test('a tiny number is written without an exponent', () => {
  const text = serializeUnencrypted(parseObjectText('0.0000001'));
  expect(text).toMatch(/^0\.\d+$/);
  expect(Number(text)).toBeCloseTo(1e-7, 15);
});

test('a string resolves its escape sequences', () => {
  const bytes = getStringBytes(parseObjectText('(\\101\\0012\\n\\\\\\(a\\\r\nb\\q)'));
  expect(decodeBinaryText(bytes)).toBe('A\x012\n\\(abq');
});

test.each(['(Dvo\\351)', '<FEFF00440076006F00E9>', '<EFBBBF44766FC3A9>'])(
  'the text of %s is decoded',
  (string) => {
    expect(getText(parseObjectText(`<</T ${string}>>`), 'T')).toBe('Dvoé');
  },
);

test('any object survives serializing and parsing', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.integer().map((integer) => integer / 1000),
      fc.boolean(),
      fc.uint8Array().map((bytes) => PDFName.of(decodeBinaryText(bytes))),
      fc.string({ unit: 'grapheme' }).map(PDFHexString.fromText),
      fc.nat(1000).map((objectNumber) => PDFRef.of(objectNumber)),
      fc.array(tie('value')),
      fc.dictionary(fc.string(), tie('value')),
    ),
  }));
  fc.assert(
    fc.property(value, (literal) => {
      const object = context.obj(literal);
      expect(String(parseObjectText(serializeUnencrypted(object)))).toBe(String(object));
    }),
  );
});

describe('a content stream', () => {
  const listOperations = (text) => [...parseContentStream(encodeBinaryText(text))];

  test('is split into operators with their operands', () => {
    const operations = listOperations("1 0 0 RG[(Q)-2]TJ/P<</MCID 0>>BDC(a)' T*");
    expect(
      operations.map(({ operator, operands }) => [operator, ...operands.map(serializeUnencrypted)]),
    ).toEqual([
      ['RG', '1', '0', '0'],
      ['TJ', '[(Q) -2]'],
      ['BDC', '/P', '<</MCID 0>>'],
      ["'", '(a)'],
      ['T*'],
    ]);
  });

  test('keeps an inline image whole, although its data looks like syntax', () => {
    const image = 'BI /W 3 /H 4 /BPC 8 /CS /G ID (Q EI \xff\x00 q \x80\nEI';
    const text = `q ${image} Q`;
    expect(listOperations(text).map(({ start, end }) => text.slice(start, end))).toEqual([
      'q',
      image,
      'Q',
    ]);
  });
});
