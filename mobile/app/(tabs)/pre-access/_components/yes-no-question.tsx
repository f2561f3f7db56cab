import { mayBeEmergency, type QuestionId } from '@workplace/domain/declaration';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choices } from '@/components/ui/choices';
import { Labelled } from '@/components/ui/labelled';
import { EmergencyCallout } from './emergency-callout';

interface Props {
  id: QuestionId;
  value: boolean | undefined;
  missed: boolean;
  onChange(value: boolean): void;
  ref: Ref<View>;
}

export function YesNoQuestion({ id, value, missed, onChange, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const question = t(`declaration.questions.${id}`);
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <View ref={ref} className="gap-2 pb-1">
      <Labelled label={question} error={missed ? t('declaration.unanswered') : undefined}>
        <Choices segmented label={question} options={options} value={value} onChange={onChange} />
      </Labelled>
      {mayBeEmergency({ [id]: value }) && <EmergencyCallout />}
    </View>
  );
}
