import { deburr, range, uniq } from 'es-toolkit';

const NAME_WEIGHTS = { whole: 50, prefix: 1 };
const ALIAS_WEIGHTS = { whole: 4, prefix: 0.05 };

/** Name lists are packed into one string each, `|first|second|`, to keep the index small. */
export interface CityTerms {
  packedNames: string;
  packedAliases: string;
  /** Normalized words of the region's and the country's names and codes. */
  areaWords: readonly string[];
}

/** Lower case, without accents or punctuation, and with single spaces between words. */
export function normalizePlaceName(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}'’‘ʻ`.]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function packPlaceNames(names: readonly string[]): string {
  const spellings = names
    .map(normalizePlaceName)
    .flatMap((name) => [name.replace(/^saint /, 'st '), name.replace(/^st /, 'saint ')]);
  return ['', ...uniq(spellings), ''].join('|');
}

function scoreNames(packedNames: string, name: string, weights: typeof NAME_WEIGHTS): number {
  if (!packedNames.includes(`|${name}`)) return 0;
  return packedNames.includes(`|${name}|`) ? weights.whole : weights.prefix;
}

/**
 * Returns a function that scores a city against `query`, with 0 for no match. The query is a name
 * or its start, optionally followed by a region or a country: "paris, texas".
 */
export function createCityScorer(query: string): (terms: CityTerms) => number {
  const words = normalizePlaceName(query).split(' ');
  const [firstWord] = words;
  if (!firstWord) return () => 0;

  const packedFirstWord = `|${firstWord}`;
  const splits = range(1, words.length + 1).map((nameWordCount) => ({
    name: words.slice(0, nameWordCount).join(' '),
    areaPrefixes: words.slice(nameWordCount),
  }));

  return ({ packedNames, packedAliases, areaWords }) => {
    if (!packedNames.includes(packedFirstWord) && !packedAliases.includes(packedFirstWord))
      return 0;
    const isAreaPrefix = (prefix: string) => areaWords.some((word) => word.startsWith(prefix));
    const scores = splits
      .filter(({ areaPrefixes }) => areaPrefixes.every(isAreaPrefix))
      .flatMap(({ name }) => [
        scoreNames(packedNames, name, NAME_WEIGHTS),
        scoreNames(packedAliases, name, ALIAS_WEIGHTS),
      ]);
    return Math.max(0, ...scores);
  };
}
