import { createStore, type StoreApi } from 'zustand';

import type { PagePosition } from '../../components/page-list/pageLayout';
import { getRectCenter, type Point, type Rect, type Size } from '../../core/geometry';
import type { SignaturePlacement } from '../../pdf/signature/drawSignatures';
import type { Ink } from '../../pdf/signature/ink';
import { centerRect, dragCorner, getInitialSize, moveRect } from './placement';

/** How far from its target a touch still counts, in density-independent pixels. */
const HANDLE_HIT_RADIUS = 24;
const BODY_HIT_MARGIN = 12;

export interface Placement extends SignaturePlacement {
  id: number;
}

type RectTransform = (rect: Rect, pageSize: Size) => Rect;

interface PlacementState {
  /** In drawing order. */
  placements: Placement[];
  selectedId: number | null;
  /** True while a tap on a page moves the selected signature there. */
  isMoving: boolean;
  addPlacement(ink: Ink, color: string, center: PagePosition): void;
  selectPlacement(id: number | null): void;
  startMoving(): void;
  removeSelected(): void;
  transformSelected(transform: RectTransform): void;
  /** `scale` is in pixels per point. */
  tapPage(position: PagePosition, scale: number): void;
  /** Returns false if no signature is at `position`. */
  startDrag(position: PagePosition, scale: number): boolean;
  continueDrag(position: PagePosition): void;
  endDrag(): void;
}

export type PlacementStore = StoreApi<PlacementState>;

function containsPoint(rect: Rect, point: Point, margin: number): boolean {
  const center = getRectCenter(rect);
  return (
    Math.abs(point.x - center.x) <= rect.width / 2 + margin &&
    Math.abs(point.y - center.y) <= rect.height / 2 + margin
  );
}

/** Most of a small signature stays available for moving it. */
function isOnHandle({ x, y, width, height }: Rect, point: Point, scale: number): boolean {
  const corner = { x: x + width, y: y + height, width: 0, height: 0 };
  return containsPoint(corner, point, HANDLE_HIT_RADIUS / scale) && point.x > x + 0.75 * width;
}

/** Moves `rect` below any signature that lies under its centre. */
function avoidStacking(rect: Rect, neighbors: Placement[], pageSize: Size): Rect {
  return neighbors.reduce(
    (current, neighbor) =>
      containsPoint(neighbor.rect, getRectCenter(current), 0)
        ? moveRect(current, { x: 0, y: neighbor.rect.height }, pageSize)
        : current,
    rect,
  );
}

/** Holds the unsaved signatures of one document. Only a page's overlay renders during a drag. */
export function createPlacementStore(pageSizes: readonly Size[]): PlacementStore {
  const getPageSize = (pageIndex: number) => pageSizes[pageIndex]!;
  let nextId = 0;
  let getDraggedRect: ((point: Point) => Rect) | undefined;

  return createStore<PlacementState>((set, get) => {
    const updateSelected = (update: (placement: Placement) => Partial<Placement>) =>
      set(({ placements, selectedId }) => ({
        placements: placements.map((placement) =>
          placement.id === selectedId ? { ...placement, ...update(placement) } : placement,
        ),
      }));
    const getPagePlacements = (pageIndex: number) =>
      get().placements.filter((placement) => placement.pageIndex === pageIndex);
    const findTouchedPlacement = ({ pageIndex, point }: PagePosition, scale: number) =>
      getPagePlacements(pageIndex)
        .reverse()
        .find(({ rect }) => containsPoint(rect, point, BODY_HIT_MARGIN / scale));

    return {
      placements: [],
      selectedId: null,
      isMoving: false,
      addPlacement(ink, color, { pageIndex, point }) {
        const pageSize = getPageSize(pageIndex);
        const centeredRect = centerRect(getInitialSize(ink.bounds, pageSize), point, pageSize);
        const rect = avoidStacking(centeredRect, getPagePlacements(pageIndex), pageSize);
        const placement = { id: nextId++, ink, color, pageIndex, rect };
        set({ placements: [...get().placements, placement], selectedId: placement.id });
      },
      selectPlacement: (selectedId) => set({ selectedId, isMoving: false }),
      startMoving: () => set({ isMoving: true }),
      removeSelected: () =>
        set(({ placements, selectedId }) => ({
          placements: placements.filter(({ id }) => id !== selectedId),
          selectedId: null,
        })),
      transformSelected: (transform) =>
        updateSelected(({ rect, pageIndex }) => ({
          rect: transform(rect, getPageSize(pageIndex)),
        })),
      tapPage({ pageIndex, point }, scale) {
        if (!get().isMoving) {
          set({ selectedId: findTouchedPlacement({ pageIndex, point }, scale)?.id ?? null });
          return;
        }
        const pageSize = getPageSize(pageIndex);
        updateSelected(({ rect }) => ({ pageIndex, rect: centerRect(rect, point, pageSize) }));
      },
      startDrag({ pageIndex, point: start }, scale) {
        const resized = getPagePlacements(pageIndex).find(
          ({ id, rect }) => id === get().selectedId && isOnHandle(rect, start, scale),
        );
        const target = resized ?? findTouchedPlacement({ pageIndex, point: start }, scale);
        if (!target) return false;
        const applyOffset = resized ? dragCorner : moveRect;
        getDraggedRect = ({ x, y }) =>
          applyOffset(target.rect, { x: x - start.x, y: y - start.y }, getPageSize(pageIndex));
        set({ selectedId: target.id });
        return true;
      },
      continueDrag({ point }) {
        updateSelected(({ rect }) => ({ rect: getDraggedRect?.(point) ?? rect }));
      },
      endDrag() {
        getDraggedRect = undefined;
      },
    };
  });
}
