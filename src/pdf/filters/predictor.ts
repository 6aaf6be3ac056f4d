import type { PDFDict } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import { getNumber } from '../objects';
import type { Steps } from '../steps';

const TIFF_PREDICTOR = 2;
/** About 10 ms on Hermes. */
const BYTES_PER_STEP = 32_768;

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const diagonalDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= diagonalDistance) return left;
  return aboveDistance <= diagonalDistance ? above : aboveLeft;
}

/** Indexed by the filter type that starts each PNG row. */
const PNG_PREDICTORS: ((left: number, above: number, aboveLeft: number) => number)[] = [
  () => 0,
  (left) => left,
  (_left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

function* undoPngPredictor(
  input: Uint8Array,
  rowLength: number,
  pixelLength: number,
): Steps<Uint8Array> {
  const output = new Uint8Array(input.length - Math.ceil(input.length / (rowLength + 1)));
  let inputIndex = 0;
  for (let rowStart = 0; rowStart < output.length; rowStart += rowLength) {
    const predict = PNG_PREDICTORS[input[inputIndex++]!];
    if (!predict) throw new AppError('damagedPdf', `unknown PNG filter at row offset ${rowStart}`);
    const rowEnd = Math.min(rowStart + rowLength, output.length);
    for (let index = rowStart; index < rowEnd; index++) {
      const hasLeft = index - pixelLength >= rowStart;
      const left = hasLeft ? output[index - pixelLength]! : 0;
      const above = rowStart > 0 ? output[index - rowLength]! : 0;
      const aboveLeft = hasLeft && rowStart > 0 ? output[index - rowLength - pixelLength]! : 0;
      output[index] = input[inputIndex++]! + predict(left, above, aboveLeft);
    }
    if (rowStart % BYTES_PER_STEP < rowLength) yield;
  }
  return output;
}

function* undoTiffPredictor(
  input: Uint8Array,
  rowLength: number,
  pixelLength: number,
): Steps<Uint8Array> {
  const output = new Uint8Array(input);
  for (let index = 0; index < output.length; index++) {
    if (index % rowLength >= pixelLength) output[index]! += output[index - pixelLength]!;
    if (index % BYTES_PER_STEP === 0) yield;
  }
  return output;
}

/** Reverses the predictor that the parameters of a Flate or LZW filter name. */
export function* undoPredictor(
  input: Uint8Array,
  parameters: PDFDict | undefined,
): Steps<Uint8Array> {
  const predictor = getNumber(parameters, 'Predictor') ?? 1;
  if (predictor <= 1) return input;
  const componentBits = getNumber(parameters, 'BitsPerComponent') ?? 8;
  const pixelBits = componentBits * (getNumber(parameters, 'Colors') ?? 1);
  const pixelLength = Math.ceil(pixelBits / 8);
  const rowLength = Math.ceil((pixelBits * (getNumber(parameters, 'Columns') ?? 1)) / 8);
  const isTiff = predictor === TIFF_PREDICTOR;
  if (pixelLength < 1 || rowLength < 1 || (isTiff && componentBits !== 8)) {
    throw new AppError('damagedPdf', `unsupported predictor parameters ${String(parameters)}`);
  }
  return yield* (isTiff ? undoTiffPredictor : undoPngPredictor)(input, rowLength, pixelLength);
}
