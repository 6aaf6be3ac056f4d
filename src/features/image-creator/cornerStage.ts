import { fitInside, type Point, type Rect, type Size } from '../../core/geometry';
import { clampCorner, getCornerBounds } from './corners';

/** Leaves room for half of a handle around the outermost corners. */
const STAGE_PADDING = 24;

/** Maps between corners, which are fractions of the photo, and the view that shows them. */
export interface CornerStage {
  photoRect: Rect;
  convertToStage(corner: Point): Point;
  /** Returns `corner` moved by `offset` on the stage, as far as the stage's content reaches. */
  moveCorner(corner: Point, offset: Point): Point;
}

/** Fits the photo in `stageSize` together with `extraCorners`, which can lie outside the photo. */
export function createCornerStage(
  stageSize: Size,
  photoSize: Size,
  extraCorners: readonly Point[],
): CornerStage {
  const bounds = getCornerBounds(extraCorners);
  const content = fitInside(
    { width: bounds.width * photoSize.width, height: bounds.height * photoSize.height },
    { width: stageSize.width - 2 * STAGE_PADDING, height: stageSize.height - 2 * STAGE_PADDING },
  );
  const [width, height] = [content.width / bounds.width, content.height / bounds.height];
  const left = STAGE_PADDING + content.x - bounds.x * width;
  const top = STAGE_PADDING + content.y - bounds.y * height;
  return {
    photoRect: { x: left, y: top, width, height },
    convertToStage: ({ x, y }) => ({ x: left + x * width, y: top + y * height }),
    moveCorner: ({ x, y }, offset) =>
      clampCorner({ x: x + offset.x / width, y: y + offset.y / height }, extraCorners),
  };
}
