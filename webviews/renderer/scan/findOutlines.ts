import type { Edge } from './findEdges';
import { getCrossing, getTurn } from './lines';

/** Four edges in clockwise order that enclose a convex quadrilateral. */
export interface Outline {
  edges: readonly [Edge, Edge, Edge, Edge];
  score: number;
}

/** Perspective keeps the corners of a photographed page between about 50 and 130 degrees. */
const MIN_CORNER_SINE = 0.76;
const MIN_SIDE_PX = 30;
const MIN_SIDE_SUPPORT = 0.35;
const MIN_VISIBLE_SHARE = 0.2;
const APPROACH_PX = 16;
const MIN_APPROACH_SUPPORT = 0.6;
const OVERRUN_RANGE_PX = [4, 24] as const;
const MAX_CLOSED_OVERRUN_PX = 10;

/** The side of a page stops at its corners, whereas a stripe of the desk runs on. */
function measureOverrun(edge: Edge, start: number, end: number): number {
  const [near, far] = OVERRUN_RANGE_PX;
  return (
    edge.measure(start - far, start - near).supportedLength +
    edge.measure(end + near, end + far).supportedLength
  );
}

/** The positions on the edge at `index` at which its side of the outline starts and ends. */
export function getSideRange(edges: Outline['edges'], index: number): [number, number] {
  const edge = edges[index]!;
  return [getCrossing(edge, edges[(index + 3) % 4]!), getCrossing(edge, edges[(index + 1) % 4]!)];
}

/** False if a side runs on past a corner, as it does where a shadow or a fold cuts the page. */
export function isClosed({ edges }: Outline): boolean {
  return edges.every(
    (edge, index) => measureOverrun(edge, ...getSideRange(edges, index)) <= MAX_CLOSED_OVERRUN_PX,
  );
}

/** True if the sides before and after `border` are visible right up to it. */
function runsOffFrame(previous: Edge, border: Edge, next: Edge): boolean {
  const [end, start] = [getCrossing(previous, border), getCrossing(next, border)];
  return [previous.measure(end - APPROACH_PX, end), next.measure(start, start + APPROACH_PX)].every(
    ({ visibleLength, supportedLength }) => supportedLength >= MIN_APPROACH_SUPPORT * visibleLength,
  );
}

/** Null if too little of `edge` between its neighbors is a visible edge of paper. */
function scoreSide(previous: Edge, edge: Edge, next: Edge): number | null {
  const start = getCrossing(edge, previous);
  const end = getCrossing(edge, next);
  if (end - start < MIN_SIDE_PX) return null;
  if (edge.isFrameBorder) return runsOffFrame(previous, edge, next) ? 0 : null;
  const { visibleLength, supportedLength } = edge.measure(start, end);
  if (visibleLength < MIN_VISIBLE_SHARE * (end - start)) return null;
  if (supportedLength < MIN_SIDE_SUPPORT * visibleLength) return null;
  const gapLength = visibleLength - supportedLength;
  return supportedLength - gapLength - measureOverrun(edge, start, end);
}

/** Returns every outline that `edges` can form with at most one frame border, best first. */
export function findOutlines(edges: readonly Edge[]): Outline[] {
  const successors = new Map(
    edges.map((edge) => [edge, edges.filter((next) => getTurn(edge, next) >= MIN_CORNER_SINE)]),
  );
  const getSuccessors = (edge: Edge) => successors.get(edge) ?? [];
  const outlines: Outline[] = [];

  function addOutline([top, right, bottom, left]: Outline['edges']) {
    const sides = [top, right, bottom, left] as const;
    if (getTurn(left, top) < MIN_CORNER_SINE) return;
    // Each cycle is reached from all four of its edges; keep the one that starts at the top.
    if (sides.some((side) => side.normal.y < top.normal.y)) return;
    if (sides.filter((side) => side.isFrameBorder).length > 1) return;
    let score = 0;
    for (const [index, side] of sides.entries()) {
      const sideScore = scoreSide(sides[(index + 3) % 4]!, side, sides[(index + 1) % 4]!);
      if (sideScore === null) return;
      score += sideScore;
    }
    outlines.push({ edges: sides, score });
  }

  for (const top of edges.filter(({ normal }) => normal.y < 0)) {
    for (const right of getSuccessors(top)) {
      for (const bottom of getSuccessors(right)) {
        if (scoreSide(top, right, bottom) === null) continue;
        for (const left of getSuccessors(bottom)) addOutline([top, right, bottom, left]);
      }
    }
  }
  return outlines.sort((first, second) => second.score - first.score);
}
