import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createPortraitSvg, type PortraitOptions } from './createPortraitSvg';

type Portraits = Record<string, Pick<PortraitOptions, 'appearance' | 'paletteIndex'>>;

const WELCOME_PORTRAITS: Portraits = {
  welcomeLeft: { paletteIndex: 2, appearance: { head: 'bun', skin: 'dark' } },
  welcomeCenter: { paletteIndex: 0, appearance: { head: 'longCurly', skin: 'medium' } },
  welcomeRight: { paletteIndex: 1, appearance: { head: 'short1', skin: 'light' } },
};

const LIKED_YOU_TILES: Portraits = {
  likedYou1: { paletteIndex: 2, appearance: { head: 'bun2', skin: 'dark' } },
  likedYou2: { paletteIndex: 5, appearance: { head: 'medium1', skin: 'fair' } },
  likedYou3: { paletteIndex: 0, appearance: { head: 'afro', skin: 'medium' } },
  likedYou4: { paletteIndex: 3, appearance: { head: 'short4', skin: 'light' } },
};

async function writePortraits(
  portraits: Portraits,
  width: number,
  blurSigma: number | false,
): Promise<void> {
  for (const [name, { appearance, paletteIndex }] of Object.entries(portraits)) {
    const svg = createPortraitSvg({
      seed: name,
      paletteIndex,
      appearance: { ...appearance, hasGlasses: false },
    });
    await sharp(Buffer.from(svg))
      .resize(width)
      .blur(blurSigma)
      .jpeg({ quality: 84, mozjpeg: true })
      .toFile(fileURLToPath(new URL(`../../src/assets/${name}.jpg`, import.meta.url)));
  }
}

void Promise.all([
  writePortraits(WELCOME_PORTRAITS, 600, false),
  writePortraits(LIKED_YOU_TILES, 180, 11),
]);
