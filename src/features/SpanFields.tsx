import type { ReactNode } from 'react';
import { type Input, Problem } from '../components/Field';
import { Inline, Stretch } from '../components/Inline';
import { useAppSelector } from '../hooks/store';
import type { IsoDate } from '../lib/dates/dates';
import { selectSelectableDates } from '../store/selectors/leave';
import { DateField } from './DateField';

interface SpanFieldsProps {
  start: Input<IsoDate>;
  end: Input<IsoDate>;
}

/** From and To, side by side. The end follows a start that is moved past it. */
export function SpanFields({ start, end }: SpanFieldsProps): ReactNode {
  const bounds = useAppSelector(selectSelectableDates);

  function moveStart(date: IsoDate): void {
    start.onChange(date);
    if (date > end.value) {
      end.onChange(date);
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
