/* index.ts sets the custom properties from the app's theme. */
html {
  background: var(--surface);
  color: var(--text);
  caret-color: var(--primary);
  font:
    calc(16px * var(--fontScale, 1)) / 1.55 -apple-system,
    Roboto,
    'Segoe UI',
    Helvetica,
    Arial,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
}

.tiptap {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 14px 20px 32px;
  outline: none;
}

/* Each paragraph takes its direction from its first letter, as it does in the PDF. */
p,
h1,
h2 {
  margin: 0 0 0.7em;
  unicode-bidi: plaintext;
  text-align: start;
}

h1,
h2 {
  margin: 0.9em 0 0.3em;
  font-weight: 700;
  line-height: 1.3;
}

h1 {
  font-size: 1.3rem;
}

h2 {
  font-size: 1.125rem;
}

.tiptap > :first-child {
  margin-top: 0;
}

.tiptap > p:only-child:has(> br:only-child)::before {
  content: 'Start typing';
  float: left;
  height: 0;
  color: var(--textSecondary);
  pointer-events: none;
}

ul,
ol {
  margin: 0 0 0.7em;
  padding: 0;
}

li {
  margin-inline-start: 1.5em;
}

li p,
li ul,
li ol {
  margin-bottom: 0.15em;
}

/* src/pdf/text/parseBlocks.ts gives the PDF the same markers. */
li ol {
  list-style-type: lower-alpha;
}

li li ol {
  list-style-type: decimal;
}
