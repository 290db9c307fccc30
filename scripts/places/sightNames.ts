const FILLER_WORDS = new Set(
  `the of and at in on a s d l de del della dei delle degli di da do dos das du des la le les el los
  las il al der die den van von y e et national`.split(/\s+/),
);

/** Words that say what a sight is and not which one. Those of one line mean the same. */
const GENERIC_WORDS = [
  'saint st san santa santo sao sankt sainte agios agia',
  'church cathedral basilica chapel duomo catedral cathedrale iglesia igreja eglise chiesa kirche',
  'monastery abbey convent mosteiro monasterio',
  'temple temples shrine pagoda wat pura ji',
  'mosque masjid',
  'castle fort fortress citadel castillo castelo castello chateau schloss fortaleza',
  'palace palacio palazzo palais',
  'museum museums gallery museo museu musee galleria',
  'square plaza piazza praca place platz',
  'market markets bazaar souk souq mercado mercato marche',
  'park garden gardens reserve parque parc parco jardin jardim',
  'beach beaches bay cove playa praia plage spiaggia cala anse',
  'island islands isle isla ilha ile isola ko koh pulau',
  'mount mt mountain mountains peak hill hills volcano monte mont cerro pico volcan jebel',
  'lake lakes lagoon lago lac laguna lagoa',
  'falls waterfall waterfalls cascada',
  'cave caves grotto cueva grotta',
  'gorge canyon',
  'valley valle',
  'bridge ponte pont puente',
  'tower towers torre',
  'street road avenue',
  'town city village quarter district',
  'ruins site archaeological',
  'botanic botanical botanico',
  'old',
  'river',
  'lighthouse',
  'harbour harbor port',
];

const KIND_OF_WORD = new Map(
  GENERIC_WORDS.flatMap(line => line.split(' ').map(word => [word, line] as const)),
);

/** A name without its case, accents, word order and filler words. */
export interface SightName {
  /** The words that tell this sight from others: "belem". */
  own: string[];
  /** What it is: a tower. */
  kinds: string[];
}

function plain(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\p{M}\p{Lm}]/gu, '')
    .toLowerCase();
}

export function sightName(name: string): SightName {
  const words = plain(name)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word !== '' && !FILLER_WORDS.has(word));

  return {
    own: words.filter(word => !KIND_OF_WORD.has(word)).sort(),
    kinds: words.flatMap(word => KIND_OF_WORD.get(word) ?? []).sort(),
  };
}

/**
 * True when two names have the same words of their own and the listed one is of every kind that
 * the written one claims. "Belém Tower" is "Torre de Belém", but "Belém Mosque" is not "Belém".
 */
export function isSameSight(written: SightName, listed: SightName): boolean {
  return (
    written.own.join() === listed.own.join() &&
    written.kinds.every(kind => listed.kinds.includes(kind))
  );
}

function letterPairs(name: SightName): Set<string> {
  const letters = ` ${name.own.join(' ')} `;
  return new Set([...letters.slice(1)].map((letter, index) => letters[index] + letter));
}

/** From 0 to 1: the share of letter pairs that two names have in common. */
export function likeness(a: SightName, b: SightName): number {
  const [first, second] = [letterPairs(a), letterPairs(b)];
  const shared = [...first].filter(pair => second.has(pair)).length;
  return (2 * shared) / (first.size + second.size);
}
