import { aTrip, aUser } from '../../../dev/builders';
import { noticeIn, settle, start, tripNamesIn } from '../../../test/store/driver';
import { planFor } from '../../lib/trips/newTrip';
import { selectBalance, selectProfile, selectTrips } from '../selectors/leave';
import { saveTrip } from './trips';

const ROME = planFor({ name: 'Rome', startDate: '2027-02-01', endDate: '2027-02-05' });
const OSLO = planFor({ name: 'Oslo', startDate: '2027-06-07', endDate: '2027-06-11' });

it('keeps trips in date order', async () => {
  const { store } = await start();

  store.dispatch(saveTrip(OSLO));
  store.dispatch(saveTrip(ROME));

  expect(tripNamesIn(store)).toEqual(['Rome', 'Oslo']);
});

it('saves once on a double tap', async () => {
  const { store } = await start();

  store.dispatch(saveTrip(ROME));
  store.dispatch(saveTrip(ROME));

  expect(tripNamesIn(store)).toEqual(['Rome']);
});

it('neither saves nor announces a trip that does not fit', async () => {
  const { store } = await start(aUser({ allowanceDays: 2 }));

  const { refusal } = store.dispatch(saveTrip(ROME, { notice: 'Rome added' }));
  await settle();

  expect(refusal.message).toBe('Needs 5 days, 2 left');
  expect(tripNamesIn(store)).toEqual([]);
  expect(noticeIn(store)).toBeUndefined();
});

it('refuses a trip that could not be read back', async () => {
  const { store } = await start();

  const result = store.dispatch(
    saveTrip({ ...ROME, startDate: '1970-01-05', endDate: '1970-01-06' }),
  );

  expect(result.refusal.message).toBe('Check your phone’s date and what you entered');
});

it('drops a half day that the trip no longer covers', async () => {
  const { store } = await start();

  store.dispatch(saveTrip({ ...ROME, portions: { '2027-02-05': 'half', '2027-02-08': 'half' } }));

  expect(selectTrips(store.getState())[0].portions).toEqual({ '2027-02-05': 'half' });
});

it('keeps the id and creation time of an edited trip', async () => {
  const saved = aTrip('2027-02-01', '2027-02-03', { createdAt: '2027-01-02T08:00:00.000Z' });
  const { store } = await start(aUser({ trips: [saved] }));

  store.dispatch(saveTrip(ROME, { tripId: saved.id }));

  expect(selectTrips(store.getState())).toEqual([
    { ...ROME, id: saved.id, createdAt: '2027-01-02T08:00:00.000Z' },
  ]);
});

it('fits a past trip by taking its days off those already used', async () => {
  const { store } = await start(aUser({ setupDate: '2027-03-01', alreadyUsedDays: 25 }));

  store.dispatch(saveTrip(ROME, { daysAlreadyCounted: 5 }));

  expect(selectProfile(store.getState()).alreadyUsedDays).toBe(20);
  expect(selectBalance(store.getState()).remaining).toBe(0);
});
