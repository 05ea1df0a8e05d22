import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing, typography } from '../../config/theme';

const MAX_HEIGHT = 136;

type MessageInputProps = {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  ref: Ref<TextInput>;
};

/**
 * The text behind the input gives the field its height: `label` as a placeholder that stays on one
 * line, or a transparent copy of `text`, which also resizes the field when a prompt fills it.
 */
export function MessageInput({ label, text, onChangeText, ref }: MessageInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = text === '';
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <AppText
        aria-hidden
        tone="muted"
        numberOfLines={isEmpty ? 1 : undefined}
        style={[styles.text, !isEmpty && styles.transparent]}
      >
        {/* The trailing space gives an empty last line its height. */}
        {isEmpty ? label : `${text} `}
      </AppText>
      <TextInput
        ref={ref}
        multiline
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        selectionColor={colors.accent}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
  focused: { borderColor: colors.controlBorder },
  text: { paddingTop: spacing.md, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  transparent: { opacity: 0 },
  input: {
    ...typography.body,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
