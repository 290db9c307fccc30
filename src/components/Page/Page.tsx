import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../theme/tokens';
import { Surface } from '../Surface';

interface PageProps {
  /** Stays above whatever scrolls. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's frame, clear of the status bar, the home bar and the keyboard. */
export function Page({ header, footer, children }: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar, so the footer needs no room for that above it.
  const keyboardOffset = useSafeAreaFrame().y - (footer ? insets.bottom : 0);
  const footerPadding = { paddingBottom: insets.bottom + space.md };
  return (
    <Surface fill="page" style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={[styles.fill, { paddingTop: insets.top }]}>
        {header && <View style={styles.header}>{header}</View>}
        <View style={styles.fill}>{children}</View>
        {footer && (
          <Surface fill="card" style={[styles.footer, footerPadding]}>
            {footer}
          </Surface>
        )}
      </KeyboardAvoidingView>
    </Surface>
  );
}

/** Padding for scrolling content, so that its end clears the floating tabs and the home bar. */
export function usePagePadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabs = isInTabs ? sizes.tabBar + space.md : 0;
  return { paddingHorizontal: space.gutter, paddingBottom: insets.bottom + tabs + space.lg };
}

/** A page of cards that scrolls. */
export function ScrollPage({ header, footer, children }: PageProps): ReactNode {
  const padding = usePagePadding();
  return (
    <Page header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.cards, padding, !header && styles.headless]}>
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.md },
  cards: { gap: space.cardGap },
  headless: { paddingTop: space.md },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.sm },
});
