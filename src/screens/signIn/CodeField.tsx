import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing, typography } from '../../config/theme';

const { codeLength } = SIGN_IN_LIMITS;

type CodeFieldProps = {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** One transparent input covers the digit boxes, so paste, autofill and screen readers work. */
export function CodeField({ code, isInvalid, onChangeText, onSubmit }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(codeLength).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
            ]}
          >
            <AppText maxFontSizeMultiplier={1.4} style={typography.title}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${codeLength}-digit code`}
        value={code}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.photo,
    backgroundColor: colors.input,
  },
  invalidBox: { borderColor: colors.dangerText },
  activeBox: { borderColor: colors.selected },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
});
