import { difference, sortBy, uniq, zip } from 'es-toolkit';
import { hashString } from './hashString';
import { getIdentityBadges, type IdentityBadge, type IdentityBadgeId } from './identityBadges';
import { ENERGY_PROMPTS } from './prompts/energyPrompts';
import { GENERAL_PROMPTS } from './prompts/generalPrompts';
import { LIFESTYLE_PROMPTS } from './prompts/lifestylePrompts';
import { VALUES_PROMPTS } from './prompts/valuesPrompts';

interface PromptText {
  /** The chip's text, unique across all prompts. */
  label: string;
  /** The text that fills the composer. */
  question: string;
}

export interface ConversationPrompt extends PromptText {
  /** Null for a general prompt. */
  badgeId: IdentityBadgeId | null;
  icon: IdentityBadge['icon'] | 'comment';
}

interface PromptSelection {
  sharedBadgeIds: readonly string[];
  peerBadgeIds: readonly string[];
  /** Equal seeds give an equal order; a match id keeps a chat's prompts stable. */
  seed: string | number;
  count: number;
}

const PROMPTS_BY_BADGE: Record<IdentityBadgeId, PromptText[]> = {
  ...LIFESTYLE_PROMPTS,
  ...VALUES_PROMPTS,
  ...ENERGY_PROMPTS,
};

function shuffleBySeed<Item extends { label: string }>(
  items: Item[],
  seed: string | number,
): Item[] {
  return sortBy(items, [(item) => hashString(`${seed}:${item.label}`)]);
}

/** Interleaves the badges' prompts, so each badge appears once before any appears twice. */
function getBadgePrompts(badgeIds: readonly string[], seed: string | number): ConversationPrompt[] {
  const promptsPerBadge = shuffleBySeed(getIdentityBadges(uniq(badgeIds)), seed).map(
    ({ id, icon }) =>
      shuffleBySeed(PROMPTS_BY_BADGE[id], seed).map((prompt) => ({ ...prompt, badgeId: id, icon })),
  );
  return zip(...promptsPerBadge).flat();
}

/** Returns up to `count` prompts: shared badges first, then the peer's other badges, then general. */
export function selectPrompts({
  sharedBadgeIds,
  peerBadgeIds,
  seed,
  count,
}: PromptSelection): ConversationPrompt[] {
  const generalPrompts = shuffleBySeed(GENERAL_PROMPTS, seed).map((prompt): ConversationPrompt => ({
    ...prompt,
    badgeId: null,
    icon: 'comment',
  }));
  return [
    ...getBadgePrompts(sharedBadgeIds, seed),
    ...getBadgePrompts(difference(peerBadgeIds, sharedBadgeIds), seed),
    ...generalPrompts,
  ].slice(0, count);
}
