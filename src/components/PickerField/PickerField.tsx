import { type ReactNode, useState } from 'react';
import { SelectField } from '../SelectField';
import { Picker, type PickerProps } from './Picker';

export type { PickerOption } from './Picker';

interface PickerFieldProps<Value> extends Omit<PickerProps<Value>, 'onClose'> {
  /** The current choice, or a prompt to make one. */
  text: string;
  error?: string;
}

/** A field whose value is chosen from a long list with a search. */
export function PickerField<Value>({ text, error, ...picker }: PickerFieldProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SelectField label={picker.label} text={text} error={error} onPress={() => setOpen(true)} />
      {isOpen && <Picker {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
