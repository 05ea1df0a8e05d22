import type { GameMessage } from '@daylit/domain/model/messages';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { colors, motion, radii } from '../../../config/theme';
import { usePorts } from '../../../hooks/usePorts';
import { GameOption } from './GameOption';
import { getOptionResult, type GameViewer } from './gameText';
import { QuestionGrid } from './QuestionGrid';

const ROW_DELAY_MS = 220;

type GameRevealProps = {
  message: GameMessage;
  viewer: GameViewer;
  isAnimated: boolean;
};

/** Turns the results over one row at a time. */
export function GameReveal({ message, viewer, isAnimated }: GameRevealProps) {
  const { haptics } = usePorts();
  useEffect(() => {
    if (isAnimated) haptics.playSuccess();
  }, [haptics, isAnimated]);

  return (
    <QuestionGrid
      questions={message.payload.questions}
      renderOption={(text, questionIndex, optionIndex) => {
        const result = getOptionResult(message, viewer, questionIndex, optionIndex);
        const option = <GameOption text={text} {...result} />;
        const rowIndex = message.game === 'thisOrThat' ? questionIndex : optionIndex;
        return isAnimated ? <FlipIn delayMs={rowIndex * ROW_DELAY_MS}>{option}</FlipIn> : option;
      }}
    />
  );
}

function FlipIn({ delayMs, children }: { delayMs: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  const flipStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleY: progress.get() }],
  }));
  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, motion.spring)));
  }, [delayMs, progress]);

  return (
    <View style={[styles.face, styles.back]}>
      <Animated.View style={[styles.face, styles.front, flipStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, borderRadius: radii.photo },
  back: { backgroundColor: colors.accentTint },
  front: { backgroundColor: colors.sheet },
});
