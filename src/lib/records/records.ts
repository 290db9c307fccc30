import { z } from 'zod';
import { idSchema, listOf } from './fields';
import { profileSchema } from './profile';
import { tripsSchema } from './trip';
import { companyHolidaySchema, mustWorkSpanSchema } from './workDates';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  savedPlaceIds: z.array(idSchema),
});

/** Everything that the user entered. Both the phone's storage and a backup hold it. */
export const recordsSchema = z.object({
  profile: profileSchema,
  trips: tripsSchema,
  companyHolidays: listOf(companyHolidaySchema),
  mustWorkSpans: listOf(mustWorkSpanSchema),
  preferences: preferencesSchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Records = z.infer<typeof recordsSchema>;

/** The version of both the stored state and the backup file. */
export const FORMAT_VERSION = 1;
