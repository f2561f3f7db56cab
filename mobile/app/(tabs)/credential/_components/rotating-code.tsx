import { TOKEN_LIFE } from '@workplace/domain/credential';
import { SECOND } from '@workplace/domain/site-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Placeholder, Spinner } from '@/components/ui/read-state';
import { Text } from '@/components/ui/text';
import { useClock } from '@/hooks/use-site-time';
import { QrPicture } from './qr-picture';
import { useLiveToken } from './use-live-token';

const TICK = 250;

export function RotatingCode(): ReactElement {
  const { t } = useTranslation();
  const now = useClock((at) => Math.ceil(at / TICK) * TICK, TICK);
  const { token, failure } = useLiveToken(now);
  if (!token)
    return (
      <Card>
        {failure ? (
          <Placeholder icon="cloud-offline-outline" tone="caution" title={t('credential.connect')} />
        ) : (
          <Spinner />
        )}
      </Card>
    );

  const life = TOKEN_LIFE / SECOND;
  const seconds = Math.min(life, Math.ceil((Date.parse(token.expiresAt) - now) / SECOND));
  return (
    <Card>
      <QrPicture text={token.token} />
      <ProgressBar label={t('credential.timeLeft')} value={seconds} of={life} />
      <Text variant="detail" color="text-muted" className="text-center">
        {t('credential.countdown', { seconds })}
      </Text>
    </Card>
  );
}
