import { memo, useEffect, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { LabeledField } from '../../pdf/forms/arrangeFields';
import type { FieldValue } from '../../pdf/forms/model';
import { ChoiceInput } from './ChoiceInput';
import { ControlFrame } from './ControlFrame';
import type { FormStore } from './formStore';
import { getStatusHint } from './inputProps';
import { OptionRow } from './OptionRow';
import { TextFieldInput } from './TextFieldInput';

interface FieldRowProps {
  store: FormStore;
  field: LabeledField;
  index: number;
}

export const FieldRow = memo(function FieldRow({ store, field, index }: FieldRowProps) {
  const { setValue, activateField, focusField, confirmFocus, findAdjacentIndex } = store.getState();
  const change = useStore(store, (state) => state.changes.get(field.fieldName));
  const error = useStore(store, (state) => state.errors.get(field.fieldName));
  const isActive = useStore(store, (state) => state.activeIndex === index);
  const isFocusPending = useStore(store, (state) => isActive && state.isFocusPending);
  const textInputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isFocusPending) return;
    confirmFocus();
    if (textInputRef.current) textInputRef.current.focus();
    else Keyboard.dismiss();
  }, [isFocusPending, confirmFocus]);

  function changeValue(value: FieldValue) {
    if (!textInputRef.current) Keyboard.dismiss();
    activateField(index);
    setValue(field, value);
  }

  function focusNextField() {
    const nextIndex = findAdjacentIndex(1);
    if (nextIndex === undefined) Keyboard.dismiss();
    else focusField(nextIndex);
  }

  const inputProps = {
    isActive,
    error,
    textInputRef,
    onChange: changeValue,
    onActivate: () => activateField(index),
    onNext: focusNextField,
  };
  switch (field.type) {
    case 'text': {
      const value = typeof change === 'string' ? change : field.value;
      return <TextFieldInput {...inputProps} field={field} value={value} />;
    }
    case 'choice': {
      const value = typeof change === 'object' ? change : field.value;
      return <ChoiceInput {...inputProps} field={field} value={value} />;
    }
    case 'checkbox': {
      const isChecked = typeof change === 'boolean' ? change : field.value;
      return (
        <ControlFrame hint={getStatusHint(field)} isActive={isActive}>
          <OptionRow
            role="checkbox"
            label={field.label}
            isChecked={isChecked}
            disabled={field.isReadOnly}
            onPress={() => changeValue(!isChecked)}
          />
        </ControlFrame>
      );
    }
  }
});
