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
    effect: async (_, { dispatch }) => {
      try {
        dispatch(unlockChanged(await billing.isUnlocked()));
      } catch {
        // An unreachable store leaves the last known state.
      }
    },
  });
}
