import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shrinks and dims a little while pressed. */
export function Touchable({ fill = 'clear', style, ...pressableProps }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { backgroundColor: colors[fill] },
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
