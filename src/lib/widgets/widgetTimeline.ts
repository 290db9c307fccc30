import type { IsoDate } from '../dates/dates';
import type { BalanceFace } from '../leave/balanceFace';
import type { TripFace } from '../trips/tripFace';

export interface WidgetDay {
  balance: BalanceFace;
  /** Missing when no trip is planned. */
  trip?: TripFace;
}

/** What Swift and Kotlin read. They pick today's entry and draw it. */
export interface WidgetTimeline {
  version: 1;
  unlocked: boolean;
  /** From yesterday to the end of the next leave year. Empty while the widgets are locked. */
  days: Record<IsoDate, WidgetDay>;
}
