import { convertToRadians, type Point } from '../../../src/core/geometry';
import { type ColorField, getBrightness, getContrast, isPaperColor } from './colorField';
import type { Print } from './findPrint';
import { fitLine, getLinePoint, getOffset, type Line } from './lines';

/** A pixel at which paper ends. `normal` points away from the print. */
interface EdgePoint extends Line {
  /** From 0 to 1. */
  weight: number;
}

/** A line that may be one side of the page. */
export interface Edge extends Line {
  isFrameBorder: boolean;
  /** Measures the line from position `start` to position `end`, in pixels. */
  measure(start: number, end: number): { visibleLength: number; supportedLength: number };
}

const MIN_CONTRAST = 0.03;
const FULL_WEIGHT_CONTRAST = 0.1;
/** Paper is usually brighter than the desk, and a print or a shadow darker than the paper. */
const DARKER_INSIDE_WEIGHT = 0.7;
const STEP_RADIUS_PX = 2;
const PAPER_DEPTH_PX = 4;

const ANGLE_COUNT = 360;
const VOTE_SPREAD_DEGREES = 4;
const MIN_VOTE_COUNT = 14;
const MAX_EDGE_COUNT = 60;
/** Real pages curl, so their sides are only nearly straight. */
const MAX_DEVIATION_PX = 2.5;
const MIN_ALIGNMENT = Math.cos(convertToRadians(18));

function findEdgePoint(field: ColorField, print: Print, origin: Point): EdgePoint | null {
  const gradient = field.getGradient(origin);
  const magnitude = Math.sqrt(gradient.x ** 2 + gradient.y ** 2);
  if (magnitude < MIN_CONTRAST / 2) return null;
  const sign = getOffset({ origin, normal: gradient }, print.center) > 0 ? -1 : 1;
  const normal = { x: (sign * gradient.x) / magnitude, y: (sign * gradient.y) / magnitude };
  const getColor = (offset: number) => field.getColor(getLinePoint({ origin, normal }, 0, offset));

  const getSlope = (offset: number) => getContrast(getColor(offset - 1), getColor(offset + 1));
  if (getSlope(0) < Math.max(getSlope(-1), getSlope(1))) return null;
  const [inside, outside] = [getColor(-STEP_RADIUS_PX), getColor(STEP_RADIUS_PX)];
  const paper = getColor(-PAPER_DEPTH_PX);
  const contrast = getContrast(inside, outside);
  // The penumbra of a shadow keeps changing beyond the step; paper is even up to its edge.
  const isEven = getContrast(paper, getColor(-2 * PAPER_DEPTH_PX + 1)) < contrast / 2;
  if (contrast < MIN_CONTRAST || !isEven || !isPaperColor(paper, print.paperColor)) return null;

  const polarityWeight = getBrightness(inside) > getBrightness(outside) ? 1 : DARKER_INSIDE_WEIGHT;
  const contrastWeight = Math.sqrt(Math.min(1, contrast / FULL_WEIGHT_CONTRAST));
  return { origin, normal, weight: polarityWeight * contrastWeight };
}

function findEdgePoints(field: ColorField, print: Print): EdgePoint[] {
  const points: EdgePoint[] = [];
  for (let y = 1.5; y < field.height - 1; y++) {
    for (let x = 1.5; x < field.width - 1; x++) {
      const point = findEdgePoint(field, print, { x, y });
      if (point) points.push(point);
    }
  }
  return points;
}

