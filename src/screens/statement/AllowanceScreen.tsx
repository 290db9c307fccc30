import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/store';
import type { RootScreenProps } from '../../navigation/routes';
import { selectLedger } from '../../store/selectors/leave';
import { allowanceChanged } from '../../store/slices/profile';
import { DaysForm } from './DaysForm';

export function AllowanceScreen({ route }: RootScreenProps<'Allowance'>): ReactNode {
  const { year, allowance } = useAppSelector(selectLedger).accountOn(route.params.date);
  return (
    <DaysForm
      title="Allowance"
      label="Days a year"
      help={`This holds for ${year.name} and every later year. For one year only, add an adjustment to its statement.`}
      days={allowance}
      actionFor={allowanceDays => allowanceChanged({ from: year.startDate, allowanceDays })}
    />
  );
}
