import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, under an optional heading. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Panel flush style={styles.rows}>
        {children}
      </Panel>
    </>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xs },
  rows: { paddingVertical: space.sm },
});
