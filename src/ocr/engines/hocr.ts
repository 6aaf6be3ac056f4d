import { Parser } from 'htmlparser2';

import type { Quad } from '../../core/geometry';
import { createTask, type Task } from '../../core/task';
import { ASCENT, DESCENT } from '../../pdf/text-layer/model';
import type { OcrResult } from '../../services/ocr';
import { createOcrResult, type EngineWord } from './ocrResult';

const LINE_CLASSES = ['ocr_line', 'ocr_header', 'ocr_caption', 'ocr_textfloat'];
/** Takes about 10 ms to parse on Hermes. */
const CHUNK_LENGTH = 8192;
const MIN_CERTAIN_CONFIDENCE = 0.8;
/** `x_size` spans ascenders and descenders, which is a little less than the font size. */
const FONT_SIZE_PER_ROW_HEIGHT = 1.07;
/** hOCR boxes enclose the ink; a word's advance width includes this share of the font size. */
const SIDE_BEARING = 0.04;
/** An I or a 1 takes up much more room than its stroke. */
const NARROW_LETTER_WIDTH = 0.26;
const DIGIT_WIDTH = 0.45;

type Box = [left: number, top: number, right: number, bottom: number];

interface HocrElement {
  title: string;
  text: string;
  words: HocrElement[];
}

/** Matches a property of a `title` attribute such as `bbox 1 2 3 4; x_wconf 95`. */
function createPropertyPattern(name: string): RegExp {
  return new RegExp(String.raw`(?:^|;)\s*${name}((?: -?\d{1,6}(?:\.\d+)?)+)\s*(?:;|$)`);
}

const BOX = createPropertyPattern('bbox');
const BASELINE = createPropertyPattern('baseline');
const ROW_HEIGHT = createPropertyPattern('x_size');
const CONFIDENCE = createPropertyPattern('x_wconf');

/** Returns no values unless all of them are numbers. */
function readProperty(title: string, pattern: RegExp): number[] {
  return pattern.exec(title)?.[1]?.slice(1).split(' ').map(Number) ?? [];
}

function readBox({ title }: HocrElement): Box | null {
  const [left = 0, top = 0, right = 0, bottom = 0] = readProperty(title, BOX);
  return right > left && bottom > top ? [left, top, right, bottom] : null;
}

async function readLines(hocr: string, task: Task): Promise<HocrElement[]> {
  const lines: HocrElement[] = [];
  /** For each open tag, the word that its text belongs to. */
  const openWords: (HocrElement | undefined)[] = [];
  const parser = new Parser({
    onopentag(_name, { class: className = '', title = '' }) {
      const element = { title, text: '', words: [] };
      if (LINE_CLASSES.includes(className)) lines.push(element);
      if (className === 'ocrx_word') lines.at(-1)?.words.push(element);
      openWords.push(className === 'ocrx_word' ? element : openWords.at(-1));
    },
    ontext(text) {
      const word = openWords.at(-1);
      if (word) word.text += text;
    },
    onclosetag: () => openWords.pop(),
  });
  for (let start = 0; start < hocr.length; start += CHUNK_LENGTH) {
    parser.write(hocr.slice(start, start + CHUNK_LENGTH));
    await task.checkpoint();
  }
  parser.end();
  return lines;
}

function convertLine(line: HocrElement): EngineWord[] {
  const lineBox = readBox(line);
  if (!lineBox) return [];
  const [lineLeft, lineTop, , lineBottom] = lineBox;
  const [slope = 0, offset = 0] = readProperty(line.title, BASELINE);
  const [rowHeight = 0] = readProperty(line.title, ROW_HEIGHT);
  const fontSize = (rowHeight > 0 ? rowHeight : lineBottom - lineTop) * FONT_SIZE_PER_ROW_HEIGHT;
  const getPoint = (x: number, rise: number) => ({
    x,
    y: lineBottom + offset + slope * (x - lineLeft) - rise * fontSize,
  });

  const words = line.words.flatMap((word) => {
    const [box, text] = [readBox(word), word.text.replace(/\s/g, '')];
    const [percentage = 0] = readProperty(word.title, CONFIDENCE);
    const confidence = Math.min(Math.max(percentage / 100, 0), 1);
    return box && text ? [{ text, confidence, left: box[0], right: box[2] }] : [];
  });
  return words.map(({ text, confidence, ...edges }, index) => {
    // Tesseract sometimes extends a box over the words that follow it.
    const nextLeft = words[index + 1]?.left ?? Infinity;
    const inkRight = nextLeft > edges.left ? Math.min(edges.right, nextLeft) : edges.right;
    const minWidth = (text === '1' ? DIGIT_WIDTH : NARROW_LETTER_WIDTH) * fontSize;
    const bearing = Math.max(SIDE_BEARING * fontSize, (minWidth - (inkRight - edges.left)) / 2);
    const [left, right] = [edges.left - bearing, inkRight + bearing];
    const quad: Quad = [
      getPoint(left, ASCENT),
      getPoint(right, ASCENT),
      getPoint(right, -DESCENT),
      getPoint(left, -DESCENT),
    ];
    return { text, quad, confidence, isUncertain: confidence < MIN_CERTAIN_CONFIDENCE };
  });
}

/** Converts Tesseract's hOCR. A line or word without a valid box is left out. */
export async function parseHocr(hocr: string, task = createTask()): Promise<OcrResult> {
  return createOcrResult((await readLines(hocr, task)).map(convertLine));
}
