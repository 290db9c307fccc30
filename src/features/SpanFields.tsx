import type { ReactNode } from 'react';
import type { Input } from '../components/Field';
import { Problem } from '../components/Problem';
import { Inline, Stretch } from '../components/Inline';
import { useAppSelector } from '../hooks/store';
import { addDays, daysBetween, type IsoDate } from '../lib/dates/dates';
import { nearestIn } from '../lib/dates/spans';
import { selectSelectableDates } from '../store/selectors/leave';
import { DateField } from './DateField';

interface SpanFieldsProps {
  start: Input<IsoDate>;
  end: Input<IsoDate>;
}

/** From and To, side by side. Moving the start past the end moves the whole span. */
export function SpanFields({ start, end }: SpanFieldsProps): ReactNode {
  const bounds = useAppSelector(selectSelectableDates);

  function moveStart(date: IsoDate): void {
    start.onChange(date);
    if (date > end.value) {
      const nights = Math.max(daysBetween(start.value, end.value), 0);
      end.onChange(nearestIn(bounds, addDays(date, nights)));
    }
  }

  return (
    <>
      <Inline>
        <Stretch>
          <DateField label="From" bounds={bounds} value={start.value} onChange={moveStart} />
        </Stretch>
        <Stretch>
          <DateField label="To" bounds={bounds} value={end.value} onChange={end.onChange} />
        </Stretch>
      </Inline>
      {end.error !== undefined && <Problem>{end.error}</Problem>}
    </>
  );
}
