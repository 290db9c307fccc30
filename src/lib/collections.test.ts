import { memoize, sortBy, toggled, upsert } from './collections';

it('works out each key’s result once', () => {
  const listOf = memoize((item: string) => [item]);

  expect(listOf('a')).toBe(listOf('a'));
  expect(listOf('b')).toEqual(['b']);
});

it('sorts a copy, with numbers by size', () => {
  const days = [10, 9, 1];

  expect(sortBy(days, day => day)).toEqual([1, 9, 10]);
  expect(days).toEqual([10, 9, 1]);
});

it('toggles an item in and out of a list', () => {
  expect(toggled([1, 2], 3)).toEqual([1, 2, 3]);
  expect(toggled([1, 2], 1)).toEqual([2]);
});

it('replaces the item with the same id', () => {
  const bought = { id: 'bought', days: 1 };
  const inLieu = { id: 'lieu', days: 2 };

  expect(upsert([bought, inLieu], { id: 'bought', days: 3 })).toEqual([
    inLieu,
    { id: 'bought', days: 3 },
  ]);
});
