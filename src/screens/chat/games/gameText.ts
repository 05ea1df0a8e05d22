import { countEqualChoices, type GameCost } from '@daylit/domain/chat/games';
import type { GameMessage, GameType } from '@daylit/domain/model/messages';
import type { IconName } from '../../../components/Icon';
import { formatCount } from '../../../utils/formatCount';

export interface GameViewer {
  isSender: boolean;
  peerName: string;
}

export interface OptionResult {
  isHighlighted: boolean;
  /** Whether a statement is true. */
  verdict?: { label: string; isTrue: boolean };
  /** Who chose the option. */
  note?: string;
}

export const GAME_DISPLAY: Record<GameType, { icon: IconName; summary: string; task: string }> = {
  thisOrThat: {
    icon: 'scale-balanced',
    summary: 'See where you agree',
    task: 'Pick one from each pair',
  },
  guessStory: {
    icon: 'image',
    summary: 'What’s behind the photo?',
    task: 'Which story is true?',
  },
  twoTruths: {
    icon: 'masks-theater',
    summary: 'Can they spot your lie?',
    task: 'Which one is the lie?',
  },
};

export function describeCreditCount(creditCount: number): string {
  return creditCount === 0 ? 'no game credits' : formatCount(creditCount, 'game credit');
}

export function describeGameCost(cost: GameCost, creditCount: number): string {
  if (cost === 'freeFirstRound') return 'Free: it’s your first round in this chat.';
  if (cost === 'freeWithBadge') return 'Free, thanks to your earned badges.';
  return `This round costs 1 credit. You have ${describeCreditCount(creditCount)}.`;
}

function getChoices({ answers, senderId }: GameMessage) {
  const [, answer = []] = Object.entries(answers).find(([userId]) => userId !== senderId) ?? [];
  return { solution: answers[senderId] ?? [], answer };
}

export function describeGameStatus(message: GameMessage, viewer: GameViewer): string {
  if (message.state === 'open') {
    return viewer.isSender ? `Waiting for ${viewer.peerName}` : GAME_DISPLAY[message.game].task;
  }
  const { solution, answer } = getChoices(message);
  const equalCount = countEqualChoices(solution, answer);
  const guesser = viewer.isSender ? viewer.peerName : 'You';
  const outcome = equalCount > 0 ? 'found' : 'missed';
  if (message.game === 'twoTruths') return `${guesser} ${outcome} the lie`;
  if (message.game === 'guessStory') return `${guesser} ${outcome} the true story`;
  if (equalCount === 0) return 'Opposites on every one';
  return `You agree on ${equalCount} of ${solution.length}`;
}

/** How an option of an answered game is shown. */
export function getOptionResult(
  message: GameMessage,
  { isSender, peerName }: GameViewer,
  questionIndex: number,
  optionIndex: number,
): OptionResult {
  const { solution, answer } = getChoices(message);
  const isSolution = solution[questionIndex] === optionIndex;
  const isAnswer = answer[questionIndex] === optionIndex;

  if (message.game === 'thisOrThat') {
    if (isSolution && isAnswer) return { isHighlighted: true, note: 'Both of you' };
    if (!isSolution && !isAnswer) return { isHighlighted: false };
    const isOwnPick = isSender ? isSolution : isAnswer;
    return { isHighlighted: false, note: isOwnPick ? 'You' : peerName };
  }

  const isTrue = message.game === 'twoTruths' ? !isSolution : isSolution;
  const falseLabel = message.game === 'twoTruths' ? 'LIE' : 'MADE UP';
  const guessNote = isSender ? `${peerName}’s guess` : 'Your guess';
  return {
    isHighlighted: isSolution,
    verdict: { label: isTrue ? 'TRUE' : falseLabel, isTrue },
    note: isAnswer ? guessNote : undefined,
  };
}
