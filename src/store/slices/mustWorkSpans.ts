import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sortBy, upsert, withoutId } from '../../lib/collections';
import type { MustWorkSpan } from '../../lib/records/workDates';
import { backupRestored } from './backupRestored';

export const mustWorkSpansSlice = createSlice({
  name: 'mustWorkSpans',
  initialState: [] as MustWorkSpan[],
  reducers: {
    mustWorkSaved: (spans, { payload }: PayloadAction<MustWorkSpan>) =>
      sortBy(upsert(spans, payload), span => span.startDate),
    mustWorkDeleted: (spans, { payload }: PayloadAction<string>) => withoutId(spans, payload),
  },
  extraReducers: builder =>
    builder.addCase(backupRestored, (_, { payload }) => payload.mustWorkSpans),
});

export const { mustWorkSaved, mustWorkDeleted } = mustWorkSpansSlice.actions;
