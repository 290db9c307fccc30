import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { pictureFor } from '../../data/pictures';

interface PictureProps {
  imageKey: string;
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A bundled postcard, cropped about its centre. */
export function Picture({ imageKey, aspectRatio, style, children }: PictureProps): ReactNode {
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      <Image
        source={pictureFor(imageKey)}
        recyclingKey={imageKey}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden' },
});
