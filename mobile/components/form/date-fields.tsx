import { dateInput } from '@workplace/domain/fields';
import { iso, siteInstant } from '@workplace/domain/site-time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/date-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { useSettings } from '@/hooks/auth/use-account';
import { useSiteFormat } from '@/hooks/use-site-time';
import { useField, type FieldProps } from './fields';

export function FormDate(props: FieldProps): ReactElement {
  const [{ value, onChange }, labels] = useField(props);
  return (
    <DateField
      {...labels}
      mode="date"
      clearable={props.optional}
      value={value ?? ''}
      onChange={(date) => onChange(props.optional && !date ? undefined : date)}
    />
  );
}

/** A date and a time on the site's clocks. The form holds the instant, or nothing until both are given. */
export function FormInstant(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSettings();
  const format = useSiteFormat();
  const [{ value, onChange }, { label, required, error }] = useField(props);
  const [parts, setParts] = useState({
    date: value ? format.date(value) : '',
    time: value ? format.time(value) : '',
  });

  function change({ date, time }: typeof parts): void {
    setParts({ date, time });
    onChange(dateInput.safeParse(date).success && time ? iso(siteInstant(date, time, timeZone)) : '');
  }
  return (
    <SideBySide>
      {(['date', 'time'] as const).map((mode) => (
        <DateField
          key={mode}
          mode={mode}
          label={t(`form.${mode}Of`, { label })}
          required={required}
          error={mode === (parts.date && !parts.time ? 'time' : 'date') ? error : undefined}
          value={parts[mode]}
          onChange={(text) => change({ ...parts, [mode]: text })}
        />
      ))}
    </SideBySide>
  );
}
