import { aUser, type UserFacts } from '../dev/builders';
import * as holidayData from '../src/data/holidays';
import { createLedger, type Ledger } from '../src/lib/leave/ledger';
import { createWorkCalendar } from '../src/lib/leave/workCalendar';
import type { Records } from '../src/lib/records/records';

/** A user's ledger on the bundled holidays. */
export function ledgerOf({ profile, trips, companyHolidays, mustWorkSpans }: Records): Ledger {
  const calendar = createWorkCalendar({ ...profile, companyHolidays, mustWorkSpans }, holidayData);
  return createLedger(profile, trips, calendar);
}

/** Unless told otherwise: England, Monday to Friday, 25 days, set up on 1 January 2027. */
export function aLedger(facts: UserFacts = {}): Ledger {
  return ledgerOf(aUser(facts));
}
