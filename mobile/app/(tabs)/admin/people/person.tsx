import type { User } from '@workplace/domain/person';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { PersonCard } from '@/components/person-card';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { useRead } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useAccount } from '@/hooks/auth/use-account';
import { useGo, useRouteId } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-site-time';
import { formatDate } from '@/utils/dates';
import { PhotoButtons } from './_components/photo-buttons';
import { standingOf } from './_components/standing';

function Details({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const { run } = useLiveWrite();
  const { userId, refreshProfile } = useAccount();
  const [signedOut, setSignedOut] = useState(false);
  // An admin who edits their own record should see it on their credential at once.
  useEffect(() => void (user.id === userId && refreshProfile()), [user, userId, refreshProfile]);
  return (
    <>
      <PersonCard person={user}>
        <PhotoButtons user={user} />
      </PersonCard>
      <Card>
        <FactRows
          facts={[
            [t('person.email'), user.email],
            [t('person.roles'), user.roles.map((role) => t(`roles.${role}`)).join(', ')],
            [t('person.validUntil'), formatDate(user.credentialValidUntil)],
            [t('admin.status'), t(`status.${standingOf(user, today)}`)],
          ]}
        />
      </Card>
      <Button icon="create-outline" label={t('admin.edit')} onPress={() => go.to('PersonForm', user.id)} />
      <ConfirmButton
        icon="log-out-outline"
        words={t('people.signOut', { returnObjects: true })}
        onConfirm={() => run({ url: `/admin/people/${user.id}/sign-out` })}
        onDone={() => setSignedOut(true)}
      />
      {signedOut && <Callout tone="good" title={t('people.signedOut')} />}
    </>
  );
}

export default function PersonScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useRead<User>(`/admin/people/${useRouteId()}`);
  return (
    <Screen title={t('people.one')} read={read}>
      <Loaded read={read}>{(user) => <Details key={user.id} user={user} />}</Loaded>
    </Screen>
  );
}
