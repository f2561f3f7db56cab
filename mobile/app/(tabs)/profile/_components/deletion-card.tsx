import type { DeletionRequest } from '@workplace/domain/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { ListRow } from '@/components/ui/list-row';
import { WaitingRows } from '@/components/waiting-rows';
import type { Page } from '@workplace/domain/fields';
import { useRead } from '@/hooks/api/use-read';
import { useQueuedWrite } from '@/hooks/api/use-write';
import { useSiteFormat } from '@/hooks/use-site-time';
import { useAppSelector } from '@/store';
import { statusPill } from '@/utils/status-pill';

/** The button, and what became of the last request. */
export function DeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const { run } = useQueuedWrite();
  const latest = useRead<Page<DeletionRequest>>('/deletion-requests').data?.items[0];
  const waiting = useAppSelector(({ outbox }) => outbox.writes.some(({ kind }) => kind === 'deletion'));
  return (
    <>
      {latest && (
        <ListRow
          icon="trash-outline"
          title={t('outbox.kinds.deletion')}
          lines={[
            dayAndTime(latest.createdAt),
            latest.reason ? t('common.reason', { reason: latest.reason }) : t('deletion.pendingHint'),
          ]}
          pill={statusPill(latest.status)}
        />
      )}
      <WaitingRows kinds={['deletion']} />
      {latest?.status !== 'pending' && !waiting && (
        <ConfirmButton
          icon="trash-outline"
          words={t('deletion.request', { returnObjects: true })}
          onConfirm={() => run({ kind: 'deletion', method: 'POST', url: '/deletion-requests', body: {} })}
        />
      )}
    </>
  );
}
