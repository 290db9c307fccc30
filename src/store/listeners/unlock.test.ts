import { restart, settle, start } from '../../../test/store/driver';
import { selectEntitlement } from '../selectors/app';
import { appResumed } from '../slices/runtime';
import { purchase } from '../thunks/purchases';

const isUnlocked = store => selectEntitlement(store.getState()).widgetsUnlocked;

async function startAfterPurchase(outcome) {
  const app = await start();
  app.phone.billing.nextOutcome = outcome;
  await app.store.dispatch(purchase('widgets'));
  return app;
}

it('never contacts the store for someone who has bought nothing', async () => {
  const { phone, store } = await start();

  store.dispatch(appResumed());
  await settle();

  expect(phone.billing.contacts).toBe(0);
});

it('unlocks the widgets when a pending purchase is approved', async () => {
  const { phone } = await startAfterPurchase('pending');

  phone.billing.changeOwnership(true);
  await settle();

  expect(phone.widgetTimeline.unlocked).toBe(true);
});

it('finds an approval that came while the app was closed', async () => {
  const { phone } = await startAfterPurchase('pending');
  phone.billing.ownsWidgets = true;

  const store = await restart(phone);
  await settle();

  expect(isUnlocked(store)).toBe(true);
});

it('locks and empties the widgets after a refund', async () => {
  const { phone } = await startAfterPurchase('purchased');
  await settle();

  phone.billing.changeOwnership(false);
  await settle();

  expect(phone.widgetTimeline).toEqual({ version: 1, unlocked: false, days: {} });
});

it('finds a refund on returning to the app', async () => {
  const { phone, store } = await startAfterPurchase('purchased');
  phone.billing.ownsWidgets = false;

  store.dispatch(appResumed());
  await settle();

  expect(isUnlocked(store)).toBe(false);
});

it('stays unlocked while the store is unreachable', async () => {
  const { phone } = await startAfterPurchase('purchased');
  phone.billing.isReachable = false;

  const store = await restart(phone);
  await settle();

  expect(isUnlocked(store)).toBe(true);
});

it('does not let a slow "not owned" undo a purchase made since it asked', async () => {
  const { phone, store } = await start();
  await store.dispatch(purchase('tip_small'));
  phone.billing.isUnlocked = () => new Promise(resolve => setTimeout(resolve, 500, false));

  store.dispatch(appResumed());
  await store.dispatch(purchase('widgets'));
  await settle();

  expect(isUnlocked(store)).toBe(true);
});
