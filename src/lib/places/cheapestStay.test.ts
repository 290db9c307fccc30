import { aTrip, type UserFacts } from '../../../dev/builders';
import { aLaunch, aLedger, words } from '../../../test/ledgers';
import { cheapestStay, shortestStay } from './cheapestStay';

/** For a place that takes five to seven days. */
function stayIn(bestMonths: number[], facts: UserFacts = {}, today = '2027-01-07') {
  const stay = cheapestStay({ bestMonths, stayDaysMin: 5, stayDaysMax: 7 }, aLedger(facts), today);
  return stay && words.spanAndYear(stay);
}

it('picks the soonest of the dates that cost the least leave', () => {
  expect(stayIn([2, 3, 12])).toBe('25–29 Mar 2027');
});

it('keeps every day inside the best months', () => {
  expect(stayIn([6])).toBe('2–6 Jun 2027');
});

it('takes the longest stay that the place suits for the same leave', () => {
  expect(stayIn([3], { workingWeekdays: [1] }, '2027-03-15')).toBe('23–29 Mar 2027');
});

it('starts tomorrow at the soonest', () => {
  expect(stayIn([3], {}, '2027-03-25')).toBe('26–30 Mar 2027');
});

it.each<[string, UserFacts]>([
  ['a trip', { trips: [aTrip('2027-03-25', '2027-03-25')] }],
  ['must-work dates', { mustWorkSpans: [aLaunch('2027-03-25', '2027-03-25')] }],
])('keeps clear of %s', (_, facts) => {
  expect(stayIn([3], facts)).toBe('26–30 Mar 2027');
});

it('looks no further than 12 months, though next April holds Easter', () => {
  expect(stayIn([4])).toBe('1–5 Apr 2027');
});

it('passes over cheaper dates only when this year can’t pay for them', () => {
  expect(stayIn([12, 2], { alreadyUsedDays: 24 }, '2027-06-01')).toBe('24–28 Dec 2027');
  expect(stayIn([12, 2], { alreadyUsedDays: 25 }, '2027-06-01')).toBe('2–6 Feb 2028');
});

it('still gives the cheapest dates when no year can pay', () => {
  expect(stayIn([3], { allowanceDays: 0 })).toBe('25–29 Mar 2027');
});

it('gives no dates when the best months have none free', () => {
  expect(stayIn([3], { mustWorkSpans: [aLaunch('2027-03-01', '2027-03-27')] })).toBeUndefined();
});

it.each([
  { hours: 3, stayDaysMax: 7, days: 3 },
  { hours: 12, stayDaysMax: 7, days: 5 },
  { hours: 12, stayDaysMax: 4, days: 4 },
])(
  'stays at least $days of 3–$stayDaysMax days after a $hours-hour flight',
  ({ hours, stayDaysMax, days }) => {
    expect(
      shortestStay({ bestMonths: [], stayDaysMin: 3, stayDaysMax }, { flightMinutes: hours * 60 }),
    ).toBe(days);
  },
);
