import type { ReactNode } from 'react';
import type { Input } from '../../components/Field';
import { type IsoDate, yearOf } from '../../lib/dates/dates';
import { calendarYear } from '../../lib/dates/spans';
import { DateField } from '../DateField';

export function YearStartField(input: Input<IsoDate>): ReactNode {
  const bounds = calendarYear(yearOf(input.value));
  return <DateField label="Leave year starts" bounds={bounds} withoutYear {...input} />;
}
