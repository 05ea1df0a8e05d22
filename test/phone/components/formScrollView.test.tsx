import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { FormScrollView } from '../../../src/components/FormScrollView';

const VIEWPORT_HEIGHT = 300;
const FIELD_HEIGHT = 60;

/** Returns the scroll view's `scrollTo` mock. */
function showKeyboard(fieldTop: number) {
  const ref = createRef();
  render(<FormScrollView ref={ref} />);
  ref.current.getNativeScrollRef = () => ({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_container, onSuccess) => onSuccess(0, fieldTop, 350, FIELD_HEIGHT),
  });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return ref.current.scrollTo;
}

test('scrolls a field that the keyboard covers into view, with a margin', () => {
  expect(showKeyboard(400)).toHaveBeenCalledWith({ y: 200 });
});

test('does not scroll for a field that stays visible', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled();
});
