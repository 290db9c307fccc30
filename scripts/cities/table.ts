import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import { z } from 'zod';

const tableSchema = z.strictObject({
  leadingAirports: z.array(z.array(z.string())),
  countryGateways: z.array(z.string()),
  leftOut: z.array(z.string()),
  countryCodes: z.record(z.string(), z.string()),
  cityNames: z.record(z.string(), z.string()),
  otherNames: z.record(z.string(), z.array(z.string())),
});

export const table = tableSchema.parse(parse(readFileSync('scripts/cities/cities.yaml', 'utf8')));
