import type { ChainedCommands, Editor } from '@tiptap/core';

import type {
  EditorCommand,
  EditorFormat,
  ToolbarState,
} from '../../src/features/text-creator/editorMessages';

const COMMANDS: Record<EditorCommand, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  heading1: (chain) => chain.toggleHeading({ level: 1 }),
  heading2: (chain) => chain.toggleHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  indent: (chain) => chain.sinkListItem('listItem'),
  outdent: (chain) => chain.liftListItem('listItem'),
  undo: (chain) => chain.undo(),
  redo: (chain) => chain.redo(),
};

const CONDITIONAL_COMMANDS: EditorCommand[] = ['indent', 'undo', 'redo'];

/** Tapping a native button takes the focus from the page, so each command restores it. */
export function runCommand(editor: Editor, command: EditorCommand): void {
  editor.view.focus();
  COMMANDS[command](editor.chain()).scrollIntoView().run();
}

export function getToolbarState(editor: Editor): ToolbarState {
  const formats: [EditorFormat, boolean][] = [
    ['bold', editor.isActive('bold')],
    ['italic', editor.isActive('italic')],
    ['heading1', editor.isActive('heading', { level: 1 })],
    ['heading2', editor.isActive('heading', { level: 2 })],
    ['bulletList', editor.isActive('bulletList')],
    ['orderedList', editor.isActive('orderedList')],
  ];
  return {
    activeFormats: formats.filter(([, isActive]) => isActive).map(([format]) => format),
    disabledCommands: CONDITIONAL_COMMANDS.filter(
      (command) => !COMMANDS[command](editor.can().chain()).run(),
    ),
  };
}
