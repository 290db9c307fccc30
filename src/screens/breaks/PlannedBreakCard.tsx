import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Inline } from '../../components/Inline';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { RoundButton } from '../../components/RoundButton';
import { useAppSelector } from '../../hooks/store';
import { useOpenTab } from '../../hooks/useOpenTab';
import { selectDateWords } from '../../store/selectors/leave';
import { space } from '../../theme/tokens';
import { BreakSummary } from './BreakSummary';
import type { PlannedBreak } from './usePlanner';

interface PlannedBreakCardProps {
  planned: PlannedBreak;
  onAdd(): void;
  onUndo(): void;
  onDrop(): void;
}

/** One break of the year's plan, with what can be done to it. */
export function PlannedBreakCard({
  planned,
  onAdd,
  onUndo,
  onDrop,
}: PlannedBreakCardProps): ReactNode {
  const openTab = useOpenTab();
  const { found, idea, tripId } = planned;
  const dates = useAppSelector(selectDateWords).span(found);
  return (
    <Panel style={styles.card}>
      <BreakSummary found={found} name={idea.name} />
      {tripId ? (
        <Inline spread>
          <Badge label="added to your trips" icon="check" />
          <RoundButton icon="undo" label={`Undo ${dates}`} tone="sunken" onPress={onUndo} />
        </Inline>
      ) : (
        <Inline gap={6}>
          <PillButton
            label="Drop"
            spokenLabel={`Drop ${dates}`}
            tone="sunken"
            compact
            onPress={onDrop}
          />
          <PillButton
            label="Where to go"
            spokenLabel={`Where to go ${dates}`}
            tone="accent"
            compact
            onPress={() => openTab({ screen: 'Explore', params: { idea } })}
          />
          <PillButton label="Add" spokenLabel={`Add ${dates}`} compact onPress={onAdd} />
        </Inline>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.cardGap },
});
