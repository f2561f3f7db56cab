import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/list-screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { NEW } from '@/constants/routes';
import { useGo } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';
import { usePeopleSearch } from '../_components/people-search';
import { standingOf } from './_components/standing';

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const { field, read } = usePeopleSearch();
  return (
    <ListScreen
      title={t('admin.screens.People')}
      read={read}
      empty={{ icon: 'search-outline', title: t('people.noMatch') }}
      row={(user) => ({
        icon: 'person-outline',
        title: user.fullName,
        lines: [t('common.numberAndCompany', { number: user.employeeNo, company: user.company })],
        pill: statusPill(standingOf(user, today)),
        onPress: () => go.to('Person', user.id),
      })}
    >
      <SideBySide>
        <Button
          icon="add-circle-outline"
          label={t('people.titles.add')}
          onPress={() => go.to('PersonForm', NEW)}
        />
        <Button
          kind="secondary"
          icon="cloud-upload-outline"
          label={t('peopleImport.title')}
          onPress={() => go.to('PeopleImport')}
        />
      </SideBySide>
      {field}
    </ListScreen>
  );
}
