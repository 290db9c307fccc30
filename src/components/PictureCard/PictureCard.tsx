import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { Picture } from '../Picture';

interface PictureCardProps {
  imageKey?: string;
  title: string;
  text: string;
  /** The next step. */
  children?: ReactNode;
}

/** A picture over a few words: what an empty list shows, and how a short page opens. */
export function PictureCard({ imageKey, title, text, children }: PictureCardProps): ReactNode {
  return (
    <Panel flush style={styles.card}>
      {imageKey !== undefined && (
        <Picture imageKey={imageKey} aspectRatio={2} style={styles.picture} />
      )}
      <View style={styles.words}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="note" color="secondary">
          {text}
        </AppText>
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  picture: { borderRadius: corners.md },
  words: { padding: space.sm, paddingTop: space.md, gap: space.sm },
});
