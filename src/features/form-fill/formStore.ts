import { createStore, type StoreApi } from 'zustand';

import type { FieldValue, FormField, FormValues } from '../../pdf/forms/model';

export type Direction = 1 | -1;

interface FormState {
  /** Only the values that differ from the file's. */
  changes: FormValues;
  /** Messages for the user by `fieldName`. */
  errors: ReadonlyMap<string, string>;
  /** Index in `fields` of the field that the page view shows. */
  activeIndex: number;
  /** True from a Next or Previous until the active field's row has taken the focus. */
  isFocusPending: boolean;
  setValue(field: FormField, value: FieldValue): void;
  /** Marks the changed fields that hold any of `characters`, and activates the first. */
  rejectCharacters(characters: string[]): void;
  activateField(index: number): void;
  /** Activates the field and asks its row to take the focus. */
  focusField(index: number): void;
  confirmFocus(): void;
  /** Returns the nearest editable field after or before the active one, if there is one. */
  findAdjacentIndex(direction: Direction): number | undefined;
}

export type FormStore = StoreApi<FormState>;

function isSameValue(first: FieldValue, second: FieldValue): boolean {
  if (typeof first !== 'object' || typeof second !== 'object') return first === second;
  return first.length === second.length && first.every((item) => second.includes(item));
}

/** Rows subscribe to their own value, so a keystroke renders one row however long the form is. */
export function createFormStore(fields: readonly FormField[], initialPageIndex: number): FormStore {
  const firstEditableIndex = fields.findIndex(
    ({ isReadOnly, location }) => !isReadOnly && location.pageIndex >= initialPageIndex,
  );
  return createStore<FormState>((set, get) => ({
    changes: new Map(),
    errors: new Map(),
    activeIndex: Math.max(firstEditableIndex, 0),
    isFocusPending: false,
    setValue(field, value) {
      const changes = new Map(get().changes);
      if (isSameValue(value, field.value)) changes.delete(field.fieldName);
      else changes.set(field.fieldName, value);
      const errors = new Map(get().errors);
      errors.delete(field.fieldName);
      set({ changes, errors });
    },
    rejectCharacters(characters) {
      const errors = new Map<string, string>();
      for (const [fieldName, value] of get().changes) {
        const rejected = characters.filter((character) => String(value).includes(character));
        if (rejected.length > 0) errors.set(fieldName, `Remove or replace ${rejected.join(' ')}`);
      }
      const firstIndex = fields.findIndex(({ fieldName }) => errors.has(fieldName));
      set({ errors, activeIndex: firstIndex >= 0 ? firstIndex : get().activeIndex });
    },
    activateField: (activeIndex) => set({ activeIndex, isFocusPending: false }),
    focusField: (activeIndex) => set({ activeIndex, isFocusPending: true }),
    confirmFocus: () => set({ isFocusPending: false }),
    findAdjacentIndex(direction) {
      let index = get().activeIndex + direction;
      while (fields[index]?.isReadOnly) index += direction;
      return fields[index] && index;
    },
  }));
}
