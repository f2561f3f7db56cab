import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/ui/call-button';
import { Callout } from '@/components/ui/callout';
import { useSettings } from '@/hooks/auth/use-account';

export function EmergencyCallout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="bad" title={t('declaration.emergency')} text={t('declaration.emergencyAdvice')}>
      <CallButton
        kind="danger"
        label={t('declaration.callEmergency')}
        number={useSettings().emergencyPhone}
      />
    </Callout>
  );
}
