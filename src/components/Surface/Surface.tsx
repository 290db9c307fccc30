import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

interface SurfaceProps extends ViewProps {
  fill: ColorName;
}

/** A view filled with one of the theme's colours. */
export function Surface({ fill, style, ...viewProps }: SurfaceProps): ReactNode {
  const colors = useColors();
  return <View style={[{ backgroundColor: colors[fill] }, style]} {...viewProps} />;
}
