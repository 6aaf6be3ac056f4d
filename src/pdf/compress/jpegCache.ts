import type { CompressibleImage } from './compressibleImages';
import type { CompressionLevel } from './levels';

/** Holds the samples of all three levels of a typical file. */
const MAX_CACHE_BYTES = 16_000_000;

export interface EncodedJpeg {
  widthPx: number;
  heightPx: number;
  componentCount: number;
  /** False if the samples were converted to sRGB. */
  keepsColorSpace: boolean;
  sizeBytes: number;
  /** The JPEG itself, or the URI of the encoder's temporary file. */
  data: Uint8Array | string;
}

function getKey({ ref, stream }: CompressibleImage, level: CompressionLevel): string {
  return `${ref.toString()} ${stream.getContentsSize()} ${level}`;
}

/**
 * The re-encoded images of one revision of one PDF, so that compressing reuses the estimate's work.
 * They are in memory, because a protected file's images must not stay on disk. Nothing is evicted:
 * a PDF that is being compressed refers to them until it is written.
 */
export class JpegCache {
  private readonly jpegs = new Map<string, EncodedJpeg>();
  private sizeBytes = 0;

  constructor(private readonly maxBytes = MAX_CACHE_BYTES) {}

  get(image: CompressibleImage, level: CompressionLevel): EncodedJpeg | undefined {
    return this.jpegs.get(getKey(image, level));
  }

  /** Returns false if `jpeg` does not fit. */
  add(image: CompressibleImage, level: CompressionLevel, jpeg: EncodedJpeg): boolean {
    if (this.sizeBytes + jpeg.sizeBytes > this.maxBytes) return false;
    this.jpegs.set(getKey(image, level), jpeg);
    this.sizeBytes += jpeg.sizeBytes;
    return true;
  }
}
