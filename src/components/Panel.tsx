import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../config/theme';

type PanelProps = ViewProps & {
  /** For a group of rows: separates the children with hairlines. */
  divided?: boolean;
};

export function Panel({ divided, style, children, ...viewProps }: PanelProps) {
  return (
    <View style={[styles.panel, divided && styles.divided, style]} {...viewProps}>
      {divided ? insertDividers(children) : children}
    </View>
  );
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View style={styles.divider} />}
        {child}
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  divided: { paddingVertical: spacing.xs },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.cardBorder },
});
