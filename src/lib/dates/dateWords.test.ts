import { dateWordsFor, monthAndYear, weekdaysWords } from './dateWords';

const british = dateWordsFor('dayFirst');
const american = dateWordsFor('monthFirst');

it.each([
  ['day', '31 March', 'March 31'],
  ['dayAndYear', '31 March 2027', 'March 31, 2027'],
  ['shortWeekday', 'Wed 31 March', 'Wed March 31'],
  ['weekday', 'Wednesday 31 March', 'Wednesday, March 31'],
] as const)('writes a %s as "%s" or "%s"', (form, dayFirst, monthFirst) => {
  expect(british[form]('2027-03-31')).toBe(dayFirst);
  expect(american[form]('2027-03-31')).toBe(monthFirst);
});

it.each([
  ['20 Mar', 'Mar 20', '2027-03-20', '2027-03-20'],
  ['20–29 Mar', 'Mar 20–29', '2027-03-20', '2027-03-29'],
  ['29 May – 6 Jun', 'May 29 – Jun 6', '2027-05-29', '2027-06-06'],
])('writes a span as "%s" or "%s"', (dayFirst, monthFirst, startDate, endDate) => {
  expect(british.span({ startDate, endDate })).toBe(dayFirst);
  expect(american.span({ startDate, endDate })).toBe(monthFirst);
});

it.each([
  ['1 Jan – 31 Dec 2027', 'Jan 1 – Dec 31, 2027', '2027-01-01', '2027-12-31'],
  ['6 Apr 2027 – 5 Apr 2028', 'Apr 6, 2027 – Apr 5, 2028', '2027-04-06', '2028-04-05'],
])('writes a year as "%s" or "%s"', (dayFirst, monthFirst, startDate, endDate) => {
  expect(british.spanAndYear({ startDate, endDate })).toBe(dayFirst);
  expect(american.spanAndYear({ startDate, endDate })).toBe(monthFirst);
});

it('gives a span’s year only when it is not today’s', () => {
  const span = { startDate: '2028-07-03', endDate: '2028-07-14' };

  expect(british.spanFrom('2027-12-31', span)).toBe('3–14 Jul 2028');
  expect(british.spanFrom('2028-01-01', span)).toBe('3–14 Jul');
});

it('heads a month with its name and year', () => {
  expect(monthAndYear('2027-12')).toBe('December 2027');
});

it.each([
  [[1, 2, 3], 'Mon–Wed'],
  [[0, 1, 2, 3, 4], 'Sun–Thu'],
  [[1, 2], 'Mon, Tue'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('writes the working week %j as "%s"', (weekdays, text) => {
  expect(weekdaysWords(weekdays)).toBe(text);
});
