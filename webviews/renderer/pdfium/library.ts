import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

export async function loadPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  // `locateFile` stops Emscripten from resolving a URL against the worker's blob address.
  const pdfium = await init({ wasmBinary, locateFile: (path) => path });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** The view is invalid after any call that may allocate. */
export function getHeap({ pdfium }: Pdfium): Uint8Array {
  return (pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
}

/** Allocates `byteCount` bytes of the WebAssembly heap for the duration of `work`. */
export function withMemory<Result>(
  { pdfium }: Pdfium,
  byteCount: number,
  work: (pointer: number) => Result,
): Result {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  if (!pointer) throw new Error(`cannot allocate byteCount ${byteCount}`);
  try {
    return work(pointer);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

const VALUE_SIZES = { i32: 4, float: 4, double: 8 };

/** Reads the value at `index` of the C array or struct at `pointer`. */
export function readValue(
  { pdfium }: Pdfium,
  pointer: number,
  type: keyof typeof VALUE_SIZES,
  index = 0,
): number {
  return pdfium.getValue(pointer + index * VALUE_SIZES[type], type);
}

/** Allocates a struct of 32-bit fields, which the caller frees. */
export function allocateStruct({ pdfium }: Pdfium, fields: readonly number[]): number {
  const pointer = pdfium.wasmExports.malloc(fields.length * VALUE_SIZES.i32);
  fields.forEach((field, index) =>
    pdfium.setValue(pointer + index * VALUE_SIZES.i32, field, 'i32'),
  );
  return pointer;
}
