import { parse } from 'csv-parse/sync';

export type CsvRow = Record<string, string>;

/** The rows of a CSV file, keyed by its header. */
export function csvRows(contents: Buffer): CsvRow[] {
  return parse(contents, { columns: true });
}
