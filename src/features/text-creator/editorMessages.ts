/** The messages between the Text Creator and its page, webviews/editor. They travel as JSON. */

export type EditorFormat =
  'bold' | 'italic' | 'heading1' | 'heading2' | 'bulletList' | 'orderedList';

export type EditorCommand = EditorFormat | 'indent' | 'outdent' | 'undo' | 'redo';

export interface EditorAppearance {
  scheme: 'light' | 'dark';
  fontScale: number;
  colors: { surface: string; text: string; textSecondary: string; primary: string };
}

/**
 * Replaces the body's top-level blocks, except those kept at its start and end. Each keystroke
 * is sent at once, at a cost that depends on the edited block and not on the whole text.
 */
export interface BodyChange {
  keptStartCount: number;
  keptEndCount: number;
  blocksHtml: string[];
}

export interface ToolbarState {
  activeFormats: EditorFormat[];
  disabledCommands: EditorCommand[];
}

export type HostMessage =
  | { type: 'load'; html: string }
  | { type: 'appearance'; appearance: EditorAppearance }
  | { type: 'command'; command: EditorCommand }
  | { type: 'focus' }
  | { type: 'blur' };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'change'; change: BodyChange }
  | { type: 'toolbar'; state: ToolbarState };
