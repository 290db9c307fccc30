import type { Widgets } from '../../services/widgets';
import type { RootState } from '../rootReducer';
import { selectEntitlement, selectIsOpen, selectSetupComplete } from '../selectors/app';
import { selectLedger, selectToday } from '../selectors/leave';
import { selectLookedUpPlaces } from '../selectors/places';
import { selectWidgetTimeline } from '../selectors/summary';
import { appLeft, appResumed, noticeShown } from '../slices/runtime';
import type { StartListening } from '../types';

/** Long enough for the tap's own redraw and screen transition to finish first. */
const QUIET_MS = 400;

function widgetInputs(state: RootState): unknown[] {
  return [
    selectIsOpen(state),
    selectSetupComplete(state) && selectLedger(state),
    selectToday(state),
    selectEntitlement(state).widgetsUnlocked,
    selectLookedUpPlaces(state),
  ];
}

function haveInputsChanged(state: RootState, previous: RootState): boolean {
  const before = widgetInputs(previous);
  return widgetInputs(state).some((input, index) => input !== before[index]);
}

export function keepWidgetsInStep(startListening: StartListening, widgets: Widgets): void {
  startListening({
    predicate: (action, state, previous) =>
      selectIsOpen(state) && (appResumed.match(action) || haveInputsChanged(state, previous)),
    effect: async (_, { cancelActiveListeners, condition, getState, dispatch }) => {
      cancelActiveListeners();
      // Timers stop in the background, so leaving the app ends the wait.
      await condition(appLeft.match, QUIET_MS);
      const timeline = selectWidgetTimeline(getState());
      await widgets.publish(timeline).catch(() => {
        if (timeline.unlocked) {
          dispatch(noticeShown('Couldn’t update your widgets'));
        }
      });
    },
  });
}
