import { sortBy } from '../collections';
import type { IsoDate } from './dates';

/** A setting that holds from its date until the next change. */
export interface Change {
  from: IsoDate;
}

/** The date of a history's first entry, and of a change that corrects all of it. */
export const ALWAYS: IsoDate = '2000-01-01';

export function inForceOn<Entry extends Change>(history: Entry[], date: IsoDate): Entry {
  return history.findLast(entry => entry.from <= date) ?? history[0];
}

/** Makes a change that holds from its date onward, replacing any later ones. */
export function changedOnward<Entry extends Change>(history: Entry[], change: Entry): Entry[] {
  return [...history.filter(entry => entry.from < change.from), change];
}

/** Makes a change that holds until the next one. A change from `ALWAYS` replaces them all. */
export function changedUntilNext<Entry extends Change>(history: Entry[], change: Entry): Entry[] {
  if (change.from === ALWAYS) {
    return [change];
  }
  const others = history.filter(entry => entry.from !== change.from);
  return sortBy([...others, change], entry => entry.from);
}
