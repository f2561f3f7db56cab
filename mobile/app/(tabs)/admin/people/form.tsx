import { newUserDefaults, roles, userInput, type User } from '@workplace/domain/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoices, FormToggles } from '@/components/form/choice-fields';
import { FormDate } from '@/components/form/date-fields';
import { FormText } from '@/components/form/fields';
import { Card } from '@/components/ui/card';
import { useGo, useRouteId } from '@/hooks/use-go';
import { RecordEditor } from '../_components/record-editor';

const blank = {
  fullName: '',
  email: '',
  employeeNo: '',
  company: '',
  credentialValidUntil: '',
  ...newUserDefaults,
};

export default function PersonFormScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const routeId = useRouteId();
  return (
    <RecordEditor<User>
      url="/admin/people"
      titles={t('people.titles', { returnObjects: true })}
      schema={userInput}
      blank={blank}
      onSaved={({ id }) => (id === routeId ? go.back() : go.instead('Person', id))}
      fields={() => (
        <>
          <Card>
            <FormText
              name="fullName"
              label={t('person.fullName')}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <FormText
              name="email"
              label={t('person.email')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormText
              name="employeeNo"
              label={t('person.employeeNo')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormText name="company" label={t('person.company')} />
          </Card>
          <Card>
            <FormToggles
              name="roles"
              label={t('person.roles')}
              options={roles.map((value) => ({ value, label: t(`roles.${value}`) }))}
            />
            <FormDate name="credentialValidUntil" label={t('person.validUntil')} />
            <FormChoices
              name="credentialStatus"
              label={t('credential.title')}
              hint={t('people.suspendHint')}
              segmented
              options={(['active', 'suspended'] as const).map((value) => ({
                value,
                label: t(`status.${value}`),
              }))}
            />
            <FormChoices
              name="active"
              label={t('people.account')}
              hint={t('people.disableHint')}
              segmented
              options={[true, false].map((value) => ({
                value,
                label: t(value ? 'people.enabled' : 'status.disabled'),
              }))}
            />
          </Card>
        </>
      )}
    />
  );
}
