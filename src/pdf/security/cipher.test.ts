import { createCipheriv, createDecipheriv } from 'node:crypto';

import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';

import { createByteRange, readChunks } from '../byteRange';
import {
  CIPHER_CHUNK_LENGTH,
  decryptBytes,
  encryptBytes,
  encryptData,
  getEncryptedLength,
} from './cipher';
import { computeHash } from './hashes';
import { preparePassword } from './passwordEncoding';

const key = Uint8Array.from({ length: 32 }, (_, index) => index);
const aes = { algorithm: 'aes', key };

const plaintexts = fc
  .tuple(fc.integer({ min: 0, max: 2 }), fc.integer({ min: -17, max: 17 }))
  .map(([chunkCount, offset]) => Math.abs(chunkCount * CIPHER_CHUNK_LENGTH + offset))
  .map((length) => Uint8Array.from({ length }, (_, index) => index % 251));

test.each([
  ['0102030405', 'b2396305f03dc027ccc3524a0a1118a8'],
  ['0102030405060708090a0b0c0d0e0f10', '9ac7cc9a609d1ef7b2932899cde41b97'],
])('RC4 with key %s gives the key stream of RFC 6229', (keyHex, expectedHex) => {
  const keyStream = encryptBytes({ algorithm: 'rc4', key: hexToBytes(keyHex) }, new Uint8Array(16));
  expect(bytesToHex(keyStream)).toBe(expectedHex);
});

test('AES-256 decrypts the CBC vector of NIST SP 800-38A', () => {
  const nistKey = hexToBytes('603deb1015ca71be2b73aef0857d77811f352c073b6108d72d9810a30914dff4');
  const data = hexToBytes('000102030405060708090a0b0c0d0e0ff58c4c04d6e5f1ba779eabfb5f7bfbd6');
  expect(bytesToHex(decryptBytes({ algorithm: 'aes', key: nistKey }, data))).toBe(
    '6bc1bee22e409f96e93d7e117393172a',
  );
});

test.each([
  ['md5', '900150983cd24fb0'],
  ['sha256', 'ba7816bf8f01cfea'],
  ['sha384', 'cb00753f45a35e8b'],
  ['sha512', 'ddaf35a193617aba'],
])('%s of "abc" starts with the published digest', (algorithm, expectedHex) => {
  expect(bytesToHex(computeHash(algorithm, utf8ToBytes('abc')).subarray(0, 8))).toBe(expectedHex);
});

test('OpenSSL decrypts data that is encrypted in chunks', () => {
  fc.assert(
    fc.property(plaintexts, (plaintext) => {
      const chunks = readChunks(createByteRange(plaintext), CIPHER_CHUNK_LENGTH);
      const data = concatBytes(...encryptData(aes, chunks));
      const decipher = createDecipheriv('aes-256-cbc', key, data.subarray(0, 16));
      const decrypted = Buffer.concat([decipher.update(data.subarray(16)), decipher.final()]);
      expect(decrypted.equals(plaintext)).toBe(true);
      expect(data.length).toBe(getEncryptedLength(aes, plaintext.length));
    }),
  );
});

test('data that OpenSSL encrypts is decrypted in chunks', () => {
  fc.assert(
    fc.property(plaintexts, (plaintext) => {
      const iv = key.subarray(8, 24);
      const cipher = createCipheriv('aes-256-cbc', key, iv);
      const data = new Uint8Array(Buffer.concat([iv, cipher.update(plaintext), cipher.final()]));
      expect(Buffer.compare(decryptBytes(aes, data), plaintext)).toBe(0);
    }),
  );
});

test('equal plaintexts get different initialization vectors', () => {
  expect(encryptBytes(aes, key)).not.toEqual(encryptBytes(aes, key));
});

test.each([0, 5, 16, 31])('AES data of %i bytes decrypts to nothing', (length) => {
  expect(decryptBytes(aes, new Uint8Array(length))).toHaveLength(0);
});

test.each([
  ['I\u00adX', 'IX'],
  ['USER', 'USER'],
  ['\u00aa', 'a'],
  ['\u2168', 'IX'],
])('SASLprep maps %s to %s, as in RFC 4013', (password, expectedPassword) => {
  expect(preparePassword(password)).toBe(expectedPassword);
});
