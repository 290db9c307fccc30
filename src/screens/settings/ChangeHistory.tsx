import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/store';
import { useChange } from '../../hooks/useChange';
import type { IsoDate } from '../../lib/dates/dates';
import type { Change } from '../../lib/dates/history';
import { selectDateWords } from '../../store/selectors/leave';

interface ChangeHistoryProps<Entry> {
  history: Entry[];
  wordsFor(entry: Entry): string;
  undoAction(from: IsoDate): UnknownAction;
}

/** A setting's dated changes, past and planned. All but the first can be deleted. */
export function ChangeHistory<Entry extends Change>(props: ChangeHistoryProps<Entry>): ReactNode {
  const { history, wordsFor, undoAction } = props;
  const change = useChange();
  const words = useAppSelector(selectDateWords);
  const [first, ...changes] = history;
  if (changes.length === 0) {
    return null;
  }
  return (
    <Section title="Changes">
      <Row title={wordsFor(first)} caption="at first" />
      {changes.map(entry => {
        const since = `from ${words.dayAndYear(entry.from)}`;
        const remove = (): Promise<boolean> =>
          change.remove(`the change ${since}`, undoAction(entry.from));
        return (
          <Row
            key={entry.from}
            title={wordsFor(entry)}
            caption={since}
            trailing={
              <RoundButton
                icon="trash-can-outline"
                label={`Delete the change ${since}`}
                tone="sunken"
                onPress={remove}
              />
            }
          />
        );
      })}
    </Section>
  );
}
