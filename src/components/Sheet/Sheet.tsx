import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { timings } from '../../animations/timings';
import { useEased } from '../../animations/useEased';
import { useColors } from '../../theme/ThemeProvider';
import { corners, shadows, space } from '../../theme/tokens';
import { Overlay } from '../Overlay';
import { PageHeader } from '../PageHeader';
import { RoundButton } from '../RoundButton';
import { Surface } from '../Surface';
import { useAnnouncement } from '../useAnnouncement';

const RISE = 120;

interface SheetProps {
  title: string;
  caption?: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view when the rest has to scroll. */
  footer?: ReactNode;
}

/** A card that rises from the bottom edge, leaving what is above it usable. */
export function Sheet({ title, caption, onClose, children, footer }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const risen = useEased(1, timings.sheet);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - risen.get()) * RISE }] }));
  useAnnouncement(caption && `${title}, ${caption}`);
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.rim,
    paddingBottom: insets.bottom,
  };
  const close = <RoundButton icon="close" label="Close" tone="sunken" onPress={onClose} />;
  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, surface, rise]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PageHeader title={title} caption={caption} action={close} />
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** A sheet over a dimmed screen. A tap outside it, or Android's back button, closes it. */
export function ModalSheet(props: SheetProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <Surface fill="scrim" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={props.onClose} style={styles.outside} />
        <Sheet {...props} />
      </Surface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flexGrow: 1, minHeight: '12%' },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    ...shadows.high,
  },
  content: { padding: space.gutter, paddingBottom: space.md, gap: space.sm },
  footer: { paddingHorizontal: space.gutter, paddingBottom: space.md, gap: space.sm },
});
