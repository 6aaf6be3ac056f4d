import {
  getDistance,
  getSignedArea,
  type Point,
  type Quad,
  type Size,
} from '../../../src/core/geometry';

type Vector = readonly [number, number, number];

/** A phone's main camera, 26 mm in 35 mm terms, as a share of the image's diagonal. */
const TYPICAL_FOCAL_LENGTH = 0.6;
const FOCAL_LENGTH_FACTORS = Array.from({ length: 61 }, (_, index) => 2 ** ((index - 15) / 30));
/** The cost of an unusual lens, against the squared cosine of the page's corner angle. */
const FOCAL_LENGTH_PRIOR_WEIGHT = 0.002;
/** No lens squares the outline of a bent page or misplaced corners; the typical one is used then. */
const MAX_SKEW_COST = 0.003;

/**
 * Returns the width of a photographed rectangle divided by its height, after Zhang and He,
 * "Whiteboard scanning and image enhancement". Their closed-form focal length is undefined when
 * two sides are parallel, so this takes the one that makes the corners squarest, near a typical one.
 */
export function estimateAspectRatio(corners: Quad, imageSize: Size): number {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const opposite = getSignedArea(topRight, bottomRight, bottomLeft);
  // The distances of two corners from the camera, relative to that of the top left corner.
  const rightDepth = getSignedArea(topLeft, bottomRight, bottomLeft) / opposite;
  const bottomDepth = getSignedArea(topLeft, topRight, bottomRight) / opposite;
  const diagonal = Math.hypot(imageSize.width, imageSize.height);

  const getSide = (corner: Point, depth: number, focalLength: number): Vector => [
    depth * (corner.x - imageSize.width / 2) - (topLeft.x - imageSize.width / 2),
    depth * (corner.y - imageSize.height / 2) - (topLeft.y - imageSize.height / 2),
    (depth - 1) * focalLength,
  ];
  const estimates = FOCAL_LENGTH_FACTORS.map((factor) => {
    const focalLength = factor * TYPICAL_FOCAL_LENGTH * diagonal;
    const top = getSide(topRight, rightDepth, focalLength);
    const left = getSide(bottomLeft, bottomDepth, focalLength);
    const [width, height] = [Math.hypot(...top), Math.hypot(...left)];
    const cosine = (top[0] * left[0] + top[1] * left[1] + top[2] * left[2]) / (width * height);
    const cost =
      Math.min(cosine ** 2, MAX_SKEW_COST) + FOCAL_LENGTH_PRIOR_WEIGHT * Math.log(factor) ** 2;
    return { cost, aspectRatio: width / height };
  });
  return estimates.reduce((best, next) => (next.cost < best.cost ? next : best)).aspectRatio;
}

/** Returns the pixel size that has the page's true proportions and loses no detail of the photo. */
export function getFlatPageSize(corners: Quad, imageSize: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const aspectRatio = estimateAspectRatio(corners, imageSize);
  const height = Math.max(
    getDistance(topLeft, bottomLeft),
    getDistance(topRight, bottomRight),
    getDistance(topLeft, topRight) / aspectRatio,
    getDistance(bottomLeft, bottomRight) / aspectRatio,
  );
  return {
    width: Math.max(1, Math.round(height * aspectRatio)),
    height: Math.max(1, Math.round(height)),
  };
}
