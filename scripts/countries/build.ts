import { writeFileSync } from 'node:fs';

import type { Conventions, ExchangeRates } from '../../src/data/countries';
import { cldrConventions, cldrName, countryCodes } from './cldr';
import { CONVENTIONS, MONTH_FIRST, NAMES, SOUTHERN } from './overrides';
import { writeJsonTable } from './writeJson';

const OUTPUT = 'src/data/countries';

function conventionsOf(code: string): Conventions {
  return {
    ...cldrConventions(code),
    dateOrder: MONTH_FIRST.includes(code) ? 'monthFirst' : 'dayFirst',
    southern: SOUTHERN.includes(code),
    ...CONVENTIONS[code],
  };
}

function ratesOf(currencies: string[]): ExchangeRates {
  const published: {
    date: string;
    usd: Record<string, number>;
  } = require('@fawazahmed0/currency-api/v1/currencies/usd.json');
  const rates = currencies.map(currency => {
    const rate = published.usd[currency.toLowerCase()];
    if (!rate) {
      throw new Error(`No exchange rate for ${currency}`);
    }
    return [currency, Number(rate.toPrecision(5))];
  });
  return { date: published.date, perUsd: Object.fromEntries(rates) };
}

const codes = countryCodes();
const rates = ratesOf(codes.map(code => conventionsOf(code).currency).sort());

writeJsonTable(
  `${OUTPUT}/names.json`,
  codes.map(code => [code, NAMES[code] ?? cldrName(code)]),
);
writeJsonTable(
  `${OUTPUT}/conventions.json`,
  codes.map(code => [code, conventionsOf(code)]),
);
writeFileSync(`${OUTPUT}/exchangeRates.json`, `${JSON.stringify(rates, null, 2)}\n`);
