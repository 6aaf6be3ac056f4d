import { concatBytes, equalBytes, hexToBytes } from '@noble/ciphers/utils.js';

import { encodeBinaryText } from '../binaryText';
import type { EncryptionSettings } from './encryptionSettings';
import { computeHash } from './hashes';
import { createRc4 } from './rc4';

/* Key derivation of revisions 2 to 4. Algorithm numbers are those of ISO 32000-2, section 7.6. */

const PASSWORD_PADDING = hexToBytes(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);
const AES_SALT = encodeBinaryText('sAlT');

export function encodeInt32(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8, value >> 16, value >> 24);
}

function padPassword(password: Uint8Array): Uint8Array {
  return concatBytes(password, PASSWORD_PADDING).subarray(0, PASSWORD_PADDING.length);
}

function deriveKey({ revision, keyLength }: EncryptionSettings, ...parts: Uint8Array[]) {
  let hash = computeHash('md5', ...parts);
  for (let round = 0; revision >= 3 && round < 50; round++) {
    hash = computeHash('md5', hash.subarray(0, keyLength));
  }
  return hash.subarray(0, keyLength);
}

/** RC4 is a XOR with a key stream, so the same rounds encrypt and decrypt. */
function applyRc4Rounds({ revision }: EncryptionSettings, key: Uint8Array, input: Uint8Array) {
  let output = input;
  for (let round = 0; round < (revision >= 3 ? 20 : 1); round++) {
    output = createRc4(key.map((byte) => byte ^ round))(output);
  }
  return output;
}

/** Algorithms 2 and 6. */
function authenticateUser(settings: EncryptionSettings, password: Uint8Array) {
  const { ownerHash, permissions, fileId } = settings;
  const metadataMarker = settings.encryptsMetadata ? [] : [encodeInt32(-1)];
  const parts = [padPassword(password), ownerHash, encodeInt32(permissions), fileId];
  const fileKey = deriveKey(settings, ...parts, ...metadataMarker);
  const plaintext =
    settings.revision >= 3 ? computeHash('md5', PASSWORD_PADDING, fileId) : PASSWORD_PADDING;
  const userHash = applyRc4Rounds(settings, fileKey, plaintext);
  return equalBytes(userHash, settings.userHash.subarray(0, userHash.length)) ? fileKey : null;
}

/** Returns the file key if `password` is that of `role`. The owner's is algorithm 7. */
export function authenticateLegacy(
  settings: EncryptionSettings,
  password: Uint8Array,
  role: 'user' | 'owner',
): Uint8Array | null {
  if (role === 'user') return authenticateUser(settings, password);
  const ownerKey = deriveKey(settings, padPassword(password));
  return authenticateUser(settings, applyRc4Rounds(settings, ownerKey, settings.ownerHash));
}

/** Algorithm 1. */
export function deriveObjectKey(
  fileKey: Uint8Array,
  objectNumber: number,
  generation: number,
  isAes: boolean,
): Uint8Array {
  const suffix = [encodeInt32(objectNumber).subarray(0, 3), encodeInt32(generation).subarray(0, 2)];
  const hash = computeHash('md5', concatBytes(fileKey, ...suffix, ...(isAes ? [AES_SALT] : [])));
  return hash.subarray(0, Math.min(fileKey.length + 5, 16));
}
