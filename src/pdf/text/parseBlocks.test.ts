import fc from 'fast-check';

import { createTask } from '../../core/task';
import { getBlockText, parseBlocks } from './parseBlocks';

const parseHtml = (html) => parseBlocks(html, createTask());

test('bold and italic nest', async () => {
  const [block] = await parseHtml('<p>a<strong>b<em>c</em></strong><em>d</em></p>');
  expect(block.spans).toEqual([
    { text: 'a', isBold: false, isItalic: false },
    { text: 'b', isBold: true, isItalic: false },
    { text: 'c', isBold: true, isItalic: true },
    { text: 'd', isBold: false, isItalic: true },
  ]);
});

test('entities and line breaks become text', async () => {
  const blocks = await parseHtml('<p>&lt;b&gt; &amp;amp;<br>two  spaces</p>');
  expect(blocks.map(getBlockText)).toEqual(['<b> &amp;\ntwo  spaces']);
});

test('each list level keeps its own count and marker style', async () => {
  const inner = '<ol start="26"><li><p>b</p></li><li><p>c</p><ul><li><p>d</p></li></ul></li></ol>';
  const blocks = await parseHtml(`<ol><li><p>a</p>${inner}<p>e</p></li><li><p>f</p></li></ol>`);
  expect(blocks.map(({ marker, listDepth }) => [marker, listDepth])).toEqual([
    ['1.', 1],
    ['z.', 2],
    ['aa.', 2],
    ['▪', 3],
    [undefined, 1],
    ['2.', 1],
  ]);
});

test('unbalanced and unknown tags lose no text', async () => {
  const tagName = fc.constantFrom(...'p h1 h2 ul ol li strong em br div constructor'.split(' '));
  const token = fc.oneof(
    tagName.map((name) => ({ html: `<${name}>`, text: '' })),
    tagName.map((name) => ({ html: `</${name}>`, text: '' })),
    fc
      .constantFrom('-1', '0', 'x', '1e99')
      .map((start) => ({ html: `<ol start=${start}>`, text: '' })),
    fc.stringMatching(/^[a-z]{1,5}$/).map((text) => ({ html: text, text })),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(token, { maxLength: 50, size: 'max' }), async (tokens) => {
      const blocks = await parseHtml(tokens.map(({ html }) => html).join(''));
      const text = blocks.map(getBlockText).join('').replace(/\n/g, '');
      expect(text).toBe(tokens.map((part) => part.text).join(''));
      for (const { marker = '1.' } of blocks) expect(marker).toMatch(/^([•◦▪]|(\d+|[a-z]+)\.)$/);
    }),
    { numRuns: 300 },
  );
});

test('arbitrary markup gives no more text than it holds', async () => {
  const unit = fc.constantFrom(...'<>/&;#"=! -pli1\0\ud800');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 200, size: 'max' }), async (html) => {
      const text = (await parseHtml(html)).map(getBlockText).join('');
      expect(text.length).toBeLessThanOrEqual(html.length);
    }),
    { numRuns: 300 },
  );
});

test('deeply nested lists do not overflow the stack', async () => {
  const [block] = await parseHtml(`${'<ul><li>'.repeat(10_000)}deep`);
  expect(block).toMatchObject({ listDepth: 10_000, spans: [{ text: 'deep' }] });
});
