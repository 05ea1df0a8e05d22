import { DAY_MS } from '@daylit/domain/time';
import { createMatchFixture, createTextFixture } from '../../fixtures/conversations';
import { createMemberDocuments, USER_ID } from './memberDocuments';

function createImage(id: string, kind: string) {
  const url = `https://media.test/${id}`;
  return { id, kind, links: { url, thumbnailUrl: url, expiresAt: Date.now() + DAY_MS } };
}

function createCard(name: string) {
  const id = name.toLowerCase();
  const dates = { capturedAt: Date.now() - 3 * DAY_MS, expiresAt: Date.now() + 87 * DAY_MS };
  return {
    id,
    name,
    age: 30,
    gender: 'woman',
    bio: 'Swims before breakfast.',
    badgeIds: ['outdoorsy', 'bookworm'],
    earnedLevels: { active: 1, respectful: 2, engaged: 0 },
    photos: [1, 2].map((number) => ({ ...createImage(`${id}${number}`, 'freshPhoto'), ...dates })),
    distanceKm: 4,
    isVisiting: false,
    superLikedYou: false,
  };
}

const peerCard = createCard('Maya');
const text = { ...createTextFixture(2000), createdAt: { toMillis: () => 2000 } };
const game = {
  ...text,
  id: 'game',
  kind: 'game',
  game: 'twoTruths',
  payload: { questions: [{ options: ['One', 'Two', 'Three'] }], photo: null },
  answers: { maya: [1], sam: [1] },
  state: 'answered',
  answeredAt: { toMillis: () => 3000 },
};

export const SAMPLE_MATCH = createMatchFixture({
  createdAt: 1000,
  listedFor: [USER_ID],
  unseenBy: [],
  lastMessage: { id: text.id, senderId: text.senderId, text: text.text, sentAt: 2000 },
});

/** Sam has a chat with Maya, Ines in the deck, a like from Noor, and has blocked Rui. */
export const SAMPLE_CONTENT = {
  documents: {
    ...createMemberDocuments(),
    [`matches/${SAMPLE_MATCH.id}`]: SAMPLE_MATCH,
    [`messages/${text.id}`]: text,
    [`messages/${game.id}`]: game,
  },
  results: {
    getDeck: { cards: [createCard('Ines'), createCard('Lena')] },
    getProfile: { card: peerCard, matchId: SAMPLE_MATCH.id, hasSwiped: true },
    getMatchPeers: {
      peers: [
        { ...peerCard, matchId: SAMPLE_MATCH.id, photo: peerCard.photos[0], isAvailable: true },
      ],
    },
    getMemberAlbum: { uploads: [createImage('upload', 'upload')] },
    countLikedYou: { count: 1, hasMore: false },
    listLikedYou: { cards: [createCard('Noor')], nextCursor: null },
    listBlockedMembers: {
      members: [{ userId: 'rui', name: 'Rui', blockedAt: 1000 }],
      nextCursor: null,
    },
    listPasskeys: {
      passkeys: [{ id: 'key', name: 'iCloud Keychain', createdAt: 1000, lastUsedAt: null }],
    },
  },
};
