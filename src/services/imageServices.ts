import type { FileSystem } from './fileSystem';
import type { ImageCodec } from './imageCodec';
import type { Renderer } from './renderer';

/** What converting and compressing images need. */
export interface ImageServices {
  fileSystem: FileSystem;
  imageCodec: ImageCodec;
  renderer: Renderer;
}
