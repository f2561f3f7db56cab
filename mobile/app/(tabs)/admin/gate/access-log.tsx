import { dateInput } from '@workplace/domain/fields';
import { scanResults, type AccessEvent } from '@workplace/domain/gate';
import type { Person } from '@workplace/domain/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accessRow } from '@/components/access-row';
import { ExportButton } from '@/components/export-button';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { ListScreen } from '@/components/ui/list-screen';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { usePages } from '@/hooks/api/use-read';
import { useSettings } from '@/hooks/auth/use-account';
import { useSiteFormat, useToday } from '@/hooks/use-site-time';
import { PersonFilter } from './_components/person-filter';

export default function AccessLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const { checkpoints } = useSettings();
  const [date, setDate] = useState(useToday());
  const [person, setPerson] = useState<Person>();
  const [checkpoint, setCheckpoint] = useState('');
  const [result, setResult] = useState('');
  // A year that is half typed is no filter yet.
  const params = { date: dateInput.safeParse(date).data, userId: person?.id, checkpoint, result };
  const all = { value: '', label: t('common.all') };
  return (
    <ListScreen
      title={t('admin.screens.AccessLog')}
      read={usePages<AccessEvent>('/admin/access-events', params)}
      empty={{ icon: 'list-outline', title: t('accessLog.empty'), text: t('accessLog.emptyHint') }}
      row={(event) => ({ ...accessRow(event), date: dayAndTime(event.at) })}
    >
      <SideBySide>
        <DateField mode="date" label={t('accessLog.day')} value={date} onChange={setDate} />
        <PersonFilter value={person} onChange={setPerson} />
        <SelectField
          label={t('gate.checkpoint')}
          value={checkpoint}
          onChange={setCheckpoint}
          options={[all, ...checkpoints.map((name) => ({ value: name, label: name }))]}
        />
        <SelectField
          label={t('accessLog.result')}
          value={result}
          onChange={setResult}
          options={[all, ...scanResults.map((value) => ({ value, label: t(`status.${value}`) }))]}
        />
      </SideBySide>
      <SideBySide>
        {date !== '' && <Button kind="quiet" label={t('accessLog.everyDay')} onPress={() => setDate('')} />}
        <ExportButton
          url="/admin/access-events/export"
          params={params}
          name={`access-log-${params.date ?? 'all'}`}
        />
      </SideBySide>
    </ListScreen>
  );
}
