import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import { z } from 'zod';

import { OBSERVED } from '../../src/data/holidays/storedHoliday';
import { readDay } from './labels';
import type { Day, ExportedCalendar } from './types';

const strings = z.array(z.string());

const correctionSchema = z.strictObject({
  for: strings,
  why: z.string(),
  source: z.string(),
  remove: strings.default([]),
  copy: z
    .strictObject({
      from: z.string().optional(),
      category: z.string().default('public'),
      only: strings.optional(),
    })
    .optional(),
  add: z.record(z.string(), z.array(z.iso.date())).default({}),
  rename: z.record(z.string(), z.string()).default({}),
  halve: strings.default([]),
  estimate: z.strictObject({ from: z.iso.date(), only: strings.optional() }).optional(),
});

export type Correction = z.infer<typeof correctionSchema>;

export interface CalendarSources {
  countryCode: string;
  own: ExportedCalendar;
  /** Every calendar of the package, by ids such as NZ and NZ-AUK. */
  all: Map<string, ExportedCalendar>;
}

export function readCorrections(): Correction[] {
  const text = readFileSync('scripts/holidays/corrections.yaml', 'utf8');
  return z.array(correctionSchema).parse(parse(text));
}

/** A day is picked by its date or its name. A holiday's name also picks its observed day. */
function isPicked(day: Day, picks: string[] | undefined): boolean {
  const handles = [day.date, day.name, day.name.replace(OBSERVED, '')];
  return !picks || picks.some(pick => handles.includes(pick));
}

function copiedDays({ copy }: Correction, { countryCode, own, all }: CalendarSources): Day[] {
  if (!copy) {
    return [];
  }
  const days = (copy.from ? all.get(copy.from) : own)?.days[copy.category];
  if (!days) {
    throw new Error(`${copy.from ?? countryCode} has no ${copy.category} holidays to copy`);
  }
  return days.map(day => readDay(day, countryCode)).filter(day => isPicked(day, copy.only));
}

function addedDays({ add }: Correction): Day[] {
  return Object.entries(add).flatMap(([name, dates]) =>
    dates.map((date): Day => ({ date, name, estimated: false, portion: 'full' })),
  );
}

function newName({ date, name }: Day, { rename }: Correction): string {
  const holiday = name.replace(OBSERVED, '');
  return rename[date] ?? rename[name] ?? name.replace(holiday, rename[holiday] ?? holiday);
}

function isNewEstimate(day: Day, { estimate }: Correction): boolean {
  return estimate !== undefined && day.date >= estimate.from && isPicked(day, estimate.only);
}

export function applyCorrection(
  days: Day[],
  correction: Correction,
  sources: CalendarSources,
): Day[] {
  const kept = days.filter(day => !isPicked(day, correction.remove));
  const copied = copiedDays(correction, sources).filter(
    day => !kept.some(({ date }) => date === day.date),
  );
  return [...kept, ...copied, ...addedDays(correction)].map(day => ({
    date: day.date,
    name: newName(day, correction),
    estimated: day.estimated || isNewEstimate(day, correction),
    portion: isPicked(day, correction.halve) ? 'half' : day.portion,
  }));
}
