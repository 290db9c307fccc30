import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { weekOffset } from '../../components/MonthGrid';
import { usePagePadding } from '../../components/Page';
import { useAppSelector } from '../../hooks/store';
import { addDays, type IsoDate, type IsoMonth, monthOf, monthsIn } from '../../lib/dates/dates';
import { holds, nearestIn, overlaps, wholeMonth } from '../../lib/dates/spans';
import { entryDateIn, type LeaveYear } from '../../lib/leave/leaveYear';
import { MAX_SPAN_DAYS } from '../../lib/records/fields';
import type { TripIdea } from '../../lib/trips/newTrip';
import { selectConventions, selectSelectableDates, selectToday } from '../../store/selectors/leave';
import { MonthCard, monthCardHeight } from './MonthCard';

interface MonthsViewProps {
  year: LeaveYear;
  /** The list scrolls to its date whenever this is a new object. */
  focus: { date?: IsoDate };
  idea?: TripIdea;
  onTapDay(date: IsoDate): void;
}

/** The selection as one month sees it, so that moving its far end does not redraw that month. */
function selectionSeenFrom(month: IsoMonth, idea?: TripIdea): { from?: IsoDate; to?: IsoDate } {
  const span = wholeMonth(month);
  if (!idea || !overlaps(idea, span)) {
    return {};
  }
  return {
    from: holds(span, idea.startDate) ? idea.startDate : addDays(span.startDate, -1),
    to: holds(span, idea.endDate) ? idea.endDate : addDays(span.endDate, 1),
  };
}

/** The year's months in a scrolling list. It runs on a little, for trips that cross the year's end. */
export function MonthsView({ year, focus, idea, onTapDay }: MonthsViewProps): ReactNode {
  const today = useAppSelector(selectToday);
  const bounds = useAppSelector(selectSelectableDates);
  const { firstWeekday } = useAppSelector(selectConventions);
  const padding = usePagePadding();
  const list = useRef<FlatList<IsoMonth>>(null);

  const months = useMemo(
    () =>
      monthsIn({ ...year, endDate: nearestIn(bounds, addDays(year.endDate, MAX_SPAN_DAYS - 1)) }),
    [year, bounds],
  );
  const heights = months.map(month => monthCardHeight(month, firstWeekday));
  const topOf = (index: number): number =>
    heights.slice(0, index).reduce((sum, height) => sum + height, 0);

  const isFocusListed = focus.date !== undefined && overlaps(year, wholeMonth(monthOf(focus.date)));
  const focusDate = (isFocusListed && focus.date) || entryDateIn(year, today);
  const focusIndex = months.indexOf(monthOf(focusDate));

  // Under the cost sheet only a few weeks show, so the selection's own week comes into view.
  const offset = topOf(focusIndex) + (idea ? weekOffset(focusDate, firstWeekday) : 0);
  const [firstOffset] = useState({ x: 0, y: offset });
  const scrollToFocus = useEffectEvent(() => {
    list.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => {
    const frame = requestAnimationFrame(() => scrollToFocus());
    return () => cancelAnimationFrame(frame);
  }, [focus]);

  return (
    <FlatList
      ref={list}
      data={months}
      keyExtractor={month => month}
      getItemLayout={(_, index) => ({ index, length: heights[index], offset: topOf(index) })}
      initialScrollIndex={focusIndex}
      contentOffset={firstOffset}
      initialNumToRender={2}
      windowSize={3}
      contentContainerStyle={padding}
      renderItem={({ item }) => (
        <MonthCard month={item} {...selectionSeenFrom(item, idea)} onTapDay={onTapDay} />
      )}
    />
  );
}
