import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ScrollView, StyleSheet } from 'react-native';

import type { LucideIcon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Toolbar } from '../../components/Toolbar';
import type { EditorCommand, ToolbarState } from './editorMessages';

const BUTTONS: Record<EditorCommand, { icon: LucideIcon; label: string; isToggle?: true }> = {
  bold: { icon: Bold, label: 'Bold', isToggle: true },
  italic: { icon: Italic, label: 'Italic', isToggle: true },
  heading1: { icon: Heading1, label: 'Heading', isToggle: true },
  heading2: { icon: Heading2, label: 'Subheading', isToggle: true },
  bulletList: { icon: List, label: 'Bulleted list', isToggle: true },
  orderedList: { icon: ListOrdered, label: 'Numbered list', isToggle: true },
  outdent: { icon: ListIndentDecrease, label: 'Decrease indent' },
  indent: { icon: ListIndentIncrease, label: 'Increase indent' },
  undo: { icon: Undo2, label: 'Undo' },
  redo: { icon: Redo2, label: 'Redo' },
};

interface FormatToolbarProps {
  /** Null while the editor is not running. */
  state: ToolbarState | null;
  onCommand: (command: EditorCommand) => void;
}

export function FormatToolbar({ state, onCommand }: FormatToolbarProps) {
  const activeCommands = new Set<EditorCommand>(state?.activeFormats);
  // A list item cannot be a heading, so those two buttons change its level instead.
  const isInList = activeCommands.has('bulletList') || activeCommands.has('orderedList');
  const commands: EditorCommand[] = [
    'bold',
    'italic',
    ...(isInList ? (['outdent', 'indent'] as const) : (['heading1', 'heading2'] as const)),
    'bulletList',
    'orderedList',
    'undo',
    'redo',
  ];
  return (
    <Toolbar>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {commands.map((command) => {
          const { icon, label, isToggle } = BUTTONS[command];
          return (
            <IconButton
              key={command}
              icon={icon}
              accessibilityLabel={label}
              isActive={isToggle && activeCommands.has(command)}
              disabled={!state || state.disabledCommands.includes(command)}
              onPress={() => onCommand(command)}
            />
          );
        })}
      </ScrollView>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, justifyContent: 'space-between', gap: 2 },
});
