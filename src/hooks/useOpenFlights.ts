import { useServices } from '../context/ServicesContext';
import type { DateSpan } from '../lib/dates/dates';
import { flightSearchUrl } from '../lib/places/flightSearchUrl';
import type { PlaceSummary } from '../lib/places/place';
import { selectHomeCity } from '../store/selectors/places';
import { noticeShown } from '../store/slices/runtime';
import { useAppStore } from './store';

/** Opens the browser on a search for flights from the home airport. */
export function useOpenFlights(): (place: PlaceSummary, dates?: DateSpan) => void {
  const store = useAppStore();
  const { links } = useServices();
  return (place, dates) => {
    const home = selectHomeCity(store.getState());
    links
      .openInBrowser(flightSearchUrl(home.airport, place.airport, dates))
      .catch(() => store.dispatch(noticeShown('Couldn’t open the browser')));
  };
}
