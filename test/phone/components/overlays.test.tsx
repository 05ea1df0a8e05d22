import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../../../src/components/ConfirmProvider';
import { Sheet } from '../../../src/components/Sheet';
import { ToastProvider } from '../../../src/components/ToastProvider';
import { motion } from '../../../src/config/theme';
import { useConfirm } from '../../../src/hooks/useConfirm';
import { useToast } from '../../../src/hooks/useToast';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CONFIRM_OPTIONS = {
  title: 'Delete this photo?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
  destructive: true,
};

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToastProvider>
    </SafeAreaInsetsContext>
  );
}

function TestSheet({ visible = true, children }) {
  return (
    <Providers>
      <Sheet visible={visible} title="Photo" onClose={jest.fn()}>
        {children}
      </Sheet>
    </Providers>
  );
}

function startConfirmation(confirm) {
  let answer;
  act(() => {
    answer = confirm(CONFIRM_OPTIONS);
  });
  return answer;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('Sheet', () => {
  it('keeps its last content during the exit transition', () => {
    render(
      <TestSheet>
        <Text>Maya</Text>
      </TestSheet>,
    );
    screen.rerender(<TestSheet visible={false}>{null}</TestSheet>);

    expect(screen.queryByText('Maya', { includeHiddenElements: true })).not.toBeNull();
  });

  it('unmounts after the exit transition', () => {
    render(<TestSheet>{null}</TestSheet>);
    screen.rerender(<TestSheet visible={false}>{null}</TestSheet>);
    act(() => jest.advanceTimersByTime(motion.fadeMs));

    expect(screen.toJSON()).toBeNull();
  });
});

describe('useConfirm inside a sheet', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (name, expected) => {
    const { result } = renderHook(useConfirm, { wrapper: TestSheet });
    const answer = startConfirmation(result.current);
    fireEvent.press(screen.getByRole('button', { name }));

    await expect(answer).resolves.toBe(expected);
  });

  it('resolves a replaced request to false', async () => {
    const { result } = renderHook(useConfirm, { wrapper: TestSheet });
    const firstAnswer = startConfirmation(result.current);
    startConfirmation(result.current);

    await expect(firstAnswer).resolves.toBe(false);
  });

  it('hides the covered sheet from screen readers', () => {
    const { result } = renderHook(useConfirm, { wrapper: TestSheet });
    startConfirmation(result.current);

    expect(screen.getByRole('heading')).toHaveTextContent(CONFIRM_OPTIONS.title);
  });
});

describe('useToast', () => {
  it('draws the toast inside the open sheet', () => {
    const { result } = renderHook(useToast, { wrapper: TestSheet });
    act(() => result.current('Saved'));

    expect(within(screen.getByLabelText('Photo')).queryByText('Saved')).not.toBeNull();
  });

  it('announces the text to screen readers', () => {
    const { result } = renderHook(useToast, { wrapper: Providers });
    act(() => result.current('Saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('removes the toast after its display time', () => {
    const { result } = renderHook(useToast, { wrapper: Providers });
    act(() => result.current('Saved'));
    act(() => jest.advanceTimersByTime(motion.toastMs));
    act(() => jest.advanceTimersByTime(motion.fadeMs));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
