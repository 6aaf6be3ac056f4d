import {
  buildRawPdf,
  buildTextPdf,
  formatRawStream,
  replaceText,
} from '../../../test/pdf/fixtures';
import {
  editBytes,
  openBytes,
  protectBytes,
  rewriteBytes,
  writeBytes,
} from '../../../test/pdf/memoryFiles';
import {
  checkPdf,
  encryptWithQpdf,
  expandPdf,
  readPageTexts,
  readPdfInfo,
  readQpdfJson,
  transformWithQpdf,
} from '../../../test/pdf/readers';
import {
  buildConfidentialPdf,
  CONFIDENTIAL_STRINGS,
  QPDF_ENCRYPTIONS,
} from '../../../test/pdf/sampleFiles';
import { createTask } from '../../core/task';
import { createMemorySource } from '../../services/fileSystem';
import { getStream, setEntries } from '../objects';
import { createPdf } from '../pdfFile';
import { inspectPdf } from '../reader/inspectPdf';
import { copyStream } from '../streams';
import { createSecurity } from './security';

const COMPOSED_PASSWORD = 'pässwört'.normalize('NFC');
const DECOMPOSED_PASSWORD = 'pässwört'.normalize('NFD');
const plainPdf = buildConfidentialPdf();

const removePassword = (bytes, password) =>
  editBytes(bytes, (pdf) => (pdf.security = null), password);

function expectIntact(bytes, password) {
  checkPdf(bytes, { password });
  const text = expandPdf(bytes, { password }).replace(/\\([()])/g, '$1');
  for (const string of Object.values(CONFIDENTIAL_STRINGS)) expect(text).toContain(string);
  expect(readPageTexts(bytes, { password })).toEqual([CONFIDENTIAL_STRINGS.pageText]);
}

describe.each(Object.entries(QPDF_ENCRYPTIONS))(
  'a file that qpdf encrypted with %s',
  (_, encryption) => {
    const encryptedPdf = encryptWithQpdf(plainPdf, 'user', { encryption });

    test.each(['user', 'owner'])('is decrypted with the %s password', async (password) => {
      expectIntact(await removePassword(encryptedPdf, password));
    });

    test('keeps its encryption when it is rewritten', async () => {
      const output = await rewriteBytes(encryptedPdf, 'user');
      const readEncryption = (bytes) => readQpdfJson(bytes, { password: 'owner' }).encrypt;
      expect(readEncryption(output)).toEqual(readEncryption(encryptedPdf));
      expectIntact(output, 'user');
    });

    test('is rewritten with object streams', async () => {
      const otherArguments = ['--object-streams=generate'];
      const input = encryptWithQpdf(plainPdf, 'user', { encryption, otherArguments });
      expectIntact(await rewriteBytes(input, 'user'), 'user');
    });

    test('stays closed without the right password', async () => {
      await expect(openBytes(encryptedPdf)).rejects.toMatchObject({ code: 'passwordRequired' });
      await expect(openBytes(encryptedPdf, 'usex')).rejects.toMatchObject({
        code: 'incorrectPassword',
      });
    });

    test('opens with an accented password in either Unicode form', async () => {
      const input = encryptWithQpdf(plainPdf, COMPOSED_PASSWORD, { encryption });
      for (const password of [COMPOSED_PASSWORD, DECOMPOSED_PASSWORD]) {
        expect((await openBytes(input, password)).security.acceptedPassword).toBe(
          COMPOSED_PASSWORD,
        );
      }
    });
  },
);

