import { createTestLibrary } from '../../test/documents/testLibrary';

const DRAFT = { id: 'draft', title: '', pageSize: 'A4', margin: 'normal', origin: 'typed' };

test('a draft that is reopened during a save has the newer text', async () => {
  const { drafts } = (await createTestLibrary()).library;
  await drafts.save({ ...DRAFT, bodyHtml: '<p>old</p>' });

  const saving = drafts.save({ ...DRAFT, bodyHtml: '<p>new</p>' });

  expect(drafts.get(DRAFT.id).bodyHtml).toBe('<p>new</p>');
  await saving;
});
