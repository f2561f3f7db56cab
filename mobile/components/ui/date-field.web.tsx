import type { ReactElement } from 'react';
import type { DateFieldProps } from './date-field';
import { inputFrame, Labelled } from './labelled';

/** The phones' picker draws nothing in a browser, which has its own. */
export function DateField({ mode, value, onChange, ...labels }: DateFieldProps): ReactElement {
  return (
    <Labelled {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={({ target }) => onChange(target.value)}
        className={`min-h-12 w-full min-w-0 font-regular text-[1rem] text-ink ${inputFrame(labels.error)}`}
      />
    </Labelled>
  );
}
