import { fold } from '../../src/lib/text/fold';

export interface Position {
  countryCode: string;
  lat: number;
  lon: number;
}

export interface Town extends Position {
  name: string;
  otherNames: string[];
  population: number;
}

const KM_PER_DEGREE = 111;
const CATCHMENT_KM = 75;

function isNear(airport: Position, town: Position): boolean {
  const north = town.lat - airport.lat;
  const east = (town.lon - airport.lon) * Math.cos((airport.lat * Math.PI) / 180);
  return Math.hypot(north, east) * KM_PER_DEGREE <= CATCHMENT_KM;
}

/** The towns that an airport could serve, biggest first. */
export function townsNear(airport: Position, towns: Town[]): Town[] {
  return towns
    .filter(town => town.countryCode === airport.countryCode && isNear(airport, town))
    .sort((a, b) => b.population - a.population);
}

/** The first town whose name stands as whole words in the text. */
export function townMentionedIn(text: string, towns: Town[]): Town | undefined {
  const words = ` ${fold(text)} `;
  return towns.find(town => words.includes(` ${fold(town.name)} `));
}

/** The first town that goes by this name in any language. */
export function townKnownAs(name: string, towns: Town[]): Town | undefined {
  const wanted = fold(name);
  return towns.find(town => [town.name, ...town.otherNames].some(other => fold(other) === wanted));
}
