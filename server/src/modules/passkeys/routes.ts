import { emailInput, pageOf } from '@workplace/domain/fields';
import { passkeySchema } from '@workplace/domain/passkey';
import { z } from 'zod';
import { query } from '../../db/query';
import type { Api } from '../../platform/api';
import { found } from '../../platform/errors';
import { associationRoutes, relyingParty, type RelyingParty, type SiteAddress } from './relying-party';
import {
  passkeysOf,
  prepareRegistration,
  registrationOptions,
  signInByPasskey,
  signInOptions,
  toPasskey,
} from './service';

const encoded = z.string().regex(/^[\w+/=-]+$/);
const webAuthnOptions = z.looseObject({}) as z.ZodType<object>;

/** The parts of WebAuthn's JSON that are checked. Phones leave out others that browsers send. */
function credentialWith<Response extends z.ZodType>(
  response: Response,
): z.ZodType<{ id: string; response: z.infer<Response> }> {
  return z.object({ id: encoded.max(1400), response }) as never;
}
const completed = <Sent extends { id: string }>(
  sent: Sent,
): Sent & { rawId: string; type: 'public-key'; clientExtensionResults: object } => ({
  ...sent,
  rawId: sent.id,
  type: 'public-key',
  clientExtensionResults: {},
});

export function passkeyRoutes(api: Api, address: SiteAddress): void {
  const { services } = api;
  const party = (): RelyingParty => relyingParty(api.app, address);
  associationRoutes(api, address);

  api.open(
    'POST',
    '/auth/passkey/options',
    { summary: 'WebAuthn options for signing in', answer: webAuthnOptions },
    () => signInOptions(services, party()),
  );

  api.open(
    'POST',
    '/auth/passkey/verify',
    {
      summary: 'Trade a passkey’s assertion for a session token',
      body: z.object({
        email: emailInput.optional(),
        credential: credentialWith(
          z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded }),
        ),
      }),
      answer: z.object({ token: z.string() }),
    },
    async ({ body }) => ({
      token: await signInByPasskey(services, party(), completed(body.credential), body.email),
    }),
  );

  api.read(
    '/passkeys',
    'signed-in',
    { summary: 'One’s own passkeys, newest first', answer: pageOf(passkeySchema) },
    async ({ db, user }) => ({
      items: (await passkeysOf(db, user.id)).map(toPasskey),
      nextCursor: null,
    }),
  );

  api.compute(
    '/passkeys/options',
    'signed-in',
    { summary: 'WebAuthn options for adding a passkey', answer: webAuthnOptions },
    (call) => registrationOptions(services, party(), call),
  );

  api.writeAfter(
    'POST',
    '/passkeys',
    'signed-in',
    {
      summary: 'Add a passkey',
      body: z.object({
        credential: credentialWith(z.object({ clientDataJSON: encoded, attestationObject: encoded })),
      }),
      answer: passkeySchema,
    },
    (_, { body }) => prepareRegistration(party(), completed(body.credential)),
  );

  api.write(
    'DELETE',
    '/passkeys/:id',
    'signed-in',
    { summary: 'Remove one’s passkey', answer: passkeySchema },
    async ({ db, user }, { id }) =>
      toPasskey(
        found(
          await db.first(
            query.deleteFrom('passkeys').where('id', '=', id).where('userId', '=', user.id).returningAll(),
          ),
        ),
      ),
  );
}
