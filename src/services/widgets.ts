import type { WidgetTimeline } from '../lib/widgets/widgetTimeline';

export interface Widgets {
  /** Writes the timeline and its pictures where the widgets read them, and redraws the widgets. */
  publish(timeline: WidgetTimeline): Promise<void>;
}
