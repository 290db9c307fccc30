import { readableStationName } from './stationName';

it.each([
  ['MIAMI INTL AP', 'Miami International Airport'],
  ['MelbourneOlympicPark', 'Melbourne Olympic Park'],
  ['Faro Airp.', 'Faro Airport'],
  ['MADRIDRETIRO', 'Madrid Retiro'],
])('shows the station "%s" as "%s"', (published, shown) => {
  expect(readableStationName(published)).toBe(shown);
});
