import { distanceKm } from './distance';

it('measures 5,540 km from Heathrow to JFK', () => {
  expect(distanceKm({ lat: 51.47, lon: -0.46 }, { lat: 40.64, lon: -73.78 })).toBeCloseTo(5540, -1);
});

it('takes the short way across the date line', () => {
  expect(distanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111, 0);
});
