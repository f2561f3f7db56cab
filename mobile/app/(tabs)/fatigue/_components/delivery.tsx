import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/ui/call-button';
import { Callout } from '@/components/ui/callout';
import type { OwnResult } from '@/hooks/api/use-fatigue';
import { useSettings } from '@/hooks/auth/use-account';
import { useSiteFormat } from '@/hooks/use-site-time';
import { failureText } from '@/utils/failure-text';

/** Says only what is known to have happened: a tired person must not wait for help that was never called. */
export function Delivery({
  result: { level, sent, refusal, notice },
}: {
  result: OwnResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const { time } = useSiteFormat();
  const { supervisorPhone, siteHealthPhone } = useSettings();
  const unsent = refusal
    ? { title: t('status.refused'), text: failureText(refusal) }
    : { title: t('status.unsent'), text: t('fatigue.notice.waiting') };
  if (level !== 'high') return sent ? null : <Callout tone="caution" icon="cloud-offline" {...unsent} />;

  const call = <CallButton label={t('fatigue.callSupervisor')} number={supervisorPhone || siteHealthPhone} />;
  if (notice?.seenAt) {
    const title = t('fatigue.notice.seen', {
      name: notice.seenBy ?? t('fatigue.notice.anAdmin'),
      time: time(notice.seenAt),
    });
    return (
      <Callout tone="info" icon="eye" title={title} text={t('fatigue.notice.seenHint')}>
        {call}
      </Callout>
    );
  }
  return notice?.adminsTold ? (
    <Callout
      tone="caution"
      icon="paper-plane"
      title={t('fatigue.notice.sent')}
      text={t('fatigue.notice.sentHint')}
    >
      {call}
    </Callout>
  ) : (
    <Callout
      tone="bad"
      icon="notifications-off"
      title={t('fatigue.notice.nobody')}
      text={sent ? t('fatigue.notice.noAdmin') : `${unsent.title}. ${unsent.text}`}
    >
      {call}
    </Callout>
  );
}
