import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stretch } from '../../components/Inline';
import { Surface } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { corners, space } from '../../theme/tokens';

export function PlanYearLink({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Touchable aria-label="Plan my year" fill="solid" onPress={onPress} style={styles.card}>
      <Stretch>
        <AppText variant="heading" color="onSolid">
          Plan my year
        </AppText>
        <AppText variant="caption" color="onSolid">
          the most time off for your days
        </AppText>
      </Stretch>
      <Surface fill="onSolid" style={styles.arrow}>
        <Icon name="arrow-right" color="solid" />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: corners.card,
  },
  arrow: { padding: 10, borderRadius: corners.pill },
});
