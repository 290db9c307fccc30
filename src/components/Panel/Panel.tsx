import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { corners, shadows, space } from '../../theme/tokens';
import { Surface } from '../Surface';

interface PanelProps extends ViewProps {
  /** For rows and pictures, which bring their own padding. */
  flush?: boolean;
}

/** The white rounded card. */
export function Panel({ flush, style, ...viewProps }: PanelProps): ReactNode {
  return (
    <Surface fill="card" style={[styles.panel, !flush && styles.padded, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corners.card, ...shadows.low },
  padded: { padding: space.lg, gap: space.md },
});
