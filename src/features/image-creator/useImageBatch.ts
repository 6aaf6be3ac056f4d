import type { Services } from '../../services';
import { useServices } from '../../services/context';
import { createImageBatch, type ImageBatch } from './imageBatch';

const batches = new WeakMap<Services, ImageBatch>();

function getImageBatch(services: Services): ImageBatch {
  const batch = batches.get(services) ?? createImageBatch(services);
  batches.set(services, batch);
  return batch;
}

/** The batch that the Image Creator, the camera and the page editor share. */
export function useImageBatch(): ImageBatch {
  return getImageBatch(useServices());
}
