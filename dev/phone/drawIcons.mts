import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../../src/config/theme';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Daylit/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const RING_RADIUS = 44;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ARC_FRACTION = 0.8;
const RAY_COUNT = 8;

interface IconOptions {
  /** The ring's diameter as a fraction of the image's side. */
  markScale: number;
  background?: string;
  paint?: string;
}

function drawIcon(
  size: number,
  { markScale, background = '', paint = 'url(#accent)' }: IconOptions,
): Sharp {
  const rays = Array.from(
    { length: RAY_COUNT },
    (_, index) =>
      `<path d="M0 -20.5V-26" stroke-width="5" transform="rotate(${(360 / RAY_COUNT) * index})"/>`,
  );
  // The shapes form a mask, so that one gradient spans all of them.
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
      <linearGradient id="accent">
        <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.accentWarm}"/>
      </linearGradient>
      <mask id="mark">
        <g fill="none" stroke="white" stroke-width="11" stroke-linecap="round">
          <circle r="${RING_RADIUS}" opacity="0.22"/>
          <circle r="${RING_RADIUS}" stroke-dasharray="${RING_LENGTH * ARC_FRACTION} ${RING_LENGTH}" transform="rotate(-90)"/>
          ${rays.join('')}
        </g>
        <circle r="13" fill="white"/>
      </mask>
      ${background}
      <g transform="scale(${markScale})">
        <rect x="-50" y="-50" width="100" height="100" fill="${paint}" mask="url(#mark)"/>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg));
}

function createBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${colors.page}"/>`;
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    markScale: 0.68,
    background: createBackground(22),
  },
  // Launchers show the middle 72 dp of an adaptive icon's 108 dp.
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, markScale: 0.45 },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, markScale: 0.92, paint: 'white' },
  { type: 'drawable', name: 'launch_mark', sizeDp: 108, markScale: 1 },
];

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { type, name, sizeDp, ...options } of ANDROID_IMAGES) {
    await writePng(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      drawIcon(sizeDp * scale, options),
    );
  }
}

for (const scale of [2, 3]) {
  await writePng(
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    drawIcon(108 * scale, { markScale: 1 }),
  );
}

// The App Store rejects an icon that has an alpha channel.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  drawIcon(1024, { markScale: 0.68, background: createBackground(0) }).removeAlpha(),
);
