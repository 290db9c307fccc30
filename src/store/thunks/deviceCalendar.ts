import { spanOf } from '../../lib/dates/spans';
import type { Trip } from '../../lib/records/trip';
import type { AllDayEvent } from '../../services/deviceCalendar';
import { noticeShown } from '../slices/runtime';
import { calendarEventLinked } from '../slices/trips';
import type { AppThunk } from '../types';
import { commit } from './commit';

export function eventFor(trip: Trip): AllDayEvent {
  return { title: trip.name, ...spanOf(trip) };
}

/** Updates the trip's event if it still has one, and adds one otherwise. */
export function writeCalendarEvent(trip: Trip): AppThunk<Promise<'done' | 'denied' | 'failed'>> {
  return async (dispatch, _, { services: { deviceCalendar } }) => {
    try {
      if (!(await deviceCalendar.requestAccess())) {
        return 'denied';
      }
      const event = eventFor(trip);
      if (trip.calendarEventId && (await deviceCalendar.update(trip.calendarEventId, event))) {
        dispatch(noticeShown('Calendar event updated'));
      } else {
        const link = calendarEventLinked({
          tripId: trip.id,
          eventId: await deviceCalendar.add(event),
        });
        await dispatch(commit([link], 'Added to your calendar'));
      }
      return 'done';
    } catch {
      dispatch(noticeShown('Couldn’t write to your calendar'));
      return 'failed';
    }
  };
}

export function removeCalendarEvent(eventId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    await services.deviceCalendar
      .remove(eventId)
      .catch(() => dispatch(noticeShown('Couldn’t remove the event from your calendar')));
  };
}
