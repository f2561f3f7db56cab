import { MOST_QUESTIONS, questionKinds } from '@workplace/domain/survey';
import { useEffect, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoices } from '@/components/form/choice-fields';
import { FormLines, FormText } from '@/components/form/fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';

export const blankQuestion = { kind: 'rating', text: '' };

function QuestionCard({ position, onRemove }: { position: number; onRemove?(): void }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [path, number] = [`questions.${position}`, position + 1];
  const isChoice = useWatch({ name: `${path}.kind` }) === 'choice';
  // Options out of sight must not be able to fail the form.
  useEffect(() => void (isChoice || setValue(`${path}.options`, undefined)), [isChoice, path, setValue]);
  return (
    <Card>
      <FormText name={`${path}.text`} label={t('catalogue.survey.question', { number })} />
      <FormChoices
        name={`${path}.kind`}
        label={t('catalogue.survey.kind', { number })}
        segmented
        options={questionKinds.map((value) => ({ value, label: t(`catalogue.survey.kinds.${value}`) }))}
      />
      {isChoice && (
        <FormLines
          name={`${path}.options`}
          label={t('catalogue.survey.options', { number })}
          hint={t('form.oneALine')}
        />
      )}
      {onRemove && (
        <Button kind="quiet" label={t('catalogue.survey.remove', { number })} onPress={onRemove} />
      )}
    </Card>
  );
}

export function QuestionFields(): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'questions' });
  return (
    <>
      {fields.map(({ id }, position) => (
        <QuestionCard
          key={id}
          position={position}
          onRemove={fields.length > 1 ? () => remove(position) : undefined}
        />
      ))}
      {fields.length < MOST_QUESTIONS && (
        <Button
          kind="secondary"
          icon="add"
          label={t('catalogue.survey.addQuestion')}
          onPress={() => append(blankQuestion)}
        />
      )}
    </>
  );
}
