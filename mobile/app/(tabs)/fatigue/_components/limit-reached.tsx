import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/ui/call-button';
import { Callout } from '@/components/ui/callout';
import { useSettings } from '@/hooks/auth/use-account';

export function LimitReached(): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="info" title={t('fatigue.limit')} text={t('fatigue.limitHint')}>
      <CallButton label={t('fatigue.callSupervisor')} number={useSettings().supervisorPhone} />
    </Callout>
  );
}
