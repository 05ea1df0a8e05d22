import type { GamePayload } from '@daylit/domain/model/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const OPTION_GAP = 6;

type QuestionGridProps = {
  questions: GamePayload['questions'];
  isSelectable?: boolean;
  renderOption: (text: string, questionIndex: number, optionIndex: number) => ReactNode;
};

/** Lays out the two options of a pair side by side, and longer lists of options in a column. */
export function QuestionGrid({ questions, isSelectable, renderOption }: QuestionGridProps) {
  return (
    <View style={styles.column}>
      {questions.map(({ options }, questionIndex) => {
        const isPair = options.length === 2;
        return (
          <View
            key={options.join()}
            role={isSelectable ? 'radiogroup' : undefined}
            style={isPair ? styles.pair : styles.column}
          >
            {options.map((text, optionIndex) => (
              <View key={text} style={isPair && styles.half}>
                {renderOption(text, questionIndex, optionIndex)}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: OPTION_GAP },
  pair: { minHeight: 52, flexDirection: 'row', gap: OPTION_GAP },
  half: { flex: 1 },
});
