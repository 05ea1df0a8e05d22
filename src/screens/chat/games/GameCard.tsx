import { GAME_NAMES } from '@daylit/domain/chat/games';
import type { GameMessage } from '@daylit/domain/model/messages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconDisc } from '../../../components/IconDisc';
import { Panel } from '../../../components/Panel';
import { Photo } from '../../../components/Photo';
import { colors, radii, spacing } from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { GameAnswerForm } from './GameAnswerForm';
import { GameOption } from './GameOption';
import { GameReveal } from './GameReveal';
import { describeGameStatus, GAME_DISPLAY, type GameViewer } from './gameText';
import { QuestionGrid } from './QuestionGrid';

type GameCardProps = {
  message: GameMessage;
  viewer: GameViewer;
  /** An answer after this time is new to the sender, so its reveal is animated. */
  previousReadAt: number;
};

export function GameCard({ message, viewer, previousReadAt }: GameCardProps) {
  const { id, game, payload, answeredAt } = message;
  const [isRevealUnseen] = useState(
    answeredAt === null || (viewer.isSender && answeredAt > previousReadAt),
  );
  const isAnswered = message.state === 'answered';
  const status = describeGameStatus(message, viewer);
  useAnnouncement(isAnswered && isRevealUnseen ? status : null);

  return (
    <Panel role="group" aria-label={GAME_NAMES[game]} style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={GAME_DISPLAY[game].icon} size={34} variant="primary" />
        <View style={styles.title}>
          <AppText variant="label">{GAME_NAMES[game]}</AppText>
          <AppText variant="caption" tone="secondary">
            {status}
          </AppText>
        </View>
      </View>
      {payload.photo && (
        <Photo
          image={{ id, kind: 'gamePhoto', thumbhash: payload.photo.thumbhash }}
          label="The photo behind the story"
          style={styles.photo}
        />
      )}
      {isAnswered && <GameReveal message={message} viewer={viewer} isAnimated={isRevealUnseen} />}
      {!isAnswered && !viewer.isSender && <GameAnswerForm message={message} />}
      {!isAnswered && viewer.isSender && (
        <QuestionGrid
          questions={payload.questions}
          renderOption={(text) => <GameOption text={text} />}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', gap: spacing.md, padding: spacing.md, backgroundColor: colors.sheet },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.photo },
});
