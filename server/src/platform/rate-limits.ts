import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@workplace/domain/site-time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from './errors';

/** A whole site may share one address, so this leaves room for 3,000 people to sign in twice in a minute. */
const SIGN_IN_CALLS_A_MINUTE = 12_000;
export const WRITES_A_MINUTE = 1200;

/** Counted by each server for itself. The limits on sign-in codes are in the database. */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  const byAddress = app.createRateLimit({ max: SIGN_IN_CALLS_A_MINUTE });
  const byAccount = app.createRateLimit({
    max: WRITES_A_MINUTE,
    keyGenerator: ({ caller }) => caller.user.id,
  });

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    const writes = route.method !== 'GET' && route.method !== 'HEAD';
    // The gate is never slowed, and neither is an admin's script.
    if (!writes || access === 'guard' || access === 'admin' || route.url.startsWith('/stand-in/')) return;
    const count = access === 'public' ? byAddress : byAccount;
    route.preParsing = async (request: FastifyRequest): Promise<void> => {
      const use = await count(request);
      if (!use.isAllowed && use.isExceeded) throw new Refusal(429, 'too_many_requests');
    };
  });
}
