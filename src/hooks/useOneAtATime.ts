import { useRef } from 'react';

/** Returns a runner that ignores a task while another is under way, so a double tap acts once. */
export function useOneAtATime(): (task: () => Promise<unknown>) => Promise<void> {
  const isBusy = useRef(false);
  return async task => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    try {
      await task();
    } finally {
      isBusy.current = false;
    }
  };
}
