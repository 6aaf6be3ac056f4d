import { createTestLibrary } from '../../../test/documents/testLibrary';
import { AUTOSAVE_DELAY_MS, createDraftSession } from './draftSession';

const EMPTY_DRAFT = {
  id: 'draft',
  title: '',
  bodyHtml: '',
  pageSize: 'A4',
  margin: 'normal',
  origin: 'typed',
};

function setBody(session, html) {
  session.changeBody({ keptStartCount: 0, keptEndCount: 0, blocksHtml: [html] });
}

async function createSession() {
  const { drafts } = (await createTestLibrary()).library;
  return { drafts, session: createDraftSession(EMPTY_DRAFT, drafts) };
}

afterEach(() => jest.useRealTimers());

test('continuous typing is saved without a pause', async () => {
  const { drafts, session } = await createSession();
  jest.useFakeTimers();
  for (const text of ['a', 'ab', 'abc']) {
    setBody(session, `<p>${text}</p>`);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 2);
  }
  expect(drafts.get('draft').bodyHtml).toBe('<p>ab</p>');
});

test('a draft that becomes empty is deleted', async () => {
  const { drafts, session } = await createSession();
  setBody(session, '<p>Text</p>');
  await session.flush();
  setBody(session, '<p></p>');
  await session.flush();
  expect(drafts.get('draft')).toBeUndefined();
});

test('a title alone is kept', async () => {
  const { drafts, session } = await createSession();
  session.update({ title: 'Plan', margin: 'wide' });
  await session.flush();
  expect(drafts.get('draft')).toMatchObject({ title: 'Plan', margin: 'wide' });
});

test('a failed save is shown, and the next one stores the text', async () => {
  const { drafts, session } = await createSession();
  jest.spyOn(drafts, 'save').mockRejectedValueOnce(new Error('database or disk is full'));
  setBody(session, '<p>Text</p>');
  await session.flush();
  expect(session.store.getState().saveStatus).toBe('failed');
  await session.flush();
  expect(session.store.getState().saveStatus).toBe('saved');
  expect(drafts.get('draft').bodyHtml).toBe('<p>Text</p>');
});

test('a discarded draft is not brought back by a save in progress or a later one', async () => {
  const { drafts, session } = await createSession();
  setBody(session, '<p>Text</p>');
  await Promise.all([session.flush(), session.discard()]);
  setBody(session, '<p>More</p>');
  await session.flush();
  expect(drafts.get('draft')).toBeUndefined();
});
