import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

const CORRECTIONS: Record<string, string> = parse(
  readFileSync(path.join(__dirname, 'stationNames.yaml'), 'utf8'),
);

function capitalised(word: string): string {
  return word[0] + word.slice(1).toLowerCase();
}

/** Weather services write names as "MIAMI INTL AP", "AinSefra" or "Hong_Kong". */
export function readableStationName(published: string): string {
  const tidied = published
    .replace(/[_\s]+/g, ' ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/\p{Lu}{2,}/gu, capitalised)
    .replace(/\b(Airp|Ap|Arpt|Apt|Aero)\b\.?/g, 'Airport')
    .replace(/\b(Intl|Int'l|Int)\b\.?/g, 'International')
    .trim();

  return CORRECTIONS[tidied] ?? tidied;
}
