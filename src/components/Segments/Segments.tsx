import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, corners, sizes, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Surface } from '../Surface';
import { Touchable } from '../Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  fill?: ColorName;
}

/** One choice out of two or three, in a pill. */
export function Segments<Value extends string>(props: SegmentsProps<Value>): ReactNode {
  const { label, options, value, onChange, fill = 'card' } = props;
  return (
    <Surface role="radiogroup" aria-label={label} fill={fill} style={styles.track}>
      {(Object.keys(options) as Value[]).map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={`${label}: ${options[option]}`}
          aria-checked={option === value}
          fill={option === value ? 'accentTint' : 'clear'}
          onPress={() => onChange(option)}
          style={styles.segment}>
          <AppText
            variant="control"
            color={option === value ? 'accent' : 'secondary'}
            centred
            boxed>
            {options[option]}
          </AppText>
        </Touchable>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: space.xs, borderRadius: corners.pill },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
});
