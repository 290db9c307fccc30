import { memoize, unique } from '../collections';
import { searchable, wordMatcher } from '../text/wordSearch';
import type { Listing } from './listings';
import type { PlaceSummary } from './place';

type PlaceSearch = (listings: Listing[], query: string) => Listing[];

/** Finds places by the start of any word in their names or their country's. Own names rank first. */
export function createPlaceSearch(namesOfCountry: (code: string) => string[]): PlaceSearch {
  const countryText = memoize((code: string) => searchable(namesOfCountry(code)));
  const textOf = memoize(
    ({ name, otherNames, countryCode }: PlaceSummary) =>
      searchable([name, ...otherNames]) + countryText(countryCode),
  );

  return (listings, query) => {
    const matches = wordMatcher(query);
    const nameStart = searchable([query]);
    const found = listings.filter(({ place }) => matches(textOf(place)));
    const byName = found.filter(({ place }) => textOf(place).startsWith(nameStart));
    return unique([...byName, ...found]);
  };
}
