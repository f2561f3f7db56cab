import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { BottomSheet } from './bottom-sheet';
import { Choices, type ChoicesProps } from './choices';
import { Icon, type IconName } from './icon';
import { inputFrame, Labelled, type LabelProps } from './labelled';
import { Text } from './text';
import { Touch } from './touch';

interface OpenerProps extends LabelProps {
  shown: string | undefined;
  icon: IconName;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerOpener({ shown, icon, onPress, ...labels }: OpenerProps): ReactElement {
  const { t } = useTranslation();
  const text = shown ?? t('common.choose');
  return (
    <Labelled {...labels}>
      <Touch
        aria-label={`${labels.label}: ${text}`}
        onPress={onPress}
        className={`flex-row items-center gap-2 py-2 ${inputFrame(labels.error)}`}
      >
        <Text color={shown ? 'text-ink' : 'text-muted'} className="flex-1">
          {text}
        </Text>
        <Icon name={icon} size={18} color={colors.muted.DEFAULT} />
      </Touch>
    </Labelled>
  );
}

export function ChoiceSheet<Value>({
  onClose,
  onChange,
  ...choices
}: ChoicesProps<Value> & { onClose(): void }): ReactElement {
  return (
    <BottomSheet title={choices.label} onClose={onClose}>
      <Choices
        {...choices}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...labels
}: LabelProps & ChoicesProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerOpener {...labels} shown={shown} icon="chevron-down" onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          label={labels.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
