import type { ReactNode } from 'react';
import type { Input } from '../../components/Field';
import { PickerField, type PickerOption } from '../../components/PickerField';
import { holidayCountry } from '../../data/holidays';
import { searchable, wordMatcher } from '../../lib/text/wordSearch';

interface RegionFieldProps extends Input<string | undefined> {
  countryCode?: string;
}

const NATIONAL = { value: undefined, title: 'National holidays only' };

/** Shows nothing for a country that has no regions. */
export function RegionField({ countryCode = '', ...input }: RegionFieldProps): ReactNode {
  const country = holidayCountry(countryCode);
  if (!country?.regions.length) {
    return null;
  }
  const regions = country.regions.map(({ code, name }) => ({ value: code, title: name }));
  const options: PickerOption<string | undefined>[] = country.needsRegion
    ? regions
    : [NATIONAL, ...regions];
  return (
    <PickerField
      label="Region"
      text={options.find(({ value }) => value === input.value)?.title ?? 'Choose a region'}
      search={query => options.filter(({ title }) => wordMatcher(query)(searchable([title])))}
      {...input}
    />
  );
}
