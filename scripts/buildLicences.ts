// Writes the list that Settings shows under "Open-source licences".
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'assets/generated/licences.json';

/** The dependencies of these packages are build tools, which the app does not contain. */
const TOOLCHAIN_PACKAGE = /^(expo(-.+)?|react-native(-worklets|-reanimated|-blob-util)?)$/;

interface Notice {
  name: string;
  licence: string;
  text: string;
}

interface Manifest {
  license?: string;
  homepage?: string;
  dependencies?: Record<string, string>;
}

function createLinkNotice(name: string, licence: string, homepage: string): Notice {
  return {
    name,
    licence,
    text: `Used under the ${licence} licence, which is published at ${homepage}`,
  };
}

/** Native libraries that Gradle links, or that a package contains in compiled form. */
const NATIVE_NOTICES = [
  createLinkNotice(
    'AndroidPdfViewer',
    'Apache-2.0',
    'https://github.com/zacharee/AndroidPdfViewer',
  ),
  createLinkNotice('Leptonica', 'BSD-2-Clause', 'http://www.leptonica.org'),
  createLinkNotice('OpenCV', 'Apache-2.0', 'https://opencv.org/license/'),
  createLinkNotice('PDFium', 'BSD-3-Clause', 'https://pdfium.googlesource.com/pdfium/'),
  createLinkNotice('Tesseract', 'Apache-2.0', 'https://github.com/tesseract-ocr/tesseract'),
  createLinkNotice(
    'Tesseract4Android',
    'Apache-2.0',
    'https://github.com/adaptech-cz/Tesseract4Android',
  ),
];

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (parentDirectory === '.') throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function readNotice(name: string, directory: string): Notice {
  const { license = 'See text', homepage = `https://www.npmjs.com/package/${name}` } =
    readManifest(directory);
  const text = readdirSync(directory)
    .filter((fileName) => /^(licen[sc]e|notice)/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim())
    .join('\n\n')
    // Licence files are wrapped for terminals.
    .replace(/(?<=\S)[ \t]*\r?\n[ \t]*(?=\S)/g, ' ');
  return text ? { name, licence: license, text } : createLinkNotice(name, license, homepage);
}

function collectNotices(parentDirectory: string, notices: Map<string, Notice>): void {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
    if (notices.has(name) || name.startsWith('@types/')) continue;
    const directory = findPackageDirectory(name, parentDirectory);
    notices.set(name, readNotice(name, directory));
    if (!TOOLCHAIN_PACKAGE.test(name)) collectNotices(directory, notices);
  }
}

const notices = new Map(NATIVE_NOTICES.map((notice) => [notice.name, notice]));
collectNotices('.', notices);
const sortedNotices = [...notices.values()].sort((first, second) =>
  first.name.replace('@', '').localeCompare(second.name.replace('@', '')),
);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(sortedNotices));
