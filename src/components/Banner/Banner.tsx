import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, sizes, space, type Tone, tones } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Stretch } from '../Inline';
import { Surface } from '../Surface';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** For the outcome of something that the user just did. */
  announced?: boolean;
  onPress?(): void;
}

/** One tinted line of news, with a chevron if it leads somewhere. */
export function Banner({
  icon,
  text,
  tone = 'holiday',
  announced,
  onPress,
}: BannerProps): ReactNode {
  useAnnouncement(announced ? text : undefined);
  const { fill, ink } = tones[tone];
  const content = (
    <>
      <Icon name={icon} color={ink} />
      <Stretch>
        <AppText variant="label" color={ink}>
          {text}
        </AppText>
      </Stretch>
    </>
  );
  if (!onPress) {
    return (
      <Surface fill={fill} style={styles.banner}>
        {content}
      </Surface>
    );
  }
  return (
    <Touchable aria-label={text} fill={fill} onPress={onPress} style={styles.banner}>
      {content}
      <Icon name="chevron-right" color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corners.card,
  },
});
