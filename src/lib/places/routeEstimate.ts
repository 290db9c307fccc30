import { distanceKm } from './distance';
import { flightMinutes } from './flightMinutes';
import type { PlaceSummary, Position } from './place';

export interface Home extends Position {
  airport: string;
  countryCode: string;
}

export interface Currency {
  code: string;
  perUsd: number;
}

export interface RouteEstimate {
  flightMinutes: number;
  fareLow: number;
  fareHigh: number;
  currency: string;
}

const NO_FLIGHT_WITHIN_KM = 200;

/** A fit to published fares, with the band that holds most of them. */
const RETURN_FARE = { baseUsd: 336, usdPerKm: 0.083, low: 0.5, high: 1.3, withinEurope: 0.57 };

const EUROPE = (
  'AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT JE LI LT ' +
  'LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SJ SK SM TR UA VA XK'
).split(' ');

/** Undefined when the place is too near home to fly to. */
export function flightMinutesTo(place: PlaceSummary, home: Home): number | undefined {
  const isNear = place.airport === home.airport || distanceKm(home, place) < NO_FLIGHT_WITHIN_KM;
  return isNear ? undefined : flightMinutes(home, place.airportPosition);
}

/** Two significant figures, and never finer than fives. */
function roundFare(amount: number): number {
  return Math.round(Number(amount.toPrecision(2)) / 5) * 5;
}

export function estimateRoute(
  place: PlaceSummary,
  home: Home,
  currency: Currency,
): RouteEstimate | undefined {
  const minutes = flightMinutesTo(place, home);
  if (minutes === undefined) {
    return undefined;
  }
  const { baseUsd, usdPerKm, low, high, withinEurope } = RETURN_FARE;
  const isWithinEurope = place.region === 'europe' && EUROPE.includes(home.countryCode);
  const usd = baseUsd + usdPerKm * distanceKm(home, place.airportPosition);
  const centre = usd * (isWithinEurope ? withinEurope : 1) * currency.perUsd;
  return {
    flightMinutes: minutes,
    fareLow: roundFare(centre * low),
    fareHigh: roundFare(centre * high),
    currency: currency.code,
  };
}
