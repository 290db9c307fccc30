import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

interface InlineProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

/** Lays its children out side by side. */
export function Inline({
  gap = space.sm,
  wrap,
  spread,
  style,
  ...viewProps
}: InlineProps): ReactNode {
  return (
    <View
      style={[styles.inline, { gap }, wrap && styles.wrap, spread && styles.spread, style]}
      {...viewProps}
    />
  );
}

/** The child of an `Inline` that takes the room left over. */
export function Stretch({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stretch}>{children}</View>;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  stretch: { flex: 1, minWidth: 0, gap: 2 },
});
