import type { UnknownAction } from '@reduxjs/toolkit';
import { noticeShown } from '../slices/runtime';
import type { AppThunk } from '../types';

/**
 * Applies a change at once and writes it to the phone. The notice shows only once it is written; a
 * failed write raises the app's warning instead. Resolves whether it was written.
 */
export function commit(actions: UnknownAction[], notice?: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { persistence }) => {
    actions.forEach(action => dispatch(action));
    const isWritten = await persistence.flush();
    if (isWritten && notice) {
      dispatch(noticeShown(notice));
    }
    return isWritten;
  };
}
