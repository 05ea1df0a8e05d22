import type { Gender } from '../model/user';

export const GENDER_LABELS: Record<Gender, string> = {
  woman: 'Woman',
  man: 'Man',
  nonBinary: 'Non-binary',
};

export const SEEKING_LABELS: Record<Gender, string> = {
  woman: 'Women',
  man: 'Men',
  nonBinary: 'Non-binary people',
};
