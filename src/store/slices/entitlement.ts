import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const entitlementSchema = z.object({
  widgetsUnlocked: z.boolean(),
  /** A purchase is made or pending. Until then the app never contacts the store unasked. */
  isCustomer: z.boolean(),
});

const initialState: z.infer<typeof entitlementSchema> = {
  widgetsUnlocked: false,
  isCustomer: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    unlockChanged(entitlement, { payload }: PayloadAction<boolean>) {
      entitlement.widgetsUnlocked = payload;
      entitlement.isCustomer ||= payload;
    },
    customerChanged(entitlement, { payload }: PayloadAction<boolean>) {
      entitlement.isCustomer = payload || entitlement.widgetsUnlocked;
    },
  },
});

export const { unlockChanged, customerChanged } = entitlementSlice.actions;
