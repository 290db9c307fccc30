import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, space, type Tone, tones } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Surface } from '../Surface';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  underlined?: boolean;
}

/** A small tinted pill that states one fact. */
export function Badge({ label, tone = 'accent', icon, underlined }: BadgeProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <Surface fill={fill} style={styles.badge}>
      {icon && <Icon name={icon} color={ink} size={12} />}
      <AppText
        variant="badge"
        color={ink}
        style={underlined && styles.underlined}
        maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: corners.pill,
  },
  underlined: { textDecorationLine: 'underline' },
});
