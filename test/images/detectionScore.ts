import { createNodeRenderer } from '../../dev/node/renderer';
import { getSignedArea, type Point, type Quad } from '../../src/core/geometry';
import type { PagePhoto } from './photos';

const GRID_SIZE = 500;

export function detectCorners(jpeg: Uint8Array): Promise<Quad | null> {
  const renderer = createNodeRenderer({ readBytes: async () => jpeg });
  return renderer.call('detectPage', { uri: 'photo.jpg' });
}

function containsPoint(quad: Quad, point: Point): boolean {
  return quad.every((from, index) => getSignedArea(from, quad[(index + 1) % 4]!, point) >= 0);
}

/** Intersection over union, counted on a grid that also covers corners outside the photo. */
function getOverlap(first: Quad, second: Quad): number {
  let [intersectionCount, unionCount] = [0, 0];
  for (let row = -GRID_SIZE / 4; row < GRID_SIZE * 1.25; row++) {
    for (let column = -GRID_SIZE / 4; column < GRID_SIZE * 1.25; column++) {
      const point = { x: column / GRID_SIZE, y: row / GRID_SIZE };
      const [isInFirst, isInSecond] = [containsPoint(first, point), containsPoint(second, point)];
      if (isInFirst && isInSecond) intersectionCount++;
      if (isInFirst || isInSecond) unionCount++;
    }
  }
  return intersectionCount / unionCount;
}

export async function scoreDetection({ jpeg, corners, printCorners }: PagePhoto) {
  const detected = await detectCorners(jpeg);
  return {
    detected,
    overlap: detected ? getOverlap(detected, corners) : 0,
    losesPrint: !!detected && !printCorners.every((corner) => containsPoint(detected, corner)),
  };
}
