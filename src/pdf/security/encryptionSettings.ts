import { PDFArray, PDFDict, PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import {
  decodeName,
  getBoolean,
  getDict,
  getItems,
  getName,
  getNumber,
  getOrCreateDict,
  getValue,
  isString,
  toName,
} from '../objects';
import { getStringBytes } from './objectEncryption';

export type CryptMethod = 'None' | 'V2' | 'AESV2' | 'AESV3';

/** The validated content of an encryption dictionary of the standard security handler. */
export interface EncryptionSettings {
  revision: number;
  keyLength: number;
  permissions: number;
  encryptsMetadata: boolean;
  /** The entries /U, /O, /UE and /OE. */
  userHash: Uint8Array;
  ownerHash: Uint8Array;
  userKey: Uint8Array;
  ownerKey: Uint8Array;
  fileId: Uint8Array;
  methodsByFilter: Map<string, CryptMethod>;
  stringFilter: string;
  streamFilter: string;
  embeddedFileFilter: string;
}

/** The revisions and crypt methods that each value of /V allows. */
const VERSIONS: Record<number, { revisions: number[]; methods: CryptMethod[] }> = {
  1: { revisions: [2, 3], methods: [] },
  2: { revisions: [2, 3], methods: [] },
  4: { revisions: [4], methods: ['None', 'V2', 'AESV2'] },
  5: { revisions: [5, 6], methods: ['None', 'AESV3'] },
};

const HANDLER_KEYS = 'Filter V R Length P U O UE OE Perms EncryptMetadata StmF StrF EFF'.split(' ');
const CRYPT_FILTER_KEYS = ['CFM', 'AuthEvent', 'Length'];

function createUnsupportedError(reason: string): AppError {
  return new AppError('unsupportedEncryption', `unsupported encryption: ${reason}`);
}

function readBytes(dict: PDFDict, key: string, length: number): Uint8Array {
  const value = getValue(dict, key);
  const bytes = isString(value) ? getStringBytes(value) : new Uint8Array(0);
  if (bytes.length >= length) return bytes.subarray(0, length);
  throw new AppError('damagedPdf', `encryption entry ${key} is shorter than ${length} bytes`);
}

function readKeyLength(dict: PDFDict, version: number, revision: number): number {
  if (version >= 4) return version === 5 ? 32 : 16;
  const bitCount = version === 1 || revision === 2 ? 40 : (getNumber(dict, 'Length') ?? 40);
  if (bitCount >= 40 && bitCount <= 128 && bitCount % 8 === 0) return bitCount / 8;
  throw createUnsupportedError(`key length ${bitCount}`);
}

function readCryptFilters(dict: PDFDict, allowedMethods: CryptMethod[]) {
  const methodsByFilter = new Map<string, CryptMethod>([['Identity', 'None']]);
  if (allowedMethods.length === 0) {
    methodsByFilter.set('StdCF', 'V2');
    const name = 'StdCF';
    return { methodsByFilter, stringFilter: name, streamFilter: name, embeddedFileFilter: name };
  }
  const filters = getDict(dict, 'CF');
  for (const name of filters?.keys().map(decodeName) ?? []) {
    const methodName = getName(getDict(filters, name), 'CFM') ?? 'None';
    const method = allowedMethods.find((allowedMethod) => allowedMethod === methodName);
    if (method) methodsByFilter.set(name, method);
  }
  const readFilterName = (key: string, defaultName: string) => {
    const name = getName(dict, key) ?? defaultName;
    if (methodsByFilter.has(name)) return name;
    throw createUnsupportedError(`crypt filter ${name}`);
  };
  const streamFilter = readFilterName('StmF', 'Identity');
  return {
    methodsByFilter,
    stringFilter: readFilterName('StrF', 'Identity'),
    streamFilter,
    embeddedFileFilter: readFilterName('EFF', streamFilter),
  };
}

function copyScalars(dict: PDFDict, keys: string[]): PDFDict {
  const copy = PDFDict.withContext(dict.context);
  for (const key of keys) {
    const value = getValue(dict, key);
    const isContainer = [PDFArray, PDFDict, PDFStream].some((type) => value instanceof type);
    if (value && !isContainer) copy.set(toName(key), value);
  }
  return copy;
}

/** Returns the handler's entries with no references, so that any file can be written with them. */
export function copyEncryptionDict(dict: PDFDict): PDFDict {
  const copy = copyScalars(dict, HANDLER_KEYS);
  for (const [name, value] of getDict(dict, 'CF')?.entries() ?? []) {
    const filter = dict.context.lookup(value);
    if (filter instanceof PDFDict) {
      getOrCreateDict(copy, 'CF').set(name, copyScalars(filter, CRYPT_FILTER_KEYS));
    }
  }
  return copy;
}

/** Returns the permanent part of the trailer's /ID, which is empty if there is none. */
export function readFileId(trailer: PDFDict): Uint8Array {
  const [id] = getItems(trailer, 'ID');
  return isString(id) ? getStringBytes(id) : new Uint8Array(0);
}

export function readEncryptionSettings(dict: PDFDict, fileId: Uint8Array): EncryptionSettings {
  const handlerName = getName(dict, 'Filter');
  if (handlerName !== 'Standard') throw createUnsupportedError(`security handler ${handlerName}`);
  const version = getNumber(dict, 'V') ?? 0;
  const revision = getNumber(dict, 'R') ?? 0;
  const allowed = VERSIONS[version];
  if (!allowed?.revisions.includes(revision)) {
    throw createUnsupportedError(`version ${version} with revision ${revision}`);
  }
  const [hashLength, wrappedKeyLength] = version === 5 ? [48, 32] : [32, 0];
  return {
    revision,
    keyLength: readKeyLength(dict, version, revision),
    permissions: getNumber(dict, 'P') ?? 0,
    encryptsMetadata: version < 4 || (getBoolean(dict, 'EncryptMetadata') ?? true),
    userHash: readBytes(dict, 'U', hashLength),
    ownerHash: readBytes(dict, 'O', hashLength),
    userKey: readBytes(dict, 'UE', wrappedKeyLength),
    ownerKey: readBytes(dict, 'OE', wrappedKeyLength),
    fileId,
    ...readCryptFilters(dict, allowed.methods),
  };
}
