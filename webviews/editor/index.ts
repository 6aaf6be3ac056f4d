import './editor.css';

import { type Editor, getHTMLFromFragment } from '@tiptap/core';
import { Fragment, type Node } from '@tiptap/pm/model';

import type {
  EditorAppearance,
  HostMessage,
  PageMessage,
} from '../../src/features/text-creator/editorMessages';
import { listenToHost, sendToHost } from '../bridge';
import { getToolbarState, runCommand } from './commands';
import { createEditor } from './createEditor';
import { diffBlocks } from './diffBlocks';

function sendMessage(message: PageMessage): void {
  sendToHost(JSON.stringify(message));
}

function applyAppearance({ scheme, fontScale, colors }: EditorAppearance): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.setProperty('--fontScale', String(fontScale));
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
}

function startEditor(html: string): Editor {
  const editor = createEditor(document.body.appendChild(document.createElement('main')), html);
  let sentBlocks: readonly Node[] = [];
  const serializeBlock = (block: Node) => getHTMLFromFragment(Fragment.from(block), editor.schema);
  const sendChange = () => {
    const blocks = editor.state.doc.children;
    sendMessage({ type: 'change', change: diffBlocks(sentBlocks, blocks, serializeBlock) });
    sentBlocks = blocks;
  };
  const sendToolbarState = () => sendMessage({ type: 'toolbar', state: getToolbarState(editor) });
  editor.on('update', sendChange).on('transaction', sendToolbarState);
  sendChange();
  sendToolbarState();
  // The keyboard shrinks the page after the tap that opened it.
  window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
  return editor;
}

let activeEditor: Editor | undefined;

listenToHost((json) => {
  const message = JSON.parse(json) as HostMessage;
  if (message.type === 'appearance') applyAppearance(message.appearance);
  else if (message.type === 'load') activeEditor ??= startEditor(message.html);
  else if (message.type === 'focus') activeEditor?.view.focus();
  else if (message.type === 'blur') activeEditor?.view.dom.blur();
  else if (activeEditor) runCommand(activeEditor, message.command);
});
sendMessage({ type: 'ready' });
