import { fold } from './fold';

it('drops case and accents', () => {
  expect(fold('São Tomé İzmir Huế')).toBe('sao tome izmir hue');
});

it.each([
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
  ['Łódź', 'lodz'],
  ['Đà Nẵng', 'da nang'],
  ['Ærø', 'aero'],
  ['Şanlıurfa', 'sanliurfa'],
  ['Þórshöfn', 'thorshofn'],
])('spells %s as %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

it('drops apostrophes without leaving a gap', () => {
  expect(fold("Xi’an N'Djamena Nukuʻalofa")).toBe('xian ndjamena nukualofa');
});

it('turns other punctuation and runs of space into single spaces', () => {
  expect(fold('  St. Pierre –  (Cluj-Napoca) ')).toBe('st pierre cluj napoca');
});

it('keeps the letters of other scripts', () => {
  expect(fold('Москва 東京 서울 दिल्ली')).toBe('москва 東京 서울 दिल्ली');
});
