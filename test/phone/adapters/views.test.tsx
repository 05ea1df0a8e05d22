import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { gradients } from '../../../src/config/theme';
import { BlurView } from '../../../src/phone/BlurView';
import { GradientView } from '../../../src/phone/GradientView';

test.each([
  ['horizontal', { x: 1, y: 0 }],
  ['vertical', { x: 0, y: 1 }],
])('a %s gradient runs from the origin to %j', (direction, end) => {
  render(<GradientView colors={gradients.accent} direction={direction} />);
  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    start: { x: 0, y: 0 },
    end,
  });
});

test('padding does not reach the native gradient', () => {
  render(<GradientView colors={gradients.accent} direction="vertical" style={{ padding: 16 }} />);
  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toBe(StyleSheet.absoluteFill);
});

test("a blur accepts a radius above Android's limit of 25", () => {
  render(<BlurView radius={40} />);
  expect(screen.root).toHaveProp('blurAmount', 40);
});
