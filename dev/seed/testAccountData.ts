import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { DAY_MS } from '@daylit/domain/time';
import { LISBON } from './cities';
import type { IllustratedMemberOptions } from './createIllustratedMember';
import { getSeedMemberId } from './seedMembers';
import type { SeedLike, SeedMatch } from './seedRelationships';
import { FREE_ACCOUNT, SUBSCRIBER_ACCOUNT } from './testAccounts';

const PHOTO_LIFETIME_DAYS = PHOTO_LIMITS.lifetimeMs / DAY_MS;

export const SAM: IllustratedMemberOptions = {
  ...FREE_ACCOUNT,
  id: 'test-sam',
  age: 30,
  gender: 'man',
  seeking: ['woman', 'nonBinary'],
  identityBadgeIds: ['outdoorsy', 'bookworm', 'homeCook', 'curious'],
  bio: 'I restore old lifts, the kind with a folding gate. Weekends are for long walks with a paperback, then cooking something that takes all evening.',
  prefs: { ageMin: 24, ageMax: 38, distanceKm: 25 },
  timeZone: LISBON.timeZone,
  appearance: { head: 'short1', skin: 'light' },
  paletteIndex: 1,
  photoAgesInDays: [6, PHOTO_LIFETIME_DAYS - 6, PHOTO_LIFETIME_DAYS + 3],
  albumScenes: ['hills', 'cooking', 'books', 'tram'],
  history: { idleDays: 0, earnedLevels: { active: 2, respectful: 1, engaged: 0 } },
};

export const MAYA: IllustratedMemberOptions = {
  ...SUBSCRIBER_ACCOUNT,
  id: 'test-maya',
  age: 28,
  gender: 'woman',
  seeking: ['woman', 'man', 'nonBinary'],
  identityBadgeIds: ['outdoorsy', 'bookworm', 'playful', 'planetMinded'],
  bio: 'I design playgrounds and insist on testing the slides myself. Will walk any distance for a view, provided there is cake at the end.',
  prefs: { ageMin: 25, ageMax: 36, distanceKm: 30 },
  position: { lat: 38.7139, lng: -9.1707 },
  timeZone: LISBON.timeZone,
  appearance: { head: 'longCurly', skin: 'medium' },
  paletteIndex: 0,
  photoAgesInDays: [3, 20, 41],
  albumScenes: ['camping', 'books', 'sea', 'coffee', 'bicycle', 'plant'],
  history: { idleDays: 0, earnedLevels: { active: 1, respectful: 1, engaged: 0 } },
};

export const PENDING_LIKES: SeedLike[] = [
  { fromId: getSeedMemberId('Priya'), toId: SAM.id, kind: 'like', ageInHours: 30 },
  { fromId: getSeedMemberId('Remi'), toId: SAM.id, kind: 'like', ageInHours: 19 },
  { fromId: getSeedMemberId('Nádia'), toId: SAM.id, kind: 'like', ageInHours: 7 },
  { fromId: getSeedMemberId('Daniela'), toId: SAM.id, kind: 'super', ageInHours: 2 },
  { fromId: getSeedMemberId('Lars'), toId: MAYA.id, kind: 'like', ageInHours: 44 },
  { fromId: getSeedMemberId('Marta'), toId: MAYA.id, kind: 'like', ageInHours: 28 },
  { fromId: getSeedMemberId('Edson'), toId: MAYA.id, kind: 'like', ageInHours: 21 },
  { fromId: getSeedMemberId('Pedro'), toId: MAYA.id, kind: 'super', ageInHours: 9 },
  { fromId: getSeedMemberId('Ariel'), toId: MAYA.id, kind: 'like', ageInHours: 5 },
  { fromId: getSeedMemberId('Arjun'), toId: MAYA.id, kind: 'like', ageInHours: 1 },
];

export const MATCHES: SeedMatch[] = [
  {
    userIds: [getSeedMemberId('Amara'), SAM.id],
    ageInHours: 70,
    messages: [
      'Something that takes all evening, you say. Name the dish.',
      'Duck rice. Four hours, and every pan I own.',
      'Respectable. My cachupa starts the night before, but it’s not a competition.',
      'It sounds a lot like a competition. Am I allowed to enter on Sunday?',
    ],
  },
  {
    userIds: [MAYA.id, getSeedMemberId('Tiago')],
    ageInHours: 50,
    messages: [
      'I have to ask. How do you count a sardine?',
      'Sonar, mostly. They refuse to queue. How do you test a slide?',
    ],
  },
  {
    userIds: [SAM.id, getSeedMemberId('Beatriz')],
    ageInHours: 26,
    messages: [
      'Do you guess the murderer before you’ve translated the ending?',
      'Always by chapter four. Then I have to keep it from myself for three months.',
      'That’s real discipline. I read the last page in the shop.',
      'I’m going to pretend I didn’t see that. Coffee on Saturday, so I can explain why it’s wrong?',
    ],
  },
  { userIds: [getSeedMemberId('Sol'), SAM.id], ageInHours: 20, messages: [] },
  { userIds: [getSeedMemberId('Kwame'), MAYA.id], ageInHours: 12, messages: [] },
  { userIds: [getSeedMemberId('Inês'), SAM.id], ageInHours: 5, messages: [] },
  {
    userIds: [MAYA.id, SAM.id],
    ageInHours: 2,
    messages: [
      'A fellow bookworm! What’s on the bedside table?',
      'Three half-read novels and a trail map.',
      'Which one are you most likely to finish?',
      'Honestly, the map. It has a great twist near Sintra.',
      'No spoilers. I’d rather walk it. Is there cake at the end?',
    ],
  },
];
