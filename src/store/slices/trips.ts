import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { sortBy, upsert, withoutId } from '../../lib/collections';
import type { Trip } from '../../lib/records/trip';
import { backupRestored } from './backupRestored';

/** A calendar event belongs to this phone, so only `calendarEventLinked` changes its id. */
function keepingEvent(trip: Trip, trips: Trip[]): Trip {
  return { ...trip, calendarEventId: trips.find(({ id }) => id === trip.id)?.calendarEventId };
}

export const tripsSlice = createSlice({
  name: 'trips',
  initialState: [] as Trip[],
  reducers: {
    tripSaved(draft, { payload }: PayloadAction<Trip>) {
      const trips = current(draft);
      return sortBy(upsert(trips, keepingEvent(payload, trips)), trip => trip.startDate);
    },
    tripDeleted: (draft, { payload }: PayloadAction<string>) => withoutId(current(draft), payload),
    calendarEventLinked(trips, { payload }: PayloadAction<{ tripId: string; eventId?: string }>) {
      const trip = trips.find(({ id }) => id === payload.tripId);
      if (trip) {
        trip.calendarEventId = payload.eventId;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(backupRestored, (draft, { payload }) =>
      payload.trips.map(trip => keepingEvent(trip, current(draft))),
    ),
});

export const { tripSaved, tripDeleted, calendarEventLinked } = tripsSlice.actions;
