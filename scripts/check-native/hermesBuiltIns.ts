import { transformSync } from 'esbuild';
import { Linter } from 'eslint';
import globals from 'globals';

// The lists below follow the source of Hermes 250829098.0.17, React Native 0.86 and Expo SDK 57.
// Iterator helpers cannot be recognized without types; `lib` in tsconfig.json keeps them out of src.

const MISSING_STANDARD_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

const RUNTIME_GLOBALS = `
  __DEV__ AbortController AbortSignal atob Blob btoa cancelAnimationFrame clearImmediate
  clearInterval clearTimeout console crypto DOMException exports global Intl module navigator
  performance process queueMicrotask requestAnimationFrame require self setImmediate setInterval
  setTimeout structuredClone TextDecoder TextEncoder URL URLSearchParams window
`
  .trim()
  .split(/\s+/);

const MISSING_STATIC_MEMBERS = {
  Array: 'fromAsync',
  crypto: 'randomUUID|subtle',
  Intl: '(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales).*',
  Map: 'groupBy',
  Math: 'f16round|sumPrecise',
  Object: 'groupBy',
  RegExp: 'escape',
  Uint8Array: 'fromBase64|fromHex',
};

const MISSING_METHODS = 'getOrInsert|getOrInsertComputed|throwIfAborted|toBase64|toSorted';

const MISSING_MEMBER_SELECTORS = [
  ...Object.entries(MISSING_STATIC_MEMBERS).map(
    ([objectName, names]) =>
      `MemberExpression[object.name="${objectName}"] > .property[name=/^(${names})$/]`,
  ),
  `MemberExpression > .property[name=/^(${MISSING_METHODS})$/]`,
];

/** Missing names that a library tests for first, or uses only in code that the app never calls. */
const HARMLESS_NAMES_BY_PACKAGE: Record<string, string[]> = {
  '@noble/ciphers': ['fromHex'],
  'base-64': ['define'],
  'bidi-js': ['define'],
  'crypto-js': ['define'],
  fflate: ['postMessage', 'Worker'],
  'node-forge': ['Buffer', 'document', 'localStorage', 'MutationObserver', 'Worker'],
  tslib: ['AsyncIterator', 'define', 'Iterator', 'SuppressedError'],
  uuid: ['randomUUID'],
};

/** The runtime and the libraries that are written for it, some in Flow, which esbuild cannot read. */
const REACT_NATIVE_PACKAGE = /^(@?expo|@gorhom|@shopify|metro|regenerator|scheduler|whatwg)|react/;

const LINTER_CONFIG: Linter.Config = {
  languageOptions: {
    ecmaVersion: 'latest',
    globals: Object.fromEntries([
      ...Object.keys(globals.builtin).map((name) => [name, name in globals.es2021 || 'off']),
      ...MISSING_STANDARD_GLOBALS.map((name) => [name, 'off']),
      ...RUNTIME_GLOBALS.map((name) => [name, true]),
    ]),
  },
  rules: { 'no-undef': 'error', 'no-restricted-syntax': ['error', ...MISSING_MEMBER_SELECTORS] },
};

const linter = new Linter();

function listMissingNames(path: string, content: string): string[] {
  const { code } = transformSync(content, {
    loader: path.endsWith('.ts') ? 'ts' : 'tsx',
    jsx: 'automatic',
  });
  const lines = code.split('\n');
  const messages = linter.verify(code, LINTER_CONFIG, { allowInlineConfig: false });
  return messages.map(({ fatal, message, line, column, endColumn }) => {
    if (fatal) throw new SyntaxError(`path ${path} cannot be parsed: ${message}`);
    return lines[line - 1]!.slice(column - 1, endColumn! - 1);
  });
}

/** Returns "path: name" for each use of a global or built-in method that the phone lacks. */
export function listMissingBuiltIns(contentsByPath: ReadonlyMap<string, string>): string[] {
  return [...contentsByPath].flatMap(([path, content]) => {
    const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? '';
    if (REACT_NATIVE_PACKAGE.test(packageName) || !/\.[cm]?[jt]sx?$/.test(path)) return [];
    return [...new Set(listMissingNames(path, content))]
      .filter((name) => !HARMLESS_NAMES_BY_PACKAGE[packageName]?.includes(name))
      .map((name) => `${path}: ${name}`);
  });
}
