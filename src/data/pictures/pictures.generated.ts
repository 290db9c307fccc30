// Written by scripts/art/render.ts.
// prettier-ignore
export const PICTURES: Record<string, () => number> = {
  'empty-trips': () => require('../../../assets/scenes/empty-trips.webp'),
  'kind-nature': () => require('../../../assets/scenes/kind-nature.webp'),
  'setup-allowance': () => require('../../../assets/scenes/setup-allowance.webp'),
  'setup-carry-over': () => require('../../../assets/scenes/setup-carry-over.webp'),
  'setup-city': () => require('../../../assets/scenes/setup-city.webp'),
  'setup-country': () => require('../../../assets/scenes/setup-country.webp'),
  'setup-region': () => require('../../../assets/scenes/setup-region.webp'),
  'setup-week': () => require('../../../assets/scenes/setup-week.webp'),
  'setup-year': () => require('../../../assets/scenes/setup-year.webp'),
};
