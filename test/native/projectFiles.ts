import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

export const ROOT = path.resolve(__dirname, '../..');
export const ANDROID_MAIN = 'android/app/src/main';

/** Paths here are relative to the project's root. */
export function read(file: string): string {
  return readFileSync(path.join(ROOT, file), 'utf8');
}

export function namesIn(folder: string): string[] {
  return readdirSync(path.join(ROOT, folder))
    .filter(name => !name.startsWith('.'))
    .sort();
}

export function filesUnder(folder: string, extension: string): string[] {
  return readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(extension))
    .map(file => path.join(folder, file));
}

export function readAll(folder: string, extension: string): string {
  return filesUnder(folder, extension).map(read).join('\n');
}

/** What the pattern's first group captures, sorted and without repeats. */
export function captured(pattern: RegExp, text: string): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort();
}

export function readPlist(file: string): Record<string, unknown> {
  return plist.parse(read(file));
}

/** Attributes lose their prefix, so `android:name` is `name`. */
export function readAndroidManifest(): Record<string, unknown> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(read(`${ANDROID_MAIN}/AndroidManifest.xml`)).manifest;
}
