import { getDistance, mapQuad, type Point, type Quad } from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';
import { applyMorphology, shrinkToFit } from '../imaging/operations';
import {
  type ColorField,
  createColorField,
  getBrightness,
  isPaperColor,
  sampleField,
} from './colorField';
import { findEdges } from './findEdges';
import { findOutlines, getSideRange, isClosed, type Outline } from './findOutlines';
import { findPrint, type Print } from './findPrint';
import { getCrossing, getLinePoint, getOffset, type Line } from './lines';

/** A larger image does not improve detection. */
export const DETECTION_SIDE_PX = 960;
const FIELD_SIDE_PX = DETECTION_SIDE_PX / 2;
const INK_KERNEL_PX = 5;

const MAX_CANDIDATE_COUNT = 20;
/** The score per pixel of the perimeter: 1 if every side is a visible edge throughout. */
const MIN_CONFIDENCE = 0.35;
const MIN_AREA_SHARE = 0.06;
/** A page that fills more of the image is a flat scan with a dark rim. */
const MAX_AREA_SHARE = 0.94;
const MIN_PAPER_SHARE = 0.5;
const MARGIN_DEPTH_PX = 5;
const MARGIN_SAMPLE_FRACTIONS = Array.from({ length: 32 }, (_, index) => (index + 1) / 33);
const MIN_MARGIN_PAPER_SHARE = 0.72;
/** Marks this near a side are the texture of the edge itself. */
const EDGE_MARGIN_PX = 3;
const MIN_DESK_DARKNESS = Math.log(1.4);

function createBackgroundField(imaging: Imaging, image: Mat): ColorField {
  const { cv } = imaging;
  const sample = shrinkToFit(imaging, image, FIELD_SIDE_PX);
  const background = applyMorphology(imaging, sample, cv.MORPH_CLOSE, INK_KERNEL_PX);
  if (background.channels() === 1) cv.cvtColor(background, background, cv.COLOR_GRAY2RGB);
  cv.GaussianBlur(background, background, new cv.Size(5, 5), 1);
  return createColorField(background);
}

function getCorners({ edges: [top, right, bottom, left] }: Outline): Quad {
  const intersectLines = (line: Line, other: Line) => getLinePoint(line, getCrossing(line, other));
  return [
    intersectLines(left, top),
    intersectLines(top, right),
    intersectLines(right, bottom),
    intersectLines(bottom, left),
  ];
}

function isInside({ edges }: Outline, point: Point, marginPx = 0): boolean {
  return edges.every((edge) => getOffset(edge, point) <= marginPx);
}

function isConfident(outline: Outline): boolean {
  const corners = getCorners(outline);
  const perimeter = corners.reduce(
    (sum, corner, index) => sum + getDistance(corner, corners[(index + 1) % 4]!),
    0,
  );
  return outline.score >= MIN_CONFIDENCE * perimeter;
}

/**
 * Writing outside the outline makes it a box on a page, a lit part of a page or one page of
 * several. Around a closed outline, marks on a dark ground are the texture of the desk.
 */
function keepsAllPrint(outline: Outline, field: ColorField, { marks, paperColor }: Print): boolean {
  const strayMarks = marks.filter((mark) => !isInside(outline, mark, EDGE_MARGIN_PX));
  const isOnDarkGround = (mark: Point) =>
    getBrightness(paperColor) - getBrightness(field.getColor(mark)) > MIN_DESK_DARKNESS;
  return strayMarks.length === 0 || (isClosed(outline) && strayMarks.every(isOnDarkGround));
}

/** An outline made of the desk's own pattern has that pattern along its sides. */
function hasPaperMargins({ edges }: Outline, field: ColorField, { paperColor }: Print): boolean {
  return edges.every((edge, index) => {
    const [start, end] = getSideRange(edges, index);
    const paperSamples = MARGIN_SAMPLE_FRACTIONS.filter((fraction) => {
      const point = getLinePoint(edge, start + fraction * (end - start), -MARGIN_DEPTH_PX);
      return isPaperColor(field.getColor(point), paperColor);
    });
    return paperSamples.length >= MIN_MARGIN_PAPER_SHARE * MARGIN_SAMPLE_FRACTIONS.length;
  });
}

function enclosesPaper(outline: Outline, field: ColorField, { paperColor }: Print): boolean {
  const samples = sampleField(field);
  const inside = samples.filter((point) => isInside(outline, point));
  const paper = inside.filter((point) => isPaperColor(field.getColor(point), paperColor));
  return (
    inside.length >= MIN_AREA_SHARE * samples.length &&
    inside.length <= MAX_AREA_SHARE * samples.length &&
    paper.length >= MIN_PAPER_SHARE * inside.length
  );
}

/**
 * Finds the sheet of paper in a photo, which may be gray, RGB or RGBA; color gives the best
 * result. Returns its corners in pixels, which can lie outside the image, or null unless one
 * outline holds all of the writing.
 */
export function detectPage(imaging: Imaging, photo: Mat): Quad | null {
  const image = shrinkToFit(imaging, photo, DETECTION_SIDE_PX);
  const field = createBackgroundField(imaging, image);
  const print = findPrint(imaging, image, field);
  if (!print) return null;
  const page = findOutlines(findEdges(field, print))
    .filter((outline) => isConfident(outline) && hasPaperMargins(outline, field, print))
    .slice(0, MAX_CANDIDATE_COUNT)
    .find(
      (outline) => keepsAllPrint(outline, field, print) && enclosesPaper(outline, field, print),
    );
  if (!page) return null;
  return mapQuad(getCorners(page), ({ x, y }) => ({
    x: (x * photo.cols) / field.width,
    y: (y * photo.rows) / field.height,
  }));
}
