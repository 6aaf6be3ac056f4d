import { createNodeAssetLoader } from '../../../dev/node/assetLoader';
import { TextShaper } from './shaper';

async function listLoadedFonts(spans) {
  const loadFont = jest.fn(createNodeAssetLoader().loadFont);
  await new TextShaper({ loadFont }).loadFonts(spans);
  return loadFont.mock.calls.map(([name]) => name);
}

test.each([
  ['Café — Ελλάδα, Київ €5', []],
  ['مرحبا، ١٢٣', ['NotoSansArabic-Regular']],
  ['直', ['NotoSansSC-Regular']],
  ['直す', ['NotoSansJP-Regular']],
  ['直 한국', ['NotoSansKR-Regular']],
  ['❤️', ['NotoEmoji-Regular']],
  ['a\u200d\u200f\ufeff\u00ad\0', []],
])('%j loads only the fallback fonts %j', async (text, expectedFallbacks) => {
  expect(await listLoadedFonts([{ text }])).toEqual(['Inter-Regular', ...expectedFallbacks]);
});

test('a style uses its own file where the family has one', async () => {
  const spans = [
    { text: 'a א ก क', isBold: true, isItalic: true },
    { text: 'b', isItalic: true },
  ];
  expect(await listLoadedFonts(spans)).toEqual([
    'Inter-BoldItalic',
    'NotoSansHebrew-Bold',
    'NotoSansThai-Bold',
    'NotoSansDevanagari-Bold',
    'Inter-Italic',
  ]);
});

test('characters that no font covers are named once each', async () => {
  await expect(listLoadedFonts([{ text: 'Hello ሰላም ሰ \ue000' }])).rejects.toMatchObject({
    code: 'unsupportedCharacters',
    subject: 'ሰ ላ ም \ue000',
  });
});
