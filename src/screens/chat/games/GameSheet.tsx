import { GAME_NAMES } from '@daylit/domain/chat/games';
import { GAME_LIMITS } from '@daylit/domain/limits/chat';
import type { Match } from '@daylit/domain/model/matching';
import { GAME_TYPES, type GameType } from '@daylit/domain/model/messages';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { useGameCosts } from '../../../hooks/chat/useGameCosts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { describeCreditCount, GAME_DISPLAY } from './gameText';

type GameSheetProps = {
  visible: boolean;
  onClose: () => void;
  match: Match;
  peerName: string;
};

export function GameSheet({ visible, onClose, match, peerName }: GameSheetProps) {
  const navigation = useRootNavigation();
  const { getCost, creditCount } = useGameCosts(match.id, match.startedGames);
  const isFreeWithBadge = GAME_TYPES.every((game) => getCost(game) === 'freeWithBadge');

  function openComposer(game: GameType) {
    onClose();
    navigation.navigate('GameComposer', { matchId: match.id, game, peerName });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Play a game"
      footer={<Button label="Cancel" variant="secondary" size="medium" onPress={onClose} />}
    >
      <Panel divided>
        {GAME_TYPES.map((game) => {
          const costsCredit = getCost(game) === 'credit';
          return (
            <ListRow
              key={game}
              title={GAME_NAMES[game]}
              subtitle={GAME_DISPLAY[game].summary}
              left={<IconDisc icon={GAME_DISPLAY[game].icon} variant="primary" />}
              right={
                <AppText variant="label" tone={costsCredit ? 'gold' : 'success'}>
                  {costsCredit ? '1 credit' : 'Free'}
                </AppText>
              }
              chevron={false}
              onPress={() => openComposer(game)}
            />
          );
        })}
      </Panel>
      <AppText variant="small" tone="secondary">
        {isFreeWithBadge
          ? 'Every game is free for you, thanks to your earned badges.'
          : `Each game is free once in every chat, and always with an earned badge at level ${GAME_LIMITS.freeGamesBadgeLevel}. You have ${describeCreditCount(creditCount)}.`}
      </AppText>
    </Sheet>
  );
}
