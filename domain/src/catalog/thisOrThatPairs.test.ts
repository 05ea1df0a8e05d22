import { describe, expect, test } from 'vitest';
import { THIS_OR_THAT_PAIRS } from './thisOrThatPairs';

const RELEASED_IDS = `
  timeOfDay landscape hotDrink flavor pet planeSeat storyFormat contactMethod tripPlanning
  weekendAway season dinnerVenue partySize longJourney airportArrival restaurantOrder menuChoice
  extraCourse breakfastVenue kitchenRole spiceLevel specialMeal iceCream popcorn pizzaCrust
  recipeUse liveMusic nightOut songAppeal listeningOrder filmGenre seriesPace filmVenue bookmark
  readingGenre dayOut gameNight gameAttitude puzzle swimEntry accommodation packing navigation
  destination souvenir cityTransport weather fairground viewpoint alarm sunday homeStyle
  dreamHome bedroomWindow chores inbox flatPack shopping firstDateTime firstDateActivity seating
  gesture gift affection badDay birthday partyExit romancePace timeTravel superpower
  languagePower expedition
`
  .trim()
  .split(/\s+/);

describe('THIS_OR_THAT_PAIRS', () => {
  const ids = THIS_OR_THAT_PAIRS.map((pair) => pair.id);

  test('keeps every released id', () => {
    expect(ids).toEqual(expect.arrayContaining(RELEASED_IDS));
  });

  test('has unique ids', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('never repeats an option', () => {
    const options = THIS_OR_THAT_PAIRS.flatMap((pair) => pair.options);
    expect(new Set(options).size).toBe(options.length);
  });
});
