import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { ListRow } from '@/components/ui/list-row';
import { Placeholder } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { useWrite } from '@/hooks/api/use-write';
import { useAccount, useSettings } from '@/hooks/auth/use-account';
import { useSiteFormat } from '@/hooks/use-site-time';
import { NOT_SAVED } from '@/services/http';
import type { QueuedWrite } from '@/services/write-queue';
import { useAppSelector } from '@/store';
import { statusPill } from '@/utils/status-pill';
import { mayDiscard, writeFacts } from './_components/write-content';

const PATIENCE = 5000;

function WriteCard({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const settings = useSettings();
  const { dayAndTime } = useSiteFormat();
  const [asking, setAsking] = useState(false);
  const { key, kind, refusal, completedAt } = write;

  const act = useWrite(async (action: 'retry' | 'discard') => {
    setAsking(false);
    try {
      if (action === 'discard') return { data: await queue.discard(key) };
      if (refusal) await queue.retry(write);
    } catch {
      return { error: NOT_SAVED };
    }
    queue.drain();
    // A refusal shows through the write itself.
    return (await queue.answerTo(key, PATIENCE))
      ? { data: undefined }
      : { error: { status: 0, code: 'still_waiting' } };
  });

  return (
    <Card>
      <ListRow
        bare
        icon="document-text-outline"
        title={t(`outbox.kinds.${kind}`)}
        lines={[dayAndTime(completedAt)]}
        pill={statusPill(refusal ? 'refused' : 'unsent')}
      />
      <FailureCallout failure={refusal ?? act.failure} />
      <FactRows facts={writeFacts(write)} />
      <SideBySide>
        {mayDiscard(write, settings) && (
          <Button kind="secondary" label={t('outbox.discard')} onPress={() => setAsking(true)} />
        )}
        <Button label={t('common.retry')} busy={act.busy} onPress={() => act.run('retry')} />
      </SideBySide>
      {asking && (
        <BottomSheet title={t('outbox.discardQuestion')} onClose={() => setAsking(false)}>
          <Button label={t('outbox.keep')} onPress={() => setAsking(false)} />
          <Button
            kind="danger"
            label={t('outbox.discard')}
            busy={act.busy}
            onPress={() => act.run('discard')}
          />
        </BottomSheet>
      )}
    </Card>
  );
}

export default function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const writes = useAppSelector(({ outbox }) => outbox.writes);
  return (
    <Screen title={t('outbox.title')}>
      {writes.length === 0 ? (
        <Placeholder icon="checkmark-done-outline" tone="good" title={t('outbox.empty')} />
      ) : (
        <Callout tone="info" title={t('outbox.hint')} />
      )}
      {writes.map((write) => (
        <WriteCard key={write.key} write={write} />
      ))}
    </Screen>
  );
}
