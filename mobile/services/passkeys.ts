import { authenticator } from './authenticator';
import type { Reply, Send } from './http';

async function ceremony<Data>(
  send: Send,
  step: 'create' | 'get',
  urls: [options: string, verify: string],
  more: object = {},
): Promise<Reply<Data>> {
  const options = await send<object>({ method: 'POST', url: urls[0] });
  if (options.error) return options;
  try {
    const credential = await authenticator[step](options.data);
    return await send<Data>({ method: 'POST', url: urls[1], data: { ...more, credential } });
  } catch (error) {
    // Devices do not say whether the person cancelled or had no passkey.
    const code =
      step === 'get'
        ? 'passkey_not_used'
        : authenticator.isDuplicate(error)
          ? 'passkey_exists'
          : 'passkey_not_added';
    return { error: { status: 400, code } };
  }
}

export function addPasskey(send: Send): Promise<Reply<unknown>> {
  return ceremony(send, 'create', ['/passkeys/options', '/passkeys']);
}

/** With no e-mail, any of this site's passkeys on the device will do. */
export function tradePasskey(send: Send, email: string): Promise<Reply<{ token: string }>> {
  return ceremony(send, 'get', ['/auth/passkey/options', '/auth/passkey/verify'], {
    email: email.trim() || undefined,
  });
}
