import type { Verdict } from '@daylit/domain/contract/moderation';
import type { ReportReason } from '@daylit/domain/model/safety';
import type { SceneId } from '../portraits/createSceneSvg';
import type { Persona } from './personas/persona';

export type CaseMember = Pick<Persona, 'name' | 'gender' | 'age' | 'identityBadgeIds' | 'bio'> & {
  albumScenes: SceneId[];
};

export interface SeedCase {
  reporterName: string;
  reportedName: string;
  reason: ReportReason;
  text: string;
  ageInHours: number;
  /** Senders alternate, starting with the reported member. Empty for a pair without a match. */
  messages: string[];
  decision?: { verdict: Verdict; note: string };
}

export const CASE_MEMBERS: CaseMember[] = [
  {
    name: 'Aoife',
    gender: 'woman',
    age: 29,
    identityBadgeIds: ['bookworm', 'calm'],
    bio: 'Sea swimmer, slow reader.',
    albumScenes: [],
  },
  {
    name: 'Cormac',
    gender: 'man',
    age: 33,
    identityBadgeIds: ['homeCook', 'curious'],
    bio: 'I teach maths and burn toast.',
    albumScenes: [],
  },
  {
    name: 'Declan',
    gender: 'man',
    age: 34,
    identityBadgeIds: ['outdoorsy', 'witty'],
    bio: 'I say what I think. Not here to be anyone’s pen pal.',
    albumScenes: ['hills', 'bicycle'],
  },
  {
    name: 'Vanessa',
    gender: 'woman',
    age: 31,
    identityBadgeIds: ['traveler', 'planner'],
    bio: 'Retired at 30. Ask me how I did it.',
    albumScenes: ['sea', 'coffee'],
  },
  {
    name: 'Rory',
    gender: 'man',
    age: 41,
    identityBadgeIds: ['earlyBird', 'catPerson'],
    bio: 'Wedding photographer. Always up for golden hour.',
    albumScenes: [],
  },
];

/** Oldest first. */
export const SEED_CASES: SeedCase[] = [
  {
    reporterName: 'Cormac',
    reportedName: 'Declan',
    reason: 'harassment',
    text: 'He turned nasty as soon as I said I was busy.',
    ageInHours: 120,
    messages: [
      'Pint tonight?',
      'Can’t tonight, sorry. Marking exams.',
      'Pathetic. Enjoy being alone.',
    ],
    decision: {
      verdict: { action: 'warn', reason: 'harassment' },
      note: 'One insult after a polite refusal. First report, so a warning.',
    },
  },
  {
    reporterName: 'Cormac',
    reportedName: 'Rory',
    reason: 'other',
    text: 'His bio reads like an advert for his business.',
    ageInHours: 72,
    messages: [],
    decision: { verdict: { action: 'dismiss' }, note: 'He names his job, but sells nothing.' },
  },
  {
    reporterName: 'Aoife',
    reportedName: 'Rory',
    reason: 'fakePhotos',
    text: 'The second photo looks like a picture of a printed picture.',
    ageInHours: 26,
    messages: [],
  },
  {
    reporterName: 'Cormac',
    reportedName: 'Vanessa',
    reason: 'scam',
    text: 'She wanted me to put €500 into her uncle’s trading site within an hour of matching.',
    ageInHours: 9,
    messages: [
      'You have such kind eyes. What do you do?',
      'Thanks! I teach maths. You?',
      'I trade a little. My uncle has a platform that doubles your money in a week.',
      'That sounds mathematically unlikely.',
      'Start with only €500 and see. Send it to me and I’ll open the account for you.',
    ],
  },
  {
    reporterName: 'Aoife',
    reportedName: 'Vanessa',
    reason: 'scam',
    text: '',
    ageInHours: 4,
    messages: [],
  },
  {
    reporterName: 'Aoife',
    reportedName: 'Declan',
    reason: 'threats',
    text: 'I said no and he told me he knows where I swim. I’m frightened to go tomorrow.',
    ageInHours: 1,
    messages: [
      'A sea swimmer! Where do you go?',
      'Mostly the Forty Foot, before work.',
      'Come out with me tonight.',
      'I don’t think we’re a fit, but good luck!',
      'Stuck-up bitch. I know where you’ll be in the morning.',
    ],
  },
];