const NORMALS = Array.from({ length: ANGLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / ANGLE_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

/** A Hough transform around `center`. Unlike OpenCV's, it votes only along each point's normal. */
function createAccumulator(center: Point, distanceCount: number) {
  const votes = new Float32Array(ANGLE_COUNT * distanceCount);
  return {
    addVotes({ origin, normal }: EdgePoint, weight: number) {
      const ownIndex = Math.round((Math.atan2(normal.y, normal.x) * ANGLE_COUNT) / (2 * Math.PI));
      for (let turn = -VOTE_SPREAD_DEGREES; turn <= VOTE_SPREAD_DEGREES; turn++) {
        const index = (ownIndex + turn + ANGLE_COUNT) % ANGLE_COUNT;
        const distance = Math.floor(getOffset({ origin: center, normal: NORMALS[index]! }, origin));
        if (distance < 0) continue;
        votes[index * distanceCount + distance]! += weight;
        votes[index * distanceCount + distance + 1]! += weight;
      }
    },
    findPeak(): Line | null {
      let peak = 0;
      for (let bin = 1; bin < votes.length; bin++) if (votes[bin]! > votes[peak]!) peak = bin;
      if (votes[peak]! < MIN_VOTE_COUNT) return null;
      const normal = NORMALS[Math.floor(peak / distanceCount)]!;
      return { origin: getLinePoint({ origin: center, normal }, 0, peak % distanceCount), normal };
    },
  };
}

function selectPointsOnLine(points: readonly EdgePoint[], line: Line): EdgePoint[] {
  return points.filter(
    ({ origin, normal }) =>
      Math.abs(getOffset(line, origin)) <= MAX_DEVIATION_PX &&
      normal.x * line.normal.x + normal.y * line.normal.y >= MIN_ALIGNMENT,
  );
}

function refineLine(points: readonly EdgePoint[], line: Line): Line {
  const origins = selectPointsOnLine(points, line).map(({ origin }) => origin);
  return origins.length < MIN_VOTE_COUNT ? line : fitLine(origins, line);
}

/** Prefix sums along `line` make each later measurement take constant time. */
function createEdge(field: ColorField, line: Line, points: readonly EdgePoint[]): Edge {
  const radius = Math.ceil(Math.hypot(field.width, field.height));
  const weights = new Float32Array(2 * radius + 1);
  const direction = { origin: line.origin, normal: { x: -line.normal.y, y: line.normal.x } };
  for (const { origin, weight } of selectPointsOnLine(points, line)) {
    const index = Math.floor(getOffset(direction, origin)) + radius;
    // Diagonal neighbors are more than one pixel apart.
    for (const bin of [index, index + 1]) weights[bin] = Math.max(weights[bin]!, weight);
  }
  const visible = new Float32Array(weights.length + 1);
  const supported = new Float32Array(weights.length + 1);
  weights.forEach((weight, index) => {
    const { x, y } = getLinePoint(line, index - radius);
    const isVisible = x > 2 && y > 2 && x < field.width - 2 && y < field.height - 2;
    visible[index + 1] = visible[index]! + Number(isVisible);
    supported[index + 1] = supported[index]! + (isVisible ? weight : 0);
  });
  const getIndex = (position: number) =>
    Math.min(Math.max(Math.round(position) + radius, 0), weights.length);
  return {
    ...line,
    isFrameBorder: false,
    measure: (start, end) => ({
      visibleLength: visible[getIndex(end)]! - visible[getIndex(start)]!,
      supportedLength: supported[getIndex(end)]! - supported[getIndex(start)]!,
    }),
  };
}

/** The border of the photo stands in for a side of the page that is out of view. */
function createFrameBorders({ width, height }: ColorField): Edge[] {
  return [
    { origin: { x: 0, y: 0 }, normal: { x: 0, y: -1 } },
    { origin: { x: width, y: 0 }, normal: { x: 1, y: 0 } },
    { origin: { x: 0, y: height }, normal: { x: 0, y: 1 } },
    { origin: { x: 0, y: 0 }, normal: { x: -1, y: 0 } },
  ].map((line) => ({
    ...line,
    isFrameBorder: true,
    measure: () => ({ visibleLength: 0, supportedLength: 0 }),
  }));
}

/** Finds the straight lines along which the paper around `print` ends. */
export function findEdges(field: ColorField, print: Print): Edge[] {
  const points = findEdgePoints(field, print);
  const distanceCount = Math.ceil(Math.hypot(field.width, field.height)) + 2;
  const accumulator = createAccumulator(print.center, distanceCount);
  for (const point of points) accumulator.addVotes(point, point.weight);

  const edges: Edge[] = [];
  const usedPoints = new Set<EdgePoint>();
  while (edges.length < MAX_EDGE_COUNT) {
    const peak = accumulator.findPeak();
    if (!peak) break;
    const line = refineLine(points, refineLine(points, peak));
    edges.push(createEdge(field, line, points));
    for (const point of [peak, line].flatMap((found) => selectPointsOnLine(points, found))) {
      if (!usedPoints.has(point)) accumulator.addVotes(point, -point.weight);
      usedPoints.add(point);
    }
  }
  return [...edges, ...createFrameBorders(field)];
}
