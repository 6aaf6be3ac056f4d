import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import type { Rect, Size } from '../../src/core/geometry';
import { openFont } from '../../src/pdf/text/openFont';
import type { Random } from './random';

/** SVG elements in a coordinate system of `width` by `height`. */
export interface Artwork extends Size {
  elements: string;
}

export interface PageArtwork extends Artwork {
  /** Encloses everything printed on the page. */
  printBounds: Rect;
  words: string[];
}

export const PAGE_LAYOUTS = ['letter', 'note', 'table', 'picture', 'form'] as const;
export type PageLayout = (typeof PAGE_LAYOUTS)[number] | 'receipt';

const WORDS = (
  'the tenant agrees to pay a deposit before moving in and rent is due on first day of each month ' +
  'repairs roof heating are carried out by owner either party may end this agreement with notice'
).split(' ');
const PAPER_COLORS = ['#ffffff', '#fafaf7', '#f6f2e6', '#f2f4f8', '#f4edd8'];

const font = openFont(
  readFileSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
);

function drawRect({ x, y, width, height }: Rect, attributes: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${attributes}/>`;
}

export function drawRepeated(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function getRandomColor(random: Random, saturation: number, lightness: number): string {
  return `hsl(${random.getNumber(0, 360)},${saturation}%,${lightness}%)`;
}

/** Draws outlines, so that no system font is needed. Returns the elements and their width. */
function drawWord(word: string, x: number, y: number, fontSize: number) {
  const scale = fontSize / font.unitsPerEm;
  let width = 0;
  const paths = font.glyphsForString(word).map((glyph) => {
    const transform = `matrix(${scale} 0 0 ${-scale} ${x + width} ${y})`;
    width += glyph.advanceWidth * scale;
    return `<path transform="${transform}" d="${glyph.path.toSVG()}"/>`;
  });
  return { elements: paths.join(''), width };
}

function drawText(random: Random, area: Rect, fontSize: number, words: string[]): string {
  let elements = '';
  for (let y = area.y + fontSize; y < area.y + area.height; y += fontSize * 1.6) {
    const lineEnd = area.x + area.width * (random.getBoolean(0.8) ? 1 : random.getNumber(0.3, 1));
    for (let x = area.x; ;) {
      const word = random.getItem(WORDS);
      const drawn = drawWord(word, x, y, fontSize);
      if (x + drawn.width > lineEnd) break;
      words.push(word);
      elements += drawn.elements;
      x += drawn.width + fontSize * 0.3;
    }
  }
  return `<g fill="#1c1c22">${elements}</g>`;
}

/** A sky with shapes in it, standing in for a photograph. */
export function drawScenery(random: Random, area: Rect): string {
  const shapes = drawRepeated(14, () => {
    const width = area.width * random.getNumber(0.05, 0.6);
    const height = area.height * random.getNumber(0.05, 0.6);
    const x = area.x + random.getNumber(0, area.width - width);
    const y = area.y + random.getNumber(0, area.height - height);
    const fill = getRandomColor(random, random.getNumber(0, 70), random.getNumber(15, 95));
    const radius = random.getItem([0, width]);
    return drawRect({ x, y, width, height }, `rx="${radius}" fill="${fill}"`);
  });
  return drawRect(area, 'fill="#8fb8de"') + shapes;
}

function drawFigure(random: Random, layout: PageLayout, area: Rect, words: string[]): string {
  if (layout === 'picture') return drawScenery(random, area);
  const isForm = layout === 'form';
  const rowHeight = area.height / 8;
  return drawRepeated(8, (index) => {
    const row = { ...area, y: area.y + index * rowHeight, height: rowHeight };
    const fill = isForm || index % 2 ? '#fff' : '#d5dde8';
    const cell = { x: row.x + 8, y: row.y + 6, width: row.width / 2, height: 14 };
    return drawRect(row, `fill="${fill}" stroke="#333"`) + drawText(random, cell, 10, words);
  });
}

function getPageSize(random: Random, layout: PageLayout): Size {
  if (layout === 'receipt') return { width: 226, height: Math.round(random.getNumber(620, 1100)) };
  return random.getBoolean() ? { width: 595, height: 842 } : { width: 612, height: 792 };
}

/** Draws a printed page in points. A form is white boxes on tinted paper. */
export function drawPage(random: Random, layout: PageLayout): PageArtwork {
  const size = getPageSize(random, layout);
  const margin = layout === 'receipt' ? random.getNumber(12, 20) : random.getNumber(36, 72);
  const [width, height] = [size.width - 2 * margin, size.height - 2 * margin];
  const printBounds = { x: margin, y: margin, width, height };
  const words: string[] = [];
  const fontSize = random.getNumber(10, 13);
  const textShare = { letter: 1, receipt: 1, note: 0.2, table: 0.25, picture: 0.25, form: 0.1 };
  const textHeight = height * textShare[layout] - 40;

  const paperColor = layout === 'form' ? '#e3e9e2' : random.getItem(PAPER_COLORS);
  let elements = drawRect({ x: 0, y: 0, ...size }, `fill="${paperColor}"`);
  elements += drawText(random, { ...printBounds, height: textHeight }, fontSize, words);
  if (layout === 'table' || layout === 'picture' || layout === 'form') {
    const area = { x: margin, y: margin + textHeight + 20, width, height: height * 0.6 };
    elements += drawFigure(random, layout, area, words);
  }
  const footer = { x: margin, y: margin + height - 14, width: 110, height: 14 };
  elements += drawText(random, footer, 9, words);
  return { ...size, elements, printBounds, words };
}

/** Returns RGB pixels, `scale` per unit of the artwork. */
export async function rasterizeArtwork({ width, height, elements }: Artwork, scale: number) {
  const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
  const svg = `<svg ${size} viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${elements}</svg>`;
  const { data, info } = await sharp(Buffer.from(svg), { unlimited: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
