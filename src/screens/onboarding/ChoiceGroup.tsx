import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { spacing } from '../../config/theme';

type ChoiceGroupProps = {
  role: 'radiogroup' | 'group';
  label: string;
  error: string | undefined;
  children: ReactNode;
};

export function ChoiceGroup({ role, label, error, children }: ChoiceGroupProps) {
  return (
    <>
      <View role={role} aria-label={label} style={styles.group}>
        {children}
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
