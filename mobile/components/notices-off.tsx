import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoticePermission } from '@/hooks/use-notice-permission';
import { openDeviceSettings } from '@/services/device-settings';
import { Button } from './ui/button';
import { Callout } from './ui/callout';

export function NoticesOff(): ReactElement | null {
  const { t } = useTranslation();
  const [permission, ask] = useNoticePermission();
  const [byHand, setByHand] = useState(false);
  if (permission === undefined || permission === 'granted') return null;

  const turnOn = async (): Promise<unknown> =>
    permission === 'denied' ? setByHand(!(await openDeviceSettings())) : ask();
  return (
    <Callout
      tone="caution"
      icon="notifications-off"
      title={t('notices.off')}
      text={t(byHand ? 'notices.offByHand' : 'notices.offHint')}
    >
      <Button kind="secondary" label={t('notices.turnOn')} onPress={turnOn} />
    </Callout>
  );
}
