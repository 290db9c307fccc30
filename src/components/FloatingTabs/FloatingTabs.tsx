import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { timings } from '../../animations/timings';
import { useEased } from '../../animations/useEased';
import { useColors } from '../../theme/ThemeProvider';
import { corners, shadows, sizes, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Surface } from '../Surface';
import { Touchable } from '../Touchable';

/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress(): void;
}

/** The pill of tabs that floats over the page. The active one widens to show its label. */
export function FloatingTabs({ tabs }: { tabs: TabProps[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.place, { bottom: insets.bottom + space.md }]}>
      <Surface role="tablist" fill="card" style={[styles.bar, { borderColor: colors.rim }]}>
        {tabs.map(tab => (
          <Tab key={tab.label} {...tab} />
        ))}
      </Surface>
    </View>
  );
}

function Tab({ label, icon, isActive, onPress }: TabProps): ReactNode {
  const growth = useEased(isActive ? 12 : 0, timings.quick);
  const width = useAnimatedStyle(() => ({ flexGrow: 1 + growth.get() }));
  return (
    <Animated.View style={[styles.slot, isActive && styles.activeSlot, width]}>
      <Touchable
        role={TAB_ROLE}
        aria-label={label}
        aria-selected={isActive}
        fill={isActive ? 'solid' : 'clear'}
        onPress={onPress}
        style={styles.tab}>
        <Icon name={icon} color={isActive ? 'onSolid' : 'secondary'} />
        {isActive && (
          <AppText variant="control" color="onSolid" allowFontScaling={false} numberOfLines={1}>
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 328,
    height: sizes.tabBar,
    padding: 6,
    borderWidth: 1,
    borderRadius: corners.pill,
    ...shadows.high,
  },
  slot: { flexBasis: sizes.target },
  activeSlot: { minWidth: 106 },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: corners.pill,
  },
});
