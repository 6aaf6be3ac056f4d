import { concatBytes, createView } from '@noble/ciphers/utils.js';

import type { ByteSource } from '../../services/fileSystem';
import { type FileRange, createImageError, hasSignature, readRange } from './binary';
import { type Orientation, readOrientation } from './tiff';

export interface JpegLayout {
  /** Stored size, before `orientation` is applied. */
  widthPx: number;
  heightPx: number;
  componentCount: 1 | 3 | 4;
  orientation: Orientation;
  iccProfile: Uint8Array | null;
  /** Adobe's software stores CMYK samples inverted. */
  isInverted: boolean;
  /** Concatenated, these ranges are the same image without metadata or trailing data. */
  ranges: FileRange[];
}

/** `offset` and `length` include the marker. `payload` follows the segment's length field. */
interface Segment extends FileRange {
  marker: number;
  payload: Uint8Array;
}

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;
const MAX_SEGMENT_COUNT = 10_000;
const SCAN_CHUNK_LENGTH = 65_536;

const Marker = {
  baselineFrame: 0xc0,
  extendedFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTable: 0xc4,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTable: 0xdb,
  restartInterval: 0xdd,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee,
};

/** The frame types that PDF's DCTDecode filter supports. */
const FRAME_MARKERS = [Marker.baselineFrame, Marker.extendedFrame, Marker.progressiveFrame];
const CODING_MARKERS = [
  ...FRAME_MARKERS,
  Marker.huffmanTable,
  Marker.quantizationTable,
  Marker.restartInterval,
  Marker.startOfScan,
  Marker.endOfImage,
];
const JFIF_LENGTH_WITHOUT_THUMBNAIL = 14;

function isLabeled(segment: Segment, marker: number, label: string): boolean {
  return segment.marker === marker && hasSignature(segment.payload, label);
}

/** Returns the data after `label` of each application segment that starts with it. */
function findPayloads(segments: Segment[], marker: number, label: string): Uint8Array[] {
  return segments
    .filter((segment) => isLabeled(segment, marker, label))
    .map(({ payload }) => payload.subarray(label.length));
}

/** Decoders choose the color transform by the JFIF and Adobe segments. */
function isNeededForDecoding(segment: Segment): boolean {
  return (
    CODING_MARKERS.includes(segment.marker) ||
    isLabeled(segment, Marker.app14, 'Adobe') ||
    (isLabeled(segment, Marker.app0, 'JFIF\0') &&
      segment.payload.length === JFIF_LENGTH_WITHOUT_THUMBNAIL)
  );
}

function readSegment(source: ByteSource, offset: number): Segment {
  const [prefix, marker = 0] = readRange(source, { offset, length: MARKER_LENGTH });
  if (prefix !== MARKER_PREFIX) throw createImageError(`no JPEG marker at offset ${offset}`);
  if (marker === Marker.startOfImage) {
    throw createImageError(`second JPEG at offset ${offset} starts before the first one ends`);
  }
  // Any number of fill bytes may precede a marker.
  if (marker === MARKER_PREFIX) return { marker, offset, length: 1, payload: new Uint8Array() };
  if (marker === Marker.endOfImage) {
    return { marker, offset, length: MARKER_LENGTH, payload: new Uint8Array() };
  }
  const header = readRange(source, { offset, length: SEGMENT_HEADER_LENGTH });
  const length = MARKER_LENGTH + createView(header).getUint16(MARKER_LENGTH);
  const payload = readRange(source, { offset, length }).subarray(SEGMENT_HEADER_LENGTH);
  return { marker, offset, length, payload };
}

/** Returns the offset of the first marker after the entropy-coded data at `startOffset`. */
function findScanEnd(source: ByteSource, startOffset: number): number {
  // Chunks overlap by one byte, so that no marker is split.
  for (let offset = startOffset; offset < source.size; offset += SCAN_CHUNK_LENGTH - 1) {
    const chunk = source.read(offset, SCAN_CHUNK_LENGTH);
    let index = chunk.indexOf(MARKER_PREFIX);
    while (index >= 0) {
      const marker = chunk[index + 1] ?? 0;
      const isRestart = marker >= Marker.firstRestart && marker <= Marker.lastRestart;
      if (marker !== 0 && marker !== MARKER_PREFIX && !isRestart) return offset + index;
      index = chunk.indexOf(MARKER_PREFIX, index + 1);
    }
  }
  throw createImageError(`JPEG scan at offset ${startOffset} is truncated`);
}

