import { AppError } from '../../core/errors';
import { getBoundingRect } from '../../core/geometry';
import { joinWordTexts } from '../../core/scripts';
import { throwIfCancelled } from '../../core/task';
import type { OcrResult, OcrWord } from '../../services/ocr';

export type EngineWord = Omit<OcrWord, 'box' | 'lineIndex'>;

export function createOcrResult(engineLines: readonly (readonly EngineWord[])[]): OcrResult {
  const lines = engineLines.filter((line) => line.length > 0);
  return {
    text: lines.map(joinWordTexts).join('\n'),
    words: lines.flatMap((line, lineIndex) =>
      line.map((word) => ({ ...word, box: getBoundingRect(word.quad), lineIndex })),
    ),
  };
}

/**
 * Runs one call of an engine with the failures that `Ocr` specifies. An abort calls `cancel` and
 * rejects at once, whether or not the engine responds.
 */
export async function runEngineCall<Result>(
  signal: AbortSignal,
  start: () => Promise<Result>,
  cancel?: () => void,
): Promise<Result> {
  throwIfCancelled(signal);
  let handleAbort = () => {};
  try {
    return await new Promise<Result>((resolve, reject) => {
      handleAbort = () => {
        reject(new Error('signal was aborted'));
        cancel?.();
      };
      signal.addEventListener('abort', handleAbort);
      start().then(resolve, reject);
    });
  } catch (cause) {
    throwIfCancelled(signal);
    throw new AppError('recognitionFailed', `the engine failed: ${String(cause)}`, { cause });
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}
