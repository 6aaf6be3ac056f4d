/**
 * Builds each webviews/<name>/index.ts, with the CSS it imports, into one self-contained file,
 * assets/generated/<name>.html. Arguments select pages; the default is all of them.
 */
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const SOURCE_DIRECTORY = path.join(__dirname, '../webviews');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');

async function bundleEntryPoint(entryPoint: string) {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    outdir: OUTPUT_DIRECTORY,
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    loader: { '.wasm': 'binary', '.ttf': 'dataurl', '.woff2': 'dataurl' },
    // Emscripten's loaders refer to these in branches that only Node takes.
    external: ['fs', 'path', 'crypto', 'node:*'],
    logOverride: { 'empty-import-meta': 'silent' },
  });
  const getOutput = (extension: string) =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  return { script: getOutput('.js'), style: getOutput('.css') };
}

/**
 * Forbids every network connection. A page with a worker may also read local files and compile
 * code, which WebAssembly and OpenCV's generated bindings need.
 */
function createPolicy(script: string, hasWorker: boolean): string {
  const scriptHash = `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
  const scriptDirectives = hasWorker
    ? [`script-src ${scriptHash} 'unsafe-eval'`, 'worker-src blob:', 'connect-src file: data:']
    : [`script-src ${scriptHash}`];
  return [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
    ...scriptDirectives,
  ].join('; ');
}

/** A page's optional worker.ts becomes the text of the element with the id `worker-source`. */
async function buildPage(name: string): Promise<void> {
  const { script, style } = await bundleEntryPoint(path.join(SOURCE_DIRECTORY, name, 'index.ts'));
  const workerPath = path.join(SOURCE_DIRECTORY, name, 'worker.ts');
  const worker = existsSync(workerPath) ? await bundleEntryPoint(workerPath) : null;
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createPolicy(script, worker !== null)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>${style}</style>
</head>
<body>
${worker ? `<script type="text/plain" id="worker-source">${worker.script}</script>` : ''}
<script>${script}</script>
</body>
</html>
`;
  // Renamed into position, so that a running bundler never reads half a file.
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.html`);
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, html);
  await rename(temporaryPath, outputPath);
  console.log(`${name}.html ${Math.round(html.length / 1000)} kB`);
}

async function buildPages(selectedNames: string[]): Promise<void> {
  const pageNames = (await readdir(SOURCE_DIRECTORY)).filter((name) =>
    existsSync(path.join(SOURCE_DIRECTORY, name, 'index.ts')),
  );
  const unknownName = selectedNames.find((name) => !pageNames.includes(name));
  if (unknownName) throw new Error(`page ${unknownName} is not one of ${pageNames.join(', ')}`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all((selectedNames.length > 0 ? selectedNames : pageNames).map(buildPage));
}

buildPages(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
