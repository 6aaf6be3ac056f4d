import { PDFContext, PDFHexString, type PDFDict } from '@cantoo/pdf-lib';
import { randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import { getDict, getName, toName } from '../objects';
import { authenticateAes256, createPasswordEntries } from './aes256Keys';
import type { Cipher } from './cipher';
import {
  copyEncryptionDict,
  readEncryptionSettings,
  readFileId,
  type EncryptionSettings,
} from './encryptionSettings';
import { authenticateLegacy, deriveObjectKey } from './legacyKeys';
import { listPasswordEncodings, MAX_PASSWORD_BYTES, preparePassword } from './passwordEncoding';

const ALL_PERMISSIONS = -4;

export interface ObjectId {
  objectNumber: number;
  generation: number;
}

/** The unlocked standard security handler of a file. */
export interface Security {
  /** False if the file has only an owner password. */
  readonly needsPassword: boolean;
  /** The spelling of the password that the file accepts. */
  readonly acceptedPassword: string;
  readonly revision: number;
  /** The encryption dictionary, without references. */
  readonly dict: PDFDict;
  /** The first part of /ID, on which the keys of revisions 2 to 4 depend. */
  readonly fileId: Uint8Array;
  getStringCipher(id: ObjectId): Cipher | null;
  getStreamCipher(id: ObjectId, streamDict: PDFDict, cryptFilterName?: string): Cipher | null;
}

function buildSecurity(
  dict: PDFDict,
  settings: EncryptionSettings,
  fileKey: Uint8Array,
  acceptedPassword: string,
): Security {
  function getCipher({ objectNumber, generation }: ObjectId, filterName: string): Cipher | null {
    const method = settings.methodsByFilter.get(filterName);
    if (!method) throw new AppError('unsupportedEncryption', `unknown crypt filter ${filterName}`);
    if (method === 'None') return null;
    if (method === 'AESV3') return { algorithm: 'aes', key: fileKey };
    const isAes = method === 'AESV2';
    const key = deriveObjectKey(fileKey, objectNumber, generation, isAes);
    return { algorithm: isAes ? 'aes' : 'rc4', key };
  }

  function getDefaultFilterName(streamDict: PDFDict): string {
    const type = getName(streamDict, 'Type');
    if (type === 'Metadata' && !settings.encryptsMetadata) return 'Identity';
    return type === 'EmbeddedFile' ? settings.embeddedFileFilter : settings.streamFilter;
  }

  return {
    needsPassword: acceptedPassword !== '',
    acceptedPassword,
    revision: settings.revision,
    dict,
    fileId: settings.fileId,
    getStringCipher: (id) => getCipher(id, settings.stringFilter),
    getStreamCipher: (id, streamDict, cryptFilterName) =>
      getCipher(id, cryptFilterName ?? getDefaultFilterName(streamDict)),
  };
}

/** Returns null for an unencrypted file. `password` may be the user's or the owner's. */
export async function unlockSecurity(
  trailer: PDFDict,
  password: string | undefined,
  task: Task,
): Promise<Security | null> {
  if (!trailer.has(toName('Encrypt'))) return null;
  const storedDict = getDict(trailer, 'Encrypt');
  if (!storedDict) throw new AppError('damagedPdf', 'the encryption dictionary is missing');
  const dict = copyEncryptionDict(storedDict);
  const settings = readEncryptionSettings(dict, readFileId(trailer));
  const authenticate = settings.revision >= 5 ? authenticateAes256 : authenticateLegacy;

  // A check takes 0.2 s or more on a phone, so the likeliest comes first.
  const encodings = password ? listPasswordEncodings(password, settings.revision) : [];
  const attempts = [
    ...encodings.map((encoding) => ({ ...encoding, role: 'user' as const })),
    { text: '', bytes: new Uint8Array(0), role: 'user' as const },
    ...encodings.map((encoding) => ({ ...encoding, role: 'owner' as const })),
  ];
  for (const { text, bytes, role } of attempts) {
    const fileKey = await authenticate(settings, bytes, role, task);
    if (fileKey) return buildSecurity(dict, settings, fileKey, text);
  }
  if (password === undefined) throw new AppError('passwordRequired', 'password is undefined');
  throw new AppError('incorrectPassword', 'password is neither the user nor the owner password');
}

/** Returns AES-256 encryption (revision 6) with a new random key and all permissions granted. */
export async function createSecurity(password: string, task: Task): Promise<Security> {
  const preparedPassword = preparePassword(password);
  const passwordBytes = utf8ToBytes(preparedPassword);
  if (passwordBytes.length === 0 || passwordBytes.length > MAX_PASSWORD_BYTES) {
    throw new RangeError(
      `password has ${passwordBytes.length} bytes, not 1 to ${MAX_PASSWORD_BYTES}`,
    );
  }
  const fileKey = randomBytes(32);
  const entries = await createPasswordEntries(fileKey, passwordBytes, ALL_PERMISSIONS, task);
  const dict = PDFContext.create().obj({
    Filter: 'Standard',
    V: 5,
    R: 6,
    Length: 256,
    P: ALL_PERMISSIONS,
    CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: 32 } },
    StmF: 'StdCF',
    StrF: 'StdCF',
  });
  for (const [key, bytes] of Object.entries(entries)) {
    dict.set(toName(key), PDFHexString.fromBytes(bytes));
  }
  const settings = readEncryptionSettings(dict, randomBytes(16));
  return buildSecurity(dict, settings, fileKey, preparedPassword);
}
