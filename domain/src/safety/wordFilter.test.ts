import { describe, expect, test } from 'vitest';
import { containsSlur, isAbusive } from './wordFilter';

const REAL_NAMES = `Dick Cummings Fanny Analise Fagner Fagan Fager Nigel Nigar Nighat Chinki Kike
  Abeed Abo Dyke Negroponte Montenegro Pakiza Hitchcock Assunta Titus Kshitij Cuntz Slutsky Wankhede
  Yoshitaka 美咲`.split(/\s+/);

describe('containsSlur', () => {
  test.each(REAL_NAMES)('passes the name %s', (name) => {
    expect(containsSlur(name)).toBe(false);
  });

  test.each([
    'Born in Nigeria, raised in Scunthorpe',
    'I worked in Niger and Pakistan',
    'Sou negro, adoro humor negro',
    'I test fire retardant fabric',
    'Night owl who sniggers at puns',
    'Fucking love a good hike',
  ])('passes the bio "%s"', (bio) => {
    expect(containsSlur(bio)).toBe(false);
  });

  test.each([
    'nigger',
    'no faggots',
    'Retarded',
    'no trannies!',
    'tranny',
    'no kikes',
    'pakis out',
  ])('finds "%s"', (text) => {
    expect(containsSlur(text)).toBe(true);
  });

  test.each(['N1GG3R', 'f@ggot', 'niiiggerrrr', 'ｒｅｔａｒｄ', '𝐫𝐞𝐭𝐚𝐫𝐝'])(
    'finds the disguised "%s"',
    (text) => {
      expect(containsSlur(text)).toBe(true);
    },
  );
});

describe('isAbusive', () => {
  test.each(['You stupid bitch', 'fuck off', 'FUCK YOU', 'kill yourself', 'wanker', 'you retard'])(
    'flags "%s"',
    (message) => {
      expect(isAbusive(message)).toBe(true);
    },
  );

  test.each([
    'That gig was fucking brilliant',
    'Oh shit, I missed the tram',
    'I always fuck up risotto',
    'My therapist grows grapes',
    'Don’t kill your basil',
    `Say hello to ${REAL_NAMES.join(', ')}`,
  ])('passes "%s"', (message) => {
    expect(isAbusive(message)).toBe(false);
  });
});
