import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const LANGUAGES_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

/** Parsing proves syntax only; the sources are not compiled. */
export function checkNativeSyntax(): void {
  registerDynamicLanguage({ swift, kotlin });
  const fileNames = readdirSync('modules', { recursive: true, encoding: 'utf8' });
  for (const [extension, language] of Object.entries(LANGUAGES_BY_EXTENSION)) {
    const sourceNames = fileNames.filter((fileName) => fileName.endsWith(extension));
    assert.ok(sourceNames.length > 0, `modules/ has no ${extension} file`);
    for (const sourceName of sourceNames) {
      const source = readFileSync(path.join('modules', sourceName), 'utf8');
      const errorNodes = parse(language, source)
        .root()
        .findAll({ rule: { kind: 'ERROR' } });
      const errorLines = errorNodes.map((node) => node.range().start.line + 1);
      assert.deepEqual(errorLines, [], `${sourceName} has syntax errors on lines ${errorLines}`);
    }
  }
}
