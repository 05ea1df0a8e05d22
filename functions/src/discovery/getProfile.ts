import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { createMemberCard } from './memberCards';
import { hasSuperLikedViewer, readPairState, requireVisibleCard } from './pairState';
import { readViewer } from './viewerState';

export async function getProfile(context: MemberContext, { userId }: ParsedInput<'getProfile'>) {
  const [viewer, pair] = await Promise.all([readViewer(context), readPairState(context, userId)]);
  const card = requireVisibleCard(pair, context.now);
  return {
    card: await createMemberCard(context, viewer, card, hasSuperLikedViewer(pair)),
    matchId: pair.match.exists ? pair.match.id : null,
    hasSwiped: pair.ownSwipe.data()?.rewound === false,
  };
}
