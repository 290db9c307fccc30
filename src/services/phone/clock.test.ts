import { clock } from './clock';

it('moves with the clock of the phone', () => {
  jest.useFakeTimers({ now: new Date('2027-12-31T23:59:00Z') });
  jest.advanceTimersByTime(60_000);

  expect(clock.now()).toEqual(new Date('2028-01-01T00:00:00Z'));
});
