import { OBSERVED } from '../../src/data/holidays/storedHoliday';
import type { Day, ExportedDay } from './types';

const ESTIMATED = / \(estimated\)|, estimated(?=\))/;
const AFTERNOON = / \((from [^)]+|afternoon)\)/i;

/** The package's ways to say that a day stands in for a holiday. */
const OBSERVED_FORMS = [
  /^(?:Day off for|Alternative holiday for|Compensatory rest day for|Monday following) (.+)$/,
  /^(.+) \((?:substitute day|in lieu)\)$/,
];

const AMERICAN_SPELLING_COUNTRIES = ['AS', 'GU', 'MP', 'PR', 'US', 'VI'];
const BRITISH_SPELLINGS: Record<string, string> = {
  Defense: 'Defence',
  Honor: 'Honour',
  honor: 'honour',
  Labor: 'Labour',
};

function withLocalSpelling(name: string, countryCode: string): string {
  if (AMERICAN_SPELLING_COUNTRIES.includes(countryCode)) {
    return name;
  }
  return name
    .replace(/\w+/g, word => BRITISH_SPELLINGS[word] ?? word)
    .replace('ization', 'isation');
}

/** Splits a label such as "Eid al-Fitr (from 1pm) (estimated)" into a clean name and flags. */
export function readDay({ date, label }: ExportedDay, countryCode: string): Day {
  let name = label
    .replace(ESTIMATED, '')
    .replace(AFTERNOON, '')
    .replace(/^Day off \(substituted from .+\)$/, 'Bridge day');
  for (const form of OBSERVED_FORMS) {
    name = name.replace(form, `$1${OBSERVED}`);
  }
  return {
    date,
    name: withLocalSpelling(name, countryCode),
    estimated: ESTIMATED.test(label),
    portion: AFTERNOON.test(label) ? 'half' : 'full',
  };
}
