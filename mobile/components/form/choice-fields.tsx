import type { ReactElement } from 'react';
import { Choices, type Option } from '@/components/ui/choices';
import { Labelled } from '@/components/ui/labelled';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { useField, type FieldProps } from './fields';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
}

export function FormChoices<Value>({
  options,
  segmented,
  ...field
}: Props<Value> & { segmented?: boolean }): ReactElement {
  const [{ value, onChange }, labels] = useField(field);
  return (
    <Labelled {...labels}>
      <Choices
        label={labels.label}
        options={options}
        segmented={segmented}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}

export function FormSelect<Value>({ options, ...field }: Props<Value>): ReactElement {
  const [{ value, onChange }, labels] = useField(field);
  return <SelectField {...labels} options={options} value={value} onChange={onChange} />;
}

/** Any number of the options. */
export function FormToggles<Value>({ options, ...field }: Props<Value>): ReactElement {
  const [{ value, onChange }, labels] = useField(field);
  const chosen = value as Value[];
  const toggle = (toggled: Value, on: boolean): void =>
    onChange(
      options.map((option) => option.value).filter((each) => (each === toggled ? on : chosen.includes(each))),
    );
  return (
    <Labelled {...labels}>
      {options.map((option) => (
        <SwitchRow
          key={option.label}
          label={option.label}
          value={chosen.includes(option.value)}
          onChange={(on) => toggle(option.value, on)}
        />
      ))}
    </Labelled>
  );
}
