import type { ReactNode } from 'react';
import { WeekdaysField } from '../../components/WeekdaysField';
import { FormActions } from '../../components/FormActions';
import { DetailPage } from '../../features/DetailPage';
import { useAppSelector } from '../../hooks/store';
import { useChange } from '../../hooks/useChange';
import { useEditor } from '../../hooks/useEditor';
import { weekdaysWords } from '../../lib/dates/dateWords';
import { inForceOn } from '../../lib/dates/history';
import { workingWeekSchema } from '../../lib/records/profile';
import { selectConventions, selectProfile, selectToday } from '../../store/selectors/leave';
import { workingWeekChanged, workingWeekChangeUndone } from '../../store/slices/profile';
import { AppliesFrom } from './AppliesFrom';
import { ChangeHistory } from './ChangeHistory';

export function WorkingWeekScreen(): ReactNode {
  const change = useChange();
  const today = useAppSelector(selectToday);
  const { workingWeeks } = useAppSelector(selectProfile);
  const { firstWeekday } = useAppSelector(selectConventions);
  const { field, submit } = useEditor(workingWeekSchema, {
    ...inForceOn(workingWeeks, today),
    from: today,
  });
  const save = (): void => submit(week => change.apply(workingWeekChanged(week)));

  return (
    <DetailPage title="Working week" footer={<FormActions onSave={save} />}>
      <WeekdaysField firstWeekday={firstWeekday} {...field('workingWeekdays')} />
      <AppliesFrom {...field('from')} />
      <ChangeHistory
        history={workingWeeks}
        wordsFor={week => weekdaysWords(week.workingWeekdays)}
        undoAction={workingWeekChangeUndone}
      />
    </DetailPage>
  );
}
