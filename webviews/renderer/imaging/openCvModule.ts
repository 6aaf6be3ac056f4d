import cv from '@techstark/opencv-js';

export type OpenCv = typeof cv;

/**
 * The package exports a thenable that resolves with itself, so awaiting it, or importing it
 * dynamically, never settles. This module is the one to import dynamically instead.
 */
export const initialization = new Promise<{ cv: OpenCv }>((resolve) => {
  cv.onRuntimeInitialized = () => resolve({ cv });
});
