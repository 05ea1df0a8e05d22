import { getMatchId } from '@daylit/domain/model/matching';
import { readQuery } from '@daylit/functions/core/documents';
import { describe, expect, test } from 'vitest';
import { LISBON, TOKYO } from '../../dev/seed/cities';
import { returnsLikes } from '../../dev/seed/memberTraits';
import { renewSeedPhotos } from '../../dev/seed/renewSeedPhotos';
import { SEED_MEMBERS } from '../../dev/seed/seedMembers';
import { reactToFreshPhoto, reactToMessage, reactToSwipe } from '../../dev/seed/seedReactions';
import { createTestServer } from '../support/createTestServer';

const SEED_MEMBER = SEED_MEMBERS.find((member) => member.city === LISBON && returnsLikes(member));

async function createPair(recipientOptions) {
  const server = createTestServer();
  const [sender, recipient] = await Promise.all([
    server.createMember(),
    server.createMember(recipientOptions),
  ]);
  return { server, sender, recipient };
}

describe('reactToSwipe', () => {
  test.each([
    {
      title: 'returns a like sent to an illustrated member',
      options: SEED_MEMBER,
      kind: 'like',
      expected: true,
    },
    { title: 'ignores a pass', options: SEED_MEMBER, kind: 'pass', expected: false },
    {
      title: 'ignores a like sent to any other member',
      options: {},
      kind: 'like',
      expected: false,
    },
  ])('$title', async ({ options, kind, expected }) => {
    const { server, sender, recipient } = await createPair(options);
    await server.call(sender, 'sendSwipe', { toId: recipient.id, kind });
    const [swipe] = await readQuery(server.collections.swipes);

    await reactToSwipe(server.context, swipe);

    const match = await server.collections.matches.doc(getMatchId(sender.id, recipient.id)).get();
    expect(match.exists).toBe(expected);
  });
});

describe('reactToFreshPhoto', () => {
  async function createNewcomer() {
    const server = createTestServer();
    const tokyoMembers = SEED_MEMBERS.filter((member) => member.city === TOKYO);
    await Promise.all(tokyoMembers.map((member) => server.createMember(member)));
    const { id: userId } = await server.createMember({ position: TOKYO });
    return { server, userId };
  }

  test('sends a newcomer two likes and a super like, once', async () => {
    const { server, userId } = await createNewcomer();

    await reactToFreshPhoto(server.context, { userId });
    await reactToFreshPhoto(server.context, { userId });

    const swipes = await readQuery(server.collections.swipes);
    expect(swipes.map((swipe) => swipe.kind).sort()).toEqual(['like', 'like', 'super']);
  });

  test('likes a newcomer whose card has not been written yet', async () => {
    const { server, userId } = await createNewcomer();
    await server.collections.cards.doc(userId).delete();

    await reactToFreshPhoto(server.context, { userId });

    expect(await readQuery(server.collections.swipes)).toHaveLength(3);
  });
});

describe('reactToMessage', () => {
  test.each([
    {
      title: 'replies once for an illustrated member',
      options: SEED_MEMBER,
      expected: [SEED_MEMBER.reply],
    },
    { title: 'never replies for any other member', options: {}, expected: [] },
  ])('$title', async ({ options, expected }) => {
    const { server, sender, recipient } = await createPair(options);
    const message = { channelId: await server.createMatch(sender, recipient), senderId: sender.id };

    await reactToMessage(server.context, message);
    await reactToMessage(server.context, message);

    const replies = await readQuery(server.firestore.collection('messages'));
    expect(replies.map((reply) => reply.text)).toEqual(expected);
  });
});

describe('renewSeedPhotos', () => {
  test.each([
    {
      title: 'adds a photo when an illustrated member has no live one',
      options: SEED_MEMBER,
      ageInDays: 91,
      expected: 2,
    },
    {
      title: 'skips an illustrated member with a live photo',
      options: SEED_MEMBER,
      ageInDays: 89,
      expected: 1,
    },
    { title: 'skips any other member', options: {}, ageInDays: 91, expected: 1 },
  ])('$title', async ({ options, ageInDays, expected }) => {
    const server = createTestServer();
    await server.createMember({ ...options, photoAgesInDays: [ageInDays] });

    await renewSeedPhotos(server.context);

    expect(await readQuery(server.collections.freshPhotos)).toHaveLength(expected);
  });
});
