import sharp from 'sharp';

import {
  clamp,
  convertRectToQuad,
  mapQuad,
  type Point,
  type Quad,
  type Size,
} from '../../src/core/geometry';
import {
  drawPage,
  drawScenery,
  PAGE_LAYOUTS,
  type PageArtwork,
  type PageLayout,
  rasterizeArtwork,
} from './artwork';
import { createView, getPageCorners, type View } from './camera';
import { type Desk, DESKS, drawDesk } from './desks';
import { createRandom, type Random } from './random';

export const PAGE_SCENES = [...DESKS, 'shadow', 'hiddenCorner', 'receipt'] as const;
export const WHOLE_SCENES = ['emptyDesk', 'scenery', 'flatScan'] as const;

export type PageScene = (typeof PAGE_SCENES)[number];
export type WholeScene = (typeof WHOLE_SCENES)[number];

export interface PagePhoto {
  jpeg: Buffer;
  /** Like `printCorners`, in fractions of the photo's size. */
  corners: Quad;
  printCorners: Quad;
  page: PageArtwork;
}

type Pixels = Awaited<ReturnType<typeof rasterizeArtwork>>;

/** Scenes are laid out in this frame and rasterized at a multiple of it. */
const FRAME: Size = { width: 720, height: 960 };

/** Returns the share of the light that reaches a point, which uneven lamps and a shadow reduce. */
function createLighting(random: Random, hasShadow: boolean) {
  const exposure = random.getNumber(0.72, 0.97);
  const [slopeX, slopeY] = [random.getNumber(-0.15, 0.15), random.getNumber(-0.15, 0.15)];
  const depth = hasShadow ? random.getNumber(0.25, 0.55) : 0;
  const penumbra = random.getNumber(6, 60);
  const angle = random.getNumber(0, 2 * Math.PI);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const start = random.getNumber(-50, 200);
  const halfWidth = random.getItem([120, 220, Infinity]);
  return ({ x, y }: Point) => {
    const [dx, dy] = [x - FRAME.width / 2, y - FRAME.height / 2];
    const inset = Math.min(
      dx * cosine + dy * sine - start,
      halfWidth - Math.abs(dy * cosine - dx * sine),
    );
    const shadow = depth * clamp(0.5 + inset / penumbra, 0, 1);
    return (
      exposure * (1 + (slopeX * dx) / FRAME.width + (slopeY * dy) / FRAME.height) * (1 - shadow)
    );
  };
}

/** Applies lighting, a color cast, blur, sensor noise and JPEG compression. */
async function simulateCamera(random: Random, { data, width, height }: Pixels, hasShadow: boolean) {
  const getLight = createLighting(random, hasShadow);
  const warmth = random.getNumber(-0.04, 0.1);
  const gains = [1, 1 - warmth / 3, 1 - warmth];
  const noise = Float32Array.from({ length: 4999 }, () => random.getNumber(-6, 6));
  const scale = FRAME.width / width;
  const output = new Uint8ClampedArray(data.length);
  for (let index = 0; index < width * height; index++) {
    const light = getLight({ x: (index % width) * scale, y: (index / width) * scale });
    for (let channel = 0; channel < 3; channel++) {
      const offset = index * 3 + channel;
      output[offset] = data[offset]! * light * gains[channel]! + noise[offset % noise.length]!;
    }
  }
  return sharp(output, { raw: { width, height, channels: 3 } })
    .blur(random.getNumber(0.4, 0.9))
    .jpeg({ quality: Math.round(random.getNumber(60, 92)) })
    .toBuffer();
}

async function positionPage(photo: Pixels, page: PageArtwork, view: View): Promise<void> {
  const scale = photo.width / FRAME.width;
  const sheet = await rasterizeArtwork(page, scale * 1.5);
  const getLevel = (column: number, row: number, channel: number) =>
    sheet.data[(row * sheet.width + column) * 3 + channel]!;
  for (let index = 0; index < photo.width * photo.height; index++) {
    const [x, y] = [(index % photo.width) + 0.5, Math.floor(index / photo.width) + 0.5];
    const point = view.convertToPage({ x: x / scale, y: y / scale });
    if (point.x < 0 || point.y < 0 || point.x >= page.width || point.y >= page.height) continue;
    const column = Math.floor((point.x / page.width) * (sheet.width - 1));
    const row = Math.floor((point.y / page.height) * (sheet.height - 1));
    for (let channel = 0; channel < 3; channel++) {
      const top = getLevel(column, row, channel) + getLevel(column + 1, row, channel);
      const bottom = getLevel(column, row + 1, channel) + getLevel(column + 1, row + 1, channel);
      photo.data[index * 3 + channel] = (top + bottom) / 4;
    }
  }
}

/** Simulates a photo of a printed page on a desk, of `scale` times 720 by 960 pixels. */
export async function generatePagePhoto(
  scene: PageScene,
  seed: number,
  { scale = 1, layout }: { scale?: number; layout?: PageLayout } = {},
): Promise<PagePhoto> {
  const random = createRandom(`${scene} ${seed}`);
  const desk: Desk = DESKS.find((name) => name === scene) ?? random.getItem(DESKS);
  const sceneLayout = scene === 'receipt' ? 'receipt' : random.getItem(PAGE_LAYOUTS);
  const page = drawPage(random, layout ?? sceneLayout);
  const view = createView(random, page, FRAME, scene === 'hiddenCorner' ? 1 : 0);
  const pixels = await rasterizeArtwork(drawDesk(random, desk, FRAME), scale);
  await positionPage(pixels, page, view);
  const normalizeQuad = (quad: Quad) =>
    mapQuad(quad, ({ x, y }) => ({ x: x / FRAME.width, y: y / FRAME.height }));
  return {
    jpeg: await simulateCamera(random, pixels, scene === 'shadow' || random.getBoolean(0.25)),
    corners: normalizeQuad(getPageCorners(view, page)),
    printCorners: normalizeQuad(mapQuad(convertRectToQuad(page.printBounds), view.convertToPhoto)),
    page,
  };
}

/** Returns a JPEG that has nothing to crop. */
export async function generateWholePhoto(
  scene: WholeScene,
  seed: number,
  layout?: PageLayout,
): Promise<Buffer> {
  const random = createRandom(`${scene} ${seed}`);
  const artwork = {
    emptyDesk: () => drawDesk(random, random.getItem(DESKS), FRAME),
    scenery: () => ({ ...FRAME, elements: drawScenery(random, { x: 0, y: 0, ...FRAME }) }),
    flatScan: () => drawPage(random, layout ?? random.getItem(PAGE_LAYOUTS)),
  }[scene]();
  return simulateCamera(
    random,
    await rasterizeArtwork(artwork, FRAME.height / artwork.height),
    random.getBoolean(),
  );
}
