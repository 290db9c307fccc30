import type { DateSpan } from '../lib/dates/dates';

export interface AllDayEvent extends DateSpan {
  title: string;
}

/** The phone's own calendar. Its calls reject when the calendar can't be read or written. */
export interface DeviceCalendar {
  /** Prompts the first time. Resolves whether the app may read and write events. */
  requestAccess(): Promise<boolean>;
  /** Resolves the new event's id. */
  add(event: AllDayEvent): Promise<string>;
  /** Resolves false, and writes nothing, when the event no longer exists. */
  update(eventId: string, event: AllDayEvent): Promise<boolean>;
  /** An event that no longer exists counts as removed. */
  remove(eventId: string): Promise<void>;
}
