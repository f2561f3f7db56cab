import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/use-go';
import { useAppSelector } from '@/store';
import { ListRow } from './ui/list-row';

/** Shows only while something has not reached the server. */
export function OutboxLink(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const writes = useAppSelector(({ outbox }) => outbox.writes);
  const refused = writes.filter(({ refusal }) => refusal).length;
  if (writes.length === 0) return null;
  return refused ? (
    <ListRow
      icon="warning"
      tone="bad"
      title={t('outbox.refused', { count: refused })}
      lines={[t('outbox.review')]}
      onPress={() => go.to('Outbox')}
    />
  ) : (
    <ListRow
      icon="cloud-offline"
      tone="caution"
      title={t('outbox.waiting', { count: writes.length })}
      onPress={() => go.to('Outbox')}
    />
  );
}
