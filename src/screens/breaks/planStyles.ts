import type { PlanStyle } from '../../lib/breaks/planYear';

export const STYLE_WORDS: Record<PlanStyle, { name: string; rule: string; needs: string }> = {
  aroundHolidays: {
    name: 'Around holidays',
    rule: 'every break holds a holiday',
    needs: 'a break around a holiday',
  },
  longWeekends: { name: 'Long weekends', rule: 'breaks of any length', needs: 'a break of 3 days' },
  fullWeeks: {
    name: 'Full weeks',
    rule: 'every break is 9 days or more',
    needs: 'a break of 9 days',
  },
  oneBigTrip: {
    name: 'One big trip',
    rule: 'one break of 14 days or more',
    needs: 'a break of 14 days',
  },
};
