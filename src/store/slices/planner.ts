import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlanRequest } from '../../lib/breaks/planYear';

export interface PlannerChoices extends Pick<PlanRequest, 'style' | 'dropped'> {
  year: 'this' | 'next';
  /** How many of the year's remaining days to leave out of the plan. */
  daysKeptBack: number;
}

const initialState: PlannerChoices = {
  year: 'this',
  style: 'aroundHolidays',
  daysKeptBack: 0,
  dropped: [],
};

/** Plan my year's choices. They outlast a visit to Explore, but not a restart. */
export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    plannerChanged: (choices, { payload }: PayloadAction<Partial<PlannerChoices>>) => ({
      ...choices,
      ...payload,
    }),
  },
});

export const { plannerChanged } = plannerSlice.actions;
