import { TOKEN_LIFE } from '@workplace/domain/credential';
import type { CarriedDeclaration } from '@workplace/domain/sealed-code';
import { SECOND } from '@workplace/domain/site-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Placeholder, Spinner } from '@/components/ui/read-state';
import { Text } from '@/components/ui/text';
import { useClock, useSiteFormat } from '@/hooks/use-site-time';
import { QrPicture } from './qr-picture';
import { useCode } from './use-code';

const TICK = 250;
const LIFE_SECONDS = TOKEN_LIFE / SECOND;

export function RotatingCode({ waiting }: { waiting: CarriedDeclaration | undefined }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const now = useClock((at) => Math.ceil(at / TICK) * TICK, TICK);
  const { text, endsAt, offline, storedUntil } = useCode(now, waiting);
  if (!text) {
    return (
      <Card>
        {offline ? (
          <Placeholder
            icon="cloud-offline-outline"
            tone="caution"
            title={t('credential.connect')}
            text={t('credential.connectHint')}
          />
        ) : (
          <Spinner />
        )}
      </Card>
    );
  }

  const seconds = Math.min(LIFE_SECONDS, Math.ceil((endsAt - now) / SECOND));
  return (
    <Card>
      <QrPicture text={text} />
      <ProgressBar label={t('credential.timeLeft')} value={seconds} of={LIFE_SECONDS} />
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {offline && <Pill tone="caution" icon="cloud-offline-outline" label={t('credential.offline')} />}
        <Text variant="detail" color="text-muted">
          {t('credential.countdown', { seconds })}
        </Text>
      </View>
      {offline && storedUntil !== undefined && (
        <Text variant="detail" color="text-muted" className="text-center">
          {t('credential.lastsUntil', { time: dayAndTime(storedUntil) })}
        </Text>
      )}
    </Card>
  );
}
