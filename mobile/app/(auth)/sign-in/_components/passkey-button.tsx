import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedOutProps } from '@/components/providers/account-provider';
import { Button } from '@/components/ui/button';
import { FailureCallout } from '@/components/ui/callout';
import { useWrite } from '@/hooks/api/use-write';
import { authenticator } from '@/services/authenticator';
import { tradePasskey } from '@/services/passkeys';
import { sendSignedOut } from './calls';

export function PasskeyButton({
  email,
  onToken,
}: Pick<SignedOutProps, 'onToken'> & { email: string }): ReactElement | null {
  const { t } = useTranslation();
  const { run, busy, failure } = useWrite(async () => {
    const reply = await tradePasskey(sendSignedOut, email);
    const error = reply.error ?? (await onToken(reply.data.token));
    return error ? { error } : reply;
  });
  if (!authenticator.supported()) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="key-outline"
        label={t('signIn.usePasskey')}
        busy={busy}
        onPress={() => run(null)}
      />
      <FailureCallout failure={failure} />
    </>
  );
}
