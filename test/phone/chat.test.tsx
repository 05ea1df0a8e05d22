import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createMatchFixture, createTextFixture } from '../fixtures/conversations';
import { createMemberDocuments } from './support/memberDocuments';
import { renderScreen } from './support/renderScreen';

// The fake Firestore ignores filters and has no writes.
jest.mock('../../src/services/unseenMatches');
jest.mock('../../src/services/readMarkers', () => ({
  watchReadTimes: () => undefined,
  writeReadMarker: () => Promise.resolve(),
}));

const match = createMatchFixture({ createdAt: 1000 });
const storedText = { ...createTextFixture(2000), createdAt: { toMillis: () => 2000 } };
const storedGame = {
  ...storedText,
  id: 'game',
  kind: 'game',
  game: 'twoTruths',
  payload: { questions: [{ options: ['One', 'Two', 'Three'] }], photo: null },
  answers: { maya: [1], sam: [1] },
  state: 'answered',
  answeredAt: { toMillis: () => 3000 },
};
const options = {
  documents: {
    ...createMemberDocuments(),
    [`matches/${match.id}`]: match,
    [`messages/${storedText.id}`]: storedText,
    [`messages/${storedGame.id}`]: storedGame,
  },
  preloadedState: { connection: { isOnline: false } },
};

test('Chat shows a text and a revealed game', async () => {
  await renderScreen('Chat', { matchId: match.id }, options);
  expect(screen.getByText('Hello')).toBeTruthy();
  expect(screen.getByText('You found the lie')).toBeTruthy();
});

test('Chat asks before sending an abusive message', async () => {
  await renderScreen('Chat', { matchId: match.id }, options);
  fireEvent.changeText(screen.getByLabelText('Message'), 'You stupid bitch');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('Are you sure?')).toBeTruthy();
  expect(screen.queryByText('Sending…', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['thisOrThat', 'Pick one from every pair.'],
  ['twoTruths', 'Check the marked fields.'],
  ['guessStory', 'Choose a photo.'],
])('the %s composer says what an empty game lacks', async (game, expected) => {
  await renderScreen('GameComposer', { matchId: match.id, game, peerName: 'Maya' }, options);
  fireEvent.press(screen.getByLabelText('Send game'));
  expect(screen.getByText(expected)).toBeTruthy();
});
