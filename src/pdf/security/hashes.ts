import md5 from 'node-forge/lib/md5';
import sha256 from 'node-forge/lib/sha256';
import sha512 from 'node-forge/lib/sha512';

import { decodeBinaryText, encodeBinaryText } from '../binaryText';

const ALGORITHMS = { md5, sha256, sha384: sha512.sha384, sha512 };

export function computeHash(
  algorithm: keyof typeof ALGORITHMS,
  ...parts: Uint8Array[]
): Uint8Array {
  const hash = ALGORITHMS[algorithm].create();
  for (const part of parts) hash.update(decodeBinaryText(part));
  return encodeBinaryText(hash.digest().getBytes());
}
