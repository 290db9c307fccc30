import type { PlaceReply } from '../../src/lib/places/lookedUpPlace';

/** A valid reply from the lookup server, with made-up weather. */
export function aPlaceReply(changes: Record<string, unknown> = {}): PlaceReply {
  return {
    id: 'evora-pt',
    name: 'Évora',
    otherNames: [],
    countryCode: 'PT',
    region: 'europe',
    lat: 38.57,
    lon: -7.91,
    breakTypes: ['culture', 'food'],
    bestMonths: [4, 5, 10],
    stayDaysMin: 2,
    stayDaysMax: 3,
    airport: 'LIS',
    airportPosition: { lat: 38.77, lon: -9.13 },
    about: 'A walled town on the Alentejo plain.',
    monthlyWeather: Array.from({ length: 12 }, (_, index) => ({
      month: index + 1,
      highC: 15 + index,
      lowC: 5,
      rainDays: 6,
    })),
    guide: {
      see: [{ name: 'Roman temple', note: 'Granite columns at the top of the town.' }],
      eatDrink: [],
      stay: [],
      nextPlaceIds: ['lisbon'],
    },
    ...changes,
  };
}
