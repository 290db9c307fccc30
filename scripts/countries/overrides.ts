import type { Conventions } from '../../src/data/countries';

/** Everyday names where CLDR's are formal. */
export const NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
  PS: 'Palestine',
  SH: 'Saint Helena',
  VC: 'Saint Vincent and the Grenadines',
};

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];

/** Where CLDR differs from office life. The working weeks are the Python package `holidays`'s. */
export const CONVENTIONS: Record<string, Partial<Conventions>> = {
  BD: { workingWeekdays: SUNDAY_TO_THURSDAY },
  BN: { workingWeekdays: [1, 2, 3, 4, 6] },
  DJ: { workingWeekdays: SUNDAY_TO_THURSDAY },
  IN: { workingWeekdays: MONDAY_TO_FRIDAY },
  MV: { workingWeekdays: SUNDAY_TO_THURSDAY, firstWeekday: 0 },
  SO: { workingWeekdays: [0, 1, 2, 3, 4, 6] },
  UG: { workingWeekdays: MONDAY_TO_FRIDAY },

  AS: { temperatureUnit: 'F' },
  GU: { temperatureUnit: 'F' },
  MP: { temperatureUnit: 'F' },
  VI: { temperatureUnit: 'F' },
};

/** Where people write "May 24" rather than "24 May". */
export const MONTH_FIRST = 'AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR PW TW UM US VI'.split(' ');

/** Where most people live south of the equator. */
export const SOUTHERN = [
  'AO BI BW CD CG KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW',
  'AR BO BR CL EC FK PE PY UY',
  'AS AU CC CK CX FJ ID NC NF NR NU NZ PF PG PN SB TK TL TO TV VU WF WS',
  'AQ BV GS HM IO TF',
].flatMap(codes => codes.split(' '));
