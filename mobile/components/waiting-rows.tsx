import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/use-go';
import type { WriteKind } from '@/services/write-queue';
import { useAppSelector } from '@/store';
import { statusPill } from '@/utils/status-pill';
import { ListRow } from './ui/list-row';

/** Heads a list with the forms of its kind that are still on the phone. */
export function WaitingRows({ kinds }: { kinds: WriteKind[] }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const writes = useAppSelector(({ outbox }) => outbox.writes).filter(({ kind }) => kinds.includes(kind));
  return (
    <>
      {writes.map(({ key, kind, entered, refusal }) => (
        <ListRow
          key={key}
          icon="cloud-offline-outline"
          title={t(`outbox.kinds.${kind}`)}
          lines={[entered?.[0]?.[1]]}
          pill={statusPill(refusal ? 'refused' : 'unsent')}
          onPress={() => go.to('Outbox')}
        />
      ))}
    </>
  );
}
