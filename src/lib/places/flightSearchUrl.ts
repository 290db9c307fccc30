import type { DateSpan } from '../dates/dates';

export function flightSearchUrl(fromAirport: string, toAirport: string, dates?: DateSpan): string {
  const route = `Flights from ${fromAirport} to ${toAirport}`;
  const query = dates ? `${route} on ${dates.startDate} through ${dates.endDate}` : route;
  return `https://www.google.com/travel/flights?q=${encodeURIComponent(query)}`;
}
