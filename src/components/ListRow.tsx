import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type ListRowProps = RowContentProps & {
  value?: string;
  /** Without it the row is static. */
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not `danger`. */
  chevron?: boolean;
  disabled?: boolean;
};

export function ListRow({ value, onPress, chevron, disabled, ...contentProps }: ListRowProps) {
  const hasChevron = chevron ?? (onPress !== undefined && !contentProps.danger);
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <AppText
          variant="small"
          tone="secondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon name="chevron-right" size={13} tone="muted" />}
    </RowContent>
  );
  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
