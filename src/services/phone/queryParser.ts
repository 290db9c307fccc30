import { z } from 'zod';
import { OnDeviceModel } from '../../../modules/on-device-model';
import { REGIONS } from '../../lib/places/place';
import { STAY_LENGTHS, WARMTHS } from '../../lib/places/placeFilters';
import type { ParsedQuery, QueryParser } from '../queryParser';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const answerSchema = z.object({
  month: z.enum(['any', ...MONTHS]),
  length: z.enum(['any', ...STAY_LENGTHS]),
  warmth: z.enum(['any', ...WARMTHS]),
  region: z.enum(['any', ...REGIONS]),
});

const CHOICES = Object.fromEntries(
  Object.entries(answerSchema.shape).map(([field, values]) => [field, values.options]),
);

const INSTRUCTIONS = `Turn a holiday request into search filters.
Answer "any" for each filter that the request does not mention. Do not guess.
length is the number of days away: a weekend is 2-3, a week is 7-10, two weeks is 11+.
warmth is the weather wanted: snow is cold, sun is warm.
region is where to go: caribbean includes Central America.`;

function namedFilters(answer: z.infer<typeof answerSchema>): ParsedQuery | undefined {
  const filters: ParsedQuery = {};
  if (answer.month !== 'any') {
    filters.month = MONTHS.indexOf(answer.month) + 1;
  }
  if (answer.length !== 'any') {
    filters.length = answer.length;
  }
  if (answer.warmth !== 'any') {
    filters.warmth = answer.warmth;
  }
  if (answer.region !== 'any') {
    filters.region = answer.region;
  }
  return Object.keys(filters).length > 0 ? filters : undefined;
}

export const queryParser: QueryParser = {
  async isSupported() {
    return OnDeviceModel ? OnDeviceModel.isAvailable() : false;
  },

  async parse(request) {
    if (!OnDeviceModel) {
      return undefined;
    }
    try {
      const answer = await OnDeviceModel.choose(INSTRUCTIONS, request, CHOICES);
      return namedFilters(answerSchema.parse(JSON.parse(answer)));
    } catch {
      // The model rejects a language that it lacks, an overlong request and an unsafe one.
      return undefined;
    }
  },
};
