import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Stretch } from '../Inline';
import { IconTile } from '../Tile';
import { Touchable, type TouchableProps } from '../Touchable';

type Spoken = 'aria-label' | 'aria-selected' | 'accessibilityActions' | 'onAccessibilityAction';

interface RowProps extends Pick<TouchableProps, Spoken> {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Leads the row in place of an icon. */
  tile?: ReactNode;
  /** What a screen reader says for the tile and badge of a row that can be tapped. */
  spokenPrefix?: string;
  /** Sits under the caption. */
  badge?: ReactNode;
  /** A row that can be tapped ends in a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A tile, a name, a caption and a trailing mark. */
export function Row(props: RowProps): ReactNode {
  const { title, caption, icon, tile, spokenPrefix, badge, trailing, onPress, ...spoken } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : tile}
      <Stretch>
        <AppText variant="label">{title}</AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        {badge && <View style={styles.badge}>{badge}</View>}
      </Stretch>
      {trailing ?? (onPress && <Icon name="chevron-right" color="secondary" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[spokenPrefix, title, caption].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...spoken}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  badge: { alignSelf: 'flex-start', marginTop: 2 },
});
