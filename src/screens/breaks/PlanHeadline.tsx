import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Headline } from '../../components/Headline';
import { PillButton } from '../../components/PillButton';
import { roundDays } from '../../lib/leave/amounts';
import { countOf } from '../../lib/text/plural';
import { STYLE_WORDS } from './planStyles';
import type { Planner } from './usePlanner';

function whyImpossible({ plan, choices, year, available, daysToSpend }: Planner): string {
  const { name, needs } = STYLE_WORDS[choices.style];
  if (plan.daysNeeded === undefined) {
    return `${name} needs free dates for ${needs}, and ${year.name} has none left.`;
  }
  const need = `${name} needs at least ${countOf(plan.daysNeeded, 'day')} for ${needs}`;
  if (plan.daysNeeded <= daysToSpend) {
    return `${need}, and too many of yours expire before one can start.`;
  }
  return plan.daysNeeded > available
    ? `${need}, and ${year.name} has ${available} left.`
    : `${need}.`;
}

function Result({ planner }: { planner: Planner }): ReactNode {
  const { breaks, cost, daysOff, rescuedDays } = planner.plan;
  const unspent = roundDays(planner.daysToSpend - cost);
  const facts = [
    countOf(breaks.length, 'break'),
    STYLE_WORDS[planner.choices.style].rule,
    rescuedDays > 0 && `saves ${rescuedDays} expiring`,
    unspent > 0 && `${unspent} unspent`,
  ];
  const becomes = cost === 1 ? 'becomes' : 'become';
  return (
    <View aria-live="polite">
      <Headline>{`${countOf(cost, 'day')} ${becomes} ${daysOff} days off`}</Headline>
      <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
    </View>
  );
}

/** What the plan achieves, or what its style would need. */
export function PlanHeadline({ planner }: { planner: Planner }): ReactNode {
  const { dropped } = planner.choices;
  return (
    <>
      {planner.breaks.length > 0 ? (
        <Result planner={planner} />
      ) : (
        <Banner icon="information-outline" text={whyImpossible(planner)} />
      )}
      {dropped.length > 0 && (
        <PillButton
          label={`Bring back ${countOf(dropped.length, 'dropped break')}`}
          tone="card"
          compact
          onPress={() => planner.choose({ dropped: [] })}
        />
      )}
    </>
  );
}
