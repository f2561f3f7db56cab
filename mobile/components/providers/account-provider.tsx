import { createContext, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { openAccount, wipeAccount, type Account } from '@/services/account';
import { loadProfile } from '@/services/connection-watch';
import { createSend, NOT_SAVED, type Failure } from '@/services/http';
import { ServerClock } from '@/services/server-clock';
import { oweSignOut, readSignIn, saveSignIn, settleSignOuts } from '@/services/sign-in-record';

export const AccountContext = createContext<(Account & { signOut(): Promise<void> }) | null>(null);

export interface SignedOutProps {
  /** Why the last sign-in ended, unless the person ended it. */
  lost?: Failure;
  /** Resolves to why it failed, if it did. */
  onToken(token: string): Promise<Failure | undefined>;
}

interface Props {
  signedIn: ReactElement;
  signedOut(props: SignedOutProps): ReactElement;
}

type Stage = { name: 'busy' } | { name: 'out'; lost?: Failure } | { name: 'in'; account: Account };

async function restore(onLost: (failure: Failure) => void): Promise<Account | null> {
  const record = await readSignIn();
  if (!record) return null;
  const account = record.leftover ? null : await openAccount(record, onLost);
  if (!account) await oweSignOut(record.token).then(() => wipeAccount(record));
  return account;
}

export function AccountProvider({ signedIn, signedOut: SignedOut }: Props): ReactElement | null {
  const [stage, setStage] = useState<Stage>({ name: 'busy' });
  const open = useRef<Account | null>(null);

  const { enter, leave } = useMemo(
    () => ({
      enter(account: Account | null): void {
        open.current = account;
        setStage(account ? { name: 'in', account } : { name: 'out' });
      },
      async leave(lost?: Failure): Promise<void> {
        const account = open.current;
        if (!account) return;
        open.current = null;
        setStage({ name: 'busy' });
        try {
          await account.stop();
          await wipeAccount(account);
          if (!lost) await oweSignOut(account.token);
        } finally {
          setStage({ name: 'out', lost });
        }
      },
    }),
    [],
  );

  useEffect(() => {
    restore(leave).then(enter, () => enter(null));
    return () => void open.current?.stop();
  }, [enter, leave]);

  useEffect(() => {
    if (stage.name !== 'out') return;
    const settle = (): void => void settleSignOuts().then((done) => done && clearInterval(timer));
    const timer = setInterval(settle, 5000);
    settle();
    return () => clearInterval(timer);
  }, [stage.name]);

  async function signIn(token: string): Promise<Failure | undefined> {
    const clock = new ServerClock();
    const { data: session, error } = await loadProfile(createSend({ clock, token }));
    if (error) return error;
    const record = { userId: session.user.id, token };
    try {
      await saveSignIn(record);
      enter(await openAccount(record, leave, { session, clockOffset: clock.offset }));
    } catch {
      return NOT_SAVED;
    }
  }

  if (stage.name === 'busy') return null;
  if (stage.name === 'out') return <SignedOut lost={stage.lost} onToken={signIn} />;
  return (
    <AccountContext value={{ ...stage.account, signOut: () => leave() }}>
      <Provider store={stage.account.store}>{signedIn}</Provider>
    </AccountContext>
  );
}
