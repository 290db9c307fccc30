import { fold } from './fold';

/** Names made ready for `wordMatcher`. */
export function searchable(names: string[]): string {
  return ` ${fold(names.join(' '))}`;
}

/** Whether every typed word starts some word of a `searchable` text, whatever the case or accents. */
export function wordMatcher(query: string): (text: string) => boolean {
  const wordStarts = fold(query)
    .split(' ')
    .map(word => ` ${word}`);
  return text => wordStarts.every(start => text.includes(start));
}
