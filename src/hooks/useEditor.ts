import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import type { Input } from '../components/Field';
import { noticeShown } from '../store/slices/runtime';
import { useAppDispatch } from './store';
import { useConfirm } from './useConfirm';
import { useOneAtATime } from './useOneAtATime';

/** Returning false keeps the form open. */
type Outcome = boolean | void | Promise<boolean | void>;

export interface Editor<Values extends FieldValues, Output> {
  values: Values;
  /** The props for one input. */
  field<Name extends Path<Values>>(name: Name): Input<PathValue<Values, Name>>;
  /** Validates, hands the clean values to `save`, and closes the screen. */
  submit(save: (output: Output) => Outcome): void;
  /** Runs another last step, such as deleting, and closes the screen. */
  finish(task: () => Outcome): void;
}

/** A form that fills a screen. It saves once, and asks before it is left with unsaved edits. */
export function useEditor<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initial: DefaultValues<Values>,
): Editor<Values, Output> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const oneAtATime = useOneAtATime();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const { formState } = form;
  const values = form.watch();
  const [isClosing, setClosing] = useState(false);
  const hasFinished = useRef(false);

  usePreventRemove(formState.isDirty && !isClosing, async ({ data }) => {
    const question = { title: 'Discard your changes?', cancelLabel: 'Keep editing' };
    if (await confirm({ ...question, action: 'Discard', destructive: true })) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  function finish(task: () => Outcome): Promise<void> {
    return oneAtATime(async () => {
      if (!hasFinished.current && (await task()) !== false) {
        hasFinished.current = true;
        setClosing(true);
      }
    });
  }

  /** The field with the error may have scrolled out of sight. */
  function sayWhyNot(): void {
    const problem = schema.safeParse(form.getValues()).error?.issues[0].message;
    dispatch(noticeShown(`Not saved. ${problem}`));
  }

  return {
    values,
    finish,
    submit: save => form.handleSubmit(output => finish(() => save(output)), sayWhyNot)(),
    field: name => ({
      value: values[name],
      error: form.getFieldState(name, formState).error?.message,
      onChange(value) {
        form.setValue(name, value, { shouldDirty: true });
        if (formState.isSubmitted) {
          form.trigger();
        }
      },
    }),
  };
}
