import { shuffle } from 'es-toolkit';
import { THIS_OR_THAT_PAIRS } from '../catalog/thisOrThatPairs';
import { GAME_LIMITS } from '../limits/chat';
import type { EarnedLevels } from '../model/earnedBadges';
import type { GamePayload, GameType } from '../model/messages';
import type { GameSetup } from './gameSchemas';

export const GAME_NAMES: Record<GameType, string> = {
  thisOrThat: 'This or That',
  guessStory: 'Guess the Story',
  twoTruths: 'Two Truths',
};

export type GameCost = 'freeFirstRound' | 'freeWithBadge' | 'credit';

/** `startedGames` are the games that the member has already started in this match. */
export function getGameCost(
  game: GameType,
  startedGames: readonly GameType[],
  earnedLevels: EarnedLevels,
): GameCost {
  if (Math.max(...Object.values(earnedLevels)) >= GAME_LIMITS.freeGamesBadgeLevel) {
    return 'freeWithBadge';
  }
  return startedGames.includes(game) ? 'credit' : 'freeFirstRound';
}

/** Reorders the statements, which are distinct, so that position does not reveal the solution. */
export function shuffleStatements(setup: GameSetup): GameSetup {
  if (setup.game === 'thisOrThat') return setup;
  const solution = setup.statements[setup.solutionIndex];
  const statements = shuffle(setup.statements);
  return { ...setup, statements, solutionIndex: statements.findIndex((text) => text === solution) };
}

export function getGameQuestions(setup: GameSetup): GamePayload['questions'] {
  if (setup.game !== 'thisOrThat') return [{ options: setup.statements }];
  return setup.picks
    .flatMap(({ pairId }) => THIS_OR_THAT_PAIRS.filter((pair) => pair.id === pairId))
    .map((pair) => ({ options: [...pair.options] }));
}

export function getGameSolution(setup: GameSetup): number[] {
  return setup.game === 'thisOrThat'
    ? setup.picks.map((pick) => pick.optionIndex)
    : [setup.solutionIndex];
}

/** True when `choices` holds one existing option index per question. */
export function isCompleteAnswer(
  { questions }: GamePayload,
  choices: readonly (number | null)[],
): choices is number[] {
  return (
    choices.length === questions.length &&
    choices.every(
      (choice, index) => choice !== null && questions[index]?.options[choice] !== undefined,
    )
  );
}

export function countEqualChoices(solution: readonly number[], answer: readonly number[]): number {
  return solution.filter((choice, index) => choice === answer[index]).length;
}
