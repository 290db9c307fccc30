/**
 * Renders art/places and art/scenes to WebP files under assets/, and writes the image index.
 *
 *   npx tsx scripts/art/render.ts [lisbon kind-city ...]
 *
 * With keys, it renders only those and leaves the index alone.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { findDrawings, rasterise, ROOT, type Drawing } from './drawings';

const WEBP_OPTIONS = { preset: 'picture', quality: 76, effort: 6, smartSubsample: true } as const;

function assetPath({ folder, key }: Drawing): string {
  return `assets/${folder}/${key}.webp`;
}

function writeIndex(drawings: Drawing[]): void {
  const lines = [
    '// Written by scripts/art/render.ts.',
    '// prettier-ignore',
    'export const PICTURES: Record<string, () => number> = {',
    ...drawings.map(each => `  '${each.key}': () => require('../../../${assetPath(each)}'),`),
    '};\n',
  ];
  writeFileSync(path.join(ROOT, 'src/data/pictures/pictures.generated.ts'), lines.join('\n'));
}

async function main(keys: string[]): Promise<void> {
  const drawings = findDrawings(keys);
  for (const drawing of drawings) {
    try {
      const file = path.join(ROOT, assetPath(drawing));
      const { size } = await rasterise(drawing).webp(WEBP_OPTIONS).toFile(file);
      console.log(`${drawing.key}: ${Math.round(size / 1000)} kB`);
    } catch (error) {
      console.error(`${drawing.key}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }

  if (keys.length === 0) {
    writeIndex(drawings);
  }
}

main(process.argv.slice(2));
