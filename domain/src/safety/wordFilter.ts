import { once } from 'es-toolkit';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  type EnglishProfaneWord,
} from 'obscenity';

interface WordList {
  datasetWords: readonly EnglishProfaneWord[];
  /** The matcher collapses repeated letters other than b, e, g, l, o and s before it compares. */
  extraPatterns: readonly string[];
}

const SLURS: WordList = {
  datasetWords: [
    'abo',
    'africoon',
    'arabush',
    'boonga',
    'chingchong',
    'chink',
    'fag',
    'kike',
    'negro',
    'nigger',
    'retard',
    'spastic',
    'tranny',
  ],
  extraPatterns: [
    'niggaz',
    'paki',
    'raghead',
    'sandnigger',
    'shemale',
    'towelhead',
    'tranie',
    'wetback',
  ],
};

const INSULTS_AND_THREATS: WordList = {
  datasetWords: ['bastard', 'bitch', 'cuck', 'cunt', 'rape', 'slut', 'twat', 'wank', 'whore'],
  extraPatterns: [
    'arsehole',
    'asshole',
    'dickhead',
    'fuck of',
    'fuck u',
    'fuck you',
    'fuck yourself',
    'go die',
    'kill you',
    'kill yourself',
    'kys',
    'motherfucker',
    'piece of shit',
    'send nudes',
    'suck my',
  ],
};

/** Matches that are also given names, or everyday words in Spanish and Portuguese. */
const ALLOWED_WORDS = new Set(['abo', 'abbo', 'kike', 'negro', 'negros', 'fager']);
/** The last matched character, any repeats of it, and an inflection. */
const WORD_ENDING = /^(.)\1*(?:ot|er|ed|y)?(?:e?s)?$/i;
const LEADING_LETTERS = /^[\p{L}\p{M}]*/u;
const TRAILING_LETTER = /[\p{L}\p{M}]$/u;

function createMatcher({ datasetWords, extraPatterns }: WordList): RegExpMatcher {
  const dataset = new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => !metadata || !datasetWords.includes(metadata.originalWord));
  for (const pattern of extraPatterns) {
    dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(pattern)));
  }
  return new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });
}

const getSlurMatcher = once(() => createMatcher(SLURS));
const getInsultMatcher = once(() => createMatcher(INSULTS_AND_THREATS));

/** The library also matches inside longer words, which would refuse names such as Fagner. */
function hasWholeWordMatch(matcher: RegExpMatcher, text: string): boolean {
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const suffix = LEADING_LETTERS.exec(text.slice(endIndex + 1))?.[0] ?? '';
    const word = text.slice(startIndex, endIndex + 1) + suffix;
    return (
      !TRAILING_LETTER.test(text.slice(0, startIndex)) &&
      WORD_ENDING.test(text.charAt(endIndex) + suffix) &&
      !ALLOWED_WORDS.has(word.toLowerCase())
    );
  });
}

export function containsSlur(text: string): boolean {
  return hasWholeWordMatch(getSlurMatcher(), text);
}

/** True for slurs, insults and threats. Swearing that is aimed at nobody passes. */
export function isAbusive(text: string): boolean {
  return containsSlur(text) || hasWholeWordMatch(getInsultMatcher(), text);
}
