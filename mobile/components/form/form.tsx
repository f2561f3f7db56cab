import { parseOptions, problemOf } from '@workplace/domain/problems';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, get, set, useForm, type FieldValues, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { z } from 'zod';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import type { Failure, Reply } from '@/services/http';
import { failureText } from '@/utils/failure-text';
import { LeaveGuard } from './leave-guard';

/** Checks by the server's own schema, and words each problem through i18next. */
function resolverFor(schema: z.ZodType): Resolver {
  return (values) => {
    const result = schema.safeParse(values, parseOptions);
    if (result.success) return { values: result.data as FieldValues, errors: {} };
    const errors = {};
    for (const problem of result.error.issues.map(problemOf).reverse()) {
      set(errors, problem.field ?? 'form', { type: problem.code, message: failureText(problem) });
    }
    return { values: {}, errors };
  };
}

interface Props<Values, Data> {
  schema: z.ZodType<Values>;
  initial: FieldValues;
  submit: Pick<ButtonProps, 'label' | 'kind'>;
  /** `changed` holds only what was edited, so that a save does not undo another admin's. */
  onSubmit(values: Values, changed: Partial<Values>): Promise<Reply<Data> | null>;
  /** Without it, the form stays and says that it was saved. */
  onDone?(data: Data): void;
  children: ReactNode;
}

/** Every typed form. A refusal keeps what was typed, and shows its cause beside the field at fault. */
export function Form<Values, Data>({
  schema,
  initial,
  submit,
  onSubmit,
  onDone,
  children,
}: Props<Values, Data>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initial, resolver: resolverFor(schema) });
  const { isDirty, isSubmitting, dirtyFields, errors } = form.formState;
  const [failure, setFailure] = useState<Failure>();
  const [done, setDone] = useState<{ data: Data }>();

  // After the render that lifts the guard, or leaving would ask about changes that are saved.
  const finish = useLatestCallback((data: Data) => onDone?.(data));
  useEffect(() => void (done && finish(done.data)), [done, finish]);

  async function send(values: FieldValues): Promise<void> {
    setFailure(undefined);
    const changed = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    const reply = await onSubmit(values as Values, changed as Partial<Values>);
    if (!reply) return;
    if (!reply.error) {
      form.reset(form.getValues());
      return setDone({ data: reply.data });
    }
    const { field } = reply.error;
    if (field && get(form.getValues(), field) !== undefined)
      form.setError(field, { message: failureText(reply.error) }, { shouldFocus: true });
    else setFailure(reply.error);
  }

  return (
    <FormProvider {...form}>
      {children}
      {Object.keys(errors).length > 0 && <Callout tone="bad" title={t('form.checkFields')} />}
      <FailureCallout failure={failure} />
      {done && !onDone && !isDirty && <Callout tone="good" title={t('form.saved')} />}
      <Button {...submit} busy={isSubmitting} onPress={form.handleSubmit(send)} />
      <LeaveGuard active={isDirty && !(done && onDone)} />
    </FormProvider>
  );
}
