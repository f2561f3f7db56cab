import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Placeholder } from '@/components/ui/read-state';
import { openDeviceSettings } from '@/services/device-settings';

export function CameraBlocked({
  cause,
  onRetry,
}: {
  cause: 'denied' | 'broken';
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [byHand, setByHand] = useState(false);
  return (
    <Card>
      <Placeholder
        icon="videocam-off-outline"
        tone="caution"
        {...t(`gate.camera.${cause}`, { returnObjects: true })}
      >
        {cause === 'denied' && (
          <Button
            label={t('common.openSettings')}
            onPress={async () => setByHand(!(await openDeviceSettings()))}
          />
        )}
        <Button kind="quiet" label={t('common.retry')} onPress={onRetry} />
      </Placeholder>
      {byHand && <Callout tone="info" title={t('gate.camera.byHand')} />}
    </Card>
  );
}
