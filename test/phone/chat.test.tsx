import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { renderScreen } from './support/renderScreen';
import { SAMPLE_CONTENT, SAMPLE_MATCH } from './support/sampleContent';

const matchId = SAMPLE_MATCH.id;

test('Chat shows a text and a revealed game', async () => {
  await renderScreen('Chat', { matchId }, SAMPLE_CONTENT);
  expect(screen.getByText('Hello')).toBeTruthy();
  expect(screen.getByText('You found the lie')).toBeTruthy();
});

test('Chat asks before sending an abusive message', async () => {
  await renderScreen('Chat', { matchId }, SAMPLE_CONTENT);
  fireEvent.changeText(screen.getByLabelText('Message Maya'), 'You stupid bitch');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText('Are you sure?')).toBeTruthy();
  expect(screen.queryByText('Sending…', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['thisOrThat', 'Pick one from every pair.'],
  ['twoTruths', 'Check the marked fields.'],
  ['guessStory', 'Choose a photo.'],
])('the %s composer says what an empty game lacks', async (game, expected) => {
  await renderScreen('GameComposer', { matchId, game, peerName: 'Maya' }, SAMPLE_CONTENT);
  fireEvent.press(screen.getByLabelText('Send game'));
  expect(screen.getByText(expected)).toBeTruthy();
});

test('two presses block a match and close the chat', async () => {
  const { navigation } = await renderScreen('Chat', { matchId }, SAMPLE_CONTENT);
  fireEvent.press(screen.getByLabelText('Chat options'));
  fireEvent.press(screen.getByText('Block'));
  expect(await screen.findByText('Maya is blocked.')).toBeOnTheScreen();
  expect(navigation.getState().routes).toMatchObject([{ name: 'Tabs' }]);
});

test('a notification returns to its chat when another screen covers it', async () => {
  const onPress = jest.fn(() => noop);
  const ports = { notifications: { onPress, getLaunchMessage: async () => null } };
  const { navigation } = await renderScreen('Chat', { matchId }, { ...SAMPLE_CONTENT, ports });
  await act(async () => navigation.navigate('ProfileView', { userId: 'maya' }));

  const message = { kind: 'message', recipientId: 'sam', matchId };
  await act(async () => onPress.mock.calls.forEach(([listener]) => listener(message)));

  expect(navigation.getState().routes).toMatchObject([{ name: 'Tabs' }, { name: 'Chat' }]);
});
