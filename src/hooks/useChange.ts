import type { UnknownAction } from '@reduxjs/toolkit';
import { selectCostChange } from '../store/selectors/leave';
import { commit, isStorable } from '../store/thunks/commit';
import { useAppStore } from './store';
import { useConfirm } from './useConfirm';

interface Change {
  /** Asks first only if saved trips would cost more or less. Resolves whether it was applied. */
  apply(action: UnknownAction): Promise<boolean>;
  /** Always asks first, and names any effect on saved trips. */
  remove(what: string, action: UnknownAction): Promise<boolean>;
}

/** Changes what the user has entered, with no surprise in the cost of their trips. */
export function useChange(): Change {
  const store = useAppStore();
  const confirm = useConfirm();

  function commitIf(isAgreed: boolean, action: UnknownAction): boolean {
    const isApplied = isAgreed && isStorable(store.getState(), [action]);
    if (isAgreed) {
      store.dispatch(commit([action]));
    }
    return isApplied;
  }

  return {
    async apply(action) {
      const title = selectCostChange(store.getState(), action);
      const message = 'Their dates stay the same, and your balance changes to match.';
      return commitIf(!title || (await confirm({ title, message, action: 'Change' })), action);
    },
    async remove(what, action) {
      const effect = selectCostChange(store.getState(), action);
      const question = { title: `Delete ${what}?`, message: effect && `Without it, ${effect}.` };
      return commitIf(await confirm({ ...question, action: 'Delete', destructive: true }), action);
    },
  };
}
