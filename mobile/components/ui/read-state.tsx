import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors, type Tone } from '@/constants/theme';
import type { Read } from '@/hooks/api/use-read';
import { failureText } from '@/utils/failure-text';
import { Button } from './button';
import { Callout } from './callout';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

export interface PlaceholderProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function Placeholder({ icon, title, text, tone, children }: PlaceholderProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconCircle name={icon} tone={tone} size={64} />
      <Text variant="lead" className="text-center">
        {title}
      </Text>
      {text ? (
        <Text variant="detail" color="text-muted" className="text-center">
          {text}
        </Text>
      ) : null}
      {children && <View className="w-full max-w-64 gap-2 pt-2">{children}</View>}
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.tile.DEFAULT} />
    </View>
  );
}

/** Loading, offline or failed, for a read with nothing to show; a warning, for old data that failed to refresh. */
export function ReadState({
  read: { data, failure, refresh },
}: {
  read: Read<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const retry = (
    <Button kind="secondary" icon="refresh-outline" label={t('common.retry')} onPress={refresh} />
  );
  if (data !== undefined) {
    return failure?.status ? (
      <Callout tone="caution" title={t('common.mayBeOld')} text={failureText(failure)}>
        {retry}
      </Callout>
    ) : null;
  }
  if (!failure) return <Spinner />;
  if (failure.status === 403)
    return <Placeholder icon="lock-closed-outline" tone="neutral" title={failureText(failure)} />;
  return failure.status === 0 ? (
    <Placeholder
      icon="cloud-offline-outline"
      tone="caution"
      title={t('common.nothingSaved')}
      text={t('common.nothingSavedHint')}
    >
      {retry}
    </Placeholder>
  ) : (
    <Placeholder
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.loadFailed')}
      text={failureText(failure)}
    >
      {retry}
    </Placeholder>
  );
}

export function Loaded<Data>({
  read,
  children,
}: {
  read: Read<Data>;
  children(data: Data): ReactNode;
}): ReactElement {
  return (
    <>
      <ReadState read={read} />
      {read.data !== undefined && children(read.data)}
    </>
  );
}
