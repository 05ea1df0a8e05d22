import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { THIS_OR_THAT_PAIRS } from '../catalog/thisOrThatPairs';
import { imageKindSchema } from '../contract/cards';
import { documentIdSchema } from '../contract/common';
import { GAME_LIMITS } from '../limits/chat';
import { countCharacters } from './messageText';

const { thisOrThatPairCount, statementCount, maxStatementLength } = GAME_LIMITS;

const statementSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'Write something here.')
  .refine(
    (text) => countCharacters(text) <= maxStatementLength,
    `Keep it to ${maxStatementLength} characters.`,
  );

const statementsSchema = z
  .array(statementSchema)
  .length(statementCount, `Write ${statementCount} of them.`)
  .superRefine((statements, context) => {
    const lowercaseStatements = statements.map((statement) => statement.toLowerCase());
    lowercaseStatements.forEach((statement, index) => {
      if (statement !== '' && lowercaseStatements.indexOf(statement) < index) {
        context.addIssue({ code: 'custom', path: [index], message: 'Make each one different.' });
      }
    });
  });

function createIndexSchema(optionCount: number, message: string) {
  return z.int(message).min(0, message).lt(optionCount, message);
}

const pickSchema = z.object({
  pairId: z.enum(
    THIS_OR_THAT_PAIRS.map((pair) => pair.id),
    'That pair is not in the game.',
  ),
  optionIndex: createIndexSchema(2, 'Pick one from every pair.'),
});

/** What the sender composes, including the solution. */
export const gameSetupSchema = z.discriminatedUnion('game', [
  z.object({
    game: z.literal('thisOrThat'),
    picks: z
      .array(pickSchema)
      .length(thisOrThatPairCount, `Choose ${thisOrThatPairCount} pairs.`)
      .refine(
        (picks) => uniq(picks.map((pick) => pick.pairId)).length === picks.length,
        'Use each pair once.',
      ),
  }),
  z.object({
    game: z.literal('twoTruths'),
    statements: statementsSchema,
    solutionIndex: createIndexSchema(statementCount, 'Mark which one is the lie.'),
  }),
  z.object({
    game: z.literal('guessStory'),
    photo: z.object(
      { kind: imageKindSchema.exclude(['gamePhoto']), id: documentIdSchema },
      'Choose a photo.',
    ),
    statements: statementsSchema,
    solutionIndex: createIndexSchema(statementCount, 'Mark which one is true.'),
  }),
]);
export type GameSetup = z.infer<typeof gameSetupSchema>;
