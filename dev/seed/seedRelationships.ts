import { getMatchId } from '@daylit/domain/model/matching';
import { HOUR_MS, MINUTE_MS } from '@daylit/domain/time';
import type { ServerContext } from '@daylit/functions/core/context';
import { backdateContext, callAsMember } from './memberOperations';
import { writeMessages } from './seedMessages';

const MESSAGE_INTERVAL_MS = 7 * MINUTE_MS;

export interface SeedLike {
  fromId: string;
  toId: string;
  kind: 'like' | 'super';
  ageInHours: number;
}

export interface SeedMatch {
  userIds: [string, string];
  ageInHours: number;
  /** Senders alternate, starting with the first of `userIds`. */
  messages: string[];
}

export async function seedLike(
  context: ServerContext,
  { fromId, toId, kind, ageInHours }: SeedLike,
): Promise<void> {
  await callAsMember(backdateContext(context, ageInHours * HOUR_MS), fromId, 'sendSwipe', {
    toId,
    kind,
  });
}

export async function seedMatch(
  context: ServerContext,
  { userIds, ageInHours, messages }: SeedMatch,
): Promise<void> {
  const [firstId, secondId] = userIds;
  const matchId = getMatchId(firstId, secondId);
  await seedLike(context, { fromId: firstId, toId: secondId, kind: 'like', ageInHours });
  await seedLike(context, { fromId: secondId, toId: firstId, kind: 'like', ageInHours });
  for (const userId of userIds)
    await callAsMember(context, userId, 'acknowledgeMatch', { matchId });

  const matchedAt = context.ports.clock.getTime() - ageInHours * HOUR_MS;
  await writeMessages(
    context,
    messages.map((text, index) => ({
      id: `${matchId}-${index}`,
      channelId: matchId,
      senderId: index % 2 === 0 ? firstId : secondId,
      text,
      sentAt: matchedAt + (index + 1) * MESSAGE_INTERVAL_MS,
    })),
  );
}
