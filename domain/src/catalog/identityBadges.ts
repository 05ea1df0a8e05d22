export const BADGE_CATEGORIES = [
  { id: 'lifestyle', label: 'Lifestyle' },
  { id: 'values', label: 'Values' },
  { id: 'energy', label: 'Energy' },
] as const;

/**
 * Append only: profiles store a badge's `id`, and the Discover index stores its array index.
 * `icon` is a FontAwesome 6 Free solid glyph name.
 */
export const IDENTITY_BADGES = [
  {
    id: 'outdoorsy',
    label: 'Outdoorsy',
    category: 'lifestyle',
    icon: 'mountain-sun',
    meaning: 'Happiest with a trail underfoot.',
  },
  {
    id: 'homeCook',
    label: 'Home cook',
    category: 'lifestyle',
    icon: 'utensils',
    meaning: 'Says it with dinner.',
  },
  {
    id: 'bookworm',
    label: 'Bookworm',
    category: 'lifestyle',
    icon: 'book',
    meaning: 'Always one chapter from bedtime.',
  },
  {
    id: 'dogPerson',
    label: 'Dog person',
    category: 'lifestyle',
    icon: 'paw',
    meaning: 'Greets the dog first.',
  },
  {
    id: 'catPerson',
    label: 'Cat person',
    category: 'lifestyle',
    icon: 'cat',
    meaning: 'Will not move if the cat is comfortable.',
  },
  {
    id: 'nightOwl',
    label: 'Night owl',
    category: 'lifestyle',
    icon: 'moon',
    meaning: 'Comes alive after dark.',
  },
  {
    id: 'earlyBird',
    label: 'Early bird',
    category: 'lifestyle',
    icon: 'sun',
    meaning: 'Has the morning all to themselves.',
  },
  {
    id: 'traveler',
    label: 'Traveller',
    category: 'lifestyle',
    icon: 'suitcase-rolling',
    meaning: 'Keeps a bag half packed.',
  },
  {
    id: 'sporty',
    label: 'Sporty',
    category: 'lifestyle',
    icon: 'person-running',
    meaning: 'Feels best after breaking a sweat.',
  },
  {
    id: 'musicLover',
    label: 'Music lover',
    category: 'lifestyle',
    icon: 'music',
    meaning: 'Has a song for everything.',
  },
  {
    id: 'filmBuff',
    label: 'Film buff',
    category: 'lifestyle',
    icon: 'film',
    meaning: 'Stays for the credits.',
  },
  {
    id: 'maker',
    label: 'Maker',
    category: 'lifestyle',
    icon: 'palette',
    meaning: 'Would rather make it than buy it.',
  },
  {
    id: 'gamer',
    label: 'Gamer',
    category: 'lifestyle',
    icon: 'gamepad',
    meaning: 'Up for one more round, on a screen or a table.',
  },
  {
    id: 'plantParent',
    label: 'Plant parent',
    category: 'lifestyle',
    icon: 'seedling',
    meaning: 'Running out of windowsills.',
  },
  {
    id: 'seaLover',
    label: 'Sea lover',
    category: 'lifestyle',
    icon: 'water',
    meaning: 'Never far from salt water.',
  },
  {
    id: 'homebody',
    label: 'Homebody',
    category: 'lifestyle',
    icon: 'couch',
    meaning: 'Makes staying in the main event.',
  },
  {
    id: 'familyFirst',
    label: 'Family first',
    category: 'values',
    icon: 'people-roof',
    meaning: 'Shows up for family, given or chosen.',
  },
  {
    id: 'planetMinded',
    label: 'Planet-minded',
    category: 'values',
    icon: 'leaf',
    meaning: 'Treads lightly and mends what breaks.',
  },
  {
    id: 'ambitious',
    label: 'Ambitious',
    category: 'values',
    icon: 'rocket',
    meaning: 'Has big plans and works at them.',
  },
  {
    id: 'givesBack',
    label: 'Gives back',
    category: 'values',
    icon: 'hand-holding-heart',
    meaning: 'Makes time to help.',
  },
  {
    id: 'straightTalker',
    label: 'Straight talker',
    category: 'values',
    icon: 'comment-dots',
    meaning: 'Says what they mean, kindly.',
  },
  {
    id: 'spiritual',
    label: 'Spiritual',
    category: 'values',
    icon: 'hands-praying',
    meaning: 'Makes room for something bigger.',
  },
  {
    id: 'loyal',
    label: 'Loyal',
    category: 'values',
    icon: 'anchor',
    meaning: 'Keeps friends for decades.',
  },
  {
    id: 'openMinded',
    label: 'Open-minded',
    category: 'values',
    icon: 'door-open',
    meaning: 'Happy to have their mind changed.',
  },
  {
    id: 'independent',
    label: 'Independent',
    category: 'values',
    icon: 'feather',
    meaning: 'Close to you, with a life of their own.',
  },
  {
    id: 'alwaysLearning',
    label: 'Always learning',
    category: 'values',
    icon: 'graduation-cap',
    meaning: 'Enjoys being a beginner.',
  },
  {
    id: 'fairMinded',
    label: 'Fair-minded',
    category: 'values',
    icon: 'scale-balanced',
    meaning: 'Speaks up when something is not right.',
  },
  {
    id: 'simpleLiving',
    label: 'Simple living',
    category: 'values',
    icon: 'bread-slice',
    meaning: 'Wants fewer things and more time.',
  },
  {
    id: 'longTerm',
    label: 'In it for good',
    category: 'values',
    icon: 'infinity',
    meaning: 'Looking to build something that lasts.',
  },
  {
    id: 'calm',
    label: 'Calm',
    category: 'energy',
    icon: 'mug-saucer',
    meaning: 'Steady when the day is not.',
  },
  {
    id: 'playful',
    label: 'Playful',
    category: 'energy',
    icon: 'face-laugh',
    meaning: 'Can turn anything into a game.',
  },
  {
    id: 'spontaneous',
    label: 'Spontaneous',
    category: 'energy',
    icon: 'compass',
    meaning: 'Says yes, then asks where.',
  },
  {
    id: 'curious',
    label: 'Curious',
    category: 'energy',
    icon: 'lightbulb',
    meaning: 'Always has one more question.',
  },
  {
    id: 'witty',
    label: 'Witty',
    category: 'energy',
    icon: 'masks-theater',
    meaning: 'Quick with a comeback.',
  },
  {
    id: 'romantic',
    label: 'Romantic',
    category: 'energy',
    icon: 'envelope-open-text',
    meaning: 'Still writes the note by hand.',
  },
  {
    id: 'sociable',
    label: 'Sociable',
    category: 'energy',
    icon: 'champagne-glasses',
    meaning: 'Leaves every party with a new friend.',
  },
  {
    id: 'introvert',
    label: 'Introvert',
    category: 'energy',
    icon: 'headphones',
    meaning: 'Recharges alone and shines one to one.',
  },
  {
    id: 'goodListener',
    label: 'Good listener',
    category: 'energy',
    icon: 'ear-listen',
    meaning: 'Remembers the little things you said.',
  },
  {
    id: 'adventurous',
    label: 'Adventurous',
    category: 'energy',
    icon: 'parachute-box',
    meaning: 'Goes first.',
  },
  {
    id: 'optimist',
    label: 'Optimist',
    category: 'energy',
    icon: 'rainbow',
    meaning: 'Expects it to clear up by lunch.',
  },
  {
    id: 'planner',
    label: 'Planner',
    category: 'energy',
    icon: 'calendar-check',
    meaning: 'Has already booked the table.',
  },
  {
    id: 'dreamer',
    label: 'Dreamer',
    category: 'energy',
    icon: 'cloud',
    meaning: 'Often miles away, somewhere good.',
  },
] as const;

export type IdentityBadge = (typeof IDENTITY_BADGES)[number];
export type IdentityBadgeId = IdentityBadge['id'];

const BADGES_BY_ID = new Map<string, IdentityBadge>(
  IDENTITY_BADGES.map((badge) => [badge.id, badge]),
);

export function isIdentityBadgeId(id: string): id is IdentityBadgeId {
  return BADGES_BY_ID.has(id);
}

/** Returns the badges in the order of `ids`, omitting unknown ids. */
export function getIdentityBadges(ids: readonly string[]): IdentityBadge[] {
  return ids.flatMap((id) => BADGES_BY_ID.get(id) ?? []);
}
