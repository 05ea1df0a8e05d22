import { THIS_OR_THAT_PAIRS, type ThisOrThatPair } from '@daylit/domain/catalog/thisOrThatPairs';
import { GAME_LIMITS } from '@daylit/domain/limits/chat';
import { difference, sample, sampleSize } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../config/theme';
import { useGameValidation } from '../../../hooks/chat/useGameValidation';
import { GameComposerLayout } from './GameComposerLayout';
import { SelectableOption } from './GameOption';
import { QuestionGrid } from './QuestionGrid';

interface PairPick {
  pair: ThisOrThatPair;
  optionIndex?: number;
}

type ThisOrThatComposerProps = { matchId: string; peerName: string };

export function ThisOrThatComposer({ matchId, peerName }: ThisOrThatComposerProps) {
  const [picks, setPicks] = useState<PairPick[]>(() =>
    sampleSize(THIS_OR_THAT_PAIRS, GAME_LIMITS.thisOrThatPairCount).map((pair) => ({ pair })),
  );
  const { firstError, submitValues } = useGameValidation({
    game: 'thisOrThat',
    picks: picks.map(({ pair, optionIndex }) => ({ pairId: pair.id, optionIndex })),
  });

  function replacePick(pickIndex: number, replacement: PairPick) {
    setPicks(picks.map((pick, index) => (index === pickIndex ? replacement : pick)));
  }

  function swapPair(pickIndex: number) {
    const shownPairs = picks.map((pick) => pick.pair);
    replacePick(pickIndex, { pair: sample(difference(THIS_OR_THAT_PAIRS, shownPairs)) });
  }

  return (
    <GameComposerLayout
      matchId={matchId}
      game="thisOrThat"
      instructions={`Pick one from each pair, and swap any pair you don’t fancy. Your picks stay hidden until ${peerName} has made theirs.`}
      hasInput={picks.some((pick) => pick.optionIndex !== undefined)}
      error={firstError}
      onSubmit={submitValues}
    >
      {picks.map(({ pair, optionIndex: selectedIndex }, pickIndex) => (
        <View key={pickIndex} style={styles.row}>
          <View style={styles.pair}>
            <QuestionGrid
              isSelectable
              questions={[{ options: [...pair.options] }]}
              renderOption={(text, _questionIndex, optionIndex) => (
                <SelectableOption
                  text={text}
                  isSelected={optionIndex === selectedIndex}
                  onSelect={() => replacePick(pickIndex, { pair, optionIndex })}
                />
              )}
            />
          </View>
          <IconButton
            icon="shuffle"
            variant="plain"
            tone="secondary"
            label={`Swap ${pair.options.join(' or ')} for another pair`}
            onPress={() => swapPair(pickIndex)}
          />
        </View>
      ))}
    </GameComposerLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.sm },
  pair: { flex: 1 },
});
