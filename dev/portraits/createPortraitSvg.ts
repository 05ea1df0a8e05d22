import { hashString } from '@daylit/domain/catalog/hashString';
import type { Gender } from '@daylit/domain/model/user';
import { createAvatar, type Style } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import {
  FACES,
  HAIR_COLORS,
  HEAD_STYLES,
  PALETTES,
  SKIN_COLORS,
  type Appearance,
} from './portraitOptions';

export interface PortraitOptions {
  seed: string;
  gender?: Gender;
  /** A non-negative integer. Changes the expression, clothes and background, not the person. */
  variant?: number;
  appearance?: Appearance;
  /** Index into `PALETTES` for variant 0; derived from `seed` by default. */
  paletteIndex?: number;
}

const WIDTH = 900;
const HEIGHT = 1200;

function getProbability(isPresent: boolean | undefined, defaultPercent: number): number {
  if (isPresent === undefined) return defaultPercent;
  return isPresent ? 100 : 0;
}

/** Open Peeps draws a full torso below its square viewBox; this style frames it at 3:4. */
function createPortraitStyle(variant: number, paletteIndex?: number): Style<openPeeps.Options> {
  return {
    meta: openPeeps.meta,
    schema: openPeeps.schema,
    create({ prng, options }) {
      const firstPaletteIndex = paletteIndex ?? prng.integer(0, PALETTES.length - 1);
      const palette = PALETTES[(firstPaletteIndex + variant) % PALETTES.length] ?? PALETTES[0];
      const figure = openPeeps.create({
        prng,
        options: { ...options, clothingColor: [...palette.clothing] },
      });
      // The server refuses duplicate bytes, so the sun's position differs for every variant.
      const sunAngle = prng.integer(0, 10_000) + variant;
      const sunX = (715 + 35 * Math.cos(sunAngle)).toFixed(2);
      const sunY = (150 + 25 * Math.sin(sunAngle)).toFixed(2);
      return {
        attributes: {
          viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
          width: `${WIDTH}`,
          height: `${HEIGHT}`,
          fill: 'none',
        },
        body: `
          <linearGradient id="background" x2="0.4" y2="1">
            <stop stop-color="${palette.top}"/><stop offset="1" stop-color="${palette.bottom}"/>
          </linearGradient>
          <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#background)"/>
          <circle cx="${sunX}" cy="${sunY}" r="78" fill="#fff" fill-opacity="0.45"/>
          <g transform="translate(-4 110) scale(1.15)">${figure.body}</g>`,
      };
    },
  };
}

/** Returns a 900x1200 illustrated portrait. Equal options give an identical SVG. */
export function createPortraitSvg({
  seed,
  gender,
  variant = 0,
  appearance = {},
  paletteIndex,
}: PortraitOptions): string {
  const { head, skin, hair, hasBeard, hasGlasses } = appearance;
  const headStyles = gender ? HEAD_STYLES[gender] : Object.values(HEAD_STYLES).flat();
  return createAvatar(createPortraitStyle(variant, paletteIndex), {
    // DiceBear's generator gives similar faces for similar seeds.
    seed: String(hashString(seed)),
    clip: false,
    head: head ? [head] : headStyles,
    face: [FACES[variant % FACES.length] ?? 'smile'],
    skinColor: skin ? [SKIN_COLORS[skin]] : Object.values(SKIN_COLORS),
    headContrastColor: hair ? [HAIR_COLORS[hair]] : [HAIR_COLORS.blond, HAIR_COLORS.brown],
    facialHair: ['chin', 'full', 'goatee1', 'moustache6'],
    facialHairProbability: getProbability(hasBeard, gender === 'man' ? 35 : 0),
    accessories: ['glasses', 'glasses2', 'glasses3', 'glasses5'],
    accessoriesProbability: getProbability(hasGlasses, 20),
    maskProbability: 0,
  }).toString();
}
