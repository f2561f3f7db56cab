import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { NoticesOff } from '@/components/notices-off';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAppSelector } from '@/store';
import { remembered } from '@/store/slices/device';

const FIRST_OFFER = '05:00';

export function ReminderCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const time = useAppSelector(({ device }) => device.reminderTime);
  const setTime = (reminderTime: string | undefined): unknown => dispatch(remembered({ reminderTime }));
  return (
    <Card caption={t('declaration.reminder.caption')}>
      <SwitchRow
        label={t('declaration.reminder.toggle')}
        hint={t('declaration.reminder.hint')}
        value={time !== undefined}
        onChange={(on) => setTime(on ? FIRST_OFFER : undefined)}
      />
      {time !== undefined && (
        <>
          <DateField mode="time" label={t('declaration.reminder.time')} value={time} onChange={setTime} />
          <NoticesOff />
        </>
      )}
    </Card>
  );
}
