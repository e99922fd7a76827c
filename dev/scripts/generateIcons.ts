import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { CHART_COLORS } from '@/constants/faceMaps';
import { PALETTES } from '@/constants/palettes';
import { FACE_CHART_LAYERS } from '@/data/faceChart';

// Draws the icons and the splash image from the head of the face chart. Lengths are chart pixels.

type ColorName = keyof typeof COLORS;
type GetColor = (name: ColorName) => string;

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;

const CENTER = { x: 312, y: 344 };
/** Between the ears and the neck, which share a layer. */
const NECK_CLIP_Y = 500;
const SHADOW_OFFSET = 30;
/** The chart's own lines vanish at launcher size. */
const STROKE_SCALE = 2.8;
const OMITTED_LAYERS = ['contours', 'lashes'];
const SPARKLE_PATH = 'M500 40Q514 126 600 140Q514 154 500 240Q486 154 400 140Q486 126 500 40Z';

/** The side of the visible square. Android crops adaptive icons to a circle of 66 in 108 dp. */
const VIEW_SIZES = { icon: 800, adaptive: 1200, splash: 740, notification: 680 };

const COLORS = {
  ...CHART_COLORS,
  headband: PALETTES.light.outline,
  lips: '#FF6FA5',
  cheek: '#FFD9E2',
  sparkle: '#FFD60A',
};

/** The parts that a silhouette keeps; the others become transparent. */
const SILHOUETTE_COLOR_NAMES: ColorName[] = ['hair', 'skin', 'cheek', 'sparkle'];

function drawHead(getColor: GetColor): string {
  const layers = FACE_CHART_LAYERS.filter(({ name }) => !OMITTED_LAYERS.includes(name)).map(
    ({ name, fill, stroke, strokeWidth = 0, path: pathData }) =>
      `<path d="${pathData}" fill="${fill ? getColor(fill) : 'none'}"
        stroke="${stroke ? getColor(stroke) : 'none'}" stroke-width="${strokeWidth * STROKE_SCALE}"
        ${name === 'neckAndEars' ? 'clip-path="url(#ears)"' : ''}/>`,
  );
  return `${layers.join('')}
    <circle cx="208" cy="436" r="32" fill="${getColor('cheek')}"/>
    <circle cx="392" cy="436" r="32" fill="${getColor('cheek')}"/>`;
}

function drawLogo(getColor: GetColor): string {
  return `${drawHead(getColor)}
    <path d="${SPARKLE_PATH}" fill="${getColor('sparkle')}" stroke="${getColor('ink')}"
      stroke-width="14"/>`;
}

function renderSvg(content: string, viewSize: number, outputSize: number): Sharp {
  const viewBox = [CENTER.x - viewSize / 2, CENTER.y - viewSize / 2, viewSize, viewSize].join(' ');
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${outputSize}"
      height="${outputSize}" stroke-linecap="round" stroke-linejoin="round">
      <clipPath id="ears"><rect width="600" height="${NECK_CLIP_Y}"/></clipPath>${content}</svg>`),
  );
}

function renderColorImage(viewSize: number): Sharp {
  const shadow = drawHead(() => PALETTES.light.primaryShadow);
  const content = `<g transform="translate(${SHADOW_OFFSET} ${SHADOW_OFFSET})">${shadow}</g>
    ${drawLogo((name) => COLORS[name])}`;
  return renderSvg(content, viewSize, ICON_SIZE);
}

/** White on transparent: Android uses only the alpha channel and tints it. */
function renderSilhouette(viewSize: number, outputSize: number): Sharp {
  const mask = drawLogo((name) => (SILHOUETTE_COLOR_NAMES.includes(name) ? 'white' : 'black'));
  const content = `<mask id="logo">${mask}</mask>
    <rect width="640" height="680" fill="white" mask="url(#logo)"/>`;
  return renderSvg(content, viewSize, outputSize);
}

async function generateIcons(): Promise<void> {
  const images: Record<string, Sharp> = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': renderColorImage(VIEW_SIZES.icon).flatten({ background: PALETTES.light.primary }),
    'adaptive-icon.png': renderColorImage(VIEW_SIZES.adaptive),
    'monochrome-icon.png': renderSilhouette(VIEW_SIZES.adaptive, ICON_SIZE),
    'notification-icon.png': renderSilhouette(VIEW_SIZES.notification, NOTIFICATION_ICON_SIZE),
    'splash-icon.png': renderColorImage(VIEW_SIZES.splash),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
    console.log(`Wrote assets/${fileName}`);
  }
}

void generateIcons();
