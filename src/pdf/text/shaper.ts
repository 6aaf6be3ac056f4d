import { collectGraphemes } from 'unicode-segmenter/grapheme';

import { AppError } from '../../core/errors';
import { createTask } from '../../core/task';
import type { AssetLoader, FontName } from '../../services/assetLoader';
import { normalizeCharacters, removeInvisible, splitLongText } from './characters';
import { type FontFamily, listFamilies, rankCjkFamilies, selectFont } from './fontFamilies';
import { hasThaiText, loadThaiWordSplitter, type ThaiWordSplitter } from './lineBreaks';
import { createRun, type GlyphRun, type StyledFont, type TextSpan, type TextStyle } from './model';
import { Typeface } from './typeface';

/** Some of fontkit's shapers take quadratic time, so longer words are shaped in parts. */
const MAX_RUN_LENGTH = 200;
const MAX_NAMED_CHARACTER_COUNT = 12;
const ASCII_TEXT = /^[\x20-\x7e]*$/;
/** Non-ASCII text, with the ASCII character before it that a mark may attach to. */
const NON_ASCII_TEXT = /[\x20-\x7e]?[^\n\x20-\x7e]+/g;

function getStyleKey({ isBold, isItalic }: TextStyle): string {
  return (isBold ? 'b' : '-') + (isItalic ? 'i' : '-');
}

function splitGraphemes(text: string): string[] {
  return ASCII_TEXT.test(text) ? text.split('') : collectGraphemes(text);
}

/**
 * Chooses fonts for text and shapes it. It holds the loaded fonts and a cache of words, so keep
 * one for an operation or a screen and no longer.
 */
export class TextShaper {
  splitThaiWords: ThaiWordSplitter | undefined;
  private cjkFamilies: FontFamily[] = [];
  private readonly typefaces = new Map<FontName, Typeface>();
  private readonly styledFonts = new Map<string, StyledFont>();
  private readonly fontsByGrapheme = new Map<string, StyledFont>();
  private readonly runsByWord = new Map<string, GlyphRun[]>();

  constructor(private readonly assetLoader: AssetLoader) {}

  /**
   * Loads the fonts that `spans` need; call it before laying them out.
   * Fails with `unsupportedCharacters`, whose subject lists the characters.
   */
  async loadFonts(spans: readonly TextSpan[], task = createTask()): Promise<void> {
    const allText = spans.map((span) => span.text).join('');
    if (hasThaiText(allText)) this.splitThaiWords ??= await loadThaiWordSplitter();
    this.cjkFamilies = rankCjkFamilies(allText);

    const visited = new Set<string>();
    const unsupported = new Set<string>();
    const parts = spans.flatMap((span) =>
      span.text ? splitLongText(span.text).map((text) => ({ ...span, text })) : span,
    );
    await task.checkpoint();
    for (const span of parts) {
      // The font of a space also covers the rest of ASCII.
      for (const text of [' ', ...(normalizeCharacters(span.text).match(NON_ASCII_TEXT) ?? [])]) {
        for (const grapheme of splitGraphemes(text)) {
          const key = getStyleKey(span) + grapheme;
          if (visited.has(key)) continue;
          visited.add(key);
          if (await this.loadFontFor(grapheme, span)) continue;
          for (const character of grapheme) {
            if (!(await this.loadFontFor(character, span))) unsupported.add(character);
          }
        }
        if (task.isCheckpointDue()) await task.checkpoint();
      }
    }
    if (unsupported.size > 0) throw createUnsupportedError([...unsupported]);
  }

  /** Shapes text that has one style, one bidi level and no line break opportunity inside it. */
  shapeWord(text: string, style: TextStyle, level: number): GlyphRun[] {
    const key = `${getStyleKey(style)}${level} ${text}`;
    let runs = this.runsByWord.get(key);
    if (!runs) {
      runs = this.splitByFont(text, style).map(({ font, graphemes }) =>
        createRun(font, level, font.typeface.shape(graphemes, level % 2 === 1)),
      );
      this.runsByWord.set(key, runs);
    }
    return runs;
  }

  private splitByFont(text: string, style: TextStyle) {
    const groups: { font: StyledFont; graphemes: string[] }[] = [];
    const appendGrapheme = (grapheme: string, font: StyledFont) => {
      const group = groups[groups.length - 1];
      if (group?.font === font && group.graphemes.length < MAX_RUN_LENGTH) {
        group.graphemes.push(grapheme);
      } else {
        groups.push({ font, graphemes: [grapheme] });
      }
    };
    for (const grapheme of splitGraphemes(text)) {
      const font = this.findFont(grapheme, style);
      if (font) {
        appendGrapheme(grapheme, font);
        continue;
      }
      for (const character of removeInvisible(grapheme)) {
        const characterFont = this.findFont(character, style);
        if (!characterFont) throw createUnsupportedError([character]);
        appendGrapheme(character, characterFont);
      }
    }
    return groups;
  }

  /** Returns the best loaded font, or undefined if none covers `grapheme` or it is invisible. */
  private findFont(grapheme: string, style: TextStyle): StyledFont | undefined {
    const key = getStyleKey(style) + grapheme;
    const cachedFont = this.fontsByGrapheme.get(key);
    if (cachedFont || removeInvisible(grapheme) === '') return cachedFont;
    for (const family of listFamilies(grapheme, this.cjkFamilies)) {
      const { name, ...effects } = selectFont(family, style);
      const typeface = this.typefaces.get(name);
      if (!typeface?.covers(grapheme)) continue;
      const fontKey = getStyleKey(style) + name;
      const font = this.styledFonts.get(fontKey) ?? { typeface, ...effects };
      this.styledFonts.set(fontKey, font);
      this.fontsByGrapheme.set(key, font);
      return font;
    }
    return undefined;
  }

  /** Loads candidates until one covers `grapheme`, and resolves to whether one did. */
  private async loadFontFor(grapheme: string, style: TextStyle): Promise<boolean> {
    if (removeInvisible(grapheme) === '') return true;
    for (const family of listFamilies(grapheme, this.cjkFamilies)) {
      const { name } = selectFont(family, style);
      let typeface = this.typefaces.get(name);
      if (!typeface) {
        typeface = new Typeface(name, await this.assetLoader.loadFont(name));
        this.typefaces.set(name, typeface);
      }
      if (typeface.covers(grapheme)) return true;
    }
    return false;
  }
}

function createUnsupportedError(characters: string[]): AppError {
  const named = characters.slice(0, MAX_NAMED_CHARACTER_COUNT);
  const codePoints = named.map((character) => character.codePointAt(0)?.toString(16));
  return new AppError('unsupportedCharacters', `no font covers code points ${codePoints}`, {
    subject: named.join(' ') + (characters.length > named.length ? ' …' : ''),
  });
}
