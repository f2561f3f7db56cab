import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { formatDate, toLocalDate } from '@/utils/dates';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import type { LabelProps } from './labelled';
import { PickerOpener } from './select-field';

export interface DateFieldProps extends LabelProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, or empty. Only what the picker shows is used, so the phone's zone plays no part. */
  value: string;
  onChange(value: string): void;
  /** A phone's picker has no way to choose nothing, so this adds a button. */
  clearable?: boolean;
}

function toPickerDate({ mode, value }: DateFieldProps): Date {
  if (!value) return new Date();
  return mode === 'date' ? toLocalDate(value) : new Date(2001, 0, 15, ...value.split(':').map(Number));
}

export function DateField(props: DateFieldProps): ReactElement {
  const { mode, value, onChange, clearable, ...labels } = props;
  const { t } = useTranslation();
  const [picked, setPicked] = useState<Date>();
  // Android's dialog opens afresh, losing the choice so far, whenever one of its callbacks is a new function.
  const close = useLatestCallback(() => setPicked(undefined));
  function finish(date: Date): void {
    close();
    onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }
  const finishOnAndroid = useLatestCallback((_: unknown, date: Date) => finish(date));

  const shown = value && mode === 'date' ? formatDate(value, 'EEE d MMM yyyy') : value;
  return (
    <>
      <PickerOpener
        {...labels}
        shown={shown || undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setPicked(toPickerDate(props))}
      />
      {clearable && value !== '' && (
        <Button
          kind="quiet"
          label={t('common.clear', { label: labels.label })}
          onPress={() => onChange('')}
        />
      )}
      {/* Android's picker is a dialog with its own buttons; iOS's is a view that needs them. */}
      {picked && Platform.OS === 'android' && (
        <DateTimePicker
          is24Hour
          mode={mode}
          value={picked}
          onValueChange={finishOnAndroid}
          onDismiss={close}
        />
      )}
      {picked && Platform.OS === 'ios' && (
        <BottomSheet title={labels.label} onClose={close}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            value={picked}
            onValueChange={(_, date) => setPicked(date)}
          />
          <Button label={t('common.done')} onPress={() => finish(picked)} />
        </BottomSheet>
      )}
    </>
  );
}
