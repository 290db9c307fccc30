import { createPlaceSearch } from '../lib/places/placeSearch';
import { namesOfCountry } from './countryNames';

export const searchPlaces = createPlaceSearch(namesOfCountry);
