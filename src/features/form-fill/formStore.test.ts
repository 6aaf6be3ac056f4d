import { parseTypedChoice, toggleOption } from './choiceValues';
import { createFormStore } from './formStore';

function createField(fieldName, properties = {}) {
  return { fieldName, value: '', isReadOnly: false, location: { pageIndex: 0 }, ...properties };
}

describe('form store', () => {
  test.each([
    ['Ada', 'Adam', 'Ada'],
    [['a', 'b'], ['b'], ['b', 'a']],
  ])('restoring the value %j leaves nothing to save', (value, editedValue, restoredValue) => {
    const field = createField('a', { value });
    const store = createFormStore([field], 0);

    store.getState().setValue(field, editedValue);
    expect(store.getState().changes.size).toBe(1);
    store.getState().setValue(field, restoredValue);

    expect(store.getState().changes.size).toBe(0);
  });

  test('Next skips read-only fields, and Previous stops at the first field', () => {
    const fields = [createField('a'), createField('b', { isReadOnly: true }), createField('c')];

    const { findAdjacentIndex } = createFormStore(fields, 0).getState();

    expect([findAdjacentIndex(1), findAdjacentIndex(-1)]).toEqual([2, undefined]);
  });

  test('the form opens at the page that was being read', () => {
    const fields = [createField('a'), createField('b', { location: { pageIndex: 3 } })];

    expect(createFormStore(fields, 2).getState().activeIndex).toBe(1);
  });

  test('a rejected character marks its field until the field is edited', () => {
    const fields = [createField('a'), createField('b')];
    const store = createFormStore(fields, 0);
    store.getState().setValue(fields[0], 'Ada');
    store.getState().setValue(fields[1], 'Ada ሀ');

    store.getState().rejectCharacters(['ሀ']);
    expect(store.getState()).toMatchObject({
      activeIndex: 1,
      errors: new Map([['b', 'Remove or replace ሀ']]),
    });
    store.getState().setValue(fields[1], 'Ada');

    expect(store.getState().errors.size).toBe(0);
  });
});

describe('choices', () => {
  const france = { exportValue: 'FR', label: 'France' };

  test.each([
    [false, ['DE'], ['FR']],
    [true, ['DE'], ['DE', 'FR']],
    [false, ['FR'], []],
  ])(
    'with isMultiSelect %s, choosing FR turns %j into %j',
    (isMultiSelect, value, expectedValue) => {
      expect(toggleOption({ isMultiSelect }, value, france)).toEqual(expectedValue);
    },
  );

  test.each([
    ['France', ['FR']],
    ['Peru', ['Peru']],
    ['', []],
  ])('the typed text "%s" is stored as %j', (text, expectedValue) => {
    expect(parseTypedChoice({ options: [france] }, text)).toEqual(expectedValue);
  });
});
