import { countryName } from './countries';

const OTHER_NAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  AT: ['Österreich'],
  BR: ['Brasil'],
  CH: ['Schweiz', 'Suisse'],
  CI: ['Ivory Coast', 'Côte d’Ivoire'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: ['UK', 'Great Britain'],
  IT: ['Italia'],
  MM: ['Burma'],
  NL: ['Holland', 'Nederland'],
  PL: ['Polska'],
  SE: ['Sverige'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'America'],
};

/** A country's name, and what else people type for it. */
export function namesOfCountry(code: string): string[] {
  return [countryName(code), ...(OTHER_NAMES[code] ?? [])];
}
