import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addYears, yearOf } from '../../lib/dates/dates';
import { stoppedOn } from '../../lib/leave/companyHolidays';
import type { CompanyHoliday } from '../../lib/records/workDates';
import { backupRestored } from './backupRestored';

interface Save {
  holiday: CompanyHoliday;
  /** The holiday, or the repeat of it, that was edited. Earlier repeats stay as they were. */
  replacing?: CompanyHoliday;
}

/** A holiday that was to stop keeps as many repeats as it had left, wherever its dates move. */
function keepingRepeats(
  holiday: CompanyHoliday,
  { startDate, stopsOn }: CompanyHoliday,
): CompanyHoliday {
  if (!stopsOn) {
    return holiday;
  }
  return { ...holiday, stopsOn: addYears(holiday.startDate, yearOf(stopsOn) - yearOf(startDate)) };
}

export const companyHolidaysSlice = createSlice({
  name: 'companyHolidays',
  initialState: [] as CompanyHoliday[],
  reducers: {
    companyHolidaySaved(holidays, { payload: { holiday, replacing } }: PayloadAction<Save>) {
      if (!replacing) {
        return [...holidays, holiday];
      }
      const kept = stoppedOn(holidays, replacing.id, replacing.startDate);
      return [...kept, keepingRepeats(holiday, replacing)];
    },
    companyHolidayDeleted: (holidays, { payload }: PayloadAction<CompanyHoliday>) =>
      stoppedOn(holidays, payload.id, payload.startDate),
  },
  extraReducers: builder =>
    builder.addCase(backupRestored, (_, { payload }) => payload.companyHolidays),
});

export const { companyHolidaySaved, companyHolidayDeleted } = companyHolidaysSlice.actions;
