import { isSameSight, sightName } from './sightNames';

const matches = (written, listed) => isSameSight(sightName(written), sightName(listed));

it('ignores case and accents', () => {
  expect(matches('Belém Tower', 'BELEM tower')).toBe(true);
});

it('ignores word order and filler words', () => {
  expect(matches('São Jorge Castle', 'The Castle of São Jorge')).toBe(true);
});

it('knows a generic word in another language', () => {
  expect(matches('Belém Tower', 'Torre de Belém')).toBe(true);
});

it('does not find an invented sight that borrows the name of a district', () => {
  expect(matches('Belém Mosque', 'Belém')).toBe(false);
});

it('does not find a sight that has a word of its own added', () => {
  expect(matches('Belém Glass Tower', 'Belém Tower')).toBe(false);
});
