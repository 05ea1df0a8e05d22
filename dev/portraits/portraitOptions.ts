import type { Gender } from '@daylit/domain/model/user';
import type { Options } from '@dicebear/open-peeps';

type HeadStyle = NonNullable<Options['head']>[number];

/** Hex without `#`, as DiceBear expects. */
export const SKIN_COLORS = {
  fair: 'ffdbb4',
  light: 'edb98a',
  medium: 'd08b5b',
  brown: 'ae6b3c',
  dark: '7d5238',
};

/** Applies to the head styles that are not drawn in solid black. */
export const HAIR_COLORS = {
  auburn: 'a55728',
  blond: 'd6b370',
  brown: '724133',
  gray: 'e8e1e1',
  pink: 'f59797',
};

/** Fixes features that would otherwise be derived from the seed. */
export interface Appearance {
  head?: HeadStyle;
  skin?: keyof typeof SKIN_COLORS;
  hair?: keyof typeof HAIR_COLORS;
  hasBeard?: boolean;
  hasGlasses?: boolean;
}

// prettier-ignore
export const HEAD_STYLES: Record<Gender, HeadStyle[]> = {
  woman: [
    'bangs', 'bangs2', 'bun', 'bun2', 'buns', 'cornrows2', 'grayBun', 'long', 'longBangs',
    'longCurly', 'medium2', 'medium3', 'mediumBangs', 'mediumBangs2', 'mediumBangs3',
  ],
  man: [
    'afro', 'dreads2', 'flatTop', 'grayShort', 'hatBeanie', 'pomp', 'shaved2', 'short1', 'short2',
    'short3', 'short4', 'short5', 'twists', 'twists2',
  ],
  nonBinary: ['afro', 'dreads1', 'hatBeanie', 'medium1', 'shaved1', 'shaved3', 'short4', 'twists'],
};

export const FACES: NonNullable<Options['face']> = ['smile', 'calm', 'cute', 'eatingHappy'];

/** Background gradient stops, each with clothing colors that stand out against them. */
export const PALETTES = [
  { top: '#ffb199', bottom: '#d76d9e', clothing: ['ffcf77', 'fff4e0', '9ddadb'] },
  { top: '#9be3cf', bottom: '#4f93c4', clothing: ['8fa7df', 'ffcf77', 'ff9f80'] },
  { top: '#ffd9a0', bottom: '#f08a8a', clothing: ['9ddadb', '8fa7df', 'fff4e0'] },
  { top: '#c4b5fd', bottom: '#7c6fd6', clothing: ['fdea6b', 'ffb3c7', '9fe0b5'] },
  { top: '#e3f0a8', bottom: '#62b58f', clothing: ['ff9f80', 'fff4e0', 'c9a7eb'] },
  { top: '#b5dcff', bottom: '#7f8fe3', clothing: ['ffcf77', 'ffb3c7', 'fff4e0'] },
  { top: '#ffc9de', bottom: '#b57edc', clothing: ['9fe0b5', 'fdea6b', '9ddadb'] },
] as const;
