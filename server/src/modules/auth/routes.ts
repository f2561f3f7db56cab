import { codeRequestInput, codeVerifyInput, userSchema } from '@workplace/domain/person';
import { z } from 'zod';
import { nothing, type Api } from '../../platform/api';
import { requestCode, verifyCode } from './codes';
import { endSession } from './sessions';
import { readUser } from '../people/service';

export function authRoutes(api: Api): void {
  const { services } = api;

  api.open(
    'POST',
    '/auth/code/request',
    { summary: 'E-mail a one-time sign-in code', body: codeRequestInput, answer: nothing, status: 202 },
    async ({ body }, request) => {
      const mail = await requestCode(services, body.email);
      // Not awaited: the time taken would tell who has an account.
      if (mail)
        services.mailer.send(mail).catch(({ code }) => request.log.error({ code }, 'sign-in code not sent'));
      return {};
    },
  );

  api.open(
    'POST',
    '/auth/code/verify',
    {
      summary: 'Trade a code for a session token',
      body: codeVerifyInput,
      answer: z.object({ token: z.string() }),
    },
    async ({ body }) => ({ token: await verifyCode(services, body.email, body.code) }),
  );

  api.write(
    'POST',
    '/auth/sign-out',
    'signed-in',
    { summary: 'End this session and void its credential tokens', answer: nothing },
    async (call) => {
      await endSession(call);
      return {};
    },
  );

  api.read('/me', 'signed-in', { summary: 'The signed-in user', answer: userSchema }, ({ db, user }) =>
    readUser(db, user.id),
  );
}
