import type { ReactNode } from 'react';
import { PickerField, type PickerOption } from '../../components/PickerField';
import { countryName } from '../../data/countries';
import { namesOfCountry } from '../../data/countryNames';
import { holidayCountries, type HolidayCountry } from '../../data/holidays';
import { memoize } from '../../lib/collections';
import { searchable, wordMatcher } from '../../lib/text/wordSearch';

interface CountryFieldProps {
  value: string | undefined;
  onChange(countryCode: string): void;
  error?: string;
}

const ownNames = memoize(({ code }: HolidayCountry) => searchable(namesOfCountry(code)));
const regionNames = memoize(({ regions }: HolidayCountry) =>
  searchable(regions.map(({ name }) => name)),
);

/** When no country has the name, its regions are tried, so "Scotland" finds the United Kingdom. */
function searchCountries(query: string): PickerOption<string>[] {
  const matches = wordMatcher(query);
  const named = holidayCountries().filter(country => matches(ownNames(country)));
  const found =
    named.length > 0 ? named : holidayCountries().filter(country => matches(regionNames(country)));
  return found.map(({ code, name }) => ({ value: code, title: name }));
}

export function CountryField(input: CountryFieldProps): ReactNode {
  const text = input.value ? countryName(input.value) : 'Choose a country';
  return <PickerField label="Country" text={text} search={searchCountries} {...input} />;
}
