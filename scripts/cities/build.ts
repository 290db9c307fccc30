import { readFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';

import { parse as parseCsv } from 'csv-parse/sync';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import type { AirportRow } from '../../src/data/cities';
import { fold } from '../../src/lib/text/fold';
import { writeJsonList } from '../countries/writeJson';
import { type Airport, type Town, townKnownAs, townMentionedIn, townsNear } from './towns';

/** A row of the OurAirports list. */
interface Listing {
  iata_code: string;
  type: string;
  name: string;
  municipality: string;
  scheduled_service?: string;
}

interface ServedAirport extends Airport {
  /** Shared by the airports of one city, but not by two cities of the same name. */
  cityId: string;
  otherNames: string[];
  weight: number;
}

const table = z
  .object({
    mainAirports: z.array(z.string()),
    leftOut: z.array(z.string()),
    cityNames: z.record(z.string(), z.string()),
    otherNames: z.record(z.string(), z.array(z.string())),
  })
  .parse(parseYaml(readFileSync('scripts/cities/cities.yaml', 'utf8')));

/** A big town with an airstrip ranks below a smaller one with a real airport. */
const WEIGHT_BY_TYPE: Record<string, number> = { large_airport: 20, medium_airport: 4 };
const VILLAGE_POPULATION = 1000;

/** Drops the suburb or state from "Paris (Orly)" and "Luton, Bedfordshire". */
function firstPlaceIn(text: string): string {
  return text.split(/[(,/]/)[0].trim();
}

function shortAirportName(name: string): string {
  return name.replace('International Airport', 'International').replace(/\s+/g, ' ').trim();
}

function locate(airport: Airport, listing: Listing, towns: Town[]): ServedAirport {
  const nearby = townsNear(airport, towns);
  const ownName: string | undefined = table.cityNames[airport.code];
  const listedName = firstPlaceIn(
    listing.municipality || airport.city || airport.name.replace(' Airport', ''),
  );
  const mentioned = ownName
    ? undefined
    : townMentionedIn(`${airport.city} ${listing.municipality} ${listing.name}`, nearby);
  const city = ownName ?? mentioned?.name ?? listedName;
  const town = mentioned ?? townKnownAs(city, nearby);
  return {
    ...airport,
    name: shortAirportName(listing.name),
    city,
    cityId: town ? `${city} ${town.lat}` : (ownName ?? airport.code),
    otherNames: table.otherNames[airport.code] ?? [],
    weight: (town?.population || VILLAGE_POPULATION) * (WEIGHT_BY_TYPE[listing.type] ?? 1),
  };
}

function mainAirportFirst(a: ServedAirport, b: ServedAirport): number {
  const isMain = (airport: Airport): number => Number(table.mainAirports.includes(airport.code));
  return isMain(b) - isMain(a) || b.weight - a.weight;
}

function groupByCity(airports: ServedAirport[]): ServedAirport[][] {
  const cities = new Map<string, ServedAirport[]>();
  for (const airport of airports) {
    cities.set(airport.cityId, [...(cities.get(airport.cityId) ?? []), airport]);
  }
  return [...cities.values()]
    .map(city => city.sort(mainAirportFirst))
    .sort(([a], [b]) => b.weight - a.weight || a.code.localeCompare(b.code));
}

function rowsOf(cityAirports: ServedAirport[]): AirportRow[] {
  const otherNames = cityAirports.flatMap(airport => airport.otherNames);
  return cityAirports.map(({ code, city, countryCode, name, lat, lon }) => {
    const names = [...new Set([city, ...otherNames].map(fold))];
    const words = new Set(fold(`${names.join(' ')} ${name} ${code}`).split(' '));
    return [
      code,
      city,
      countryCode,
      name,
      Number(lat.toFixed(2)),
      Number(lon.toFixed(2)),
      `|${names.join('|')}|`,
      ` ${[...words].join(' ')}`,
    ];
  });
}

async function build(listPath: string | undefined): Promise<void> {
  if (!listPath) {
    throw new Error('Pass the path of the OurAirports airports.csv. See docs/data.md.');
  }
  const { airports, towns } = (await json(process.stdin)) as { airports: Airport[]; towns: Town[] };
  const listings = new Map(
    parseCsv<Listing>(readFileSync(listPath), { columns: true })
      .filter(row => row.scheduled_service !== 'no' && !table.leftOut.includes(row.iata_code))
      .map(row => [row.iata_code, row]),
  );
  const served = airports.flatMap(airport => {
    const listing = listings.get(airport.code);
    return listing ? [locate(airport, listing, towns)] : [];
  });
  writeJsonList('src/data/cities/airports.json', groupByCity(served).flatMap(rowsOf));
}

build(process.argv[2]);
