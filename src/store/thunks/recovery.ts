import { selectUnreadable } from '../selectors/app';
import { noticeShown, unreadableGivenUp } from '../slices/runtime';
import type { AppThunk } from '../types';

/** Offers the stored text, exactly as it is, so that it can be repaired elsewhere. */
export function saveUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, files } }) => {
    try {
      const stored: Record<string, string | null> = {};
      for (const { key } of selectUnreadable(getState())) {
        stored[key] = await storage.getItem(key);
      }
      await files.save('longaway-unreadable.json', JSON.stringify(stored));
    } catch {
      dispatch(noticeShown('Couldn’t save the data'));
    }
  };
}

export function eraseUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage }, persistence }) => {
    try {
      await Promise.all(selectUnreadable(getState()).map(({ key }) => storage.removeItem(key)));
      persistence.resume();
      dispatch(unreadableGivenUp());
    } catch {
      dispatch(noticeShown('Couldn’t erase the data'));
    }
  };
}
