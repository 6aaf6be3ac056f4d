import type { Mat } from '@techstark/opencv-js';

import type { OpenCv } from './openCvModule';

export type { Mat };

interface Deletable {
  delete(): void;
}

/** OpenCV, and the owner of the objects that one piece of work allocates on its heap. */
export interface Imaging {
  cv: OpenCv;
  /** Returns `object`, which is deleted when the work ends. */
  own<Owned extends Deletable>(object: Owned): Owned;
  /** Returns an empty, owned matrix for an operation's output. */
  createMat(): Mat;
}

/** Runs `work` with OpenCV, which is initialized on first use. No matrix may outlive `work`. */
export async function runImaging<Result>(
  work: (imaging: Imaging) => Result | Promise<Result>,
): Promise<Result> {
  const { cv } = await (await import('./openCvModule')).initialization;
  const objects: Deletable[] = [];
  const own: Imaging['own'] = (object) => {
    objects.push(object);
    return object;
  };
  try {
    return await work({ cv, own, createMat: () => own(new cv.Mat()) });
  } catch (error) {
    // OpenCV throws the address of its C++ exception.
    throw typeof error === 'number' ? new Error(cv.exceptionFromPtr(error).msg) : error;
  } finally {
    for (const object of objects) object.delete();
  }
}
