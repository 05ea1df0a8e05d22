import { describe, expect, test } from 'vitest';
import { getGameCost, shuffleStatements } from './games';
import { gameSetupSchema } from './gameSchemas';

const TWO_TRUTHS = { game: 'twoTruths', statements: ['One', 'Two', 'Lie'], solutionIndex: 2 };

test.each([
  { startedGames: [], level: 0, expected: 'freeFirstRound' },
  { startedGames: ['thisOrThat'], level: 0, expected: 'freeFirstRound' },
  { startedGames: ['twoTruths'], level: 1, expected: 'credit' },
  { startedGames: ['twoTruths'], level: 2, expected: 'freeWithBadge' },
])(
  'Two Truths is $expected after $startedGames at level $level',
  ({ startedGames, level, expected }) => {
    const earnedLevels = { active: 1, respectful: 1, engaged: level };
    expect(getGameCost('twoTruths', startedGames, earnedLevels)).toBe(expected);
  },
);

test('shuffleStatements moves the solution index with its statement', () => {
  for (let count = 0; count < 50; count++) {
    const { statements, solutionIndex } = shuffleStatements(TWO_TRUTHS);
    expect(statements[solutionIndex]).toBe('Lie');
  }
});

describe('gameSetupSchema', () => {
  test('collapses stray spaces and line breaks', () => {
    const statements = ['  I keep\n bees ', 'Two', 'Lie'];
    expect(gameSetupSchema.parse({ ...TWO_TRUTHS, statements }).statements[0]).toBe('I keep bees');
  });

  test.each([
    ['Write something here.', { statements: ['One', ' ', 'Lie'] }],
    ['Make each one different.', { statements: ['One', ' one', 'Lie'] }],
    ['Keep it to 120 characters.', { statements: ['One', 'a'.repeat(121), 'Lie'] }],
    ['Write 3 of them.', { statements: ['One', 'Lie'] }],
    ['Mark which one is the lie.', { solutionIndex: 3 }],
    ['Choose a photo.', { game: 'guessStory' }],
    ['Pick one from every pair.', { game: 'thisOrThat', picks: [{ pairId: 'pet' }] }],
    ['That pair is not in the game.', { game: 'thisOrThat', picks: [{ pairId: 'unknown' }] }],
    [
      'Use each pair once.',
      { game: 'thisOrThat', picks: Array(5).fill({ pairId: 'pet', optionIndex: 0 }) },
    ],
  ])('refuses with "%s"', (expected, overrides) => {
    const { error } = gameSetupSchema.safeParse({ ...TWO_TRUTHS, ...overrides });
    expect(error.issues[0].message).toBe(expected);
  });
});
