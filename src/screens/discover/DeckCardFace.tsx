import type { MemberCard } from '@daylit/domain/contract/cards';
import { SWIPE_KINDS, type SwipeKind } from '@daylit/domain/model/matching';
import { memo } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { CardPhotos } from './CardPhotos';
import { CardSummary } from './CardSummary';
import { SWIPE_LABELS } from './cardText';

const SCREEN_READER_ACTIONS = SWIPE_KINDS.map((kind) => ({
  name: kind,
  label: SWIPE_LABELS[kind],
}));

export interface CardHandlers {
  /** Returns false when the swipe was not made. */
  onSwipe: (card: MemberCard, kind: SwipeKind) => boolean;
  onOpenProfile: (card: MemberCard) => void;
  onOpenSafetyMenu: (card: MemberCard) => void;
}

type DeckCardFaceProps = CardHandlers & { card: MemberCard; hasControls: boolean };

export const DeckCardFace = memo(function DeckCardFace({
  card,
  hasControls,
  onSwipe,
  onOpenProfile,
  onOpenSafetyMenu,
}: DeckCardFaceProps) {
  function handleScreenReaderAction({ nativeEvent }: AccessibilityActionEvent) {
    const kind = SWIPE_KINDS.find((name) => name === nativeEvent.actionName);
    if (kind) onSwipe(card, kind);
  }

  return (
    <CardPhotos card={card} hasControls={hasControls}>
      <Touchable
        tabIndex={hasControls ? 0 : -1}
        accessibilityHint="Opens the profile"
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={handleScreenReaderAction}
        onPress={() => onOpenProfile(card)}
      >
        <CardSummary card={card} />
      </Touchable>
      {hasControls && (
        <IconButton
          icon="ellipsis"
          variant="photo"
          size={32}
          label={`Report or block ${card.name}`}
          onPress={() => onOpenSafetyMenu(card)}
          style={styles.menuButton}
        />
      )}
    </CardPhotos>
  );
});

const styles = StyleSheet.create({
  menuButton: { position: 'absolute', top: spacing.lg, right: 6 },
});