/** Takes everything up to a final end marker as one scan. Searches if there is no such marker. */
function findFinalEndMarker(source: ByteSource, startOffset: number): number {
  const offset = source.size - MARKER_LENGTH;
  const isEnd =
    offset >= startOffset && hasSignature(source.read(offset, MARKER_LENGTH), '\xff\xd9');
  return isEnd ? offset : findScanEnd(source, startOffset);
}

/** Reads up to the first end marker. A scan's segment includes its entropy-coded data. */
function readSegments(source: ByteSource, findEnd: typeof findScanEnd): Segment[] {
  const segments: Segment[] = [];
  for (let offset = MARKER_LENGTH; segments.length < MAX_SEGMENT_COUNT;) {
    const segment = readSegment(source, offset);
    if (segment.marker === Marker.startOfScan) {
      segment.length = findEnd(source, offset + segment.length) - offset;
    }
    segments.push(segment);
    if (segment.marker === Marker.endOfImage) return segments;
    offset += segment.length;
  }
  throw createImageError(`JPEG has more than ${MAX_SEGMENT_COUNT} segments`);
}

function readFrame(segments: Segment[]) {
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker))?.payload;
  const hasScan = segments.some(({ marker }) => marker === Marker.startOfScan);
  if (!frame || frame.length < 6 || !hasScan) {
    throw createImageError('JPEG has no scan with a baseline or progressive frame');
  }
  const view = createView(frame);
  const bitDepth = view.getUint8(0);
  const heightPx = view.getUint16(1);
  const widthPx = view.getUint16(3);
  const componentCount = ([1, 3, 4] as const).find((count) => count === view.getUint8(5));
  if (bitDepth !== 8 || widthPx === 0 || heightPx === 0 || !componentCount) {
    throw createImageError(`JPEG frame header [${frame.subarray(0, 6).join()}] is not supported`);
  }
  return { widthPx, heightPx, componentCount };
}

const ICC_COLOR_SPACES = { 1: 'GRAY', 3: 'RGB ', 4: 'CMYK' };
const ICC_COLOR_SPACE_OFFSET = 16;

/** A truncated or mismatched profile is dropped, because readers can reject the image for it. */
function readIccProfile(segments: Segment[], componentCount: 1 | 3 | 4): Uint8Array | null {
  // Each part starts with its sequence number and the number of parts.
  const parts = findPayloads(segments, Marker.app2, 'ICC_PROFILE\0')
    .sort((first, second) => (first[0] ?? 0) - (second[0] ?? 0))
    .map((part) => part.subarray(2));
  const profile = concatBytes(...parts);
  const isValid =
    hasSignature(profile, ICC_COLOR_SPACES[componentCount], ICC_COLOR_SPACE_OFFSET) &&
    createView(profile).getUint32(0) <= profile.length;
  return isValid ? profile : null;
}

function readLayout(source: ByteSource, findEnd: typeof findScanEnd): JpegLayout {
  const startOfImage = { offset: 0, length: MARKER_LENGTH };
  if (!hasSignature(readRange(source, startOfImage), '\xff\xd8')) {
    throw createImageError('source does not start with the JPEG signature');
  }
  const segments = readSegments(source, findEnd);
  const frame = readFrame(segments);
  const [exif] = findPayloads(segments, Marker.app1, 'Exif\0\0');
  const isAdobe = findPayloads(segments, Marker.app14, 'Adobe').length > 0;
  return {
    ...frame,
    orientation: exif ? readOrientation(exif) : 1,
    iccProfile: readIccProfile(segments, frame.componentCount),
    isInverted: isAdobe && frame.componentCount === 4,
    ranges: [
      startOfImage,
      ...segments.filter(isNeededForDecoding).map(({ offset, length }) => ({ offset, length })),
    ],
  };
}

/**
 * Returns the offset at which each scan ends. Every byte of the image is searched, since no header
 * proves that nothing was appended to it. That takes about 7 ms per megabyte on Hermes.
 */
export function findScanEnds(source: ByteSource): number[] {
  return readSegments(source, findScanEnd)
    .filter(({ marker }) => marker === Marker.startOfScan)
    .map(({ offset, length }) => offset + length);
}

/** Fails with `unreadableImage` unless `source` is a JPEG that a PDF can hold as it is. */
export function parseJpeg(source: ByteSource, scanEnds = findScanEnds(source)): JpegLayout {
  let scanIndex = 0;
  return readLayout(source, () => scanEnds[scanIndex++] ?? source.size);
}

/**
 * Like `parseJpeg`, without the search. `ranges` can include appended data, so they are for a
 * decoder only and must not be copied into a PDF.
 */
export function parseJpegHeader(source: ByteSource): JpegLayout {
  return readLayout(source, findFinalEndMarker);
}