describe('protecting', () => {
  test('uses AES-256 revision 6 and grants every permission', async () => {
    const { encrypt } = readQpdfJson(await protectBytes(plainPdf, 'abcd'), { password: 'abcd' });
    expect(encrypt.parameters).toMatchObject({ R: 6, bits: 256, method: 'AESv3' });
    expect(encrypt).toMatchObject({ userpasswordmatched: true, ownerpasswordmatched: true });
    expect(Object.values(encrypt.capabilities)).not.toContain(false);
  });

  test.each(['disable', 'generate'])('hides every string (object streams: %s)', async (mode) => {
    const qpdfArguments = [`--object-streams=${mode}`, '--compress-streams=n'];
    const output = await protectBytes(transformWithQpdf(plainPdf, qpdfArguments), 'abcd');
    const text = Buffer.from(output).toString('latin1');
    for (const string of Object.values(CONFIDENTIAL_STRINGS)) {
      expect(text).not.toContain(string);
      expect(text.toLowerCase()).not.toContain(Buffer.from(string).toString('hex'));
    }
    expectIntact(output, 'abcd');
  });

  test.each(['', 'abce'])('makes qpdf refuse the password "%s"', async (password) => {
    const output = await protectBytes(plainPdf, 'abcd');
    expect(() => checkPdf(output, { password })).toThrow('invalid password');
  });

  test('normalizes a decomposed password', async () => {
    expectIntact(await protectBytes(plainPdf, DECOMPOSED_PASSWORD), COMPOSED_PASSWORD);
  });

  test('accepts a password of 127 bytes', async () => {
    const password = `${'密'.repeat(42)}x`;
    // poppler's tools cut a password at 32 bytes, so only qpdf reads this file.
    expect(expandPdf(await protectBytes(plainPdf, password), { password })).toContain(
      CONFIDENTIAL_STRINGS.title,
    );
  });

  test.each(['', '\u00ad', 'x'.repeat(128)])('refuses the password "%s"', async (password) => {
    await expect(createSecurity(password, createTask())).rejects.toThrow(RangeError);
  });

  test('uses a new key each time', async () => {
    const createKey = async () =>
      (await createSecurity('abcd', createTask())).getStringCipher({}).key;
    expect(await createKey()).not.toEqual(await createKey());
  });

  test('replaces the earlier password', async () => {
    const input = encryptWithQpdf(plainPdf, 'user', { encryption: QPDF_ENCRYPTIONS['RC4-128'] });
    const output = await protectBytes(input, 'abcd', 'user');
    expectIntact(output, 'abcd');
    expect(() => checkPdf(output, { password: 'user' })).toThrow('invalid password');
  });

  test('encrypts a stream that spans many chunks', async () => {
    const pageText = Array.from({ length: 40 }, (_, index) => `Line ${index}`).join('\n');
    const input = replaceText(buildTextPdf([pageText]), /T\*/g, `T*${' '.repeat(5000)}`);
    const output = await protectBytes(input, 'abcd');
    expect(readPageTexts(output, { password: 'abcd' })).toEqual([pageText]);
    expect(readPageTexts(await removePassword(output, 'abcd'))).toEqual([pageText]);
  });
});

test('a file with only an owner password is edited without one and stays encrypted', async () => {
  const input = encryptWithQpdf(plainPdf, '', { encryption: ['256', '--modify=none'] });
  const output = await editBytes(input, (pdf) => setEntries(pdf.getPage(0).dict, { Rotate: 90 }));
  expect(await inspectPdf(createMemorySource(output))).toMatchObject({ needsPassword: false });
  expect(readPdfInfo(output)).toMatchObject({
    'Page rot': '90',
    Encrypted: readPdfInfo(input).Encrypted,
  });
  expectIntact(output);
});

test('a password that its producer left decomposed opens with the composed form', async () => {
  const pdf = await openBytes(encryptWithQpdf(plainPdf, DECOMPOSED_PASSWORD), COMPOSED_PASSWORD);
  expect(pdf.security.acceptedPassword).toBe(DECOMPOSED_PASSWORD);
});

test('a stream is copied between files with different encryption', async () => {
  const openEncrypted = (name) =>
    openBytes(encryptWithQpdf(plainPdf, name, { encryption: QPDF_ENCRYPTIONS[name] }), name);
  const source = await openEncrypted('RC4-128');
  const target = createPdf();
  target.security = (await openEncrypted('AES-128')).security;
  const stream = getStream(source.getPage(0).dict, 'Contents');
  const contents = target.context.register(copyStream(stream, stream.dict.clone(target.context)));
  setEntries(target.addPage({ width: 300, height: 300 }).dict, { Contents: contents });
  const output = await writeBytes(target);
  expect(expandPdf(output, { password: 'AES-128' })).toContain(CONFIDENTIAL_STRINGS.pageText);
});

test('a stream with the Identity crypt filter is read as plaintext', async () => {
  const { security } = await openBytes(encryptWithQpdf(plainPdf, 'user'), 'user');
  const input = buildRawPdf(
    [
      '<< /Type /Catalog /Pages 2 0 R >>',
      '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
      '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 9 9] /Contents 4 0 R >>',
      formatRawStream('1 2 3 4 re f', '/Filter [/Crypt] /DecodeParms [<< /Name /Identity >>]'),
    ],
    `/Encrypt ${security.dict}`,
  );
  expect(expandPdf(await rewriteBytes(input, 'user'), { password: 'user' })).toContain(
    '1 2 3 4 re f',
  );
});

test.each([
  ['a certificate handler', '/Standard', '/PubSec__'],
  ['an unknown revision', '/R 6', '/R 7'],
  ['an unknown cipher', '/AESV3', '/AESV4'],
])('%s is refused', async (_, pattern, replacement) => {
  const input = replaceText(encryptWithQpdf(plainPdf, 'user'), pattern, replacement);
  await expect(openBytes(input, 'user')).rejects.toMatchObject({ code: 'unsupportedEncryption' });
});
