import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useColors } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control around an icon carries the label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
