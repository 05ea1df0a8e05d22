export const LIFESTYLE_PROMPTS = {
  outdoorsy: [
    { label: 'Best walk this year?', question: 'What’s the best walk you’ve been on this year?' },
    { label: 'A view worth the climb?', question: 'Which view was worth every step of the climb?' },
    {
      label: 'Summit snack?',
      question: 'You’ve reached the top. What comes out of your bag first?',
    },
  ],
  homeCook: [
    {
      label: 'Your no-recipe dish?',
      question: 'What’s the one dish you can make without looking at a recipe?',
    },
    {
      label: 'Best kitchen disaster?',
      question: 'What’s your best kitchen disaster, and did anyone eat it anyway?',
    },
    {
      label: 'Who taught you to cook?',
      question: 'Who taught you to cook, and what do you still do their way?',
    },
  ],
  bookworm: [
    {
      label: 'A book you always lend?',
      question: 'Which book do you keep lending out, and does it ever come back?',
    },
    {
      label: 'On your bedside table?',
      question: 'What’s on your bedside table right now, half-read ones included?',
    },
    {
      label: 'Last 2 am page-turner?',
      question: 'What was the last book that kept you up far too late?',
    },
  ],
  dogPerson: [
    { label: 'The dog that started it?', question: 'Which dog made you a dog person?' },
    {
      label: 'A great name for a dog?',
      question: 'What’s the best name you’ve ever heard shouted across a park?',
    },
    {
      label: 'Best dog walk nearby?',
      question: 'Where’s the best place round here to tire out a dog?',
    },
  ],
  catPerson: [
    { label: 'Oddest cat habit?', question: 'What’s the oddest habit of any cat you’ve known?' },
    {
      label: 'How to win a cat over?',
      question: 'What’s your method for winning over a cat who isn’t interested?',
    },
    {
      label: 'Lost to a cat?',
      question: 'What’s the nicest thing a cat has ever claimed or destroyed in your home?',
    },
  ],
  nightOwl: [
    {
      label: 'What happens at 1 am?',
      question: 'What are you usually up to at one in the morning?',
    },
    {
      label: 'Midnight snack?',
      question: 'What’s your midnight snack, and is it eaten standing up?',
    },
    { label: 'Better after dark?', question: 'Which part of town is better after dark?' },
  ],
  earlyBird: [
    {
      label: 'Your first hour?',
      question: 'What does the first hour of a really good morning look like for you?',
    },
    {
      label: 'Best sunrise so far?',
      question: 'Where did you see the best sunrise of your life so far?',
    },
    { label: 'Breakfast worth a walk?', question: 'Which breakfast would you cross town for?' },
  ],
  traveler: [
    {
      label: 'Nearly stayed for good?',
      question: 'Is there a place you visited and very nearly didn’t leave?',
    },
    {
      label: 'Best wrong turn?',
      question: 'What’s the best thing that happened to you because a trip went wrong?',
    },
    {
      label: 'A habit you brought home?',
      question: 'Which habit did you pick up abroad and never drop?',
    },
  ],
  sporty: [
    {
      label: 'Proudest finish?',
      question: 'What’s the sporting moment you’re proudest of, however small?',
    },
    { label: 'Happily terrible at?', question: 'Which sport are you terrible at but love anyway?' },
    {
      label: 'The meal afterwards?',
      question: 'Which meal do you think about during the last ten minutes of a workout?',
    },
  ],
  musicLover: [
    {
      label: 'Your first gig?',
      question: 'What was your first gig, and do you still stand by it?',
    },
    {
      label: 'An album with no skips?',
      question: 'Which album do you play from start to finish, no skips?',
    },
    { label: 'On repeat this week?', question: 'What have you had on repeat this week?' },
  ],
  filmBuff: [
    {
      label: 'Your most rewatched?',
      question: 'Which film have you seen so often that you could join the cast?',
    },
    {
      label: 'A film you’ll defend?',
      question: 'Which badly reviewed film will you defend to anyone?',
    },
    {
      label: 'An ending that got you?',
      question: 'Which ending left you sitting there after the lights came up?',
    },
  ],
  maker: [
    {
      label: 'What are you making?',
      question: 'What are you making at the moment, and how is it going?',
    },
    {
      label: 'Proudest thing you made?',
      question: 'What’s something you made that you still love looking at?',
    },
    { label: 'Your favourite tool?', question: 'Which tool would you never lend to anyone?' },
  ],
  gamer: [
    {
      label: 'A game world to visit?',
      question: 'If you could spend a week’s holiday inside one game, which would it be?',
    },
    {
      label: 'Best game for two?',
      question: 'What’s the best game for two, and are we on the same team?',
    },
    {
      label: 'The game that hooked you?',
      question: 'Which game got you hooked, and who did you play it with?',
    },
  ],
  plantParent: [
    {
      label: 'Your oldest plant?',
      question: 'Which of your plants has been with you longest, and what has it survived?',
    },
    { label: 'The dramatic one?', question: 'Which of your plants is the most dramatic?' },
    {
      label: 'Your dream garden?',
      question: 'You’re handed a garden tomorrow. What goes in first?',
    },
  ],
  seaLover: [
    { label: 'Your stretch of coast?', question: 'Which stretch of coast feels most like yours?' },
    { label: 'Coldest swim?', question: 'What’s the coldest water you’ve got into on purpose?' },
    {
      label: 'Beach bag essential?',
      question: 'What do you take to the beach that other people forget?',
    },
  ],
  homebody: [
    {
      label: 'A perfect night in?',
      question: 'Talk me through your perfect night in. What are we eating?',
    },
    { label: 'Best spot at home?', question: 'Which corner of your home do you love most?' },
    {
      label: 'Rainy Sunday plan?',
      question: 'It’s Sunday and it won’t stop raining. What’s the plan?',
    },
  ],
};
