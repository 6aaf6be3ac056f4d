import { convertRectToQuad, mapQuad, type Point, type Size } from '../../src/core/geometry';
import type { Random } from './random';

type Vector = [number, number, number];

/** A pinhole camera's view of a page. */
export interface View {
  convertToPhoto(pagePoint: Point): Point;
  convertToPage(photoPoint: Point): Point;
}

const getDotProduct = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const getCrossProduct = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

function createRandomView(random: Random, page: Size, frame: Size): View {
  const getAngle = (maxDegrees: number) =>
    (random.getNumber(-maxDegrees, maxDegrees) * Math.PI) / 180;
  const [pitch, yaw, roll] = [getAngle(28), getAngle(16), getAngle(18)];
  const focalLength = Math.hypot(frame.width, frame.height) * random.getNumber(0.55, 0.75);
  const fitScale = Math.min(frame.width / page.width, frame.height / page.height);
  const distance = focalLength / (fitScale * random.getNumber(0.58, 0.98));
  const { sin, cos } = Math;
  const applyRoll = ([x, y, z]: Vector): Vector => [
    x * cos(roll) - y * sin(roll),
    x * sin(roll) + y * cos(roll),
    z,
  ];
  const across = applyRoll([cos(yaw), 0, sin(yaw)]);
  const down = applyRoll([-sin(pitch) * sin(yaw), cos(pitch), sin(pitch) * cos(yaw)]);
  const getShift = () => random.getNumber(-0.06, 0.06) * distance;
  const center: Vector = [getShift(), getShift(), distance];
  const [toU, toV, toDepth] = [
    getCrossProduct(down, center),
    getCrossProduct(center, across),
    getCrossProduct(across, down),
  ];
  return {
    convertToPhoto({ x, y }) {
      const [u, v] = [x - page.width / 2, y - page.height / 2];
      const getAxis = (axis: 0 | 1 | 2) => center[axis] + u * across[axis] + v * down[axis];
      const scale = focalLength / getAxis(2);
      return { x: frame.width / 2 + getAxis(0) * scale, y: frame.height / 2 + getAxis(1) * scale };
    },
    convertToPage({ x, y }) {
      const ray: Vector = [x - frame.width / 2, y - frame.height / 2, focalLength];
      const depth = getDotProduct(ray, toDepth);
      return {
        x: page.width / 2 + getDotProduct(ray, toU) / depth,
        y: page.height / 2 + getDotProduct(ray, toV) / depth,
      };
    },
  };
}

export function getPageCorners(view: View, { width, height }: Size) {
  return mapQuad(convertRectToQuad({ x: 0, y: 0, width, height }), view.convertToPhoto);
}

/** Returns a view in which exactly `hiddenCornerCount` corners of the page are outside the frame. */
export function createView(random: Random, page: Size, frame: Size, hiddenCornerCount: number) {
  for (;;) {
    const view = createRandomView(random, page, frame);
    const insets = getPageCorners(view, page).map(
      ({ x, y }) => Math.min(x, y, frame.width - x, frame.height - y) / frame.width,
    );
    const hiddenCount = insets.filter((inset) => inset < -0.02 && inset > -0.12).length;
    const visibleCount = insets.filter((inset) => inset > 0.015).length;
    if (hiddenCount === hiddenCornerCount && hiddenCount + visibleCount === 4) return view;
  }
}
