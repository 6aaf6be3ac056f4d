import cv from '@techstark/opencv-js';

export type OpenCv = typeof cv;

/**
 * The package exports a thenable that resolves with itself, so awaiting it, or importing it
 * dynamically, never settles. This module is the one to import dynamically instead.
 */
export const initialization = new Promise<{ cv: OpenCv }>((resolve, reject) => {
  cv.onRuntimeInitialized = () => resolve({ cv });
  // The dispatcher restarts the worker after a RuntimeError, which gives OpenCV another attempt.
  Object.assign(cv, {
    onAbort: (reason: unknown) => reject(new WebAssembly.RuntimeError(`OpenCV aborted: ${reason}`)),
  });
});
