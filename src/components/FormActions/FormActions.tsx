import type { ReactNode } from 'react';
import { Inline } from '../Inline';
import { PillButton } from '../PillButton';

interface FormActionsProps {
  onSave(): void;
  onDelete?(): void;
}

/** The buttons pinned under a form. */
export function FormActions({ onSave, onDelete }: FormActionsProps): ReactNode {
  return (
    <Inline>
      {onDelete && <PillButton label="Delete" tone="error" onPress={onDelete} />}
      <PillButton label="Save" onPress={onSave} />
    </Inline>
  );
}
