import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  realpathSync,
  writeFileSync,
} from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { AppError } from '../../src/core/errors';
import { createTask } from '../../src/core/task';
import { inspectPdf } from '../../src/pdf/reader/inspectPdf';
import { openPdf } from '../../src/pdf/reader/openPdf';
import { writePdf } from '../../src/pdf/writer/writePdf';
import { createMemorySource } from '../../src/services/fileSystem';
import { createMemorySink } from '../node/memoryIo';
import type { BatchOperation } from './types';

const OPERATION_NAMES = readdirSync(join(__dirname, 'operations')).map((name) => parse(name).name);
const USAGE =
  `Usage: npm run batch -- <${OPERATION_NAMES.join('|')}> ` +
  '<input_directory> <output_directory> [--language eng]';

/** Like the app, reopens the output and checks its page count. */
async function processFile(operation: BatchOperation, inputPath: string, language: string) {
  const task = createTask();
  const source = createMemorySource(new Uint8Array(readFileSync(inputPath)));
  const openInput = () => openPdf(source, { task });
  const result = await operation.run({ inputPath, language, task, openInput });
  if (result instanceof Uint8Array) return result;

  const sink = createMemorySink();
  await writePdf(result, sink, task);
  const bytes = sink.getBytes();
  const password = result.security?.acceptedPassword;
  const { pageCount } = await inspectPdf(createMemorySource(bytes), password);
  if (pageCount === result.getPages().length) return bytes;
  throw new AppError('damagedPdf', `the output has pageCount ${pageCount}`);
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(2);
}

async function runBatch(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string', default: 'eng' } },
  });
  const [operationName = '', inputDirectory, outputDirectory] = positionals;
  if (!OPERATION_NAMES.includes(operationName) || !inputDirectory || !outputDirectory) {
    exitWithMessage(USAGE);
  }
  if (!existsSync(inputDirectory)) exitWithMessage(`input_directory ${inputDirectory} is missing`);
  mkdirSync(outputDirectory, { recursive: true });
  if (realpathSync(inputDirectory) === realpathSync(outputDirectory)) {
    exitWithMessage('output_directory must differ from input_directory');
  }

  const operation: BatchOperation = (await import(`./operations/${operationName}.ts`)).operation;
  const fileNames = readdirSync(inputDirectory).filter((name) => /\.pdf$/i.test(name));
  let skippedCount = 0;
  for (const fileName of fileNames.sort()) {
    try {
      const bytes = await processFile(operation, join(inputDirectory, fileName), values.language);
      writeFileSync(join(outputDirectory, fileName), bytes);
    } catch (error) {
      skippedCount += 1;
      const cause = error instanceof AppError ? `${error.code}: ${error.message}` : error;
      console.error(`skipped ${fileName}:`, cause);
    }
  }
  await operation.close?.();
  console.log(
    `${operationName}: ${fileNames.length - skippedCount} written, ${skippedCount} skipped`,
  );
}

void runBatch();
