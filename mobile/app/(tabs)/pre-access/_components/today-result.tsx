import { mayBeEmergency, referringQuestions } from '@workplace/domain/declaration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Receipt } from '@/components/ui/facts';
import { ListRow } from '@/components/ui/list-row';
import { ResultDisc } from '@/components/ui/result-disc';
import { Text } from '@/components/ui/text';
import { readinessLooks } from '@/constants/readiness';
import type { OwnFiling, Readiness } from '@/hooks/api/use-declarations';
import { useSettings } from '@/hooks/auth/use-account';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { formatDay } from '@/utils/dates';
import { EmergencyCallout } from './emergency-callout';

interface Props {
  filing: OwnFiling;
  readiness: Readiness;
  onUpdate(): void;
}

function FilingReceipt({ filing }: { filing: OwnFiling }): ReactElement {
  const { t } = useTranslation();
  const { time } = useSiteFormat();
  return (
    <Card>
      <Receipt
        facts={[
          [t('declaration.forDay'), formatDay(filing.date)],
          [t('declaration.completedAt'), time(filing.completedAt)],
        ]}
      />
    </Card>
  );
}

function Referred({ filing }: { filing: OwnFiling }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ResultDisc
        tone="bad"
        icon="medkit"
        title={t('status.referred')}
        text={t('declaration.contactHealth')}
      />
      {mayBeEmergency(filing.answers) && <EmergencyCallout />}
      {!filing.sent && (
        <Callout
          {...readinessLooks.unsent}
          title={t('status.unsent')}
          text={t('declaration.referredUnsent')}
        />
      )}
      <CallButton label={t('declaration.callHealth')} number={useSettings().siteHealthPhone} />
      <Card caption={t('declaration.because')}>
        {referringQuestions(filing.answers).map((id) => (
          <ListRow
            key={id}
            bare
            icon="alert"
            tone="bad"
            title={t(id === 'fit_for_duty' ? 'declaration.unfit' : `declaration.topics.${id}`)}
          />
        ))}
      </Card>
      <Card caption={t('declaration.next')}>
        <Text>{t('declaration.nextStay')}</Text>
        {filing.sent && <Text>{t('declaration.nextTold')}</Text>}
        <Text>{t('declaration.nextTomorrow')}</Text>
      </Card>
      <FilingReceipt filing={filing} />
    </>
  );
}

export function TodayResult({ filing, readiness, onUpdate }: Props): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  if (filing.outcome === 'referred') return <Referred filing={filing} />;
  return (
    <>
      {filing.sent ? (
        <ResultDisc
          tone="good"
          icon="checkmark"
          title={t('status.cleared')}
          text={t('readiness.ready.title')}
        />
      ) : (
        <ResultDisc {...readinessLooks.unsent} title={t('status.unsent')} text={t('readiness.unsent.text')} />
      )}
      {readinessLooks[readiness].tone === 'bad' && (
        <Callout tone="bad" {...t(`readiness.${readiness}`, { returnObjects: true })} />
      )}
      <FilingReceipt filing={filing} />
      <Button
        icon="qr-code-outline"
        label={t('declaration.showCredential')}
        onPress={() => go.to('Credential')}
      />
      <Button kind="secondary" label={t('declaration.update')} onPress={onUpdate} />
      <Text variant="detail" color="text-muted" className="text-center">
        {t('declaration.updateHint')}
      </Text>
    </>
  );
}
