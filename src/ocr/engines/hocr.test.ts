import fc from 'fast-check';

import { parseHocr } from './hocr';

const formatWord = (text, box, confidence = 95) =>
  `<span class='ocrx_word' title='bbox ${box}; x_wconf ${confidence}'>${text}</span>`;
const formatLine = (
  words,
  title = 'bbox 10 20 300 50; baseline 0 -6; x_size 30',
  className = 'ocr_line',
) => `<span class='${className}' title="${title}">${words.join('\n')}</span>`;

const PAGE = `<div class='ocr_page' title='image "a;b"; bbox 0 0 400 200'><p class='ocr_par'>
  ${formatLine([formatWord('<strong>R&amp;D</strong>', '10 20 90 44'), formatWord('it&#39;s', '100 20 160 44', 42)])}
  ${formatLine([formatWord('Total', '10 70 90 94')], 'bbox 10 70 90 100; baseline 0 -6; x_size 30', 'ocr_header')}
</p></div>`;

test('reads words, entities and every kind of line', async () => {
  const { text, words } = await parseHocr(PAGE);

  expect(text).toBe("R&D it's\nTotal");
  expect(words.map(({ lineIndex }) => lineIndex)).toEqual([0, 0, 1]);
});

test('a page that is parsed in many chunks loses nothing at their boundaries', async () => {
  const { text } = await parseHocr(PAGE.repeat(500));

  expect(text).toBe(Array(500).fill("R&D it's\nTotal").join('\n'));
});

test('marks a word of low confidence as uncertain', async () => {
  expect((await parseHocr(PAGE)).words.slice(0, 2)).toMatchObject([
    { confidence: 0.95, isUncertain: false },
    { confidence: 0.42, isUncertain: true },
  ]);
});

test('a word has the height of its line, whatever its own letters', async () => {
  const hocr = formatLine([formatWord('Ally', '10 20 90 50'), formatWord('can', '100 30 160 44')]);
  const [tall, short] = (await parseHocr(hocr)).words;

  expect([short.box.y, short.box.height]).toEqual([tall.box.y, tall.box.height]);
});

test('a word follows a sloping baseline', async () => {
  const hocr = formatLine(
    [formatWord('slope', '110 20 210 50')],
    'bbox 10 20 300 60; baseline 0.1 -30; x_size 20',
  );
  const [start, end] = (await parseHocr(hocr)).words[0].quad;

  expect((end.y - start.y) / (end.x - start.x)).toBeCloseTo(0.1);
});

test('a box that covers the next word is shortened', async () => {
  const hocr = formatLine([formatWord('one', '10 20 300 44'), formatWord('two', '100 20 160 44')]);
  const { box } = (await parseHocr(hocr)).words[0];

  expect(box.x + box.width).toBeLessThan(105);
});

test('CJK tokens are joined without spaces', async () => {
  const hocr = formatLine([formatWord('東京', '10 20 70 50'), formatWord('都', '70 20 100 50')]);

  expect((await parseHocr(hocr)).text).toBe('東京都');
});

test('blank words and words without a valid box are left out', async () => {
  const words = [
    formatWord(' ', '1 1 9 9'),
    formatWord('a', '9 9 1 1'),
    formatWord('b', 'x y z w'),
  ];

  expect(await parseHocr(formatLine(words))).toEqual({ text: '', words: [] });
});

test('damaged markup gives only well-formed words', async () => {
  const insertion = fc.oneof(
    fc.string(),
    fc.constantFrom('<', '</span>', "'", '-', '1e999', 'NaN', '; x_size 0'),
  );
  const edit = fc.tuple(fc.nat(PAGE.length), fc.nat(12), insertion);
  const applyEdit = (hocr, [index, length, text]) =>
    hocr.slice(0, index) + text + hocr.slice(index + length);

  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 6 }), async (edits) =>
      (await parseHocr(edits.reduce(applyEdit, PAGE))).words.every(
        ({ text, box, confidence }) =>
          /^\S+$/.test(text) &&
          Object.values(box).every(Number.isFinite) &&
          box.width > 0 &&
          box.height > 0 &&
          confidence >= 0 &&
          confidence <= 1,
      ),
    ),
    { numRuns: 1000 },
  );
});
