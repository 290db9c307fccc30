import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { timings } from '../../animations/timings';
import { useEased } from '../../animations/useEased';
import { corners, shadows, space, tones } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Surface } from '../Surface';
import { useAnnouncement } from '../useAnnouncement';

interface ToastProps {
  text: string;
}

/** A passing message at the top of the screen. Taps go through it. */
export function Toast({ text }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const shown = useEased(1, timings.steady);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  useAnnouncement(text);
  return (
    <Animated.View style={[styles.place, { top: insets.top + space.md }, fade]}>
      <Surface fill={tones.inverse.fill} style={styles.toast}>
        <AppText role="status" variant="label" color={tones.inverse.ink} centred>
          {text}
        </AppText>
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: corners.sheet,
    ...shadows.high,
  },
});
