import type { UnknownAction } from '@reduxjs/toolkit';
import type { Billing } from '../../services/billing';
import type { RootState } from '../rootReducer';
import { selectEntitlement, selectIsOpen } from '../selectors/app';
import { unlockChanged } from '../slices/entitlement';
import { appResumed } from '../slices/runtime';
import type { StartListening } from '../types';

function hasJustOpened(_: UnknownAction, state: RootState, previous: RootState): boolean {
  return selectIsOpen(state) && !selectIsOpen(previous);
}

/** Follows approvals and refunds. It waits for the stored state, which would overwrite them. */
export function keepUnlockInStep(startListening: StartListening, billing: Billing): void {
  startListening({
    predicate: hasJustOpened,
    effect: (_, { dispatch }) => {
      billing.onUnlockChange(unlocked => dispatch(unlockChanged(unlocked)));
    },
  });

  startListening({
    predicate: (action, state, previous) =>
      selectEntitlement(state).isCustomer &&
      (appResumed.match(action) || hasJustOpened(action, state, previous)),
    effect: async (_, { dispatch, getState }) => {
      const wasUnlocked = selectEntitlement(getState()).widgetsUnlocked;
      try {
        const isUnlocked = await billing.isUnlocked();
        // Closing the payment sheet resumes the app, so a purchase can overtake this answer.
        if (selectEntitlement(getState()).widgetsUnlocked === wasUnlocked) {
          dispatch(unlockChanged(isUnlocked));
        }
      } catch {
        // An unreachable store leaves the last known state.
      }
    },
  });
}
