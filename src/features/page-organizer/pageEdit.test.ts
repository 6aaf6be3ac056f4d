import { buildTextPdf, replaceText } from '../../../test/pdf/fixtures';
import { editBytes } from '../../../test/pdf/memoryFiles';
import { readPageTexts } from '../../../test/pdf/readers';
import { createOrganizerState } from './organizerState';
import { createPageEdit } from './pageEdit';

const report = buildTextPdf(['Alpha', 'Bravo', 'Charlie']);
const firstTwoPages = createOrganizerState(2).pages;

test('deletes a displayed page that the placements leave out', async () => {
  const output = await editBytes(report, createPageEdit(firstTwoPages, 3).apply);
  expect(readPageTexts(output)).toEqual(['Alpha', 'Bravo']);
});

test('refuses a file that has more pages than were displayed', async () => {
  const input = replaceText(report, '/Count 3', '/Count 2');
  await expect(editBytes(input, createPageEdit(firstTwoPages, 2).apply)).rejects.toMatchObject({
    code: 'damagedPdf',
  });
});
