import { aCompanyHoliday, aTrip, aUser } from '../../dev/builders';
import { ALWAYS } from '../../src/lib/dates/history';
import { selectCostChange } from '../../src/store/selectors/leave';
import { companyHolidaySaved } from '../../src/store/slices/companyHolidays';
import {
  allowanceChanged,
  holidaySwitched,
  workingWeekChanged,
  workplaceChanged,
} from '../../src/store/slices/profile';
import { balanceIn, start } from './driver';

const EASTER_WEEK = aTrip('2027-03-29', '2027-04-02');
const JUNE_WEEK = aTrip('2027-06-14', '2027-06-18');
const USER = aUser({ trips: [EASTER_WEEK, JUNE_WEEK] });

const threeDayWeek = from => workingWeekChanged({ from, workingWeekdays: [1, 2, 3] });

it('works out an effect without applying it or logging an error', async () => {
  const { store } = await start(USER);
  const logError = jest.spyOn(console, 'error');

  selectCostChange(store.getState(), threeDayWeek(ALWAYS));

  expect(balanceIn(store, '2027-01-07').booked).toBe(9);
  expect(logError).not.toHaveBeenCalled();
});

it.each([
  ['a three-day week', '2 trips cost 4 days less', threeDayWeek(ALWAYS)],
  ['a three-day week from May', '1 trip costs 2 days less', threeDayWeek('2027-05-01')],
  [
    'working on Easter Monday',
    '1 trip costs 1 day more',
    holidaySwitched({ from: '2027-01-01', countryCode: 'GB', key: 'easter-monday', worked: true }),
  ],
  [
    'a half company holiday',
    '1 trip costs 0.5 days less',
    companyHolidaySaved({ holiday: aCompanyHoliday('2027-06-18', { portion: 'half' }) }),
  ],
  [
    'a move to the United States',
    '1 trip costs 1 day more, and 1 trip costs 1 day less',
    workplaceChanged({ from: ALWAYS, countryCode: 'US' }),
  ],
  ['a new allowance', undefined, allowanceChanged({ from: '2027-01-01', allowanceDays: 30 })],
])('the effect of %s is: %s', async (_, effect, action) => {
  const { store } = await start(USER);

  expect(selectCostChange(store.getState(), action)).toBe(effect);
});
