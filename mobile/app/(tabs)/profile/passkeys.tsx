import type { Passkey } from '@workplace/domain/passkey';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { ListScreen } from '@/components/ui/list-screen';
import { usePages } from '@/hooks/api/use-read';
import { useLiveSend, useWrite } from '@/hooks/api/use-write';
import { useSiteFormat } from '@/hooks/use-site-time';
import { authenticator } from '@/services/authenticator';
import { addPasskey } from '@/services/passkeys';

export default function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const send = useLiveSend();
  const add = useWrite(addPasskey);
  return (
    <ListScreen
      title={t('passkeys.title')}
      read={usePages<Passkey>('/passkeys')}
      empty={{ icon: 'key-outline', title: t('passkeys.empty'), text: t('passkeys.emptyHint') }}
      row={({ id, createdAt, lastUsedAt }) => ({
        icon: 'key-outline',
        title: t('passkeys.added', { time: dayAndTime(createdAt) }),
        lines: [lastUsedAt ? t('passkeys.used', { time: dayAndTime(lastUsedAt) }) : t('passkeys.unused')],
        children: (
          <ConfirmButton
            key={id}
            icon="trash-outline"
            words={t('passkeys.remove', { returnObjects: true })}
            onConfirm={() => send({ method: 'DELETE', url: `/passkeys/${id}` })}
          />
        ),
      })}
    >
      {authenticator.supported() ? (
        <Button
          icon="add-circle-outline"
          label={t('passkeys.add')}
          busy={add.busy}
          onPress={() => add.run(send)}
        />
      ) : (
        <Callout tone="info" title={t('passkeys.unsupported')} />
      )}
      <FailureCallout failure={add.failure} />
    </ListScreen>
  );
}
