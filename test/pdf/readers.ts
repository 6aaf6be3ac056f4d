import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import type { Rect } from '../../src/core/geometry';

/* Reads PDFs with qpdf and poppler, which share no code with the app. */

interface ReadOptions {
  password?: string;
}

export interface WordBox extends Rect {
  text: string;
}

export interface RenderedPage {
  width: number;
  height: number;
  /** Three bytes for each pixel. */
  data: Uint8Array;
  getPixel(x: number, y: number): number[];
}

/** Returns the standard output. Throws if the exit status is not 0, as for a qpdf warning. */
function runOnFile(command: string, bytes: Uint8Array, getArguments: (path: string) => string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'sheaf-test-'));
  try {
    const path = join(directory, 'input.pdf');
    writeFileSync(path, bytes);
    const result = spawnSync(command, getArguments(path), { maxBuffer: 2 ** 30 });
    if (result.error) throw result.error;
    if (result.status === 0) return result.stdout;
    throw new Error(`${command} exited with status ${result.status}: ${result.stderr}`);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function runQpdf(bytes: Uint8Array, qpdfArguments: string[], { password = '' }: ReadOptions) {
  return runOnFile('qpdf', bytes, (path) => [`--password=${password}`, path, ...qpdfArguments]);
}

function runPdfToText(bytes: Uint8Array, flags: string[], { password = '' }: ReadOptions) {
  return String(runOnFile('pdftotext', bytes, (path) => ['-upw', password, ...flags, path, '-']));
}

/** Throws if qpdf reports an error or a warning. */
export function checkPdf(bytes: Uint8Array, options: ReadOptions = {}): void {
  runQpdf(bytes, ['--check'], options);
}

export function transformWithQpdf(
  bytes: Uint8Array,
  qpdfArguments: string[],
  options: ReadOptions = {},
): Uint8Array {
  return new Uint8Array(runQpdf(bytes, [...qpdfArguments, '-'], options));
}

export function readQpdfJson(bytes: Uint8Array, options: ReadOptions = {}) {
  return JSON.parse(String(runQpdf(bytes, ['--json'], options)));
}

/** Returns the file as text, decrypted and decompressed, including any unreferenced objects. */
export function expandPdf(bytes: Uint8Array, options: ReadOptions = {}): string {
  const flags = ['--qdf', '--decrypt', '--object-streams=disable', '--preserve-unreferenced', '-'];
  return runQpdf(bytes, flags, options).toString('latin1');
}

export function readPageTexts(bytes: Uint8Array, options: ReadOptions = {}): string[] {
  const pageTexts = runPdfToText(bytes, [], options).split('\f').slice(0, -1);
  return pageTexts.map((text) => text.trim());
}

/** Returns the words of each page, in displayed coordinates. */
export function readWordBoxes(bytes: Uint8Array, options: ReadOptions = {}): WordBox[][] {
  const xml = runPdfToText(bytes, ['-bbox', '-cropbox'], options);
  const pages = DomUtils.getElementsByTagName('page', parseDocument(xml, { xmlMode: true }));
  return pages.map((page) =>
    DomUtils.getElementsByTagName('word', page).map((word) => {
      const [x, y] = [Number(word.attribs.xMin), Number(word.attribs.yMin)];
      const [width, height] = [Number(word.attribs.xMax) - x, Number(word.attribs.yMax) - y];
      return { text: DomUtils.textContent(word), x, y, width, height };
    }),
  );
}

/** Returns pdfinfo's fields, such as "Title", "Pages" and "Page rot". */
export function readPdfInfo(
  bytes: Uint8Array,
  { password = '' }: ReadOptions = {},
): Record<string, string> {
  const output = String(runOnFile('pdfinfo', bytes, (path) => ['-upw', password, path]));
  const lines = [...output.matchAll(/^([^:\n]+): *(.*)$/gm)];
  return Object.fromEntries(lines.map(([, name, value]) => [name, value]));
}

/** At the default of 72 dpi, pixel coordinates are displayed coordinates. */
export function renderPage(
  bytes: Uint8Array,
  pageIndex: number,
  { dpi = 72, password = '' }: ReadOptions & { dpi?: number } = {},
): RenderedPage {
  const pageNumber = String(pageIndex + 1);
  const flags = ['-upw', password, '-cropbox', '-r', String(dpi), '-f', pageNumber, '-singlefile'];
  const ppm = runOnFile('pdftoppm', bytes, (path) => [...flags, path]);
  const [, width = 0, height = 0] = ppm.toString('latin1', 0, 32).split(/\s/).map(Number);
  const data = new Uint8Array(ppm.subarray(ppm.length - width * height * 3));
  const getPixel = (x: number, y: number) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
    return [...data.subarray(offset, offset + 3)];
  };
  return { width, height, data, getPixel };
}

interface EncryptOptions {
  ownerPassword?: string;
  /** The key length and restrictions. */
  encryption?: string[];
  otherArguments?: string[];
}

/** An empty `userPassword` gives a file that has only an owner password. */
export function encryptWithQpdf(
  bytes: Uint8Array,
  userPassword: string,
  { ownerPassword = 'owner', encryption = ['256'], otherArguments = [] }: EncryptOptions = {},
): Uint8Array {
  const encryptArguments = ['--encrypt', userPassword, ownerPassword, ...encryption, '--'];
  return transformWithQpdf(bytes, ['--allow-weak-crypto', ...otherArguments, ...encryptArguments]);
}
