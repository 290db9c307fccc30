import { aPlaceReply } from '../../../test/native/aPlaceReply';
import { lookedUpPlaceSchema, placeReplySchema, toLookedUpPlace } from './lookedUpPlace';

const NOON = new Date('2027-03-05T12:00:00Z');
const { monthlyWeather, guide } = aPlaceReply();

describe('a looked-up place', () => {
  it('has an id that no bundled place can have', () => {
    expect(toLookedUpPlace(aPlaceReply({ id: 'lisbon' }), NOON).id).toBe('lookup-lisbon');
  });

  it('takes the general picture of its main kind of break', () => {
    const reply = aPlaceReply({ breakTypes: ['beach', 'food'] });

    expect(toLookedUpPlace(reply, NOON).imageKey).toBe('kind-beach');
  });

  it('lists the highs of its weather for the filters', () => {
    const { highsC } = toLookedUpPlace(aPlaceReply(), NOON);

    expect(highsC).toEqual([15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26]);
  });

  it('reads back from storage unchanged', () => {
    const place = toLookedUpPlace(aPlaceReply(), NOON);

    expect(lookedUpPlaceSchema.parse(JSON.parse(JSON.stringify(place)))).toEqual(place);
  });

  it('stays under 15,000 characters with every text and list at its limit', () => {
    const section = Array(8).fill({ name: 'n'.repeat(80), note: 'n'.repeat(240) });
    const longest = aPlaceReply({
      id: 'i'.repeat(60),
      name: 'n'.repeat(80),
      otherNames: Array(8).fill('n'.repeat(80)),
      about: 'a'.repeat(800),
      guide: {
        see: section,
        eatDrink: section,
        stay: section,
        nextPlaceIds: Array(4).fill('i'.repeat(60)),
      },
    });

    const place = toLookedUpPlace(placeReplySchema.parse(longest), NOON);

    expect(JSON.stringify(place).length).toBeLessThan(15_000);
  });
});

describe('a reply', () => {
  it('loses fields that the app does not know', () => {
    expect(placeReplySchema.parse(aPlaceReply({ advert: 'Buy now' }))).toEqual(aPlaceReply());
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['an About of 801 characters', { about: 'a'.repeat(801) }],
    ['a slash in its id', { id: 'a/b' }],
    ['a latitude of 91', { lat: 91 }],
    ['an unknown region', { region: 'atlantis' }],
    ['no kind of break', { breakTypes: [] }],
    ['a stay of 5 to 3 days', { stayDaysMin: 5, stayDaysMax: 3 }],
    ['11 months of weather', { monthlyWeather: monthlyWeather.slice(0, 11) }],
    ['months out of order', { monthlyWeather: [...monthlyWeather].reverse() }],
    ['lows above its highs', { monthlyWeather: monthlyWeather.map(row => ({ ...row, lowC: 40 })) }],
    ['9 sights', { guide: { ...guide, see: Array(9).fill(guide.see[0]) } }],
  ])('is refused with %s', (_fault, changes) => {
    expect(placeReplySchema.safeParse(aPlaceReply(changes)).success).toBe(false);
  });
});
