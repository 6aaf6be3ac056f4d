import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { AppError } from '../core/errors';
import { MAX_OBJECT_NUMBER } from './lazyContext';

const MAX_NESTING_DEPTH = 100;
const MAX_CONTAINER_COUNT = 100_000;
const MAX_ARRAY_LENGTH = 500_000;
const MAX_CACHED_TOKEN_COUNT = 100_000;

export const SPACE = String.raw`[\0\t\n\f\r ]`;
export const REGULAR_CHARACTER = String.raw`[^\0\t\n\f\r ()<>[\]{}/%]`;
export const REFERENCE = String.raw`\d{1,10}${SPACE}+\d{1,5}${SPACE}+R(?!G)`;

const TOKEN_PATTERNS = [
  `/${REGULAR_CHARACTER}*`,
  REFERENCE,
  String.raw`[+\-.\d]+`,
  '<<|>>|<[^>]*>?',
  `${REGULAR_CHARACTER}+`,
  '[^]',
];

/** Skips space and comments. The token is optional, so that the match never backtracks. */
const TOKEN = new RegExp(
  String.raw`${SPACE}*(?:%[^\r\n]*${SPACE}*)*(${TOKEN_PATTERNS.join('|')})?`,
  'y',
);
const STRING_DELIMITER = /[()]|\\[^]/g;
const NUMBER_START = /^[+\-.\d]/;

/** Tokens that end an array or a dictionary whose closing delimiter is missing. */
const OBJECT_TERMINATORS = new Set(['', 'endobj', 'stream']);

export function parseName(token: string): PDFName {
  // `PDFName.of` decodes only upper-case escapes.
  return PDFName.of(token.slice(1).replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

function parseNumber(token: string): PDFNumber {
  const value = parseFloat(token.replace('--', '-'));
  return PDFNumber.of(Number.isFinite(value) ? value : 0);
}

/** A file holds one object for each number, so the generation is ignored, as PDFium does. */
function parseReference(token: string): PDFObject {
  const objectNumber = parseInt(token, 10);
  return objectNumber > MAX_OBJECT_NUMBER ? PDFNull : PDFRef.of(objectNumber);
}

/** Parses PDF syntax from binary text. Like other readers, it skips what it cannot understand. */
export class ObjectParser {
  text = '';
  position = 0;
  /** The number of arrays and dictionaries in the object that was parsed last. */
  containerCount = 0;

  private readonly context: PDFContext;
  /** Names, numbers and references are immutable and repeat often. */
  private readonly objectsByToken = new Map<string, PDFObject>([
    ['true', PDFBool.True],
    ['false', PDFBool.False],
    ['null', PDFNull],
  ]);

  constructor(context: PDFContext) {
    this.context = context;
  }

  setText(text: string, position = 0): void {
    this.text = text;
    this.position = position;
  }

  /** Returns an empty string at the end of the text. */
  readToken(): string {
    TOKEN.lastIndex = this.position;
    const match = TOKEN.exec(this.text);
    if (!match) return '';
    this.position = TOKEN.lastIndex;
    return match[1] ?? '';
  }

  /** Parses the object that starts with `token`. Returns undefined if `token` is a keyword. */
  parseObject(token: string, depth = 0): PDFObject | undefined {
    if (depth === 0) this.containerCount = 0;
    const knownObject = this.objectsByToken.get(token);
    if (knownObject) return knownObject;
    if (token === '<<' || token === '[') return this.parseContainer(token, depth + 1);
    if (token === '(') return this.parseString();
    if (token[0] === '<') return PDFHexString.of(token.replace(/[^\da-f]+/gi, ''));

    let object: PDFObject;
    if (token[0] === '/') object = parseName(token);
    else if (!NUMBER_START.test(token)) return undefined;
    else object = token.endsWith('R') ? parseReference(token) : parseNumber(token);
    if (this.objectsByToken.size < MAX_CACHED_TOKEN_COUNT) this.objectsByToken.set(token, object);
    return object;
  }

  private parseContainer(token: string, depth: number): PDFObject {
    this.containerCount += 1;
    if (depth > MAX_NESTING_DEPTH || this.containerCount > MAX_CONTAINER_COUNT) {
      throw new AppError(
        'tooComplex',
        `object has depth ${depth} and containerCount ${this.containerCount}`,
      );
    }
    return token === '[' ? this.parseArray(depth) : this.parseDict(depth);
  }

  private isContainerEnd(token: string, closingToken: string): boolean {
    if (token === closingToken) return true;
    if (!OBJECT_TERMINATORS.has(token)) return false;
    this.position -= token.length;
    return true;
  }

  private parseArray(depth: number): PDFArray {
    const array = PDFArray.withContext(this.context);
    for (let token = this.readToken(); !this.isContainerEnd(token, ']'); token = this.readToken()) {
      array.push(this.parseObject(token, depth) ?? PDFNull);
      if (array.size() > MAX_ARRAY_LENGTH) {
        throw new AppError('tooComplex', `array length exceeds ${MAX_ARRAY_LENGTH}`);
      }
    }
    return array;
  }

  private parseDict(depth: number): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    let key: PDFName | undefined;
    for (
      let token = this.readToken();
      !this.isContainerEnd(token, '>>');
      token = this.readToken()
    ) {
      const object = this.parseObject(token, depth);
      if (key) {
        if (object) entries.set(key, object);
        key = undefined;
      } else if (object instanceof PDFName) {
        key = object;
      }
    }
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  /** Returns null for a string that is never closed. */
  private parseString(): PDFObject {
    const start = this.position;
    STRING_DELIMITER.lastIndex = start;
    for (let depth = 1; depth > 0;) {
      const delimiter = STRING_DELIMITER.exec(this.text)?.[0];
      if (delimiter === undefined) {
        this.position = this.text.length;
        return PDFNull;
      }
      if (delimiter === '(') depth += 1;
      if (delimiter === ')') depth -= 1;
    }
    this.position = STRING_DELIMITER.lastIndex;
    return PDFString.of(this.text.slice(start, this.position - 1));
  }
}
