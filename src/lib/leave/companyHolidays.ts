import { range } from '../collections';
import { addYears, type DateSpan, type IsoDate, yearOf } from '../dates/dates';
import { overlaps } from '../dates/spans';
import type { CompanyHoliday } from '../records/workDates';

function repeatsAround(holiday: CompanyHoliday, span: DateSpan): CompanyHoliday[] {
  const firstYear = yearOf(holiday.startDate);
  // A closure that starts in the December before can reach into the span.
  const years = range(Math.max(firstYear, yearOf(span.startDate) - 1), yearOf(span.endDate));
  return years
    .map(year => ({
      ...holiday,
      startDate: addYears(holiday.startDate, year - firstYear),
      endDate: addYears(holiday.endDate, year - firstYear),
    }))
    .filter(repeat => !holiday.stopsOn || repeat.startDate < holiday.stopsOn);
}

/** Each time that a company holiday falls in the span. Repeats keep their holiday's id. */
export function companyHolidaysIn(holidays: CompanyHoliday[], span: DateSpan): CompanyHoliday[] {
  return holidays
    .flatMap(holiday => (holiday.repeatsYearly ? repeatsAround(holiday, span) : [holiday]))
    .filter(holiday => overlaps(holiday, span));
}

/** Removes a holiday from a date onward. Its repeats before that date stay. */
export function stoppedOn(holidays: CompanyHoliday[], id: string, date: IsoDate): CompanyHoliday[] {
  return holidays
    .filter(holiday => holiday.id !== id || holiday.startDate < date)
    .map(holiday => (holiday.id === id ? { ...holiday, stopsOn: date } : holiday));
}
