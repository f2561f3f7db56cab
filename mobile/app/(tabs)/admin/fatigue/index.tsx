import { fatigueLevels, levelTotal, type FatigueOverview } from '@workplace/domain/fatigue';
import { SECOND } from '@workplace/domain/site-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/components/export-button';
import { Card } from '@/components/ui/card';
import { Receipt, type Fact } from '@/components/ui/facts';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRead } from '@/hooks/api/use-read';
import { useToday } from '@/hooks/use-site-time';
import { durationText } from '@/utils/duration-text';
import { DayCounts } from './_components/day-counts';

function Overview({
  overview: { days, repeatedHigh, medianSecondsToAcknowledge: median },
}: {
  overview: FatigueOverview;
}): ReactElement {
  const { t } = useTranslation();
  const totals = fatigueLevels.map((level): Fact => [t(`status.${level}`), String(levelTotal(days, level))]);
  return (
    <>
      <Card caption={t('fatigueAdmin.totals')}>
        <Receipt
          facts={[
            ...totals,
            [t('fatigueAdmin.median'), median === null ? t('common.unknown') : durationText(median * SECOND)],
          ]}
        />
      </Card>
      <Card caption={t('fatigueAdmin.repeated')}>
        {repeatedHigh.length === 0 && <Text color="text-muted">{t('fatigueAdmin.noRepeats')}</Text>}
        {repeatedHigh.map(({ person, count }) => (
          <ListRow
            key={person.id}
            bare
            icon="person-outline"
            title={person.fullName}
            lines={[person.employeeNo]}
            pill={{ tone: 'bad', label: t('fatigueAdmin.highCount', { count }) }}
          />
        ))}
      </Card>
      <ExportButton url="/admin/fatigue/export" name={`fatigue-${useToday()}`} />
      <DayCounts days={days} />
    </>
  );
}

export default function FatigueOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useRead<FatigueOverview>('/admin/fatigue');
  return (
    <Screen title={t('admin.screens.FatigueOverview')} subtitle={t('fatigueAdmin.period')} read={read}>
      <Loaded read={read}>{(overview) => <Overview overview={overview} />}</Loaded>
    </Screen>
  );
}
