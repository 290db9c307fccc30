import type { PlaceFilters } from '../lib/places/placeFilters';

export type ParsedQuery = Pick<PlaceFilters, 'month' | 'length' | 'warmth' | 'region'>;

/** Reads a request such as "somewhere warm for a week in March" on the device. */
export interface QueryParser {
  isSupported(): Promise<boolean>;
  /** Resolves only the filters that the request names, or undefined when it can't be read. */
  parse(request: string): Promise<ParsedQuery | undefined>;
}
