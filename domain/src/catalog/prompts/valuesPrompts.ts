export const VALUES_PROMPTS = {
  familyFirst: [
    {
      label: 'A family tradition?',
      question: 'Which family tradition would take the most explaining to an outsider?',
    },
    {
      label: 'Your job at gatherings?',
      question: 'What’s your unofficial job when the whole family gets together?',
    },
    {
      label: 'Who do you take after?',
      question: 'Who do you take after most, and how can people tell?',
    },
  ],
  planetMinded: [
    {
      label: 'Best second-hand find?',
      question: 'What’s the best thing you’ve ever found second-hand?',
    },
    {
      label: 'A change that stuck?',
      question: 'Which greener habit turned out to be easier than you expected?',
    },
    {
      label: 'A place to protect?',
      question: 'If you could protect one wild place for ever, which would it be?',
    },
  ],
  ambitious: [
    {
      label: 'What are you working on?',
      question: 'What are you working towards that you could talk about for an hour?',
    },
    { label: 'A risk that paid off?', question: 'What’s a risk you took that you’re glad of now?' },
    {
      label: 'Your plan at age ten?',
      question: 'What did you want to be when you were ten, and how close did you get?',
    },
  ],
  givesBack: [
    {
      label: 'A cause close to home?',
      question: 'Which cause is closest to your heart, and how did you find it?',
    },
    {
      label: 'A stranger’s kindness?',
      question: 'What’s the kindest thing a stranger has done for you?',
    },
    {
      label: 'Your local hero?',
      question: 'Who in your neighbourhood deserves far more thanks than they get?',
    },
  ],
  straightTalker: [
    {
      label: 'Best blunt advice?',
      question: 'What’s the bluntest advice you’ve had that turned out to be right?',
    },
    {
      label: 'Honestly overrated?',
      question: 'What does everyone seem to love that you honestly don’t get?',
    },
    {
      label: 'Ask it sooner?',
      question: 'Which question do you wish people would just ask on a first date?',
    },
  ],
  spiritual: [
    { label: 'Where do you feel still?', question: 'Where do you go when you need to feel still?' },
    {
      label: 'A ritual you keep?',
      question: 'Is there a small ritual you keep, however busy the week gets?',
    },
    { label: 'Last moment of awe?', question: 'When did something last stop you in your tracks?' },
  ],
  loyal: [
    { label: 'Your oldest friend?', question: 'How did you meet your oldest friend?' },
    {
      label: 'Where are you a regular?',
      question: 'Where are you such a regular that you no longer need to order?',
    },
    {
      label: 'Furthest for a friend?',
      question: 'What’s the furthest you’ve travelled just to be there for someone?',
    },
  ],
  openMinded: [
    {
      label: 'Changed your mind lately?',
      question: 'What’s something you’ve changed your mind about lately?',
    },
    {
      label: 'Surprised you loved it?',
      question: 'What did you try just to be polite and end up loving?',
    },
    {
      label: 'An unlikely friendship?',
      question: 'What’s your most unlikely friendship, and how did it start?',
    },
  ],
  independent: [
    {
      label: 'Better done alone?',
      question: 'What do most people do in company that you love doing alone?',
    },
    {
      label: 'Best solo day out?',
      question: 'What’s the best day out you’ve ever taken yourself on?',
    },
    {
      label: 'Fixed it yourself?',
      question: 'What are you proudest of having worked out all by yourself?',
    },
  ],
  alwaysLearning: [
    { label: 'A beginner at what?', question: 'What are you a complete beginner at right now?' },
    { label: 'Your ten-minute lesson?', question: 'What could you teach me in ten minutes?' },
    {
      label: 'A teacher you remember?',
      question: 'Which teacher do you still think about, and why?',
    },
  ],
  fairMinded: [
    { label: 'Mayor for a day?', question: 'You’re mayor for a day. What gets fixed first?' },
    { label: 'Glad you spoke up?', question: 'When were you really glad that you spoke up?' },
    {
      label: 'Who gets the last slice?',
      question: 'There’s one slice left and two of us. What’s the fair way to settle it?',
    },
  ],
  simpleLiving: [
    {
      label: 'Don’t miss it at all?',
      question: 'What did you give up and find you don’t miss at all?',
    },
    {
      label: 'Best free afternoon?',
      question: 'What’s your favourite way to spend an afternoon without spending anything?',
    },
    {
      label: 'Owned it for ever?',
      question: 'What have you owned for ages and hope never to replace?',
    },
  ],
  longTerm: [
    {
      label: 'A couple you admire?',
      question: 'Which couple in your life gets it right, and what do they do?',
    },
    {
      label: 'A good ordinary Tuesday?',
      question: 'What does a good, ordinary Tuesday with someone look like to you?',
    },
    {
      label: 'A tradition to start?',
      question: 'What’s a tradition you’d love to start with someone?',
    },
  ],
};
