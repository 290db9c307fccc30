import type { LookedUpPlace } from '../lib/places/lookedUpPlace';

export type LookupResult =
  { outcome: 'found'; place: LookedUpPlace } | { outcome: 'notFound' | 'offline' };

/** The app's only outbound request. It sends the name and nothing else. */
export interface PlaceLookup {
  find(name: string): Promise<LookupResult>;
}
