/**
 * Renders art/icon to the app icons and launch-screen marks of both native projects.
 *
 *   npx tsx scripts/art/icons.ts
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { ROOT } from './drawings';

const IOS = path.join(ROOT, 'ios/Longaway/Images.xcassets');
const ANDROID = path.join(ROOT, 'android/app/src/main/res');
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The layers are drawn on Android's 108-point canvas, of which a launcher shows the middle 72. */
const CANVAS_POINTS = 108;
const LEGACY_ICON_POINTS = 48;
const LAUNCH_MARK_POINTS = 144;
const CORNER_RADII = { square: 0, rounded: 14, circle: 36 };

type Layer = 'background' | 'mark' | 'monochrome';

const FULL_COLOUR: Layer[] = ['background', 'mark'];

function source(layer: Layer): string {
  return readFileSync(path.join(ROOT, 'art/icon', `${layer}.svg`), 'utf8');
}

function adaptiveLayer(layer: Layer, pixels: number): Sharp {
  return sharp(Buffer.from(source(layer))).resize(pixels);
}

function icon(layers: Layer[], shape: keyof typeof CORNER_RADII, pixels: number): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="18 18 72 72">
      <clipPath id="shape">
        <rect x="18" y="18" width="72" height="72" rx="${CORNER_RADII[shape]}"/>
      </clipPath>
      <g clip-path="url(#shape)">${layers.map(source).join('')}</g>
    </svg>`;
  return sharp(Buffer.from(svg));
}

async function writeIosImages(): Promise<void> {
  const icons = {
    // The App Store refuses a main icon that has an alpha channel.
    'App-Icon-1024x1024@1x.png': icon(FULL_COLOUR, 'square', 1024).flatten(),
    'App-Icon-dark.png': icon(['mark'], 'square', 1024),
    'App-Icon-tinted.png': icon(['monochrome'], 'square', 1024).flatten(),
  };
  for (const [name, image] of Object.entries(icons)) {
    await image.toFile(path.join(IOS, 'AppIcon.appiconset', name));
  }

  for (const scale of [2, 3]) {
    const file = path.join(IOS, `SplashScreenLogo.imageset/logo@${scale}x.png`);
    await icon(FULL_COLOUR, 'circle', LAUNCH_MARK_POINTS * scale).toFile(file);
  }
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
  const icons = {
    ic_launcher: icon(FULL_COLOUR, 'rounded', LEGACY_ICON_POINTS * scale),
    ic_launcher_round: icon(FULL_COLOUR, 'circle', LEGACY_ICON_POINTS * scale),
    ic_launcher_background: adaptiveLayer('background', CANVAS_POINTS * scale),
    ic_launcher_foreground: adaptiveLayer('mark', CANVAS_POINTS * scale),
    ic_launcher_monochrome: adaptiveLayer('monochrome', CANVAS_POINTS * scale),
  };
  for (const [name, image] of Object.entries(icons)) {
    const file = path.join(ANDROID, `mipmap-${density}/${name}.webp`);
    await image.webp({ lossless: true }).toFile(file);
  }

  const launchMark = icon(FULL_COLOUR, 'circle', LAUNCH_MARK_POINTS * scale);
  await launchMark.toFile(path.join(ANDROID, `drawable-${density}/splashscreen_logo.png`));
}

async function main(): Promise<void> {
  await writeIosImages();
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidImages(density, scale);
  }
}

main();
