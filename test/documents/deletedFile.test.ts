import * as fs from 'node:fs';

import { OPERATIONS } from './operations';
import { listChanges, runOperation } from './runOperation';

/** The other operations read no document, or only the renderer's copy of it. */
const READING_OPERATIONS = Object.entries(OPERATIONS).filter(
  ([name]) => !/^(export|create|import|delete|save|discard)/.test(name),
);

const deleteInput = ({ inputPath }) => fs.rmSync(inputPath);

// The indexer reports the file that it cannot read.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each(READING_OPERATIONS)(
  '%s fails and updates the list if its file was deleted while open',
  async (_, operation) => {
    const run = await runOperation(operation, { prepare: deleteInput });

    expect(run.error).toMatchObject({ code: 'fileMissing' });
    expect(listChanges(run.before, run.after)).toEqual(['removed Input.pdf']);
    expect(run.after).toEqual(run.afterRestart);
  },
);

test.each(['export pages as images', 'delete'])(
  '%s succeeds if its file was deleted while open',
  async (name) => {
    const run = await runOperation(OPERATIONS[name], { prepare: deleteInput });

    expect(run).toMatchObject({ status: 'done', temporaryFiles: [] });
  },
);
