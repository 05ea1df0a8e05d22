import { selectPrompts, type ConversationPrompt } from '@daylit/domain/catalog/conversationPrompts';
import type { Message } from '@daylit/domain/model/messages';

const SUGGESTED_PROMPT_COUNT = 10;

type PromptSources = Omit<Parameters<typeof selectPrompts>[0], 'count'>;

/** The leading prompts that neither member has sent in `messages`. */
export function listUnusedPrompts(
  sources: PromptSources,
  messages: readonly Message[],
): ConversationPrompt[] {
  const sentTexts = new Set(
    messages.flatMap((message) => (message.kind === 'text' ? [message.text] : [])),
  );
  return selectPrompts({ ...sources, count: Infinity })
    .filter((prompt) => !sentTexts.has(prompt.question))
    .slice(0, SUGGESTED_PROMPT_COUNT);
}
