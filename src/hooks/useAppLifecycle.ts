import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { localDateOf, millisecondsToMidnight } from '../lib/dates/dates';
import { appLeft, appResumed, todayChanged } from '../store/slices/runtime';
import { commit } from '../store/thunks/commit';
import { useAppDispatch } from './store';

/** Moves today on at midnight and on returning to the app, and writes everything on leaving it. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout>;

    function followClock(): void {
      const now = clock.now();
      dispatch(todayChanged(localDateOf(now)));
      clearTimeout(midnight);
      midnight = setTimeout(followClock, millisecondsToMidnight(now));
    }

    followClock();
    const subscription = AppState.addEventListener('change', status => {
      followClock();
      dispatch(commit([status === 'active' ? appResumed() : appLeft()]));
    });
    return () => {
      clearTimeout(midnight);
      subscription.remove();
    };
  }, [dispatch, clock]);
}
