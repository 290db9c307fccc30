import { createSelector } from '@reduxjs/toolkit';
import type { IsoDate } from '../../lib/dates/dates';
import { dateWordsFor } from '../../lib/dates/dateWords';
import { datesIn } from '../../lib/dates/spans';
import { balanceOn } from '../../lib/leave/balance';
import { balanceFaceOf } from '../../lib/leave/balanceFace';
import { yearAfter } from '../../lib/leave/leaveYear';
import { countdownTo } from '../../lib/trips/tripFace';
import type { WidgetDay, WidgetTimeline } from '../../lib/widgets/widgetTimeline';
import type { RootState } from '../rootReducer';
import { selectEntitlement, selectSetupComplete } from './app';
import { conventionsOn, selectLeaveYear, selectLedger, selectToday, selectTrips } from './leave';
import { selectTripImageKey } from './places';

const selectTripsToCome = createSelector([selectTrips, selectToday], (trips, today) =>
  trips.filter(({ endDate }) => endDate >= today),
);

/** The ring and the postcard as they stand today or on any later date. */
const selectSummaryOn = createSelector(
  [selectLedger, selectTripsToCome, selectTripImageKey],
  (ledger, trips, imageKeyOf) =>
    (date: IsoDate): WidgetDay => {
      const trip = trips.find(({ endDate }) => endDate >= date);
      return {
        balance: balanceFaceOf(balanceOn(ledger.accountOn(date), date)),
        trip: trip && {
          id: trip.id,
          name: trip.name,
          dates: dateWordsFor(conventionsOn(ledger.profile, date).dateOrder).span(trip),
          countdown: countdownTo(trip, date),
          imageKey: imageKeyOf(trip),
        },
      };
    },
);

/** What Home shows. */
export const selectSummary = createSelector([selectSummaryOn, selectToday], (summaryOn, today) =>
  summaryOn(today),
);

/** What Home will show on each day to come, for the widgets to draw with the app closed. */
export function selectWidgetTimeline(state: RootState): WidgetTimeline {
  const unlocked = selectEntitlement(state).widgetsUnlocked;
  if (!unlocked || !selectSetupComplete(state)) {
    return { version: 1, unlocked, days: {} };
  }
  const summaryOn = selectSummaryOn(state);
  const { endDate } = yearAfter(selectLeaveYear(state));
  const dates = datesIn({ startDate: selectToday(state), endDate });
  return {
    version: 1,
    unlocked,
    days: Object.fromEntries(dates.map(date => [date, summaryOn(date)])),
  };
}
