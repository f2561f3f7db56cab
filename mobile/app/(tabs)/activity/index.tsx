import { activityTypes, type ActivityItem } from '@workplace/domain/activity';
import { addMonths } from '@workplace/domain/site-time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui/list-screen';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { usePages } from '@/hooks/api/use-read';
import { useSiteFormat, useToday } from '@/hooks/use-site-time';
import { formatDate } from '@/utils/dates';
import { activityRow } from './_components/activity-row';

const MONTHS_OFFERED = 24;

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const [type, setType] = useState('');
  const [month, setMonth] = useState('');
  const read = usePages<ActivityItem>('/activity', { type, month });

  const thisMonth = useToday().slice(0, 7);
  const months = Array.from({ length: MONTHS_OFFERED }, (_, back) => addMonths(thisMonth, -back));
  return (
    <ListScreen
      title={t('activity.title')}
      read={read}
      row={(item) => ({ ...activityRow(item), date: dayAndTime(item.at) })}
      empty={{
        icon: 'time-outline',
        title: t('activity.empty'),
        text: t(type || month ? 'activity.emptyFiltered' : 'activity.emptyHint'),
      }}
    >
      <SideBySide>
        <SelectField
          label={t('activity.type')}
          value={type}
          onChange={setType}
          options={[
            { value: '', label: t('common.all') },
            ...activityTypes.map((value) => ({ value, label: t(`activity.types.${value}`) })),
          ]}
        />
        <SelectField
          label={t('activity.month')}
          value={month}
          onChange={setMonth}
          options={[
            { value: '', label: t('common.all') },
            ...months.map((value) => ({ value, label: formatDate(value, 'MMMM yyyy') })),
          ]}
        />
      </SideBySide>
    </ListScreen>
  );
}
