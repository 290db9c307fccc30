import { getLocales } from 'expo-localization';
import { locale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('takes the country from the region setting, not the language', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'DE' },
  ]);

  expect(locale.countryCode()).toBe('DE');
});

it('has no country when the phone has no region', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', regionCode: null }]);

  expect(locale.countryCode()).toBeUndefined();
});
