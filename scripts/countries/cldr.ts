import type { Conventions } from '../../src/data/countries';

type ByCountry<Value> = Record<string, Value>;
type CurrencyPeriod = Record<string, { _to?: string; _tender?: string }>;

const WORLD = '001';
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const FIRST_PRIVATE_USE_NUMBER = 900;
const KOSOVO = 'XK';

const codeMappings: ByCountry<{ _numeric?: string }> =
  require('cldr-core/supplemental/codeMappings.json').supplemental.codeMappings;
const currencies: ByCountry<CurrencyPeriod[]> = require('cldr-core/supplemental/currencyData.json')
  .supplemental.currencyData.region;
const week: Record<
  'firstDay' | 'weekendStart' | 'weekendEnd',
  ByCountry<string>
> = require('cldr-core/supplemental/weekData.json').supplemental.weekData;
const weatherUnits: ByCountry<{ unit: string }[]> =
  require('cldr-core/supplemental/unitPreferenceData.json').supplemental.unitPreferenceData
    .temperature.weather;
const names: ByCountry<string> = require('cldr-localenames-full/main/en/territories.json').main.en
  .localeDisplayNames.territories;

/** Every ISO 3166-1 code, and the one that Kosovo uses. */
export function countryCodes(): string[] {
  const isoCodes = Object.entries(codeMappings)
    .filter(([code, { _numeric }]) => code in names && Number(_numeric) < FIRST_PRIVATE_USE_NUMBER)
    .map(([code]) => code);
  return [...isoCodes, KOSOVO].sort();
}

export function cldrName(code: string): string {
  return names[code].replaceAll(' & ', ' and ').replace('St. ', 'Saint ');
}

function currentCurrency(code: string): string {
  const current = currencies[code]
    .flatMap(period => Object.entries(period))
    .find(([, { _to, _tender }]) => _to === undefined && _tender !== 'false');
  return current?.[0] ?? 'USD';
}

function weekday(table: ByCountry<string>, code: string): number {
  return WEEKDAYS.indexOf(table[code] ?? table[WORLD]);
}

export function cldrConventions(code: string): Omit<Conventions, 'dateOrder' | 'southern'> {
  const weekend = [weekday(week.weekendStart, code), weekday(week.weekendEnd, code)];
  return {
    currency: currentCurrency(code),
    firstWeekday: weekday(week.firstDay, code),
    workingWeekdays: [...WEEKDAYS.keys()].filter(day => !weekend.includes(day)),
    temperatureUnit: weatherUnits[code]?.[0].unit === 'fahrenheit' ? 'F' : 'C',
  };
}
