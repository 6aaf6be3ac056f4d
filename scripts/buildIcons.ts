// Draws the app's icons into assets/. Run `npm run build:icons` after changing the artwork.
import sharp from 'sharp';

import { fixedColors, gradientColors } from '../src/theme/colors';

const SIDE_PX = 1024;
const [INDIGO, VIOLET, PINK] = gradientColors;

const GRADIENT = `<linearGradient id="gradient" x1="0" y1="0" x2="1" y2="1">
  <stop stop-color="${INDIGO}"/><stop offset=".55" stop-color="${VIOLET}"/><stop offset="1" stop-color="${PINK}"/>
</linearGradient>`;

const TEXT_LINES = `<mask id="lines"><rect width="1024" height="1024" fill="#fff"/>
  <path d="M470 420h130M470 510h220M470 600h220M470 690h150" stroke="#000" stroke-width="38" stroke-linecap="round" transform="rotate(7 570 800)"/>
</mask>`;

/** Three fanned pages, whose text is cut out so that the mark also works in one color. */
function drawMark(scale: number): string {
  const drawPage = (degrees: number, size: number, opacity: number) =>
    `<path d="M440 270h230l110 110v380a48 48 0 0 1-48 48H440a48 48 0 0 1-48-48V318a48 48 0 0 1 48-48z" fill="${fixedColors.paper}" opacity="${opacity}" transform="translate(570 800) rotate(${degrees}) scale(${size}) translate(-570 -800)"/>`;
  return `<g transform="translate(512 512) scale(${scale}) translate(-520 -545)"><g mask="url(#lines)">
    ${drawPage(-27, 0.88, 0.35)}${drawPage(-10, 0.94, 0.6)}${drawPage(7, 1, 1)}</g></g>`;
}

function drawBackground(radius: number): string {
  return `<rect width="1024" height="1024" rx="${radius}" fill="url(#gradient)"/>`;
}

function renderArtwork(artwork: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PX}" height="${SIDE_PX}"><defs>${GRADIENT}${TEXT_LINES}</defs>${artwork}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

void Promise.all([
  renderArtwork(drawBackground(0) + drawMark(1.1))
    .removeAlpha()
    .toFile('assets/icon.png'),
  renderArtwork(drawMark(0.72)).toFile('assets/adaptive-icon-foreground.png'),
  renderArtwork(drawBackground(0)).toFile('assets/adaptive-icon-background.png'),
  renderArtwork(drawBackground(230) + drawMark(1.1)).toFile('assets/splash-icon.png'),
]);
