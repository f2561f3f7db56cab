import type { Notice } from '@workplace/domain/notice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FailureCallout } from '@/components/ui/callout';
import { ListScreen } from '@/components/ui/list-screen';
import { isKnownNotice } from '@/constants/notice-kinds';
import { usePages } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { noticeRow, useOpenNotice } from '@/hooks/use-notices';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';

export default function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const read = usePages<Notice>('/notices');
  const open = useOpenNotice();
  const markAll = useLiveWrite();
  return (
    <ListScreen
      title={t('notices.title')}
      read={{ ...read, data: read.data?.filter(isKnownNotice) }}
      empty={{ icon: 'notifications-outline', title: t('notices.empty'), text: t('notices.emptyHint') }}
      row={(notice) => ({
        ...noticeRow(notice),
        pill: notice.read ? undefined : statusPill('unread'),
        date: dayAndTime(notice.createdAt),
        onPress: () => open(notice),
      })}
    >
      {read.data?.some((notice) => !notice.read) && (
        <Button
          kind="secondary"
          icon="checkmark-done"
          label={t('notices.markAll')}
          busy={markAll.busy}
          onPress={() => markAll.run({ url: '/notices/read' })}
        />
      )}
      <FailureCallout failure={markAll.failure} />
    </ListScreen>
  );
}
