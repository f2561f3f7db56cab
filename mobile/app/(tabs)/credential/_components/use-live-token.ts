import { PREFETCH_LEAD, type CredentialToken } from '@workplace/domain/credential';
import { SECOND } from '@workplace/domain/site-time';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import type { Failure } from '@/services/http';
import { useAppSelector } from '@/store';

const RETRY_PAUSE = 3 * SECOND;

/** The server's token for `now`. The next is fetched five seconds early, to start when this one ends. */
export function useLiveToken(now: number): {
  token: CredentialToken | undefined;
  failure: Failure | undefined;
} {
  const { send, clock } = useAccount();
  const online = useAppSelector(({ connection }) => connection.online);
  const [tokens, setTokens] = useState<CredentialToken[]>([]);
  const [failure, setFailure] = useState<Failure>();
  const notBefore = useRef(0);

  const token = tokens.find(
    ({ issuedAt, expiresAt }) => Date.parse(issuedAt) <= now + SECOND / 2 && now < Date.parse(expiresAt),
  );
  const last = token && tokens.at(-1);
  const due = online && (!last || Date.parse(last.expiresAt) - now <= PREFETCH_LEAD);

  useEffect(() => {
    if (!due || performance.now() < notBefore.current) return;
    notBefore.current = Infinity;
    const params = { startsAt: last?.expiresAt };
    void send<CredentialToken>({ url: '/credential/token', params, timeout: 2 * PREFETCH_LEAD }).then(
      ({ data, error }) => {
        notBefore.current = performance.now() + (error ? RETRY_PAUSE : SECOND);
        setFailure(error);
        if (data)
          setTokens((held) => [...held.filter(({ expiresAt }) => Date.parse(expiresAt) > clock.now()), data]);
      },
    );
  }, [due, last, now, send, clock]);

  return { token, failure };
}
