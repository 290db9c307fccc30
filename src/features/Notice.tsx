import { type ReactNode, useEffect } from 'react';
import { Toast } from '../components/Toast';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { noticeDismissed } from '../store/slices/runtime';

const SHOWN_MS = 2500;

/** The store's latest passing message. */
export function Notice(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.runtime.notice);
  useEffect(() => {
    const timer = notice && setTimeout(() => dispatch(noticeDismissed()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
  return notice && <Toast text={notice.text} />;
}
