import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type ControllerRenderProps, type FieldError } from 'react-hook-form';
import type { LabelProps } from '@/components/ui/labelled';
import { TextField } from '@/components/ui/text-field';

export interface FieldProps extends Omit<LabelProps, 'error' | 'required'> {
  name: string;
  optional?: boolean;
}

/** Binds a control to the `Form` around it. */
export function useField({ name, optional, label, hint }: FieldProps): [ControllerRenderProps, LabelProps] {
  const { field, fieldState } = useController({ name });
  // A list's problem may lie with one of its items.
  const error = [fieldState.error].flat().find(Boolean) as FieldError | undefined;
  return [field, { label, hint, required: !optional, error: error?.message }];
}

type TextProps = FieldProps &
  Pick<
    ComponentProps<typeof TextField>,
    'limit' | 'multiline' | 'inputMode' | 'autoCapitalize' | 'autoCorrect'
  >;

export function FormText({ name, optional, ...input }: TextProps): ReactElement {
  const [{ ref, value, onChange }, labels] = useField({ name, optional, ...input });
  return <TextField {...input} {...labels} ref={ref} value={value ?? ''} onChangeText={onChange} />;
}

interface ParsedProps<Value> extends TextProps {
  show(value: Value): string;
  parse(text: string): unknown;
}

/** The form holds the parsed value, and the field keeps the text exactly as typed. */
function FormParsed<Value>({ name, optional, show, parse, ...input }: ParsedProps<Value>): ReactElement {
  const [{ ref, value, onChange }, labels] = useField({ name, optional, ...input });
  const [text, setText] = useState(value === undefined ? '' : show(value));
  function change(typed: string): void {
    setText(typed);
    onChange(parse(typed));
  }
  return <TextField {...input} {...labels} ref={ref} value={text} onChangeText={change} />;
}

export function FormNumber(props: FieldProps): ReactElement {
  return (
    <FormParsed
      {...props}
      inputMode="numeric"
      show={String}
      parse={(text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN)}
    />
  );
}

/** A list of names, one a line. */
export function FormLines(props: FieldProps): ReactElement {
  return (
    <FormParsed
      {...props}
      multiline
      show={(lines: string[]) => lines.join('\n')}
      parse={(text) => text.split('\n').filter((line) => line.trim())}
    />
  );
}
