import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import { FORMAT_VERSION } from '../lib/records/records';
import { LOOKUPS_KEY, readLookups, readRecords, RECORDS_KEY } from './persistence/storedState';
import { companyHolidaysSlice } from './slices/companyHolidays';
import { entitlementSlice } from './slices/entitlement';
import { lookupsSlice } from './slices/lookups';
import { mustWorkSpansSlice } from './slices/mustWorkSpans';
import { plannerSlice } from './slices/planner';
import { preferencesSlice } from './slices/preferences';
import { profileSlice } from './slices/profile';
import { runtimeSlice } from './slices/runtime';
import { setupSlice } from './slices/setup';
import { tripsSlice } from './slices/trips';

export const storedReducer = combineSlices(
  setupSlice,
  profileSlice,
  tripsSlice,
  companyHolidaysSlice,
  mustWorkSpansSlice,
  preferencesSlice,
  entitlementSlice,
);

export interface RootState {
  stored: ReturnType<typeof storedReducer>;
  lookups: ReturnType<typeof lookupsSlice.reducer>;
  planner: ReturnType<typeof plannerSlice.reducer>;
  runtime: ReturnType<typeof runtimeSlice.reducer>;
}

export function createRootReducer(storage: Storage): Reducer<RootState> {
  // With any timeout, a slow read is given up and then overwritten.
  const config = { storage, version: FORMAT_VERSION, timeout: 0, keyPrefix: '' };
  return combineSlices(plannerSlice, runtimeSlice, {
    stored: persistReducer({ ...config, key: RECORDS_KEY, migrate: readRecords }, storedReducer),
    lookups: persistReducer(
      { ...config, key: LOOKUPS_KEY, migrate: readLookups },
      lookupsSlice.reducer,
    ),
  }) as Reducer<RootState>;
}
