import { Editor, Extension } from '@tiptap/core';
import { StarterKit } from '@tiptap/starter-kit';

/** Puts the marker of a right-to-left list item on the right. */
const ListItemDirection = Extension.create({
  name: 'listItemDirection',
  addGlobalAttributes: () => [
    {
      types: ['listItem'],
      attributes: { dir: { default: 'auto', parseHTML: () => 'auto' } },
    },
    {
      // A pasted list's `type` would show markers that the PDF does not have.
      types: ['orderedList'],
      attributes: { type: { default: null, parseHTML: () => null, rendered: false } },
    },
  ],
});

/** Maps structure that the schema lacks to its nearest equivalent; the schema drops the rest. */
function simplifyPastedHtml(html: string): string {
  return html
    .replace(/<(\/?)h[3-6]\b/gi, '<$1h2')
    .replace(/<(\/?)(?:table|tr)\b/gi, '<$1div')
    .replace(/<\/t[dh]>/gi, ' ');
}

export function createEditor(element: HTMLElement, html: string): Editor {
  return new Editor({
    element,
    content: html,
    parseOptions: { preserveWhitespace: 'full' },
    extensions: [
      StarterKit.configure({
        heading: { levels: [1, 2] },
        blockquote: false,
        code: false,
        codeBlock: false,
        horizontalRule: false,
        link: false,
        strike: false,
        trailingNode: false,
        underline: false,
      }),
      ListItemDirection,
    ],
    // Pasted text stays as it is: asterisks and underscores do not become formatting.
    enablePasteRules: false,
    editorProps: {
      attributes: { role: 'textbox', 'aria-label': 'Text', 'aria-multiline': 'true' },
      scrollMargin: 24,
      scrollThreshold: 24,
      transformPastedHTML: simplifyPastedHtml,
    },
  });
}
