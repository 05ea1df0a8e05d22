import { getMatchId } from '@daylit/domain/model/matching';
import { buildMatch } from '@daylit/functions/matches/createMatch';
import { union } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listCollectionNames } from '../support/listCollectionNames';
import { createSeededEnvironment } from './createSeededEnvironment';
import { isAllowed } from './isAllowed';

const ACTORS = ['signedOut', 'stranger', 'owner', 'match', 'exMatch', 'suspended', 'moderator'];
const OWNER_GETS = { get: ['owner'] };
const OWNER_READS = { get: ['owner'], list: ['owner'] };
const MATCH_READS = { get: ['owner', 'match'], list: ['owner', 'match'] };

/** Who may do what to a document of `owner`. Everything that is not listed is denied. */
const ALLOWED_ACTORS = {
  users: { get: ['owner'], update: ['owner'] },
  balances: OWNER_GETS,
  entitlements: OWNER_GETS,
  freshPhotos: OWNER_READS,
  earnedBadges: OWNER_READS,
  boosts: OWNER_READS,
  notices: OWNER_READS,
  readMarkers: OWNER_READS,
  uploads: MATCH_READS,
  messages: MATCH_READS,
  matches: { get: ['owner', 'match', 'exMatch'], list: ['owner', 'match', 'exMatch'] },
  moderationSignals: { get: ['moderator'] },
};
const COLLECTION_NAMES = union(
  [...listCollectionNames(), 'undeclared'],
  Object.keys(ALLOWED_ACTORS),
);

let environment, clients;

/** An actor with a match of their own is tested on that match, and the others on the active one. */
function getMatchIdFor(actor) {
  return getMatchId('owner', ['exMatch', 'suspended'].includes(actor) ? actor : 'match');
}

function getTarget(collectionName, actor) {
  const collection = clients[actor].collection(collectionName);
  const matchId = getMatchIdFor(actor);
  if (collectionName === 'matches') {
    const listedId = matchId.split('_').includes(actor) ? actor : 'owner';
    return {
      document: collection.doc(matchId),
      query: collection.where('listedFor', 'array-contains', listedId),
    };
  }
  if (collectionName === 'messages') {
    return {
      document: collection.doc(matchId),
      query: collection.where('channelId', '==', matchId),
    };
  }
  return { document: collection.doc('owner'), query: collection.where('userId', '==', 'owner') };
}

const OPERATIONS = {
  get: ({ document }) => document.get(),
  list: ({ query }) => query.get(),
  create: ({ document }) => document.parent.doc('stranger').set({ userId: 'stranger' }),
  update: ({ document }) => document.update({ bio: 'Edited' }),
  delete: ({ document }) => document.delete(),
};

function buildDocuments() {
  const user = {
    status: 'active',
    name: 'Robin',
    bio: '',
    gender: 'woman',
    seeking: ['man'],
    identityBadgeIds: ['bookworm'],
    prefs: { ageMin: 18, ageMax: 99, distanceKm: 50, badgeIds: [], hard: false },
    notifications: { match: true, message: true, game: true, superLike: true, photoReminder: true },
  };
  const matches = [
    buildMatch('owner', 'match', 0),
    buildMatch('owner', 'suspended', 0),
    {
      ...buildMatch('owner', 'exMatch', 0),
      state: 'unmatched',
      listedFor: ['exMatch'],
      unseenBy: [],
    },
  ];
  return Object.fromEntries([
    ...COLLECTION_NAMES.map((name) => [`${name}/owner`, { userId: 'owner' }]),
    ...ACTORS.map((actor) => [`users/${actor}`, user]),
    ['users/suspended', { ...user, status: 'suspended' }],
    ['roles/moderator', { role: 'moderator' }],
    ...matches.map((match) => [`matches/${match.id}`, match]),
    ...matches.map(({ id }) => [`messages/${id}`, { channelId: id, senderId: 'owner' }]),
  ]);
}

beforeAll(async () => {
  environment = await createSeededEnvironment(buildDocuments());
  clients = Object.fromEntries(
    ACTORS.map((actor) => {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      return [actor, context.firestore()];
    }),
  );
});

afterAll(() => environment.cleanup());

test.each(
  COLLECTION_NAMES.flatMap((name) => Object.keys(OPERATIONS).map((operation) => [name, operation])),
)('%s: %s is allowed for the listed actors only', async (collectionName, operation) => {
  const outcomes = await Promise.all(
    ACTORS.map((actor) => isAllowed(OPERATIONS[operation](getTarget(collectionName, actor)))),
  );
  const allowedActors = ACTORS.filter((_, index) => outcomes[index]);
  expect(allowedActors).toEqual(ALLOWED_ACTORS[collectionName]?.[operation] ?? []);
});

test.each(['swipes', 'blocks', 'reports', 'matches'])(
  'a member cannot test for the existence of a document in %s',
  async (collectionName) => {
    expect(await isAllowed(clients.owner.doc(`${collectionName}/stranger_owner`).get())).toBe(
      false,
    );
  },
);

test("a member cannot list a match's other matches", async () => {
  const query = clients.match.collection('matches').where('listedFor', 'array-contains', 'owner');
  expect(await isAllowed(query.get())).toBe(false);
});
