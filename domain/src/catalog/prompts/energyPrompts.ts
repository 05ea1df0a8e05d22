export const ENERGY_PROMPTS = {
  calm: [
    {
      label: 'How do you unwind?',
      question: 'What’s the first thing you do to unwind after a loud day?',
    },
    { label: 'Never to be rushed?', question: 'What’s one thing you refuse to rush?' },
    { label: 'Your quiet spot in town?', question: 'Where’s your favourite quiet spot in town?' },
  ],
  playful: [
    {
      label: 'Never grew out of it?',
      question: 'What did you love at eight and never grow out of?',
    },
    { label: 'Most useless talent?', question: 'What’s your most useless talent?' },
    {
      label: 'Far too competitive at?',
      question: 'Which silly game makes you far too competitive?',
    },
  ],
  spontaneous: [
    {
      label: 'Best last-minute yes?',
      question: 'What’s the best thing you’ve said yes to at the last minute?',
    },
    {
      label: 'Next train to where?',
      question: 'We’re at the station with a free day. Which train do we get on?',
    },
    {
      label: 'Best impulse buy?',
      question: 'What’s an impulse buy that you’ve never once regretted?',
    },
  ],
  curious: [
    {
      label: 'Latest rabbit hole?',
      question: 'What’s the last thing you looked up and then lost an hour to?',
    },
    {
      label: 'A fact you love telling?',
      question: 'Which fact do you tell people whether they asked or not?',
    },
    {
      label: 'Whose job for a day?',
      question: 'Whose job would you love to try for just one day?',
    },
  ],
  witty: [
    {
      label: 'Title of your memoir?',
      question: 'What would the memoir of your past week be called?',
    },
    { label: 'Who makes you laugh?', question: 'Who can always make you laugh, famous or not?' },
    {
      label: 'Best terrible joke?',
      question: 'What’s the best terrible joke you know? I can take it.',
    },
  ],
  romantic: [
    {
      label: 'A small, perfect gesture?',
      question: 'What’s a tiny gesture that wins you over every time?',
    },
    {
      label: 'A love story you believe?',
      question: 'Which love story, real or made up, do you believe in most?',
    },
    {
      label: 'Kitchen slow dance song?',
      question: 'Which song would get you slow dancing in the kitchen?',
    },
  ],
  sociable: [
    {
      label: 'Best party you threw?',
      question: 'What’s the best get-together you’ve ever hosted?',
    },
    {
      label: 'Oddest place for a friend?',
      question: 'Where’s the oddest place you’ve made a friend?',
    },
    {
      label: 'Your karaoke song?',
      question: 'Someone hands you the microphone. What are you singing?',
    },
  ],
  introvert: [
    {
      label: 'How do you recharge?',
      question: 'You have a whole day with no plans and no people. How do you spend it?',
    },
    {
      label: 'What gets you talking?',
      question: 'Which subject turns you into the chattiest person in the room?',
    },
    { label: 'An easy first date?', question: 'What kind of first date would feel easy for you?' },
  ],
  goodListener: [
    { label: 'Best thing overheard?', question: 'What’s the best thing you’ve overheard lately?' },
    { label: 'A story that stayed?', question: 'Whose stories could you listen to all evening?' },
    {
      label: 'Wish people asked you?',
      question: 'You’re usually the one listening. What do you wish people asked you about?',
    },
  ],
  adventurous: [
    { label: 'Scary but worth it?', question: 'What’s the scariest thing you’d happily do again?' },
    {
      label: 'Next on your list?',
      question: 'What’s the next adventure on your list, and what’s in the way?',
    },
    {
      label: 'Boldest thing you ate?',
      question: 'What’s the boldest thing you’ve ever ordered without knowing what it was?',
    },
  ],
  optimist: [
    { label: 'Looking forward to?', question: 'What are you most looking forward to this month?' },
    { label: 'Bad luck that wasn’t?', question: 'Which bit of bad luck turned out to be a gift?' },
    { label: 'Today’s small win?', question: 'What’s one small thing that has gone right today?' },
  ],
  planner: [
    { label: 'Your finest plan?', question: 'What’s the finest plan you ever pulled off?' },
    { label: 'Oddest list you keep?', question: 'What’s the oddest list you keep on your phone?' },
    {
      label: 'Plan us a Saturday?',
      question: 'You’re in charge of Saturday, from breakfast on. Where do we start?',
    },
  ],
  dreamer: [
    {
      label: 'Your go-to daydream?',
      question: 'Where does your mind go when you stare out of a train window?',
    },
    {
      label: 'Your little shop?',
      question: 'If you opened a little shop one day, what would it sell?',
    },
    {
      label: 'Your other life?',
      question: 'In another life, where are you living and what do you do all day?',
    },
  ],
};
