import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corners, shadows, space } from '../../theme/tokens';
import type { Input } from '../Field';
import { Icon, type IconName } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Surface } from '../Surface';
import { BareInput } from '../TextField';

interface SearchFieldProps extends Input<string> {
  label: string;
  placeholder?: string;
  icon?: IconName;
  onSubmit?(): void;
}

/** A pill to type a search into, with a button that clears it. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { label, placeholder = label, icon = 'magnify', value, onChange, onSubmit } = props;
  return (
    <Surface fill="card" style={styles.pill}>
      <Icon name={icon} color="secondary" />
      <BareInput
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <RoundButton icon="close" label="Clear" tone="plain" onPress={() => onChange('')} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: corners.pill,
    ...shadows.low,
  },
});
