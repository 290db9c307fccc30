/**
 * Lays drawings side by side, each as an Explore card with Home's 2:1 crop below it.
 *
 *   npx tsx scripts/art/contactSheet.ts <sheet.png> [lisbon kind-city ...]
 */
import sharp, { type OverlayOptions } from 'sharp';
import { findDrawings, rasterise } from './drawings';

const COLUMNS = 5;
const GAP = 10;
const WIDTH = 340;
const LABEL_HEIGHT = 24;
const CARD_HEIGHT = 255;
const CROP_HEIGHT = 170;
const CELL_WIDTH = WIDTH + GAP;
const CELL_HEIGHT = LABEL_HEIGHT + CARD_HEIGHT + GAP + CROP_HEIGHT + GAP;

function label(key: string): Buffer {
  return Buffer.from(
    `<svg width="${WIDTH}" height="${LABEL_HEIGHT}">
      <text y="18" font-family="sans-serif" font-size="16">${key}</text>
    </svg>`,
  );
}

async function main([output, ...keys]: string[]): Promise<void> {
  if (!output?.endsWith('.png')) {
    throw new Error('Usage: contactSheet.ts <sheet.png> [keys]');
  }
  const drawings = findDrawings(keys);

  const layers: OverlayOptions[] = [];
  for (const [index, drawing] of drawings.entries()) {
    const left = GAP + (index % COLUMNS) * CELL_WIDTH;
    const top = Math.floor(index / COLUMNS) * CELL_HEIGHT;
    const card = await rasterise(drawing).resize(WIDTH, CARD_HEIGHT).png().toBuffer();
    const crop = await sharp(card).resize(WIDTH, CROP_HEIGHT).toBuffer();
    layers.push(
      { input: label(drawing.key), left, top },
      { input: card, left, top: top + LABEL_HEIGHT },
      { input: crop, left, top: top + LABEL_HEIGHT + CARD_HEIGHT + GAP },
    );
  }

  const width = GAP + Math.min(drawings.length, COLUMNS) * CELL_WIDTH;
  const height = Math.ceil(drawings.length / COLUMNS) * CELL_HEIGHT;
  await sharp({ create: { width, height, channels: 3, background: '#eef2f0' } })
    .composite(layers)
    .toFile(output);
}

main(process.argv.slice(2));
