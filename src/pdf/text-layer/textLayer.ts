import { type PDFDict, PDFHexString, type PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { convertRectToQuad, getBoundingRect, mapQuad } from '../../core/geometry';
import { decodeStream } from '../filters/decodeStream';
import { createFormEntries } from '../formXObject';
import { getBoolean, getDict, getNumber, getText } from '../objects';
import { addPageResource, appendPageContent, detachDict } from '../pageContent';
import { getPageTransform } from '../pageTransform';
import type { PdfPage } from '../pdfFile';
import { embedGlyphlessFont } from './glyphlessFont';
import { FONT_RESOURCE_NAME, formatLayerContent, parseLayerContent } from './layerContent';
import type { LayerSummary, LayerWord } from './model';
import { narrowResources } from './narrowResources';

/** The entry that marks a form XObject as a page's text layer, and holds its summary. */
const LAYER_KEY = 'SheafTextLayer';

/** XObject dictionaries without a layer. One that all pages share is searched only once. */
const layerlessDicts = new WeakSet<PDFDict>();

export function getLayerInfo(form: PDFStream): PDFDict | undefined {
  return getDict(form.dict, LAYER_KEY);
}

function findLayer(page: PdfPage) {
  const xObjects = getDict(getDict(page.dict, 'Resources'), 'XObject');
  if (!xObjects || layerlessDicts.has(xObjects)) return null;
  for (const name of xObjects.keys()) {
    const form = xObjects.lookup(name);
    const info = form instanceof PDFStream ? getLayerInfo(form) : undefined;
    if (form instanceof PDFStream && info) return { name, form, info };
  }
  layerlessDicts.add(xObjects);
  return null;
}

/** Returns null if this app has not recognized the page. Decodes no stream. */
export function getLayerSummary(page: PdfPage): LayerSummary | null {
  const info = findLayer(page)?.info;
  if (!info) return null;
  return {
    wordCount: getNumber(info, 'WordCount') ?? 0,
    uncertainWordCount: getNumber(info, 'UncertainWordCount') ?? 0,
    hasCorrections: getBoolean(info, 'HasCorrections') ?? false,
  };
}

/** Returns the words in reading order, or null if this app has not recognized the page. */
export function readTextLayer(page: PdfPage): LayerWord[] | null {
  const layer = findLayer(page);
  if (!layer) return null;
  const { toDisplayed } = getPageTransform(page);
  const characters = Array.from(getText(layer.info, 'Characters') ?? '');
  return parseLayerContent(decodeStream(layer.form), characters).map((word) => ({
    ...word,
    quad: mapQuad(word.quad, toDisplayed),
  }));
}

/** Reduces whitespace, control characters and unpaired surrogates to single inner spaces. */
function cleanText(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

interface FormattedLayer {
  content: string;
  /** The font's characters in the order of their CIDs. */
  characters: string[];
  summary: LayerSummary;
}

/** The first half of `writeTextLayer`, for a caller that yields between the two. */
export function formatTextLayer(
  page: PdfPage,
  displayedWords: readonly LayerWord[],
): FormattedLayer {
  const { toUserSpace } = getPageTransform(page);
  const words = displayedWords
    .map((word) => ({ ...word, text: cleanText(word.text), quad: mapQuad(word.quad, toUserSpace) }))
    .filter(({ text }) => text !== '');
  const characters = [...new Set(` ${words.map(({ text }) => text).join('')}`)];
  const summary = {
    wordCount: words.length,
    uncertainWordCount: words.filter(({ isUncertain }) => isUncertain).length,
    hasCorrections: displayedWords.some(({ isCorrected }) => isCorrected),
  };
  return { content: formatLayerContent(words, characters), characters, summary };
}

function embedLayer(page: PdfPage, { content, characters, summary }: FormattedLayer): PDFRef {
  const { context } = page.dict;
  const { size, toUserSpace } = getPageTransform(page);
  const bounds = getBoundingRect(convertRectToQuad({ x: 0, y: 0, ...size }).map(toUserSpace));
  const form = context.flateStream(content, {
    ...createFormEntries(bounds),
    Resources: { Font: { [FONT_RESOURCE_NAME]: embedGlyphlessFont(context, characters) } },
    [LAYER_KEY]: {
      Characters: PDFHexString.fromText(characters.join('')),
      WordCount: summary.wordCount,
      UncertainWordCount: summary.uncertainWordCount,
      HasCorrections: summary.hasCorrections,
    },
  });
  return context.register(form);
}

/** The second half of `writeTextLayer`. */
export function attachTextLayer(page: PdfPage, layer: FormattedLayer): void {
  narrowResources(page);
  const ref = embedLayer(page, layer);
  const name = findLayer(page)?.name;
  if (name) detachDict(detachDict(page.dict, 'Resources'), 'XObject').set(name, ref);
  else appendPageContent(page, `${addPageResource(page, 'XObject', ref)} Do`);
}

/** Adds the page's invisible text, or replaces what an earlier call wrote. */
export function writeTextLayer(page: PdfPage, words: readonly LayerWord[]): void {
  attachTextLayer(page, formatTextLayer(page, words));
}
