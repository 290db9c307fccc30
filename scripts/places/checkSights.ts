/**
 * Looks for each guide's sights, by name and near the place, in two public lists.
 *
 *   npx tsx scripts/places/checkSights.ts <wikivoyage.csv.gz> <wikidata.csv.gz> [PT ES ...]
 *
 * For each miss, correct the sight, or add it to the place's `listedAs` or `unlisted`.
 */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { distanceKm } from '../../src/lib/places/distance';
import type { Position } from '../../src/lib/places/place';
import { csvRows } from './csv';
import { readGuides, type Guide } from './guideFiles';
import { isSameSight, likeness, sightName, type SightName } from './sightNames';

/** Candidates come from further than a place's own radius, to show when that is too small. */
const CANDIDATES_WITHIN_KM = 150;
const CANDIDATES_SHOWN = 4;
const OUTCOMES = ['direct', 'through listedAs', 'unlisted', 'missed'] as const;

type Outcome = (typeof OUTCOMES)[number];

interface Listing extends Position {
  title: string;
}

interface NearListing {
  title: string;
  name: SightName;
  km: number;
}

function readListings(file: string): Listing[] {
  return csvRows(gunzipSync(readFileSync(file))).map(row => ({
    title: row.name,
    lat: Number(row.lat),
    lon: Number(row.lon),
  }));
}

function listingsNear(guide: Guide, listings: Listing[]): NearListing[] {
  return listings
    .filter(listing => distanceKm(guide, listing) <= CANDIDATES_WITHIN_KM)
    .map(listing => ({
      title: listing.title,
      name: sightName(listing.title),
      km: distanceKm(guide, listing),
    }));
}

function outcomeFor(sight: string, guide: Guide, near: NearListing[]): Outcome {
  const isListed = (title: string): boolean => {
    const name = sightName(title);
    return near.some(each => each.km <= guide.sightsWithinKm && isSameSight(name, each.name));
  };

  if (isListed(sight)) {
    return 'direct';
  }
  if (sight in guide.listedAs && isListed(guide.listedAs[sight])) {
    return 'through listedAs';
  }
  return sight in guide.unlisted ? 'unlisted' : 'missed';
}

function candidatesFor(sight: string, near: NearListing[]): string[] {
  const name = sightName(sight);
  const ranked = near
    .map(listing => ({ ...listing, score: likeness(name, listing.name) }))
    .sort((a, b) => b.score - a.score || a.km - b.km)
    .map(listing => `${listing.title} (${Math.round(listing.km)} km)`);

  return [...new Set(ranked)].slice(0, CANDIDATES_SHOWN);
}

function main([wikivoyageFile, wikidataFile, ...countryCodes]: string[]): void {
  if (!wikidataFile) {
    throw new Error('Usage: checkSights.ts <wikivoyage.csv.gz> <wikidata.csv.gz> [country codes]');
  }
  const { guides, problems } = readGuides(countryCodes);
  const listings = [wikivoyageFile, wikidataFile].flatMap(readListings);

  const outcomes: Outcome[] = [];
  for (const guide of guides) {
    const near = listingsNear(guide, listings);
    for (const sight of Object.keys(guide.see)) {
      const outcome = outcomeFor(sight, guide, near);
      outcomes.push(outcome);
      if (outcome === 'missed') {
        const nearest = candidatesFor(sight, near).join('; ');
        problems.push(`${guide.countryCode} ${guide.id}: missed "${sight}". Nearest: ${nearest}`);
      }
    }
  }

  problems.forEach(problem => console.log(problem));
  console.log(`${outcomes.length} sights in ${guides.length} places`);
  for (const outcome of OUTCOMES) {
    const count = outcomes.filter(each => each === outcome).length;
    console.log(`  ${outcome}: ${count} (${((100 * count) / outcomes.length).toFixed(1)}%)`);
  }
  process.exitCode = problems.length > 0 ? 1 : 0;
}

main(process.argv.slice(2));
