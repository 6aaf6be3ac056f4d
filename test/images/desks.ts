import type { Size } from '../../src/core/geometry';
import { type Artwork, getRandomColor, drawRepeated } from './artwork';
import type { Random } from './random';

export const DESKS = ['dark', 'light', 'patterned'] as const;
export type Desk = (typeof DESKS)[number];

/** The surface extends this far from the center, so that it covers the frame when rotated. */
const EXTENT = 700;

function drawSurface(fill: string): string {
  return `<rect x="${-EXTENT}" y="${-EXTENT}" width="${2 * EXTENT}" height="${2 * EXTENT}" fill="${fill}"/>`;
}

function drawWood(random: Random, lightness: number): string {
  const color = `hsl(${random.getNumber(20, 45)},${random.getNumber(0, 45)}%,${lightness}%)`;
  const grain = drawRepeated(120, () => {
    const y = random.getNumber(-EXTENT, EXTENT);
    const path = `M${-EXTENT} ${y}Q0 ${y + random.getNumber(-40, 40)} ${EXTENT} ${y}`;
    const [width, opacity] = [
      random.getNumber(1, 9),
      random.getNumber(0.02, 0.3) * (1.05 - lightness / 100),
    ];
    return `<path d="${path}" fill="none" stroke="#000" stroke-width="${width}" opacity="${opacity}"/>`;
  });
  return drawSurface(color) + grain;
}

/** Each pattern is one tile of 1 by 1. */
const PATTERNS = {
  stripes: '<rect width="1" height=".5"/>',
  checks: '<rect width=".5" height=".5"/><rect x=".5" y=".5" width=".5" height=".5"/>',
  gingham: '<rect width="1" height=".5" opacity=".5"/><rect width=".5" height="1" opacity=".5"/>',
  tiles: '<rect width="1" height=".05"/><rect width=".05" height="1"/>',
  dots: '<circle cx=".5" cy=".5" r=".2"/>',
};

function drawPattern(random: Random): string {
  const ground = getRandomColor(random, random.getNumber(0, 50), random.getNumber(45, 85));
  const figure = getRandomColor(random, random.getNumber(0, 70), random.getNumber(15, 55));
  const side = Math.round(random.getNumber(24, 150));
  const tile = `<g transform="scale(${side})" fill="${figure}">${random.getItem(Object.values(PATTERNS))}</g>`;
  const pattern = `<pattern id="tile" patternUnits="userSpaceOnUse" width="${side}" height="${side}">${tile}</pattern>`;
  return pattern + drawSurface(ground) + drawSurface('url(#tile)');
}

/** A pen or a mug, which can lie partly under the page. */
function drawObject(random: Random): string {
  const [width, height] = random.getItem([
    [260, 16],
    [130, 130],
  ] as const);
  const transform = `rotate(${random.getNumber(0, 360)}) translate(0 ${random.getNumber(300, 480)})`;
  const fill = getRandomColor(random, 40, random.getNumber(10, 90));
  return `<rect transform="${transform}" width="${width}" height="${height}" rx="${height / 2}" fill="${fill}"/>`;
}

export function drawDesk(random: Random, desk: Desk, size: Size): Artwork {
  const surface =
    desk === 'patterned'
      ? drawPattern(random)
      : drawWood(random, desk === 'dark' ? random.getNumber(8, 40) : random.getNumber(68, 86));
  const objects = drawRepeated(random.getItem([0, 1, 2]), () => drawObject(random));
  const angle = random.getBoolean() ? random.getNumber(-8, 8) : random.getNumber(0, 180);
  const transform = `translate(${size.width / 2} ${size.height / 2}) rotate(${angle})`;
  return { ...size, elements: `<g transform="${transform}">${surface}${objects}</g>` };
}
