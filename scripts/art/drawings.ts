import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

export const ROOT = path.join(__dirname, '../..');

const FOLDERS = ['places', 'scenes'];

/** The source of one picture: art/<folder>/<key>.svg. */
export interface Drawing {
  folder: string;
  key: string;
}

/** The drawings with these keys, or all of them when no key is given. */
export function findDrawings(keys: string[]): Drawing[] {
  const all = FOLDERS.flatMap(folder =>
    readdirSync(path.join(ROOT, 'art', folder))
      .filter(file => file.endsWith('.svg'))
      .map(file => ({ folder, key: path.basename(file, '.svg') })),
  );
  if (keys.length === 0) {
    return all;
  }

  return keys.map(key => {
    const drawing = all.find(each => each.key === key);
    if (!drawing) {
      throw new Error(`There is no ${key}.svg in art/places or art/scenes`);
    }
    return drawing;
  });
}

/** The drawing at 1080 × 810, with the shared parts in reach of its <use> elements. */
export function rasterise({ folder, key }: Drawing): Sharp {
  const parts = readFileSync(path.join(ROOT, 'art/parts.svg'), 'utf8');
  const scene = readFileSync(path.join(ROOT, 'art', folder, `${key}.svg`), 'utf8');
  // The scene comes first, so that an id of its own wins over a part of the same name.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="810">${scene}${parts}</svg>`;

  return sharp(Buffer.from(svg)).flatten();
}
