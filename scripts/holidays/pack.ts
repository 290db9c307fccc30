import type { StoredHoliday } from '../../src/data/holidays/storedHoliday';
import type { Calendar, Day } from './types';

function holidaysIn(days: Day[]): StoredHoliday[] {
  const holidays = new Map<string, StoredHoliday>();
  const byDate = [...days].sort((a, b) => a.date.localeCompare(b.date));
  for (const { date, name, estimated, portion } of byDate) {
    const id = `${name} ${portion}`;
    const holiday: StoredHoliday =
      holidays.get(id) ?? (portion === 'half' ? { name, portion } : { name });
    const list = estimated ? 'estimates' : 'dates';
    holiday[list] = [...new Set(holiday[list]).add(date)];
    holidays.set(id, holiday);
  }
  return [...holidays.values()];
}

/** Stores each holiday once for all the calendars that have it on the same dates. */
export function pack(calendars: Calendar[]): StoredHoliday[] {
  const shared = new Map<string, { holiday: StoredHoliday; codes: string[] }>();
  for (const { code, days } of calendars) {
    for (const holiday of holidaysIn(days)) {
      const id = JSON.stringify(holiday);
      shared.set(id, { holiday, codes: [...(shared.get(id)?.codes ?? []), code] });
    }
  }
  return [...shared.values()].map(({ holiday, codes }) =>
    codes.length === calendars.length ? holiday : { ...holiday, calendars: codes },
  );
}
