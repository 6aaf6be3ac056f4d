import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { TextInput } from '../../components/TextInput';
import { useIsSpaceTightAboveKeyboard } from '../../components/useVisibleHeight';
import { MAX_NAME_LENGTH } from '../../core/limits';
import { createThemedStyles, spacing, typography } from '../../theme';
import { type DraftSession, isDraftEmpty } from './draftSession';

/** Matches the padding in the editor's style sheet. */
const TEXT_INSET = 20;

interface TitleRowProps {
  session: DraftSession;
  onSubmit: () => void;
  onDiscard: () => void;
}

export function TitleRow({ session, onSubmit, onDiscard }: TitleRowProps) {
  const styles = useStyles();
  const title = useStore(session.store, (state) => state.title);
  const isEmpty = useStore(session.store, isDraftEmpty);
  const [isFocused, setIsFocused] = useState(false);
  const isHidden = useIsSpaceTightAboveKeyboard() && !isFocused;
  return (
    <View style={[styles.row, isHidden && styles.hidden]}>
      <TextInput
        accessibilityLabel="Title"
        placeholder="Title"
        value={title}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => session.update({ title: text })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {!isEmpty && (
        <IconButton
          icon={Trash2}
          variant="muted"
          accessibilityLabel="Discard draft"
          onPress={onDiscard}
          style={styles.discard}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: TEXT_INSET,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // A line height would make iOS clip the text of a single-line input.
  input: { flex: 1, ...typography.title, lineHeight: undefined },
  hidden: { display: 'none' },
  discard: { marginRight: -spacing.md },
}));
