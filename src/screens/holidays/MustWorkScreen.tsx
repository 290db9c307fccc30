import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { TextField } from '../../components/TextField';
import { FormActions } from '../../components/FormActions';
import { DetailPage } from '../../features/DetailPage';
import { SpanFields } from '../../features/SpanFields';
import { useAppSelector } from '../../hooks/store';
import { useChange } from '../../hooks/useChange';
import { useEditor } from '../../hooks/useEditor';
import { oneDay } from '../../lib/dates/spans';
import { mustWorkSpanSchema } from '../../lib/records/workDates';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/selectors/leave';
import { mustWorkDeleted, mustWorkSaved } from '../../store/slices/mustWorkSpans';

export function MustWorkScreen({ route }: RootScreenProps<'MustWork'>): ReactNode {
  const { span: saved } = route.params;
  const change = useChange();
  const today = useAppSelector(selectToday);
  const blank = { id: nanoid(), label: '', ...oneDay(today) };
  const { field, submit, finish } = useEditor(mustWorkSpanSchema, saved ?? blank);

  const actions = (
    <FormActions
      onSave={() => submit(span => change.apply(mustWorkSaved(span)))}
      onDelete={
        saved && (() => finish(() => change.remove(saved.label, mustWorkDeleted(saved.id))))
      }
    />
  );

  return (
    <DetailPage title="Must work" footer={actions}>
      <TextField label="Name" placeholder="Product launch" {...field('label')} />
      <SpanFields start={field('startDate')} end={field('endDate')} />
    </DetailPage>
  );
}
