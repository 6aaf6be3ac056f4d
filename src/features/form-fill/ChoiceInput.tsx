import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { formatNumber } from '../../core/format';
import { type ChoiceField, type ChoiceOption, getChoiceLabels } from '../../pdf/forms/model';
import { sizes, spacing } from '../../theme';
import { parseTypedChoice, toggleOption } from './choiceValues';
import { ControlFrame } from './ControlFrame';
import { getStatusHint, type InputProps } from './inputProps';
import { OptionRow } from './OptionRow';

const MAX_INLINE_OPTION_COUNT = 6;
const MIN_SEARCHABLE_OPTION_COUNT = 12;
/** A sheet renders all of its rows, so longer lists are narrowed by searching. */
const MAX_LISTED_OPTION_COUNT = 60;

interface OptionListProps extends Pick<InputProps<ChoiceField>, 'field' | 'value' | 'onChange'> {
  options: ChoiceOption[];
}

function OptionList({ field, value, options, onChange }: OptionListProps) {
  return (
    <View role={field.isMultiSelect ? 'group' : 'radiogroup'} accessibilityLabel={field.label}>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          role={field.isMultiSelect ? 'checkbox' : 'radio'}
          label={option.label.trim() || 'None'}
          isChecked={value.includes(option.exportValue)}
          disabled={field.isReadOnly}
          onPress={() => onChange(toggleOption(field, value, option))}
        />
      ))}
    </View>
  );
}

function OptionSearch({ options, ...props }: OptionListProps) {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(searchText));
  const omittedCount = matches.length - MAX_LISTED_OPTION_COUNT;
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField placeholder="Search options" value={query} onChangeText={setQuery} />
      )}
      {matches.length > 0 && (
        <Card>
          <OptionList {...props} options={matches.slice(0, MAX_LISTED_OPTION_COUNT)} />
        </Card>
      )}
      {(matches.length === 0 || omittedCount > 0) && (
        <Text variant="metadata" color="textSecondary" isCentered>
          {omittedCount > 0
            ? `Search to find ${formatNumber(omittedCount)} more`
            : 'No option matches'}
        </Text>
      )}
    </>
  );
}

type PickerProps = InputProps<ChoiceField> & { onOpen: () => void };

function EditablePicker({ field, value, textInputRef, onOpen, ...props }: PickerProps) {
  return (
    <TextField
      ref={textInputRef}
      label={field.label}
      hint={getStatusHint(field)}
      error={props.error}
      placeholder="Type or choose"
      value={getChoiceLabels(field, value).join()}
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={(text) => props.onChange(parseTypedChoice(field, text))}
      onFocus={props.onActivate}
      onSubmitEditing={props.onNext}
      trailing={
        field.options.length > 0 && (
          <IconButton
            icon={ChevronDown}
            variant="muted"
            accessibilityLabel={`Options for ${field.label}`}
            onPress={onOpen}
          />
        )
      }
    />
  );
}

function FixedPicker({ field, value, isActive, onOpen }: PickerProps) {
  const text = getChoiceLabels(field, value).join(', ').trim();
  return (
    <ControlFrame label={field.label} hint={getStatusHint(field)} isActive={isActive}>
      <Pressable
        accessibilityLabel={`${field.label}, ${text || 'nothing chosen'}`}
        disabled={field.isReadOnly}
        onPress={onOpen}
        style={styles.picker}
      >
        <Text color={text ? 'text' : 'textSecondary'} numberOfLines={3} style={styles.pickerText}>
          {text || 'Choose'}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Pressable>
    </ControlFrame>
  );
}

/** Radio buttons and short lists show their options in place. Other choices open a sheet. */
export function ChoiceInput(props: InputProps<ChoiceField>) {
  const { field, value, onChange } = props;
  const { control, options } = field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  if (control === 'radio' || (control === 'list' && options.length <= MAX_INLINE_OPTION_COUNT)) {
    return (
      <ControlFrame label={field.label} hint={getStatusHint(field)} isActive={props.isActive}>
        <OptionList field={field} value={value} options={options} onChange={onChange} />
      </ControlFrame>
    );
  }

  function openSheet() {
    props.onActivate();
    setIsSheetOpen(true);
  }

  function chooseInSheet(newValue: readonly string[]) {
    if (field.isMultiSelect || newValue.length > 0) onChange(newValue);
    if (!field.isMultiSelect) closeSheet();
  }

  function clearChoice() {
    onChange([]);
    closeSheet();
  }

  const Picker = field.isEditable && !field.isReadOnly ? EditablePicker : FixedPicker;
  return (
    <>
      <Picker {...props} onOpen={openSheet} />
      <Sheet isOpen={isSheetOpen} title={field.label} onClose={closeSheet}>
        <OptionSearch field={field} value={value} options={options} onChange={chooseInSheet} />
        {field.isMultiSelect ? (
          <Button label="Done" onPress={closeSheet} />
        ) : (
          value.length > 0 && <Button label="Clear" variant="secondary" onPress={clearChoice} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
  },
  pickerText: { flex: 1 },
});
