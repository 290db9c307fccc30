import { Image } from 'react-native';
import { WidgetStorage } from '../../../modules/widget-storage';
import { pictureFor } from '../../data/pictures';
import type { WidgetTimeline } from '../../lib/widgets/widgetTimeline';
import type { Widgets } from '../widgets';

function pictureSources(timeline: WidgetTimeline): Record<string, string> {
  const sources: Record<string, string> = {};
  for (const { trip } of Object.values(timeline.days)) {
    if (trip) {
      sources[trip.imageKey] ??= Image.resolveAssetSource(pictureFor(trip.imageKey)).uri;
    }
  }
  return sources;
}

export const widgets: Widgets = {
  async publish(timeline) {
    await WidgetStorage.publish(JSON.stringify(timeline), pictureSources(timeline));
  },
};
