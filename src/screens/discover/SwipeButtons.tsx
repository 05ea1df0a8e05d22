import type { SwipeKind } from '@daylit/domain/model/matching';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { colors, radii, spacing } from '../../config/theme';
import { useRemainingSwipeCount } from '../../hooks/discover/useRemainingSwipeCount';
import { SWIPE_LABELS } from './cardText';

const MAIN_BUTTON_SIZE = 62;
const SUPER_BUTTON_SIZE = 48;

type SwipeButtonsProps = { onSwipe: (kind: SwipeKind) => void; disabled?: boolean };

/** Pass, super like and like, as siblings for the caller's row. */
export function SwipeButtons({ onSwipe, disabled }: SwipeButtonsProps) {
  const superLikeCount = useRemainingSwipeCount('super');

  function bindKind(kind: SwipeKind) {
    return { label: SWIPE_LABELS[kind], onPress: () => onSwipe(kind), disabled };
  }

  return (
    <>
      <IconButton icon="xmark" size={MAIN_BUTTON_SIZE} {...bindKind('pass')} />
      <View>
        <IconButton icon="star" tone="superLike" size={SUPER_BUTTON_SIZE} {...bindKind('super')} />
        {superLikeCount !== null && superLikeCount > 0 && !disabled && (
          <View
            accessible
            role="img"
            aria-label={`Super likes left: ${superLikeCount}`}
            style={styles.count}
          >
            <AppText variant="captionStrong" tone="onLight" allowFontScaling={false}>
              {superLikeCount}
            </AppText>
          </View>
        )}
      </View>
      <IconButton icon="heart" variant="primary" size={MAIN_BUTTON_SIZE} {...bindKind('like')} />
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: spacing.xl,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.pill,
    backgroundColor: colors.superLike,
    pointerEvents: 'none',
  },
});
