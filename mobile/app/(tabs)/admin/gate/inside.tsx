import type { Inside } from '@workplace/domain/gate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/callout';
import { ListScreen } from '@/components/ui/list-screen';
import { usePages } from '@/hooks/api/use-read';
import { useSiteFormat } from '@/hooks/use-site-time';

export default function InsideScreen(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  return (
    <ListScreen
      title={t('admin.screens.Inside')}
      read={usePages<Inside>('/admin/inside')}
      empty={{ icon: 'location-outline', title: t('board.nobodyInside') }}
      row={({ person, checkpoint, since }) => ({
        icon: 'person-outline',
        title: person.fullName,
        lines: [person.employeeNo, checkpoint],
        date: dayAndTime(since),
      })}
    >
      <Callout tone="neutral" title={t('board.inside')} text={t('board.insideHint')} />
    </ListScreen>
  );
}
