import type { AccessEvent } from '@workplace/domain/gate';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import type { Failure } from '@/services/http';
import { failureText } from '@/utils/failure-text';

interface Look {
  ground: string;
  icon: IconName;
  word: string;
  cause?: string;
}

/** Green comes from the server's "allowed" and from nothing else. */
export function verdictLook(stage: { event: AccessEvent } | { failure: Failure }): Look {
  if ('failure' in stage) {
    const noConnection = stage.failure.status === 0;
    return {
      ground: 'bg-neutral',
      icon: noConnection ? 'cloud-offline' : 'help-circle',
      word: t(noConnection ? 'gate.cannotVerify' : 'gate.cannotVerifyOther'),
      cause: noConnection ? t('gate.cannotVerifyHint') : failureText(stage.failure),
    };
  }
  const { result, reason, cause } = stage.event;
  if (result === 'allowed') return { ground: 'bg-good', icon: 'checkmark-circle', word: t('status.allowed') };
  return {
    ground: 'bg-bad',
    icon: 'close-circle',
    word: reason ? t(`gate.reasons.${reason}`) : t('status.denied'),
    cause: cause ? t(`gate.causes.${cause}`) : undefined,
  };
}

export function VerdictFace({
  look: { icon, word, cause },
  event,
}: {
  look: Look;
  event?: AccessEvent;
}): ReactElement {
  const { height } = useWindowDimensions();
  const person = event?.person;
  const short = height < 700;
  // Under a headline and its cause, a short screen has room for the name only beside the face.
  const [layout, words] =
    short && cause ? ['flex-row gap-3', 'text-left'] : ['items-center gap-2', 'text-center'];
  useEffect(() => AccessibilityInfo.announceForAccessibility(word), [word]);
  return (
    <View role="alert" className="items-center gap-2 p-gutter column">
      <Icon name={icon} size={short ? 40 : height * 0.1} color={colors.white} />
      <Text
        role="heading"
        aria-level={1}
        variant="verdict"
        color="text-white"
        className="max-w-full text-center"
      >
        {word}
      </Text>
      {cause ? (
        <Text variant="lead" color="text-white" className="text-center">
          {cause}
        </Text>
      ) : null}
      {person && (
        <View className={`w-full justify-center pt-2 ${layout}`}>
          <Avatar person={person} size={Math.min(220, Math.max(88, (height - 420) * 0.45))} />
          <View className="max-w-full shrink gap-1">
            <Text variant={short ? 'title' : 'result'} color="text-white" className={words}>
              {person.fullName}
            </Text>
            <Text variant={short ? 'strong' : 'lead'} color="text-white" className={words}>
              {t('common.numberAndCompany', { number: person.employeeNo, company: person.company })}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
