import type { Break } from './findBreaks';

export interface Search {
  /** In order of their start. */
  breaks: Break[];
  /** How many days were searched for them. */
  dayCount: number;
  budget: number;
  /** Carry-over that only leave taken before day `deadline` can use. */
  expiring: { days: number; deadline: number; costInTime(found: Break): number };
  /** The most that may be spent on top of the expiring days that are used. */
  drawLimit: number;
  /** When given, at least one chosen break must pass. */
  isRequired?(found: Break): boolean;
}

/**
 * The best score for each exact spend, counted in steps of a day or half a day. A day off scores 1,
 * and a hundredth of an expiring day outweighs a whole year of them.
 */
type Row = number[];
/** A row for each day: the best plans after which a break may start on that day. */
type Table = Row[];

const RESCUE_SCORE = 100_000;
const UNREACHED = -1_000_000_000;

/**
 * The exact best set of separate breaks: the most expiring days used, then the most days off, then
 * the least spent. It is a knapsack along the calendar. Empty when no set fits.
 */
export function bestCombination(search: Search): Break[] {
  const { breaks, dayCount, expiring, isRequired } = search;
  const step = breaks.some(found => !Number.isInteger(found.cost)) ? 0.5 : 1;
  const width = Math.floor(search.budget / step) + 1;

  // A break and the working day after it lead from one day of the table to a later one.
  const leadingTo: Break[][] = Array.from({ length: dayCount + 1 }, () => []);
  breaks.forEach(found => leadingTo[found.offset + found.daysOff + 1].push(found));

  /** The row that a move starts from. Passing the deadline settles the expiring days used. */
  function rowBefore(table: Table, day: number, taken?: Break): Row {
    const from = taken ? taken.offset : day - 1;
    if (from >= expiring.deadline || day < expiring.deadline) {
      return table[from];
    }
    const inTime = taken ? expiring.costInTime(taken) : 0;
    return table[from].map((score, spend) => {
      return score + Math.round(Math.min(spend * step + inTime, expiring.days) * RESCUE_SCORE);
    });
  }

  function improve(row: Row, before: Row, { cost, daysOff }: Break): void {
    for (let spend = cost / step, earlier = 0; spend < width; spend++, earlier++) {
      const score = before[earlier] + daysOff;
      if (score > row[spend]) {
        row[spend] = score;
      }
    }
  }

  /** Any plan; or, given that table, the plans that continue one of its with a required break. */
  function fillTable(anyPlan?: Table): Table {
    const table = [Array<number>(width).fill(UNREACHED)];
    table[0][0] = anyPlan ? UNREACHED : 0;
    for (let day = 1; day <= dayCount; day++) {
      const row = rowBefore(table, day).slice();
      leadingTo[day].forEach(found => {
        const source = anyPlan && isRequired?.(found) ? anyPlan : table;
        improve(row, rowBefore(source, day, found), found);
      });
      table.push(row);
    }
    return table;
  }

  function bestSpend(row: Row): number {
    let best = 0;
    row.forEach((score, spend) => {
      const drawnScore = Math.round((spend * step - search.drawLimit) * RESCUE_SCORE);
      if (score > Math.max(row[best], 0) && score >= drawnScore) {
        best = spend;
      }
    });
    return best;
  }

  const anyPlan = fillTable();
  let table = isRequired ? fillTable(anyPlan) : anyPlan;
  const total = bestSpend(table[dayCount]);

  // Walk back through the table. Where a break is optional, take it only if spending is behind an
  // even pace, which spreads equally good breaks over the year.
  const chosen: Break[] = [];
  for (let day = dayCount, spend = total; spend > 0;) {
    const score = table[day][spend];
    const sourceFor = (found: Break): Table => (isRequired?.(found) ? anyPlan : table);
    const canPass = rowBefore(table, day)[spend] === score;
    const isBehind = spend / total >= day / dayCount;
    const taken =
      (isBehind || !canPass) &&
      leadingTo[day].findLast(found => {
        const before = rowBefore(sourceFor(found), day, found);
        return before[spend - found.cost / step] + found.daysOff === score;
      });
    if (taken) {
      chosen.unshift(taken);
      table = sourceFor(taken);
      spend -= taken.cost / step;
      day = taken.offset;
    } else {
      day -= 1;
    }
  }
  return chosen;
}
