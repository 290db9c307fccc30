const ABBREVIATIONS: [RegExp, string][] = [
  [/\b(Airp\b\.?|Ap\b|Arpt\b|Apt\b|Aero\b(?!\p{L}))/gu, 'Airport'],
  [/\b(Intl|Int'l|Int)\b\.?/g, 'International'],
];

function capitalised(word: string): string {
  return word[0] + word.slice(1).toLowerCase();
}

/** Weather services write names as "MIAMI INTL AP", "AinSefra" or "Hong_Kong". */
export function readableStationName(published: string): string {
  let name = published
    .replace(/_/g, ' ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/\p{Lu}{2,}/gu, capitalised);

  for (const [short, full] of ABBREVIATIONS) {
    name = name.replace(short, full);
  }
  return name.replace(/\s+/g, ' ').trim();
}
