import { unique } from '../collections';
import type { Day } from './workCalendar';

export function holidayNamesIn(days: Day[]): string[] {
  return unique([
    ...days.flatMap(day => day.publicHolidays.map(holiday => holiday.name)),
    ...days.flatMap(day => day.companyHolidays.map(holiday => holiday.label)),
  ]);
}

export function restsOnEstimate(days: Day[]): boolean {
  return days.some(day => day.publicHolidays.some(holiday => holiday.estimated));
}

const SEASONS = [
  { name: 'Easter', holidays: /^(Orthodox )?(Easter|Good Friday)/ },
  { name: 'Christmas', holidays: /^Christmas/ },
  { name: 'New Year', holidays: /^New Year/ },
];

/** One name for the holidays among the days: "Easter" for Good Friday and Easter Monday. */
export function occasionOf(days: Day[]): string | undefined {
  const publicNames = days.flatMap(day => day.publicHolidays.map(holiday => holiday.name));
  const season = SEASONS.find(({ holidays }) => publicNames.some(name => holidays.test(name)));
  return season?.name ?? holidayNamesIn(days).at(0)?.replace(' (observed)', '');
}
