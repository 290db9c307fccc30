import { aCalendar } from '../../../test/ledgers';
import { lengthOf } from '../dates/spans';
import { bridgeHint, ideaFor, ratioWords, tradeWords } from './breakWords';

const calendar = aCalendar();

function aBreak(startDate: string, endDate: string, cost: number) {
  return { startDate, endDate, cost, daysOff: lengthOf({ startDate, endDate }), offset: 0 };
}

it('words the trade of leave for days off', () => {
  expect(tradeWords(aBreak('2027-03-20', '2027-03-29', 4))).toBe('Take 4, get 10');
});

it('gives the ratio to one decimal at most', () => {
  expect(ratioWords(aBreak('2027-12-25', '2028-01-03', 3))).toBe('3.3×');
  expect(ratioWords(aBreak('2027-03-25', '2027-03-29', 1))).toBe('5×');
});

it.each([
  ['take Fri, get 4 days', '2027-04-30', 1],
  ['take Thu + Fri, get 5 days', '2027-04-29', 2],
  ['take 3 days, get 6 days', '2027-04-28', 3],
])('hints "%s" before the May bank holiday', (hint, startDate, cost) => {
  expect(bridgeHint(aBreak(startDate, '2027-05-03', cost), calendar)).toBe(hint);
});

it.each([
  ['Easter', '2027-03-20', '2027-03-29', 4],
  ['Long weekend', '2027-02-02', '2027-02-09', 6],
  ['A week off', '2027-02-06', '2027-02-14', 5],
  ['A week off', '2027-02-06', '2027-02-18', 9],
  ['Two weeks off', '2027-02-05', '2027-02-18', 10],
])('gives the name "%s" to the trip for %s to %s', (name, startDate, endDate, cost) => {
  const found = aBreak(startDate, endDate, cost);

  expect(ideaFor(found, calendar.daysIn(found))).toEqual({ name, startDate, endDate });
});
