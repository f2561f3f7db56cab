import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { inputFrame, Labelled, type LabelProps } from './labelled';

interface Props extends LabelProps, TextInputProps {
  value: string;
  /** Shown as a count. Longer text is refused when sent, never cut. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({ label, required, hint, error, limit, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const count = limit === undefined ? undefined : t('common.characters', { used: input.value.length, limit });
  return (
    <Labelled label={label} required={required} hint={hint} error={error} aside={count}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted.DEFAULT}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`py-2.5 font-regular text-[1rem] text-ink ${input.multiline ? 'min-h-[6rem]' : 'min-h-12'} ${inputFrame(error)}`}
        {...input}
      />
    </Labelled>
  );
}
