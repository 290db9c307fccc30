import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Field, type Input } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { DateField } from '../../features/DateField';
import { useAppSelector } from '../../hooks/store';
import type { IsoDate } from '../../lib/dates/dates';
import { ALWAYS } from '../../lib/dates/history';
import { selectSelectableDates, selectToday } from '../../store/selectors/leave';

const REACHES = { date: 'From a date', always: 'Always' };

/** Asks from when a change applies. */
export function AppliesFrom({ value, onChange }: Input<IsoDate>): ReactNode {
  const today = useAppSelector(selectToday);
  const bounds = useAppSelector(selectSelectableDates);
  const isAlways = value === ALWAYS;
  return (
    <>
      <Field label="Applies">
        <Segments
          label="Applies"
          options={REACHES}
          value={isAlways ? 'always' : 'date'}
          onChange={reach => onChange(reach === 'always' ? ALWAYS : today)}
        />
      </Field>
      {!isAlways && (
        <DateField label="First day" bounds={bounds} value={value} onChange={onChange} />
      )}
      <AppText variant="note" color="secondary">
        {isAlways
          ? 'For correcting a mistake. Every trip is counted again, past ones too.'
          : 'Days before this date keep their cost.'}
      </AppText>
    </>
  );
}
