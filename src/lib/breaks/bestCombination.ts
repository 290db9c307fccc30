import { range } from '../collections';
import { type Break, cheapestCost, MAX_BREAK_DAYS } from './findBreaks';

interface Search {
  /** In order of their start. */
  breaks: Break[];
  /** How many days were searched for them. */
  dayCount: number;
  budget: number;
  /** Carry-over that only leave taken before day `deadline` can use. */
  expiring: { days: number; deadline: number; costInTime(found: Break): number };
  /** The most that may be spent on top of the expiring days that are used. */
  drawLimit: number;
  /** When given, one chosen break must be at least this long. */
  bigBreakDays?: number;
}

/**
 * The best score for each exact spend, counted in steps of a day or half a day. A day off scores 1,
 * and a hundredth of an expiring day outweighs a whole year of them. Below 0 means no such plan.
 */
type Row = number[];
/** A row for each day: the best plans after which a break may start on that day. */
type Table = Row[];

const RESCUE_SCORE = 100_000;
const NO_PLAN = -1_000_000_000;

/**
 * The exact best set of separate breaks: the most expiring days used, then the most days off, then
 * the least spent. It is a knapsack along the calendar. Empty when no set fits.
 */
export function bestCombination(search: Search): Break[] {
  const { breaks, dayCount, budget, expiring, drawLimit, bigBreakDays = Infinity } = search;
  const step = breaks.some(found => found.cost % 1 !== 0) ? 0.5 : 1;
  const steps = (days: number): number => Math.floor(days / step);
  const rescueScores = range(0, steps(budget + MAX_BREAK_DAYS)).map(spend =>
    Math.round(Math.min(spend * step, expiring.days) * RESCUE_SCORE),
  );

  // A break, with the working day after it, leads from its first day to a later one.
  const leadingTo: Break[][] = Array.from({ length: dayCount + 1 }, () => []);
  breaks.forEach(found => leadingTo[found.offset + found.daysOff + 1].push(found));

  /** The row that a move to `day` starts from. Passing the deadline scores the expiring days. */
  function rowBefore(table: Table, day: number, taken?: Break): Row {
    const from = taken ? taken.offset : day - 1;
    if (from >= expiring.deadline || day < expiring.deadline) {
      return table[from];
    }
    const inTime = taken ? steps(expiring.costInTime(taken)) : 0;
    return table[from].map((score, spend) => score + rescueScores[spend + inTime]);
  }

  /**
   * Whether the same break from a day later always does as well, because that day's leave buys as
   * much earlier in the year. Skipping those, which are most, changes no score.
   */
  const outdoneRows = new Map<Row, boolean>();
  function isOutdone(table: Table, found: Break, later?: Break): boolean {
    const start = found.offset + 1;
    if (later?.offset !== start || start === expiring.deadline || found.daysOff === bigBreakDays) {
      return false;
    }
    const row = table[found.offset];
    let answer = outdoneRows.get(row);
    if (answer === undefined) {
      answer = !improve([...table[start]], row, steps(found.cost - later.cost), 1);
      outdoneRows.set(row, answer);
    }
    return answer;
  }

  /** The table of all plans or, given that, of the plans that hold a big break. */
  function fillTable(mostDays: number, anyPlans?: Table): Table {
    const table = [[anyPlans ? NO_PLAN : 0, ...Array<number>(steps(mostDays)).fill(NO_PLAN)]];
    for (let day = 1; day <= dayCount; day++) {
      const row = [...rowBefore(table, day)];
      leadingTo[day].forEach((found, index, others) => {
        const source = anyPlans && found.daysOff >= bigBreakDays ? anyPlans : table;
        if (!isOutdone(source, found, others[index + 1])) {
          improve(row, rowBefore(source, day, found), steps(found.cost), found.daysOff);
        }
      });
      table.push(row);
    }
    return table;
  }

  /** The least spend with the top score, among those that the balance can pay. */
  function bestSpend(row: Row): number {
    return row.reduce((best, score, spend) => {
      const isPayable = score >= Math.round((spend * step - drawLimit) * RESCUE_SCORE);
      return isPayable && score > Math.max(row[best], 0) ? spend : best;
    }, 0);
  }

  /**
   * Reads the plan back from the last day. Where a break is optional, it is taken only if spending
   * is behind an even pace, which spreads equally good breaks over the year.
   */
  function walkBack(lastTable: Table): Break[] {
    const total = bestSpend(lastTable[dayCount]);
    const chosen: Break[] = [];
    let [table, day, spend] = [lastTable, dayCount, total];
    const sourceOf = (found: Break): Table => (found.daysOff >= bigBreakDays ? allPlans : table);
    const leadsHere = (found: Break): boolean =>
      rowBefore(sourceOf(found), day, found)[spend - steps(found.cost)] + found.daysOff ===
      table[day][spend];

    while (spend > 0) {
      const isNeeded = rowBefore(table, day)[spend] !== table[day][spend];
      const isBehind = spend / total >= day / dayCount;
      const taken = (isNeeded || isBehind) && leadingTo[day].findLast(leadsHere);
      if (taken) {
        chosen.unshift(taken);
        [table, day, spend] = [sourceOf(taken), taken.offset, spend - steps(taken.cost)];
      } else {
        day -= 1;
      }
    }
    return chosen;
  }

  const needsBigBreak = bigBreakDays < Infinity;
  const keptForIt = needsBigBreak ? (cheapestCost(breaks, bigBreakDays) ?? budget) : 0;
  const allPlans = fillTable(Math.max(budget - keptForIt, 0));
  return walkBack(needsBigBreak ? fillTable(budget, allPlans) : allPlans);
}

/** Raises the row wherever a plan from `before` does better with one more break. Says if any did. */
function improve(row: Row, before: Row, cost: number, daysOff: number): boolean {
  let isRaised = false;
  for (let spend = row.length - 1; spend >= cost; spend--) {
    const score = before[spend - cost] + daysOff;
    if (score > row[spend] && score > 0) {
      row[spend] = score;
      isRaised = true;
    }
  }
  return isRaised;
}
