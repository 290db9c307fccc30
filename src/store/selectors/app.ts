import type { Preferences } from '../../lib/records/records';
import type { RootState } from '../rootReducer';
import type { Unreadable } from '../slices/runtime';

export const selectIsLoaded = (state: RootState): boolean => state.runtime.isLoaded;
export const selectUnreadable = (state: RootState): Unreadable[] => state.runtime.unreadable;

/** Whether the stored state was read in full, so that the app may show it and write over it. */
export const selectIsOpen = (state: RootState): boolean =>
  selectIsLoaded(state) && selectUnreadable(state).length === 0;

export const selectSetupComplete = (state: RootState): boolean => state.stored.profile !== null;
export const selectPreferences = (state: RootState): Preferences => state.stored.preferences;

export const selectEntitlement = (state: RootState): RootState['stored']['entitlement'] =>
  state.stored.entitlement;
