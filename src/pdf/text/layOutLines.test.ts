import fc from 'fast-check';

import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { layOutLines } from './layOutLines';
import { TextShaper } from './shaper';

const shaper = new TextShaper(createNodeAssetLoader());

async function layOutText(text, maxWidth?) {
  await shaper.loadFonts([{ text }]);
  return [...layOutLines(shaper, [{ text }], { fontSize: 10, maxWidth })];
}

const getRunText = (run) => run.clusters.map((cluster) => cluster.text).join('');
const getLineText = (line) => line.runs.map(getRunText).join('');
const getGlyphIds = (line) =>
  line.runs.flatMap((run) => run.clusters.flatMap(({ glyphs }) => glyphs.map(({ id }) => id)));

test.each([
  ['after a hyphen', 'well-known fact', 40, ['well-', 'known', 'fact']],
  ['not at a no-break space', 'is 10\u00a0km', 32, ['is', '10\u00a0km']],
  ['not before Chinese punctuation', '你好世界。再见', 41, ['你好世', '界。再见']],
  ['between Thai words', 'วันนี้อากาศดีมาก', 32, ['วันนี้', 'อากาศ', 'ดีมาก']],
  ['at each newline', 'a\r\n\nb\n', undefined, ['a', '', 'b', '']],
  ['not inside an emoji sequence', '👨‍👩‍👧👍🏽', 1, ['👨‍👩‍👧', '👍🏽']],
])('lines break %s', async (_, text, maxWidth, expectedLines) => {
  expect((await layOutText(text, maxWidth)).map(getLineText)).toEqual(expectedLines);
});

test('numbers and Latin words keep their order inside right-to-left text', async () => {
  const [line] = await layOutText('سعر 125 من Acme Books');
  expect(line.isRightToLeft).toBe(true);
  expect(line.runs.map(getRunText).join('')).toBe('Acme Books من 125 سعر');
});

test('an emoji does not decide the direction of a paragraph', async () => {
  const [line] = await layOutText('😀 שלום');
  expect(line.isRightToLeft).toBe(true);
});

test('brackets are mirrored in right-to-left text', async () => {
  const [[rightToLeft], [leftToRight]] = [await layOutText('א('), await layOutText(')')];
  expect(getGlyphIds(rightToLeft)[0]).toBe(getGlyphIds(leftToRight)[0]);
});

test('Arabic letters take their joined forms', async () => {
  const [line] = await layOutText('ععع');
  expect(new Set(getGlyphIds(line)).size).toBe(3);
});

test('a Devanagari conjunct with a vowel sign is one cluster', async () => {
  const [line] = await layOutText('क्षिति');
  expect(line.runs[0].clusters.map(({ text }) => text)).toEqual(['क्षि', 'ति']);
});

test('cached pair kerning equals shaping the whole word', async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^[AVTWYLafijorty1.,'"ёДГόΑ]{1,12}$/), async (word) => {
      await shaper.loadFonts([{ text: word }]);
      const [{ font, clusters }] = shaper.shapeWord(word, {}, 0);
      const { glyphs, positions } = font.typeface.font.layout(word, { calt: false });
      expect(clusters.map((cluster) => [cluster.glyphs[0].id, cluster.width])).toEqual(
        glyphs.map(({ id }, index) => [id, font.typeface.toGlyphSpace(positions[index].xAdvance)]),
      );
    }),
  );
});

test('lines fit their width and hold every character once', async () => {
  const unit = fc.constantFrom(...'aW-, \nبلאב東。', 'é', 'कि', 'น้ำ', '👍🏽');
  const sortCharacters = (text) => [...text.replace(/\s/g, '')].sort();
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, maxLength: 80, size: 'max' }),
      fc.integer({ min: 20, max: 200 }),
      async (text, maxWidth) => {
        const lines = await layOutText(text, maxWidth);
        for (const line of lines) expect(line.width).toBeLessThanOrEqual(maxWidth + 1e-6);
        expect(sortCharacters(lines.map(getLineText).join(''))).toEqual(sortCharacters(text));
      },
    ),
  );
});
