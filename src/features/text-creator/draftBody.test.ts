import fc from 'fast-check';

import { diffBlocks } from '../../../webviews/editor/diffBlocks';
import { createTask } from '../../core/task';
import { getBlockText, parseBlocks } from '../../pdf/text/parseBlocks';
import {
  applyBodyChange,
  convertParagraphsToHtml,
  countBodyWords,
  createBody,
  getBodyHtml,
} from './draftBody';

test('the body follows any sequence of changes from the editor', () => {
  const blocks = fc.array(fc.constantFrom('<p>a</p>', '<p>b</p>', '<h1>c</h1>'));
  fc.assert(
    fc.property(fc.array(blocks, { minLength: 1 }), (versions) => {
      let body = createBody('<p>loaded</p>');
      versions.forEach((version, index) => {
        body = applyBodyChange(body, diffBlocks(versions[index - 1] ?? [], version, String));
        expect(getBodyHtml(body)).toBe(version.join(''));
      });
    }),
  );
});

test('a change holds only the edited block', () => {
  expect(diffBlocks(['a', 'b', 'c'], ['a', 'B', 'c'], String).blocksHtml).toEqual(['B']);
});

test('formatting inside a word does not split it, and a line break does', () => {
  expect(countBodyWords(createBody('<p>un<em>usual</em><br>one&nbsp;</p><p>two</p>'))).toBe(3);
});

test('dictated and recognized text stays text', async () => {
  const unit = fc.constantFrom('<', '>', '&', 'amp;', 'p', '/', 'script', ' ', '\n');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit })), async (paragraphs) => {
      const blocks = await parseBlocks(
        convertParagraphsToHtml(paragraphs.map((text) => ({ text }))),
        createTask(),
      );
      expect(blocks.map(getBlockText)).toEqual(paragraphs);
    }),
  );
});

test('a heading level becomes its tag', () => {
  const paragraphs = [{ text: 'Rent', headingLevel: 2 }, { text: 'Due monthly' }];
  expect(convertParagraphsToHtml(paragraphs)).toBe('<h2>Rent</h2><p>Due monthly</p>');
});
