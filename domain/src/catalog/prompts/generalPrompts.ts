export const GENERAL_PROMPTS = [
  {
    label: 'Story behind your photo?',
    question: 'What was going on just before you took your latest photo?',
  },
  { label: 'Best bit of your week?', question: 'What’s been the best ten minutes of your week?' },
  {
    label: 'Where do you take visitors?',
    question: 'Where do you take friends who are visiting for the first time?',
  },
  {
    label: 'A meal you still think of?',
    question: 'Which meal do you still think about, and where were you?',
  },
  { label: 'A smell that means home?', question: 'Which smell takes you straight back home?' },
  {
    label: 'Your very first job?',
    question: 'What was your very first job, and were you any good at it?',
  },
  {
    label: 'A tiny strong opinion?',
    question: 'What’s something tiny that you have a very strong opinion about?',
  },
  {
    label: 'Friends call you for?',
    question: 'What do your friends always call you for help with?',
  },
  {
    label: 'Last big laugh?',
    question: 'When did you last laugh so hard that you had to stop walking?',
  },
  {
    label: 'An extra hour a day?',
    question: 'If you had an extra hour every day, what would you do with it?',
  },
  {
    label: 'Your bakery order?',
    question: 'We’re at the front of the bakery queue. What are you having?',
  },
  {
    label: 'Best present you gave?',
    question: 'What’s the best present you’ve ever given someone?',
  },
  {
    label: 'New in the last 90 days?',
    question: 'What’s new in your life since three months ago?',
  },
  {
    label: 'A day to live again?',
    question: 'Which ordinary day would you happily live through again?',
  },
  { label: 'Your small luxury?', question: 'Which small luxury is always worth it?' },
  {
    label: 'Story of your name?',
    question: 'Is there a story behind your name, or a nickname I should know about?',
  },
  { label: 'Your favourite month?', question: 'Which month suits you best, and why?' },
  { label: 'Your teenage phase?', question: 'Which teenage phase are you secretly still fond of?' },
  { label: 'A compliment you kept?', question: 'What’s a compliment you’ve never forgotten?' },
  { label: 'Out of your window?', question: 'What can you see from your window right now?' },
  {
    label: 'Instant expert at?',
    question: 'You wake up brilliant at one thing. What do you hope it is?',
  },
  {
    label: 'Always recommending?',
    question: 'What do you keep recommending that nobody has tried yet?',
  },
  {
    label: 'Oddest thing you own?',
    question: 'What’s the oddest thing you own, and how did you come by it?',
  },
  {
    label: 'Your street’s best thing?',
    question: 'What’s the best thing about the part of town you live in?',
  },
];
