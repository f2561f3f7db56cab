import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './button';

/** The number is in the label, for a device that cannot dial. Nothing shows until the site has set one. */
export function CallButton({
  label,
  number,
  kind,
}: Pick<ButtonProps, 'label' | 'kind'> & { number: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!number) return null;
  const dial = (): void => void openURL(`tel:${number.replace(/[^+\d]/g, '')}`).catch(() => {});
  return (
    <Button
      kind={kind}
      icon="call"
      label={t('common.call', { label, number: number.replaceAll(' ', '\u00a0') })}
      onPress={dial}
    />
  );
}
