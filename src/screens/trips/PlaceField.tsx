import type { ReactNode } from 'react';
import { PickerField, type PickerOption } from '../../components/PickerField';
import { countryName } from '../../data/countries';
import { searchPlaces } from '../../data/searchPlaces';
import { useAppStore } from '../../hooks/store';
import { type IsoDate, monthNumberOf } from '../../lib/dates/dates';
import type { Listing } from '../../lib/places/listings';
import type { PlaceSummary } from '../../lib/places/place';
import { selectListingsFor, selectPlaceSummary } from '../../store/selectors/places';

type PlaceOption = PickerOption<string | undefined>;

const NO_PLACE: PlaceOption = { value: undefined, title: 'No place' };

interface PlaceFieldProps {
  place?: PlaceSummary;
  /** Places at their best in this date's month are listed first. */
  date: IsoDate;
  onChange(place?: PlaceSummary): void;
}

function optionFor({ place: { id, name, countryCode, imageKey } }: Listing): PlaceOption {
  return { value: id, title: name, caption: countryName(countryCode), imageKey };
}

export function PlaceField({ place, date, onChange }: PlaceFieldProps): ReactNode {
  const store = useAppStore();

  function search(query: string): PlaceOption[] {
    const listings = selectListingsFor(store.getState(), monthNumberOf(date));
    const options = searchPlaces(listings, query).map(optionFor);
    return query === '' ? [NO_PLACE, ...options] : options;
  }

  return (
    <PickerField
      label="Place"
      text={place?.name ?? NO_PLACE.title}
      value={place?.id}
      search={search}
      onChange={placeId => onChange(selectPlaceSummary(store.getState(), placeId))}
    />
  );
}
