import { useCallback, useState } from 'react';
import type { IsoDate } from '../../lib/dates/dates';
import { oneDay } from '../../lib/dates/spans';
import type { TripIdea } from '../../lib/trips/newTrip';

interface Selection {
  idea?: TripIdea;
  /** Only the start has been tapped so far. */
  awaitsEnd?: boolean;
}

interface SelectionControls extends Selection {
  tapDay(date: IsoDate): void;
  select(idea: TripIdea | undefined): void;
}

function afterTap({ idea, awaitsEnd }: Selection, date: IsoDate): Selection {
  if (idea && awaitsEnd && date >= idea.startDate) {
    return { idea: { ...idea, endDate: date } };
  }
  // New dates keep the place, but not the name of a holiday that they may have left.
  return { idea: { ...oneDay(date), placeId: idea?.placeId }, awaitsEnd: true };
}

/** The dates being chosen on the Calendar: one tap for the start, another for the end. */
export function useSelection(): SelectionControls {
  const [selection, setSelection] = useState<Selection>({});
  const tapDay = useCallback((date: IsoDate) => setSelection(now => afterTap(now, date)), []);
  const select = useCallback((idea?: TripIdea) => setSelection({ idea }), []);
  return { ...selection, tapDay, select };
}
