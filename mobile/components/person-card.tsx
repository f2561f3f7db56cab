import type { Person } from '@workplace/domain/person';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from './ui/avatar';
import { Card } from './ui/card';
import { Text } from './ui/text';

/** Heads a review: whom it is about, and its facts beneath. */
export function PersonCard({ person, children }: { person: Person; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar person={person} size={56} />
        <View className="flex-1">
          <Text variant="lead">{person.fullName}</Text>
          <Text variant="detail" color="text-muted">
            {t('common.numberAndCompany', { number: person.employeeNo, company: person.company })}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
