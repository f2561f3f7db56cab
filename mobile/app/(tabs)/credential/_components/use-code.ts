import { base64urlnopad } from '@scure/base';
import { readCode, TOKEN_LIFE, writeCode } from '@workplace/domain/credential';
import { tokensOf } from '@workplace/domain/offline-batch';
import { SEAL_NONCE_BYTES, writeSealedCode, type CarriedDeclaration } from '@workplace/domain/sealed-code';
import { getRandomBytes } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useIsSlow } from '@/hooks/use-is-slow';
import { useAppSelector } from '@/store';
import { useLiveToken } from './use-live-token';

interface Code {
  /** Undefined when there is none that may be shown. */
  text: string | undefined;
  endsAt: number;
  /** The server is out of reach or slow. */
  offline: boolean;
  /** When the stored codes run out. */
  storedUntil: string | undefined;
}

function seal(bare: string, carried: CarriedDeclaration, sealKey: string): string | undefined {
  const code = readCode(bare);
  return code
    ? writeSealedCode(
        { claim: code.claim, signature: code.proof },
        carried,
        base64urlnopad.decode(sealKey),
        getRandomBytes(SEAL_NONCE_BYTES),
      )
    : undefined;
}

/** The server's token if it has come, or else the stored one, with any waiting declaration sealed in. */
export function useCode(now: number, waiting: CarriedDeclaration | undefined): Code {
  const batch = useAppSelector(({ credential }) => credential.batch);
  const online = useAppSelector(({ connection }) => connection.online);
  const { token: live, failure } = useLiveToken(now);
  const slow = useIsSlow(!live);
  const stored = useMemo(() => batch && tokensOf(batch), [batch])?.(now);
  const bare = live?.token ?? (stored ? writeCode(stored.claim, stored.signature) : undefined);

  // Sealed once for each token and declaration, since every sealing looks different.
  // With no key to seal under, nothing shows: the bare code could turn "I am ill" into a green.
  const wanted = bare && waiting && batch ? `${bare} ${waiting.key}` : undefined;
  const [sealed, setSealed] = useState<{ of?: string; text?: string }>({});
  if (sealed.of !== wanted)
    setSealed({
      of: wanted,
      text: bare && waiting && batch ? seal(bare, waiting, batch.sealKey) : undefined,
    });

  return {
    text: waiting ? sealed.text : bare,
    endsAt: live ? Date.parse(live.expiresAt) : (stored?.claim.startsAt ?? now) + TOKEN_LIFE,
    offline: !online || slow || (!live && failure !== undefined),
    storedUntil: batch?.expiresAt,
  };
}
