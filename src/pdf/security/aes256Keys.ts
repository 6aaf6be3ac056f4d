import { concatBytes, equalBytes, randomBytes } from '@noble/ciphers/utils.js';

import type { Task } from '../../core/task';
import { encodeBinaryText } from '../binaryText';
import { createUnpaddedCbc } from './cipher';
import type { EncryptionSettings } from './encryptionSettings';
import { computeHash } from './hashes';
import { encodeInt32 } from './legacyKeys';
import { MAX_PASSWORD_BYTES } from './passwordEncoding';

/* Key derivation of revisions 5 and 6. Algorithm numbers are those of ISO 32000-2, section 7.6. */

const ROUND_HASHES = ['sha256', 'sha384', 'sha512'] as const;
const NO_BYTES = new Uint8Array(0);

interface HashInput {
  revision: number;
  password: Uint8Array;
  /** The /U entry when hashing the owner password, and otherwise empty. */
  userHash: Uint8Array;
}

/** Algorithm 2.B. */
async function hashPassword(input: HashInput, salt: Uint8Array, task: Task): Promise<Uint8Array> {
  const password = input.password.subarray(0, MAX_PASSWORD_BYTES);
  let hash = computeHash('sha256', password, salt, input.userHash);
  if (input.revision === 5) return hash;

  for (let roundCount = 1; ; roundCount++) {
    const sequence = concatBytes(password, hash, input.userHash);
    const plaintext = concatBytes(...Array<Uint8Array>(64).fill(sequence));
    const cipher = createUnpaddedCbc(hash.subarray(0, 16), hash.subarray(16, 32));
    const encrypted = cipher.encrypt(plaintext);
    // 256 is 1 modulo 3, so the sum of the bytes has the remainder of their big-endian value.
    const remainder = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte) % 3;
    hash = computeHash(ROUND_HASHES[remainder]!, encrypted);
    const lastByte = encrypted[encrypted.length - 1]!;
    if (roundCount >= 64 && lastByte <= roundCount - 32) return hash.subarray(0, 32);
    await task.checkpoint();
  }
}

/** Algorithm 2.A. Returns the file key if `password` is that of `role`. */
export async function authenticateAes256(
  settings: EncryptionSettings,
  password: Uint8Array,
  role: 'user' | 'owner',
  task: Task,
): Promise<Uint8Array | null> {
  const [entry, wrappedKey, userHash] =
    role === 'user'
      ? [settings.userHash, settings.userKey, NO_BYTES]
      : [settings.ownerHash, settings.ownerKey, settings.userHash];
  const input = { revision: settings.revision, password, userHash };
  const hash = await hashPassword(input, entry.subarray(32, 40), task);
  if (!equalBytes(hash, entry.subarray(0, 32))) return null;
  const wrappingKey = await hashPassword(input, entry.subarray(40, 48), task);
  return createUnpaddedCbc(wrappingKey).decrypt(wrappedKey);
}

/** Algorithms 8 and 9. */
async function wrapFileKey(fileKey: Uint8Array, input: HashInput, task: Task) {
  const [validationSalt, keySalt] = [randomBytes(8), randomBytes(8)];
  const hash = await hashPassword(input, validationSalt, task);
  const wrappingKey = await hashPassword(input, keySalt, task);
  return {
    entry: concatBytes(hash, validationSalt, keySalt),
    wrappedKey: createUnpaddedCbc(wrappingKey).encrypt(fileKey),
  };
}

/** Returns the revision 6 entries for which `password` is both the user's and the owner's. */
export async function createPasswordEntries(
  fileKey: Uint8Array,
  password: Uint8Array,
  permissions: number,
  task: Task,
): Promise<Record<'U' | 'UE' | 'O' | 'OE' | 'Perms', Uint8Array>> {
  const user = await wrapFileKey(fileKey, { revision: 6, password, userHash: NO_BYTES }, task);
  const owner = await wrapFileKey(fileKey, { revision: 6, password, userHash: user.entry }, task);
  // Algorithm 10. On one block, CBC with a zero vector is the ECB mode that it asks for.
  const permissionBlock = concatBytes(
    encodeInt32(permissions),
    encodeInt32(-1),
    encodeBinaryText('Tadb'),
    randomBytes(4),
  );
  return {
    U: user.entry,
    UE: user.wrappedKey,
    O: owner.entry,
    OE: owner.wrappedKey,
    Perms: createUnpaddedCbc(fileKey).encrypt(permissionBlock),
  };
}
