import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../config/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  value,
  error,
  hint,
  characterLimit,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(value).length;
  const hasFooter = Boolean(error || hint || characterLimit);
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" tone="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="small" tone="muted">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <AppText variant="small" tone={characterCount > characterLimit ? 'danger' : 'muted'}>
              {`${characterCount}/${characterLimit}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.selected, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: colors.dangerText },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
