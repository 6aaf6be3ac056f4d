const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

const MODULE_SYNTAX = /^(import|export)[\s{*]/m;

/** Compiles TypeScript and ES modules to CommonJS, and passes other dependencies through. */
exports.process = (source, sourcefile) => {
  const isTypeScript = /\.tsx?$/.test(sourcefile);
  if (!isTypeScript && !sourcefile.endsWith('.mjs') && !MODULE_SYNTAX.test(source)) {
    return { code: source };
  }
  return transformSync(source, {
    sourcefile,
    loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
    jsx: 'automatic',
    format: 'cjs',
    target: 'node20',
    sourcemap: isTypeScript,
    supported: { 'dynamic-import': false },
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(sourcefile).href) },
    logLevel: 'error',
  });
};
