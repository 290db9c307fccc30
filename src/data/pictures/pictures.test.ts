import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { BREAK_TYPES } from '../../lib/places/place';
import { placeSummaries } from '../places';
import { PICTURES } from './pictures.generated';

function picturesIn(name) {
  const folder = path.join(__dirname, '../../../assets', name);
  return readdirSync(folder).map(file => ({
    key: path.basename(file, '.webp'),
    bytes: readFileSync(path.join(folder, file)),
  }));
}

const keysOf = list => list.map(picture => picture.key).sort();

const placePictures = picturesIn('places');
const scenes = picturesIn('scenes');
const pictures = [...placePictures, ...scenes];

it('has one picture for every place', () => {
  const imageKeys = placeSummaries().map(place => place.imageKey);

  expect(keysOf(placePictures)).toEqual(imageKeys.sort());
});

it.each(BREAK_TYPES)('has a general scene for a %s break', type => {
  expect(keysOf(scenes)).toContain(`kind-${type}`);
});

it.each(['spring', 'summer', 'autumn', 'winter'])('has a general scene for %s', season => {
  expect(keysOf(scenes)).toContain(`season-${season}`);
});

it('lists every picture in the index, under a key of its own', () => {
  expect(Object.keys(PICTURES).sort()).toEqual(keysOf(pictures));
});

it('has no two pictures alike', () => {
  const hashes = pictures.map(({ bytes }) => createHash('sha256').update(bytes).digest('hex'));

  expect(new Set(hashes).size).toBe(pictures.length);
});

it('has every picture at 1080 by 810', async () => {
  const headers = await Promise.all(pictures.map(({ bytes }) => sharp(bytes).metadata()));
  const sizes = new Set(headers.map(({ width, height }) => `${width} by ${height}`));

  expect([...sizes]).toEqual(['1080 by 810']);
});

it('weighs under 12 MB in all', () => {
  const total = pictures.reduce((sum, { bytes }) => sum + bytes.length, 0);

  expect(total).toBeLessThan(12_000_000);
});
