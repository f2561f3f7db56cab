import { ACTION_LIMIT, type FollowUp, type FollowUpChange } from '@workplace/domain/follow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/form/leave-guard';
import { PersonCard } from '@/components/person-card';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRead } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useRouteId } from '@/hooks/use-go';
import { useMarkNoticesRead } from '@/hooks/use-notices';
import { useSiteFormat } from '@/hooks/use-site-time';
import { failureText } from '@/utils/failure-text';
import { AnswersCard } from './_components/answers-card';
import { causeText } from './_components/cause-text';
import { useWaited } from './_components/use-waited';

function Timeline({ item }: { item: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const someone = t('common.deletedAccount');
  const steps = [
    [item.submittedAt, 'create-outline', t('followUp.completed')],
    [item.openedAt, 'notifications-outline', t('followUp.received')],
    [item.acknowledgedAt, 'eye-outline', t('followUp.takenUpBy', { name: item.acknowledgedBy ?? someone })],
    [item.closedAt, 'checkmark-done-outline', t('followUp.closedBy', { name: item.closedBy ?? someone })],
  ] as const;
  return (
    <Card caption={t('followUp.timeline')}>
      {steps.map(
        ([at, icon, title]) =>
          at && <ListRow key={icon} bare icon={icon} title={title} date={dayAndTime(at)} />,
      )}
    </Card>
  );
}

function Review({ item }: { item: FollowUp }): ReactElement {
  const { t } = useTranslation();
  const waited = useWaited();
  const { run, busy, failure } = useLiveWrite();
  const [typed, setTyped] = useState<string>();
  const change = (data: FollowUpChange): unknown =>
    run({ method: 'PATCH', url: `/admin/follow-ups/${item.id}`, data });
  const unsaved = typed !== undefined && typed.trim() !== item.action;
  const saved = typed !== undefined && !unsaved && item.action !== '';
  return (
    <>
      <PersonCard person={item.person}>
        <Callout
          tone="bad"
          title={causeText(item)}
          text={
            item.status === 'open' ? t('followUp.waitingFor', { duration: waited(item.openedAt) }) : undefined
          }
        />
        {item.mayBeOnSite && item.status !== 'closed' && (
          <Callout
            tone="caution"
            icon="location"
            title={t('followUp.onSite')}
            text={t('followUp.onSiteHint')}
          />
        )}
      </PersonCard>
      {item.status === 'open' && (
        <Button
          icon="hand-left"
          label={t('followUp.acknowledge')}
          busy={busy}
          onPress={() => change({ status: 'acknowledged' })}
        />
      )}
      <FailureCallout failure={failure?.field ? undefined : failure} />
      <AnswersCard id={item.id} />
      {item.status === 'acknowledged' && (
        <Card>
          <TextField
            multiline
            required
            label={t('followUp.action')}
            hint={t(saved ? 'form.saved' : 'followUp.actionHint')}
            limit={ACTION_LIMIT}
            error={failure?.field && failureText(failure)}
            value={typed ?? item.action}
            onChangeText={setTyped}
          />
          <SideBySide>
            <Button
              kind="secondary"
              label={t('followUp.saveNote')}
              busy={busy}
              onPress={() => change({ status: 'acknowledged', action: typed })}
            />
            <Button
              label={t('followUp.close')}
              busy={busy}
              onPress={() => change({ status: 'closed', action: typed })}
            />
          </SideBySide>
          <LeaveGuard active={unsaved} />
        </Card>
      )}
      {item.status === 'closed' && (
        <Card caption={t('followUp.action')}>
          <Text>{item.action}</Text>
        </Card>
      )}
      <Timeline item={item} />
    </>
  );
}

export default function FollowUpScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useRouteId();
  const read = useRead<FollowUp>(`/admin/follow-ups/${id}`);
  useMarkNoticesRead(id);
  return (
    <Screen title={t('followUp.title')} subtitle={read.data && t(`status.${read.data.status}`)} read={read}>
      <Loaded read={read}>{(item) => <Review key={item.id} item={item} />}</Loaded>
    </Screen>
  );
}
