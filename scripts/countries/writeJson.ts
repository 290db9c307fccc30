import { writeFileSync } from 'node:fs';

/** Writes a JSON array with one item a line, so that a refresh makes a readable diff. */
export function writeJsonList(path: string, items: unknown[]): void {
  const lines = items.map(item => JSON.stringify(item));
  writeFileSync(path, `[\n${lines.join(',\n')}\n]\n`);
}

/** Writes a JSON object with one entry a line. */
export function writeJsonTable(path: string, entries: [string, unknown][]): void {
  const lines = entries.map(([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`);
  writeFileSync(path, `{\n${lines.join(',\n')}\n}\n`);
}
