import { concatBytes, createView } from '@noble/ciphers/utils.js';

import { decodeBinaryText, encodeBinaryText } from '../binaryText';

/** A TrueType glyph made of other glyphs. Measurements are in font units. */
export interface CompositeGlyph {
  advance: number;
  bounds: [xMin: number, yMin: number, xMax: number, yMax: number];
  components: { glyphId: number; x: number; y: number }[];
}

const TRUE_TYPE_VERSION = 0x10000;
const HEADER_LENGTH = 12;
const TABLE_RECORD_LENGTH = 16;
const HEAD_LOCA_FORMAT_OFFSET = 50;
const HHEA_METRIC_COUNT_OFFSET = 34;
const MAXP_GLYPH_COUNT_OFFSET = 4;
/** maxCompositePoints, maxCompositeContours, maxComponentElements and maxComponentDepth. */
const MAXP_COMPOSITE_LIMITS = [
  { offset: 10, value: 4096 },
  { offset: 12, value: 512 },
  { offset: 28, value: 256 },
  { offset: 30, value: 8 },
];
const COMPOSITE_CONTOUR_COUNT = -1;
const WORD_OFFSETS_FLAGS = 0x03;
const MORE_COMPONENTS_FLAG = 0x20;

function encodeWords(words: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(2 * words.length));
  words.forEach((word, index) => view.setUint16(2 * index, word));
  return new Uint8Array(view.buffer);
}

function encodeLongs(longs: number[]): Uint8Array {
  return encodeWords(longs.flatMap((long) => [long >>> 16, long]));
}

function padToLong(bytes: Uint8Array): Uint8Array {
  return concatBytes(bytes, new Uint8Array(-bytes.length & 3));
}

function readTables(program: Uint8Array): Map<string, Uint8Array> {
  const view = createView(program);
  const tables = new Map<string, Uint8Array>();
  for (let index = 0; index < view.getUint16(4); index++) {
    const record = HEADER_LENGTH + index * TABLE_RECORD_LENGTH;
    const offset = view.getUint32(record + 8);
    const table = program.slice(offset, offset + view.getUint32(record + 12));
    tables.set(decodeBinaryText(program.subarray(record, record + 4)), table);
  }
  return tables;
}

/** Checksums are left at zero, as fontkit leaves them; PDF readers do not check them. */
function writeTables(tables: Map<string, Uint8Array>): Uint8Array {
  const entries = [...tables].sort(([first], [second]) => (first < second ? -1 : 1));
  const entrySelector = Math.floor(Math.log2(entries.length));
  const searchRange = 2 ** entrySelector * TABLE_RECORD_LENGTH;
  const recordsLength = entries.length * TABLE_RECORD_LENGTH;
  const directory = [
    encodeLongs([TRUE_TYPE_VERSION]),
    encodeWords([entries.length, searchRange, entrySelector, recordsLength - searchRange]),
  ];
  let offset = HEADER_LENGTH + recordsLength;
  const bodies = entries.map(([tag, table]) => {
    const body = padToLong(table);
    directory.push(encodeBinaryText(tag), encodeLongs([0, offset, table.length]));
    offset += body.length;
    return body;
  });
  return concatBytes(...directory, ...bodies);
}

function getGlyphWords({ bounds, components }: CompositeGlyph): number[] {
  const componentWords = components.flatMap(({ glyphId, x, y }, index) => {
    const flags = WORD_OFFSETS_FLAGS | (index < components.length - 1 ? MORE_COMPONENTS_FLAG : 0);
    return [flags, glyphId, x, y];
  });
  return [COMPOSITE_CONTOUR_COUNT, ...bounds, ...componentWords];
}

/** Appends `glyphs` to a subset that fontkit encoded. They get consecutive ids from `firstGlyphId`. */
export function appendCompositeGlyphs(subsetProgram: Uint8Array, glyphs: CompositeGlyph[]) {
  const tables = readTables(subsetProgram);
  const getTable = (tag: string) => {
    const table = tables.get(tag);
    if (!table) throw new Error(`subsetProgram has no ${tag} table`);
    return table;
  };
  const head = createView(getTable('head'));
  const maxp = createView(getTable('maxp'));
  const loca = createView(getTable('loca'));
  const firstGlyphId = maxp.getUint16(MAXP_GLYPH_COUNT_OFFSET);
  const hasLongOffsets = head.getUint16(HEAD_LOCA_FORMAT_OFFSET) === 1;
  const offsets = Array.from({ length: firstGlyphId }, (_, glyphId) =>
    hasLongOffsets ? loca.getUint32(4 * glyphId) : 2 * loca.getUint16(2 * glyphId),
  );

  const outlines = padToLong(getTable('glyf'));
  const glyphWords = glyphs.map(getGlyphWords);
  let offset = outlines.length;
  offsets.push(offset);
  for (const words of glyphWords) offsets.push((offset += 2 * words.length));
  const metrics = glyphs.flatMap(({ advance, bounds: [xMin] }) => [advance, xMin]);

  tables.set('glyf', concatBytes(outlines, encodeWords(glyphWords.flat())));
  tables.set('loca', encodeLongs(offsets));
  tables.set('hmtx', concatBytes(getTable('hmtx'), encodeWords(metrics)));
  head.setUint16(HEAD_LOCA_FORMAT_OFFSET, 1);
  createView(getTable('hhea')).setUint16(HHEA_METRIC_COUNT_OFFSET, firstGlyphId + glyphs.length);
  maxp.setUint16(MAXP_GLYPH_COUNT_OFFSET, firstGlyphId + glyphs.length);
  for (const limit of MAXP_COMPOSITE_LIMITS) maxp.setUint16(limit.offset, limit.value);
  return { program: writeTables(tables), firstGlyphId };
}
