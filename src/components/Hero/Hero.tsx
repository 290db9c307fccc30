import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, space } from '../../theme/tokens';
import { Inline } from '../Inline';
import { Picture } from '../Picture';
import { RoundButton } from '../RoundButton';

interface HeroProps {
  imageKey: string;
  aspectRatio: number;
  onBack(): void;
  action?: ReactNode;
}

/** The framed picture that opens a detail page, with round buttons on it. */
export function Hero({ imageKey, aspectRatio, onBack, action }: HeroProps): ReactNode {
  return (
    <Picture imageKey={imageKey} aspectRatio={aspectRatio} style={styles.frame}>
      <Inline spread style={styles.buttons}>
        <RoundButton icon="arrow-left" label="Back" onPress={onBack} />
        {action}
      </Inline>
    </Picture>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corners.sheet },
  buttons: { padding: space.md },
});
