import { conventionsFor, countryName, exchangeRates } from '.';
import names from './names.json';

describe('countryName', () => {
  it('knows the 249 ISO codes and Kosovo', () => {
    expect(Object.keys(names)).toHaveLength(250);
  });

  it.each([
    ['GB', 'United Kingdom'],
    ['HK', 'Hong Kong'],
    ['XK', 'Kosovo'],
  ])('calls %s %s', (code, name) => {
    expect(countryName(code)).toBe(name);
  });

  it('gives an unknown code back', () => {
    expect(countryName('ZZ')).toBe('ZZ');
  });
});

describe('conventionsFor', () => {
  it('describes the United States', () => {
    expect(conventionsFor('US')).toEqual({
      currency: 'USD',
      firstWeekday: 0,
      workingWeekdays: [1, 2, 3, 4, 5],
      temperatureUnit: 'F',
      dateOrder: 'monthFirst',
      southern: false,
    });
  });

  it.each(['BD', 'IL', 'MV', 'SA'])('%s works Sunday to Thursday', code => {
    expect(conventionsFor(code).workingWeekdays).toEqual([0, 1, 2, 3, 4]);
  });

  it.each(['AE', 'IN', 'NP'])('%s works Monday to Friday', code => {
    expect(conventionsFor(code).workingWeekdays).toEqual([1, 2, 3, 4, 5]);
  });

  it("reverses Australia's seasons", () => {
    expect(conventionsFor('AU').southern).toBe(true);
  });

  it("gives an unknown code the world's defaults", () => {
    expect(conventionsFor('ZZ')).toMatchObject({ firstWeekday: 1, temperatureUnit: 'C' });
  });
});

describe('exchangeRates', () => {
  it("has a rate for every country's currency", () => {
    const currencies = Object.keys(names).map(code => conventionsFor(code).currency);

    expect(currencies.filter(currency => !exchangeRates().perUsd[currency])).toEqual([]);
  });

  it('counts from the US dollar', () => {
    expect(exchangeRates().perUsd.USD).toBe(1);
  });
});
