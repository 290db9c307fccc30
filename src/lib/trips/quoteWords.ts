import type { IsoDate } from '../dates/dates';
import { holds } from '../dates/spans';
import { countOf } from '../text/plural';
import type { Quote } from './quote';

function leftOrOver(remaining: number): string {
  return remaining < 0 ? `${-remaining} over` : `${remaining} left`;
}

/** "costs 4 days · 19 left after", with a line for each leave year when it touches two. */
export function quoteWords({ cost, years }: Quote, today: IsoDate): string {
  const costs = `costs ${countOf(cost, 'day')}`;
  if (years.length > 1) {
    const parts = years.map(
      part => `${part.cost} from ${part.year.name} · ${leftOrOver(part.remainingAfter)} after`,
    );
    return [costs, ...parts].join('\n');
  }
  const [{ year, remainingAfter }] = years;
  const when = holds(year, today) ? 'after' : `in ${year.name}`;
  return `${costs} · ${leftOrOver(remainingAfter)} ${when}`;
}
