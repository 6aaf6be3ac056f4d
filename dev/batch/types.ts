import type { Task } from '../../src/core/task';
import type { PdfFile } from '../../src/pdf/pdfFile';

export interface BatchInput {
  inputPath: string;
  /** The value of `--language`. */
  language: string;
  task: Task;
  /** Opens the input file. Each call returns an independent `PdfFile`. */
  openInput(): Promise<PdfFile>;
}

/** Each file in `operations/` exports one as `operation`, and its name is the command's. */
export interface BatchOperation {
  /** Returns the PDF to write, or the bytes of the output file. */
  run(input: BatchInput): Promise<PdfFile | Uint8Array>;
  /** Releases what `run` keeps between files. */
  close?(): Promise<void>;
}
